import { createImageReader, RECOGNITION_ENCODING } from './imageReader';
import { AppError, ErrorCode, throwIfCancelled } from '../../domain/errors';
import { getAspectRatio, hasLongAspectRatio, isLongImage } from '../../domain/longImages';
import { logWarning } from '../../utils/logging';
import { raceWithSignal } from '../cancellation';
import { openPicker } from '../filePickers';

// A long PDF page, such as a receipt or a printed web page, is rendered at this width.
const LONG_PAGE_SHORT_EDGE_PX = 1200;
const MAX_PAGE_LONG_EDGE_PX = 16000;

export function createScanService({
  fileSystem,
  filePicker,
  imageProcessor,
  pdfRasterizer,
  textRecognizer,
  temporaryFileService,
}) {
  const { populateTemporaryDirectory, consumeFile, deleteTemporaryEntry } = temporaryFileService;
  const readImage = createImageReader({ imageProcessor, textRecognizer, consumeFile });
  // A native call outlives a cancelled scan, and iOS crashes if its input file is deleted first.
  const scanSettlementsByDirectory = new Map();

  async function importImage(sourceUri, directoryUri) {
    const originalSize = await imageProcessor.getImageSize(sourceUri);
    const jpegUri = `${directoryUri}image.jpg`;
    const { uri, ...size } = await imageProcessor.createJpeg({
      sourceUri,
      ...RECOGNITION_ENCODING,
    });
    await consumeFile(uri, () => fileSystem.moveFile(uri, jpegUri));
    const image = {
      kind: 'image',
      uri: jpegUri,
      size,
      displayUri: await fileSystem.getDisplayUri(jpegUri),
    };
    if (!isLongImage(originalSize)) {
      return image;
    }
    const originalUri = `${directoryUri}original.jpg`;
    await fileSystem.moveFile(sourceUri, originalUri);
    return { ...image, uri: originalUri, size: originalSize };
  }

  async function importPdf(sourceUri, directoryUri) {
    const uri = `${directoryUri}document.pdf`;
    await fileSystem.moveFile(sourceUri, uri);
    return { kind: 'pdf', uri, pageCount: null };
  }

  /**
   * Opens the picker `library`, `camera` or `documents`. Returns a scan file, or null after a
   * cancellation. It is in a temporary directory, so the next launch deletes it if the process is
   * terminated.
   */
  async function pickScanFile(pickerName) {
    const [pickedFile] = await openPicker(filePicker, pickerName, 1);
    if (!pickedFile) {
      return null;
    }
    const importFile = pickerName === 'documents' ? importPdf : importImage;
    return consumeFile(pickedFile.uri, (pickedUri) =>
      populateTemporaryDirectory(async (directoryUri) => {
        const scanFile = await importFile(pickedUri, directoryUri);
        return { ...scanFile, directoryUri, fileName: pickedFile.fileName };
      }),
    );
  }

  async function rasterizePage(uri, pageIndex) {
    const image = await pdfRasterizer.rasterizePage(uri, pageIndex, RECOGNITION_ENCODING);
    if (!image) {
      throw new AppError(ErrorCode.PDF_UNREADABLE, `${uri} has no pageIndex ${pageIndex}`);
    }
    if (!hasLongAspectRatio(image)) {
      return image;
    }
    await deleteTemporaryEntry(image.uri);
    const longEdge = Math.min(
      Math.round(LONG_PAGE_SHORT_EDGE_PX * getAspectRatio(image)),
      MAX_PAGE_LONG_EDGE_PX,
    );
    return pdfRasterizer.rasterizePage(uri, pageIndex, { longEdge });
  }

  async function scanImage(scanFile, { signal, onProgress }) {
    const result = await readImage(scanFile, {
      signal,
      onProgress: (fraction) => onProgress?.({ fraction }),
    });
    return { ...result, failedPages: [] };
  }

  async function scanPdf(scanFile, { pageNumbers, signal, onProgress }) {
    const totalCount = pageNumbers.length;
    const pageTexts = [];
    const failedPages = [];

    for (const [index, pageNumber] of pageNumbers.entries()) {
      function reportProgress(pageFraction) {
        throwIfCancelled(signal);
        const fraction = (index + pageFraction) / totalCount;
        onProgress?.({ pageNumber, position: index + 1, totalCount, fraction });
      }
      reportProgress(0);
      try {
        const { uri, ...size } = await rasterizePage(scanFile.uri, pageNumber - 1);
        const { text } = await consumeFile(uri, () =>
          readImage({ uri, size }, { signal, onProgress: reportProgress }),
        );
        pageTexts.push(text);
      } catch (error) {
        throwIfCancelled(signal);
        logWarning(`Scanning pageNumber ${pageNumber} of ${scanFile.uri} failed`, error);
        failedPages.push({ pageNumber, error });
      }
    }

    if (pageTexts.length === 0) {
      throw failedPages[0].error;
    }
    return { text: pageTexts.filter(Boolean).join('\n\n'), failedPages };
  }

  /**
   * Returns `{ text, failedPages: [{ pageNumber, error }] }`, and rejects if every page fails.
   * `options` is `{ pageNumbers, signal, onProgress }`; a PDF requires `pageNumbers`. The result for
   * an image also has the `rotationDegrees` that were detected, or that `scanFile` prescribes.
   */
  function recognizeScanFile(scanFile, options = {}) {
    const { kind, directoryUri } = scanFile;
    const scan = (kind === 'pdf' ? scanPdf : scanImage)(scanFile, options);
    const earlierScans = scanSettlementsByDirectory.get(directoryUri);
    scanSettlementsByDirectory.set(directoryUri, Promise.allSettled([earlierScans, scan]));
    return raceWithSignal(scan, options.signal);
  }

  /** Waits for the native calls that read the file. Never rejects. */
  async function deleteScanFile({ directoryUri }) {
    await scanSettlementsByDirectory.get(directoryUri);
    scanSettlementsByDirectory.delete(directoryUri);
    await deleteTemporaryEntry(directoryUri);
  }

  return { pickScanFile, recognizeScanFile, deleteScanFile };
}
