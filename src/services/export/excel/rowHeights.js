import { splitIntoChunks, sumValues } from '../../../utils/collections';
import { estimateTextWidth } from '../textMetrics';

export const FONT_SIZE = 10;
// A column's width is a number of digits, and this is the width of one in em.
const DIGIT_WIDTH = 0.556;
const LINE_SPACING = 1.3;
const ROW_PADDING_POINTS = 3;
// A row can be at most 409 points high.
const MAX_LINE_COUNT = 30;
const MAX_ROW_HEIGHT_POINTS = 409;

/** Returns the width of the longest line of `text`, in the unit of column widths. */
export const estimateColumnWidth = (text) =>
  text
    .split('\n')
    .reduce((width, line) => Math.max(width, estimateTextWidth(line) / DIGIT_WIDTH), 0);

/** Returns the estimated lines of `text` in a column. Joined, they are `text`. */
function wrapText(text, columnWidth) {
  const characterWidth = estimateTextWidth(text) / text.length / DIGIT_WIDTH;
  const maxLength = Math.max(2, Math.floor(columnWidth / characterWidth));
  const lines = [];
  for (let start = 0; start < text.length; start += lines.at(-1).length) {
    const head = text.slice(start, start + maxLength + 1);
    const wordEnd = head.length > maxLength && head.lastIndexOf(' ') + 1;
    const length = head.indexOf('\n') + 1 || wordEnd || maxLength;
    lines.push(head.slice(0, length).replace(/(.)[\ud800-\udbff]$/, '$1'));
  }
  return lines;
}

/** Splits `text` into parts that one row can show in full. Nearly always there is one. */
export function splitIntoRowTexts(text, columnWidth) {
  return splitIntoChunks(wrapText(text, columnWidth), MAX_LINE_COUNT).map((lines) =>
    lines.join(''),
  );
}

/** Gives each row the height of its tallest text, because not every spreadsheet app fits it. */
export function fitRowHeights(rows, columnWidths) {
  const calculateHeight = (cell, columnIndex) => {
    const { value, wrap, columnSpan = 1, fontSize = FONT_SIZE } = cell ?? {};
    const width = sumValues(columnWidths.slice(columnIndex, columnIndex + columnSpan), Number);
    return (
      (wrap ? wrapText(value, (width * FONT_SIZE) / fontSize).length : 1) * fontSize * LINE_SPACING
    );
  };
  return rows.map((row) => {
    const height = Math.ceil(Math.max(FONT_SIZE, ...row.map(calculateHeight))) + ROW_PADDING_POINTS;
    return [{ height: Math.min(height, MAX_ROW_HEIGHT_POINTS), ...row[0] }, ...row.slice(1)];
  });
}
