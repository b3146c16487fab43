import { randomUUID } from 'node:crypto';
import { basename } from 'node:path';

import sharp from 'sharp';

import { seedDataset } from '../../../dev/sampleData/seedDataset';
import { listFiles } from '../../../testing/backupOperations';
import { createTestEnvironment } from '../../../testing/createTestEnvironment';
import { createPhotoJpeg } from '../../../testing/fixtures/photos';
import { AppError, ErrorCode } from '../../domain/errors';
import { createLocalizer } from '../../i18n/localizer';
import { loadPdfLib } from '../../utils/pdfLib';

const PHOTO_COUNT = 10;
const REPORT_ID = randomUUID();
const localizer = createLocalizer('en');

let environment;
let printedPhotos;
let paddingBytes;

/** Writes a one-page PDF that holds the photos of `html` and `paddingBytes` of other content. */
async function printToFile({ html }) {
  const { fileSystem } = environment.adapters;
  const pdf = await loadPdfLib().PDFDocument.create();
  pdf.addPage();
  printedPhotos = [...html.matchAll(/base64,([^"]+)/g)].map((match) =>
    Buffer.from(match[1], 'base64'),
  );
  for (const bytes of [...printedPhotos, Buffer.alloc(paddingBytes)]) {
    pdf.context.register(pdf.context.stream(bytes));
  }
  const uri = `${fileSystem.cacheDirectory}${randomUUID()}.pdf`;
  await fileSystem.writeBytes(uri, await pdf.save());
  return uri;
}

function exportMonth(options) {
  return environment.services.exportService.exportMonthlyPdf({
    reportIds: [REPORT_ID],
    templateId: 'table',
    localizer,
    ...options,
  });
}

const listCacheFiles = () => listFiles(environment, 'cache').map((path) => basename(path));

async function listPrintedWidths() {
  const metadata = await Promise.all(printedPhotos.map((bytes) => sharp(bytes).metadata()));
  return metadata.map(({ width }) => width);
}

/** Resolves, once the next print job has started, with the function that lets it finish. */
function suspendNextJob() {
  return new Promise((resolve) => {
    environment.adapters.printer.printToFile.mockImplementationOnce(async (job) => {
      await new Promise(resolve);
      return printToFile(job);
    });
  });
}

beforeEach(async () => {
  paddingBytes = 70_000;
  environment = await createTestEnvironment({
    overrideAdapters: () => ({ printer: { printToFile: jest.fn(printToFile) } }),
  });
  await seedDataset(
    environment.services,
    { reports: [{ id: REPORT_ID, date: '2026-03-02', blocks: [{ photoCount: PHOTO_COUNT }] }] },
    { createPhotoBytes: ({ seed }) => createPhotoJpeg({ seed, width: 800, height: 600 }) },
  );
  jest.spyOn(environment.adapters.imageProcessor, 'createJpeg');
});

afterEach(async () => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  await environment.dispose();
});

describe('size limit', () => {
  test('prints thumbnails that fit once, without encoding', async () => {
    const file = await exportMonth({ maxBytes: 2_000_000 });

    expect(environment.adapters.printer.printToFile).toHaveBeenCalledTimes(1);
    expect(environment.adapters.imageProcessor.createJpeg).not.toHaveBeenCalled();
    expect(file).toMatchObject({ exceededLimitBytes: null, photoCount: PHOTO_COUNT });
    expect(await environment.adapters.fileSystem.getFileSize(file.uri)).toBe(file.sizeBytes);
  });

  test('selects a smaller encoding from samples, before printing', async () => {
    const { printer, imageProcessor } = environment.adapters;
    const thumbnailBytes = (await exportMonth()).sizeBytes - paddingBytes;
    const maxBytes = paddingBytes + thumbnailBytes * 0.6;
    printer.printToFile.mockClear();

    const file = await exportMonth({ maxBytes });

    expect(file.sizeBytes).toBeLessThanOrEqual(maxBytes);
    expect(printedPhotos).toHaveLength(PHOTO_COUNT);
    expect(printer.printToFile).toHaveBeenCalledTimes(1);
    expect(imageProcessor.createJpeg.mock.calls.length).toBeLessThan(2 * PHOTO_COUNT);
  });

  test('prints again if the measured file exceeds the estimate', async () => {
    paddingBytes = 500_000;
    const unlimitedFile = await exportMonth();
    await environment.services.exportService.deleteExport(unlimitedFile);
    const maxBytes = unlimitedFile.sizeBytes - 1000;
    const fractions = [];

    const file = await exportMonth({
      maxBytes,
      onProgress: ({ fraction }) => fractions.push(fraction),
    });

    expect(file.sizeBytes).toBeLessThanOrEqual(maxBytes);
    expect(await listPrintedWidths()).toEqual(Array(PHOTO_COUNT).fill(720));
    expect(fractions.length).toBeGreaterThan(3);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(listCacheFiles()).toEqual([file.fileName]);
  });

  test('keeps every photo at 480 px and reports a limit that cannot be met', async () => {
    const file = await exportMonth({ maxBytes: 80_000 });

    expect(file).toMatchObject({ exceededLimitBytes: 80_000, photoCount: PHOTO_COUNT });
    expect(await listPrintedWidths()).toEqual(Array(PHOTO_COUNT).fill(480));
    expect(environment.adapters.printer.printToFile).toHaveBeenCalledTimes(1);
  });

  test('reports a limit that the text alone exceeds', async () => {
    const file = await exportMonth({ maxBytes: 60_000, includesPhotos: false });

    expect(file).toMatchObject({ exceededLimitBytes: 60_000, photoCount: 0 });
    expect(printedPhotos).toEqual([]);
  });
});

describe('cancellation and failure', () => {
  test.each(['preparing', 'fitting', 'printing', 'finishing'])(
    'cancellation in stage %s leaves no file',
    async (abortedStage) => {
      const controller = new AbortController();
      const onProgress = ({ stage }) => stage === abortedStage && controller.abort();

      await expect(
        exportMonth({ maxBytes: 80_000, signal: controller.signal, onProgress }),
      ).rejects.toMatchObject({ code: ErrorCode.CANCELLED });
      expect(listCacheFiles()).toEqual([]);
    },
  );

  test('cancellation does not wait for a running job, but the next job does', async () => {
    const controller = new AbortController();
    const jobStart = suspendNextJob();
    const cancelledExport = exportMonth({ signal: controller.signal });
    const resumeJob = await jobStart;
    controller.abort();
    await expect(cancelledExport).rejects.toMatchObject({ code: ErrorCode.CANCELLED });

    let nextExport;
    await new Promise((resolve) => {
      nextExport = exportMonth({ includesPhotos: false, onProgress: () => setImmediate(resolve) });
    });
    expect(environment.adapters.printer.printToFile).toHaveBeenCalledTimes(1);
    resumeJob();
    const { fileName } = await nextExport;
    expect(listCacheFiles()).toEqual([fileName]);
  });

  test('a job that never settles times out and does not block the next export', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const jobStart = suspendNextJob();
    const stalledExport = exportMonth();
    await jobStart;
    jest.runOnlyPendingTimers();
    await expect(stalledExport).rejects.toMatchObject({ code: ErrorCode.PRINT_FAILED });
    jest.useRealTimers();

    await expect(exportMonth()).resolves.toMatchObject({ pageCount: 1 });
  });

  test.each([
    ['an encoded photo', /\.jpg$/],
    ['a print job', /\.pdf$/],
    ['the final file', /Report.*\.pdf$/],
  ])('full storage while writing %s leaves no file', async (_, uriPattern) => {
    const { fileSystem } = environment.adapters;
    const { writeBytes } = fileSystem;
    jest.spyOn(fileSystem, 'writeBytes').mockImplementation(async (uri, bytes) => {
      if (uriPattern.test(uri)) {
        throw new AppError(ErrorCode.STORAGE_FULL, `no space for ${uri}`);
      }
      await writeBytes(uri, bytes);
    });

    await expect(exportMonth({ maxBytes: 80_000 })).rejects.toMatchObject({
      code: ErrorCode.STORAGE_FULL,
    });
    expect(listCacheFiles()).toEqual([]);
  });

  test('an empty file from the printer fails with PRINT_FAILED', async () => {
    const { uri } = await environment.createPickedFile('job.pdf', new Uint8Array());
    environment.adapters.printer.printToFile.mockResolvedValueOnce(uri);

    await expect(exportMonth()).rejects.toMatchObject({ code: ErrorCode.PRINT_FAILED });
    expect(listCacheFiles()).toEqual([]);
  });

  test.each([[[]], [[REPORT_ID, 'deleted-id']]])('refuses reportIds %#', async (reportIds) => {
    await expect(exportMonth({ reportIds })).rejects.toMatchObject({
      code: ErrorCode.RECORD_NOT_FOUND,
    });
  });
});
