import { useLocalizer } from '../../contexts/LocalizerContext';
import { useFeedback } from '../common/useFeedback';

/** Returns `showRejections(rejectedFiles)`, which names each `{ fileName, error }` with its cause. */
export function useRejectionAlert() {
  const { translateMessage, getErrorMessage } = useLocalizer();
  const { showAlert } = useFeedback();

  return function showRejections(rejectedFiles) {
    if (rejectedFiles.length > 0) {
      showAlert({
        title: translateMessage('attachments.refusedTitle', { count: rejectedFiles.length }),
        message: rejectedFiles
          .map(({ fileName, error }) => `${fileName}: ${getErrorMessage(error)}`)
          .join('\n\n'),
      });
    }
  };
}
