import { ErrorCode, hasErrorCode, throwIfCancelled } from '../../../domain/errors';
import { logWarning } from '../../../utils/logging';

const UNAVAILABLE_PHOTO_CODES = [ErrorCode.FILE_NOT_FOUND, ErrorCode.IMAGE_UNDECODABLE];

/** Checks the start-of-image and end-of-image markers. */
function isCompleteJpeg(bytes) {
  const { length } = bytes;
  return (
    bytes[0] === 0xff &&
    bytes[1] === 0xd8 &&
    bytes[length - 2] === 0xff &&
    bytes[length - 1] === 0xd9
  );
}

function listPhotos(reports) {
  return reports.flatMap(({ date, blocks }) =>
    blocks
      .flatMap((block) => block.attachments)
      .filter(({ kind }) => kind === 'photo')
      .map((attachment) => ({ date, attachment })),
  );
}

/**
 * Returns `loadPhotos(reports, operation)`. It resolves with `thumbnails` as `{ id, uri, sizeBytes }`,
 * and `unavailablePhotos` as `{ date, fileName }`.
 */
export function createPhotoLoader({ attachmentStore, fileSystem }) {
  async function loadThumbnail(attachment) {
    const uri = await attachmentStore.ensureThumbnail(attachment);
    // The print engine omits a corrupt image without reporting an error.
    if (!isCompleteJpeg(await fileSystem.readBytes(uri))) {
      await fileSystem.deleteFile(uri);
      await attachmentStore.ensureThumbnail(attachment);
    }
    return { id: attachment.id, uri, sizeBytes: await fileSystem.getFileSize(uri) };
  }

  return async function loadPhotos(reports, { signal, reportProgress }) {
    const photos = listPhotos(reports);
    const thumbnails = [];
    const unavailablePhotos = [];
    for (const [photoIndex, { date, attachment }] of photos.entries()) {
      throwIfCancelled(signal);
      reportProgress('preparing', photoIndex / photos.length);
      try {
        thumbnails.push(await loadThumbnail(attachment));
      } catch (error) {
        if (!UNAVAILABLE_PHOTO_CODES.some((code) => hasErrorCode(error, code))) {
          throw error;
        }
        logWarning(`Loading the thumbnail of attachment ${attachment.id} failed`, error);
        unavailablePhotos.push({ date, fileName: attachment.fileName });
      }
    }
    return { thumbnails, unavailablePhotos };
  };
}
