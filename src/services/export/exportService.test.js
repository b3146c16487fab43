import { randomUUID } from 'node:crypto';
import { basename } from 'node:path';

import { seedDataset } from '../../../dev/sampleData/seedDataset';
import { listFiles } from '../../../testing/backupOperations';
import { createTestEnvironment } from '../../../testing/createTestEnvironment';
import { attachFile, exportFile } from '../../../testing/exportOperations';
import { createPhotoJpeg } from '../../../testing/fixtures/photos';
import { createProsePage } from '../../../testing/fixtures/samplePages';
import { createTextPdf } from '../../../testing/fixtures/scanDocuments';
import { AppError, ErrorCode } from '../../domain/errors';
import { getPeriod } from '../../domain/periods';
import { loadPdfLib } from '../../utils/pdfLib';

const PHOTO_COUNT = 10;
const REPORT_ID = randomUUID();

let environment;
let paddingBytes;

/** Writes a one-page PDF with an image object for each bitmap of `html`, and `paddingBytes` more. */
async function printToFile({ html }) {
  const { fileSystem } = environment.adapters;
  const pdf = await loadPdfLib().PDFDocument.create();
  pdf.addPage();
  for (const [, base64] of html.matchAll(/image\/bmp;base64,([^"]+)/g)) {
    const bitmap = Buffer.from(base64, 'base64');
    const size = { Width: bitmap.readUInt32LE(18), Height: bitmap.readUInt32LE(22) };
    pdf.context.register(pdf.context.stream('', { Subtype: 'Image', ...size }));
  }
  pdf.context.register(pdf.context.stream(new Uint8Array(paddingBytes)));
  const uri = `${fileSystem.cacheDirectory}${randomUUID()}.pdf`;
  await fileSystem.writeBytes(uri, await pdf.save({ objectsPerTick: Infinity }));
  return uri;
}

/** Resolves to the exported file, with the `longEdges` of its images in document order. */
async function exportMonth(options) {
  const period = getPeriod('month', '2026-03-01');
  const { file, bytes } = await exportFile(environment, {
    period,
    reportIds: [REPORT_ID],
    ...options,
  });
  const sizes = Buffer.from(bytes)
    .toString('latin1')
    .matchAll(/\/Width (\d+)\n\/Height (\d+)/g);
  return { ...file, longEdges: [...sizes].map(([, width, height]) => Math.max(width, height)) };
}

const listCacheFiles = () => listFiles(environment, 'cache').map((path) => basename(path));

beforeEach(async () => {
  paddingBytes = 70_000;
  environment = await createTestEnvironment({
    overrideAdapters: () => ({ printer: { printToFile: jest.fn(printToFile) } }),
  });
  await seedDataset(
    environment.services,
    {
      reports: [
        { id: REPORT_ID, date: '2026-03-02', blocks: [{ id: 'block', photoCount: PHOTO_COUNT }] },
      ],
    },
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
  test('embeds thumbnails that fit, without encoding', async () => {
    const file = await exportMonth({ maxBytes: 2_000_000 });

    expect(environment.adapters.imageProcessor.createJpeg).not.toHaveBeenCalled();
    expect(file).toMatchObject({
      exceededLimitBytes: null,
      longEdges: Array(PHOTO_COUNT).fill(800),
    });
    expect(await environment.adapters.fileSystem.getFileSize(file.uri)).toBe(file.sizeBytes);
  });

  test('meets every reachable limit with one print job and fewer than three encodings per photo', async () => {
    const { printer, imageProcessor } = environment.adapters;
    const largestBytes = (await exportMonth()).sizeBytes;
    const smallestBytes = (await exportMonth({ maxBytes: 1 })).sizeBytes;

    for (const fraction of [0, 0.25, 0.5, 0.75, 0.999]) {
      printer.printToFile.mockClear();
      imageProcessor.createJpeg.mockClear();
      const maxBytes = smallestBytes + fraction * (largestBytes - smallestBytes);
      const file = await exportMonth({ maxBytes });

      expect(file.sizeBytes).toBeLessThanOrEqual(maxBytes);
      expect(file.longEdges).toHaveLength(PHOTO_COUNT);
      expect(printer.printToFile).toHaveBeenCalledTimes(1);
      expect(imageProcessor.createJpeg.mock.calls.length).toBeLessThan(3 * PHOTO_COUNT);
    }
  });

  test('counts the printed text, reports increasing progress and leaves only the export', async () => {
    paddingBytes = 500_000;
    const unlimitedFile = await exportMonth();
    await environment.services.exportService.deleteExport(unlimitedFile);
    const fractions = [];

    const file = await exportMonth({
      maxBytes: unlimitedFile.sizeBytes - 1000,
      onProgress: ({ fraction }) => fractions.push(fraction),
    });

    expect(file).toMatchObject({
      exceededLimitBytes: null,
      longEdges: Array(PHOTO_COUNT).fill(720),
    });
    expect(fractions.length).toBeGreaterThan(3);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(listCacheFiles()).toEqual([file.fileName]);
  });

  test('reduces ordinary photos first, and reports a limit that legible images cannot meet', async () => {
    for (const [fields, width, height] of [
      [{ fileName: 'IMG-WA0001.jpg' }, 1080, 2400],
      [{ fileName: 'letter.jpg', isFullPage: true }, 1800, 2400],
      [{ fileName: 'tall-camera-photo.jpg' }, 1800, 4000],
    ]) {
      await attachFile(environment, {
        ...fields,
        blockId: 'block',
        bytes: await createPhotoJpeg({ width, height }),
      });
    }
    const { sizeBytes } = await exportMonth();

    const fittedFile = await exportMonth({ maxBytes: sizeBytes - 1000 });
    const smallestFile = await exportMonth({ maxBytes: 80_000 });

    expect(fittedFile.longEdges).toEqual([...Array(PHOTO_COUNT).fill(720), 1800, 720, 2200]);
    expect(smallestFile.longEdges).toEqual([...Array(PHOTO_COUNT).fill(480), 1300, 480, 1700]);
    expect(smallestFile.exceededLimitBytes).toBe(80_000);
  });

  test('counts an appended PDF', async () => {
    const bytes = await createTextPdf(
      Array.from({ length: 12 }, (_, index) => createProsePage({ seed: index + 1 })),
    );
    await attachFile(environment, { blockId: 'block', fileName: 'minutes.pdf', bytes });
    const maxBytes = (await exportMonth()).sizeBytes + bytes.length / 2;

    const file = await exportMonth({ maxBytes, appendsPdfs: true });

    expect(file).toMatchObject({ pageCount: 13, appendedPdfCount: 1, exceededLimitBytes: null });
    expect(Math.max(...file.longEdges)).toBeLessThan(800);
  });

  test('reports a limit that the text alone exceeds', async () => {
    const file = await exportMonth({ maxBytes: 60_000, listsPhotosByName: true });

    expect(file).toMatchObject({ exceededLimitBytes: 60_000, photoCount: 0, longEdges: [] });
  });
});

test('an export finishes while timers are stopped, as they are in the background on Android', async () => {
  const bytes = await createTextPdf(Array(200).fill({ blocks: [] }));
  await attachFile(environment, { blockId: 'block', fileName: 'long.pdf', bytes });
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

  await expect(exportMonth({ appendsPdfs: true })).resolves.toMatchObject({ pageCount: 201 });
  await expect(exportMonth({ fileType: 'excel' })).resolves.toMatchObject({ fileType: 'excel' });
});

describe('cancellation and failure', () => {
  test.each(['preparing', 'fitting', 'printing', 'writing', 'finishing'])(
    'cancellation in stage %s leaves no file',
    async (abortedStage) => {
      const controller = new AbortController();
      const onProgress = ({ stage }) => stage === abortedStage && controller.abort();

      await expect(
        exportMonth({
          fileType: abortedStage === 'writing' ? 'excel' : 'pdf',
          maxBytes: 80_000,
          signal: controller.signal,
          onProgress,
        }),
      ).rejects.toMatchObject({ code: ErrorCode.CANCELLED });
      expect(listCacheFiles()).toEqual([]);
    },
  );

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

  test.each([
    [{ reportIds: [] }, ErrorCode.REPORT_EMPTY],
    [{ reportIds: [REPORT_ID, 'deleted-id'] }, ErrorCode.RECORD_NOT_FOUND],
    [{ noteId: 'deleted-id' }, ErrorCode.RECORD_NOT_FOUND],
  ])('refuses request %j with %s', async (request, code) => {
    await expect(exportMonth(request)).rejects.toMatchObject({ code });
  });
});
