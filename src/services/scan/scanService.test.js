import { basename } from 'node:path';

import sharp from 'sharp';

import { listFiles } from '../../../testing/backupOperations';
import { createPhotoJpeg, findMarkerCorner } from '../../../testing/fixtures/photos';
import { setUpEnvironment } from '../../../testing/setUpEnvironment';
import { allowWarnings } from '../../../testing/warnings';
import { AppError, ErrorCode } from '../../domain/errors';

const PAGE_TEXT = 'The committee approved the annual budget on page';

const createError = (code) => new AppError(code, 'injected failure');
const createTextResult = (text) => ({ text, blocks: [{ text, lines: [{ text }] }] });
const getExpectedText = (pageNumbers) =>
  pageNumbers.map((pageNumber) => `${PAGE_TEXT} ${pageNumber}`).join('\n\n');

/** A rasterized page is a file of its text, which the recognizer returns. */
function createScanAdapters({ fileSystem, createId }) {
  async function rasterizePage(pdfUri, pageIndex, { longEdge }) {
    const uri = `${fileSystem.cacheDirectory}${createId()}.jpg`;
    await fileSystem.writeBytes(uri, Buffer.from(getExpectedText([pageIndex + 1])));
    return { uri, width: longEdge / 2, height: longEdge };
  }
  const recognizeText = async (uri) =>
    createTextResult(Buffer.from(await fileSystem.readBytes(uri)).toString());
  const pickFiles = jest.fn(async () => []);
  return {
    filePicker: {
      pickPhotos: pickFiles,
      takePhoto: pickFiles,
      pickDocuments: pickFiles,
      getPendingPhotos: async () => [],
    },
    pdfRasterizer: { rasterizePage: jest.fn(rasterizePage) },
    textRecognizer: { recognizeText: jest.fn(recognizeText) },
  };
}

const getEnvironment = setUpEnvironment({ overrideAdapters: createScanAdapters });
let adapters;
let scanService;
beforeEach(() => {
  ({ adapters } = getEnvironment());
  ({ scanService } = getEnvironment().services);
});

const listCacheFiles = () => listFiles(getEnvironment(), 'cache').map((path) => basename(path));

async function pickScanFile(pickerName, bytes = Buffer.from('%PDF-')) {
  const pickedFile = await getEnvironment().createPickedFile('input', bytes);
  adapters.filePicker.pickPhotos.mockResolvedValueOnce([pickedFile]);
  return scanService.pickScanFile(pickerName);
}

/** Also verifies, whatever the outcome, that only the PDF is left in the cache. */
async function scanPdf(options) {
  return scanService
    .recognizeScanFile(await pickScanFile('documents'), { pageNumbers: [1, 2, 3], ...options })
    .finally(() => expect(listCacheFiles()).toEqual(['document.pdf']));
}

describe('an image', () => {
  test('with EXIF orientation 6 reaches the recognizer as an upright JPEG of 2,500 px', async () => {
    const scanFile = await pickScanFile(
      'camera',
      await createPhotoJpeg({ width: 400, height: 200, orientation: 6 }),
    );
    adapters.textRecognizer.recognizeText.mockResolvedValue(createTextResult(PAGE_TEXT));

    await scanService.recognizeScanFile(scanFile);

    const [[uri]] = adapters.textRecognizer.recognizeText.mock.calls;
    const bytes = await adapters.fileSystem.readBytes(uri);
    expect(await sharp(bytes).metadata()).toMatchObject({
      format: 'jpeg',
      width: 2500,
      height: 1250,
    });
    expect(await findMarkerCorner(bytes)).toBe('top-left');
    await scanService.deleteScanFile(scanFile);
    expect(listCacheFiles()).toEqual([]);
  });

  test('that cannot be decoded is rejected and deleted', async () => {
    await expect(pickScanFile('library')).rejects.toHaveProperty(
      'code',
      ErrorCode.IMAGE_UNDECODABLE,
    );
    expect(listCacheFiles()).toEqual([]);
  });

  test('is null when the picker is cancelled', async () => {
    expect(await scanService.pickScanFile('camera')).toBeNull();
  });
});

describe('a PDF', () => {
  test('has only pages 11 to 20 rasterized, in order and with increasing progress', async () => {
    const pageNumbers = Array.from({ length: 10 }, (_, index) => 11 + index);
    const onProgress = jest.fn();
    expect(await scanPdf({ pageNumbers, onProgress })).toEqual({
      text: getExpectedText(pageNumbers),
      failedPages: [],
    });
    expect(adapters.pdfRasterizer.rasterizePage).toHaveBeenCalledTimes(10);
    expect(onProgress.mock.calls.flat()).toEqual(
      pageNumbers.flatMap((pageNumber, index) =>
        [index, index + 0.5].map((count) => ({
          pageNumber,
          position: index + 1,
          totalCount: 10,
          fraction: count / 10,
        })),
      ),
    );
  });

  test.each([
    ['textRecognizer', 'recognizeText', ErrorCode.RECOGNITION_FAILED],
    ['pdfRasterizer', 'rasterizePage', ErrorCode.STORAGE_FULL],
  ])('reports the page on which %s fails and keeps the others', async (adapter, method, code) => {
    allowWarnings(/^Scanning pageNumber 1/);
    const error = createError(code);
    adapters[adapter][method].mockRejectedValueOnce(error);
    expect(await scanPdf()).toEqual({
      text: getExpectedText([2, 3]),
      failedPages: [{ pageNumber: 1, error }],
    });
  });

  test('rejects with PDF_UNREADABLE if the rasterizer finds none of the pages', async () => {
    allowWarnings(/^Scanning/);
    adapters.pdfRasterizer.rasterizePage.mockResolvedValue(null);
    await expect(scanPdf()).rejects.toHaveProperty('code', ErrorCode.PDF_UNREADABLE);
  });

  test('of blank pages has empty text', async () => {
    const bytes = await createPhotoJpeg({ width: 20, height: 50 });
    adapters.pdfRasterizer.rasterizePage.mockImplementation(async () => ({
      uri: (await getEnvironment().createPickedFile('page', bytes)).uri,
      width: 20,
      height: 50,
    }));
    adapters.textRecognizer.recognizeText.mockResolvedValue({ text: '', blocks: [] });
    expect(await scanPdf()).toEqual({ text: '', failedPages: [] });
  });

  test('is deleted at the next launch after process termination', async () => {
    await pickScanFile('documents');
    await getEnvironment().relaunchApp();
    expect(listCacheFiles()).toEqual([]);
  });
});

describe('a recognition call that never settles', () => {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
  afterEach(() => jest.useRealTimers());

  async function startHangingScan(signal) {
    const scanFile = await pickScanFile('documents');
    const callStart = new Promise((resolve) => {
      adapters.textRecognizer.recognizeText.mockImplementationOnce((uri) => {
        resolve(uri);
        return new Promise(() => {});
      });
    });
    const scan = scanService.recognizeScanFile(scanFile, { pageNumbers: [1, 2], signal });
    return { scanFile, scan, inputUri: await callStart };
  }

  test('blocks neither the cancellation nor the next scan, and keeps its input until the timeout', async () => {
    const controller = new AbortController();
    const { scanFile, scan, inputUri } = await startHangingScan(controller.signal);

    controller.abort();
    await expect(scan).rejects.toHaveProperty('code', ErrorCode.CANCELLED);
    const { text } = await scanService.recognizeScanFile(scanFile, { pageNumbers: [3] });
    expect(text).toBe(getExpectedText([3]));

    const deletion = scanService.deleteScanFile(scanFile);
    await jest.advanceTimersByTimeAsync(59_000);
    expect(listCacheFiles().sort()).toEqual([basename(inputUri), 'document.pdf'].sort());
    await jest.advanceTimersByTimeAsync(1000);
    await deletion;
    expect(listCacheFiles()).toEqual([]);
    expect(adapters.textRecognizer.recognizeText).toHaveBeenCalledTimes(2);
  });

  test('fails only its own page after the timeout', async () => {
    allowWarnings(/^Scanning pageNumber 1/);
    const { scan } = await startHangingScan();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(await scan).toMatchObject({
      text: getExpectedText([2]),
      failedPages: [{ pageNumber: 1, error: { code: ErrorCode.RECOGNITION_FAILED } }],
    });
  });
});
