import { useCallback, useState } from 'react';

import { useAttachmentEditor } from './useAttachmentEditor';
import { useDiscardGuard } from './useDiscardGuard';
import { useEditorDraft } from './useEditorDraft';
import { useFeedback } from './useFeedback';
import { useTask } from './useTask';
import { useTextInsertion } from './useTextInsertion';
import { useServices } from '../contexts/ServicesContext';
import { parseBlockInput } from '../domain/blockInput';

/** `source` is the data of `useBlockEditorSource`. */
export function useBlockEditor(source) {
  const { reportId, blockId } = source;
  const { blockService, attachmentStore } = useServices();
  const { confirmDeletion } = useFeedback();
  const { runTask } = useTask();
  const [hasAttemptedSave, setHasAttemptedSave] = useState(false);
  const { content, hasChanges, updateContent, closeDraft, discardDraft } = useEditorDraft(source);
  const { input, attachments } = content;
  const parsedInput = parseBlockInput(input);

  const attachmentEditor = useAttachmentEditor({
    attachments,
    updateContent,
    isPickerInterrupted: source.restoredContent?.pickerSource !== undefined,
  });

  const leaveScreen = useDiscardGuard(hasChanges || attachmentEditor.isImporting, async () => {
    await discardDraft();
    attachmentStore.deleteUnreferencedFiles(attachments);
  });

  const updateInput = useCallback(
    (getChanges) =>
      updateContent((current) => ({ input: { ...current.input, ...getChanges(current.input) } })),
    [updateContent],
  );

  /** Saves and leaves, or calls `onInvalid(validationErrors)`. */
  function saveBlock(onInvalid) {
    setHasAttemptedSave(true);
    if (Object.keys(parsedInput.validationErrors).length > 0) {
      onInvalid(parsedInput.validationErrors);
      return;
    }
    runTask(async () => {
      await closeDraft(() =>
        blockService.saveBlock({ reportId, blockId, content: parsedInput.content, attachments }),
      );
      leaveScreen();
    });
  }

  const deleteBlock = () =>
    runTask(async () => {
      if (await confirmDeletion('block')) {
        await closeDraft(() => blockService.deleteBlocks(reportId, [blockId]));
        leaveScreen();
      }
    });

  return {
    input,
    validationErrors: hasAttemptedSave ? parsedInput.validationErrors : {},
    attachmentEditor,
    textInsertion: useTextInsertion(updateInput),
    updateInput,
    saveBlock,
    deleteBlock,
  };
}
