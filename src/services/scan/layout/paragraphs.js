import {
  calculateQuantile,
  getCharacterWidth,
  getRightEdge,
  splitAtBoundaries,
  splitIntoRows,
} from './geometry';
import {
  hasLabelPrefix,
  hasLowercaseStart,
  hasSentenceEnd,
  hasTrailingHyphen,
  isListItem,
  isLongText,
  joinCellTexts,
  joinWrappedLines,
} from './textPatterns';

// In line heights.
export const MIN_CELL_GAP = 2;
const MAX_LINE_PITCH = 2.8;
const MIN_INDENT = 0.6;
// Relative to the line pitch, and to the size of the adjacent line.
const PARAGRAPH_PITCH_RATIO = 1.3;
const HEADING_SIZE_RATIO = 1.2;
// In characters.
const MIN_WRAPPED_LENGTH = 20;
const WORD_WIDTH_TOLERANCE = 3;

/** Returns one line per row of `lines`, from top to bottom. */
export function mergeRows(lines, lineHeight) {
  return splitIntoRows(lines, lineHeight).map((row) =>
    row
      .sort((first, second) => first.left - second.left)
      .reduce((merged, line) => ({
        ...line,
        left: merged.left,
        right: Math.max(merged.right, line.right),
        text:
          line.left - merged.right < MIN_CELL_GAP * lineHeight
            ? `${merged.text} ${line.text}`
            : joinCellTexts(merged.text, line.text),
      })),
  );
}

/** Returns the vertical distance between the lines of one paragraph in `columns`. */
export function estimateLinePitch(columns, lineHeight) {
  const pitches = columns.flatMap((lines) =>
    lines.slice(1).map((line, index) => line.centerY - lines[index].centerY),
  );
  const maxPitch = (MAX_LINE_PITCH * lineHeight) / PARAGRAPH_PITCH_RATIO;
  return Math.min(calculateQuantile(pitches, 0.25) ?? maxPitch, maxPitch);
}

/** Descenders change only the height and capitals only the width, so both must differ. */
function hasLargerFont(line, otherLine) {
  return (
    line.height > HEADING_SIZE_RATIO * otherLine.height &&
    getCharacterWidth(line) > HEADING_SIZE_RATIO * getCharacterWidth(otherLine)
  );
}

/** Whether the first word of `line` would have overflowed `previousLine`. */
function canBeWrapped(previousLine, line, { rightEdge, minWrappedLength }) {
  const wordLength = line.text.split(' ', 1)[0].length;
  const wordWidth = (wordLength + WORD_WIDTH_TOLERANCE) * getCharacterWidth(previousLine);
  return (
    previousLine.right + wordWidth > rightEdge &&
    previousLine.text.length + wordLength >= minWrappedLength &&
    !isListItem(line.text) &&
    !previousLine.text.includes('\t') &&
    (!line.text.includes('\t') || hasLowercaseStart(line.text))
  );
}

const isMidSentence = (previousLine, line) =>
  hasLowercaseStart(line.text) || hasTrailingHyphen(previousLine.text);

/** Whether `line`, which starts with a capital or a digit, is laid out as part of `paragraph`. */
function hasParagraphLayout(paragraph, line, { lineHeight, hasWrappedLines }) {
  const previousLine = paragraph.at(-1);
  const indent = (line.left - previousLine.left) / lineHeight;
  if (previousLine.text.endsWith(':') || hasLargerFont(line, previousLine)) {
    return false;
  }
  if (paragraph.length === 1 && isListItem(previousLine.text)) {
    return indent > MIN_INDENT && previousLine.block === line.block;
  }
  const isAligned = indent < MIN_INDENT && (paragraph.length === 1 || indent > -MIN_INDENT);
  const indicatorCount = [
    hasWrappedLines,
    previousLine.block === line.block,
    isLongText(previousLine.text) && !hasSentenceEnd(previousLine.text),
  ].filter(Boolean).length;
  return isAligned && !hasLargerFont(previousLine, line) && indicatorCount >= 2;
}

function splitIntoParagraphs(lines, options) {
  const margins = { rightEdge: getRightEdge(lines), minWrappedLength: options.minWrappedLength };
  // The longest line of a list also reaches the right edge, so the edge alone indicates no wrap.
  const hasWrappedLines = lines
    .slice(1)
    .some(
      (line, index) =>
        canBeWrapped(lines[index], line, margins) && isMidSentence(lines[index], line),
    );
  return splitAtBoundaries(lines, (line, paragraph) => {
    const isNextField = hasLabelPrefix(line.text) && hasLabelPrefix(paragraph[0].text);
    if (isNextField || !canBeWrapped(paragraph.at(-1), line, margins)) {
      return true;
    }
    return !(
      isMidSentence(paragraph.at(-1), line) ||
      hasParagraphLayout(paragraph, line, { ...options, hasWrappedLines })
    );
  });
}

/**
 * Splits the result of `mergeRows` into passages, which vertical space separates. A passage is an
 * array of paragraphs; a paragraph is a line followed by its wrapped lines.
 */
export function splitIntoPassages(
  lines,
  {
    lineHeight,
    linePitch = estimateLinePitch([lines], lineHeight),
    minWrappedLength = MIN_WRAPPED_LENGTH,
  },
) {
  return splitAtBoundaries(
    lines,
    (line, passage) => line.centerY - passage.at(-1).centerY > PARAGRAPH_PITCH_RATIO * linePitch,
  ).map((passage) => splitIntoParagraphs(passage, { lineHeight, minWrappedLength }));
}

/** Returns the text of one column: a line per paragraph, and an empty line between passages. */
export function formatParagraphs(lines, lineHeight) {
  return splitIntoPassages(mergeRows(lines, lineHeight), { lineHeight })
    .map((passage) => passage.map(joinWrappedLines).join('\n'))
    .join('\n\n');
}
