import { useNavigation } from '@react-navigation/native';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { useServices } from '../../contexts/ServicesContext';
import { useFeedback } from '../common/useFeedback';

// What each answer to the over-limit question changes in the request.
const CHANGES_BY_CHOICE = {
  omitPdfs: { appendsPdfs: false },
  omitPhotos: { listsPhotosByName: true },
  keepFile: { acceptsLargerFile: true },
};

/**
 * Returns `exportWithinLimit(reportDocument, request, operation)`. It asks what to do if evidence makes
 * the file too large, and resolves to `{ request, file }`, or to null if the user cancels.
 */
export function useFittedExport() {
  const navigation = useNavigation();
  const { exportService } = useServices();
  const { translateMessage, formatFileSize } = useLocalizer();
  const { requestChoice } = useFeedback();

  function requestOverLimitChoice({ exceededLimitBytes, sizeBytes, photoCount, appendedPdfCount }) {
    const sizes = { limit: formatFileSize(exceededLimitBytes), size: formatFileSize(sizeBytes) };
    const values = [appendedPdfCount > 0 && 'omitPdfs', photoCount > 0 && 'omitPhotos', 'keepFile'];
    return requestChoice({
      title: translateMessage(
        appendedPdfCount > 0 ? 'overLimit.evidenceTitle' : 'overLimit.photosTitle',
        sizes,
      ),
      message: translateMessage('overLimit.message', sizes),
      choices: [
        { label: translateMessage('common.cancel') },
        ...values
          .filter(Boolean)
          .map((value) => ({ label: translateMessage(`overLimit.${value}`), value })),
      ],
    });
  }

  return async function exportWithinLimit(reportDocument, request, operation) {
    const file = await exportService.exportDocument(reportDocument, request, operation);
    const hasEvidence = file.photoCount + file.appendedPdfCount > 0;
    if (!file.exceededLimitBytes || !hasEvidence || request.acceptsLargerFile) {
      return { request, file };
    }
    // The screen stays mounted during its exit transition, so the export can outlast Back.
    const choice = navigation.isFocused() && (await requestOverLimitChoice(file));
    const nextRequest = { ...request, ...CHANGES_BY_CHOICE[choice] };
    if (choice === 'keepFile') {
      return { request: nextRequest, file };
    }
    await exportService.deleteExport(file);
    return choice ? exportWithinLimit(reportDocument, nextRequest, operation) : null;
  };
}
