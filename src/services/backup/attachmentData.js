import { createInvalidBackupError, getBase64Length } from './backupFormat';
import { ErrorCode, hasErrorCode } from '../../domain/errors';
import { MAX_ATTACHMENT_BYTES } from '../../domain/limits';

// Leaves room for the line breaks of wrapped Base64.
const MAX_DATA_LENGTH = getBase64Length(MAX_ATTACHMENT_BYTES) * 1.25;

/** Padding, escapes and line breaks make the decoded size smaller than this. */
export function getMaxDecodedBytes({ dataRange, sizeBytes }) {
  return dataRange ? Math.ceil(((dataRange.endOffset - dataRange.startOffset) * 3) / 4) : sizeBytes;
}

// The platform decoders behind `writeBase64` skip invalid characters. `atob` refuses them, and on
// Hermes it is native code, whereas a regular expression is interpreted.
function decodeBase64(base64) {
  try {
    return atob(base64);
  } catch (error) {
    throw createInvalidBackupError('attachmentCorrupt', {}, error);
  }
}

/** Returns the validated, unwrapped `base64` of an attachment in a backup, and its `sizeBytes`. */
export async function readAttachmentData(backupReader, attachment, onChunk) {
  if (!attachment.dataRange) {
    throw createInvalidBackupError('attachmentMissing', { location: attachment.location });
  }
  try {
    const base64 = await backupReader.readDataString(
      attachment.dataRange,
      MAX_DATA_LENGTH,
      onChunk,
    );
    const binaryText = decodeBase64(base64);
    const sizeBytes = binaryText.length;
    if (sizeBytes > MAX_ATTACHMENT_BYTES) {
      throw createInvalidBackupError('attachmentTooLarge');
    }
    // `atob` accepts Base64 without padding, which is what a lost character looks like.
    const isPadded = sizeBytes % 3 === 0 || base64.trimEnd().endsWith('=');
    if (!isPadded || sizeBytes !== (attachment.sizeBytes ?? sizeBytes)) {
      throw createInvalidBackupError('attachmentCorrupt');
    }
    const isUnwrapped = base64.length === getBase64Length(sizeBytes);
    return { base64: isUnwrapped ? base64 : btoa(binaryText), sizeBytes };
  } catch (error) {
    if (!hasErrorCode(error, ErrorCode.BACKUP_INVALID)) {
      throw error;
    }
    const isTooLarge = error.details.reason === 'attachmentTooLarge';
    const reason = isTooLarge ? 'attachmentTooLarge' : 'attachmentCorrupt';
    throw createInvalidBackupError(reason, { location: attachment.location }, error);
  }
}
