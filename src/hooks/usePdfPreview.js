import { useEffect, useState } from 'react';

import { useFileActions } from './useFileActions';
import { useKeepAwake } from './useKeepAwake';
import { useTask } from './useTask';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useServices } from '../contexts/ServicesContext';
import { logWarning } from '../utils/logging';

/** Provides a finished `file`, or generates the daily PDF of `reportId`. Unmounting cancels it. */
export function usePdfPreview({ reportId, file: finishedFile }) {
  const { pdfService, adapters } = useServices();
  const localizer = useLocalizer();
  const { runTask } = useTask();
  const [state, setState] = useState({});
  const [retryCount, setRetryCount] = useState(0);
  const { file = finishedFile, progress, error } = state;
  useKeepAwake(!file && !error);

  useEffect(() => {
    if (!reportId) {
      return undefined;
    }
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (nextProgress) => setState({ progress: nextProgress });
    pdfService.exportDailyPdf({ reportId, localizer, signal, onProgress }).then(
      (dailyFile) => setState({ file: dailyFile }),
      (exportError) => {
        if (!signal.aborted) {
          logWarning(`Exporting report ${reportId} failed`, exportError);
          setState({ error: exportError });
        }
      },
    );
    return () => controller.abort();
  }, [pdfService, reportId, localizer, retryCount]);

  function retryPreview() {
    setState({});
    setRetryCount(retryCount + 1);
  }

  return {
    file,
    progress,
    error,
    retryPreview,
    handleViewerError: (viewerError) => setState({ error: viewerError }),
    fileActions: {
      ...useFileActions(file),
      printFile: () => runTask(() => adapters.printer.printFile(file.uri)),
    },
  };
}
