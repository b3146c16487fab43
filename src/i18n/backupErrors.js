import { ErrorCode, hasErrorCode } from '../domain/errors';

/** Returns the cause of a failed backup or restore, after the record that it concerns. */
export function describeBackupError(error, { translateMessage, getErrorMessage }) {
  if (!hasErrorCode(error, ErrorCode.BACKUP_INVALID)) {
    return getErrorMessage(error);
  }
  const { reason, location = [] } = error.details;
  const recordNames = location.map(({ type, number, name }) => {
    const label = translateMessage(`backupLocations.${type}`, { number });
    return name ? `${label} (${name})` : label;
  });
  const reasonText = translateMessage(`backupReasons.${reason}`, error.details);
  return recordNames.length > 0 ? `${recordNames.join(', ')}: ${reasonText}` : reasonText;
}
