import {
  getLeftEdge,
  getRightEdge,
  getRowInterval,
  groupByOverlap,
  splitAtBoundaries,
  splitIntoRows,
} from './geometry';
import { estimateLinePitch, mergeRows, splitIntoPassages } from './paragraphs';
import { findColumns } from './sections';
import {
  hasLowercaseStart,
  isLabelAndValue,
  isListItem,
  isLongText,
  joinWrappedLines,
} from './textPatterns';
import { groupItems, sumValues } from '../../../utils/collections';

const MIN_TABLE_ROW_COUNT = 3;
const MIN_ALIGNED_CELL_FRACTION = 0.8;
const MIN_RUNNING_TEXT_FRACTION = 0.5;
const MIN_EQUAL_WIDTH_RATIO = 0.85;
const MIN_LINES_PER_PARAGRAPH = 3;
// This many cells of one row rarely all wrap.
const MIN_UNLABELED_CELL_COUNT = 3;
// In line heights. A row of an attendance list has room for a signature.
const MAX_TALL_ROW_PITCH = 8;
const MIN_SHARED_COLUMN_COUNT = 2;

/**
 * Returns the lines that start a table row. In a narrow column every line reaches the right edge
 * and can appear wrapped, so the other cells of its row decide.
 */
function findRowStarts(paragraphs, columnCount, lineHeight) {
  const cellStarts = new Set(paragraphs.map(([firstLine]) => firstLine));
  const rows = splitIntoRows(paragraphs.flat(), lineHeight).filter((row) => {
    const findLine = (index) => row.find(({ columnIndex }) => columnIndex === index);
    const hasAllOtherCells = row.length >= Math.max(columnCount - 1, MIN_UNLABELED_CELL_COUNT);
    const labelLine = findLine(0) ?? (hasAllOtherCells && findLine(1));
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
  const rowStarts = findRowStarts(paragraphs, columns.length, lineHeight);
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

/** Returns the columns of two adjacent sections if they are rows of one table, and otherwise null. */
function joinTables(upperColumns, lowerColumns, lineHeight) {
  const sections = [upperColumns, lowerColumns];
  const [upperCenters, lowerCenters] = sections.map((section) =>
    section.flat().map(({ centerY }) => centerY),
  );
  const columns = findColumns(sections.flat(2), lineHeight);
  const isSameTable =
    Math.min(...lowerCenters) - Math.max(...upperCenters) <= MAX_TALL_ROW_PITCH * lineHeight &&
    upperColumns.length + lowerColumns.length - columns.length >= MIN_SHARED_COLUMN_COUNT &&
    sections.every((section) => section.length > 1 && section.length <= columns.length) &&
    [...sections, columns].every((section) => isTable(section, lineHeight));
  return isSameTable ? columns : null;
}

/** Tall rows are separate `sections`, in which nothing shows that a cell is empty. */
export function joinTableSections(sections, lineHeight) {
  const joinedSections = [];
  for (const columns of sections) {
    const tableColumns =
      joinedSections.length > 0 && joinTables(joinedSections.at(-1), columns, lineHeight);
    if (tableColumns) {
      joinedSections.pop();
    }
    joinedSections.push(tableColumns || columns);
  }
  return joinedSections;
}

/** Each empty cell before the last filled one keeps its tab. */
function formatTableRow(row) {
  const cellsByColumn = groupItems(row, ([{ columnIndex }]) => columnIndex);
  return Array.from({ length: Math.max(...cellsByColumn.keys()) + 1 }, (_, columnIndex) =>
    (cellsByColumn.get(columnIndex) ?? []).map(joinWrappedLines).join('\n'),
  ).reduce((rowText, text) => `${rowText}${isLabelAndValue(rowText, text) ? ' ' : '\t'}${text}`);
}

export function formatTable(columns, lineHeight) {
  return splitIntoTableRows(columns, lineHeight).map(formatTableRow).join('\n');
}
