import { getMaxDecodedBytes, readAttachmentData } from './attachmentData';
import { readBackupFile, runWithReader } from './backupFile';
import { countRecords, listAttachments } from './backupFormat';
import { EMPTY_KEYS, loadLocalKeys, planRestore } from './restorePlan';
import {
  assertReportsUnchanged,
  deleteAllRecords,
  insertRecords,
  replaceProfileAndSettings,
} from './restoreTransaction';
import { requireFreeSpace, verifyFileSize } from './storageChecks';
import { createYieldingReporter } from './yieldingReporter';
import { sumValues } from '../../utils/collections';
import { logWarning } from '../../utils/logging';

function summarizeRestore(counts, plan, attachments) {
  const added = {
    reports: plan.reports.length,
    blocks: plan.blocks.length,
    attachments: attachments.length,
    notes: plan.notes.length,
  };
  const skipped = Object.fromEntries(
    Object.keys(added).map((type) => [type, counts[type] - added[type]]),
  );
  const combinedReportCount = plan.reportChanges.length;
  skipped.reports -= combinedReportCount;
  return { added, skipped, combinedReportCount, omissions: plan.omissions };
}

export function createRestoreService({
  runInTransaction,
  attachmentStore,
  temporaryFileService,
  fileSystem,
  filePicker,
  getCurrentTime,
}) {
  /** Returns the picked file, or null. Android can give a JSON file any type, so none is excluded. */
  async function pickBackupFile() {
    const [pickedFile] = await filePicker.pickDocuments({ mimeType: '*/*', allowsMultiple: false });
    return pickedFile ?? null;
  }

  /**
   * The first pass: validates `pickedFile` and changes no data. Returns the backup's records and
   * their `counts`. `closeBackup`, a failure or the next launch deletes the picked copy.
   */
  async function openBackup(pickedFile, taskOptions) {
    const reportProgress = createYieldingReporter(taskOptions);
    let { uri } = pickedFile;
    try {
      const temporaryUri = `${await temporaryFileService.createTemporaryDirectory()}backup.json`;
      await fileSystem.moveFile(uri, temporaryUri);
      uri = temporaryUri;
      const backup = await readBackupFile(fileSystem, uri, reportProgress);
      return { ...backup, uri, fileName: pickedFile.fileName, counts: countRecords(backup) };
    } catch (error) {
      await temporaryFileService.deleteTemporaryEntry(uri);
      throw error;
    }
  }

  /** Counts what Replace all would delete. */
  function countLocalRecords() {
    return runInTransaction(async (repositories) => ({
      reports: (await repositories.reportRepository.listReportKeys()).length,
      attachments: (await repositories.attachmentRepository.listAttachmentIds()).length,
      notes: (await repositories.noteRepository.listNoteIds()).length,
    }));
  }

  /** Writes the attachment files of `blocks`. Adds each row to `stagedRows` before its file exists. */
  async function stageFiles(backupReader, { blocks, stagedRows, reportProgress }) {
    const attachments = listAttachments(blocks);
    await requireFreeSpace(fileSystem, sumValues(attachments, getMaxDecodedBytes));
    await attachmentStore.createDirectories();
    for (const [index, attachment] of attachments.entries()) {
      const { base64, sizeBytes } = await readAttachmentData(backupReader, attachment, (fraction) =>
        reportProgress('staging', (index + fraction) / attachments.length),
      );
      // A new id gives a new path, so no file of a local attachment is overwritten.
      const row = { ...attachment, ...attachmentStore.allocateFile(attachment.kind), sizeBytes };
      stagedRows.push(row);
      await fileSystem.writeBase64(attachmentStore.getFileUri(row), base64);
      await verifyFileSize(fileSystem, attachmentStore.getFileUri(row), sizeBytes);
    }
  }

  async function importRecords(backup, { isMerge, taskOptions }) {
    const reportProgress = createYieldingReporter(taskOptions);
    await reportProgress('staging', 0);
    const localKeys = isMerge ? await runInTransaction(loadLocalKeys) : EMPTY_KEYS;
    const plan = planRestore(backup, localKeys);
    const attachments = [];
    try {
      await runWithReader(fileSystem, backup.uri, (reader) =>
        stageFiles(reader, { blocks: plan.blocks, stagedRows: attachments, reportProgress }),
      );
      return await runInTransaction(async (repositories) => {
        await (isMerge
          ? assertReportsUnchanged(repositories, localKeys)
          : deleteAllRecords(repositories));
        const keepsProfile =
          isMerge && (await repositories.profileRepository.findProfile()) !== null;
        const isReminderPending =
          !keepsProfile && (await replaceProfileAndSettings(repositories, backup));
        await insertRecords(repositories, {
          plan,
          attachments,
          updatedAt: getCurrentTime().toISOString(),
          onBatch: (fraction) => reportProgress('saving', fraction),
        });
        return {
          ...summarizeRestore(backup.counts, plan, attachments),
          isMerge,
          isReminderPending,
        };
      });
    } catch (error) {
      await attachmentStore.deleteUnreferencedFiles(attachments);
      throw error;
    }
  }

  /** The second pass of Merge. A failure or cancellation changes no data. */
  function mergeBackup(backup, taskOptions) {
    return attachmentStore.runExclusively(() =>
      importRecords(backup, { isMerge: true, taskOptions }),
    );
  }

  /** The second pass of Replace all. A failure or cancellation changes no data. */
  async function replaceAllData(backup, taskOptions) {
    const result = await attachmentStore.runExclusively(() =>
      importRecords(backup, { isMerge: false, taskOptions }),
    );
    // The transaction is committed, so this stage ignores the signal and cannot fail.
    await createYieldingReporter({ onProgress: taskOptions?.onProgress })('finishing', 1);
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
    mergeBackup,
    replaceAllData,
  };
}
