import { MAX_BLOCK_TEXT_LENGTH, MAX_LINE_LENGTH } from './limits';
import { formatQuantityInput, parseQuantityInput } from './quantity';
import { parseTimeRangeInput, splitTimeRangeInput } from './timeInput';
import { mapValues, omitUndefined } from '../utils/collections';
import { isBlank } from '../utils/text';

const defineTimeField = (fieldName) => ({
  valueType: 'string',
  parseInput: (text, input) => ({
    value: parseTimeRangeInput(input)[fieldName],
    validationError: isBlank(splitTimeRangeInput(input)[fieldName])
      ? { code: `${fieldName}Required` }
      : undefined,
  }),
});

const defineTextField = (maxLength, emptyValue) => ({
  valueType: 'string',
  emptyValue,
  maxLength,
  isSearchable: true,
  parseInput: (text) => ({ value: text.trim() || (emptyValue === null ? null : '') }),
});

/**
 * The fields of a WorkBlock that the user enters. The editor holds each as text, which
 * `parseInput(text, input)` converts to `{ value, validationError }`; `formatInput` is the inverse
 * for a value that is not text. A field without an `emptyValue` is required.
 */
export const BLOCK_FIELDS = {
  startTime: defineTimeField('startTime'),
  endTime: defineTimeField('endTime'),
  description: defineTextField(MAX_BLOCK_TEXT_LENGTH),
  implementationPoints: defineTextField(MAX_BLOCK_TEXT_LENGTH, ''),
  output: defineTextField(MAX_BLOCK_TEXT_LENGTH, ''),
  outputQty: {
    valueType: 'number',
    emptyValue: null,
    formatInput: formatQuantityInput,
    parseInput(text) {
      const { quantity, validationError } = parseQuantityInput(text);
      return { value: quantity, validationError };
    },
  },
  outputUnit: defineTextField(MAX_LINE_LENGTH, null),
  categoryId: {
    valueType: 'string',
    emptyValue: null,
    parseInput: (id) => ({ value: id || null }),
  },
};

export const BLOCK_CONTENT_FIELDS = Object.keys(BLOCK_FIELDS);

/** The value of each optional field when it is left empty. */
export const EMPTY_BLOCK_CONTENT = omitUndefined(
  mapValues(BLOCK_FIELDS, (field) => field.emptyValue),
);

export const SEARCHABLE_BLOCK_FIELDS = BLOCK_CONTENT_FIELDS.filter(
  (name) => BLOCK_FIELDS[name].isSearchable,
);

export const listSearchableTexts = (block) =>
  SEARCHABLE_BLOCK_FIELDS.map((name) => block[name] ?? '');
