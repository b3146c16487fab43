import { AppError, ErrorCode } from '../../domain/errors';

export const FORMAT_MARKER = 'daily-journal-backup';
export const ATTACHMENT_DATA_KEY = 'dataBase64';

/** The limit on the bytes of a backup outside its ATTACHMENT_DATA_KEY values. */
export const MAX_TEXT_BYTES = 100_000_000;

export const getBase64Length = (sizeBytes) => Math.ceil(sizeBytes / 3) * 4;

/**
 * `reason` has a message under `backupReasons` in the string tables, and `details` holds its
 * placeholder values. `details.location` is the path to the record, as `{ type, number, name }`.
 */
export function createInvalidBackupError(reason, details = {}, cause) {
  const message = `backup is invalid: reason ${reason}, details ${JSON.stringify(details)}`;
  return new AppError(ErrorCode.BACKUP_INVALID, message, {
    details: { reason, ...details },
    cause,
  });
}

/** Throws if a restore would refuse a backup with `textBytes`. */
export function assertTextSize(textBytes) {
  if (textBytes > MAX_TEXT_BYTES) {
    throw createInvalidBackupError('storedTextTooLarge');
  }
}
