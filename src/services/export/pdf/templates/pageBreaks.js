import { sumValues } from '../../../../utils/collections';

// Moving a taller row or group of rows to the next page whole would leave a large gap.
const MAX_ROW_LINE_COUNT = 10;
const MAX_CLOSING_LINE_COUNT = 25;
const MAX_CLOSING_BLOCK_COUNT = 3;
const CHARACTERS_PER_LINE = 28;

function estimateLineCount({ description, implementationPoints, output }) {
  const countWrappedLines = (text) =>
    sumValues(text.split('\n'), (line) => Math.ceil(line.length / CHARACTERS_PER_LINE));
  return Math.max(...[description, implementationPoints, output].map(countWrappedLines));
}

/** The row of a short block does not break across pages. */
export function isShortBlock(block) {
  return estimateLineCount(block) <= MAX_ROW_LINE_COUNT;
}

/** Returns how many final `blocks` move to a last page together, so that it is not nearly blank. */
export function countClosingBlocks(blocks) {
  const closingBlocks = blocks.slice(-MAX_CLOSING_BLOCK_COUNT);
  while (sumValues(closingBlocks, estimateLineCount) > MAX_CLOSING_LINE_COUNT) {
    closingBlocks.shift();
  }
  return closingBlocks.length;
}
