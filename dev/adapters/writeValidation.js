// The phone refuses these writes, whereas a browser and Node accept them.
import { AppError, ErrorCode } from '../../src/domain/errors';

export function assertByteArray(bytes) {
  if (!ArrayBuffer.isView(bytes)) {
    throw new AppError(
      ErrorCode.UNEXPECTED,
      `bytes must be a Uint8Array, received ${typeof bytes}`,
    );
  }
}

/** `byteCount` is the decoded length of `base64`. */
export function assertBase64Padded(base64, byteCount) {
  if (byteCount % 3 !== 0 && !base64.trimEnd().endsWith('=')) {
    throw new AppError(ErrorCode.UNEXPECTED, 'base64 must have its padding');
  }
}
