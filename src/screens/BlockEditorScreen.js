import { useRef } from 'react';
import { Keyboard } from 'react-native';

import { EvidenceCard } from '../components/attachments/EvidenceCard';
import { TaskCard } from '../components/block/TaskCard';
import { TimeRangeCard } from '../components/block/TimeRangeCard';
import { ActionButton } from '../components/common/ActionButton';
import { Notice } from '../components/common/Notice';
import { QueryView } from '../components/common/QueryView';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useBlockEditor } from '../hooks/useBlockEditor';
import { useBlockEditorSource } from '../hooks/useBlockEditorSource';

export function BlockEditorScreen({ route }) {
  const { reportId, blockId } = route.params;
  const title = useLocalizer().translateMessage(blockId ? 'block.editTitle' : 'block.newTitle');
  const query = useBlockEditorSource(reportId, blockId);

  return query.data ? (
    <BlockForm title={title} source={query.data} />
  ) : (
    <ScreenLayout title={title}>
      <QueryView query={query} />
    </ScreenLayout>
  );
}

function BlockForm({ title, source }) {
  const { translateMessage, getValidationMessage } = useLocalizer();
  const editor = useBlockEditor(source);
  const { input, validationErrors, attachmentEditor } = editor;
  const scrollViewRef = useRef(null);
  const quantityFieldRef = useRef(null);

  function scrollToFirstError({ startTime, endTime, description }) {
    if (startTime || endTime || description) {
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
      icon: 'text-recognition',
      label: translateMessage('notes.scanText'),
      onPress: editor.textInsertion.insertFromScan,
    },
    source.blockId && {
      icon: 'delete-outline',
      label: translateMessage('block.deleteBlock'),
      onPress: editor.deleteBlock,
    },
  ].filter(Boolean);

  return (
    <ScreenLayout
      title={title}
      actions={actions}
      footer={
        <ActionButton
          label={translateMessage('common.save')}
          disabled={attachmentEditor.isImporting}
          onPress={() => editor.saveBlock(scrollToFirstError)}
        />
      }
    >
      <ScrollContent ref={scrollViewRef} onContentSizeChange={scrollToNewAttachments}>
        {source.restoredContent && <Notice message={translateMessage('editor.restored')} />}
        <TimeRangeCard
          startText={input.startTime}
          endText={input.endTime}
          startError={getValidationMessage(validationErrors.startTime)}
          endError={getValidationMessage(validationErrors.endTime)}
          otherBlocks={source.otherBlocks}
          updateInput={editor.updateInput}
        />
        <TaskCard editor={editor} quantityFieldRef={quantityFieldRef} />
        <EvidenceCard attachmentEditor={attachmentEditor} />
      </ScrollContent>
    </ScreenLayout>
  );
}
