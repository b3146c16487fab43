import { AppError, ErrorCode } from '../../domain/errors';

export async function requireFreeSpace(fileSystem, requiredBytes) {
  const availableBytes = await fileSystem.getAvailableBytes();
  if (availableBytes < requiredBytes) {
    throw new AppError(
      ErrorCode.STORAGE_FULL,
      `availableBytes must be at least ${requiredBytes}, received ${availableBytes}`,
    );
  }
}

/** Detects a short write that the platform did not report. */
export async function verifyFileSize(fileSystem, uri, expectedBytes) {
  const actualBytes = await fileSystem.getFileSize(uri);
  if (actualBytes !== expectedBytes) {
    throw new AppError(
      ErrorCode.STORAGE_FULL,
      `${uri} must have ${expectedBytes} bytes, received ${actualBytes}`,
    );
  }
}
