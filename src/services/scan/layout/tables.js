import {
  getLeftEdge,
  getRightEdge,
  getRowInterval,
  groupByOverlap,
  splitAtBoundaries,
  splitIntoRows,
} from './geometry';
import { estimateLinePitch, mergeRows, splitIntoPassages } from './paragraphs';
import {
  hasLowercaseStart,
  isListItem,
  isLongText,
  joinCellTexts,
  joinWrappedLines,
} from './textPatterns';
import { groupItems, sumValues } from '../../../utils/collections';

const MIN_TABLE_ROW_COUNT = 3;
const MIN_ALIGNED_CELL_FRACTION = 0.8;
const MIN_RUNNING_TEXT_FRACTION = 0.5;
const MIN_EQUAL_WIDTH_RATIO = 0.85;
const MIN_LINES_PER_PARAGRAPH = 3;

/**
 * Returns the lines that start a table row. In a narrow column every line reaches the right edge
 * and can appear wrapped, so the other cells of its row decide.
 */
function findRowStarts(paragraphs, lineHeight) {
  const cellStarts = new Set(paragraphs.map(([firstLine]) => firstLine));
  const rows = splitIntoRows(paragraphs.flat(), lineHeight).filter((row) => {
    const labelLine = row.find(({ columnIndex }) => columnIndex === 0);
    const startCount = row.filter((line) => cellStarts.has(line) && !isListItem(line.text)).length;
    return labelLine && (cellStarts.has(labelLine) || startCount >= row.length / 2);
  });
  return new Set(rows.flat());
}

function isSameSentence([firstLine], line) {
  return (
    isLongText(firstLine.text) && !hasLowercaseStart(firstLine.text) && hasLowercaseStart(line.text)
  );
}

/** Returns the rows of a table. A row is an array of cells, and a cell an array of lines. */
function splitIntoTableRows(columns, lineHeight) {
  const mergedColumns = columns.map((lines, columnIndex) =>
    mergeRows(lines, lineHeight).map((line) => ({ ...line, columnIndex })),
  );
  const linePitch = estimateLinePitch(mergedColumns, lineHeight);
  const paragraphs = mergedColumns.flatMap((lines) =>
    splitIntoPassages(lines, { lineHeight, linePitch, minWrappedLength: 0 }).flat(),
  );
  const rowStarts = findRowStarts(paragraphs, lineHeight);
  // A vertically centered label is beside a middle line, so one row start does not split a cell.
  const isNextCell = (line, cell) =>
    rowStarts.has(line) &&
    cell.some((cellLine) => rowStarts.has(cellLine)) &&
    !isSameSentence(cell, line);
  const cells = paragraphs.flatMap((lines) => splitAtBoundaries(lines, isNextCell));
  return groupByOverlap(cells, (cell) => getRowInterval(cell, lineHeight));
}

function isRunningText(paragraphs) {
  const runningLineCount = sumValues(paragraphs, (lines) =>
    lines.length > 1 || isListItem(lines[0].text) ? lines.length : 0,
  );
  return runningLineCount >= MIN_RUNNING_TEXT_FRACTION * paragraphs.flat().length;
}

/** Whether nearly every cell of the first column has a row of its own, shared with other columns. */
function hasAlignedCells(columns, lineHeight) {
  const rows = splitIntoTableRows(columns, lineHeight);
  const isLabel = ([{ columnIndex }]) => columnIndex === 0;
  const sharedRowCount = rows.filter((row) => row.some(isLabel) && !row.every(isLabel)).length;
  const labelCount = rows.flat().filter(isLabel).length;
  return sharedRowCount >= Math.max(MIN_TABLE_ROW_COUNT, MIN_ALIGNED_CELL_FRACTION * labelCount);
}

/** Whether `columns` are read across, as a table or a form, instead of one after the other. */
export function isTable(columns, lineHeight) {
  const columnParagraphs = columns.map((lines) =>
    splitIntoPassages(mergeRows(lines, lineHeight), { lineHeight }).flat(),
  );
  if (!columnParagraphs.every(isRunningText)) {
    return true;
  }
  const widths = columns.map((lines) => getRightEdge(lines) - getLeftEdge(lines));
  const hasEqualWidths = Math.min(...widths) >= MIN_EQUAL_WIDTH_RATIO * Math.max(...widths);
  const paragraphs = columnParagraphs.flat();
  const hasLongParagraphs = paragraphs.flat().length >= MIN_LINES_PER_PARAGRAPH * paragraphs.length;
  const hasOnlyLists = columnParagraphs.every((column) =>
    column.slice(1).every(([{ text }]) => isListItem(text)),
  );
  const isPageLayout = hasOnlyLists || (hasEqualWidths && hasLongParagraphs);
  return !isPageLayout && hasAlignedCells(columns, lineHeight);
}

function formatTableRow(row) {
  return [...groupItems(row, ([{ columnIndex }]) => columnIndex)]
    .sort(([firstIndex], [secondIndex]) => firstIndex - secondIndex)
    .map(([, cells]) => cells.map(joinWrappedLines).join('\n'))
    .reduce(joinCellTexts);
}

export function formatTable(columns, lineHeight) {
  return splitIntoTableRows(columns, lineHeight).map(formatTableRow).join('\n');
}
