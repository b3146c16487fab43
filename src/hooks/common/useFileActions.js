import { useFeedback } from './useFeedback';
import { useOperation } from './useOperation';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { useServices } from '../../contexts/ServicesContext';

/**
 * Returns the Share and Save actions of an exported `file`: `{ uri, mimeType }`. It calls
 * `onDelivered` after the file was saved or offered in the share sheet.
 */
export function useFileActions(file, onDelivered) {
  const { sharing } = useServices().adapters;
  const { translateMessage } = useLocalizer();
  const { showMessage } = useFeedback();
  const shareOperation = useOperation();
  const saveOperation = useOperation();

  const saveFile = () =>
    saveOperation.runOperation(async () => {
      const fileName = await sharing.saveFile(file);
      if (fileName !== null) {
        onDelivered?.();
        showMessage(translateMessage('common.savedAs', { fileName }));
      }
    });

  // The share sheet does not report its outcome, so no message follows it.
  const shareFile = () =>
    shareOperation.runOperation(async () => {
      await sharing.shareFile(file);
      onDelivered?.();
    });

  return { shareFile, saveFile, isSaving: saveOperation.isRunning };
}
