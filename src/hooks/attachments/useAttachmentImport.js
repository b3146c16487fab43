import { useLocalizer } from '../../contexts/LocalizerContext';
import { useServices } from '../../contexts/ServicesContext';
import { useFeedback } from '../common/useFeedback';
import { useMountEffect } from '../common/useMountEffect';
import { useOperation } from '../common/useOperation';

/**
 * Picks files into an editor draft. While that runs, the content has the open `pickerName` and then
 * the `pendingImport`, so that an editor restored after a termination continues where it stopped.
 */
export function useAttachmentImport({ attachmentCount, updateContent, restoredContent }) {
  const { attachmentService } = useServices();
  const { translateMessage, getErrorMessage } = useLocalizer();
  const { showAlert } = useFeedback();
  const { runOperation, progress } = useOperation();

  async function importFiles(pendingImport, onProgress) {
    const { kind, pickedFiles } = pendingImport;
    onProgress({ fraction: 0 });
    await updateContent(() => ({ pickerName: undefined, pendingImport }));
    const { rejectedFiles } = await attachmentService.importFiles({
      kind,
      pickedFiles,
      attachmentCount,
      onImported(attachment, pickedFile) {
        const finishedCount = pickedFiles.indexOf(pickedFile) + 1;
        onProgress({ fraction: finishedCount / pickedFiles.length });
        return updateContent(({ attachments }) => ({
          attachments: [...attachments, attachment],
          pendingImport: { kind, pickedFiles: pickedFiles.slice(finishedCount) },
        }));
      },
    });
    await updateContent(() => ({ pendingImport: undefined }));
    if (rejectedFiles.length > 0) {
      showAlert({
        title: translateMessage('attachments.refusedTitle', { count: rejectedFiles.length }),
        message: rejectedFiles
          .map(({ fileName, error }) => `${fileName}: ${getErrorMessage(error)}`)
          .join('\n\n'),
      });
    }
  }

  const addAttachments = (pickerName) =>
    runOperation(async ({ onProgress }) => {
      await updateContent(() => ({ pickerName }));
      const pendingImport = await attachmentService
        .pickFiles(pickerName, attachmentCount)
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
