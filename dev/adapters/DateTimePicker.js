import { en, id, registerTranslation } from 'react-native-paper-dates';

import { DatePickerDialog } from './DatePickerDialog';
import { TimePickerDialog } from './TimePickerDialog';

registerTranslation('en', en);
registerTranslation('id', id);

export function DateTimePicker({ mode, ...pickerProps }) {
  return mode === 'date' ? (
    <DatePickerDialog {...pickerProps} />
  ) : (
    <TimePickerDialog {...pickerProps} />
  );
}
