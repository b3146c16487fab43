import { logWarning } from '../utils/logging';

// expo-sqlite's default directory, relative to the document directory.
const DATABASE_PATH = 'SQLite/';

/** Never rejects: a failed task runs again at the next launch. */
function runBackgroundTask(task) {
  return task().catch((error) => logWarning(`Background task ${task.name} failed`, error));
}

export function createMaintenanceService({
  attachmentStore,
  temporaryFileService,
  fileSystem,
  device,
}) {
  async function excludeDataFromCloudBackup() {
    await device.excludeFromCloudBackup(fileSystem.documentDirectory + DATABASE_PATH);
    await attachmentStore.createDirectories();
    for (const directoryUri of attachmentStore.directoryUris) {
      await device.excludeFromCloudBackup(directoryUri);
    }
  }

  /** Runs after the first render. */
  async function runStartupTasks() {
    await runBackgroundTask(excludeDataFromCloudBackup);
    await runBackgroundTask(temporaryFileService.deleteStaleDirectories);
    await runBackgroundTask(attachmentStore.deleteOrphanedFiles);
  }

  return { runStartupTasks };
}
