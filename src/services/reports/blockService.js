import { createDraftReportEditor, loadReport } from './reportAggregate';
import { BLOCK_CONTENT_FIELDS, getNextPosition, validateBlock } from '../../domain/blocks';
import { AppError, ErrorCode } from '../../domain/errors';
import { MAX_BLOCKS_PER_REPORT } from '../../domain/limits';
import { pickFields } from '../../utils/collections';
import { getBlockDraftKey } from '../editorDraftService';

const excludeById = (records, excludedRecords) =>
  records.filter((record) => !excludedRecords.some(({ id }) => id === record.id));

function requireBlock(report, blockId) {
  const block = report.blocks.find(({ id }) => id === blockId);
  if (!block) {
    throw new AppError(ErrorCode.RECORD_NOT_FOUND, `block ${blockId} does not exist`);
  }
  return block;
}

export function createBlockService({
  runInTransaction,
  attachmentStore,
  createId,
  getCurrentTime,
}) {
  const editDraftReport = createDraftReportEditor({ runInTransaction, getCurrentTime });

  /** Inserts one block with a new id per item of `contents`. Returns the ids. */
  async function appendBlocks({ blockRepository }, report, contents) {
    const blockCount = report.blocks.length + contents.length;
    if (blockCount > MAX_BLOCKS_PER_REPORT) {
      throw new AppError(
        ErrorCode.BLOCK_LIMIT_REACHED,
        `blockCount must be at most ${MAX_BLOCKS_PER_REPORT}, received ${blockCount}`,
      );
    }
    const firstPosition = getNextPosition(report.blocks);
    const blocks = contents.map((content, index) => ({
      ...pickFields(content, BLOCK_CONTENT_FIELDS),
      id: createId(),
      reportId: report.id,
      position: firstPosition + index,
    }));
    await blockRepository.insertBlocks(blocks);
    return blocks.map(({ id }) => id);
  }

  /** Returns the block's `id` and the `attachments` that it had before. */
  async function writeContent(repositories, report, blockId, content) {
    if (blockId === undefined) {
      const [id] = await appendBlocks(repositories, report, [content]);
      return { id, attachments: [] };
    }
    const block = requireBlock(report, blockId);
    await repositories.blockRepository.updateBlock({ ...content, id: blockId });
    return block;
  }

  /**
   * Updates the block `blockId`, or inserts one if that is undefined, and deletes its editor
   * draft. `attachments` is the complete list, with files already in storage. Returns the id.
   */
  async function saveBlock({ reportId, blockId, content, attachments = [] }) {
    const invalidFields = Object.keys(validateBlock(content));
    if (invalidFields.length > 0) {
      throw new AppError(ErrorCode.BLOCK_INVALID, `content has invalid fields: ${invalidFields}`);
    }
    const result = await editDraftReport(reportId, async (report, repositories) => {
      const { attachmentRepository, editorDraftRepository } = repositories;
      const block = await writeContent(repositories, report, blockId, content);
      const removedAttachments = excludeById(block.attachments, attachments);
      await attachmentRepository.deleteAttachments(removedAttachments.map(({ id }) => id));
      await attachmentRepository.insertAttachments(
        excludeById(attachments, block.attachments).map((item) => ({ ...item, blockId: block.id })),
      );
      await editorDraftRepository.deleteDraft(getBlockDraftKey(reportId, blockId));
      return { id: block.id, removedAttachments };
    });
    await attachmentStore.deleteFiles(result.removedAttachments);
    return result.id;
  }

  /** Deletes the blocks, their editor drafts and the files of both. */
  async function deleteBlocks(reportId, blockIds) {
    const obsoleteAttachments = await editDraftReport(reportId, async (report, repositories) => {
      const { blockRepository, editorDraftRepository } = repositories;
      const attachments = [];
      for (const block of report.blocks.filter(({ id }) => blockIds.includes(id))) {
        const draftKey = getBlockDraftKey(reportId, block.id);
        const editorDraft = await editorDraftRepository.findDraft(draftKey);
        attachments.push(...block.attachments, ...(editorDraft?.content.attachments ?? []));
        await editorDraftRepository.deleteDraft(draftKey);
      }
      await blockRepository.deleteBlocks(blockIds);
      return attachments;
    });
    await attachmentStore.deleteFiles(obsoleteAttachments);
  }

  /** Copies the times and text of the block, without attachments. Returns the new ids. */
  function duplicateBlock(reportId, blockId) {
    return editDraftReport(reportId, (report, repositories) =>
      appendBlocks(repositories, report, [requireBlock(report, blockId)]),
    );
  }

  /** Copies every block of `sourceReportId` as `duplicateBlock` does. Returns the new ids. */
  function copyBlocks(reportId, sourceReportId) {
    return editDraftReport(reportId, async (report, repositories) => {
      const sourceReport = await loadReport(repositories, sourceReportId);
      return appendBlocks(repositories, report, sourceReport.blocks);
    });
  }

  return { saveBlock, deleteBlocks, duplicateBlock, copyBlocks };
}
