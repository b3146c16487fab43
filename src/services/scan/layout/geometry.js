// A line is `{ text, block, left, right, centerY, height }`, in deskewed pixels. Thresholds in this
// directory are multiples of `lineHeight`, the median height of the page's lines.
const ROW_TOLERANCE = 0.5;
const MIN_GUTTER_WIDTH = 0.6;

export const getLeftEdge = (lines) => Math.min(...lines.map(({ left }) => left));
export const getRightEdge = (lines) => Math.max(...lines.map(({ right }) => right));
export const getCharacterWidth = ({ left, right, text }) => (right - left) / text.length;

export function calculateQuantile(values, fraction) {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length * fraction)];
}

/** Returns the first of `items` with the largest `getValue(item)`. */
export function findMaximum(items, getValue) {
  return items.reduce((maximum, item) => (getValue(item) > getValue(maximum) ? item : maximum));
}

/** Groups the `items` whose `getInterval(item)`, a `[start, end]` pair, overlap transitively. */
export function groupByOverlap(items, getInterval) {
  const entries = items
    .map((item) => ({ item, interval: getInterval(item) }))
    .sort((first, second) => first.interval[0] - second.interval[0]);
  const groups = [];
  let groupEnd = -Infinity;
  for (const { item, interval } of entries) {
    if (interval[0] > groupEnd) {
      groups.push([]);
    }
    groups.at(-1).push(item);
    groupEnd = Math.max(groupEnd, interval[1]);
  }
  return groups;
}

/** Splits `items` before each item for which `isBoundary(item, currentGroup)` is true. */
export function splitAtBoundaries(items, isBoundary) {
  const groups = [];
  for (const item of items) {
    if (groups.length === 0 || isBoundary(item, groups.at(-1))) {
      groups.push([]);
    }
    groups.at(-1).push(item);
  }
  return groups;
}

/** Returns the vertical interval of `lines`, which are sorted from top to bottom. */
export function getRowInterval(lines, lineHeight) {
  return [lines[0].centerY, lines.at(-1).centerY + ROW_TOLERANCE * lineHeight];
}

/** Groups the lines that are side by side, from top to bottom. */
export function splitIntoRows(lines, lineHeight) {
  return groupByOverlap(lines, (line) => getRowInterval([line], lineHeight));
}

/** Splits `lines` from left to right at each gutter, a vertical gap that no line crosses. */
export function splitIntoColumns(lines, lineHeight) {
  return groupByOverlap(lines, ({ left, right }) => [left, right + MIN_GUTTER_WIDTH * lineHeight]);
}
