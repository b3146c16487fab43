import { createPlaceholders, MAX_ROWS_PER_STATEMENT } from './statements';
import { splitIntoChunks } from '../utils/collections';

const returnUnchanged = (value) => value;

/**
 * Returns the statements that every table with an `id` key shares. `encodeRecord` also adds the
 * `derivedColumnNames`, which are written but never read back.
 */
export function createTableAccess(
  executor,
  {
    tableName,
    columnNames,
    derivedColumnNames = [],
    encodeRecord = returnUnchanged,
    decodeRow = returnUnchanged,
  },
) {
  const storedColumnNames = [...columnNames, ...derivedColumnNames];

  async function selectRecords(clause, parameters) {
    const sql = `SELECT ${columnNames} FROM ${tableName} ${clause}`;
    return (await executor.selectRows(sql, parameters)).map(decodeRow);
  }

  async function selectRecord(clause, parameters) {
    const [record] = await selectRecords(`${clause} LIMIT 1`, parameters);
    return record ?? null;
  }

  /**
   * Returns the next `limit` of `listRecords` after the record `id`, or the first if it is null. One
   * JSON text leaves SQLite much faster than its values do. `quote` keeps every digit of a real.
   */
  async function listRecordsAfter(id, limit) {
    const members = columnNames.map(
      (name) => `'${name}', iif(typeof(${name}) = 'real', json(quote(${name})), ${name})`,
    );
    const [{ rowsJson }] = await executor.selectRows(
      `SELECT json_group_array(json_object(${members})) AS rowsJson FROM (
         SELECT ${columnNames} FROM ${tableName}
         WHERE rowid > ifnull((SELECT rowid FROM ${tableName} WHERE id = ?), 0) ORDER BY rowid LIMIT ?)`,
      [id, limit],
    );
    return JSON.parse(rowsJson).map(decodeRow);
  }

  async function listIds() {
    return (await executor.selectRows(`SELECT id FROM ${tableName}`)).map(({ id }) => id);
  }

  async function insertRecords(records) {
    const rowPlaceholders = `(${createPlaceholders(storedColumnNames)})`;
    for (const rows of splitIntoChunks(records.map(encodeRecord), MAX_ROWS_PER_STATEMENT)) {
      await executor.executeStatement(
        `INSERT INTO ${tableName} (${storedColumnNames}) VALUES ${rows.map(() => rowPlaceholders)}`,
        rows.flatMap((row) => storedColumnNames.map((columnName) => row[columnName])),
      );
    }
  }

  /** Sets the columns that `record` defines, in the row with its `id`. */
  function updateRecord(record) {
    const row = encodeRecord(record);
    const changedNames = storedColumnNames.filter(
      (name) => name !== 'id' && row[name] !== undefined,
    );
    return executor.executeStatement(
      `UPDATE ${tableName} SET ${changedNames.map((name) => `${name} = ?`)} WHERE id = ?`,
      [...changedNames, 'id'].map((name) => row[name]),
    );
  }

  async function deleteRecords(ids) {
    for (const chunk of splitIntoChunks(ids, MAX_ROWS_PER_STATEMENT)) {
      await executor.executeStatement(
        `DELETE FROM ${tableName} WHERE id IN (${createPlaceholders(chunk)})`,
        chunk,
      );
    }
  }

  return {
    selectRecord,
    selectRecords,
    findRecord: (id) => selectRecord('WHERE id = ?', [id]),
    listRecords: () => selectRecords('ORDER BY rowid'),
    listRecordsAfter,
    listIds,
    insertRecords,
    updateRecord,
    deleteRecords,
    deleteAllRecords: () => executor.executeStatement(`DELETE FROM ${tableName}`),
  };
}
