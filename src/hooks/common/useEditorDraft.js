import { useCallback, useRef, useState } from 'react';

import { useEditorDraftWriter } from './useEditorDraftWriter';
import { AppError, ErrorCode } from '../../domain/errors';
import { omitUndefined } from '../../utils/collections';
import { isDeepEqual } from '../../utils/structuralSharing';

/**
 * Holds an editor's `content`, and stores it under `editorDraftKey` for as long as it differs from
 * `savedContent`. The state changes at once; no input waits for the database.
 */
export function useEditorDraft({ editorDraftKey, savedContent, restoredContent }) {
  const writer = useEditorDraftWriter(editorDraftKey);
  const [content, setContent] = useState(restoredContent ?? savedContent);
  const contentRef = useRef(content);
  const isClosedRef = useRef(false);

  /** Merges `getChanges(content)` into the content. An undefined value removes its key. */
  const updateContent = useCallback(
    async (getChanges) => {
      const nextContent = omitUndefined({
        ...contentRef.current,
        ...getChanges(contentRef.current),
      });
      contentRef.current = nextContent;
      setContent(nextContent);
      if (!isClosedRef.current) {
        await writer.writeContent(isDeepEqual(savedContent, nextContent) ? null : nextContent);
      }
    },
    [savedContent, writer],
  );

  /**
   * Stops storing the content and resolves to the result of `commit`, which must delete the editor
   * draft. A failure resumes storing. After a success, the editor must close or load again.
   */
  async function closeEditorDraft(commit) {
    if (isClosedRef.current) {
      throw new AppError(ErrorCode.CANCELLED, 'the editor draft is already closed');
    }
    isClosedRef.current = true;
    await writer.stopWriting();
    return commit().catch((error) => {
      isClosedRef.current = false;
      updateContent(() => ({}));
      throw error;
    });
  }

  return {
    content,
    // For handlers, which then need not change with every keystroke.
    getContent: useCallback(() => contentRef.current, []),
    hasChanges: !isDeepEqual(savedContent, content),
    updateContent,
    closeEditorDraft,
    discardEditorDraft: () => closeEditorDraft(() => writer.writeContent(null)),
  };
}
