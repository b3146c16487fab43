import { useCallback, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { getNoteEditorDraftKey } from '../../domain/editorDrafts';
import { selectVisibleErrors } from '../../domain/limits';
import { hasDefaultTitle, validateNote } from '../../domain/notes';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { useEditorDraft } from '../common/useEditorDraft';
import { useEditorReload } from '../common/useEditorReload';
import { useFeedback } from '../common/useFeedback';
import { useOperation } from '../common/useOperation';
import { useQuery } from '../common/useQuery';

/** Loads what `useNoteEditor` starts from. `params` is `{ noteId, initialContent }`, both optional. */
export function useInitialNoteState(params) {
  const { noteService, editorDraftService } = useServices();
  const [{ noteId, initialContent }] = useState(() => ({
    noteId: noteService.createNoteId(),
    ...params,
  }));

  const loadState = useCallback(async () => {
    const note = await noteService.findNote(noteId);
    const { title = '', body = '', source = 'typed' } = note ?? {};
    const editorDraftKey = getNoteEditorDraftKey(noteId);
    const restoredContent =
      initialContent ?? (await editorDraftService.findContent(editorDraftKey));
    return {
      noteId,
      isNew: note === null,
      isRestored: !initialContent && restoredContent !== null,
      editorDraftKey,
      // An empty title follows the first line.
      savedContent: { title: hasDefaultTitle({ title, body }) ? '' : title, body, source },
      restoredContent,
    };
  }, [noteService, editorDraftService, noteId, initialContent]);

  return useQuery(loadState, { isLive: false });
}

export function useNoteEditor(initialState) {
  const { noteId, savedContent } = initialState;
  const { noteService } = useServices();
  const { confirmDeletion } = useFeedback();
  const { runOperation } = useOperation();
  const [hasAttemptedSave, setHasAttemptedSave] = useState(false);
  const { content, hasChanges, updateContent, closeEditorDraft, discardEditorDraft } =
    useEditorDraft(initialState);
  const leaveScreen = useDiscardGuard(hasChanges, discardEditorDraft);
  const reloadEditor = useEditorReload();
  const validationErrors = validateNote(content, savedContent);

  async function commitAndLeave(commit) {
    await closeEditorDraft(commit);
    if (!leaveScreen()) {
      reloadEditor({ noteId, initialContent: undefined });
    }
  }

  const saveNote = () =>
    runOperation(async () => {
      setHasAttemptedSave(true);
      if (Object.keys(validationErrors).length === 0) {
        await commitAndLeave(() => noteService.saveNote({ id: noteId, ...content }));
      }
    });

  const deleteNote = () =>
    runOperation(async () => {
      if (await confirmDeletion('notes')) {
        await commitAndLeave(() => noteService.deleteNote(noteId));
      }
    });

  return {
    content,
    validationErrors: selectVisibleErrors(validationErrors, hasAttemptedSave),
    setField: (fieldName, text) => updateContent(() => ({ [fieldName]: text })),
    saveNote,
    deleteNote,
  };
}
