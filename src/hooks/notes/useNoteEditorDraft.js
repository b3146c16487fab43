import { useEffect } from 'react';

import { getNoteEditorDraftKey } from '../../domain/editorDrafts';
import { useEditorDraftWriter } from '../common/useEditorDraftWriter';

/**
 * Stores a non-empty `body` as the editor draft of the note `noteId`, so that the next launch opens
 * it if the process is terminated. With `isDeletedOnCleanup`, an empty `body` or unmounting deletes it.
 */
export function useNoteEditorDraft({ noteId, body, source, isDeletedOnCleanup }) {
  const { writeContent } = useEditorDraftWriter(getNoteEditorDraftKey(noteId));

  useEffect(() => {
    if (body === '') {
      return undefined;
    }
    writeContent({ title: '', body, source });
    // The writer coalesces this deletion with the write of the next `body`.
    return isDeletedOnCleanup ? () => writeContent(null) : undefined;
  }, [body, source, isDeletedOnCleanup, writeContent]);
}
