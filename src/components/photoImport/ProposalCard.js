import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ProposalDetails } from './ProposalDetails';
import { ReviewPhotoStrip } from './ReviewPhotoStrip';
import { SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { selectVisibleErrors } from '../../domain/limits';
import { useLikelyTasks } from '../../hooks/photoImport/useLikelyTasks';
import { isBlank } from '../../utils/text';
import { CaptureDateNotice } from '../attachments/CaptureDateNotice';
import { OverlapNotice } from '../block/OverlapNotice';
import { TaskSuggestions } from '../block/TaskSuggestions';
import { TimeRangeFields } from '../block/TimeRangeFields';
import { IconAction } from '../common/IconAction';
import { SectionCard } from '../common/SectionCard';
import { TextField } from '../common/TextField';

/** A new block of `listReviewBlocks`. `actions` is the result of `useReviewActions`. */
export function ProposalCard({
  block,
  otherBlocks,
  categoryName,
  actions,
  hasAttemptedSave,
  onSelectPhoto,
}) {
  const { id, date, photos, input, content } = block;
  const { translateMessage, getValidationMessage } = useLocalizer();
  // `likely` after a focus and `matching` after a keystroke. A blur would unmount a row before `onPress`.
  const [suggestionMode, setSuggestionMode] = useState(null);
  const { startTime, endTime, description, ...detailErrors } = selectVisibleErrors(
    block.validationErrors,
    hasAttemptedSave,
  );
  const updateInput = (getChanges) => actions.updateInput(id, getChanges);

  function changeDescription(text) {
    setSuggestionMode('matching');
    updateInput(() => ({ description: text }));
  }

  function selectTask(suggestedBlock) {
    Keyboard.dismiss();
    setSuggestionMode(null);
    actions.applySuggestion(id, suggestedBlock);
  }

  return (
    <SectionCard>
      <ReviewPhotoStrip photos={photos} onSelectPhoto={onSelectPhoto} style={styles.photos} />
      <View style={styles.excludeButton}>
        <IconAction
          icon="close"
          label={translateMessage('photoImport.excludeBlock')}
          onPress={() => actions.excludeProposal(id)}
        />
      </View>
      <CaptureDateNotice date={date} attachments={photos} />
      <TimeRangeFields
        startText={input.startTime}
        endText={input.endTime}
        startError={getValidationMessage(startTime)}
        endError={getValidationMessage(endTime)}
        updateInput={updateInput}
      />
      <OverlapNotice range={content} otherBlocks={otherBlocks} />
      <TextField
        multiline
        label={translateMessage('block.description')}
        value={input.description}
        errorMessage={getValidationMessage(description)}
        onChangeText={changeDescription}
        onFocus={() => setSuggestionMode('likely')}
      />
      {(suggestionMode !== null || isBlank(input.description)) && (
        <ProposalSuggestions
          block={block}
          otherBlocks={otherBlocks}
          query={suggestionMode === 'matching' ? input.description : ''}
          onSelect={selectTask}
        />
      )}
      <ProposalDetails
        categoryName={categoryName}
        input={input}
        validationErrors={detailErrors}
        updateInput={updateInput}
      />
    </SectionCard>
  );
}

function ProposalSuggestions({ block: { date, content }, otherBlocks, query, onSelect }) {
  const likelyBlocks = useLikelyTasks(date, content.startTime, [content, ...otherBlocks]);
  return <TaskSuggestions description={query} likelyBlocks={likelyBlocks} onSelect={onSelect} />;
}

const styles = StyleSheet.create({
  photos: { minHeight: SPACE.lg, paddingRight: SPACE.lg },
  excludeButton: { position: 'absolute', top: 0, right: 0 },
});
