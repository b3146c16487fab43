import { useNavigation } from '@react-navigation/native';

import { useFeedback } from './useFeedback';
import { useKeepAwake } from './useKeepAwake';
import { useTask } from './useTask';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useServices } from '../contexts/ServicesContext';

/** `exportMonth(options)` calls `exportMonthlyPdf` and opens the preview of its file. */
export function useMonthlyExport() {
  const navigation = useNavigation();
  const { pdfService } = useServices();
  const localizer = useLocalizer();
  const { translateMessage, formatFileSize } = localizer;
  const { requestChoice } = useFeedback();
  const { runTask, ...task } = useTask();
  useKeepAwake(task.isRunning);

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

  /** Returns null after a cancellation or a failure, and while another export runs. */
  async function generateFile(options) {
    let file = null;
    await runTask(async (taskOptions) => {
      file = await pdfService.exportMonthlyPdf({ ...options, ...taskOptions, localizer });
    });
    return file;
  }

  async function exportMonth(options) {
    const file = await generateFile(options);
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
    await pdfService.deleteExport(file);
    if (choice === 'omitPhotos') {
      await exportMonth({ ...options, includesPhotos: false });
    }
  }

  return { ...task, exportMonth };
}
