import { getNoteEditorDraftKey } from '../domain/editorDrafts';
import { createDefaultTitle } from '../domain/notes';
import { removeNulCharacters } from '../utils/text';

export function createNoteService({
  noteRepository,
  runInTransaction,
  storageReserve,
  createId,
  getCurrentTime,
}) {
  /**
   * Inserts or updates the note `id` and deletes its editor draft. An empty `title` defaults to
   * the first line of `body`.
   */
  function saveNote({ id = createId(), title = '', body, source }) {
    const updatedAt = getCurrentTime().toISOString();
    return runInTransaction(async (repositories) => {
      const storedNote = await repositories.noteRepository.findRecord(id);
      const note = {
        id,
        title: removeNulCharacters(title).trim() || createDefaultTitle(removeNulCharacters(body)),
        body,
        source,
        createdAt: storedNote?.createdAt ?? updatedAt,
        updatedAt,
      };
      await (storedNote
        ? repositories.noteRepository.updateRecord(note)
        : repositories.noteRepository.insertRecords([note]));
      await repositories.editorDraftRepository.deleteEditorDraft(getNoteEditorDraftKey(id));
      return note;
    });
  }

  function deleteNote(id) {
    return storageReserve.runDeletion(async (repositories) => {
      await repositories.noteRepository.deleteRecords([id]);
      await repositories.editorDraftRepository.deleteEditorDraft(getNoteEditorDraftKey(id));
    });
  }

  return {
    createNoteId: createId,
    findNote: noteRepository.findRecord,
    searchNotes: noteRepository.searchSummaries,
    saveNote,
    deleteNote,
  };
}
