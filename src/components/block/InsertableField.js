import { memo } from 'react';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { TextField } from '../common/TextField';

/** A Block editor field with "Insert from note". Memoized, so a keystroke renders one field. */
export const InsertableField = memo(function InsertableField({
  fieldName,
  textInsertion,
  onChangeField,
  ...fieldProps
}) {
  const { translateMessage } = useLocalizer();
  return (
    <TextField
      label={translateMessage(`block.${fieldName}`)}
      onChangeText={(text) => onChangeField(fieldName, text)}
      onFocus={() => textInsertion.handleFocus(fieldName)}
      onBlur={() => textInsertion.handleBlur(fieldName)}
      onSelectionChange={(event) =>
        textInsertion.handleSelectionChange(fieldName, event.nativeEvent.selection)
      }
      action={{
        icon: 'note-plus-outline',
        label: translateMessage('block.insertFromNote'),
        onPress: () => textInsertion.requestText('NotePicker', fieldName),
      }}
      {...fieldProps}
    />
  );
});
