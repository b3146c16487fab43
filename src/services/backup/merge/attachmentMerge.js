import { MAX_ATTACHMENTS_PER_BLOCK } from '../../../domain/limits';

/**
 * Adds the `backupAttachments` whose content `localBlock` lacks, and returns the block's resulting
 * attachments. `compareFiles(localAttachment, backupAttachment)` gives `equal`, `different`, or
 * `missing` if the local file is lost; the backup's attachment of that name then replaces it.
 */
export async function mergeAttachments(context, localBlock, backupAttachments) {
  const { plan, omitRecord, resolveDifference, compareFiles } = context;
  const { id: blockId, date } = localBlock;
  let { attachments } = localBlock;

  async function findCounterpart(backupAttachment) {
    let lostAttachment;
    // Attachments that this Merge adds have no id yet.
    for (const attachment of attachments.filter(({ id }) => id)) {
      const outcome = await compareFiles(attachment, backupAttachment);
      if (outcome === 'equal') {
        return { duplicate: attachment };
      }
      if (outcome === 'missing' && attachment.fileName === backupAttachment.fileName) {
        lostAttachment = attachment;
      }
    }
    return { lostAttachment };
  }

  for (const backupAttachment of backupAttachments) {
    const { duplicate, lostAttachment } = await findCounterpart(backupAttachment);
    const record = { ...backupAttachment, blockId, date };
    if (lostAttachment) {
      plan.deletedIds.attachments.push(lostAttachment.id);
      attachments = attachments.filter((attachment) => attachment !== lostAttachment);
    }
    if (duplicate) {
      const isDifferent = record.isFullPage && !duplicate.isFullPage;
      if (isDifferent && resolveDifference('attachments', { ...duplicate, date }, record)) {
        plan.updates.attachments.push({ ...duplicate, isFullPage: true });
        plan.changedDates.add(date);
      }
    } else if (attachments.length < MAX_ATTACHMENTS_PER_BLOCK) {
      plan.inserts.attachments.push(record);
      plan.changedDates.add(date);
      attachments = [...attachments, record];
    } else {
      omitRecord('attachments', record, 'attachmentLimit');
    }
  }
  return attachments;
}
