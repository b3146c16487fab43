import { getAttachmentLocation, MEDIA_MARKER_NAME } from './directoryLayout';
import { AppError, ErrorCode, hasErrorCode } from '../../../domain/errors';
import { indexItems } from '../../../utils/collections';
import { requireFreeSpace } from '../storageChecks';

// The directory is usually on the app's own volume, where saving a report must remain possible.
const RESERVED_BYTES = 50_000_000;

/**
 * Returns `copyAttachments(installation, attachments, onAttachment)`. It resolves to the attachments
 * whose content is now in the directory, each with its `sha256`; the others have no local file.
 * A copy is named by its content, because a restore gives every attachment a new id.
 */
export function createAttachmentCopier({
  backupDirectory,
  backupEntryRepository,
  attachmentStore,
  fileSystem,
  calculateSha256,
}) {
  const hasDigest = async (uri, sha256) =>
    (await calculateSha256(await backupDirectory.readBytes(uri))) === sha256;

  async function readLocalFile(attachment) {
    try {
      return await fileSystem.readBytes(attachmentStore.getFileUri(attachment));
    } catch (error) {
      if (hasErrorCode(error, ErrorCode.FILE_NOT_FOUND)) {
        return null;
      }
      throw error;
    }
  }

  async function writeCopy(installation, attachment, bytes, sha256) {
    await requireFreeSpace(fileSystem, 2 * bytes.length + RESERVED_BYTES);
    const uri = await installation.addFile(getAttachmentLocation(attachment, sha256), (localUri) =>
      fileSystem.writeBytes(localUri, bytes),
    );
    if (!(await hasDigest(uri, sha256))) {
      throw new AppError(ErrorCode.UNEXPECTED, `${uri} does not have the digest ${sha256}`);
    }
    return uri;
  }

  /** Returns the digest, or null if `attachment` has no file. */
  async function copyAttachment(installation, attachment) {
    const bytes = await readLocalFile(attachment);
    if (bytes === null) {
      return null;
    }
    const sha256 = await calculateSha256(bytes);
    const entry = installation.findEntry(sha256);
    if (!entry?.isVerified) {
      const isIntact = entry?.sizeBytes === bytes.length && (await hasDigest(entry.uri, sha256));
      const uri = isIntact ? entry.uri : await writeCopy(installation, attachment, bytes, sha256);
      await installation.confirmEntry({ id: sha256, uri, sizeBytes: bytes.length });
    }
    await backupEntryRepository.replaceDigest(attachment.id, sha256);
    return sha256;
  }

  async function addMediaMarker(installation) {
    const uri = await installation.addFile({ fileName: MEDIA_MARKER_NAME }, (localUri) =>
      fileSystem.writeBytes(localUri, new Uint8Array()),
    );
    await installation.confirmEntry({ id: MEDIA_MARKER_NAME, uri, sizeBytes: 0 });
  }

  return async function copyAttachments(installation, attachments, onAttachment) {
    if (!installation.findEntry(MEDIA_MARKER_NAME)?.isVerified) {
      await addMediaMarker(installation);
    }
    const digestsById = indexItems(await backupEntryRepository.listDigests());
    const copiedAttachments = [];
    for (const [index, attachment] of attachments.entries()) {
      await onAttachment(index / attachments.length);
      const knownDigest = digestsById.get(attachment.id)?.sha256;
      const sha256 = installation.findEntry(knownDigest)?.isVerified
        ? knownDigest
        : await copyAttachment(installation, attachment);
      if (sha256) {
        const { sizeBytes } = installation.findEntry(sha256);
        copiedAttachments.push({ ...attachment, sha256, sizeBytes });
      }
    }
    return copiedAttachments;
  };
}
