import { logWarning } from '../utils/logging';

// expo-sqlite's default directory, relative to the document directory.
const DATABASE_PATH = 'SQLite/';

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

  /** Runs after the first render. Never rejects: a failed task runs again at the next launch. */
  async function runStartupTasks() {
    const tasks = [
      temporaryFileService.deleteStaleDirectories,
      attachmentStore.deleteOrphanedFiles,
      excludeDataFromCloudBackup,
    ];
    for (const task of tasks) {
      await task().catch((error) => logWarning(`Startup task ${task.name} failed`, error));
    }
  }

  return { runStartupTasks };
}
