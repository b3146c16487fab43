import { assertAttachmentCount, ATTACHMENT_DEFAULTS } from '../../domain/attachments';
import { AppError, convertToAppError, ErrorCode } from '../../domain/errors';
import { MAX_ATTACHMENT_BYTES, MAX_ATTACHMENTS_PER_BLOCK } from '../../domain/limits';
import { openPicker } from '../filePickers';

const DEFAULT_METADATA = {
  photo: { fileName: 'photo.jpg', mimeType: 'image/jpeg' },
  pdf: { fileName: 'document.pdf', mimeType: 'application/pdf' },
};
// PDF readers accept the header anywhere in this many leading bytes.
const PDF_HEADER_RANGE_BYTES = 1024;

export function createAttachmentService({
  attachmentRepository,
  attachmentStore,
  temporaryFileService,
  fileSystem,
  filePicker,
  getCurrentTime,
}) {
  /** `pickerName` is `library`, `camera`, `documents` or `pending`. */
  async function pickFiles(pickerName, attachmentCount) {
    const kind = pickerName === 'documents' ? 'pdf' : 'photo';
    return {
      kind,
      pickedFiles: await openPicker(
        filePicker,
        pickerName,
        MAX_ATTACHMENTS_PER_BLOCK - attachmentCount,
      ),
    };
  }

  /** Returns the measured size of the file, or throws the cause of its refusal. */
  async function validateFile(uri, kind, attachmentCount) {
    const sizeBytes = await fileSystem.getFileSize(uri);
    if (sizeBytes > MAX_ATTACHMENT_BYTES) {
      throw new AppError(
        ErrorCode.ATTACHMENT_TOO_LARGE,
        `sizeBytes must be at most ${MAX_ATTACHMENT_BYTES}, received ${sizeBytes}`,
      );
    }
    assertAttachmentCount(attachmentCount + 1);
    if (kind === 'pdf' && !(await hasPdfHeader(uri))) {
      throw new AppError(ErrorCode.PDF_UNREADABLE, `${uri} has no PDF header`);
    }
    return sizeBytes;
  }

  async function hasPdfHeader(uri) {
    const reader = await fileSystem.openReader(uri);
    try {
      const bytes = await reader.readBytes(0, PDF_HEADER_RANGE_BYTES);
      return String.fromCharCode(...bytes).includes('%PDF-');
    } finally {
      await reader.close();
    }
  }

  async function importFile({ pickedFile, kind, attachmentCount, onImported }) {
    const sizeBytes = await validateFile(pickedFile.uri, kind, attachmentCount);
    const attachment = {
      ...ATTACHMENT_DEFAULTS,
      ...attachmentStore.allocateFile(kind),
      kind,
      fileName: pickedFile.fileName || DEFAULT_METADATA[kind].fileName,
      mimeType: pickedFile.mimeType || DEFAULT_METADATA[kind].mimeType,
      sizeBytes,
      addedAt: getCurrentTime().toISOString(),
    };
    try {
      await attachmentStore.createDirectories();
      // Decoding is slow, so it comes first: an import that is terminated then can be repeated.
      if (kind === 'photo') {
        await attachmentStore.ensureThumbnail(attachment, pickedFile.uri);
      }
      await fileSystem.moveFile(pickedFile.uri, attachmentStore.getFileUri(attachment));
    } catch (error) {
      await attachmentStore.deleteFiles([attachment]);
      throw error;
    }
    await onImported?.(attachment, pickedFile);
    return attachment;
  }

  /**
   * Moves `pickedFiles` into app storage for a block that has `attachmentCount` attachments.
   * `onImported(attachment, pickedFile)` must reference the file from an editor draft. Returns the
   * `attachments`, and `rejectedFiles` as `{ fileName, error }`.
   */
  function importFiles({ pickedFiles, kind, attachmentCount = 0, onImported }) {
    return attachmentStore.runExclusively(async () => {
      const attachments = [];
      const rejectedFiles = [];
      for (const pickedFile of pickedFiles) {
        try {
          const currentCount = attachmentCount + attachments.length;
          attachments.push(
            await importFile({ pickedFile, kind, attachmentCount: currentCount, onImported }),
          );
        } catch (error) {
          const fileName = pickedFile.fileName || DEFAULT_METADATA[kind].fileName;
          rejectedFiles.push({ fileName, error: convertToAppError(error) });
          await temporaryFileService.deleteTemporaryEntry(pickedFile.uri);
        }
      }
      return { attachments, rejectedFiles };
    });
  }

  async function getThumbnailDisplayUri(attachment) {
    return fileSystem.getDisplayUri(await attachmentStore.ensureThumbnail(attachment));
  }

  /** Returns the original's URI, for `<Image>` if it is a photo and for PdfViewer otherwise. */
  async function getViewerUri(attachment) {
    const fileUri = await attachmentStore.requireFile(attachment);
    return attachment.kind === 'photo' ? fileSystem.getDisplayUri(fileUri) : fileUri;
  }

  return {
    pickFiles,
    importFiles,
    getThumbnailDisplayUri,
    getViewerUri,
    findAttachment: attachmentRepository.findRecord,
    // It changes how evidence prints and not the recorded work, so a Final report stays Final.
    setFullPage: (id, isFullPage) => attachmentRepository.updateRecord({ id, isFullPage }),
  };
}
