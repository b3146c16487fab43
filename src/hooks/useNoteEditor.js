import { useCallback, useState } from 'react';

import { useDiscardGuard } from './useDiscardGuard';
import { useEditorDraft } from './useEditorDraft';
import { useFeedback } from './useFeedback';
import { useQuery } from './useQuery';
import { useTask } from './useTask';
import { useServices } from '../contexts/ServicesContext';
import { getNoteDraftKey } from '../services/editorDraftService';

/** Loads what `useNoteEditor` starts from. `params` is `{ noteId, initialContent }`, both optional. */
export function useNoteEditorSource(params) {
  const { noteService, editorDraftService } = useServices();
  const [{ noteId, initialContent }] = useState(() => ({
    noteId: noteService.createNoteId(),
    ...params,
  }));

  const loadSource = useCallback(async () => {
    const note = await noteService.findNote(noteId);
    const { title = '', body = '', source = 'typed' } = note ?? {};
    const draftKey = getNoteDraftKey(noteId);
    const restoredContent = initialContent ?? (await editorDraftService.findDraftContent(draftKey));
    return {
      noteId,
      isNew: note === null,
      isRestored: !initialContent && restoredContent !== null,
      draftKey,
      savedContent: { title, body, source },
      restoredContent,
    };
  }, [noteService, editorDraftService, noteId, initialContent]);

  return useQuery(loadSource, { reloadsOnFocus: false });
}

export function useNoteEditor(source) {
  const { noteService } = useServices();
  const { confirmDeletion } = useFeedback();
  const { runTask } = useTask();
  const [hasAttemptedSave, setHasAttemptedSave] = useState(false);
  const { content, hasChanges, updateContent, closeDraft, discardDraft } = useEditorDraft(source);
  const leaveScreen = useDiscardGuard(hasChanges, discardDraft);
  const isEmpty = (content.title + content.body).trim() === '';

  const saveNote = () =>
    runTask(async () => {
      setHasAttemptedSave(true);
      if (!isEmpty) {
        await closeDraft(() => noteService.saveNote({ id: source.noteId, ...content }));
        leaveScreen();
      }
    });

  const deleteNote = () =>
    runTask(async () => {
      if (await confirmDeletion('notes')) {
        await closeDraft(() => noteService.deleteNote(source.noteId));
        leaveScreen();
      }
    });

  return {
    content,
    validationError: hasAttemptedSave && isEmpty ? { code: 'noteEmpty' } : undefined,
    setField: (fieldName, text) => updateContent(() => ({ [fieldName]: text })),
    saveNote,
    deleteNote,
  };
}
