const path = require('node:path');

const PDFJS_DIRECTORY = path.dirname(require.resolve('pdfjs-dist/package.json'));

/** pdfjs-dist is published only as an ES module. */
function loadPdfjs() {
  return import('pdfjs-dist/legacy/build/pdf.mjs');
}

/**
 * Opens `bytes` with pdfjs, resolves to the result of `callback(pdfDocument)` and releases the
 * document. Rejects if the file is corrupt or needs a password.
 */
async function runWithPdfDocument(bytes, callback) {
  const { getDocument, VerbosityLevel } = await loadPdfjs();
  const loadingTask = getDocument({
    // pdfjs detaches the buffer that it receives.
    data: new Uint8Array(bytes),
    cMapUrl: `${PDFJS_DIRECTORY}/cmaps/`,
    iccUrl: `${PDFJS_DIRECTORY}/iccs/`,
    standardFontDataUrl: `${PDFJS_DIRECTORY}/standard_fonts/`,
    wasmUrl: `${PDFJS_DIRECTORY}/wasm/`,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    return await callback(await loadingTask.promise);
  } finally {
    await loadingTask.destroy();
  }
}

module.exports = { loadPdfjs, runWithPdfDocument };
