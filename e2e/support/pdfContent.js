import { getButton } from './controls';
import { downloadFile } from './files';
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
  // Generate has the same center, so a fast export would make a click there a double tap.
  const pressButton = () => getButton(page, buttonName).click({ position: { x: 10, y: 10 } });
  const { fileName, bytes } = await downloadFile(page, pressButton);
  return { fileName, ...(await readPdfContent(bytes)) };
}

export function countOccurrences(text, searchText) {
  return text.split(searchText).length - 1;
}
