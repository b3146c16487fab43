import { createSearchCondition, createSearchText } from './statements';
import { createTableAccess } from './tableAccess';

const TABLE = {
  tableName: 'notes',
  columnNames: ['id', 'title', 'body', 'source', 'createdAt', 'updatedAt'],
  derivedColumnNames: ['searchText'],
  encodeRecord: (note) => ({ ...note, searchText: createSearchText([note.title, note.body]) }),
};
const PREVIEW_LENGTH = 200;

export function createNoteRepository(executor) {
  /** Returns `{ id, title, source, updatedAt, preview }` rows, most recently updated first. */
  function searchSummaries(query, limit) {
    const { sql, parameters } = createSearchCondition('searchText', query);
    return executor.selectRows(
      `SELECT id, title, source, updatedAt, substr(body, 1, ${PREVIEW_LENGTH}) AS preview
       FROM notes WHERE ${sql} ORDER BY updatedAt DESC, rowid DESC LIMIT ?`,
      [...parameters, limit],
    );
  }

  return { ...createTableAccess(executor, TABLE), searchSummaries };
}
