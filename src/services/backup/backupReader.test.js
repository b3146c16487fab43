import * as fc from 'fast-check';

import { FORMAT_MARKER, MAX_TEXT_BYTES } from './backupFormat';
import { createBackupReader } from './backupReader';
import { ErrorCode } from '../../domain/errors';

const ignoreChunk = async () => {};
const INVALID = Symbol('invalid');

/** Reads `bytes` in chunks and puts each attachment string back. */
async function readInChunks(bytes, chunkBytes) {
  const reader = {
    readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
    readAscii: async (offset, length) => bytes.toString('utf8', offset, offset + length),
  };
  const backupReader = createBackupReader({
    reader,
    fileBytes: bytes.length,
    chunkBytes,
  });
  try {
    const { content, dataRanges } = await backupReader.readContent(ignoreChunk);
    const dataStrings = [];
    for (const dataRange of dataRanges) {
      const token = bytes.subarray(dataRange.startOffset - 1, dataRange.endOffset + 1);
      // Other bytes are not Base64, so for them only the range has to be right.
      const isPrintableAscii = token.every((byte) => byte >= 0x20 && byte < 0x80);
      dataStrings.push(
        isPrintableAscii
          ? await backupReader.readDataString(dataRange, Infinity, ignoreChunk)
          : parseBytes(token),
      );
    }
    const restoreString = (key, value) =>
      key === 'dataBase64' && typeof value === 'string' ? dataStrings[value] : value;
    const isValid = content.format === FORMAT_MARKER && !dataStrings.includes(INVALID);
    return isValid ? JSON.stringify(content, restoreString) : INVALID;
  } catch (error) {
    if (error.code !== ErrorCode.BACKUP_INVALID) {
      throw error;
    }
    return INVALID;
  }
}

function parseBytes(bytes) {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    return INVALID;
  }
}

function readWithJsonParse(bytes) {
  const content = parseBytes(bytes);
  return content.format === FORMAT_MARKER ? JSON.stringify(content) : INVALID;
}

const escapeCodeUnits = (text) =>
  text.replace(/[^]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);
const CHARACTER_ENCODERS = [
  (character) => JSON.stringify(character).slice(1, -1),
  (character) => JSON.stringify(character).slice(1, -1).replace('/', '\\/'),
  escapeCodeUnits,
];

const createJsonStringArbitrary = (textArbitrary) =>
  fc
    .tuple(
      textArbitrary,
      fc.array(fc.constantFrom(...CHARACTER_ENCODERS), { minLength: 1, maxLength: 4 }),
    )
    .map(([text, encoders]) =>
      Array.from(text, (character, index) => encoders[index % encoders.length](character)),
    )
    .map((characters) => `"${characters.join('')}"`);
const whitespace = fc.constantFrom('', '', ' ', '\r\n\t');
const padToken = (token) => fc.tuple(whitespace, token, whitespace).map((parts) => parts.join(''));
const fragment = fc.constantFrom(
  '"',
  '\\',
  '/',
  '\n',
  ':',
  'é',
  '😀',
  '\ufeff',
  'QUJD',
  'dataBase64',
  '"dataBase64":"',
);
const stringToken = createJsonStringArbitrary(
  fc.oneof(fc.constant('dataBase64'), fc.string({ unit: fragment, maxLength: 4 })),
);

const { members } = fc.letrec((getArbitrary) => ({
  value: padToken(
    fc.oneof(
      { maxDepth: 2 },
      { arbitrary: stringToken, weight: 3 },
      fc.constantFrom('null', '-1.5e3', 'true'),
      fc.array(getArbitrary('value'), { maxLength: 3 }).map((items) => `[${items}]`),
      getArbitrary('members').map((items) => `{${items}}`),
    ),
  ),
  members: fc.array(
    fc.tuple(padToken(stringToken), getArbitrary('value')).map((pair) => pair.join(':')),
    { maxLength: 3 },
  ),
}));

const validDocument = fc
  .tuple(
    fc.constantFrom('', '\ufeff', '\n'),
    members,
    createJsonStringArbitrary(fc.constant(FORMAT_MARKER)),
  )
  .map(([prefix, items, marker]) => Buffer.from(`${prefix}{${[...items, `"format":${marker}`]}}`));

const mutatedDocument = fc
  .tuple(
    validDocument,
    fc.nat(),
    fc.nat(2),
    fc.array(fc.constantFrom(...Buffer.from('"\\:,{}u\n'), 0xc3, 0), { maxLength: 2 }),
  )
  .map(([bytes, randomIndex, deleteCount, insertedBytes]) => {
    const values = [...bytes];
    values.splice(randomIndex % bytes.length, deleteCount, ...insertedBytes);
    return Buffer.from(values);
  });

test('agrees with JSON.parse on valid documents at every chunk size', async () => {
  const property = fc.asyncProperty(validDocument, async (bytes) => {
    const results = new Set();
    for (let chunkBytes = 1; chunkBytes <= bytes.length; chunkBytes += 1) {
      results.add(await readInChunks(bytes, chunkBytes));
    }
    expect([...results]).toEqual([readWithJsonParse(bytes)]);
    expect(results).not.toContain(INVALID);
  });
  await fc.assert(property, { seed: 1, numRuns: 80 });
});

test('agrees with JSON.parse on mutated documents', async () => {
  const property = fc.asyncProperty(
    mutatedDocument,
    fc.integer({ min: 2, max: 200 }),
    async (bytes, chunkBytes) => {
      const expectedResult = readWithJsonParse(bytes);
      expect(await readInChunks(bytes, 1)).toBe(expectedResult);
      expect(await readInChunks(bytes, chunkBytes)).toBe(expectedResult);
    },
  );
  await fc.assert(property, { seed: 2, numRuns: 600 });
});

describe('a file of 10 GB', () => {
  /** Reads a file that consists of `head` and then only `fillByte`. */
  async function readSyntheticFile(head, fillByte) {
    let readByteCount = 0;
    async function readBytes(offset, length) {
      readByteCount += length;
      const bytes = Buffer.alloc(length, fillByte);
      bytes.write(offset === 0 ? head : '');
      return bytes;
    }
    const backupReader = createBackupReader({ reader: { readBytes }, fileBytes: 10e9 });
    const { details } = await backupReader.readContent(ignoreChunk).catch((error) => error);
    return { reason: details.reason, readByteCount };
  }

  test.each([
    ['binary data', 'PK', 0xff, 'notJson', 100_000],
    ['a JSON array', '[{"notes":"', 'a', 'notJson', 100_000],
    ['an unrelated JSON object', '{"locations":"', 'a', 'markerMissing', 100_000],
    ['text', '{"notes":"', 'a', 'textTooLarge', MAX_TEXT_BYTES * 1.02],
  ])('of %s is refused early', async (_, head, fillByte, expectedReason, maxByteCount) => {
    const { reason, readByteCount } = await readSyntheticFile(head, fillByte);
    expect(reason).toBe(expectedReason);
    expect(readByteCount).toBeLessThan(maxByteCount);
  });
});
