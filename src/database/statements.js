import { listSearchWords, parseSearchTerms } from '../utils/searchText';

// Table and column names come from the repositories. Values are always bound as parameters.

// Keeps a statement far below SQLite's limit of 32,766 parameters.
export const MAX_ROWS_PER_STATEMENT = 200;
// Keeps pasted text below SQLite's limit on expression depth.
const MAX_SEARCH_TERM_COUNT = 100;

export function createPlaceholders(values) {
  return values.map(() => '?').join(', ');
}

/** Returns the value of a search column. A term is one word, so each word is stored once. */
export function createSearchText(texts) {
  return [...new Set(listSearchWords(texts.join(' ')))].join(' ');
}

/** Matches rows whose normalized `columnName` contains every word of `query`. */
export function createSearchCondition(columnName, query) {
  const parameters = parseSearchTerms(query).slice(0, MAX_SEARCH_TERM_COUNT);
  // `instr` is faster on bytes, and a UTF-8 term cannot match from the middle of a character.
  const conditions = parameters.map(() => `instr(CAST(${columnName} AS BLOB), CAST(? AS BLOB))`);
  return { sql: conditions.join(' AND ') || 'TRUE', parameters };
}
