import { getMaxDecodedBytes, readAttachmentData } from './attachmentData';
import { createBackupReader } from './backupReader';
import { validateBackup } from './backupValidation';
import { MAX_ATTACHMENT_BYTES } from '../../domain/limits';
import { logWarning } from '../../utils/logging';

/** Calls `callback(backupReader)` while the file `uri` is open. */
async function runWithReader(fileSystem, uri, callback) {
  const fileBytes = await fileSystem.getFileSize(uri);
  const reader = await fileSystem.openReader(uri);
  try {
    return await callback(createBackupReader({ reader, fileBytes }));
  } finally {
    await reader.close().catch((error) => logWarning(`Closing ${uri} failed`, error));
  }
}

async function readBackup(backupReader, reportProgress) {
  const parseResult = await backupReader.readContent((fraction) =>
    reportProgress('reading', fraction),
  );
  const backup = await validateBackup(parseResult, (fraction) =>
    reportProgress('validating', fraction),
  );
  for (const attachment of backup.records.attachments) {
    // Only decoding tells whether the content or its encoding exceeds the limit.
    if (getMaxDecodedBytes(attachment) > MAX_ATTACHMENT_BYTES) {
      await readAttachmentData(backupReader, attachment, () => reportProgress('validating', 1));
    }
  }
  return backup;
}

/**
 * Returns the validated content of the file `uri`. Its `runWithAttachmentReader(callback)` calls
 * `callback(readAttachment)`, where `readAttachment(attachment, onChunk)` gives `{ base64, sizeBytes }`.
 */
export async function readBackupFile(fileSystem, uri, reportProgress) {
  const backup = await runWithReader(fileSystem, uri, (reader) =>
    readBackup(reader, reportProgress),
  );
  const runWithAttachmentReader = (callback) =>
    runWithReader(fileSystem, uri, (reader) =>
      callback((attachment, onChunk) => readAttachmentData(reader, attachment, onChunk)),
    );
  return { ...backup, runWithAttachmentReader };
}
