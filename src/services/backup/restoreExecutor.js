import { getMaxDecodedBytes } from './attachmentData';
import { createAttachmentReaders } from './attachmentReaders';
import { summarizeRestore } from './restorePlan';
import { applyPlan } from './restoreTransaction';
import { requireFreeSpace } from './storageChecks';
import { AppError, ErrorCode, hasErrorCode } from '../../domain/errors';
import { sumValues } from '../../utils/collections';

/** Resolves only if the restore may continue without the damaged attachments of `omissions`. */
async function requireConsent(omissions, confirmOmissions) {
  if (omissions.length > 0 && !confirmOmissions) {
    throw omissions[0].error;
  }
  if (omissions.length > 0 && !(await confirmOmissions(omissions))) {
    throw new AppError(ErrorCode.CANCELLED, `${omissions.length} omissions were declined`);
  }
}

/**
 * Returns `executePlan`, which stages the files of `plan`, and then runs `prepareDatabase` and the
 * plan in one transaction. A failure or cancellation changes no data.
 */
export function createRestoreExecutor(dependencies) {
  const { runInTransaction, attachmentStore, fileSystem, getCurrentTime } = dependencies;
  const runWithAttachmentReader = createAttachmentReaders(dependencies);

  /** Adds each row to `stagedRows` before its file exists. Returns the omissions. */
  async function stageFiles({ writeAttachment }, { attachments, stagedRows, reportProgress }) {
    await requireFreeSpace(fileSystem, sumValues(attachments, getMaxDecodedBytes));
    await attachmentStore.createDirectories();
    const omissions = [];
    for (const [index, attachment] of attachments.entries()) {
      // A new id gives a new path, so no file of a local attachment is overwritten.
      const row = { ...attachment, ...attachmentStore.allocateFile(attachment.kind) };
      stagedRows.push(row);
      try {
        row.sizeBytes = await writeAttachment(
          attachment,
          attachmentStore.getFileUri(row),
          (fraction) => reportProgress('staging', (index + fraction) / attachments.length),
        );
      } catch (error) {
        if (!hasErrorCode(error, ErrorCode.BACKUP_INVALID)) {
          throw error;
        }
        await attachmentStore.deleteFiles([stagedRows.pop()]);
        const record = { date: attachment.location[0].name, ...attachment };
        omissions.push({ typeName: 'attachments', record, reason: error.details.reason, error });
      }
    }
    return omissions;
  }

  return function executePlan({ backup, plan, prepareDatabase, confirmOmissions, reportProgress }) {
    return attachmentStore.runExclusively(async () => {
      await reportProgress('staging', 0);
      const { attachments } = plan.inserts;
      const stagedRows = [];
      try {
        const omissions = await runWithAttachmentReader(backup, (attachmentReader) =>
          stageFiles(attachmentReader, { attachments, stagedRows, reportProgress }),
        );
        await requireConsent(omissions, confirmOmissions);
        const stagedPlan = {
          ...plan,
          inserts: { ...plan.inserts, attachments: stagedRows },
          omissions: [...omissions, ...plan.omissions],
        };
        return await runInTransaction(async (repositories) => {
          const restoredAt = getCurrentTime().toISOString();
          const outcome = await prepareDatabase(repositories, { backup, plan, restoredAt });
          await applyPlan(repositories, stagedPlan, (fraction) =>
            reportProgress('saving', fraction),
          );
          return { ...summarizeRestore(backup.counts, stagedPlan), ...outcome };
        });
      } catch (error) {
        await attachmentStore.deleteUnreferencedFiles(stagedRows);
        throw error;
      }
    });
  };
}
