import { expect } from '@playwright/test';

import { countOccurrences } from './support/pdfContent';
import { createMarchReports, test } from './support/pdfExporter';
import { SAMPLE_PROFILE } from '../dev/sampleData/sampleProfile';
import { TEMPLATE_IDS } from '../src/domain/options';
import { PROFILE_FIELDS } from '../src/domain/profile';
import { loadPdfLib } from '../src/utils/pdfLib';
import { createPhotoJpeg, findMarkerCorner } from '../testing/fixtures/photos';

const BLOCK_TEXT_FIELDS = ['description', 'implementationPoints', 'output', 'outputUnit'];

const fillFields = (fieldNames, text) => Object.fromEntries(fieldNames.map((name) => [name, text]));
const removeSpaces = (text) => text.normalize('NFKC').replaceAll(' ', '');

async function extractJpegs(pdfBytes) {
  const { PDFDocument, PDFName } = loadPdfLib();
  const { context } = await PDFDocument.load(pdfBytes);
  return context
    .enumerateIndirectObjects()
    .filter(
      ([, object]) =>
        object.contents && object.dict.get(PDFName.of('Filter')) === PDFName.of('DCTDecode'),
    )
    .map(([, stream]) => stream.contents);
}

for (const templateId of TEMPLATE_IDS) {
  test(`${templateId}: any script and markup characters print in every field`, async ({
    exporter,
  }) => {
    const text = 'Nguyễn ≥ 95% ✓ القرآن 会议 Score <75 & "retake" </table>';
    await exporter.seedReports({
      profile: fillFields(PROFILE_FIELDS, text),
      reports: [{ blocks: [{ ...fillFields(BLOCK_TEXT_FIELDS, text), pdfFileNames: [text] }] }],
    });
    const pdf = await exporter.exportPeriod({ templateId });

    // The header and the signatures each print 7 profile fields and the ID label twice. The
    // block prints 5 fields, and the recap its description.
    const expectedCount = 9 + 9 + 5 + 1;
    const actualText = removeSpaces(pdf.text);
    // Extraction does not keep the order of right-to-left letters, so each is counted alone.
    for (const part of ['Nguyễn≥95%✓', ...'القرآن', '会', '议', 'Score<75&"retake"</table>']) {
      expect(countOccurrences(actualText, part), part).toBe(expectedCount);
    }
    expect(pdf.pages.map((page) => page.missingGlyphCount)).toEqual([0, 0]);
    expect(pdf.title).toContain(text);
  });

  test(`${templateId}: a day shows the values of its own profile snapshot`, async ({
    exporter,
  }) => {
    const profileSnapshot = { ...SAMPLE_PROFILE, position: 'Trainee' };
    await exporter.seedReports({
      reports: createMarchReports(3, (dayIndex) => (dayIndex === 1 ? { profileSnapshot } : {})),
    });
    const { text } = await exporter.exportPeriod({ templateId });

    expect(countOccurrences(text, 'Trainee')).toBe(1);
    expect(text.split('Routine task')[1]).toMatch(/Position ?: Trainee/);
    expect(countOccurrences(text, SAMPLE_PROFILE.position)).toBe(1);
  });
}

test('a character that no font has is detected as a missing glyph', async ({ exporter }) => {
  await exporter.seedReports({
    reports: [{ blocks: [{ description: 'Private use \u{10FF00}' }] }],
  });

  expect((await exporter.exportDaily()).pages).toMatchObject([{ missingGlyphCount: 1 }]);
});

test('a right-to-left line is aligned right and does not affect the next line', async ({
  exporter,
}) => {
  await exporter.seedReports({
    reports: [{ blocks: [{ description: 'القرآن First\nSecond القرآن' }] }],
  });
  const [{ items }] = (await exporter.exportDaily()).pages;

  const getLeftEdge = (word) => items.find(({ text }) => text.includes(word)).x;
  expect(getLeftEdge('First') - getLeftEdge('Second')).toBeGreaterThan(30);
});

test('photos with EXIF orientation 3, 6 and 8 are upright', async ({ exporter }) => {
  await exporter.seedReports({ reports: [{ blocks: [{ photoCount: 3 }] }] }, ({ seed }) =>
    createPhotoJpeg({ seed, orientation: [3, 6, 8][seed] }),
  );
  const { bytes, images } = await exporter.exportDaily();

  expect(images.map(({ width, height }) => width > height)).toEqual([true, true, true]);
  const corners = await Promise.all((await extractJpegs(bytes)).map(findMarkerCorner));
  expect(corners).toEqual(Array(3).fill('top-left'));
});

test('a name with punctuation gives a readable file name with the period', async ({ exporter }) => {
  const profile = { fullName: 'Dr. Siti A/P Rahman, S.Pd.', employeeId: '001987031420100120' };
  await exporter.seedReports({ profile, reports: [{}] });
  const dailyPdf = await exporter.exportDaily();
  const monthlyPdf = await exporter.exportPeriod({ templateId: 'table' });

  expect(dailyPdf.file.fileName).toBe(
    'Daily Work Performance Report - 2026-03-03 - Dr Siti A P Rahman S Pd.pdf',
  );
  expect(monthlyPdf.file.fileName).toBe(
    'Monthly Work Performance Report - 2026-03 - Dr Siti A P Rahman S Pd.pdf',
  );
  expect(monthlyPdf.title).toBe(
    `Monthly Work Performance Report - March 2026 - ${profile.fullName}`,
  );
  // The dotted line replaces the supervisor's name.
  expect(dailyPdf.text).toContain(`..... ${profile.fullName} Employee ID ${profile.employeeId}`);
});

test('unavailable photos are named, and a corrupt thumbnail is regenerated', async ({
  exporter,
}) => {
  const [report] = await exporter.seedReports({ reports: [{ blocks: [{ photoCount: 3 }] }] });
  const {
    attachmentStore,
    adapters: { fileSystem },
  } = exporter.services;
  const [missingPhoto, undecodablePhoto, intactPhoto] = report.blocks[0].attachments;
  const truncatedJpeg = Uint8Array.of(0xff, 0xd8, 0xff);
  await attachmentStore.deleteFiles([missingPhoto, undecodablePhoto]);
  await fileSystem.writeBytes(attachmentStore.getFileUri(undecodablePhoto), truncatedJpeg);
  await fileSystem.writeBytes(await attachmentStore.ensureThumbnail(intactPhoto), truncatedJpeg);
  const { text, images, file } = await exporter.exportDaily();

  expect(images).toMatchObject([{ pixelWidth: 800 }]);
  expect(text.match(/\S+(?= \(file could not be opened\))/g)).toEqual([
    'IMG_0001.jpg',
    'IMG_0002.jpg',
  ]);
  expect(file.unavailableFiles.map(({ fileName }) => fileName)).toEqual([
    'IMG_0001.jpg',
    'IMG_0002.jpg',
  ]);
});

test('Indonesian documents use office terms, dates and numbers', async ({ exporter }) => {
  const blocks = [
    { output: 'Salinan', outputQty: 1250.5, outputUnit: 'lembar', photoCount: 1 },
    { outputQty: 0, outputUnit: 'surat' },
  ];
  await exporter.seedReports({ reports: [{ templateId: 'table', blocks }] });
  const { text } = await exporter.exportDaily({ language: 'id' });
  const monthlyPdf = await exporter.exportPeriod({ language: 'id', templateId: 'compact' });

  const expectedTexts = [
    'Laporan Kinerja Harian',
    'Nama',
    'NIP',
    'Jabatan',
    'Unit Kerja',
    'Atasan Langsung',
    'Hari/Tanggal Selasa, 3 Maret 2026',
    'Waktu',
    'Uraian Kegiatan',
    'Output',
    'Volume',
    'Satuan',
    '1.250,5 lembar',
    '0 surat',
    'Bukti Dukung',
    'Mengetahui,',
    'Semarang, 3 Maret 2026',
    'Pegawai yang bersangkutan,',
  ];
  expect(expectedTexts.filter((expectedText) => !text.includes(expectedText))).toEqual([]);
  expect(monthlyPdf.text).toMatch(/Laporan Kinerja Bulanan.*0 surat.*Rekapitulasi Maret 2026/);
});
