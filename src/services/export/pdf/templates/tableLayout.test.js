import * as fc from 'fast-check';

import { fitColumns } from './columnWidths';
import { splitRow } from './longRows';
import { createCells } from './text';
import { sumValues } from '../../../../utils/collections';
import { estimateTextWidth } from '../../textMetrics';

const COLUMNS = [
  { name: 'quantity', heading: 'Quantity' },
  { name: 'description', heading: 'Task', isFlexible: true },
  { name: 'output', heading: 'Output', isFlexible: true, isOptional: true },
];
const TABLE_WIDTH = 52;

const textArbitrary = fc
  .array(fc.constantFrom('word ', 'End. ', '\n', '📷', '会议', 'W'.repeat(28), 'x'.repeat(400)), {
    maxLength: 300,
    size: 'max',
  })
  .map((parts) => parts.join(''));

test('an optional column that is empty throughout gives its width to the others', () => {
  const fitTable = (output) =>
    fitColumns(
      COLUMNS,
      [{ cells: createCells({ description: 'Sort letters', output }) }],
      TABLE_WIDTH,
    ).columns;
  const [, description, output] = fitTable('Sorted mail');

  expect(fitTable('')).toMatchObject([
    { name: 'quantity' },
    { width: expect.closeTo(description.width + output.width) },
  ]);
});

test('columns fill the table, and the segments of a row hold its text once, in whole code points', () => {
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (description, output) => {
      const cells = createCells({ quantity: '999,999,999,999,999', description, output });
      const { columns, fontScale } = fitColumns(COLUMNS, [{ cells }], TABLE_WIDTH);
      const texts = splitRow(cells, columns).flatMap((segment) =>
        segment[1].map(({ text }) => text),
      );

      expect(sumValues(columns, ({ width }) => width) * fontScale).toBeCloseTo(TABLE_WIDTH);
      expect(columns[0].width).toBeGreaterThan(estimateTextWidth(cells.quantity[0].text));
      expect(texts.join('').replace(/\s/g, '')).toBe(description.replace(/\s/g, ''));
      expect(texts.filter((text) => !text.isWellFormed() || text.length > 2000)).toEqual([]);
    }),
    { seed: 12, numRuns: 60 },
  );
});
