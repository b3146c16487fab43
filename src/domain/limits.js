import { countCharacters } from '../utils/text';

export const MAX_BLOCKS_PER_REPORT = 20;
export const MAX_ATTACHMENTS_PER_BLOCK = 10;
export const MAX_ATTACHMENT_BYTES = 15 * 1024 * 1024;
export const MAX_PHOTOS_PER_IMPORT = 60;
export const MIN_DESCRIPTION_LENGTH = 5;

// Limits on typed text, in characters. A dense printed page has about 6,000.
export const MAX_LINE_LENGTH = 200;
export const MAX_BLOCK_TEXT_LENGTH = 100_000;
export const MAX_NOTE_LENGTH = 500_000;

/**
 * Returns a validation error if `text` exceeds `limit`. Version 1 had no limits, so longer
 * `storedText` stays valid for as long as it does not grow.
 */
export function validateTextLength(text, limit, storedText = '') {
  const isTooLong =
    text.length > Math.max(limit, storedText.length) && countCharacters(text) > limit;
  return isTooLong
    ? { code: 'textTooLong', details: { limit, count: countCharacters(text) - limit } }
    : undefined;
}

/** Text past its limit is refused at once. The other errors wait for the first attempt to save. */
export function selectVisibleErrors(validationErrors, hasAttemptedSave) {
  return Object.fromEntries(
    Object.entries(validationErrors).filter(
      ([, { code }]) => hasAttemptedSave || code === 'textTooLong',
    ),
  );
}
