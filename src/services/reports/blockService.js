import { loadReport } from './reportAggregate';
import { assertAttachmentCount } from '../../domain/attachments';
import { validateBlock } from '../../domain/blocks';
import { clearArchivedCategories } from '../../domain/categories';
import { getBlockEditorDraftKey } from '../../domain/editorDrafts';
import { AppError, ErrorCode } from '../../domain/errors';
import { isDeepEqual } from '../../utils/structuralSharing';

const excludeById = (records, excludedRecords) =>
  records.filter((record) => !excludedRecords.some(({ id }) => id === record.id));

function requireBlock(report, blockId) {
  const block = report.blocks.find(({ id }) => id === blockId);
  if (!block) {
    throw new AppError(ErrorCode.RECORD_NOT_FOUND, `block ${blockId} does not exist`);
  }
  return block;
}

/** A `target` is the `{ date, reopensReport }` of `reportWriter.beginEdit`. */
export function createBlockService({
  runInTransaction,
  reportWriter,
  storageReserve,
  attachmentStore,
  getCurrentTime,
}) {
  /** Returns the block's `id` and the `attachments` that it had before. */
  async function writeContent(repositories, report, blockId, content) {
    const block = report.blocks.find(({ id }) => id === blockId);
    if (!block) {
      const [id] = await reportWriter.appendBlocks(repositories, report, [content]);
      return { id, attachments: [] };
    }
    if (!isDeepEqual(block, { ...block, ...content })) {
      const updatedAt = getCurrentTime().toISOString();
      await repositories.blockRepository.updateRecord({ ...block, ...content, updatedAt });
    }
    return block;
  }

  /**
   * Updates the block `blockId`, or inserts one if the report has none with that id, and deletes its
   * editor draft. `attachments` is the complete list, with files already in storage. With
   * `freesStorage`, it also succeeds on a full volume. Returns the id.
   */
  async function saveBlock({ blockId, content, attachments = [], freesStorage, ...target }) {
    const invalidFields = Object.keys(validateBlock(content));
    if (invalidFields.length > 0) {
      throw new AppError(ErrorCode.BLOCK_INVALID, `content has invalid fields: ${invalidFields}`);
    }
    assertAttachmentCount(attachments.length);
    const runTransaction = freesStorage ? storageReserve.runDeletion : runInTransaction;
    const result = await runTransaction(async (repositories) => {
      const { attachmentRepository, editorDraftRepository } = repositories;
      const report = await reportWriter.beginEdit(repositories, target);
      const block = await writeContent(repositories, report, blockId, content);
      const removedAttachments = excludeById(block.attachments, attachments);
      await attachmentRepository.deleteRecords(removedAttachments.map(({ id }) => id));
      // A block that was deleted while its editor was open has lost its saved files.
      const isRecreated = blockId && blockId !== block.id;
      const addedAttachments = isRecreated
        ? await attachmentStore.excludeMissingFiles(attachments)
        : excludeById(attachments, block.attachments);
      await attachmentRepository.insertRecords(
        addedAttachments.map((item) => ({ ...item, blockId: block.id })),
      );
      await editorDraftRepository.deleteEditorDraft(getBlockEditorDraftKey(target.date, blockId));
      return { id: block.id, removedAttachments };
    });
    await attachmentStore.deleteFiles(result.removedAttachments);
    return result.id;
  }

  /** Deletes the blocks, their editor drafts and the files of both. */
  async function deleteBlocks({ deletesEmptyReport, ...target }, blockIds) {
    const obsoleteAttachments = await storageReserve.runDeletion(async (repositories) => {
      const { blockRepository, editorDraftRepository } = repositories;
      const report = await reportWriter.beginEdit(repositories, target);
      const attachments = [];
      for (const block of report.blocks.filter(({ id }) => blockIds.includes(id))) {
        const editorDraftKey = getBlockEditorDraftKey(target.date, block.id);
        const editorDraft = await editorDraftRepository.findEditorDraft(editorDraftKey);
        attachments.push(...block.attachments, ...(editorDraft?.content.attachments ?? []));
        await editorDraftRepository.deleteEditorDraft(editorDraftKey);
      }
      await blockRepository.deleteRecords(blockIds);
      if (deletesEmptyReport && report.blocks.every(({ id }) => blockIds.includes(id))) {
        await repositories.reportRepository.deleteRecords([report.id]);
      }
      return attachments;
    });
    await attachmentStore.deleteFiles(obsoleteAttachments);
  }

  /** Appends copies of `listBlocks(repositories, report)`, without attachments. Returns the ids. */
  function insertCopies(target, listBlocks) {
    return runInTransaction(async (repositories) => {
      const report = await reportWriter.beginEdit(repositories, target);
      const contents = clearArchivedCategories(
        await listBlocks(repositories, report),
        await repositories.categoryRepository.listRecords(),
      );
      return reportWriter.appendBlocks(repositories, report, contents);
    });
  }

  const duplicateBlock = (target, blockId) =>
    insertCopies(target, (_, report) => [requireBlock(report, blockId)]);

  const copyBlocks = (target, copiedReportId) =>
    insertCopies(
      target,
      async (repositories) => (await loadReport(repositories, copiedReportId)).blocks,
    );

  return { saveBlock, deleteBlocks, duplicateBlock, copyBlocks };
}
