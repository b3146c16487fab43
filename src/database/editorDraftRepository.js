import { createTableAccess } from './tableAccess';
import { normalizeEditorDraftContent } from '../domain/editorDrafts';

const TABLE = {
  tableName: 'editorDrafts',
  columnNames: ['kind', 'date', 'recordId', 'content'],
  decodeRow: (row) => ({
    ...row,
    content: normalizeEditorDraftContent(row.kind, JSON.parse(row.content)),
  }),
};

const getEditorDraftId = ({ kind, date, recordId }) => [kind, date, recordId].join(':');

export function createEditorDraftRepository(executor) {
  const table = createTableAccess(executor, TABLE);

  function replaceEditorDraft(key, content) {
    const { kind, date = null, recordId = null } = key;
    return executor.executeStatement(
      'REPLACE INTO editorDrafts (id, kind, date, recordId, content) VALUES (?, ?, ?, ?, ?)',
      [getEditorDraftId(key), kind, date, recordId, JSON.stringify(content)],
    );
  }

  return {
    findEditorDraft: (key) => table.findRecord(getEditorDraftId(key)),
    listEditorDrafts: table.listRecords,
    replaceEditorDraft,
    deleteEditorDraft: (key) => table.deleteRecords([getEditorDraftId(key)]),
    deleteAllRecords: table.deleteAllRecords,
  };
}
