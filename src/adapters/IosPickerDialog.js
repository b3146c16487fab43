import NativePicker from '@react-native-community/datetimepicker';
import { useEffect, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { Button, Dialog, Portal, useTheme } from 'react-native-paper';

import { parseMaximumDate, PICKER_MODES } from './pickerModes';

// UIDatePicker takes the 24-hour clock and the first weekday from its locale.
const PICKER_LOCALES = { en: 'en-GB' };

export function IosPickerDialog({
  mode,
  value,
  maximumDate,
  language,
  labels,
  onConfirm,
  onDismiss,
}) {
  const theme = useTheme();
  const { parseValue, formatValue, timeZoneName } = PICKER_MODES[mode];
  const [selectedDate, setSelectedDate] = useState(() => parseValue(value));

  // An open keyboard would cover the dialog's buttons.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
        <Dialog.Title>{labels.title}</Dialog.Title>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <NativePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={selectedDate}
            maximumDate={parseMaximumDate(maximumDate)}
            timeZoneName={timeZoneName}
            locale={PICKER_LOCALES[language] ?? language}
            themeVariant={theme.dark ? 'dark' : 'light'}
            accentColor={theme.colors.primary}
            onValueChange={(event, date) => setSelectedDate(date)}
          />
        </ScrollView>
        <Dialog.Actions>
          <Button contentStyle={styles.button} onPress={() => onDismiss()}>
            {labels.cancel}
          </Button>
          <Button contentStyle={styles.button} onPress={() => onConfirm(formatValue(selectedDate))}>
            {labels.confirm}
          </Button>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  // The inline calendar does not shrink, so Paper's default margins would clip it on small phones.
  dialog: {
    alignSelf: 'center',
    width: 344,
    maxWidth: '100%',
    maxHeight: '95%',
    marginHorizontal: 0,
  },
  content: { alignItems: 'center' },
  button: { minHeight: 48 },
});
