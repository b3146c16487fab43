import { calculateQuantile } from './geometry';
import { formatParagraphs } from './paragraphs';
import { extractLines, hasHorizontalFrame } from './recognizedLines';
import { splitIntoSections } from './sections';
import { deskewLines } from './skew';
import { formatTable, isTable, joinTableSections } from './tables';
import {
  hasLowercaseStart,
  hasSentenceEnd,
  isListItem,
  isLongText,
  joinWrappedTexts,
  resolveHyphens,
} from './textPatterns';

/** Continues a sentence that runs from the bottom of one column to the top of the next. */
function joinColumnTexts(leftText, rightText) {
  const adjacentParagraphs = [leftText.split('\n').at(-1), rightText.split('\n', 1)[0]];
  const isRunningText = hasLowercaseStart(rightText) || adjacentParagraphs.every(isLongText);
  return isRunningText && !hasSentenceEnd(leftText) && !isListItem(rightText)
    ? joinWrappedTexts(leftText, rightText)
    : `${leftText}\n\n${rightText}`;
}

function formatSection(columns, lineHeight) {
  if (columns.length === 1) {
    return formatParagraphs(columns[0], lineHeight);
  }
  return isTable(columns, lineHeight)
    ? formatTable(columns, lineHeight)
    : columns.map((lines) => formatRegion(lines, lineHeight)).reduce(joinColumnTexts);
}

function formatRegion(lines, lineHeight) {
  return joinTableSections(splitIntoSections(lines, lineHeight), lineHeight)
    .map((columns) => formatSection(columns, lineHeight))
    .join('\n\n');
}

function formatPositionedLines(framedLines) {
  if (framedLines.length === 0) {
    return '';
  }
  // Later sorts are stable, so this one makes their ties independent of the input order.
  const lines = deskewLines(framedLines).sort(
    (first, second) => first.centerY - second.centerY || first.left - second.left,
  );
  const heights = lines.map(({ height }) => height);
  return resolveHyphens(formatRegion(lines, calculateQuantile(heights, 0.5)));
}

/**
 * Returns the text of one `textRecognizer` result in reading order. Blocks that are vertical or
 * have no frame follow the others, in the recognizer's order.
 */
export function assemblePageText({ blocks }) {
  const blockLines = blocks.map(extractLines);
  const isPositioned = (lines) => lines.every(hasHorizontalFrame);
  return [
    formatPositionedLines(blockLines.filter(isPositioned).flat()),
    ...blockLines
      .filter((lines) => !isPositioned(lines))
      .map((lines) => lines.map(({ text }) => text).join('\n')),
  ]
    .filter(Boolean)
    .join('\n\n');
}
