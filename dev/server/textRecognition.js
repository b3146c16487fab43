const { code: languageCode, langPath } = require('@tesseract.js-data/eng');
const { createWorker, OEM, PSM } = require('tesseract.js');

const { createLazyResource } = require('./lazyResource');

async function startWorker() {
  const worker = await createWorker(languageCode, OEM.LSTM_ONLY, {
    langPath,
    // The default writes the language data to the working directory.
    cacheMethod: 'none',
    // Without a handler, a failed job also throws an uncaught exception.
    errorHandler: (error) => console.warn('Tesseract job failed:', error),
  });
  await worker.setParameters({
    // The default mode treats the image as one block, which merges columns.
    tessedit_pageseg_mode: PSM.AUTO,
    // At the default of 70, the rules of a table are too thick to be removed, and its text is lost.
    user_defined_dpi: '214',
    debug_file: '/dev/null',
  });
  return worker;
}

const { getResource: getWorker, releaseResource: closeTesseract } = createLazyResource({
  openResource: startWorker,
  closeResource: (worker) => worker.terminate(),
});

const joinText = (elements) => elements.map(({ text }) => text).join('\n');
const hasText = ({ text }) => text !== '';

function convertToFrame({ x0, y0, x1, y1 }) {
  return { left: x0, top: y0, width: x1 - x0, height: y1 - y0 };
}

const convertToElement = ({ text, bbox }) => ({ text: text.trim(), frame: convertToFrame(bbox) });

// Tesseract's confidence is omitted, because the phones' library reports none.
function convertToBlock(paragraph) {
  const lines = paragraph.lines
    .map((line) => ({ ...convertToElement(line), elements: line.words.map(convertToElement) }))
    .filter(hasText);
  return { text: joinText(lines), frame: convertToFrame(paragraph.bbox), lines };
}

/**
 * Resolves to the text of an image in ML Kit's shape; a Tesseract paragraph is a block. The worker
 * keeps the process alive until `closeTesseract()`.
 */
async function recognizeImageText(bytes) {
  const worker = await getWorker();
  const { data } = await worker.recognize(Buffer.from(bytes), {}, { blocks: true, text: false });
  const blocks = (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .map(convertToBlock)
    .filter(hasText);
  return { text: joinText(blocks), blocks };
}

module.exports = { closeTesseract, recognizeImageText };
