import { useEffect, useMemo } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { getNoteDraftKey } from '../services/editorDraftService';
import { logWarning } from '../utils/logging';

/**
 * Stores a non-empty `body` as the editor draft of the note `noteId`, so that the next launch opens
 * it if the process is terminated. With `isDeletedOnCleanup`, an empty `body` or unmounting deletes it.
 */
export function useNoteDraft({ noteId, body, source, isDeletedOnCleanup }) {
  const { editorDraftService } = useServices();
  const writeDraft = useMemo(
    () => editorDraftService.createDraftWriter(getNoteDraftKey(noteId)),
    [editorDraftService, noteId],
  );

  useEffect(() => {
    if (body === '') {
      return undefined;
    }
    const storeContent = (content) =>
      writeDraft(content).catch((error) => logWarning(`Writing the ${source} draft failed`, error));
    storeContent({ title: '', body, source });
    // The writer coalesces this deletion with the write of the next `body`.
    return isDeletedOnCleanup ? () => storeContent(null) : undefined;
  }, [body, source, isDeletedOnCleanup, writeDraft]);
}
