import { AppError, ErrorCode, throwIfCancelled } from '../../domain/errors';
import { joinFileUri } from '../../utils/fileNames';
import { logWarning } from '../../utils/logging';
import { createSerialQueue } from '../../utils/serialQueue';

const THUMBNAIL_ENCODING = { longEdge: 800, quality: 0.7 };

const ATTACHMENT_PATH = 'attachments/';
const THUMBNAIL_PATH = 'thumbnails/';
// Decoders identify a photo's format by content, but iOS appends `.png` to a bare name.
const FILE_EXTENSIONS = { photo: 'jpg', pdf: 'pdf' };

/** Owns the attachment and thumbnail files. */
export function createAttachmentStore({
  fileSystem,
  imageProcessor,
  temporaryFileService,
  runInTransaction,
  createId,
}) {
  const directoryUris = [ATTACHMENT_PATH, THUMBNAIL_PATH].map(
    (path) => fileSystem.documentDirectory + path,
  );
  // Held from writing a file until a row or an editor draft references it.
  const runExclusively = createSerialQueue();
  // A photo is decoded at full size, so only one is in memory at a time.
  const enqueueImageOperation = createSerialQueue();

  // localPath is relative because the iOS container path changes on update.
  const getFileUri = ({ localPath }) => fileSystem.documentDirectory + localPath;
  const getThumbnailUri = ({ id }) => `${fileSystem.documentDirectory}${THUMBNAIL_PATH}${id}.jpg`;
  const hasFile = async (uri) => (await fileSystem.getFileSize(uri)) !== null;

  async function createDirectories() {
    await Promise.all(directoryUris.map((uri) => fileSystem.createDirectory(uri)));
  }

  /** Returns the `id` and `localPath` of a new attachment. */
  function allocateFile(kind) {
    const id = createId();
    return { id, localPath: `${ATTACHMENT_PATH}${id}.${FILE_EXTENSIONS[kind]}` };
  }

  /** Returns the URI of the original, or throws FILE_NOT_FOUND. */
  async function requireFile(attachment) {
    if (!(await hasFile(getFileUri(attachment)))) {
      throw new AppError(ErrorCode.FILE_NOT_FOUND, `${attachment.localPath} does not exist`);
    }
    return getFileUri(attachment);
  }

  /** Returns those of `attachments` whose original exists. */
  async function excludeMissingFiles(attachments) {
    const results = await Promise.all(attachments.map((item) => hasFile(getFileUri(item))));
    return attachments.filter((_, index) => results[index]);
  }

  async function generateThumbnail(attachment, sourceUri) {
    const jpeg = await imageProcessor.createJpeg({ sourceUri, ...THUMBNAIL_ENCODING });
    try {
      await fileSystem.moveFile(jpeg.uri, getThumbnailUri(attachment));
    } catch (error) {
      await temporaryFileService.deleteTemporaryEntry(jpeg.uri);
      throw error;
    }
  }

  /**
   * Returns the URI of a photo's thumbnail. A missing one is generated from `sourceUri` or the stored
   * file, unless `signal` is aborted while the request is queued.
   */
  async function ensureThumbnail(attachment, { sourceUri, signal } = {}) {
    const thumbnailUri = getThumbnailUri(attachment);
    if (!(await hasFile(thumbnailUri))) {
      await enqueueImageOperation(async () => {
        throwIfCancelled(signal);
        // An earlier operation in the queue can have generated it.
        if (!(await hasFile(thumbnailUri))) {
          await generateThumbnail(attachment, sourceUri ?? (await requireFile(attachment)));
        }
      });
    }
    return thumbnailUri;
  }

  /** Never rejects: no row references these files, and `deleteOrphanedFiles` retries. */
  async function deleteFiles(attachments) {
    for (const uri of attachments.flatMap((item) => [getFileUri(item), getThumbnailUri(item)])) {
      await fileSystem
        .deleteFile(uri)
        .catch((error) => logWarning(`Deleting ${uri} failed`, error));
    }
  }

  function listReferencedIds() {
    return runInTransaction(async ({ attachmentRepository, editorDraftRepository }) => {
      const editorDrafts = await editorDraftRepository.listEditorDrafts();
      const unsavedAttachments = editorDrafts.flatMap(({ content }) => content.attachments ?? []);
      const storedIds = await attachmentRepository.listIds();
      return new Set([...storedIds, ...unsavedAttachments.map(({ id }) => id)]);
    });
  }

  /** Deletes the files of those `attachments` that nothing references. Never rejects. */
  async function deleteUnreferencedFiles(attachments) {
    try {
      const referencedIds = attachments.length > 0 && (await listReferencedIds());
      // A thumbnail that is being generated would otherwise outlive its photo.
      await enqueueImageOperation(() =>
        deleteFiles(attachments.filter(({ id }) => !referencedIds.has(id))),
      );
    } catch (error) {
      logWarning('Listing the referenced attachment ids failed', error);
    }
  }

  /** Deletes the files whose id no row and no editor draft references. */
  function deleteOrphanedFiles() {
    return runExclusively(async () => {
      const referencedIds = await listReferencedIds();
      for (const directoryUri of directoryUris) {
        const fileNames = await fileSystem.listDirectory(directoryUri);
        for (const fileName of fileNames.filter((name) => !referencedIds.has(name.split('.')[0]))) {
          await fileSystem.deleteFile(joinFileUri(directoryUri, fileName));
        }
      }
    });
  }

  return {
    directoryUris,
    createDirectories,
    runExclusively,
    allocateFile,
    getFileUri,
    requireFile,
    excludeMissingFiles,
    ensureThumbnail,
    deleteFiles,
    deleteUnreferencedFiles,
    deleteOrphanedFiles,
  };
}
