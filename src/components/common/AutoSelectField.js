import { useRef } from 'react';
import { Platform } from 'react-native';

import { TextField } from './TextField';

/** A TextField that selects its text on focus, so that typing replaces it. */
export function AutoSelectField(fieldProps) {
  const fieldRef = useRef(null);

  // iOS applies selectTextOnFocus to `focus()`, but not to a tap.
  const selectText = () =>
    setTimeout(() => fieldRef.current?.setSelection(0, fieldProps.value.length), 0);

  return (
    <TextField
      ref={fieldRef}
      selectTextOnFocus
      onFocus={Platform.OS === 'ios' ? selectText : undefined}
      {...fieldProps}
    />
  );
}
