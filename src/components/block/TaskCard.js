import { useState } from 'react';

import { InsertableField } from './InsertableField';
import { TaskSuggestions } from './TaskSuggestions';
import { UnitSuggestions } from './UnitSuggestions';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { applyTaskSuggestion } from '../../domain/taskSuggestion';
import { isBlank } from '../../utils/text';
import { CategoryField } from '../categories/CategoryField';
import { FlexibleRow } from '../common/FlexibleRow';
import { SectionCard } from '../common/SectionCard';
import { TextField } from '../common/TextField';

/** The text fields and the category of a block. `editor` is the result of `useBlockEditor`. */
export function TaskCard({ editor, listLikelyBlocks, quantityFieldRef }) {
  const { input, validationErrors, updateInput, textInsertion } = editor;
  const { translateMessage, getValidationMessage, decimalSeparator } = useLocalizer();
  // Suggestions depend on this and not on the focus: a blur would unmount a row before `onPress`.
  const [lastTypedField, setLastTypedField] = useState(null);
  const [previousBlock, setPreviousBlock] = useState(null);

  function changeField(fieldName, text) {
    setLastTypedField(fieldName);
    updateInput(() => ({ [fieldName]: text }));
  }

  function selectTask(suggestedBlock) {
    setLastTypedField(null);
    textInsertion.resetCursors();
    updateInput((current) =>
      applyTaskSuggestion(current, suggestedBlock, decimalSeparator, previousBlock),
    );
    setPreviousBlock(suggestedBlock);
  }

  function selectUnit(unit) {
    textInsertion.resetCursors();
    changeField('outputUnit', unit);
  }

  const bindField = (fieldName) => ({
    fieldName,
    textInsertion,
    value: input[fieldName],
    errorMessage: getValidationMessage(validationErrors[fieldName]),
    onChangeField: changeField,
  });

  return (
    <>
      <SectionCard>
        <InsertableField multiline {...bindField('description')} />
        {(lastTypedField === 'description' || isBlank(input.description)) && (
          <TaskSuggestions
            description={input.description}
            likelyBlocks={isBlank(input.description) && listLikelyBlocks(input)}
            onSelect={selectTask}
          />
        )}
        <InsertableField
          multiline
          minHeight={96}
          placeholder={translateMessage('block.implementationExample')}
          {...bindField('implementationPoints')}
        />
        <InsertableField
          multiline
          placeholder={translateMessage('block.outputExample')}
          {...bindField('output')}
        />
        <FlexibleRow minItemWidth={120}>
          <TextField
            ref={quantityFieldRef}
            label={translateMessage('block.outputQty')}
            value={input.outputQty}
            errorMessage={getValidationMessage(validationErrors.outputQty)}
            inputMode="decimal"
            onChangeText={(text) => changeField('outputQty', text)}
          />
          <InsertableField
            autoCapitalize="none"
            fieldName="outputUnit"
            textInsertion={textInsertion}
            value={input.outputUnit}
            errorMessage={getValidationMessage(validationErrors.outputUnit)}
            onChangeField={changeField}
          />
        </FlexibleRow>
        {['outputQty', 'outputUnit'].includes(lastTypedField) && (
          <UnitSuggestions typedUnit={input.outputUnit} onSelect={selectUnit} />
        )}
      </SectionCard>
      <CategoryField value={input.categoryId} onChange={(id) => changeField('categoryId', id)} />
    </>
  );
}
