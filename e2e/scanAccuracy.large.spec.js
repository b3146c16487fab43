import { expect, test } from '@playwright/test';

import { loadPdfLib } from '../src/utils/pdfLib';
import { encryptPdf } from '../testing/fixtures/encryptPdf';
import { createChatPage, createProsePage, createTablePage } from '../testing/fixtures/samplePages';
import {
  createImageOnlyPdf,
  createPageJpeg,
  createScreenshotPng,
  createTextPdf,
} from '../testing/fixtures/scanDocuments';
import { layOutColumn } from '../testing/fixtures/textLayouts';
import { createScanEnvironment } from '../testing/scanEnvironment';
import { measureRecall } from '../testing/wordMetrics';

const MIN_RECALL = 0.98;
const LETTER_PAGE = createProsePage({ fontSize: 8, paragraphCount: 3 });
const SHORT_CHAT_PAGE = createChatPage({ messageCount: 24 });

let environment;
test.beforeAll(async () => {
  environment = await createScanEnvironment();
});
test.afterAll(() => environment.dispose());

test('a six-screen screenshot gives every message once, in order', async () => {
  const page = createChatPage({ messageCount: 66 });
  const text = await environment.scanBytes('library', await createScreenshotPng(page));

  expect(text.match(/Message \d+/g)).toEqual(page.expectedText.match(/Message \d+/g));
  expect(measureRecall(page.expectedText, text).orderedRecall).toBeGreaterThanOrEqual(MIN_RECALL);
  expect(measureRecall(text, page.expectedText).orderedRecall).toBeGreaterThanOrEqual(MIN_RECALL);
});

for (const expectedText of [
  'Staff meeting minutes',
  'Surat tugas',
  'Invoice 2026/118',
  'Approved',
]) {
  test(`the single upside-down line "${expectedText}" is recognized`, async () => {
    const page = {
      height: 260,
      blocks: layOutColumn([expectedText], { y: 80, width: 420, fontSize: 12 }),
    };
    const bytes = await createPageJpeg(page, { skewDegrees: 180 });

    expect(await environment.scanBytes('library', bytes)).toBe(expectedText);
  });
}

async function createOversizedPdf() {
  const pdfDocument = await loadPdfLib().PDFDocument.load(
    new Uint8Array(await createTextPdf([LETTER_PAGE])),
  );
  pdfDocument.context.register(pdfDocument.context.stream(new Uint8Array(21 * 1024 * 1024)));
  return pdfDocument.save();
}

for (const [description, { expectedText }, createBytes] of [
  ...[90, 180, 270].map((skewDegrees) => [
    `an image rotated by ${skewDegrees}°`,
    LETTER_PAGE,
    () => createImageOnlyPdf(LETTER_PAGE, { skewDegrees }),
  ]),
  [
    'restricted permissions',
    LETTER_PAGE,
    async () => encryptPdf(await createTextPdf([LETTER_PAGE])),
  ],
  ['more than 20 MB', LETTER_PAGE, createOversizedPdf],
  ['one long page', SHORT_CHAT_PAGE, () => createTextPdf([SHORT_CHAT_PAGE])],
]) {
  test(`a PDF with ${description} gives 98% of its words in order`, async () => {
    const text = await environment.scanBytes('documents', await createBytes());

    expect(measureRecall(expectedText, text).orderedRecall).toBeGreaterThanOrEqual(MIN_RECALL);
  });
}

test('a recognized table keeps the position of its empty cell', async () => {
  const page = createTablePage();

  expect(await environment.scanBytes('documents', await createTextPdf([page]))).toBe(
    page.expectedText,
  );
});
