import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-paper-dates';

import { PickerDialog } from './PickerDialog';
import { formatIsoDate, parseIsoDate } from '../../src/domain/dates';

// The calendar mounts a button per year; its default range has 401.
const YEAR_RANGE = 20;

export function DatePickerDialog({ value, maximumDate, language, labels, onConfirm, onDismiss }) {
  const initialDate = parseIsoDate(value);
  const [selectedDate, setSelectedDate] = useState(initialDate);

  return (
    <PickerDialog
      labels={labels}
      onConfirm={() => onConfirm(formatIsoDate(selectedDate))}
      onDismiss={onDismiss}
    >
      <View style={styles.calendar}>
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
      </View>
    </PickerDialog>
  );
}

const styles = StyleSheet.create({
  calendar: { width: 344, maxWidth: '100%', height: 424 },
});
