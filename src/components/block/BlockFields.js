import { useContext } from 'react';

import { TaskCard } from './TaskCard';
import { TimeRangeCard } from './TimeRangeCard';
import { BlockEditorContext } from '../../contexts/BlockEditorContext';
import { useLocalizer } from '../../contexts/LocalizerContext';

export function BlockFields({ otherBlocks, listLikelyBlocks, quantityFieldRef }) {
  const editor = useContext(BlockEditorContext);
  const { input, validationErrors } = editor;
  const { getValidationMessage } = useLocalizer();
  return (
    <>
      <TimeRangeCard
        startText={input.startTime}
        endText={input.endTime}
        startError={getValidationMessage(validationErrors.startTime)}
        endError={getValidationMessage(validationErrors.endTime)}
        otherBlocks={otherBlocks}
        updateInput={editor.updateInput}
      />
      <TaskCard
        editor={editor}
        listLikelyBlocks={listLikelyBlocks}
        quantityFieldRef={quantityFieldRef}
      />
    </>
  );
}
