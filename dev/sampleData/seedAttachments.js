import { createSamplePdf } from './samplePdf';

/** Returns `importAttachments(block)`, which stores a block's files and resolves to their rows. */
export function createAttachmentSeeder({ adapters, attachmentService }, createPhotoBytes) {
  const { fileSystem, createId } = adapters;
  let photoIndex = 0;

  async function importFile(kind, fileName, bytes) {
    const uri = fileSystem.cacheDirectory + createId();
    await fileSystem.writeBytes(uri, bytes);
    const pickedFiles = [{ uri, fileName, mimeType: null }];
    const { attachments, rejectedFiles } = await attachmentService.importFiles({
      pickedFiles,
      kind,
    });
    if (rejectedFiles.length > 0) {
      throw rejectedFiles[0].error;
    }
    return attachments[0];
  }

  return async function importAttachments({ id, description, photoCount = 0, pdfFileNames = [] }) {
    const attachments = [];
    while (attachments.length < photoCount) {
      const photoBytes = await createPhotoBytes({ seed: photoIndex, description });
      photoIndex += 1;
      const fileName = `IMG_${String(photoIndex).padStart(4, '0')}.jpg`;
      attachments.push(await importFile('photo', fileName, photoBytes));
    }
    for (const fileName of pdfFileNames) {
      attachments.push(await importFile('pdf', fileName, await createSamplePdf()));
    }
    return attachments.map((attachment) => ({ ...attachment, blockId: id }));
  };
}
