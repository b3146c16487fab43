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
  const { fileName, bytes } = await downloadFile(page, getButton(page, buttonName));
  return { fileName, ...(await readPdfContent(bytes)) };
}

export function countOccurrences(text, searchText) {
  return text.split(searchText).length - 1;
}
