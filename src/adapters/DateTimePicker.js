import { Platform } from 'react-native';

import { AndroidPickerDialog } from './AndroidPickerDialog';
import { IosPickerDialog } from './IosPickerDialog';

// Android has a system dialog. iOS has only an inline control, which needs a dialog around it.
export const DateTimePicker = Platform.select({
  android: AndroidPickerDialog,
  ios: IosPickerDialog,
});
