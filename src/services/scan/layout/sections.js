import {
  findMaximum,
  getLeftEdge,
  getRightEdge,
  splitAtBoundaries,
  splitIntoColumns,
  splitIntoRows,
} from './geometry';
import { MIN_CELL_GAP } from './paragraphs';
import { hasLowercaseStart, hasSentenceEnd, isMarkerOnly } from './textPatterns';

// In line heights. A larger distance between rows separates a header or a footer from the columns.
const MAX_ROW_PITCH = 3.8;
const MAX_WRAPPED_LINE_PITCH = 1.8;

const MIN_FULL_LINE_FRACTION = 0.75;

const getRowPitch = (upperRow, lowerRow) => lowerRow[0].centerY - upperRow.at(-1).centerY;

/** A column of bullets, item numbers or colons belongs to the column on its right. */
export function findColumns(lines, lineHeight) {
  return splitAtBoundaries(
    splitIntoColumns(lines, lineHeight),
    (_, group) => !group.at(-1).every(({ text }) => isMarkerOnly(text)),
  ).map((group) => group.flat());
}

/** Whether `row` ends the sentence of `upperRow`, as the last line of a chat message beside its time. */
function isSentenceContinuation(upperRow, row, lineHeight) {
  const line = findMaximum(row, ({ left }) => -left);
  return (
    upperRow?.length === 1 &&
    row.length === 2 &&
    hasLowercaseStart(line.text) &&
    !hasSentenceEnd(upperRow[0].text) &&
    upperRow[0].right - line.left > MIN_FULL_LINE_FRACTION * (getRightEdge(row) - line.left) &&
    getRowPitch(upperRow, row) < MAX_WRAPPED_LINE_PITCH * lineHeight
  );
}

/** Returns the number of consecutive rows from `startIndex` that share a gutter. */
function countRowsWithGutter(rows, startIndex, lineHeight) {
  let extents = [];
  let rowCount = 0;
  for (let index = startIndex; index < rows.length; index += 1) {
    extents = splitIntoColumns([...extents, ...rows[index]], lineHeight).map((lines) => ({
      left: getLeftEdge(lines),
      right: getRightEdge(lines),
    }));
    const hasGutter = extents.length > 1;
    rowCount = hasGutter ? index - startIndex + 1 : rowCount;
    // The first lines of two columns are separate rows if their baselines differ.
    const maxPitch = lineHeight * (hasGutter ? MAX_ROW_PITCH : Number(index === startIndex));
    if (index + 1 < rows.length && getRowPitch(rows[index], rows[index + 1]) > maxPitch) {
      break;
    }
  }
  return rowCount;
}

/** Ends `rows` before a line below the table, such as a total, that would merge its first columns. */
function trimSpanningRows(rows, lineHeight) {
  const splitRows = (rowCount) => splitIntoColumns(rows.slice(0, rowCount).flat(), lineHeight);
  const firstColumn = new Set(splitRows(rows.length)[0]);
  let rowCount =
    rows.map((row) => row.every((line) => firstColumn.has(line))).lastIndexOf(false) + 1;
  const columnCount = splitRows(rowCount).length;
  while (rowCount < rows.length && splitRows(rowCount + 1).length >= columnCount) {
    rowCount += 1;
  }
  return rows.slice(0, rowCount);
}

/** A narrow gap in a single row is a space between words, as in justified text. */
function hasDistinctColumns(columns, lineHeight) {
  const gutterWidths = columns
    .slice(1)
    .map((lines, index) => getLeftEdge(lines) - getRightEdge(columns[index]));
  return (
    columns.filter((lines) => lines.length > 1).length > 1 ||
    gutterWidths.some((width) => width >= MIN_CELL_GAP * lineHeight)
  );
}

/**
 * Splits `lines` into sections from top to bottom. A section is an array of columns, and a column
 * an array of lines. A title that crosses the gutter is a section with one column.
 */
export function splitIntoSections(lines, lineHeight) {
  const rows = splitIntoRows(lines, lineHeight);
  const sections = [];
  let rowIndex = 0;
  while (rowIndex < rows.length) {
    const rowCount = isSentenceContinuation(rows[rowIndex - 1], rows[rowIndex], lineHeight)
      ? 0
      : countRowsWithGutter(rows, rowIndex, lineHeight);
    const sectionRows = trimSpanningRows(rows.slice(rowIndex, rowIndex + rowCount), lineHeight);
    const columns = findColumns(sectionRows.flat(), lineHeight);
    if (hasDistinctColumns(columns, lineHeight)) {
      sections.push(columns);
      rowIndex += sectionRows.length;
    } else {
      if (sections.at(-1)?.length !== 1) {
        sections.push([[]]);
      }
      sections.at(-1)[0].push(...rows[rowIndex]);
      rowIndex += 1;
    }
  }
  return sections;
}
