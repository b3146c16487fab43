import { copyPagesIfSupported } from './appendedPages';
import { classifyImage, IMAGE_KINDS, isOrdinaryPhoto, listPartCrops } from './imageKinds';
import { parseJpeg } from './pdfObjects';
import { ErrorCode, hasErrorCode } from '../../../domain/errors';
import { splitIntoChunks } from '../../../utils/collections';
import { joinFileUri } from '../../../utils/fileNames';
import { logWarning } from '../../../utils/logging';
import { settleAll } from '../../../utils/promises';
import { createSerialQueue } from '../../../utils/serialQueue';

const UNAVAILABLE_FILE_CODES = [
  ErrorCode.FILE_NOT_FOUND,
  ErrorCode.IMAGE_UNDECODABLE,
  ErrorCode.PDF_UNREADABLE,
];
export const READ_CONCURRENCY = 8;

/** Checks the start-of-image and end-of-image markers. */
const isCompleteJpeg = (bytes) =>
  String([...bytes.subarray(0, 2), ...bytes.subarray(-2)]) === String([0xff, 0xd8, 0xff, 0xd9]);

/**
 * Prepares the files of one export. An image is `{ kind, uri, width, height, sizeBytes }`. The caller
 * must call `deleteTemporaryFiles`.
 */
export function createEvidenceLoader(dependencies, { reportProgress }) {
  const { attachmentStore, imageProcessor, pdfRasterizer, fileSystem, temporaryFileService } =
    dependencies;
  const temporaryUris = [];
  // An original is decoded or parsed whole, so only one is in memory at a time.
  const enqueueOperation = createSerialQueue();

  async function encodeImage(kind, sourceUri, crop) {
    await reportProgress('preparing');
    const image = await imageProcessor.createJpeg({
      sourceUri,
      crop,
      ...IMAGE_KINDS[kind].encoding,
    });
    temporaryUris.push(image.uri);
    return { ...image, kind, sizeBytes: await fileSystem.getFileSize(image.uri) };
  }

  /** Returns null for a damaged file, which a PDF viewer would omit without an error. */
  async function readImage(kind, uri) {
    const bytes = await fileSystem.readBytes(uri);
    const [{ value: jpeg }] = await Promise.allSettled([parseJpeg(bytes)]);
    return jpeg && isCompleteJpeg(bytes)
      ? { kind, uri, width: jpeg.width, height: jpeg.height, sizeBytes: bytes.length }
      : null;
  }

  async function loadThumbnail(attachment) {
    const uri = await attachmentStore.ensureThumbnail(attachment);
    const image = await readImage('photo', uri);
    if (image) {
      return image;
    }
    await fileSystem.deleteFile(uri);
    return readImage('photo', await attachmentStore.ensureThumbnail(attachment));
  }

  async function loadPhoto(attachment) {
    const thumbnail = await loadThumbnail(attachment);
    if (isOrdinaryPhoto(attachment, thumbnail)) {
      return { images: [thumbnail] };
    }
    const uri = await attachmentStore.requireFile(attachment);
    const size = await imageProcessor.getImageSize(uri);
    const kind = classifyImage(attachment, size);
    if (kind === 'photo') {
      return { images: [thumbnail] };
    }
    const images = [];
    for (const crop of listPartCrops(kind, size)) {
      images.push(await enqueueOperation(() => encodeImage(kind, uri, crop)));
    }
    return { images };
  }

  async function rasterizePages(uri) {
    const images = [];
    for (;;) {
      const page = await pdfRasterizer.rasterizePage(uri, images.length, IMAGE_KINDS.page.encoding);
      if (!page) {
        return images;
      }
      images.push(
        await temporaryFileService.consumeFile(page.uri, () => encodeImage('page', page.uri)),
      );
    }
  }

  async function loadPdf(attachment) {
    const uri = await attachmentStore.requireFile(attachment);
    const pdf = await copyPagesIfSupported(await fileSystem.readBytes(uri));
    const images = pdf ? [] : await rasterizePages(uri);
    const pageCount = pdf?.getPageCount() ?? images.length;
    return pageCount > 0 ? { pdf, images, pageCount } : { isUnavailable: true };
  }

  async function loadItem(item, { listsPhotosByName, appendsPdfs }) {
    const { attachment } = item;
    try {
      const content =
        attachment.kind === 'photo'
          ? !listsPhotosByName && (await loadPhoto(attachment))
          : appendsPdfs && (await enqueueOperation(() => loadPdf(attachment)));
      return { ...item, images: [], ...content };
    } catch (error) {
      if (!UNAVAILABLE_FILE_CODES.some((code) => hasErrorCode(error, code))) {
        throw error;
      }
      logWarning(`Loading attachment ${attachment.id} for an export failed`, error);
      return { ...item, images: [], isUnavailable: true };
    }
  }

  /**
   * Adds to each item of `evidence` its `images`, or `isUnavailable`. An appended PDF has a
   * `pageCount`, and either a `pdf` or one image per page.
   */
  async function loadEvidence(evidence, options) {
    const items = [];
    for (const chunk of splitIntoChunks(evidence, READ_CONCURRENCY)) {
      await reportProgress('preparing', items.length / evidence.length);
      items.push(...(await settleAll(chunk.map((item) => loadItem(item, options)))));
    }
    return items;
  }

  async function loadLetterheadImage(base64) {
    const directoryUri = await temporaryFileService.createTemporaryDirectory();
    temporaryUris.push(directoryUri);
    const uri = joinFileUri(directoryUri, 'letterhead.jpg');
    await fileSystem.writeBase64(uri, base64);
    return readImage('letterhead', uri);
  }

  const deleteTemporaryFiles = () =>
    Promise.all(temporaryUris.map((uri) => temporaryFileService.deleteTemporaryEntry(uri)));

  return { loadEvidence, loadLetterheadImage, deleteTemporaryFiles };
}
