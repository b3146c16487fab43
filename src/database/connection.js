import { AppError, convertToAppError, ErrorCode } from '../domain/errors';
import { logWarning } from '../utils/logging';
import { createSerialQueue } from '../utils/serialQueue';
import { removeNulCharacters } from '../utils/text';

// expo-sqlite gives every failure the same code, so SQLITE_FULL is recognized by its message.
const STORAGE_FULL_PATTERN = /database or disk is full/;

const WRITTEN_TABLE_PATTERN = /^\s*(?:INSERT INTO|REPLACE INTO|UPDATE|DELETE FROM) (\w+)/;

function encodeParameter(value) {
  if (typeof value === 'string') {
    return removeNulCharacters(value);
  }
  return typeof value === 'boolean' ? Number(value) : value;
}

/** Calls `onWrite(tableName)` after each statement that changed a row. */
function createExecutor(driver, scheduleOperation, onWrite) {
  async function callDriver(operation) {
    try {
      return await scheduleOperation(operation);
    } catch (error) {
      const isStorageFull = STORAGE_FULL_PATTERN.test(error.message);
      throw convertToAppError(error, isStorageFull ? ErrorCode.STORAGE_FULL : ErrorCode.UNEXPECTED);
    }
  }

  async function executeStatement(sql, parameters = []) {
    const { changes } = await callDriver(() =>
      driver.runAsync(sql, parameters.map(encodeParameter)),
    );
    if (changes > 0) {
      onWrite(WRITTEN_TABLE_PATTERN.exec(sql)[1]);
    }
  }

  return {
    executeScript: (sql) => callDriver(() => driver.execAsync(sql)),
    executeStatement,
    selectRows: (sql, parameters = []) =>
      callDriver(() => driver.getAllAsync(sql, parameters.map(encodeParameter))),
  };
}

/** Serializes access to `driver`, so that no statement runs inside another caller's transaction. */
export function createConnection(driver) {
  const enqueueOperation = createSerialQueue();
  const listeners = new Set();
  const notifyListeners = (tableNames) => listeners.forEach((listener) => listener(tableNames));

  /** Calls `listener(tableNames)` after each committed write. Returns a function that removes it. */
  function addCommitListener(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  /** `callback` must use only the executor that it receives; the queued one would deadlock. */
  function runInTransaction(callback) {
    return enqueueOperation(async () => {
      const tableNames = new Set();
      const unqueuedExecutor = createExecutor(
        driver,
        (operation) => operation(),
        (tableName) => tableNames.add(tableName),
      );
      // The queue already isolates reads, so BEGIN waits for the first write.
      let beginning = null;
      let hasFailed = false;
      const beginBefore =
        (executeSql) =>
        async (...parameters) => {
          if (!hasFailed) {
            await (beginning ??= unqueuedExecutor.executeScript('BEGIN'));
          }
          if (hasFailed) {
            throw new AppError(ErrorCode.CANCELLED, 'another statement of the transaction failed');
          }
          return executeSql(...parameters);
        };
      try {
        const result = await callback({
          selectRows: unqueuedExecutor.selectRows,
          executeScript: beginBefore(unqueuedExecutor.executeScript),
          executeStatement: beginBefore(unqueuedExecutor.executeStatement),
        });
        if (beginning) {
          await unqueuedExecutor.executeScript('COMMIT');
        }
        if (tableNames.size > 0) {
          notifyListeners([...tableNames]);
        }
        return result;
      } catch (error) {
        hasFailed = true;
        const [{ status: beginStatus }] = await Promise.allSettled([beginning]);
        if (beginning && beginStatus === 'fulfilled') {
          // After SQLITE_FULL, SQLite can have rolled back already.
          await unqueuedExecutor
            .executeScript('ROLLBACK')
            .catch((rollbackError) => logWarning('ROLLBACK failed', rollbackError));
        }
        throw error;
      }
    });
  }

  return {
    executor: createExecutor(driver, enqueueOperation, (tableName) => notifyListeners([tableName])),
    runInTransaction,
    addCommitListener,
  };
}
