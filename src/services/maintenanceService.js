import { logWarning } from '../utils/logging';

// expo-sqlite's default directory, relative to the document directory.
const DATABASE_PATH = 'SQLite/';

/** Never rejects: a failed operation runs again at the next launch. */
function runBackgroundOperation(operation) {
  return operation().catch((error) =>
    logWarning(`Background operation ${operation.name} failed`, error),
  );
}

export function createMaintenanceService({
  attachmentStore,
  temporaryFileService,
  storageReserve,
  fileSystem,
  device,
}) {
  async function excludeDataFromCloudBackup() {
    await device.excludeFromCloudBackup(fileSystem.documentDirectory + DATABASE_PATH);
    await attachmentStore.createDirectories();
    await fileSystem.createDirectory(storageReserve.directoryUri);
    for (const directoryUri of [...attachmentStore.directoryUris, storageReserve.directoryUri]) {
      await device.excludeFromCloudBackup(directoryUri);
    }
  }

  /** Runs after the first render. */
  async function runStartupOperations() {
    await runBackgroundOperation(excludeDataFromCloudBackup);
    await runBackgroundOperation(temporaryFileService.deleteStaleDirectories);
    await runBackgroundOperation(attachmentStore.deleteOrphanedFiles);
    await storageReserve.allocateReserve();
  }

  return { runStartupOperations };
}
