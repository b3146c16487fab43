import { useLocalizer } from '../../contexts/LocalizerContext';
import { useFeedback } from '../common/useFeedback';
import { useMountEffect } from '../common/useMountEffect';
import { useOperation } from '../common/useOperation';

/**
 * Picks files into an editor draft through the `pickFiles` and `importFiles` of `service`, then calls
 * `onFinished` with the result. Until then, the content has the open `pickerName` or the
 * `pendingImport`, so that an editor restored after a termination continues where it stopped.
 */
export function useAttachmentImport({
  service,
  currentAttachments,
  updateContent,
  restoredContent,
  onFinished,
}) {
  const { translateMessage } = useLocalizer();
  const { showAlert } = useFeedback();
  const { runOperation, progress } = useOperation();

  async function importFiles(pendingImport, onProgress) {
    const { kind, pickedFiles } = pendingImport;
    onProgress({ fraction: 0 });
    await updateContent(() => ({ pickerName: undefined, pendingImport }));
    await service
      .importFiles({
        kind,
        pickedFiles,
        currentAttachments,
        onImported(attachment, pickedFile) {
          const finishedCount = pickedFiles.indexOf(pickedFile) + 1;
          onProgress({ fraction: finishedCount / pickedFiles.length });
          return updateContent(({ attachments }) => ({
            attachments: [...attachments, attachment],
            pendingImport: { kind, pickedFiles: pickedFiles.slice(finishedCount) },
          }));
        },
      })
      .then(onFinished)
      .finally(() => updateContent(() => ({ pendingImport: undefined })));
  }

  const addAttachments = (pickerName) =>
    runOperation(async ({ onProgress }) => {
      await updateContent(() => ({ pickerName }));
      const pendingImport = await service
        .pickFiles(pickerName, currentAttachments.length)
        .catch((error) => {
          updateContent(() => ({ pickerName: undefined }));
          throw error;
        });
      // The picker's result outlives the activity, but not the process.
      if (pickerName === 'pending' && pendingImport.pickedFiles.length === 0) {
        showAlert({ message: translateMessage('attachments.pickerInterrupted') });
      }
      await importFiles(pendingImport, onProgress);
    });

  useMountEffect(() => {
    if (restoredContent?.pendingImport) {
      runOperation(({ onProgress }) => importFiles(restoredContent.pendingImport, onProgress));
    } else if (restoredContent?.pickerName) {
      addAttachments('pending');
    }
  });

  return { progress, addAttachments };
}
