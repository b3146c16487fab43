import { isVerifiableBySize, readAttachmentText, validateAttachmentText } from './attachmentData';
import { runWithReader } from './backupFile';
import { createInvalidBackupError } from './backupFormat';
import { createBackupReader } from './backupReader';
import { verifyFileSize } from './storageChecks';
import { AppError, ErrorCode } from '../../domain/errors';

/**
 * Returns `runWithAttachmentReader(backup, callback)`, which calls `callback(attachmentReader)`:
 *
 * - `writeAttachment(attachment, uri, onChunk)` creates the local file `uri` and returns its size;
 * - `hasSameContent(attachment, uri, onChunk)` compares the attachment with a local file.
 *
 * Either can throw BACKUP_INVALID for a damaged attachment.
 */
export function createAttachmentReaders({ fileSystem, backupDirectory, calculateSha256 }) {
  async function writeFile(uri, { base64, sizeBytes }) {
    await fileSystem.writeBase64(uri, base64);
    await verifyFileSize(fileSystem, uri, sizeBytes);
    return sizeBytes;
  }

  // Validation decodes the text once more, so it runs only where a cheaper check is not conclusive.
  const createEmbeddedReader = (backupReader) => ({
    async writeAttachment(attachment, uri, onChunk) {
      const text = await readAttachmentText(backupReader, attachment, onChunk);
      if (!isVerifiableBySize(text, attachment)) {
        return writeFile(uri, validateAttachmentText(text, attachment));
      }
      return writeFile(uri, { base64: text, sizeBytes: attachment.sizeBytes }).catch((error) => {
        validateAttachmentText(text, attachment);
        throw error;
      });
    },
    async hasSameContent(attachment, uri, onChunk) {
      const text = await readAttachmentText(backupReader, attachment, onChunk);
      const localBase64 = await fileSystem.readBase64(uri);
      return (
        text === localBase64 || validateAttachmentText(text, attachment).base64 === localBase64
      );
    },
  });

  async function readDirectoryEntry(entry, { sha256, sizeBytes, location }) {
    if (!entry) {
      throw createInvalidBackupError('attachmentMissing', { location });
    }
    const entryBytes = await backupDirectory.getFileSize(entry.uri);
    if (entryBytes === null) {
      throw new AppError(ErrorCode.DIRECTORY_UNAVAILABLE, `${entry.uri} is no longer accessible`);
    }
    const bytes = entryBytes === sizeBytes && (await backupDirectory.readBytes(entry.uri));
    if (!bytes || (await calculateSha256(bytes)) !== sha256) {
      throw createInvalidBackupError('attachmentCorrupt', { location });
    }
    return bytes;
  }

  const createDirectoryReader = (entriesById) => ({
    async writeAttachment(attachment, uri, onChunk) {
      await onChunk(0);
      const bytes = await readDirectoryEntry(entriesById.get(attachment.sha256), attachment);
      await fileSystem.writeBytes(uri, bytes);
      return bytes.length;
    },
    async hasSameContent({ sha256 }, uri, onChunk) {
      await onChunk(0);
      return sha256 === (await calculateSha256(await fileSystem.readBytes(uri)));
    },
  });

  return (backup, callback) =>
    backup.entriesById
      ? callback(createDirectoryReader(backup.entriesById))
      : runWithReader(fileSystem, backup.uri, (file) =>
          callback(createEmbeddedReader(createBackupReader(file))),
        );
}
