import { createEmptyBlockInput, parseBlockInput } from './blockInput';
import { calculateTotalMinutes, findOverlappingBlocks, getTaskKey } from './blocks';
import { MAX_BLOCK_TEXT_LENGTH } from './limits';
import { applyTaskSuggestion } from './taskSuggestion';
import { createBlockContent } from '../../testing/fixtures/records';

const createRange = (startTime, endTime) => ({ startTime, endTime });
const createInput = (overrides) => ({ ...createEmptyBlockInput([]), ...overrides });
const parseRange = (startTime, endTime) =>
  parseBlockInput(createInput({ startTime, endTime, description: 'Night duty' }));

describe('parseBlockInput', () => {
  test('a block from 22:00 to 00:00 lasts two hours', () => {
    const { content, validationErrors } = parseRange('22:00', '00:00');

    expect(validationErrors).toEqual({});
    expect(content.endTime).toBe('24:00');
    expect(calculateTotalMinutes([content])).toBe(120);
  });

  test('suggests 13:00 for an end typed as 01:00 after 10:30', () => {
    expect(parseRange('10:30', '01:00').validationErrors).toEqual({
      endTime: { code: 'endInAfternoon', details: { time: '13:00' } },
    });
  });

  test.each([
    ['19:00', '07:00', 'endAfterMidnight'],
    ['10:00', '09:00', 'endNotAfterStart'],
    ['10:00', '10:00', 'endNotAfterStart'],
    ['00:00', '00:00', 'endNotAfterStart'],
    ['10:00', '10:75', 'timeInvalid'],
  ])('refuses %s to %s as %s', (startTime, endTime, code) => {
    expect(parseRange(startTime, endTime).validationErrors).toEqual({ endTime: { code } });
  });

  test('refuses text beyond its limit without truncating it, unless it was stored that long', () => {
    const output = 'a'.repeat(MAX_BLOCK_TEXT_LENGTH + 2);
    const input = createInput({ startTime: '8-9', description: 'Scanned', output });

    expect(parseBlockInput(input)).toMatchObject({
      content: { output },
      validationErrors: { output: { code: 'textTooLong', details: { count: 2 } } },
    });
    expect(
      parseBlockInput(input, { input: { ...input, output: `${output}a` } }).validationErrors,
    ).toEqual({});
  });

  test('reports every error together, and counts the description after trimming', () => {
    const input = createInput({ endTime: 'x', description: '  Mail  ', outputQty: '-1' });

    expect(parseBlockInput(input).validationErrors).toEqual({
      startTime: { code: 'startTimeRequired' },
      endTime: { code: 'timeInvalid' },
      description: { code: 'descriptionTooShort' },
      outputQty: { code: 'quantityNegative' },
    });
  });
});

test('overlapping blocks count in full, and adjacent blocks do not overlap', () => {
  const blocks = [
    createRange('08:00', '10:00'),
    createRange('09:00', '11:00'),
    createRange('11:00', '12:00'),
  ];

  expect(calculateTotalMinutes(blocks)).toBe(300);
  expect(findOverlappingBlocks(blocks)).toEqual(blocks.slice(0, 2));
});

test.each([
  [[], ''],
  [[createRange('08:00', '12:00'), createRange('09:00', '10:00')], '12:00'],
  [[createRange('22:00', '24:00')], ''],
])('a new block after %j starts at %j', (blocks, expectedStart) => {
  expect(createEmptyBlockInput(blocks).startTime).toBe(expectedStart);
});

describe('applyTaskSuggestion', () => {
  const suggestedBlock = createBlockContent({
    implementationPoints: 'Stamp each letter',
    output: 'Letters filed',
    outputQty: 1.5,
    outputUnit: 'boxes',
    categoryId: 'archive',
  });

  test('fills the empty fields, and keeps the earlier duration after a typed start', () => {
    const input = createInput({ startTime: '13', description: 'sort' });

    expect(applyTaskSuggestion(input, suggestedBlock, ',')).toEqual({
      ...suggestedBlock,
      startTime: '13',
      endTime: '15:30',
      outputQty: '1,5',
    });
  });

  test('never overwrites input', () => {
    const typedFields = {
      startTime: '',
      endTime: '09:00',
      implementationPoints: 'Mine',
      output: 'Mine',
      outputQty: '0',
      outputUnit: 'mine',
    };

    expect(applyTaskSuggestion(createInput(typedFields), suggestedBlock, '.')).toMatchObject(
      typedFields,
    );
  });
});

test('a task key ignores punctuation, except between digits', () => {
  const [range, ...otherKeys] = ['Bab 1-2', 'bab 1–2.', 'Bab 12'].map((description) =>
    getTaskKey({ description }),
  );

  expect(otherKeys.map((key) => key === range)).toEqual([true, false]);
});
