/** Each code has a user message under `errors` in the string tables. */
export const ErrorCode = Object.freeze({
  ABSENCE_INVALID: 'ABSENCE_INVALID',
  ATTACHMENT_DUPLICATE: 'ATTACHMENT_DUPLICATE',
  ATTACHMENT_LIMIT_REACHED: 'ATTACHMENT_LIMIT_REACHED',
  ATTACHMENT_TOO_LARGE: 'ATTACHMENT_TOO_LARGE',
  BACKUP_INVALID: 'BACKUP_INVALID',
  BLOCK_INVALID: 'BLOCK_INVALID',
  BLOCK_LIMIT_REACHED: 'BLOCK_LIMIT_REACHED',
  CAMERA_PERMISSION_DENIED: 'CAMERA_PERMISSION_DENIED',
  CAMERA_UNAVAILABLE: 'CAMERA_UNAVAILABLE',
  CANCELLED: 'CANCELLED',
  CATEGORY_INVALID: 'CATEGORY_INVALID',
  DATABASE_TOO_NEW: 'DATABASE_TOO_NEW',
  DATABASE_UNAVAILABLE: 'DATABASE_UNAVAILABLE',
  DATE_IN_FUTURE: 'DATE_IN_FUTURE',
  DATE_NOT_UNIQUE: 'DATE_NOT_UNIQUE',
  DIRECTORY_UNAVAILABLE: 'DIRECTORY_UNAVAILABLE',
  FILE_NOT_FOUND: 'FILE_NOT_FOUND',
  IMAGE_UNDECODABLE: 'IMAGE_UNDECODABLE',
  NOTIFICATION_PERMISSION_DENIED: 'NOTIFICATION_PERMISSION_DENIED',
  PDF_UNREADABLE: 'PDF_UNREADABLE',
  PHOTO_LIMIT_REACHED: 'PHOTO_LIMIT_REACHED',
  PRINT_FAILED: 'PRINT_FAILED',
  PROFILE_INVALID: 'PROFILE_INVALID',
  RECOGNITION_FAILED: 'RECOGNITION_FAILED',
  RECORD_NOT_FOUND: 'RECORD_NOT_FOUND',
  REPORT_EMPTY: 'REPORT_EMPTY',
  REPORT_FINAL: 'REPORT_FINAL',
  STORAGE_FULL: 'STORAGE_FULL',
  UNEXPECTED: 'UNEXPECTED',
});

/** `message` is for logs. `details` holds the placeholder values of the user message. */
export class AppError extends Error {
  constructor(code, message, { details = {}, cause } = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
    this.cause = cause;
  }
}

export function hasErrorCode(error, code) {
  return error instanceof AppError && error.code === code;
}

/** Returns `error` if it is an AppError, and otherwise wraps it in one with `code`. */
export function convertToAppError(error, code = ErrorCode.UNEXPECTED) {
  return error instanceof AppError
    ? error
    : new AppError(code, error?.message ?? String(error), { cause: error });
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfCancelled(signal) {
  if (signal?.aborted) {
    throw new AppError(ErrorCode.CANCELLED, 'signal was aborted');
  }
}
