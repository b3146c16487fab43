import { logWarning } from '../utils/logging';
import { createSerialQueue } from '../utils/serialQueue';

const RETRY_DELAY_MS = 500;

export function createEditorDraftService({ editorDraftRepository, storageReserve }) {
  async function findContent(key) {
    const editorDraft = await editorDraftRepository.findEditorDraft(key);
    return editorDraft?.content ?? null;
  }

  /** A null `content` deletes the editor draft. */
  function storeContent(key, content) {
    return content === null
      ? storageReserve.runDeletion((repositories) =>
          repositories.editorDraftRepository.deleteEditorDraft(key),
        )
      : editorDraftRepository.replaceEditorDraft(key, content);
  }

  /**
   * Returns the writer of one editor. `writeContent(content)` never rejects: calls made during a write
   * are coalesced, and a failed write is repeated until it succeeds or `stopWriting` is called.
   */
  function createWriter(key) {
    const enqueueOperation = createSerialQueue();
    // Undefined while the stored content is current.
    let unwrittenContent;
    let hasFailed = false;
    let retryTimerId;

    async function attemptWrite() {
      clearTimeout(retryTimerId);
      const content = unwrittenContent;
      if (content === undefined) {
        return;
      }
      try {
        await storeContent(key, content);
        hasFailed = false;
        unwrittenContent = unwrittenContent === content ? undefined : unwrittenContent;
      } catch (error) {
        if (!hasFailed) {
          logWarning(`Writing the ${key.kind} editor draft failed`, error);
        }
        hasFailed = true;
        retryTimerId = setTimeout(flushContent, RETRY_DELAY_MS);
      }
    }

    function flushContent() {
      return enqueueOperation(attemptWrite);
    }

    function writeContent(content) {
      unwrittenContent = content;
      return flushContent();
    }

    /** Resolves when no write is running or scheduled. The next `writeContent` resumes. */
    const stopWriting = () =>
      enqueueOperation(() => {
        clearTimeout(retryTimerId);
        unwrittenContent = undefined;
      });

    return { writeContent, flushContent, stopWriting };
  }

  return {
    findContent,
    listEditorDrafts: editorDraftRepository.listEditorDrafts,
    storeContent,
    createWriter,
  };
}
