import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTranslation, TimePicker } from 'react-native-paper-dates';

import { PickerDialog } from './PickerDialog';
import { splitTime } from '../../src/domain/time';

const padNumber = (number) => String(number).padStart(2, '0');

export function TimePickerDialog({ value, language, labels, onConfirm, onDismiss }) {
  const containerRef = useRef(null);
  const [selection, setSelection] = useState(() => {
    const { hour, minute } = splitTime(value);
    return { hours: hour, minutes: minute, focused: 'hours' };
  });

  // TimePicker has no prop that names its two inputs.
  useEffect(() => {
    const [hourInput, minuteInput] = containerRef.current.querySelectorAll('input');
    hourInput.setAttribute('aria-label', getTranslation(language, 'hour'));
    minuteInput.setAttribute('aria-label', getTranslation(language, 'minute'));
  }, [language]);

  function handleChange({ hours, minutes, focused }) {
    setSelection((previous) => ({ hours, minutes, focused: focused ?? previous.focused }));
  }

  // The clock face reports midnight as hour 24.
  const handleConfirm = () =>
    onConfirm(`${padNumber(selection.hours % 24)}:${padNumber(selection.minutes)}`);

  return (
    <PickerDialog labels={labels} onConfirm={handleConfirm} onDismiss={onDismiss}>
      <View ref={containerRef} style={styles.clock}>
        <TimePicker
          {...selection}
          locale={language}
          inputType="picker"
          use24HourClock
          onChange={handleChange}
          onFocusInput={(focused) => handleChange({ ...selection, focused })}
        />
      </View>
    </PickerDialog>
  );
}

const styles = StyleSheet.create({
  clock: { paddingHorizontal: 20, paddingTop: 20 },
});
