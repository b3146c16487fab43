import { expect } from '@playwright/test';

import { createMarchReports, test } from './support/pdfExporter';
import { createPlaceholderUri } from '../src/services/export/pdf/placeholders';
import { createChatPage, createProsePage } from '../testing/fixtures/samplePages';
import {
  createFormPdf,
  createPageJpeg,
  createScreenshotPng,
  createTextPdf,
} from '../testing/fixtures/scanDocuments';
import { measureRecall } from '../testing/wordMetrics';
import { recognizePages } from './support/pdfContent';
import { LARGE_TEST } from './support/tags';
import { encryptPdf } from '../testing/fixtures/encryptPdf';
import { createPhotoJpeg } from '../testing/fixtures/photos';

const MIN_RECALL = 0.9;

async function seedAttachments(exporter, attachments) {
  await exporter.seedReports({ reports: [{ blocks: [{ id: 'first' }, { id: 'second' }] }] });
  for (const attachment of attachments) {
    await exporter.attachFile({ blockId: 'first', ...attachment });
  }
}

const listImagePageIndexes = ({ pages }) =>
  [...pages.keys()].filter((pageIndex) => pages[pageIndex].images.length > 0);

test(
  'a long screenshot is cut into parts that can be read at the smallest size',
  LARGE_TEST,
  async ({ exporter }) => {
    const chat = createChatPage({ messageCount: 60 });
    await seedAttachments(exporter, [
      { fileName: 'chat.png', bytes: await createScreenshotPng(chat) },
    ]);
    const pdf = await exporter.exportPeriod({ maxBytes: 1 });

    expect(pdf.text.match(/Evidence 1 \(\d+\/\d+\)/g)).toEqual(
      pdf.images.map((_, index) => `Evidence 1 (${index + 1}/${pdf.images.length})`),
    );
    expect(Math.min(...pdf.images.map(({ width }) => (width / 72) * 25.4))).toBeGreaterThan(55);
    const { recall } = measureRecall(
      chat.expectedText,
      await recognizePages(pdf, listImagePageIndexes(pdf)),
    );
    expect(recall).toBeGreaterThanOrEqual(MIN_RECALL);
  },
);

test(
  'a full-page letter follows the signatures, and can be read at the largest and smallest size',
  LARGE_TEST,
  async ({ exporter }) => {
    const letter = createProsePage({ paragraphCount: 3 });
    const bytes = await createPageJpeg(letter, { skewDegrees: 1 });
    await seedAttachments(exporter, [{ fileName: 'letter.jpg', bytes, isFullPage: true }]);
    await exporter.services.settingsService.updateSettings({ paperSize: 'f4' });

    for (const pdf of [
      await exporter.exportDaily(),
      await exporter.exportPeriod({ maxBytes: 1, templateId: 'compact' }),
    ]) {
      const [{ width, pixelWidth }] = pdf.pages.at(-1).images;
      expect(width).toBeGreaterThan(480);
      expect((pixelWidth / width) * 72).toBeGreaterThanOrEqual(150);
      const { recall } = measureRecall(
        letter.expectedText,
        await recognizePages(pdf, [pdf.pageCount - 1]),
      );
      expect(recall).toBeGreaterThanOrEqual(MIN_RECALL);
    }
  },
);

test('attached PDFs are appended once each: copied, rasterized, or named if they cannot be opened', async ({
  exporter,
}) => {
  const letter = createProsePage({ paragraphCount: 1 });
  const letterBytes = await createTextPdf([letter, letter], { rotation: 90, cropMargin: 40 });
  const values = ['School library', 'Teacher timetable', 'Village survey'];
  await seedAttachments(exporter, [
    { fileName: 'letter.pdf', bytes: letterBytes },
    {
      fileName: 'form.pdf',
      bytes: await createFormPdf(values.map((value, index) => [`Field ${index}`, value])),
    },
    { fileName: 'restricted.pdf', bytes: await encryptPdf(await createTextPdf([letter])) },
    {
      fileName: 'locked.pdf',
      bytes: await encryptPdf(letterBytes, { userPassword: 'secret' }),
      blockId: 'second',
    },
    { fileName: 'letter (1).pdf', bytes: letterBytes, blockId: 'second' },
  ]);
  const pdf = await exporter.exportDaily({ appendsPdfs: true });

  expect(pdf.pages.slice(1).map(({ text }) => text.match(/Evidence \d, page \d of \d/)[0])).toEqual(
    [
      'Evidence 1, page 1 of 2',
      'Evidence 1, page 2 of 2',
      'Evidence 2, page 1 of 1',
      'Evidence 3, page 1 of 1',
    ],
  );
  expect(pdf.pages[0].text).toMatch(
    /Routine task 1 1–3 .*Routine task 2 1, 4 .*locked\.pdf \(file could not be opened\)/,
  );
  expect(pdf.file.unavailableFiles).toEqual([{ date: '2026-03-03', fileName: 'locked.pdf' }]);
  expect(measureRecall(letter.expectedText, pdf.pages[1].text).orderedRecall).toBe(1);
  // The label is below the 842 points of the original page.
  expect(pdf.pages[1].items.at(-1).y).toBeGreaterThan(850);
  const recognizedText = await recognizePages(pdf, [3, 4]);
  expect(values.filter((value) => !recognizedText.includes(value))).toEqual([]);
  expect(measureRecall(letter.expectedText, recognizedText).recall).toBeGreaterThanOrEqual(
    MIN_RECALL,
  );
});

for (const [fault, transformHtml] of Object.entries({
  drops: (html) => html.replace(/src="data:image\/bmp[^"]+"/, ''),
  resamples: (html) => html.replace(createPlaceholderUri(1), createPlaceholderUri(40)),
})) {
  test(`if the PDF writer ${fault} a placeholder, the photos are inlined`, async ({ exporter }) => {
    await exporter.seedReports(
      { reports: [{ blocks: [{ photoCount: 3, pdfFileNames: ['a.pdf'] }] }] },
      ({ seed }) => createPhotoJpeg({ width: 400 + seed, height: 300 }),
    );
    exporter.printLog.transformHtml = transformHtml;
    const { images, pageCount } = await exporter.exportDaily({ appendsPdfs: true });

    expect(images.map(({ pixelWidth }) => pixelWidth)).toEqual([400, 401, 402]);
    expect([pageCount, exporter.printLog.htmlTexts.length]).toEqual([2, 2]);
  });
}

test('each photo placement numbers the evidence through the document', async ({ exporter }) => {
  await exporter.seedReports({
    reports: createMarchReports(2, () => ({
      blocks: [{ photoCount: 1, pdfFileNames: ['a.pdf'] }],
    })),
  });
  for (const [options, expectedImageCounts, expectedCitations] of [
    [{ photoPlacement: 'appendix' }, [0, 0, 2], ['1, 2', '3, 4']],
    [{ photoPlacement: 'withDay' }, [2, 0], ['1, 2', '3, 4']],
    [{ photoPlacement: 'withDay', hasPagePerDay: true }, [1, 1, 0], ['1, 2', '3, 4']],
    [{ photoPlacement: 'none' }, [0, 0], ['1', '2']],
  ]) {
    const { pages, text } = await exporter.exportPeriod(options);

    expect(pages.map(({ images }) => images.length)).toEqual(expectedImageCounts);
    expect(text.match(/(?<=h Routine task 1 )\d(, \d)?/g)).toEqual(expectedCitations);
  }
});
