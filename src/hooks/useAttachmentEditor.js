import { useCallback, useEffect, useEffectEvent, useMemo } from 'react';

import { useFeedback } from './useFeedback';
import { useTask } from './useTask';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useServices } from '../contexts/ServicesContext';

/**
 * Adds and removes the `attachments` of an editor draft through its `updateContent`.
 * `isPickerInterrupted` means that the draft was restored with a `pickerSource`.
 */
export function useAttachmentEditor({ attachments, updateContent, isPickerInterrupted }) {
  const { attachmentService, attachmentStore } = useServices();
  const { translateMessage, getErrorMessage } = useLocalizer();
  const { showAlert } = useFeedback();
  const { runTask, progress } = useTask();
  const attachmentCount = attachments.length;

  const addAttachments = useCallback(
    (source) =>
      runTask(async ({ onProgress }) => {
        // Android can end the process while a picker is open; the draft reopens this editor.
        await updateContent(() => ({ pickerSource: source }));
        const { kind, pickedFiles } = await attachmentService
          .pickFiles(source, attachmentCount)
          .finally(() => updateContent(() => ({ pickerSource: undefined })));
        // The picker's result outlives the activity, but not the process.
        if (source === 'pending' && pickedFiles.length === 0) {
          showAlert({ message: translateMessage('attachments.pickerInterrupted') });
        }

        let importedCount = 0;
        onProgress({ fraction: 0 });
        const { rejectedFiles } = await attachmentService.importFiles({
          kind,
          pickedFiles,
          attachmentCount,
          onImported(attachment) {
            importedCount += 1;
            onProgress({ fraction: importedCount / pickedFiles.length });
            return updateContent((content) => ({
              attachments: [...content.attachments, attachment],
            }));
          },
        });

        if (rejectedFiles.length > 0) {
          showAlert({
            title: translateMessage('attachments.refusedTitle', { count: rejectedFiles.length }),
            message: rejectedFiles
              .map(({ fileName, error }) => `${fileName}: ${getErrorMessage(error)}`)
              .join('\n\n'),
          });
        }
      }),
    [
      attachmentCount,
      attachmentService,
      getErrorMessage,
      runTask,
      showAlert,
      translateMessage,
      updateContent,
    ],
  );

  const addPendingPhotos = useEffectEvent(() => addAttachments('pending'));
  useEffect(() => {
    if (isPickerInterrupted) {
      addPendingPhotos();
    }
  }, [isPickerInterrupted]);

  // A saved attachment's file is deleted on Save, so that discarding the changes keeps it.
  const removeAttachment = useCallback(
    async (attachment) => {
      await updateContent((content) => ({
        attachments: content.attachments.filter(({ id }) => id !== attachment.id),
      }));
      if (attachment.blockId === undefined) {
        await attachmentStore.deleteUnreferencedFiles([attachment]);
      }
    },
    [attachmentStore, updateContent],
  );

  return useMemo(
    () => ({
      attachments,
      progress,
      isImporting: progress !== null,
      addAttachments,
      removeAttachment,
    }),
    [attachments, progress, addAttachments, removeAttachment],
  );
}
