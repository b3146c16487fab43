import * as fc from 'fast-check';

import { markDifferingLines } from './lineDifferences';

test('marks a changed line whose text also occurs elsewhere', () => {
  const lines = ['absent', 'present', 'Citra', 'present', 'end'];
  const otherLines = ['absent', 'present', 'Citra', 'absent', 'end'];

  expect(markDifferingLines(lines, otherLines)).toEqual([false, false, false, true, false]);
});

test('two versions have a marked line exactly if they differ', () => {
  const lines = fc.array(fc.constantFrom('a', 'b', 'c'), { maxLength: 5 });
  fc.assert(
    fc.property(lines, lines, (first, second) => {
      const marks = [...markDifferingLines(first, second), ...markDifferingLines(second, first)];
      expect(marks.includes(true)).toBe(first.join() !== second.join());
    }),
    { seed: 10, numRuns: 500 },
  );
});
