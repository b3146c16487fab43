import { useFeedback } from './useFeedback';
import { useOperation } from './useOperation';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { useServices } from '../../contexts/ServicesContext';

/**
 * Returns the Share and Save actions of an exported `file`: `{ uri, mimeType }`. It calls
 * `onSaved` after the file was saved, and `onShared` after the share sheet has closed.
 */
export function useFileActions(file, { onSaved, onShared } = {}) {
  const { sharing } = useServices().adapters;
  const { translateMessage } = useLocalizer();
  const { showMessage } = useFeedback();
  const shareOperation = useOperation();
  const saveOperation = useOperation();

  const saveFile = () =>
    saveOperation.runOperation(async () => {
      const fileName = await sharing.saveFile(file);
      if (fileName !== null) {
        await onSaved?.();
        showMessage(translateMessage('common.savedAs', { fileName }));
      }
    });

  // The share sheet does not report its outcome, so no message follows it.
  const shareFile = () =>
    shareOperation.runOperation(async () => {
      await sharing.shareFile(file);
      await onShared?.();
    });

  return { shareFile, saveFile, isSaving: saveOperation.isRunning };
}
