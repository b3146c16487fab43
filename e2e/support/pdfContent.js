import { getButton } from './controls';
import { downloadFile } from './files';
import { renderPdfPage } from '../../dev/server/pdfRendering';
import { recognizeImageText } from '../../dev/server/textRecognition';
import { PAPER_COLORS } from '../../src/constants/paperColors';
import { readPdf } from '../../testing/readPdf';

/** Extends `readPdf`: each run of white space is one space, and `text` joins all pages. */
export async function readPdfContent(bytes) {
  const pdf = await readPdf(bytes);
  const pages = pdf.pages.map((page) => ({ ...page, text: page.text.replace(/\s+/g, ' ') }));
  return {
    ...pdf,
    bytes,
    pages,
    text: pages.map((page) => page.text).join(' '),
    images: pages.flatMap((page) => page.images),
  };
}

/** Presses a button of the PDF preview and reads the downloaded file. */
export async function downloadPreviewedPdf(page, buttonName = 'Save') {
  const { fileName, bytes } = await downloadFile(page, getButton(page, buttonName));
  return { fileName, ...(await readPdfContent(bytes)) };
}

export function countOccurrences(text, searchText) {
  return text.split(searchText).length - 1;
}

/** Counts the drawn signatures on a page of `readPdfContent`. */
export const countSignatures = ({ strokeColors }) =>
  strokeColors.filter((color) => color.toUpperCase() === PAPER_COLORS.ink).length;

/** Resolves to the text that Tesseract reads on the pages `pageIndexes`, rendered at about 250 dpi. */
export async function recognizePages({ bytes }, pageIndexes) {
  const texts = [];
  for (const pageIndex of pageIndexes) {
    const { jpegBase64 } = await renderPdfPage(bytes, { pageIndex, longEdge: 2900 });
    texts.push((await recognizeImageText(Buffer.from(jpegBase64, 'base64'))).text);
  }
  return texts.join('\n');
}
