import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { Calendar } from 'react-native-paper-dates';

import { PickerDialog } from './PickerDialog';
import { formatIsoDate, parseIsoDate } from '../../src/domain/dates';

// The calendar mounts a button per year; its default range has 401.
const YEAR_RANGE = 20;

export function DatePickerDialog({ value, maximumDate, language, labels, onConfirm, onDismiss }) {
  const initialDate = parseIsoDate(value);
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const theme = useTheme();
  // The calendar draws its labels at reduced opacity, so they need the darker text color.
  const colors = { ...theme.colors, onSurfaceVariant: theme.colors.onSurface };

  return (
    <PickerDialog
      labels={labels}
      onConfirm={() => onConfirm(formatIsoDate(selectedDate))}
      onDismiss={onDismiss}
    >
      <View style={styles.calendar}>
        <ThemeProvider theme={{ ...theme, colors }}>
          <Calendar
            mode="single"
            locale={language}
            date={selectedDate}
            validRange={{ endDate: maximumDate && parseIsoDate(maximumDate) }}
            startYear={initialDate.getFullYear() - YEAR_RANGE}
            endYear={initialDate.getFullYear() + YEAR_RANGE}
            startWeekOnMonday
            onChange={({ date }) => setSelectedDate(date)}
          />
        </ThemeProvider>
      </View>
    </PickerDialog>
  );
}

const styles = StyleSheet.create({
  calendar: { width: 344, maxWidth: '100%', height: 424 },
});
