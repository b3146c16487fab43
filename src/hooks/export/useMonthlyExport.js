import { useNavigation } from '@react-navigation/native';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { useServices } from '../../contexts/ServicesContext';
import { useFeedback } from '../common/useFeedback';
import { useOperation } from '../common/useOperation';

/** `exportMonth(options)` calls `exportMonthlyPdf` and opens the preview of its file. */
export function useMonthlyExport() {
  const navigation = useNavigation();
  const { exportService } = useServices();
  const localizer = useLocalizer();
  const { translateMessage, formatFileSize } = localizer;
  const { requestChoice } = useFeedback();
  const { runOperation, ...operation } = useOperation({ keepsAwake: true });

  function requestOverLimitChoice({ exceededLimitBytes, sizeBytes }) {
    const sizes = { limit: formatFileSize(exceededLimitBytes), size: formatFileSize(sizeBytes) };
    return requestChoice({
      title: translateMessage('monthlyPdf.overLimitTitle', sizes),
      message: translateMessage('monthlyPdf.overLimitMessage', sizes),
      choices: [
        { label: translateMessage('common.cancel') },
        { label: translateMessage('monthlyPdf.omitPhotos'), value: 'omitPhotos' },
        { label: translateMessage('monthlyPdf.keepLargerFile'), value: 'keepFile' },
      ],
    });
  }

  async function exportMonth(options) {
    const file = await runOperation((operationOptions) =>
      exportService.exportMonthlyPdf({ ...options, ...operationOptions, localizer }),
    );
    if (!file) {
      return;
    }
    // The screen stays mounted during its exit transition, so the export can outlast Back.
    const needsChoice =
      file.exceededLimitBytes !== null && file.photoCount > 0 && navigation.isFocused();
    const choice = needsChoice ? await requestOverLimitChoice(file) : 'keepFile';
    if (choice === 'keepFile' && navigation.isFocused()) {
      navigation.navigate('PdfPreview', { file });
      return;
    }
    await exportService.deleteExport(file);
    if (choice === 'omitPhotos') {
      await exportMonth({ ...options, includesPhotos: false });
    }
  }

  return { ...operation, exportMonth };
}
