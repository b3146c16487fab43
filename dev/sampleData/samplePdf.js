import { loadPdfLib } from '../../src/utils/pdfLib';

const BODY_LINES = [
  'General Affairs, Regional Education Office',
  '',
  '1. Every section updates its asset list this week.',
  '2. Personnel records are scanned before they are shelved.',
  '3. The next meeting takes place on Wednesday at 10:00.',
];

/** Resolves to the bytes of a one-page supporting document. */
export async function createSamplePdf() {
  const pdfDocument = await loadPdfLib().PDFDocument.create();
  const page = pdfDocument.addPage();
  page.drawText('Minutes of the coordination meeting', { x: 60, y: 760, size: 18 });
  page.drawText(BODY_LINES.join('\n'), { x: 60, y: 730, size: 12, lineHeight: 20 });
  return pdfDocument.save();
}
