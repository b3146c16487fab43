import { useEffect, useState } from 'react';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { useServices } from '../../contexts/ServicesContext';
import { logWarning } from '../../utils/logging';

// Each preview is a print job, so it waits for a pause in typing.
const PREVIEW_DELAY_MS = 600;

/** Returns the latest page `images` in `reportFormat`, or the `error` that prevented them. */
export function useFormatPreview(reportFormat, isValid) {
  const { exportService } = useServices();
  const localizer = useLocalizer();
  const [preview, setPreview] = useState({});
  const [initialFormat] = useState(reportFormat);
  const delayMs = reportFormat === initialFormat ? 0 : PREVIEW_DELAY_MS;

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    function handleError(error) {
      if (!signal.aborted) {
        logWarning('Rendering the report format preview failed', error);
        setPreview({ reportFormat, error });
      }
    }
    const renderPreview = () =>
      exportService
        .renderFormatPreview(reportFormat, { localizer, signal })
        .then((images) => signal.aborted || setPreview({ reportFormat, images }), handleError);
    const timerId = isValid ? setTimeout(renderPreview, delayMs) : undefined;
    return () => {
      clearTimeout(timerId);
      controller.abort();
    };
  }, [delayMs, exportService, isValid, localizer, reportFormat]);

  return { ...preview, isLoading: isValid && preview.reportFormat !== reportFormat };
}
