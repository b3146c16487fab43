import { getMaxDecodedBytes } from './attachmentData';
import { readBackupFile } from './backupFile';
import { createMergePlanner } from './merge/mergePlanner';
import { countRecords, loadRecords } from './recordTypes';
import { createRestorePlan, summarizeRestore } from './restorePlan';
import { applyPlan, prepareMerge, prepareReplacement } from './restoreTransaction';
import { requireFreeSpace, verifyFileSize } from './storageChecks';
import { createYieldingReporter } from './yieldingReporter';
import { pickFields, sumValues } from '../../utils/collections';
import { logWarning } from '../../utils/logging';

const keepLocalVersion = () => false;

export function createRestoreService({
  runInTransaction,
  attachmentStore,
  temporaryFileService,
  fileSystem,
  filePicker,
}) {
  const createMergePlan = createMergePlanner({ runInTransaction, attachmentStore, fileSystem });

  /** Returns the picked file, or null. Android can give a JSON file any type, so none is excluded. */
  async function pickBackupFile() {
    const [pickedFile] = await filePicker.pickDocuments({ mimeType: '*/*', allowsMultiple: false });
    return pickedFile ?? null;
  }

  /**
   * The first pass: validates `pickedFile` and changes no data. Returns the backup's records and
   * their `counts`. `closeBackup`, a failure or the next launch deletes the picked copy.
   */
  async function openBackup(pickedFile, operationOptions) {
    const reportProgress = createYieldingReporter(operationOptions);
    let { uri } = pickedFile;
    try {
      const temporaryUri = `${await temporaryFileService.createTemporaryDirectory()}backup.json`;
      await fileSystem.moveFile(uri, temporaryUri);
      uri = temporaryUri;
      const backup = await readBackupFile(fileSystem, uri, reportProgress);
      return {
        ...backup,
        uri,
        fileName: pickedFile.fileName,
        counts: countRecords(backup.records),
      };
    } catch (error) {
      await temporaryFileService.deleteTemporaryEntry(uri);
      throw error;
    }
  }

  /** Counts what Replace all would delete. */
  async function countLocalRecords() {
    return countRecords(await runInTransaction(loadRecords));
  }

  /** Writes the files of `attachments`. Adds each row to `stagedRows` before its file exists. */
  async function stageFiles(readAttachment, { attachments, stagedRows, reportProgress }) {
    await requireFreeSpace(fileSystem, sumValues(attachments, getMaxDecodedBytes));
    await attachmentStore.createDirectories();
    for (const [index, attachment] of attachments.entries()) {
      const { base64, sizeBytes } = await readAttachment(attachment, (fraction) =>
        reportProgress('staging', (index + fraction) / attachments.length),
      );
      // A new id gives a new path, so no file of a local attachment is overwritten.
      const row = { ...attachment, ...attachmentStore.allocateFile(attachment.kind), sizeBytes };
      stagedRows.push(row);
      await fileSystem.writeBase64(attachmentStore.getFileUri(row), base64);
      await verifyFileSize(fileSystem, attachmentStore.getFileUri(row), sizeBytes);
    }
  }

  /** Stages the files of `plan`, then runs `prepareDatabase` and the plan in one transaction. */
  function executePlan({ backup, plan, prepareDatabase, reportProgress }) {
    return attachmentStore.runExclusively(async () => {
      await reportProgress('staging', 0);
      const stagedRows = [];
      try {
        await backup.runWithAttachmentReader((readAttachment) =>
          stageFiles(readAttachment, {
            attachments: plan.inserts.attachments,
            stagedRows,
            reportProgress,
          }),
        );
        return await runInTransaction(async (repositories) => {
          const outcome = await prepareDatabase(repositories, backup, plan);
          const inserts = { ...plan.inserts, attachments: stagedRows };
          await applyPlan(repositories, { ...plan, inserts }, (fraction) =>
            reportProgress('saving', fraction),
          );
          return { ...summarizeRestore(backup.counts, plan), ...outcome };
        });
      } catch (error) {
        await attachmentStore.deleteUnreferencedFiles(stagedRows);
        throw error;
      }
    });
  }

  /** Returns the `differences` and `omissions` that `mergeBackup` would have. Writes nothing. */
  async function reviewMerge(
    backup,
    { prefersBackup = keepLocalVersion, ...operationOptions } = {},
  ) {
    const plan = await createMergePlan(
      backup,
      prefersBackup,
      createYieldingReporter(operationOptions),
    );
    return pickFields(plan, ['differences', 'omissions']);
  }

  /**
   * The second pass of Merge. A difference takes the backup's version if
   * `prefersBackup(differenceId)`. A failure or cancellation changes no data.
   */
  async function mergeBackup(
    backup,
    { prefersBackup = keepLocalVersion, ...operationOptions } = {},
  ) {
    const reportProgress = createYieldingReporter(operationOptions);
    const plan = await createMergePlan(backup, prefersBackup, reportProgress);
    const result = await executePlan({
      backup,
      plan,
      prepareDatabase: prepareMerge,
      reportProgress,
    });
    return { ...result, isMerge: true };
  }

  /** The second pass of Replace all. A failure or cancellation changes no data. */
  async function replaceAllData(backup, operationOptions) {
    const result = await executePlan({
      backup,
      plan: createRestorePlan(backup.records),
      prepareDatabase: prepareReplacement,
      reportProgress: createYieldingReporter(operationOptions),
    });
    // The transaction is committed, so this stage ignores the signal and cannot fail.
    await createYieldingReporter({ onProgress: operationOptions?.onProgress })('finishing', 1);
    await attachmentStore
      .deleteOrphanedFiles()
      .catch((error) => logWarning('Deleting the replaced attachment files failed', error));
    return result;
  }

  return {
    pickBackupFile,
    openBackup,
    closeBackup: (backup) => temporaryFileService.deleteTemporaryEntry(backup.uri),
    countLocalRecords,
    reviewMerge,
    mergeBackup,
    replaceAllData,
  };
}
