import { useRef } from 'react';
import { Keyboard } from 'react-native';

import { EvidenceCard } from '../components/attachments/EvidenceCard';
import { BlockFields } from '../components/block/BlockFields';
import { ActionButton } from '../components/common/ActionButton';
import { FlexibleRow } from '../components/common/FlexibleRow';
import { layoutStyles } from '../components/common/layoutStyles';
import { Notice } from '../components/common/Notice';
import { QueryView } from '../components/common/QueryView';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { BlockEditorContext } from '../contexts/BlockEditorContext';
import { useLocalizer } from '../contexts/LocalizerContext';
import { MAX_BLOCKS_PER_REPORT } from '../domain/limits';
import { useBlockEditor } from '../hooks/block/useBlockEditor';
import { useInitialBlockState } from '../hooks/block/useInitialBlockState';
import { useFeedback } from '../hooks/common/useFeedback';

export function BlockEditorScreen({ route }) {
  const { date, blockId, reloadCount } = route.params;
  return <BlockLoader key={reloadCount} date={date} blockId={blockId} />;
}

function BlockLoader({ date, blockId }) {
  const { translateMessage, formatDate } = useLocalizer();
  const query = useInitialBlockState(date, blockId);
  const title = translateMessage(blockId ? 'block.editTitle' : 'block.newTitle');
  const subtitle = formatDate(date, 'weekdayMedium');
  return query.data ? (
    <BlockForm title={title} subtitle={subtitle} initialState={query.data} />
  ) : (
    <ScreenLayout title={title} subtitle={subtitle}>
      <QueryView query={query} />
    </ScreenLayout>
  );
}

function BlockForm({ title, subtitle, initialState }) {
  const { date, block, otherBlocks, listLikelyBlocks, restoredContent } = initialState;
  const { translateMessage, getValidationMessage } = useLocalizer();
  const { showAlert } = useFeedback();
  const editor = useBlockEditor(initialState);
  const { attachmentEditor, textInsertion, saveBlock, deleteBlock } = editor;
  const scrollViewRef = useRef(null);
  const quantityFieldRef = useRef(null);

  function showFirstError(errors) {
    const longField = Object.keys(errors).find(
      (fieldName) => errors[fieldName].code === 'textTooLong',
    );
    if (longField) {
      // The message under such a field is many screens away.
      showAlert({
        title: translateMessage(`block.${longField}`),
        message: getValidationMessage(errors[longField]),
      });
    } else if (errors.startTime || errors.endTime || errors.description) {
      Keyboard.dismiss();
      scrollViewRef.current.scrollTo({ y: 0 });
    } else {
      quantityFieldRef.current.focus();
    }
  }

  function scrollToNewAttachments() {
    if (attachmentEditor.isImporting) {
      scrollViewRef.current?.scrollToEnd();
    }
  }

  const actions = [
    {
      icon: 'microphone-outline',
      label: translateMessage('block.dictate'),
      onPress: () => textInsertion.requestText('VoiceRecorder'),
    },
    {
      icon: 'text-recognition',
      label: translateMessage('notes.scanText'),
      onPress: () => textInsertion.requestText('ScanText'),
    },
  ];

  const footer = (
    <FlexibleRow>
      {!block && otherBlocks.length + 1 < MAX_BLOCKS_PER_REPORT && (
        <ActionButton
          mode="outlined"
          label={translateMessage('block.saveAndAddNext')}
          disabled={attachmentEditor.isImporting}
          onPress={() => saveBlock({ addsNext: true, onInvalid: showFirstError })}
        />
      )}
      <ActionButton
        label={translateMessage('common.save')}
        style={layoutStyles.grow}
        disabled={attachmentEditor.isImporting}
        onPress={() => saveBlock({ onInvalid: showFirstError })}
      />
    </FlexibleRow>
  );

  return (
    <BlockEditorContext value={editor}>
      <ScreenLayout title={title} subtitle={subtitle} actions={actions} footer={footer}>
        <ScrollContent ref={scrollViewRef} onContentSizeChange={scrollToNewAttachments}>
          {restoredContent && <Notice message={translateMessage('editor.restored')} />}
          <BlockFields
            otherBlocks={otherBlocks}
            listLikelyBlocks={listLikelyBlocks}
            quantityFieldRef={quantityFieldRef}
          />
          <EvidenceCard date={date} attachmentEditor={attachmentEditor} />
          {block && (
            <ActionButton
              mode="text"
              isDestructive
              icon="delete-outline"
              label={translateMessage('block.deleteBlock')}
              onPress={deleteBlock}
            />
          )}
        </ScrollContent>
      </ScreenLayout>
    </BlockEditorContext>
  );
}
