import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { parseMaximumDate, PICKER_MODES } from './pickerModes';
import { logWarning } from '../utils/logging';

const MONDAY = 1;

// The library's component reopens the dialog, which resets the selection, whenever a callback's
// identity changes. Its imperative API does not.
export function AndroidPickerDialog({ mode, value, maximumDate, labels, onConfirm, onDismiss }) {
  const handleConfirm = useEffectEvent((selectedValue) => onConfirm(selectedValue));
  const handleDismiss = useEffectEvent(() => onDismiss());

  useEffect(() => {
    const { parseValue, formatValue, timeZoneName } = PICKER_MODES[mode];
    let isOpen = true;

    function handleClose(selectedDate) {
      // The cleanup's `dismiss` call is also reported as a dismissal.
      if (!isOpen) {
        return;
      }
      isOpen = false;
      if (selectedDate) {
        handleConfirm(formatValue(selectedDate));
      } else {
        handleDismiss();
      }
    }

    DateTimePickerAndroid.open({
      mode,
      value: parseValue(value),
      maximumDate: parseMaximumDate(maximumDate),
      timeZoneName,
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      positiveButton: { label: labels.confirm },
      negativeButton: { label: labels.cancel },
      onValueChange: (event, selectedDate) => handleClose(selectedDate),
      onDismiss: () => handleClose(null),
      onError: (error) => {
        logWarning(`Failed to open the ${mode} picker`, error);
        handleClose(null);
      },
    });

    return () => {
      if (isOpen) {
        isOpen = false;
        DateTimePickerAndroid.dismiss(mode).catch((error) =>
          logWarning(`Failed to dismiss the ${mode} picker`, error),
        );
      }
    };
  }, [mode, value, maximumDate, labels.confirm, labels.cancel]);

  return null;
}
