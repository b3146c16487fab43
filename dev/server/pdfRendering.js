const { runWithPdfDocument } = require('./pdfDocument');

const JPEG_QUALITY = 90;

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

/** Resolves to `{ jpegBase64, width, height }` of one page on white. A `scale` of 1 is 72 dpi. */
function renderPdfPage(bytes, { pageIndex, scale = 1 }) {
  return runWithPdfDocument(bytes, async (pdfDocument) => {
    const page = await pdfDocument.getPage(pageIndex + 1);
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
