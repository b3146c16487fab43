import { expect } from '@playwright/test';

import { countOccurrences } from './support/pdfContent';
import { createMarchReports, test } from './support/pdfExporter';
import { SAMPLE_PROFILE } from '../dev/sampleData/sampleProfile';
import { TEMPLATE_IDS } from '../src/domain/options';
import { groupItems } from '../src/utils/collections';
import { createPhotoJpeg } from '../testing/fixtures/photos';

const SIGNATURE_LABEL = 'Acknowledged by,';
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
      expect(rightEdges.length).toBeGreaterThan(3);
      expect(Math.max(...rightEdges)).toBeLessThan(items.find(({ text }) => text === 'Adjacent').x);
    });

    test('7 photos form rows of 2, 2, 2 and 1, whole and unstretched', async ({ exporter }) => {
      const blocks = [{ photoCount: 3 }, { photoCount: 4 }];
      await exporter.seedReports({ reports: [{ templateId, blocks }] }, createMixedPhoto);
      const { pages, images } = await exporter.exportDaily();

      const getRowKey = ({ y, height }) => Math.round((y + height / 2) / 20);
      const rows = pages.flatMap((page) => [...groupItems(page.images, getRowKey).values()]);
      expect(rows.map((row) => row.length)).toEqual([2, 2, 2, 1]);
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
      expect(pages.at(-1).text).toMatch(
        new RegExp(`Task 20 of 20.*${SIGNATURE_LABEL}.*${SAMPLE_PROFILE.employeeId}`),
      );
    });

    test('31 days of varying length have no orphaned heading or signatures, and a one-page recap', async ({
      exporter,
    }) => {
      // A last block of more than 25 lines is not moved to the page of the signatures.
      const reports = createMarchReports(31, (dayIndex) => ({
        blocks: [
          ...Array(9).fill({}),
          { implementationPoints: createLines(dayIndex % 26).join('\n') },
        ],
      }));
      await exporter.seedReports({ reports, settings: { paperSize: 'letter' } });
      const { pages, text, file } = await exporter.exportMonthly({ templateId });

      expect(exporter.htmlLengths).toHaveLength(1);
      expect(countOccurrences(text, 'Routine task')).toBe(310);
      expect(countOccurrences(text, SIGNATURE_LABEL)).toBe(templateId === 'classic' ? 32 : 1);
      expect(pages.map((page) => page.items.at(-1).text)).toEqual(
        pages.map((_, pageIndex) => `${pageIndex + 1} / ${file.pageCount}`),
      );
      for (const page of pages.slice(0, -1)) {
        const [body, signatures] = page.text.split(SIGNATURE_LABEL);
        const [, ...daySections] = body.split(/day, \d+ March 2026/);
        expect(body).toMatch(/Routine task|Step \d+ done/);
        expect(daySections.filter((section) => !TIME_RANGE_PATTERN.test(section))).toEqual([]);
        expect(signatures === undefined || signatures.includes(SAMPLE_PROFILE.employeeId)).toBe(
          true,
        );
      }
      const recapText = pages.at(-1).text;
      expect(countOccurrences(recapText, 'March 2026 10 10 h')).toBe(31);
      expect(recapText).toMatch(/^Recap for March 2026.*Total \(31 days\) 310 310 h Acknowledged/);
    });
  });
}

test('pages have the selected paper size', async ({ exporter }) => {
  await exporter.seedReports({ reports: [{}] });
  const sizesInMillimeters = { a4: [210, 297], f4: [215, 330], letter: [216, 279] };
  for (const [paperSize, expectedSize] of Object.entries(sizesInMillimeters)) {
    await exporter.services.settingsService.updateSettings({ paperSize });
    const [{ width, height }] = (await exporter.exportDaily()).pages;
    expect([width, height].map((points) => Math.round((points / 72) * 25.4))).toEqual(expectedSize);
  }
});

test('a day with 200 photos is printed in several jobs and signed once', async ({ exporter }) => {
  const blocks = Array(20).fill({ photoCount: 10 });
  const photoBytes = await createPhotoJpeg({ width: 64, height: 48 });
  const [report] = await exporter.seedReports({ reports: [{ blocks }] }, () => photoBytes);
  // A 40 KB comment segment gives a thumbnail a realistic size without the time to decode one.
  const comment = Buffer.concat([Buffer.from([0xff, 0xfe, 0xa0, 0x02]), Buffer.alloc(0xa000)]);
  const { attachmentStore, adapters } = exporter.services;
  for (const attachment of report.blocks.flatMap((block) => block.attachments)) {
    await adapters.fileSystem.writeBytes(
      await attachmentStore.ensureThumbnail(attachment),
      Buffer.concat([photoBytes.subarray(0, 2), comment, photoBytes.subarray(2)]),
    );
  }
  const { text, images, pages } = await exporter.exportDaily();

  expect(exporter.htmlLengths).toHaveLength(3);
  expect(Math.max(...exporter.htmlLengths)).toBeLessThan(5_050_000);
  expect(images).toHaveLength(200);
  expect(text.match(/Photo \d+/g)).toEqual(images.map((_, index) => `Photo ${index + 1}`));
  expect(countOccurrences(text, 'Daily total')).toBe(1);
  expect(countOccurrences(text, SIGNATURE_LABEL)).toBe(1);
  expect(pages.slice(1).every((page) => page.images.length >= 2)).toBe(true);
});
