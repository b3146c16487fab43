import { loadRecords } from '../recordTypes';
import { planMerge } from './mergePlan';

/** Returns `createMergePlan(backup, prefersBackup, reportProgress)`, which reads the phone's data. */
export function createMergePlanner({ runInTransaction, attachmentStore, fileSystem }) {
  // The review plans again after each choice. Stored files never change, so an outcome stays valid.
  const outcomesByBackupAttachment = new WeakMap();

  async function compareContent(localAttachment, backupAttachment, readContent) {
    const uri = attachmentStore.getFileUri(localAttachment);
    const sizeBytes = await fileSystem.getFileSize(uri);
    if (sizeBytes === null) {
      return 'missing';
    }
    const isEqual =
      sizeBytes === (backupAttachment.sizeBytes ?? sizeBytes) &&
      (await readContent()).base64 === (await fileSystem.readBase64(uri));
    return isEqual ? 'equal' : 'different';
  }

  return async function createMergePlan(backup, prefersBackup, reportProgress) {
    await reportProgress('comparing', 0);
    const localRecords = await runInTransaction(loadRecords);
    const { attachments } = backup.records;
    const fractions = new Map(attachments.map((item, index) => [item, index / attachments.length]));

    const plan = await backup.runWithAttachmentReader((readAttachment) => {
      async function compareFiles(localAttachment, backupAttachment) {
        const outcomes = outcomesByBackupAttachment.get(backupAttachment) ?? {};
        outcomesByBackupAttachment.set(backupAttachment, outcomes);
        outcomes[localAttachment.localPath] ??= await compareContent(
          localAttachment,
          backupAttachment,
          () =>
            readAttachment(backupAttachment, () =>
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
