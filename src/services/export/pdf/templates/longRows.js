import { sumValues } from '../../../../utils/collections';
import { estimateTextWidth } from '../../textMetrics';

// A row of up to this many estimated lines stays whole. A taller one is printed as several segments
// without rules between them, so that a page can end after any segment.
const MAX_ROW_LINE_COUNT = 18;
const SEGMENT_LINE_COUNT = 8;

/** Returns the length of the first part of `text`: whole sentences, or else whole words. */
function findSplitIndex(text, maxLength) {
  const head = text.slice(0, maxLength);
  const sentenceEnd = Math.max(
    ...['. ', '? ', '! ', '; ', '。'].map((end) => head.lastIndexOf(end)),
  );
  const breakIndex = [sentenceEnd, head.lastIndexOf(' ')].find((index) => index > maxLength / 4);
  return breakIndex ? breakIndex + 1 : head.replace(/[\ud800-\udbff]$/, '').length;
}

function splitParagraph({ text, className }, lineCount) {
  const maxLength = Math.floor((text.length * MAX_ROW_LINE_COUNT) / lineCount);
  const parts = [];
  for (let rest = text; rest !== '';) {
    const length = rest.length > maxLength ? findSplitIndex(rest, maxLength) : rest.length;
    const isContinuedPoint = className === 'point' && parts.length > 0;
    parts.push({
      text: rest.slice(0, length).trim(),
      className: isContinuedPoint ? 'indented' : className,
    });
    rest = rest.slice(length);
  }
  return parts;
}

function splitCell(paragraphs, columnWidth) {
  const countLines = ({ text }) => Math.ceil(estimateTextWidth(text) / (columnWidth - 1));
  if (sumValues(paragraphs, countLines) <= MAX_ROW_LINE_COUNT) {
    return [paragraphs];
  }
  const segments = [];
  let lineCount = Infinity;
  for (const part of paragraphs.flatMap((item) => splitParagraph(item, countLines(item)))) {
    lineCount += countLines(part);
    if (lineCount > SEGMENT_LINE_COUNT) {
      segments.push([]);
      lineCount = countLines(part);
    }
    segments.at(-1).push(part);
  }
  return segments;
}

/** Returns the segments of a row, each with one array of paragraphs per column. */
export function splitRow(cells, columns) {
  const segmentsByColumn = columns.map(({ name, width, isFlexible }) =>
    isFlexible ? splitCell(cells[name] ?? [], width) : [cells[name] ?? []],
  );
  const segmentCount = Math.max(...segmentsByColumn.map(({ length }) => length));
  return Array.from({ length: segmentCount }, (_, segmentIndex) =>
    segmentsByColumn.map((segments) => segments[segmentIndex] ?? []),
  );
}
