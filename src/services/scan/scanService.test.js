import { basename } from 'node:path';

import sharp from 'sharp';

import { listFiles } from '../../../testing/backupOperations';
import { createPhotoJpeg, findMarkerCorner } from '../../../testing/fixtures/photos';
import { setUpEnvironment } from '../../../testing/setUpEnvironment';
import { allowWarnings } from '../../../testing/warnings';
import { AppError, ErrorCode } from '../../domain/errors';
import { loadPdfLib } from '../../utils/pdfLib';

const { PDFDocument, PDFName, PDFNumber } = loadPdfLib();
const PAGE_NUMBER_KEY = PDFName.of('TestPageNumber');

const createError = (code) => new AppError(code, 'injected failure');
const createTextResult = (text) => ({ text, blocks: [{ text, lines: [{ text }] }] });

async function createNumberedPdf(pageCount) {
  const pdfDocument = await PDFDocument.create();
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    pdfDocument.addPage([50, 500]).node.set(PAGE_NUMBER_KEY, PDFNumber.of(pageNumber));
  }
  return pdfDocument.save();
}

/** The recognizer returns the number of the last rasterized page, or describes a picked image. */
function createScanAdapters({ fileSystem, createId }) {
  let pageText = null;
  async function rasterizePage(pdfUri, pageIndex, { longEdge }) {
    const bytes = await fileSystem.readBytes(pdfUri);
    const pdfBytes = bytes.subarray(0, Buffer.from(bytes).indexOf('%%EOF'));
    const page = (await PDFDocument.load(pdfBytes, { ignoreEncryption: true })).getPage(pageIndex);
    pageText = `Page ${page.node.get(PAGE_NUMBER_KEY)} at ${longEdge}`;
    const uri = `${fileSystem.cacheDirectory}${createId()}.jpg`;
    await fileSystem.writeBytes(uri, await createPhotoJpeg(page.getSize()));
    return { uri, ...page.getSize() };
  }
  async function recognizeText(uri) {
    const bytes = await fileSystem.readBytes(uri);
    const { format, width, height } = await sharp(bytes).metadata();
    expect([format, Math.max(width, height)]).toEqual(['jpeg', 2500]);
    return createTextResult(pageText ?? `${width}×${height} ${await findMarkerCorner(bytes)}`);
  }
  const pickFiles = jest.fn(async () => []);
  return {
    filePicker: { pickPhotos: pickFiles, takePhoto: pickFiles, pickDocuments: pickFiles },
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

async function pickSource(pickerName, bytes) {
  const pickedFile = await getEnvironment().createPickedFile('input', bytes);
  adapters.filePicker.pickPhotos.mockResolvedValueOnce([pickedFile]);
  return scanService.pickSource(pickerName);
}

/** Also verifies, whatever the outcome, that only the source is left in the cache. */
async function scanPdf({ pageCount = 3, pageNumbers = [1, 2, 3], bytes, ...options } = {}) {
  const source = await pickSource('documents', bytes ?? (await createNumberedPdf(pageCount)));
  return scanService
    .scanSource({ ...source, pageCount }, { pageNumbers, ...options })
    .finally(() => expect(listCacheFiles()).toEqual(['source.pdf']));
}

describe('an image', () => {
  test.each([
    ['library', 1, 0, '2500×1250 top-left'],
    ['camera', 6, 0, '2500×1250 top-left'],
    ['library', 6, 90, '1250×2500 top-right'],
  ])('from the %s with EXIF orientation %d, rotated %d°', async (...parameters) => {
    const [pickerName, orientation, rotationDegrees, expectedText] = parameters;
    const bytes = await createPhotoJpeg({ width: 400, height: 200, orientation });
    const source = await pickSource(pickerName, bytes);
    expect((await scanService.scanSource({ ...source, rotationDegrees })).text).toBe(expectedText);
    await scanService.deleteSource(source);
    expect(listCacheFiles()).toEqual([]);
  });

  test('that cannot be decoded is refused and deleted', async () => {
    await expect(pickSource('library', Buffer.from('not an image'))).rejects.toMatchObject({
      code: ErrorCode.IMAGE_UNDECODABLE,
    });
    expect(listCacheFiles()).toEqual([]);
  });

  test('is null when the picker is cancelled', async () => {
    expect(await scanService.pickSource('camera')).toBeNull();
  });
});

describe('a PDF', () => {
  test('of 300 pages has only pages 11 to 20 rasterized, in order and with progress', async () => {
    const pageNumbers = Array.from({ length: 10 }, (_, index) => 11 + index);
    const onProgress = jest.fn();
    expect(await scanPdf({ pageCount: 300, pageNumbers, onProgress })).toEqual({
      text: pageNumbers.map((pageNumber) => `Page ${pageNumber} at 2500`).join('\n\n'),
      failedPages: [],
    });
    expect(adapters.pdfRasterizer.rasterizePage).toHaveBeenCalledTimes(10);
    expect(onProgress.mock.calls.flat()).toEqual(
      pageNumbers.map((pageNumber, index) => ({
        pageNumber,
        completedCount: index,
        totalCount: 10,
      })),
    );
  });

  test.each([
    ['textRecognizer', 'recognizeText', ErrorCode.RECOGNITION_FAILED],
    ['pdfRasterizer', 'rasterizePage', ErrorCode.STORAGE_FULL],
  ])('names the page on which %s fails and keeps the others', async (adapter, method, code) => {
    allowWarnings(/^Scanning pageNumber 1/);
    const error = createError(code);
    adapters[adapter][method].mockRejectedValueOnce(error);
    expect(await scanPdf()).toMatchObject({
      text: 'Page 2 at 2500\n\nPage 3 at 2500',
      failedPages: [{ pageNumber: 1, error }],
    });
  });

  test('that no page can be rendered from rejects with PDF_UNREADABLE', async () => {
    allowWarnings(/^(Loading|Scanning)/);
    const error = createError(ErrorCode.PDF_UNREADABLE);
    adapters.pdfRasterizer.rasterizePage.mockRejectedValue(error);
    await expect(scanPdf({ bytes: Buffer.from('%PDF-1.7 truncated') })).rejects.toBe(error);
  });

  test('of blank pages has empty text', async () => {
    adapters.textRecognizer.recognizeText.mockResolvedValue({ text: '', blocks: [] });
    expect(await scanPdf()).toMatchObject({ text: '', failedPages: [] });
  });

  test('stops at the page on which it is cancelled', async () => {
    const controller = new AbortController();
    const onProgress = ({ pageNumber }) => pageNumber === 2 && controller.abort();
    await expect(scanPdf({ signal: controller.signal, onProgress })).rejects.toMatchObject({
      code: ErrorCode.CANCELLED,
    });
    expect(adapters.textRecognizer.recognizeText).toHaveBeenCalledTimes(1);
  });

  test('is deleted only after its running scan', async () => {
    const source = await pickSource('documents', await createNumberedPdf(1));
    const scan = scanService.scanSource({ ...source, pageCount: 1 }, { pageNumbers: [1] });
    await scanService.deleteSource(source);
    expect((await scan).text).toBe('Page 1 at 2500');
    expect(listCacheFiles()).toEqual([]);
  });

  test('is deleted at the next launch if the process ends', async () => {
    await pickSource('documents', await createNumberedPdf(1));
    await getEnvironment().relaunchApp();
    expect(listCacheFiles()).toEqual([]);
  });
});
