import { ErrorCode, hasErrorCode } from '../domain/errors';
import { logWarning } from '../utils/logging';

const RESERVE_BYTES = 1024 * 1024;

/**
 * SQLite needs space for its log even to delete rows. The reserve is a file that is deleted for a
 * deletion on a full volume, so that the user can always free space from inside the app.
 */
export function createStorageReserve({ fileSystem, runInTransaction }) {
  const directoryUri = `${fileSystem.documentDirectory}reserve/`;
  const fileUri = `${directoryUri}reserve.bin`;

  /** Never rejects: the next launch tries again. */
  async function allocateReserve() {
    try {
      if ((await fileSystem.getFileSize(fileUri)) !== RESERVE_BYTES) {
        await fileSystem.createDirectory(directoryUri);
        await fileSystem.writeBytes(fileUri, new Uint8Array(RESERVE_BYTES));
      }
    } catch (error) {
      logWarning('Allocating the storage reserve failed', error);
    }
  }

  /** `runInTransaction` for a `callback` that deletes data. It can run twice. */
  async function runDeletion(callback) {
    try {
      return await runInTransaction(callback);
    } catch (error) {
      if (!hasErrorCode(error, ErrorCode.STORAGE_FULL)) {
        throw error;
      }
    }
    await fileSystem.deleteFile(fileUri);
    return runInTransaction(callback).finally(allocateReserve);
  }

  return { directoryUri, allocateReserve, runDeletion };
}
