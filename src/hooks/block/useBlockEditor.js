import { useState } from 'react';

import { usePhotoTimes } from './usePhotoTimes';
import { useTextInsertion } from './useTextInsertion';
import { useServices } from '../../contexts/ServicesContext';
import { parseBlockInput } from '../../domain/blockInput';
import { selectVisibleErrors } from '../../domain/limits';
import { useAttachmentEditor } from '../attachments/useAttachmentEditor';
import { useDeferredDeletion } from '../attachments/useDeferredDeletion';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { useEditorDraft } from '../common/useEditorDraft';
import { useEditorReload } from '../common/useEditorReload';
import { useFeedback } from '../common/useFeedback';
import { useOperation } from '../common/useOperation';
import { prefetchReport } from '../report/useReportQuery';

const parseInput = (input, { block, savedContent }) =>
  parseBlockInput(input, block && { block, input: savedContent.input });

/** `initialState` is the data of `useInitialBlockState`. */
export function useBlockEditor(initialState) {
  const { date, blockId, savedContent, restoredContent } = initialState;
  const services = useServices();
  const { blockService } = services;
  const scheduleDeletion = useDeferredDeletion();
  const { confirmDeletion } = useFeedback();
  const { runOperation } = useOperation();
  const [hasAttemptedSave, setHasAttemptedSave] = useState(false);
  const { content, getContent, hasChanges, updateContent, closeEditorDraft, discardEditorDraft } =
    useEditorDraft(initialState);
  const { input, attachments } = content;
  // The user has agreed to reopen a Final report before this editor opens.
  const target = { date, reopensReport: true };
  const applyPhotoTimes = usePhotoTimes(initialState, updateContent);
  const attachmentEditor = useAttachmentEditor({
    attachments,
    updateContent,
    restoredContent,
    onAdded: applyPhotoTimes,
  });
  const reloadEditor = useEditorReload();
  const leaveScreen = useDiscardGuard(hasChanges || attachmentEditor.isImporting, async () => {
    await discardEditorDraft();
    scheduleDeletion(attachments);
  });

  const updateInput = (getChanges) =>
    updateContent((current) => ({ input: { ...current.input, ...getChanges(current.input) } }));

  /** Saves, then leaves or with `addsNext` starts a new block. Otherwise calls `onInvalid(errors)`. */
  function saveBlock({ addsNext, onInvalid }) {
    const latest = getContent();
    const parsedInput = parseInput(latest.input, initialState);
    if (Object.keys(parsedInput.validationErrors).length > 0) {
      setHasAttemptedSave(true);
      onInvalid(parsedInput.validationErrors);
      return;
    }
    const freesStorage = savedContent.attachments.some(
      (saved) => !latest.attachments.some(({ id }) => id === saved.id),
    );
    runOperation(async () => {
      const savedId = await closeEditorDraft(() =>
        blockService.saveBlock({
          ...target,
          blockId,
          content: parsedInput.content,
          attachments: latest.attachments,
          freesStorage,
        }),
      );
      await prefetchReport(services, date);
      if (addsNext || !leaveScreen()) {
        reloadEditor({ blockId: addsNext ? undefined : savedId });
      }
    });
  }

  const deleteBlock = () =>
    runOperation(async () => {
      if (await confirmDeletion('block')) {
        await closeEditorDraft(() => blockService.deleteBlocks(target, [blockId]));
        if (!leaveScreen()) {
          reloadEditor({ blockId: undefined });
        }
      }
    });

  return {
    input,
    validationErrors: selectVisibleErrors(
      parseInput(input, initialState).validationErrors,
      hasAttemptedSave,
    ),
    attachmentEditor,
    textInsertion: useTextInsertion(updateInput),
    updateInput,
    saveBlock,
    deleteBlock,
  };
}
