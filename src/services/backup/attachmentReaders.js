import { isVerifiableBySize, readAttachmentText, validateAttachmentText } from './attachmentData';
import { runWithReader } from './backupFile';
import { createInvalidBackupError } from './backupFormat';
import { createBackupReader } from './backupReader';
import { verifyFileSize } from './storageChecks';
import { AppError, ErrorCode } from '../../domain/errors';
import { indexItems } from '../../utils/collections';

/**
 * Returns `runWithAttachmentReader(backup, callback)`, which calls `callback(attachmentReader)`:
 *
 * - `writeAttachment(attachment, uri, onChunk)` creates the local file `uri` and returns its size;
 * - `hasSameContent(attachment, localAttachment, onChunk)` compares their files.
 *
 * Either can throw BACKUP_INVALID for a damaged attachment.
 */
export function createAttachmentReaders({
  fileSystem,
  backupDirectory,
  backupEntryRepository,
  attachmentStore,
  calculateSha256,
}) {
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
    async hasSameContent(attachment, localAttachment, onChunk) {
      const text = await readAttachmentText(backupReader, attachment, onChunk);
      const localBase64 = await fileSystem.readBase64(attachmentStore.getFileUri(localAttachment));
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
    const throwDamage = (cause) => {
      throw createInvalidBackupError('attachmentCorrupt', { location }, cause);
    };
    const bytes =
      entryBytes === sizeBytes && (await backupDirectory.readBytes(entry.uri).catch(throwDamage));
    if (!bytes || (await calculateSha256(bytes)) !== sha256) {
      throwDamage();
    }
    return bytes;
  }

  const createDirectoryReader = (entriesById, localDigestsById) => ({
    async writeAttachment(attachment, uri, onChunk) {
      await onChunk(0);
      const bytes = await readDirectoryEntry(entriesById.get(attachment.sha256), attachment);
      await fileSystem.writeBytes(uri, bytes);
      return bytes.length;
    },
    async hasSameContent({ sha256 }, localAttachment, onChunk) {
      await onChunk(0);
      const localDigest =
        localDigestsById.get(localAttachment.id)?.sha256 ??
        (await calculateSha256(
          await fileSystem.readBytes(attachmentStore.getFileUri(localAttachment)),
        ));
      return sha256 === localDigest;
    },
  });

  return async function runWithAttachmentReader({ uri, entriesById }, callback) {
    if (entriesById) {
      const localDigests = await backupEntryRepository.listDigests();
      return callback(createDirectoryReader(entriesById, indexItems(localDigests)));
    }
    return runWithReader(fileSystem, uri, (file) =>
      callback(createEmbeddedReader(createBackupReader(file))),
    );
  };
}
