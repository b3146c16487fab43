import { useCallback, useRef, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { logWarning } from '../utils/logging';

const isSameContent = (content, otherContent) =>
  JSON.stringify(content) === JSON.stringify(otherContent);

/**
 * Holds an editor's `content`, and stores it under `draftKey` for as long as it differs from
 * `savedContent`. The state changes at once; no input waits for the database.
 */
export function useEditorDraft({ draftKey, savedContent, restoredContent }) {
  const { editorDraftService } = useServices();
  const [writeDraft] = useState(() => editorDraftService.createDraftWriter(draftKey));
  const [content, setContent] = useState(restoredContent ?? savedContent);
  const draftRef = useRef({ content, isClosed: false, lastWrite: null });

  /**
   * Merges `getChanges(content)` into the content. A failed write loses nothing yet, and Save
   * reports its own failure.
   */
  const updateContent = useCallback(
    (getChanges) => {
      const draft = draftRef.current;
      draft.content = { ...draft.content, ...getChanges(draft.content) };
      setContent(draft.content);
      if (!draft.isClosed) {
        const isDirty = !isSameContent(draft.content, savedContent);
        draft.lastWrite = writeDraft(isDirty ? draft.content : null).catch((error) =>
          logWarning('Writing the editor draft failed', error),
        );
      }
      return draft.lastWrite;
    },
    [savedContent, writeDraft],
  );

  /** Stops storing the draft and runs `commit`, which must delete it. A failure resumes storing. */
  async function closeDraft(commit) {
    const draft = draftRef.current;
    if (draft.isClosed) {
      return;
    }
    draft.isClosed = true;
    try {
      await draft.lastWrite;
      await commit();
    } catch (error) {
      draft.isClosed = false;
      throw error;
    }
  }

  // A failed deletion must not block navigation.
  const discardDraft = () =>
    closeDraft(() =>
      writeDraft(null).catch((error) => logWarning('Deleting the editor draft failed', error)),
    );

  return {
    content,
    hasChanges: !isSameContent(content, savedContent),
    updateContent,
    closeDraft,
    discardDraft,
  };
}
