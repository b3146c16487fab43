import { File, Paths } from 'expo-file-system';

import { AppError, convertToAppError, ErrorCode } from '../domain/errors';

// No library has a code for a full volume. Android messages include the errno text. iOS messages
// are localized and expo-print drops the cause, so those are recognized by the remaining space.
const NO_SPACE_PATTERN = /ENOSPC|No space left on device/;
const FREE_SPACE_MARGIN_BYTES = 20 * 1024 * 1024;

/**
 * Returns the result of `operation`, which writes about `requiredBytes`. A failure becomes
 * STORAGE_FULL if the volume is full, and otherwise `fallbackCode`.
 */
export async function runWriteOperation(operation, { requiredBytes = 0, fallbackCode } = {}) {
  try {
    return await operation();
  } catch (error) {
    const isStorageFull =
      NO_SPACE_PATTERN.test(error?.message) ||
      Paths.availableDiskSpace < requiredBytes + FREE_SPACE_MARGIN_BYTES;
    throw convertToAppError(error, isStorageFull ? ErrorCode.STORAGE_FULL : fallbackCode);
  }
}

/** Returns the File at `uri`, or throws FILE_NOT_FOUND. */
export function getExistingFile(uri) {
  const file = new File(uri);
  if (!file.exists) {
    throw new AppError(ErrorCode.FILE_NOT_FOUND, `no file exists at ${uri}`);
  }
  return file;
}

/** Android's JPEG encoder reports a failed write by a return value that the libraries ignore. */
export function assertJpegWritten(uri) {
  const file = getExistingFile(uri);
  if (file.size === 0) {
    file.delete();
    throw new AppError(ErrorCode.STORAGE_FULL, `the JPEG encoder wrote 0 bytes to ${uri}`);
  }
}
