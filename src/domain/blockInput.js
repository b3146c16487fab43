import { BLOCK_FIELDS } from './blockFields';
import { validateBlock } from './blocks';
import { validateTextLength } from './limits';
import { END_OF_DAY } from './time';
import { mapValues, omitUndefined } from '../utils/collections';
import { removeNulCharacters } from '../utils/text';

// A block input holds the Block editor's text, one string per entry of BLOCK_FIELDS.
export const EMPTY_BLOCK_INPUT = mapValues(BLOCK_FIELDS, () => '');

/** Returns the input of a new block, which starts where the latest of `blocks` ends. */
export function createEmptyBlockInput(blocks, firstStartTime = '') {
  const startTime =
    blocks
      .map((block) => block.endTime)
      .sort()
      .at(-1) ?? firstStartTime;
  return { ...EMPTY_BLOCK_INPUT, startTime: startTime === END_OF_DAY ? '' : startTime };
}

export function convertBlockToInput(block, decimalSeparator) {
  return mapValues(BLOCK_FIELDS, ({ formatInput }, fieldName) =>
    formatInput ? formatInput(block[fieldName], decimalSeparator) : (block[fieldName] ?? ''),
  );
}

/**
 * Converts `input` to a block's stored `content`, and reports every validation error. `stored` is
 * the `{ block, input }` that the editor opened. Unchanged text keeps its stored value, so the
 * editor saves whatever a restore accepts.
 */
export function parseBlockInput(input, stored) {
  const results = mapValues(BLOCK_FIELDS, ({ parseInput, maxLength = Infinity }, fieldName) => {
    const text = removeNulCharacters(input[fieldName]);
    const storedText = stored?.input[fieldName];
    const result = parseInput(text, input);
    return result.validationError && text === storedText
      ? { value: stored.block[fieldName] }
      : { validationError: validateTextLength(text, maxLength, storedText), ...result };
  });
  const content = mapValues(results, ({ value }) => value);
  const inputErrors = omitUndefined(mapValues(results, (result) => result.validationError));
  return { content, validationErrors: { ...validateBlock(content), ...inputErrors } };
}
