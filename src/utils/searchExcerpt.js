import { listSearchWords, parseSearchTerms } from './searchText';

const LEADING_WORD_COUNT = 3;
const EXCERPT_WORD_COUNT = 24;

/**
 * Returns the words of `text` around its best match for `query`, as `{ text, isMatch }`, or an empty
 * array if no word matches. The longest term selects the position.
 */
export function createSearchExcerpt(text, query) {
  const terms = parseSearchTerms(query).sort((first, second) => second.length - first.length);
  const words = text.trim().split(/\s+/);
  const searchWords = words.map((word) => listSearchWords(word).join(' '));
  const matchIndex = terms
    .map((term) => searchWords.findIndex((word) => word.includes(term)))
    .find((index) => index !== -1);
  if (matchIndex === undefined) {
    return [];
  }
  // The `e` of `e-mail` would mark most words.
  const markedTerms = terms.filter((term) => term.length > 1 || terms[0].length === 1);
  const startIndex = Math.max(0, matchIndex - LEADING_WORD_COUNT);
  return words.slice(startIndex, startIndex + EXCERPT_WORD_COUNT).map((word, offset) => ({
    text: offset === 0 && startIndex > 0 ? `…${word}` : word,
    isMatch: markedTerms.some((term) => searchWords[startIndex + offset].includes(term)),
  }));
}
