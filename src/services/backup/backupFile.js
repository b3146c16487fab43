import { getMaxDecodedBytes, readAttachmentData } from './attachmentData';
import { listAttachments } from './backupFormat';
import { createBackupReader } from './backupReader';
import { validateBackup } from './backupValidation';
import { MAX_ATTACHMENT_BYTES } from '../../domain/limits';
import { logWarning } from '../../utils/logging';

/** Calls `callback(backupReader)` while the file `uri` is open. */
export async function runWithReader(fileSystem, uri, callback) {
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
  for (const attachment of listAttachments(backup.reports.flatMap(({ blocks }) => blocks))) {
    // Only decoding tells whether the content or its encoding exceeds the limit.
    if (getMaxDecodedBytes(attachment) > MAX_ATTACHMENT_BYTES) {
      await readAttachmentData(backupReader, attachment, () => reportProgress('validating', 1));
    }
  }
  return backup;
}

/** Returns the validated records of the file `uri`, without the content of its attachments. */
export function readBackupFile(fileSystem, uri, reportProgress) {
  return runWithReader(fileSystem, uri, (backupReader) => readBackup(backupReader, reportProgress));
}
