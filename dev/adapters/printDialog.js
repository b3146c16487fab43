import { getEntryName } from './opfs';

/**
 * Returns `openPrintDialog({ uri, bytes })`, which opens the PDF in a tab with the browser's print
 * button. Calling `print()` on a PDF frame crashes headless Chromium.
 */
export function createPrintDialog({ recordRequest }) {
  return function openPrintDialog({ uri, bytes }) {
    recordRequest('printRequests', { uri, fileName: getEntryName(uri), sizeBytes: bytes.length });
    const pdfUrl = URL.createObjectURL(new Blob([bytes], { type: 'application/pdf' }));
    window.open(pdfUrl, '_blank', 'noopener');
  };
}
