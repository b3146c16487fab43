import { createSearchCondition, createSearchText, insertRows, updateRow } from './statements';

const COLUMNS = ['id', 'title', 'body', 'source', 'createdAt', 'updatedAt'];
const STORED_COLUMNS = [...COLUMNS, 'searchText'];
const PREVIEW_LENGTH = 200;

const encodeNote = (note) => ({
  ...note,
  searchText: createSearchText([note.title, note.body]),
});

export function createNoteRepository(executor) {
  async function findNoteById(id) {
    const [note] = await executor.selectRows(`SELECT ${COLUMNS} FROM notes WHERE id = ?`, [id]);
    return note ?? null;
  }

  /** Returns `{ id, title, source, updatedAt, preview }` rows, most recently updated first. */
  function searchSummaries(query, limit) {
    const { sql, parameters } = createSearchCondition('searchText', query);
    return executor.selectRows(
      `SELECT id, title, source, updatedAt, substr(body, 1, ${PREVIEW_LENGTH}) AS preview
       FROM notes WHERE ${sql} ORDER BY updatedAt DESC, rowid DESC LIMIT ?`,
      [...parameters, limit],
    );
  }

  async function listNoteIds() {
    const rows = await executor.selectRows('SELECT id FROM notes');
    return rows.map((row) => row.id);
  }

  return {
    findNoteById,
    listNotes: () => executor.selectRows(`SELECT ${COLUMNS} FROM notes ORDER BY rowid`),
    listNoteIds,
    searchSummaries,
    insertNotes: (notes) => insertRows(executor, 'notes', STORED_COLUMNS, notes.map(encodeNote)),
    updateNote: (note) => updateRow(executor, 'notes', STORED_COLUMNS, encodeNote(note)),
    deleteNote: (id) => executor.executeStatement('DELETE FROM notes WHERE id = ?', [id]),
    deleteAllNotes: () => executor.executeStatement('DELETE FROM notes'),
  };
}
