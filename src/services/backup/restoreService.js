import { createSnapshotReader } from './automatic/snapshotReader';
import { readBackupFile } from './backupFile';
import { selectPeriodRecords } from './backupPeriods';
import { createMergePlanner } from './merge/mergePlanner';
import { countRecords, loadRecords } from './recordTypes';
import { createRestoreExecutor } from './restoreExecutor';
import { createRestorePlan } from './restorePlan';
import { prepareMerge, prepareReplacement } from './restoreTransaction';
import { mapValues, pickFields } from '../../utils/collections';
import { logWarning } from '../../utils/logging';
import { createYieldingReporter } from '../yieldingReporter';

/**
 * A restore has two passes. `openBackup` or `openSnapshot` validates and changes no data. Then
 * `mergeBackup` or `replaceAllData` either succeeds or changes no data. These leave damaged
 * attachments out only if their option `confirmOmissions(omissions)` resolves to true.
 */
export function createRestoreService(dependencies) {
  const { runInTransaction, attachmentStore, temporaryFileService } = dependencies;
  const { fileSystem, filePicker, backupDirectory } = dependencies;
  const createMergePlan = createMergePlanner(dependencies);
  const executePlan = createRestoreExecutor(dependencies);
  const snapshotReader = createSnapshotReader(dependencies);

  /** Returns the picked file, or null. Android can give a JSON file any type, so none is excluded. */
  async function pickBackupFile() {
    const [pickedFile] = await filePicker.pickDocuments({ mimeType: '*/*', allowsMultiple: false });
    return pickedFile ?? null;
  }

  /** `closeBackup`, a failure or the next launch deletes the picked copy. */
  async function openBackup(pickedFile, operationOptions) {
    const reportProgress = createYieldingReporter(operationOptions);
    let { uri } = pickedFile;
    try {
      const temporaryUri = `${await temporaryFileService.createTemporaryDirectory()}backup.json`;
      await fileSystem.moveFile(uri, temporaryUri);
      uri = temporaryUri;
      const backup = await readBackupFile(fileSystem, uri, reportProgress);
      // A snapshot that is picked as a file comes without its directory.
      const lacksFiles = backup.records.attachments.some(({ dataRange }) => !dataRange);
      return { ...backup, uri, fileName: pickedFile.fileName, lacksFiles };
    } catch (error) {
      await temporaryFileService.deleteTemporaryEntry(uri);
      throw error;
    }
  }

  /** Counts what Replace all would delete, and the part of it that a backup of `period` cannot hold. */
  async function countReplacedRecords(period) {
    const records = await runInTransaction(loadRecords);
    const periodRecords = period ? selectPeriodRecords(records, period) : records;
    const counts = countRecords(records);
    return {
      counts,
      countsOutsidePeriod: mapValues(counts, (count, name) => count - periodRecords[name].length),
    };
  }

  /** Returns the `differences` and `omissions` that `mergeBackup` would have. Writes nothing. */
  async function reviewMerge(backup, { prefersBackup, ...operationOptions } = {}) {
    const reportProgress = createYieldingReporter(operationOptions);
    const plan = await createMergePlan({ backup, prefersBackup, reportProgress });
    return pickFields(plan, ['differences', 'omissions']);
  }

  /** A difference takes the backup's version if `prefersBackup(differenceId)`. */
  async function mergeBackup(
    backup,
    { prefersBackup, confirmOmissions, ...operationOptions } = {},
  ) {
    const reportProgress = createYieldingReporter(operationOptions);
    const result = await executePlan({
      backup,
      plan: await createMergePlan({ backup, prefersBackup, reportProgress }),
      prepareDatabase: prepareMerge,
      confirmOmissions,
      reportProgress,
    });
    return { ...result, isMerge: true };
  }

  async function replaceAllData(backup, { confirmOmissions, signal, onProgress } = {}) {
    const result = await executePlan({
      backup,
      plan: createRestorePlan(backup.records),
      prepareDatabase: prepareReplacement,
      confirmOmissions,
      reportProgress: createYieldingReporter({ signal, onProgress }),
    });
    // The transaction is committed, so this stage ignores the signal and cannot fail.
    await createYieldingReporter({ onProgress })('finishing', 1);
    await attachmentStore
      .deleteOrphanedFiles()
      .catch((error) => logWarning('Deleting the replaced attachment files failed', error));
    return result;
  }

  return {
    pickBackupFile,
    openBackup,
    closeBackup: async ({ uri }) => uri && temporaryFileService.deleteTemporaryEntry(uri),
    pickDirectory: () => backupDirectory.pickDirectory(),
    listInstallations: snapshotReader.listInstallations,
    openSnapshot: (installation, snapshotIndex, operationOptions) =>
      snapshotReader.openSnapshot(
        installation,
        snapshotIndex,
        createYieldingReporter(operationOptions),
      ),
    countReplacedRecords,
    reviewMerge,
    mergeBackup,
    replaceAllData,
  };
}
