const LIST_MARKER = String.raw`[-–—*+•·●○◦▪■□☐✓➢»«>]|\(?(?:\d{1,2}(?:\.\d{1,2})*|[a-zA-Z]|[ivx]{2,4}|[IVX]{2,4})[.)]`;
const LIST_ITEM_PATTERN = new RegExp(String.raw`^(?:(?:${LIST_MARKER})\s|[•●▪■])`);
const MARKER_ONLY_PATTERN = new RegExp(`^(?:${LIST_MARKER}|:)$`);
// Stands for a hyphen at a line break until `resolveHyphens` has the text of the whole page.
const SOFT_HYPHEN = '\u00AD';
const WORD_PATTERN = /[\p{L}\u00AD]+/gu;
// English and Indonesian endings that are not words, and so cannot be half of a compound.
const SUFFIX_PATTERN = /\u00AD(?:\p{L}{0,2}(?:[ts]ions?|ments?)|\p{L}?ing|ly|ness|kan|nya|an)$/u;
const LONG_TEXT_LENGTH = 55;

export const isLongText = (text) => text.length >= LONG_TEXT_LENGTH;
export const hasSentenceEnd = (text) => '.!?:'.includes(text.at(-1));
export const isListItem = (text) => LIST_ITEM_PATTERN.test(text);
/** Whether `text` is only a list marker, or the colon between a label and its value. */
export const isMarkerOnly = (text) => MARKER_ONLY_PATTERN.test(text);
export const hasLabelPrefix = (text) => /^[^:.,]{0,30}:(?:\s|$)/.test(text);
export const hasTrailingHyphen = (text) => /\S-/.test(text.slice(-2));
export const hasLowercaseStart = (text) => /^[("“]?\p{Ll}/u.test(text);

export function isLabelAndValue(leftText, rightText) {
  return (leftText.endsWith(':') && rightText !== '') || rightText.startsWith(':');
}

/** Joins texts that are side by side: with a tab, or with a space at a colon or after a marker. */
export function joinCellTexts(leftText, rightText) {
  const isPhrase = isMarkerOnly(leftText) || isLabelAndValue(leftText, rightText);
  return `${leftText}${isPhrase ? ' ' : '\t'}${rightText}`;
}

/** Joins two texts across a line wrap. The result must pass through `resolveHyphens`. */
export function joinWrappedTexts(upperText, lowerText) {
  return hasTrailingHyphen(upperText)
    ? `${upperText.slice(0, -1)}${SOFT_HYPHEN}${lowerText}`
    : `${upperText} ${lowerText}`;
}

export const joinWrappedLines = (lines) => lines.map(({ text }) => text).reduce(joinWrappedTexts);

/**
 * Removes a hyphen at a line break if a suffix follows it, or if `pageText` has the same word
 * without it. Any other hyphen can belong to the word, as in `follow-up` and `anak-anak`.
 */
export function resolveHyphens(pageText) {
  const words = new Set(pageText.toLowerCase().match(WORD_PATTERN));
  return pageText.replace(WORD_PATTERN, (word) => {
    const joinedWord = word.replaceAll(SOFT_HYPHEN, '');
    const isOneWord = words.has(joinedWord.toLowerCase()) || SUFFIX_PATTERN.test(word);
    return isOneWord && !word.endsWith(SOFT_HYPHEN) && !word.startsWith(SOFT_HYPHEN)
      ? joinedWord
      : word.replaceAll(SOFT_HYPHEN, '-');
  });
}
