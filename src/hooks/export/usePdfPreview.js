import { useState } from 'react';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { useServices } from '../../contexts/ServicesContext';
import { useFileActions } from '../common/useFileActions';
import { useMountEffect } from '../common/useMountEffect';
import { useOperation } from '../common/useOperation';

/** Provides a finished `file`, or generates the daily PDF of `reportId`. Unmounting cancels it. */
export function usePdfPreview({ reportId, file: finishedFile }) {
  const { exportService, adapters } = useServices();
  const localizer = useLocalizer();
  const generation = useOperation({ isErrorInline: true, keepsAwake: true });
  const printing = useOperation();
  const [file, setFile] = useState(finishedFile);
  const [viewerError, setViewerError] = useState(null);

  async function loadPreview() {
    setViewerError(null);
    if (!file) {
      setFile(
        await generation.runOperation((options) =>
          exportService.exportDailyPdf({ reportId, localizer, ...options }),
        ),
      );
    }
  }
  useMountEffect(loadPreview);

  return {
    file,
    progress: generation.progress,
    error: generation.error ?? viewerError,
    retryPreview: loadPreview,
    handleViewerError: setViewerError,
    fileActions: {
      ...useFileActions(file),
      printFile: () => printing.runOperation(() => adapters.printer.printFile(file.uri)),
    },
  };
}
