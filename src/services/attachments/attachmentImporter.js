import { ATTACHMENT_DEFAULTS } from '../../domain/attachments';
import { readCaptureTime } from '../../domain/captureTime';
import { formatIsoDate } from '../../domain/dates';
import { AppError, convertToAppError, ErrorCode } from '../../domain/errors';
import { MAX_ATTACHMENT_BYTES } from '../../domain/limits';

const DEFAULT_METADATA = {
  photo: { fileName: 'photo.jpg', mimeType: 'image/jpeg' },
  pdf: { fileName: 'document.pdf', mimeType: 'application/pdf' },
};
// PDF readers accept the header anywhere in this many leading bytes.
const PDF_HEADER_RANGE_BYTES = 1024;

/** Validates picked files and moves them into app storage. */
export function createAttachmentImporter({
  attachmentStore,
  temporaryFileService,
  fileSystem,
  getCurrentTime,
}) {
  async function hasPdfHeader(uri) {
    const reader = await fileSystem.openReader(uri);
    try {
      const bytes = await reader.readBytes(0, PDF_HEADER_RANGE_BYTES);
      return String.fromCharCode(...bytes).includes('%PDF-');
    } finally {
      await reader.close();
    }
  }

  /** Returns the measured size of the file, or throws the cause of its refusal. */
  async function validateFile(uri, kind) {
    const sizeBytes = await fileSystem.getFileSize(uri);
    if (sizeBytes === null) {
      throw new AppError(ErrorCode.FILE_NOT_FOUND, `${uri} does not exist`);
    }
    if (sizeBytes > MAX_ATTACHMENT_BYTES) {
      throw new AppError(
        ErrorCode.ATTACHMENT_TOO_LARGE,
        `sizeBytes must be at most ${MAX_ATTACHMENT_BYTES}, received ${sizeBytes}`,
      );
    }
    if (kind === 'pdf' && !(await hasPdfHeader(uri))) {
      throw new AppError(ErrorCode.PDF_UNREADABLE, `${uri} has no PDF header`);
    }
    return sizeBytes;
  }

  // A picker can rename a file, so only the content identifies it.
  async function assertUniqueContent(uri, sizeBytes, attachments) {
    for (const attachment of attachments.filter((item) => item.sizeBytes === sizeBytes)) {
      const storedUri = attachmentStore.getFileUri(attachment);
      if (
        (await fileSystem.getFileSize(storedUri)) === sizeBytes &&
        (await fileSystem.readBase64(storedUri)) === (await fileSystem.readBase64(uri))
      ) {
        throw new AppError(ErrorCode.ATTACHMENT_DUPLICATE, `${uri} equals ${attachment.localPath}`);
      }
    }
  }

  async function importFile(pickedFile, { kind, policy, newAttachments }) {
    const { uri, fileName } = pickedFile;
    const sizeBytes = await validateFile(uri, kind);
    await assertUniqueContent(
      uri,
      sizeBytes,
      await policy.listKnownFiles(sizeBytes, newAttachments),
    );
    policy.assertCount(newAttachments.length + 1);
    const attachment = {
      ...ATTACHMENT_DEFAULTS,
      ...attachmentStore.allocateFile(kind),
      ...(kind === 'photo' && readCaptureTime(pickedFile, formatIsoDate(getCurrentTime()))),
      kind,
      fileName,
      mimeType: pickedFile.mimeType || DEFAULT_METADATA[kind].mimeType,
      sizeBytes,
      addedAt: getCurrentTime().toISOString(),
    };
    try {
      if (newAttachments.length === 0) {
        await attachmentStore.createDirectories();
      }
      // Decoding is slow, so it comes first: an import that is terminated then can be repeated.
      if (kind === 'photo' && !policy.defersThumbnails) {
        await attachmentStore.ensureThumbnail(attachment, { sourceUri: uri });
      }
      await fileSystem.moveFile(uri, attachmentStore.getFileUri(attachment));
    } catch (error) {
      await attachmentStore.deleteFiles([attachment]);
      throw error;
    }
    return attachment;
  }

  /**
   * Returns the new `attachments`, and `rejectedFiles` as `{ fileName, error }`. A photo also has a
   * `captureTime`, which no row stores. `onImported(attachment, pickedFile)` must reference the file
   * from an editor draft. `policy` has:
   *
   * - `assertCount(newCount)`, which throws if that many new files exceed a limit;
   * - `listKnownFiles(sizeBytes, newAttachments)`, the attachments that a file must differ from;
   * - `defersThumbnails`, with which no photo is decoded, so an undecodable one is accepted.
   */
  function importFiles({ pickedFiles, kind, policy, onImported }) {
    return attachmentStore.runExclusively(async () => {
      const newAttachments = [];
      const rejectedFiles = [];
      for (const pickedFile of pickedFiles) {
        const fileName = pickedFile.fileName || DEFAULT_METADATA[kind].fileName;
        try {
          const attachment = await importFile(
            { ...pickedFile, fileName },
            { kind, policy, newAttachments },
          );
          await onImported?.(attachment, pickedFile);
          newAttachments.push(attachment);
        } catch (error) {
          rejectedFiles.push({ fileName, error: convertToAppError(error) });
          await temporaryFileService.deleteTemporaryEntry(pickedFile.uri);
        }
      }
      return { attachments: newAttachments, rejectedFiles };
    });
  }

  return { importFiles };
}
