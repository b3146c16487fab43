// At 4 UTF-8 bytes per code point, this leaves 63 of a name's 255 bytes for its fixed parts.
const MAX_NAME_PART_LENGTH = 48;

/** Converts user text to a file name part that Android, iOS and Windows accept. */
export function sanitizeFileNamePart(text) {
  const words = text
    .normalize('NFC')
    .replace(/[^\p{L}\p{M}\p{N}-]+/gu, ' ')
    .trim();
  return Array.from(words).slice(0, MAX_NAME_PART_LENGTH).join('').trim();
}

export function joinFileUri(directoryUri, fileName) {
  return directoryUri + encodeURIComponent(fileName);
}
