import { createInvalidBackupError, getBase64Length } from './backupFormat';
import { ErrorCode, hasErrorCode } from '../../domain/errors';
import { MAX_ATTACHMENT_BYTES } from '../../domain/limits';

// Leaves room for the line breaks of wrapped Base64.
const MAX_DATA_LENGTH = getBase64Length(MAX_ATTACHMENT_BYTES) * 1.25;

/** Padding, escapes and line breaks make the decoded size smaller than this. */
export function getMaxDecodedBytes({ dataRange, sizeBytes }) {
  return dataRange ? Math.ceil(((dataRange.endOffset - dataRange.startOffset) * 3) / 4) : sizeBytes;
}

const createAttachmentError = (reason, { location }, cause) =>
  createInvalidBackupError(reason, { location }, cause);

/** Returns the unvalidated `dataBase64` of an attachment in a backup. */
export async function readAttachmentText(backupReader, attachment, onChunk) {
  if (!attachment.dataRange) {
    throw createAttachmentError('attachmentMissing', attachment);
  }
  try {
    return await backupReader.readDataString(attachment.dataRange, MAX_DATA_LENGTH, onChunk);
  } catch (error) {
    if (!hasErrorCode(error, ErrorCode.BACKUP_INVALID)) {
      throw error;
    }
    const isTooLarge = error.details.reason === 'attachmentTooLarge';
    const reason = isTooLarge ? 'attachmentTooLarge' : 'attachmentCorrupt';
    throw createAttachmentError(reason, attachment, error);
  }
}

// The platform decoders behind `writeBase64` skip invalid characters. `atob` refuses them, and on
// Hermes it is native code, whereas a regular expression is interpreted.
function decodeBase64(text, attachment) {
  try {
    return atob(text);
  } catch (error) {
    throw createAttachmentError('attachmentCorrupt', attachment, error);
  }
}

/** Returns the result of `readAttachmentText` as unwrapped `base64`, and its `sizeBytes`. */
export function validateAttachmentText(text, attachment) {
  const binaryText = decodeBase64(text, attachment);
  const sizeBytes = binaryText.length;
  if (sizeBytes > MAX_ATTACHMENT_BYTES) {
    throw createAttachmentError('attachmentTooLarge', attachment);
  }
  // `atob` accepts Base64 without padding, which is what a lost character looks like.
  const isPadded = sizeBytes % 3 === 0 || text.trimEnd().endsWith('=');
  if (!isPadded || sizeBytes !== (attachment.sizeBytes ?? sizeBytes)) {
    throw createAttachmentError('attachmentCorrupt', attachment);
  }
  const isUnwrapped = text.length === getBase64Length(sizeBytes);
  return { base64: isUnwrapped ? text : btoa(binaryText), sizeBytes };
}

/**
 * Whether `text` has exactly the Base64 length of `sizeBytes`, so that a decoder that skips an invalid
 * character writes fewer bytes. Some decoders accept the URL-safe alphabet instead of skipping it.
 */
export function isVerifiableBySize(text, { sizeBytes }) {
  return (
    sizeBytes > 0 &&
    text.length === getBase64Length(sizeBytes) &&
    !text.includes('-') &&
    !text.includes('_')
  );
}
