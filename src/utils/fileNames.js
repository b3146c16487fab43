// A file name has at most 255 bytes. Three parts of this size leave 45 for its fixed text.
const MAX_NAME_PART_BYTES = 70;
// Phone keyboards type the typographic apostrophe.
const APOSTROPHE_PATTERN = /['`´‘’ʼ]/g;

function truncateToBytes(text, maxBytes) {
  const encoder = new TextEncoder();
  let byteCount = 0;
  return Array.from(text)
    .filter((character) => (byteCount += encoder.encode(character).length) <= maxBytes)
    .join('');
}

/** Converts user text to a file name part that Android, iOS and Windows accept. */
export function sanitizeFileNamePart(text) {
  const words = text
    .normalize('NFC')
    .replace(APOSTROPHE_PATTERN, '')
    .replace(/[^\p{L}\p{M}\p{N}-]+/gu, ' ')
    .trim();
  return truncateToBytes(words, MAX_NAME_PART_BYTES).trim();
}

export function joinFileUri(directoryUri, fileName) {
  return directoryUri + encodeURIComponent(fileName);
}
