import { ErrorCode, hasErrorCode } from '../domain/errors';

// The general messages of these codes speak of saving input.
const BACKUP_FAILURE_CODES = [ErrorCode.STORAGE_FULL];
const RESTORE_FAILURE_CODES = [
  ErrorCode.STORAGE_FULL,
  ErrorCode.FILE_NOT_FOUND,
  ErrorCode.DIRECTORY_UNAVAILABLE,
];

/** Returns the cause, after the record that it concerns. */
function describeInvalidBackup({ details }, translateMessage) {
  const recordNames = (details.location ?? []).map(({ type, number, name }) => {
    const label = translateMessage(`backupLocations.${type}`, { number });
    return name ? `${label} (${name})` : label;
  });
  const reasonText = translateMessage(`backupReasons.${details.reason}`, details);
  return recordNames.length > 0 ? `${recordNames.join(', ')}: ${reasonText}` : reasonText;
}

function createErrorDescriber(section, codes) {
  return (error, { translateMessage }) =>
    hasErrorCode(error, ErrorCode.BACKUP_INVALID)
      ? describeInvalidBackup(error, translateMessage)
      : translateMessage(
          `${section}.failures.${codes.includes(error.code) ? error.code : ErrorCode.UNEXPECTED}`,
        );
}

export const describeBackupError = createErrorDescriber('backup', BACKUP_FAILURE_CODES);
export const describeRestoreError = createErrorDescriber('restore', RESTORE_FAILURE_CODES);
