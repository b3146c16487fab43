import { useLocalizer } from '../../contexts/LocalizerContext';
import { TextField } from '../common/TextField';

/** A text field of the report format. `editor` is the result of `useReportFormatEditor`. */
export function FormatField({ editor, fieldName, ...fieldProps }) {
  const { translateMessage, getValidationMessage } = useLocalizer();
  const { value, onChange } = editor.bindField(fieldName);
  return (
    <TextField
      label={translateMessage(`reportFormat.fields.${fieldName}`)}
      value={value}
      errorMessage={getValidationMessage(editor.validationErrors[fieldName])}
      autoCorrect={false}
      onChangeText={onChange}
      {...fieldProps}
    />
  );
}
