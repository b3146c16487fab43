import { memo, useCallback, useState } from 'react';

import { InsertableField } from './InsertableField';
import { TaskSuggestions } from './TaskSuggestions';
import { UnitSuggestions } from './UnitSuggestions';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { applyTaskSuggestion } from '../../domain/taskSuggestion';
import { FlexibleRow } from '../common/FlexibleRow';
import { SectionCard } from '../common/SectionCard';
import { TextField } from '../common/TextField';

const MemoizedTextField = memo(TextField);

/** The text fields of a block. `editor` is the result of `useBlockEditor`. */
export function TaskCard({ editor, quantityFieldRef }) {
  const { input, validationErrors, updateInput, textInsertion } = editor;
  const { translateMessage, getValidationMessage, decimalSeparator } = useLocalizer();
  // Suggestions depend on this and not on the focus: a blur would unmount a row before `onPress`.
  const [lastTypedField, setLastTypedField] = useState(null);

  const changeField = useCallback(
    (fieldName, text) => {
      setLastTypedField(fieldName);
      updateInput(() => ({ [fieldName]: text }));
    },
    [updateInput],
  );
  const changeQuantity = useCallback((text) => changeField('outputQty', text), [changeField]);

  const selectTask = useCallback(
    (suggestedBlock) => {
      setLastTypedField(null);
      updateInput((current) => applyTaskSuggestion(current, suggestedBlock, decimalSeparator));
    },
    [updateInput, decimalSeparator],
  );

  const bindField = (fieldName) => ({
    fieldName,
    textInsertion,
    value: input[fieldName],
    errorMessage: getValidationMessage(validationErrors[fieldName]),
    onChangeField: changeField,
  });

  return (
    <SectionCard>
      <InsertableField multiline {...bindField('description')} />
      {lastTypedField === 'description' && (
        <TaskSuggestions description={input.description} onSelect={selectTask} />
      )}
      <InsertableField multiline minHeight={96} {...bindField('implementationPoints')} />
      <InsertableField multiline {...bindField('output')} />
      <FlexibleRow minItemWidth={120}>
        <MemoizedTextField
          ref={quantityFieldRef}
          label={translateMessage('block.outputQty')}
          value={input.outputQty}
          errorMessage={getValidationMessage(validationErrors.outputQty)}
          inputMode="decimal"
          onChangeText={changeQuantity}
        />
        <InsertableField autoCapitalize="none" {...bindField('outputUnit')} />
      </FlexibleRow>
      {['outputQty', 'outputUnit'].includes(lastTypedField) && (
        <UnitSuggestions typedUnit={input.outputUnit} onChangeField={changeField} />
      )}
    </SectionCard>
  );
}
