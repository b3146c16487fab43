import { assertAttachmentCount } from '../../domain/attachments';
import { MAX_ATTACHMENTS_PER_BLOCK } from '../../domain/limits';
import { openPicker } from '../filePickers';

export function createAttachmentService({
  attachmentRepository,
  attachmentStore,
  attachmentImporter,
  fileSystem,
  filePicker,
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

  /** Runs `attachmentImporter.importFiles` for a block that has `currentAttachments`. */
  function importFiles({ currentAttachments = [], ...options }) {
    const policy = {
      assertCount: (newCount) => assertAttachmentCount(currentAttachments.length + newCount),
      listKnownFiles: () => currentAttachments,
    };
    return attachmentImporter.importFiles({ ...options, policy });
  }

  async function getThumbnailDisplayUri(attachment, signal) {
    return fileSystem.getDisplayUri(await attachmentStore.ensureThumbnail(attachment, { signal }));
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
