import { ATTACHMENT_DATA_KEY, FORMAT_MARKER } from './backupFormat';

const QUOTE = 0x22;
const COLON = 0x3a;
const BACKSLASH = 0x5c;
const SPACE = 0x20;
const UNICODE_ESCAPE_LENGTH = 6;

/** A chunk must be preceded by this many bytes: the longest encoding of a matched string. */
export const LOOKBEHIND_BYTES = FORMAT_MARKER.length * UNICODE_ESCAPE_LENGTH;

export function decodeUnicodeEscapes(text) {
  return text.replace(/\\u([\da-fA-F]{4})/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
}

/** Whether the `length` bytes before `endIndex` are a JSON encoding of the ASCII `expectedText`. */
function isJsonEncodingOf(expectedText, bytes, endIndex, length) {
  if (length < expectedText.length || length > expectedText.length * UNICODE_ESCAPE_LENGTH) {
    return false;
  }
  const escapeCount = (length - expectedText.length) / (UNICODE_ESCAPE_LENGTH - 1);
  const firstByte = bytes[endIndex - length];
  if (
    escapeCount % 1 !== 0 ||
    (firstByte !== BACKSLASH && firstByte !== expectedText.charCodeAt(0))
  ) {
    return false;
  }
  const encoding = String.fromCharCode(...bytes.subarray(endIndex - length, endIndex));
  return decodeUnicodeEscapes(encoding) === expectedText;
}

/**
 * Finds the byte range of the content of each string value of ATTACHMENT_DATA_KEY in UTF-8 JSON, and
 * whether any string equals FORMAT_MARKER. It moves from quote to quote with the native `indexOf`
 * and decodes nothing. It does not check the syntax.
 */
export function createJsonScanner() {
  const dataRanges = [];
  let closedDataBytes = 0;
  let hasMarker = false;
  // The file offset of the opening quote, or null outside a string.
  let stringOffset = null;
  let isDataString = false;
  // After ATTACHMENT_DATA_KEY, the next byte on the way to a string value: COLON, then QUOTE.
  let expectedByte = null;
  let isChunkStartEscaped = false;
  let scannedBytes = 0;

  function isEscaped(bytes, index, startIndex) {
    let runIndex = index;
    while (runIndex > startIndex && bytes[runIndex - 1] === BACKSLASH) {
      runIndex -= 1;
    }
    const carriedCount = runIndex === startIndex && isChunkStartEscaped ? 1 : 0;
    return (index - runIndex + carriedCount) % 2 === 1;
  }

  function scanSeparator(bytes, startIndex, endIndex) {
    for (let index = startIndex; index < endIndex && expectedByte !== null; index += 1) {
      if (bytes[index] > SPACE) {
        expectedByte = bytes[index] === expectedByte ? QUOTE : null;
      }
    }
  }

  function closeString(bytes, quoteIndex, quoteOffset) {
    const length = quoteOffset - stringOffset - 1;
    if (isDataString) {
      dataRanges.push({ startOffset: stringOffset + 1, endOffset: quoteOffset });
      closedDataBytes += length;
    } else if (isJsonEncodingOf(ATTACHMENT_DATA_KEY, bytes, quoteIndex, length)) {
      expectedByte = COLON;
    } else {
      hasMarker ||= isJsonEncodingOf(FORMAT_MARKER, bytes, quoteIndex, length);
    }
    stringOffset = null;
    isDataString = false;
  }

  /** Scans `bytes` from `startIndex`. The bytes before it repeat the end of the earlier chunks. */
  function scanChunk(bytes, startIndex) {
    const baseOffset = scannedBytes - startIndex;
    let index = startIndex;
    while (index < bytes.length) {
      const quoteIndex = bytes.indexOf(QUOTE, index);
      if (expectedByte !== null) {
        scanSeparator(bytes, index, quoteIndex === -1 ? bytes.length : quoteIndex);
      }
      if (quoteIndex === -1) {
        break;
      }
      if (stringOffset === null) {
        stringOffset = baseOffset + quoteIndex;
        isDataString = expectedByte === QUOTE;
        expectedByte = null;
      } else if (!isEscaped(bytes, quoteIndex, startIndex)) {
        closeString(bytes, quoteIndex, baseOffset + quoteIndex);
      }
      index = quoteIndex + 1;
    }
    isChunkStartEscaped = isEscaped(bytes, bytes.length, startIndex);
    scannedBytes = baseOffset + bytes.length;
  }

  /** `textBytes` counts the scanned bytes outside the data strings. */
  function getResult() {
    const openDataBytes = isDataString ? scannedBytes - stringOffset - 1 : 0;
    return { dataRanges, hasMarker, textBytes: scannedBytes - closedDataBytes - openDataBytes };
  }

  return { scanChunk, getResult };
}
