import { AppError, ErrorCode } from './errors';
import { MAX_ATTACHMENTS_PER_BLOCK } from './limits';

/** The optional fields of an Attachment. `captureDate` is the local date on which a photo was taken. */
export const ATTACHMENT_DEFAULTS = { isFullPage: false, captureDate: null };

/** Throws if a block would have more than the permitted number of attachments. */
export function assertAttachmentCount(attachmentCount) {
  if (attachmentCount > MAX_ATTACHMENTS_PER_BLOCK) {
    throw new AppError(
      ErrorCode.ATTACHMENT_LIMIT_REACHED,
      `attachmentCount must be at most ${MAX_ATTACHMENTS_PER_BLOCK}, received ${attachmentCount}`,
    );
  }
}

export const hasOtherCaptureDate = ({ captureDate }, date) =>
  Boolean(captureDate && date) && captureDate !== date;
