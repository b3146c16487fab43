import { planMerge } from './mergePlan';
import { ErrorCode, hasErrorCode } from '../../../domain/errors';
import { createAttachmentReaders } from '../attachmentReaders';
import { loadRecords } from '../recordTypes';

const keepLocalVersion = () => false;

/** Returns `createMergePlan({ backup, prefersBackup, reportProgress })`, which reads the phone's data. */
export function createMergePlanner(dependencies) {
  const { runInTransaction, attachmentStore, fileSystem } = dependencies;
  const runWithAttachmentReader = createAttachmentReaders(dependencies);
  // The review plans again after each choice. Stored files never change, so an outcome stays valid.
  const outcomesByBackupAttachment = new WeakMap();

  async function compareContent(localAttachment, backupAttachment, hasSameContent) {
    const sizeBytes = await fileSystem.getFileSize(attachmentStore.getFileUri(localAttachment));
    if (sizeBytes === null) {
      return 'missing';
    }
    if (sizeBytes !== (backupAttachment.sizeBytes ?? sizeBytes)) {
      return 'different';
    }
    const isEqual = await hasSameContent().catch((error) => {
      if (!hasErrorCode(error, ErrorCode.BACKUP_INVALID)) {
        throw error;
      }
      // Damage to the backup's copy of a file that the phone has loses nothing.
      return ['fileName', 'addedAt'].every(
        (fieldName) => localAttachment[fieldName] === backupAttachment[fieldName],
      );
    });
    return isEqual ? 'equal' : 'different';
  }

  return async function createMergePlan({
    backup,
    prefersBackup = keepLocalVersion,
    reportProgress,
  }) {
    await reportProgress('comparing', 0);
    const localRecords = await runInTransaction(loadRecords);
    const { attachments } = backup.records;
    const fractions = new Map(attachments.map((item, index) => [item, index / attachments.length]));

    const plan = await runWithAttachmentReader(backup, ({ hasSameContent }) => {
      async function compareFiles(localAttachment, backupAttachment) {
        const outcomes = outcomesByBackupAttachment.get(backupAttachment) ?? {};
        outcomesByBackupAttachment.set(backupAttachment, outcomes);
        outcomes[localAttachment.localPath] ??= await compareContent(
          localAttachment,
          backupAttachment,
          () =>
            hasSameContent(backupAttachment, localAttachment, () =>
              reportProgress('comparing', fractions.get(backupAttachment)),
            ),
        );
        return outcomes[localAttachment.localPath];
      }
      return planMerge({
        localRecords,
        backupRecords: backup.records,
        prefersBackup,
        compareFiles,
      });
    });
    return { ...plan, localRecords };
  };
}
