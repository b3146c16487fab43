import { splitIntoChunks } from '../utils/collections';
import { parseSearchTerms } from '../utils/searchText';

// Table and column names come from the repositories. Values are always bound as parameters.

// Keeps a statement far below SQLite's limit of 32,766 parameters.
const MAX_ROWS_PER_INSERT = 200;
// Keeps pasted text below SQLite's limit on expression depth.
const MAX_SEARCH_TERM_COUNT = 100;

export function createPlaceholders(values) {
  return values.map(() => '?').join(', ');
}

export async function insertRows(executor, tableName, columnNames, rows) {
  const rowPlaceholders = `(${createPlaceholders(columnNames)})`;
  for (const chunk of splitIntoChunks(rows, MAX_ROWS_PER_INSERT)) {
    await executor.executeStatement(
      `INSERT INTO ${tableName} (${columnNames}) VALUES ${chunk.map(() => rowPlaceholders)}`,
      chunk.flatMap((row) => columnNames.map((columnName) => row[columnName])),
    );
  }
}

/** Sets those of `columnNames` that `row` defines, in the row that has the same `keyColumn`. */
export function updateRow(executor, tableName, columnNames, row, keyColumn = 'id') {
  const changedColumns = columnNames.filter(
    (name) => name !== keyColumn && row[name] !== undefined,
  );
  return executor.executeStatement(
    `UPDATE ${tableName} SET ${changedColumns.map((name) => `${name} = ?`)} WHERE ${keyColumn} = ?`,
    [...changedColumns, keyColumn].map((name) => row[name]),
  );
}

/** Returns the value of a search column. A term is one word, so each word is stored once. */
export function createSearchText(texts) {
  return [...new Set(parseSearchTerms(texts.join(' ')))].join(' ');
}

/** Matches rows whose normalized `columnName` contains every word of `query`. */
export function createSearchCondition(columnName, query) {
  const parameters = parseSearchTerms(query).slice(0, MAX_SEARCH_TERM_COUNT);
  // `instr` is faster on bytes, and a UTF-8 term cannot match from the middle of a character.
  const conditions = parameters.map(() => `instr(CAST(${columnName} AS BLOB), CAST(? AS BLOB))`);
  return { sql: conditions.join(' AND ') || 'TRUE', parameters };
}
