import { assemblePageText } from './layout/pageText';
import { throwIfCancelled } from '../../domain/errors';
import { logWarning } from '../../utils/logging';
import { createSerialQueue } from '../../utils/serialQueue';
import { openPicker } from '../filePickers';

// 2,500 px on an A4 page is 214 dpi.
const RECOGNITION_ENCODING = { longEdge: 2500, quality: 0.92, allowsEnlargement: true };

export function createScanService({
  fileSystem,
  filePicker,
  imageProcessor,
  pdfRasterizer,
  textRecognizer,
  temporaryFileService,
}) {
  const { populateTemporaryDirectory, consumeFile, deleteTemporaryEntry } = temporaryFileService;
  // A native call cannot be aborted, so deleting a source waits for the scan that reads it.
  const enqueueOperation = createSerialQueue();

  async function consumeNormalizedImage(options, callback) {
    const jpeg = await imageProcessor.createJpeg({ ...options, ...RECOGNITION_ENCODING });
    return consumeFile(jpeg.uri, callback);
  }

  async function importImage(sourceUri, directoryUri) {
    const uri = `${directoryUri}source.jpg`;
    await consumeNormalizedImage({ sourceUri }, (jpegUri) => fileSystem.moveFile(jpegUri, uri));
    const displayUri = await fileSystem.getDisplayUri(uri);
    return { kind: 'image', uri, displayUri, rotationDegrees: 0 };
  }

  async function importPdf(sourceUri, directoryUri) {
    const uri = `${directoryUri}source.pdf`;
    await fileSystem.moveFile(sourceUri, uri);
    return { kind: 'pdf', uri, pageCount: null };
  }

  /**
   * Opens the picker `library`, `camera` or `documents`. Returns a source for `scanSource` and
   * `deleteSource`, or null after a cancellation. Its file is in a temporary directory, so the next
   * launch deletes it if the process is terminated.
   */
  async function pickSource(pickerName) {
    const [pickedFile] = await openPicker(filePicker, pickerName, 1);
    if (!pickedFile) {
      return null;
    }
    const importFile = pickerName === 'documents' ? importPdf : importImage;
    return consumeFile(pickedFile.uri, (pickedUri) =>
      populateTemporaryDirectory(async (directoryUri) => {
        const source = await importFile(pickedUri, directoryUri);
        return { ...source, directoryUri, fileName: pickedFile.fileName };
      }),
    );
  }

  async function recognizeJpeg(uri, signal) {
    throwIfCancelled(signal);
    const recognition = await textRecognizer.recognizeText(uri);
    throwIfCancelled(signal);
    return assemblePageText(recognition);
  }

  function recognizeImage(options, signal) {
    throwIfCancelled(signal);
    return consumeNormalizedImage(options, (uri) => recognizeJpeg(uri, signal));
  }

  async function scanImage({ uri, rotationDegrees }, { signal }) {
    const text = await (rotationDegrees === 0
      ? recognizeJpeg(uri, signal)
      : recognizeImage({ sourceUri: uri, rotationDegrees }, signal));
    return { text, failedPages: [] };
  }

  async function scanPdf(source, { pageNumbers, signal, onProgress }) {
    const pageTexts = [];
    const failedPages = [];

    for (const [completedCount, pageNumber] of pageNumbers.entries()) {
      throwIfCancelled(signal);
      onProgress?.({ pageNumber, completedCount, totalCount: pageNumbers.length });
      try {
        const image = await pdfRasterizer.rasterizePage(
          source.uri,
          pageNumber - 1,
          RECOGNITION_ENCODING,
        );
        pageTexts.push(
          await consumeFile(image.uri, (sourceUri) => recognizeImage({ sourceUri }, signal)),
        );
      } catch (error) {
        throwIfCancelled(signal);
        logWarning(`Scanning pageNumber ${pageNumber} of ${source.uri} failed`, error);
        failedPages.push({ pageNumber, error });
      }
    }

    if (pageTexts.length === 0) {
      throw failedPages[0].error;
    }
    return { text: pageTexts.filter(Boolean).join('\n\n'), failedPages };
  }

  /**
   * Returns `{ text, failedPages: [{ pageNumber, error }] }`, and rejects if every
   * page fails. `options` is `{ pageNumbers, signal, onProgress }`. A PDF requires `pageNumbers`
   * from `parsePageRange`, and `source.pageCount` from PdfViewer.
   */
  function scanSource(source, options = {}) {
    return enqueueOperation(() => (source.kind === 'pdf' ? scanPdf : scanImage)(source, options));
  }

  /** Never rejects. */
  function deleteSource({ directoryUri }) {
    return enqueueOperation(() => deleteTemporaryEntry(directoryUri));
  }

  return { pickSource, scanSource, deleteSource };
}
