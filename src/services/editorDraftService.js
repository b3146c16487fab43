import { createSerialQueue } from '../utils/serialQueue';

/** `blockId` is undefined for a block that was never saved. */
export const getBlockDraftKey = (reportId, blockId) => ({
  kind: 'block',
  reportId,
  recordId: blockId,
});

export const getNoteDraftKey = (noteId) => ({ kind: 'note', recordId: noteId });

export function createEditorDraftService({ editorDraftRepository }) {
  async function findDraftContent(key) {
    const editorDraft = await editorDraftRepository.findDraft(key);
    return editorDraft?.content ?? null;
  }

  /**
   * Returns `writeDraft(content)`; a null `content` deletes the draft. Calls made during a write
   * are coalesced into one write of the latest content.
   */
  function createDraftWriter(key) {
    const enqueueTask = createSerialQueue();
    let latestContent;
    let pendingWrite = null;

    return function writeDraft(content) {
      latestContent = content;
      pendingWrite ??= enqueueTask(() => {
        pendingWrite = null;
        return latestContent === null
          ? editorDraftRepository.deleteDraft(key)
          : editorDraftRepository.replaceDraft(key, latestContent);
      });
      return pendingWrite;
    };
  }

  return { findDraftContent, listDrafts: editorDraftRepository.listDrafts, createDraftWriter };
}
