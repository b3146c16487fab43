// A draft key is `{ kind, reportId, recordId }`. `recordId` is absent for an unsaved record.
const getDraftId = ({ kind, reportId, recordId }) => [kind, reportId, recordId].join(':');

export function createEditorDraftRepository(executor) {
  async function selectDrafts(clause, parameters) {
    const rows = await executor.selectRows(
      `SELECT kind, reportId, recordId, content FROM editorDrafts ${clause}`,
      parameters,
    );
    return rows.map((row) => ({ ...row, content: JSON.parse(row.content) }));
  }

  async function findDraft(key) {
    const [editorDraft] = await selectDrafts('WHERE id = ?', [getDraftId(key)]);
    return editorDraft ?? null;
  }

  function replaceDraft(key, content) {
    const { kind, reportId = null, recordId = null } = key;
    return executor.executeStatement(
      'REPLACE INTO editorDrafts (id, kind, reportId, recordId, content) VALUES (?, ?, ?, ?, ?)',
      [getDraftId(key), kind, reportId, recordId, JSON.stringify(content)],
    );
  }

  function deleteDraft(key) {
    return executor.executeStatement('DELETE FROM editorDrafts WHERE id = ?', [getDraftId(key)]);
  }

  return {
    findDraft,
    listDrafts: () => selectDrafts('ORDER BY rowid'),
    replaceDraft,
    deleteDraft,
    deleteAllDrafts: () => executor.executeStatement('DELETE FROM editorDrafts'),
  };
}
