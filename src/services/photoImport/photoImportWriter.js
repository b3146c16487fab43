import { assertAttachmentCount } from '../../domain/attachments';
import { PHOTO_IMPORT_EDITOR_DRAFT_KEY } from '../../domain/editorDrafts';
import { AppError, ErrorCode } from '../../domain/errors';
import { MAX_ATTACHMENTS_PER_BLOCK } from '../../domain/limits';
import { isChangedBlock, listDates, listReviewBlocks } from '../../domain/photoImport/review';
import { isDeepEqual } from '../../utils/structuralSharing';
import { loadReportOnDate } from '../reports/reportAggregate';

function assertValidBlock({ id, capacity, validationErrors }) {
  const invalidFields = Object.keys(validationErrors);
  if (invalidFields.length > 0) {
    throw new AppError(ErrorCode.BLOCK_INVALID, `proposal ${id} has invalid ${invalidFields}`);
  }
  assertAttachmentCount(MAX_ATTACHMENTS_PER_BLOCK - capacity);
}

/** Saves the review of "Add from photos" and undoes that. Neither changes a file. */
export function createPhotoImportWriter({ runInTransaction, reportWriter, storageReserve }) {
  async function saveDay(repositories, previousReport, blocks, reopensReport) {
    const { date } = previousReport;
    blocks.forEach(assertValidBlock);
    const report = await reportWriter.beginEdit(repositories, { date, reopensReport });
    const newBlocks = blocks.filter(({ isStored }) => !isStored);
    const contents = newBlocks.map(({ content }) => content);
    const blockIds = await reportWriter.appendBlocks(repositories, report, contents);
    const attachments = blocks.flatMap((block) => {
      const blockId = block.isStored ? block.id : blockIds[newBlocks.indexOf(block)];
      return block.photos.map((photo) => ({ ...photo, blockId }));
    });
    await repositories.attachmentRepository.insertRecords(attachments);
    return {
      date,
      blockIds,
      attachmentIds: attachments.map(({ id }) => id),
      previousReport,
      savedReport: await loadReportOnDate(repositories, date),
    };
  }

  /**
   * Stores `review` and deletes its editor draft, in one transaction. A Final report must be in
   * `reopenedDates`. Returns the `savedImport` that `undoSave` takes.
   */
  function saveReview(review, reopenedDates = []) {
    return runInTransaction(async (repositories) => {
      const days = [];
      for (const date of listDates(review.proposals)) {
        const report = await loadReportOnDate(repositories, date);
        const blocks = listReviewBlocks(review, report).filter(isChangedBlock);
        if (blocks.length > 0) {
          days.push(await saveDay(repositories, report, blocks, reopenedDates.includes(date)));
        }
      }
      await repositories.editorDraftRepository.deleteEditorDraft(PHOTO_IMPORT_EDITOR_DRAFT_KEY);
      return { review, days };
    });
  }

  async function revertDay(repositories, { blockIds, attachmentIds, previousReport, savedReport }) {
    const { id, status, updatedAt } = previousReport;
    await repositories.attachmentRepository.deleteRecords(attachmentIds);
    await repositories.blockRepository.deleteRecords(blockIds);
    await (id === null
      ? repositories.reportRepository.deleteRecords([savedReport.id])
      : repositories.reportRepository.updateRecord({ id, status, updatedAt }));
  }

  /**
   * Restores the reports, and stores the review as an editor draft again if `hasReview`. A day that
   * has changed since Save, or has unsaved input, stays as it is and is listed in `keptDates`.
   */
  function undoSave({ review, days }) {
    return storageReserve.runDeletion(async (repositories) => {
      const { editorDraftRepository } = repositories;
      const editedDates = listDates(await editorDraftRepository.listEditorDrafts());
      const keptDays = [];
      for (const day of days) {
        const report = await loadReportOnDate(repositories, day.date);
        if (isDeepEqual(day.savedReport, report) && !editedDates.includes(day.date)) {
          await revertDay(repositories, day);
        } else {
          keptDays.push(day);
        }
      }
      const keptDates = listDates(keptDays);
      const keptIds = keptDays.flatMap(({ attachmentIds }) => attachmentIds);
      const attachments = review.attachments.filter(({ id }) => !keptIds.includes(id));
      const proposals = review.proposals.map((proposal) =>
        keptDates.includes(proposal.date) ? { ...proposal, isEdited: false } : proposal,
      );
      const hasReview = keptDays.length < days.length;
      if (hasReview) {
        await editorDraftRepository.replaceEditorDraft(PHOTO_IMPORT_EDITOR_DRAFT_KEY, {
          attachments,
          proposals,
        });
      }
      return { hasReview, keptDates };
    });
  }

  return { saveReview, undoSave };
}
