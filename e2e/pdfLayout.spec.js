import { expect } from '@playwright/test';

import { countOccurrences } from './support/pdfContent';
import { createMarchReports, test } from './support/pdfExporter';
import { LARGE_TEST } from './support/tags';
import { SAMPLE_PROFILE } from '../dev/sampleData/sampleProfile';
import { TEMPLATE_IDS } from '../src/domain/options';
import { listPeriodDates } from '../src/domain/periods';
import { groupItems } from '../src/utils/collections';
import { createPhotoJpeg } from '../testing/fixtures/photos';

const SIGNATURE_LABEL = 'Approved by:';
const TIME_RANGE_PATTERN = /\d\d:\d\d–\d\d:\d\d/;
const MIN_MARGIN = 29;

const createLines = (lineCount) =>
  Array.from({ length: lineCount }, (_, index) => `Step ${index + 1} done`);

function createMixedPhoto({ seed }) {
  const [width, height] = [
    [800, 600],
    [600, 800],
    [800, 200],
  ][seed % 3];
  return createPhotoJpeg({ seed, width, height });
}

for (const templateId of TEMPLATE_IDS) {
  test.describe(templateId, () => {
    test('one block is one page, and a 200-character URL wraps in its column', async ({
      exporter,
    }) => {
      const url = 'https://example.org/'.padEnd(200, 'q');
      await exporter.seedReports({
        reports: [{ templateId, blocks: [{ description: url, implementationPoints: 'Adjacent' }] }],
      });
      const pdf = await exporter.exportDaily();

      expect(pdf.pageCount).toBe(1);
      expect(pdf.text.replaceAll(' ', '')).toContain(url);
      const { items } = pdf.pages[0];
      const rightEdges = items
        .filter(({ text }) => text.includes('qq'))
        .map(({ x, width }) => x + width);
      expect(rightEdges.length).toBeGreaterThan(2);
      expect(Math.max(...rightEdges)).toBeLessThan(items.find(({ text }) => text === 'Adjacent').x);
    });

    test('7 photos form rows of 2, 2, 2 and 1, whole and unstretched', async ({ exporter }) => {
      const blocks = [{ photoCount: 3 }, { photoCount: 4 }];
      await exporter.seedReports({ reports: [{ templateId, blocks }] }, createMixedPhoto);
      const { pages, images } = await exporter.exportDaily();

      const isSameRow = (image, other) =>
        image.y < other.y + other.height && other.y < image.y + image.height;
      const rows = pages.flatMap((page) => [
        ...groupItems(page.images, (image) =>
          page.images.findIndex((other) => isSameRow(image, other)),
        ).values(),
      ]);
      expect(rows.map((row) => row.length)).toEqual([2, 2, 2, 1]);
      const portraitMillimeters = (images[1].width / 72) * 25.4;
      expect(portraitMillimeters).toBeGreaterThanOrEqual(templateId === 'compact' ? 30 : 60);
      for (const { x, y, width, height, pixelWidth, pixelHeight } of images) {
        expect(Math.max(pixelWidth, pixelHeight)).toBe(800);
        expect(width / height / (pixelWidth / pixelHeight)).toBeCloseTo(1, 1);
        const margins = [x, y, pages[0].width - x - width, pages[0].height - y - height];
        expect(Math.min(...margins)).toBeGreaterThan(MIN_MARGIN);
      }
    });

    test('20 blocks, one with 120 lines, print every line once', async ({ exporter }) => {
      const lines = createLines(120);
      const blocks = Array.from({ length: 20 }, (_, index) => ({
        description: `Task ${index + 1} of 20`,
        implementationPoints: index === 0 ? lines.join('\n') : '',
      }));
      await exporter.seedReports({ reports: [{ templateId, blocks }] });
      const { text, pages } = await exporter.exportDaily();

      const expectedLines = [...lines, ...blocks.map((block) => block.description)];
      expect(expectedLines.filter((line) => countOccurrences(text, line) !== 1)).toEqual([]);
      expect(pages[0].text).toContain(lines[0]);
      for (const page of pages) {
        expect(
          ['Implementation', 'Tuesday, 3 March 2026'].map((label) =>
            countOccurrences(page.text, label),
          ),
        ).toEqual([1, 1]);
      }
      expect(pages.at(-1).text).toMatch(
        new RegExp(`Task 20 of 20.*${SIGNATURE_LABEL}.*${SAMPLE_PROFILE.employeeId}`),
      );
    });

    test('no number or word is split, also in the wider fonts of Android', async ({ exporter }) => {
      const word = 'pertanggungjawaban';
      const block = {
        description: word,
        implementationPoints: `${word}\n${createLines(40).join(' ')}`,
        output: word,
        outputQty: 15_000_000,
        outputUnit: 'Dokumentasi',
        pdfFileNames: ['a.pdf'],
      };
      await exporter.seedReports({ reports: [{ templateId, blocks: [block] }] });
      exporter.printLog.transformHtml = (html) =>
        html.replace('<body>', `<body style="font-family: 'Noto Serif'">`);
      const { text } = await exporter.exportDaily();

      const counts = [word, '15,000,000', 'Dokumentasi'].map((value) =>
        countOccurrences(text, value),
      );
      expect(counts).toEqual([3, 1, 1]);
    });

    test('31 days are one table with headings and a date on each page, signed once on a one-page recap', async ({
      exporter,
    }) => {
      const reports = createMarchReports(31, (dayIndex) => ({
        blocks: [
          ...Array(4).fill({ implementationPoints: 'Row start\nMiddle\nRow end' }),
          {
            implementationPoints: createLines(dayIndex % 3 === 0 ? 4 * dayIndex : dayIndex).join(
              '\n',
            ),
          },
        ],
      }));
      await exporter.seedReports({ reports, settings: { paperSize: 'letter' } });
      const { pages, text, file } = await exporter.exportPeriod({ templateId });

      expect(exporter.printLog.htmlTexts).toHaveLength(1);
      expect(text.match(new RegExp(TIME_RANGE_PATTERN, 'g'))).toHaveLength(155);
      expect(countOccurrences(text, SIGNATURE_LABEL)).toBe(1);
      expect(pages.map((page) => page.items.at(-1).text)).toEqual(
        pages.map((_, pageIndex) => `${pageIndex + 1} / ${file.pageCount}`),
      );
      for (const page of pages.slice(0, -1)) {
        const [headings, ...daySections] = page.text.split(/\w+day, \d+ March 2026/);
        expect(headings).toMatch(/Task description Implementation $/);
        expect(countOccurrences(page.text, 'Implementation')).toBe(1);
        expect(
          daySections.filter((section) => !/Routine task|Step \d+ done/.test(section)),
        ).toEqual([]);
        expect(countOccurrences(page.text, 'Row start')).toBe(
          countOccurrences(page.text, 'Row end'),
        );
      }
      const recapText = pages.at(-1).text;
      expect(countOccurrences(recapText, 'Mar 2026 5 5 h')).toBe(31);
      expect(recapText).toMatch(
        /^Recap for March 2026.*Total 31 days · 155 activities · 155 h.*Routine task 5 31 31 h.*Approved/,
      );
    });
  });
}

test(
  'with one block of 1 to 120 lines, the total and signatures never have a page to themselves',
  LARGE_TEST,
  async ({ exporter }) => {
    const period = { type: 'custom', startDate: '2026-01-01', endDate: '2026-04-30' };
    const reports = listPeriodDates(period).map((date, dayIndex) => ({
      date,
      blocks: [{ implementationPoints: createLines(dayIndex + 1).join('\n') }],
    }));
    await exporter.seedReports({ reports });
    const { pages } = await exporter.exportPeriod({ period, hasPagePerDay: true });

    const lastLineNumbers = pages.flatMap(
      ({ text }) =>
        text.match(
          /Step (\d+) done Daily total 1 h Approved by:.*Prepared by:.*\d{18}.*\d{18}/,
        )?.[1] ?? [],
    );
    expect(lastLineNumbers.map(Number)).toEqual(
      Array.from({ length: 120 }, (_, index) => index + 1),
    );
  },
);

test('pages have the selected paper size', async ({ exporter }) => {
  await exporter.seedReports({ reports: [{}] });
  const sizesInMillimeters = { a4: [210, 297], f4: [215, 330], letter: [216, 279] };
  for (const [paperSize, expectedSize] of Object.entries(sizesInMillimeters)) {
    await exporter.services.settingsService.updateSettings({ paperSize });
    const [{ width, height }] = (await exporter.exportDaily()).pages;
    expect([width, height].map((points) => Math.round((points / 72) * 25.4))).toEqual(expectedSize);
  }
});

test('a day with 200 photos is one small print job, and is signed once', async ({ exporter }) => {
  const blocks = Array(20).fill({ photoCount: 10 });
  await exporter.seedReports({ reports: [{ blocks }] }, ({ seed }) =>
    createPhotoJpeg({ width: 60 + seed, height: 48 }),
  );
  const { text, images, pages } = await exporter.exportDaily();

  expect(exporter.printLog.htmlTexts).toEqual([expect.not.stringContaining('image/jpeg')]);
  expect(images.map(({ pixelWidth }) => pixelWidth)).toEqual(
    Array.from({ length: 200 }, (_, index) => 60 + index),
  );
  expect(text.match(/Evidence \d+(?= ·)/g)).toEqual(
    images.map((_, index) => `Evidence ${index + 1}`),
  );
  expect(text).toContain('Routine task 20 191–200');
  expect(countOccurrences(text, 'Daily total')).toBe(1);
  expect(countOccurrences(text, SIGNATURE_LABEL)).toBe(1);
  expect(pages.slice(1).every((page) => page.images.length >= 2)).toBe(true);
});
