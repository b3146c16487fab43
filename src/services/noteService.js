import { getNoteDraftKey } from './editorDraftService';

const MAX_DEFAULT_TITLE_LENGTH = 60;

function createDefaultTitle(body) {
  const characters = Array.from(body.trim().split('\n', 1)[0].trim());
  if (characters.length <= MAX_DEFAULT_TITLE_LENGTH) {
    return characters.join('');
  }
  const prefix = characters.slice(0, MAX_DEFAULT_TITLE_LENGTH).join('');
  return `${prefix.replace(/\s+\S*$/, '')}…`;
}

export function createNoteService({ noteRepository, runInTransaction, createId, getCurrentTime }) {
  /**
   * Inserts or updates the note `id` and deletes its editor draft. An empty `title` defaults to
   * the first line of `body`.
   */
  function saveNote({ id = createId(), title = '', body, source }) {
    const updatedAt = getCurrentTime().toISOString();
    return runInTransaction(async (repositories) => {
      const storedNote = await repositories.noteRepository.findNoteById(id);
      const note = {
        id,
        title: title.trim() || createDefaultTitle(body),
        body,
        source,
        createdAt: storedNote?.createdAt ?? updatedAt,
        updatedAt,
      };
      await (storedNote
        ? repositories.noteRepository.updateNote(note)
        : repositories.noteRepository.insertNotes([note]));
      await repositories.editorDraftRepository.deleteDraft(getNoteDraftKey(id));
      return note;
    });
  }

  function deleteNote(id) {
    return runInTransaction(async (repositories) => {
      await repositories.noteRepository.deleteNote(id);
      await repositories.editorDraftRepository.deleteDraft(getNoteDraftKey(id));
    });
  }

  return {
    createNoteId: createId,
    findNote: noteRepository.findNoteById,
    searchNotes: noteRepository.searchSummaries,
    saveNote,
    deleteNote,
  };
}
