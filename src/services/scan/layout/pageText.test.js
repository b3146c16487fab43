import * as fc from 'fast-check';

import { assemblePageText } from './pageText';
import {
  createColumnPage,
  createFormPage,
  createProsePage,
  createTablePage,
} from '../../../../testing/fixtures/samplePages';
import {
  createRecognition,
  generateParagraph,
  getBottomEdge,
  layOutColumn,
  layOutTable,
  layOutText,
} from '../../../../testing/fixtures/textLayouts';

const LEFT_COLUMN = { x: 50, y: 100, width: 235 };
const RIGHT_COLUMN = { ...LEFT_COLUMN, x: 310 };

const assembleText = (blocks, options) => assemblePageText(createRecognition(blocks, options));

describe.each([
  ['one column', createProsePage],
  ['two columns between a title and a footer', createColumnPage],
  ['three columns', (options) => createColumnPage({ ...options, columnCount: 3 })],
  ['a form', createFormPage],
  ['a table', createTablePage],
  ['a table with centered cells', (options) => createTablePage({ ...options, isCentered: true })],
])('%s', (_, createPage) => {
  test('is in reading order when the recognizer returns the last block first', () => {
    const { blocks, expectedText } = createPage();
    expect(assembleText([...blocks].reverse())).toBe(expectedText);
  });

  test('gives the same text for any block order and any skew up to 6°', () => {
    const pages = fc.integer({ min: 1, max: 1000 }).chain((seed) => {
      const { blocks, expectedText } = createPage({ seed });
      return fc.record({
        blocks: fc.shuffledSubarray(blocks, { minLength: blocks.length }),
        expectedText: fc.constant(expectedText),
        skewDegrees: fc.integer({ min: -60, max: 60 }).map((tenths) => tenths / 10),
        hasCornerPoints: fc.boolean(),
      });
    });
    fc.assert(
      fc.property(pages, ({ blocks, expectedText, ...options }) => {
        expect(assembleText(blocks, options)).toBe(expectedText);
      }),
      { seed: 20261014, numRuns: 20 },
    );
  });
});

describe('columns', () => {
  const [first, second, third] = [1, 2, 3].map((seed) => generateParagraph(seed, 40));

  test.each([0, 3, 6.5, -6.5])('are read down when the right one is %d pt lower', (offset) => {
    const blocks = [
      ...layOutColumn([first, second, third], LEFT_COLUMN),
      ...layOutColumn([first, second, third], { ...RIGHT_COLUMN, y: 100 + offset }),
    ];
    expect(assembleText(blocks)).toBe([first, second, third, first, second, third].join('\n\n'));
  });

  test('keep a date above the right column first and a page number below the left one last', () => {
    const blocks = [
      layOutText('14 October 2026', { x: 470, y: 80 }),
      layOutText(first, LEFT_COLUMN),
      layOutText(second, RIGHT_COLUMN),
      layOutText('Page 3', { y: 800 }),
    ];
    expect(assembleText(blocks)).toBe(['14 October 2026', first, second, 'Page 3'].join('\n\n'));
  });

  test('restart below a full-width paragraph', () => {
    const upperBlocks = [layOutText(first, LEFT_COLUMN), layOutText(second, RIGHT_COLUMN)];
    const middleBlock = layOutText(third, { y: getBottomEdge(upperBlocks) + 8 });
    const y = getBottomEdge([middleBlock]) + 8;
    const lowerBlocks = [
      layOutText(second, { ...LEFT_COLUMN, y }),
      layOutText(first, { ...RIGHT_COLUMN, y }),
    ];
    expect(assembleText([...lowerBlocks, middleBlock, ...upperBlocks])).toBe(
      [first, second, third, second, first].join('\n\n'),
    );
  });

  test.each(['and', 'Friday'])('continue a sentence with %j in the next column', (word) => {
    const [start, end] = [first.slice(0, -1), `${word} ${second}`];
    const blocks = [layOutText(start, LEFT_COLUMN), layOutText(end, RIGHT_COLUMN)];
    expect(assembleText(blocks)).toBe(`${start} ${end}`);
  });

  test('of list items are read down', () => {
    const blocks = [
      ...layOutColumn(['1. Opening', '2. Budget', '3. Exams'], LEFT_COLUMN),
      ...layOutColumn(['4. Library', '5. Sports', '6. Closing'], RIGHT_COLUMN),
    ];
    expect(assembleText(blocks)).toBe(
      '1. Opening\n2. Budget\n3. Exams\n\n4. Library\n5. Sports\n6. Closing',
    );
  });
});

describe('tables', () => {
  const assembleTable = (rows, options) => assembleText(layOutTable(rows, { y: 100, ...options }));
  const formatRows = (rows) => rows.map((row) => row.join('\t')).join('\n');

  test('are read across when the recognizer returns a block per column', () => {
    const blocks = [
      layOutColumn(['Name:', 'Work unit:', 'Date:'], { ...LEFT_COLUMN, gap: 0 }).flat(),
      layOutColumn(['Budi Santoso', 'Finance', '3 March'], { ...RIGHT_COLUMN, gap: 0 }).flat(),
    ];
    expect(assembleText(blocks)).toBe('Name: Budi Santoso\nWork unit: Finance\nDate: 3 March');
  });

  test('split a recognized line that spans several cells', () => {
    const { blocks, expectedText } = createTablePage();
    const recognition = createRecognition(blocks);
    const [time, activity] = recognition.blocks.slice(5);
    const elements = [time.lines.pop(), activity.lines[0]];
    activity.lines[0] = { text: elements.map(({ text }) => text).join(' '), elements };
    const otherBlocks = recognition.blocks.filter((block) => block !== time);
    expect(assemblePageText({ blocks: otherBlocks })).toBe(expectedText);
  });

  test('end before a line that spans their first columns', () => {
    const rows = [
      ['1', '08:00', 'Staff meeting'],
      ['2', '10:00', 'Marked homework'],
    ];
    const cells = layOutTable(rows, { y: 100, columnWidths: [30, 80, 200] });
    const total = layOutText('Total: six hours', { y: getBottomEdge(cells) + 5 });
    expect(assembleText([...cells, total])).toBe(`${formatRows(rows)}\n\nTotal: six hours`);
  });

  test('keep sentences whole beside a column of short lines', () => {
    const [names, paragraph] = [['Ahmad', 'Rina', 'Dewi'], generateParagraph(1, 40)];
    const blocks = [
      layOutColumn(names, { y: 100, gap: 0 }).flat(),
      layOutText(paragraph, { x: 180, y: 100, width: 360 }),
    ];
    expect(assembleText(blocks)).toBe(`${names.join('\n')}\t${paragraph}`);
  });

  test.each(['Prepared', 'prepared'])(
    'keep long cells that start with %j in their rows',
    (verb) => {
      const labels = ['Monday', 'Tuesday', 'Friday'];
      const values = [7, 8, 9].map(
        (grade) => `${verb} the lesson plans and the assessment sheets for grade ${grade}`,
      );
      const blocks = [
        layOutColumn(labels, { y: 100 }).flat(),
        layOutColumn(values, { x: 150, y: 100 }).flat(),
      ];
      expect(assembleText(blocks)).toBe(
        formatRows(labels.map((label, index) => [label, values[index]])),
      );
    },
  );

  test.each([0, 5, 35])('keep the position of any empty cell with a row gap of %d', (gap) => {
    const fullRows = [
      ['No', 'Name', 'Morning', 'Afternoon'],
      ['1.', 'Budi Santoso', 'present', 'sick'],
      ['2.', 'Siti Rahmawati', 'leave', 'present'],
      ['3.', 'Dewi Lestari', 'present', 'present'],
    ];
    // Without its heading, the first column is list numbering, which joins the second in every row.
    for (let cellIndex = 1; cellIndex < 16; cellIndex += 1) {
      const rows = fullRows.map((row, rowIndex) =>
        row.map((text, index) => (rowIndex * 4 + index === cellIndex ? '' : text)),
      );
      expect(assembleTable(rows, { columnWidths: [45, 130, 80, 80], gap })).toBe(
        formatRows(rows).replace(/\t$/m, ''),
      );
    }
  });

  test('join a label to its value across a column of colons', () => {
    const rows = [
      ['Nama', ':', 'Budi Santoso'],
      ['Unit kerja', ':', 'Keuangan'],
    ];
    expect(assembleTable(rows, { columnWidths: [120, 20, 300] })).toBe(
      'Nama : Budi Santoso\nUnit kerja : Keuangan',
    );
  });

  test('keep lowercase cells in their rows without any row spacing', () => {
    const rows = [
      ['Task', 'Status'],
      ['Budget', 'in progress'],
      ['Archive', 'not started'],
      ['Survey', 'in progress'],
    ];
    expect(assembleTable(rows, { columnWidths: [120, 120], gap: 0 })).toBe(formatRows(rows));
  });

  test.each([[[165, 165, 165]], [[150, 345]]])('keep rows of wrapped cells %j wide', (widths) => {
    const rows = [10, 20, 30, 40].map((seed) =>
      widths.map((width, index) => generateParagraph(seed + index, Math.round(width / 22))),
    );
    expect(assembleTable(rows, { columnWidths: widths })).toBe(formatRows(rows));
  });
});

describe('incomplete geometry', () => {
  const removeLineFrames = (block) => ({
    ...block,
    lines: block.lines.map(({ text }) => ({ text })),
  });

  test('orders lines without frames by the frame of their block', () => {
    const { blocks, expectedText } = createColumnPage();
    const recognizedBlocks = createRecognition(blocks).blocks.map(removeLineFrames).reverse();
    expect(assemblePageText({ blocks: recognizedBlocks })).toBe(expectedText);
  });

  test('appends vertical blocks and blocks without a frame in their original order', () => {
    const { blocks, expectedText } = createProsePage();
    const recognizedBlocks = [
      { text: 'Received\n3 March', lines: [] },
      { text: 'Archive copy', frame: { left: 20, top: 300, width: 30, height: 200 }, lines: [] },
      ...createRecognition(blocks).blocks,
    ];
    expect(assemblePageText({ blocks: recognizedBlocks })).toBe(
      `${expectedText}\n\nReceived\n3 March\n\nArchive copy`,
    );
  });

  test.each([[[]], [[{ text: ' \n', lines: [{ text: ' ' }] }]]])('%j has no text', (blocks) => {
    expect(assemblePageText({ blocks })).toBe('');
  });

  test('any frames give every line exactly once', () => {
    const frames = fc.option(
      fc.record({
        left: fc.integer({ min: -50, max: 2000 }),
        top: fc.integer({ min: -50, max: 600 }),
        width: fc.nat(900),
        height: fc.nat(90),
      }),
      { nil: undefined, freq: 20 },
    );
    const prefixes = fc.constantFrom('', 'A ', '1. ', ': ', 'a line that is long enough to wrap ');
    const lines = fc.array(fc.record({ prefix: prefixes, frame: frames }), { minLength: 1 });
    fc.assert(
      fc.property(fc.array(fc.record({ frame: frames, lines })), (shapes) => {
        const blocks = shapes.map((shape, blockIndex) => ({
          frame: shape.frame,
          lines: shape.lines.map(({ prefix, frame }, lineIndex) => ({
            text: `${prefix}b${blockIndex}l${lineIndex}`,
            frame,
          })),
        }));
        const listWords = (text) => (text.match(/\S+/g) ?? []).sort();
        const inputText = blocks.flatMap((block) => block.lines.map(({ text }) => text)).join(' ');
        expect(listWords(assemblePageText({ blocks }))).toEqual(listWords(inputText));
      }),
      { seed: 20261014, numRuns: 150 },
    );
  });
});
