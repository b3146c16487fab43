import { createInvalidBackupError, MAX_TEXT_BYTES } from './backupFormat';
import { createJsonScanner, decodeUnicodeEscapes, LOOKBEHIND_BYTES } from './jsonScanner';
import { isString } from '../../domain/valueDefinitions';
import { removeNulCharacters } from '../../utils/text';

const CHUNK_BYTES = 512 * 1024;
const HEAD_BYTES = 64 * 1024;
const TOP_LEVEL_KEY_PATTERN =
  /"(?:format|schemaVersion|exportedAt|profile|settings|reports|notes)"/;
const MAX_PARTIAL_ESCAPE_LENGTH = 5;
// An opening brace in either byte order, after an optional byte order mark.
const UTF_16_PATTERN = /^\ufffd*(?:\0\{|\{\0)/;

const removeNulFromValue = (_, value) => (isString(value) ? removeNulCharacters(value) : value);

function parseJson(text) {
  try {
    // The database does not store NUL, so validation and Merge must not see it either.
    return JSON.parse(text, text.includes('\\u0000') ? removeNulFromValue : undefined);
  } catch (error) {
    throw createInvalidBackupError('syntaxInvalid', {}, error);
  }
}

function decodeUtf8(decoder, bytes, options) {
  try {
    return decoder.decode(bytes, options);
  } catch (error) {
    throw createInvalidBackupError('encodingInvalid', {}, error);
  }
}

/** Returns an index near the end of a JSON string's content `text` that is not inside an escape. */
function findEscapeBoundary(text) {
  const backslashIndex = text.indexOf('\\', text.length - MAX_PARTIAL_ESCAPE_LENGTH);
  if (backslashIndex === -1) {
    return text.length;
  }
  let runIndex = backslashIndex;
  while (text[runIndex - 1] === '\\') {
    runIndex -= 1;
  }
  return backslashIndex - ((backslashIndex - runIndex) % 2);
}

/**
 * Reads a backup of `fileBytes` bytes from the `fileSystem` adapter's `reader`, `chunkBytes` at a
 * time. Each function awaits `onChunk(fraction)` before every chunk.
 */
export function createBackupReader({ reader, fileBytes, chunkBytes = CHUNK_BYTES }) {
  /** Awaits `readChunk(offset, length, isLast)` for each chunk of a byte range. */
  async function readRange({ startOffset, endOffset }, onChunk, readChunk) {
    for (let offset = startOffset; offset < endOffset; offset += chunkBytes) {
      await onChunk((offset - startOffset) / (endOffset - startOffset));
      const length = Math.min(chunkBytes, endOffset - offset);
      await readChunk(offset, length, offset + length === endOffset);
    }
  }

  /** Refuses most unrelated files, whatever their size, after one small read. */
  async function validateHead() {
    const head = new TextDecoder().decode(
      await reader.readBytes(0, Math.min(HEAD_BYTES, fileBytes)),
    );
    if (UTF_16_PATTERN.test(head)) {
      throw createInvalidBackupError('encodingInvalid');
    }
    if (!head.trimStart().startsWith('{')) {
      throw createInvalidBackupError(fileBytes === 0 ? 'fileEmpty' : 'notJson');
    }
    if (!TOP_LEVEL_KEY_PATTERN.test(decodeUnicodeEscapes(head))) {
      throw createInvalidBackupError('markerMissing');
    }
  }

  async function findDataRanges(onChunk) {
    const scanner = createJsonScanner();
    for (let offset = 0; offset < fileBytes; offset += chunkBytes) {
      await onChunk(offset / fileBytes);
      const startIndex = Math.min(offset, LOOKBEHIND_BYTES);
      const length = startIndex + Math.min(chunkBytes, fileBytes - offset);
      scanner.scanChunk(await reader.readBytes(offset - startIndex, length), startIndex);
      if (scanner.getResult().textBytes > MAX_TEXT_BYTES) {
        throw createInvalidBackupError('textTooLarge');
      }
    }
    const { dataRanges, hasMarker } = scanner.getResult();
    if (!hasMarker) {
      throw createInvalidBackupError('markerMissing');
    }
    return dataRanges;
  }

  /**
   * Parses everything but the attachment data. In `content`, each `dataBase64` string is replaced
   * by the decimal index of its entry in `dataRanges`.
   */
  async function readContent(onChunk) {
    await validateHead();
    const dataRanges = await findDataRanges(onChunk);
    const decoder = new TextDecoder('utf-8', { fatal: true });
    const parts = [];
    for (let index = 0; index <= dataRanges.length; index += 1) {
      const isLastRange = index === dataRanges.length;
      const textRange = {
        startOffset: index === 0 ? 0 : dataRanges[index - 1].endOffset,
        endOffset: isLastRange ? fileBytes : dataRanges[index].startOffset,
      };
      await readRange(
        textRange,
        () => onChunk(1),
        async (offset, length) =>
          parts.push(decodeUtf8(decoder, await reader.readBytes(offset, length), { stream: true })),
      );
      parts.push(isLastRange ? decodeUtf8(decoder) : index);
    }
    return { content: parseJson(parts.join('')), dataRanges };
  }

  /**
   * Returns the unescaped string at `dataRange`, and throws as soon as it exceeds `maxLength`. A
   * byte outside ASCII gives a character that Base64 validation refuses.
   */
  async function readDataString(dataRange, maxLength, onChunk) {
    let value = '';
    let remainder = '';
    await readRange(dataRange, onChunk, async (offset, length, isLast) => {
      const text = remainder + (await reader.readAscii(offset, length));
      const boundaryIndex = isLast ? text.length : findEscapeBoundary(text);
      value += text.includes('\\') ? parseJson(`"${text.slice(0, boundaryIndex)}"`) : text;
      remainder = text.slice(boundaryIndex);
      if (value.length > maxLength) {
        throw createInvalidBackupError('attachmentTooLarge');
      }
    });
    return value;
  }

  return { readContent, readDataString };
}
