import { getMaxDecodedBytes, readAttachmentText, validateAttachmentText } from './attachmentData';
import { createBackupReader } from './backupReader';
import { validateBackup } from './backupValidation';
import { countRecords } from './recordTypes';
import { MAX_ATTACHMENT_BYTES } from '../../domain/limits';
import { logWarning } from '../../utils/logging';

/** Calls `callback({ reader, fileBytes })` while the file `uri` is open. */
export async function runWithReader(fileSystem, uri, callback) {
  const fileBytes = await fileSystem.getFileSize(uri);
  const reader = await fileSystem.openReader(uri);
  try {
    return await callback({ reader, fileBytes });
  } finally {
    await reader.close().catch((error) => logWarning(`Closing ${uri} failed`, error));
  }
}

/** Only decoding tells whether the content or its encoding exceeds the limit. */
async function assertAttachmentSize(backupReader, attachment, onChunk) {
  try {
    validateAttachmentText(await readAttachmentText(backupReader, attachment, onChunk), attachment);
  } catch (error) {
    // The second pass reports damage, and offers to restore the rest.
    if (error.details?.reason !== 'attachmentCorrupt') {
      throw error;
    }
  }
}

/** Returns the validated content of the local file `uri`, and the `counts` of its records. */
export function readBackupFile(fileSystem, uri, reportProgress) {
  return runWithReader(fileSystem, uri, async (file) => {
    const backupReader = createBackupReader(file);
    const backup = await validateBackup(
      await backupReader.readContent((fraction) => reportProgress('reading', fraction)),
      (fraction) => reportProgress('validating', fraction),
    );
    for (const attachment of backup.records.attachments) {
      if (getMaxDecodedBytes(attachment) > MAX_ATTACHMENT_BYTES) {
        await assertAttachmentSize(backupReader, attachment, () => reportProgress('validating', 1));
      }
    }
    return { ...backup, counts: countRecords(backup.records) };
  });
}
