const { runWithPdfDocument } = require('./pdfDocument');

const JPEG_QUALITY = 95;

/** Resolves to each page's displayed `{ width, height }` in points. Its length is the page count. */
function getPdfPageSizes(bytes) {
  return runWithPdfDocument(bytes, (pdfDocument) =>
    Promise.all(
      Array.from({ length: pdfDocument.numPages }, async (_, pageIndex) => {
        const page = await pdfDocument.getPage(pageIndex + 1);
        const { width, height } = page.getViewport({ scale: 1 });
        return { width, height };
      }),
    ),
  );
}

/** Resolves to `{ jpegBase64, width, height }` of one page on white, or null past the last page. */
function renderPdfPage(bytes, { pageIndex, longEdge }) {
  return runWithPdfDocument(bytes, async (pdfDocument) => {
    if (pageIndex >= pdfDocument.numPages) {
      return null;
    }
    const page = await pdfDocument.getPage(pageIndex + 1);
    const pageSize = page.getViewport({ scale: 1 });
    const scale = longEdge / Math.max(pageSize.width, pageSize.height);
    const viewport = page.getViewport({ scale });
    const width = Math.round(viewport.width);
    const height = Math.round(viewport.height);
    const { canvas } = pdfDocument.canvasFactory.create(width, height);
    await page.render({ canvas, viewport }).promise;
    const jpegBuffer = await canvas.encode('jpeg', JPEG_QUALITY);
    return { jpegBase64: jpegBuffer.toString('base64'), width, height };
  });
}

module.exports = { getPdfPageSizes, renderPdfPage };
