import { convertToAppError, ErrorCode } from '../domain/errors';
import { logWarning } from '../utils/logging';
import { createSerialQueue } from '../utils/serialQueue';

// expo-sqlite gives every failure the same code, so SQLITE_FULL is recognized by its message.
const STORAGE_FULL_PATTERN = /database or disk is full/;

function createExecutor(driver, scheduleTask) {
  async function callDriver(task) {
    try {
      return await scheduleTask(task);
    } catch (error) {
      const isStorageFull = STORAGE_FULL_PATTERN.test(error.message);
      throw convertToAppError(error, isStorageFull ? ErrorCode.STORAGE_FULL : ErrorCode.UNEXPECTED);
    }
  }

  return {
    executeScript: (sql) => callDriver(() => driver.execAsync(sql)),
    executeStatement: (sql, parameters = []) => callDriver(() => driver.runAsync(sql, parameters)),
    selectRows: (sql, parameters = []) => callDriver(() => driver.getAllAsync(sql, parameters)),
  };
}

/** Serializes access to `driver`, so that no statement runs inside another caller's transaction. */
export function createConnection(driver) {
  const enqueueTask = createSerialQueue();
  const unqueuedExecutor = createExecutor(driver, (task) => task());

  /** `callback` must use only the executor that it receives; the queued one would deadlock. */
  function runInTransaction(callback) {
    return enqueueTask(async () => {
      await unqueuedExecutor.executeScript('BEGIN');
      try {
        const result = await callback(unqueuedExecutor);
        await unqueuedExecutor.executeScript('COMMIT');
        return result;
      } catch (error) {
        // After SQLITE_FULL, SQLite can have rolled back already.
        await unqueuedExecutor
          .executeScript('ROLLBACK')
          .catch((rollbackError) => logWarning('ROLLBACK failed', rollbackError));
        throw error;
      }
    });
  }

  return { executor: createExecutor(driver, enqueueTask), runInTransaction };
}
