import { AppError, ErrorCode } from '../../src/domain/errors';

const IDLE_POLL_INTERVAL_MS = 10;

/**
 * Wraps the storage adapters to apply `storage=full` and to count pending operations. On a full
 * volume every statement that writes fails, DELETE included. Deleting the storage reserve
 * frees space until the next file is written.
 */
export function createControlledStorage({ fileSystem, openDatabase, devState }) {
  let pendingOperationCount = 0;
  let hasFreedSpace = false;
  const isFull = () => devState.hasControl('storage', 'full') && !hasFreedSpace;

  function trackOperation(operation) {
    return async (...parameters) => {
      pendingOperationCount += 1;
      try {
        return await operation(...parameters);
      } finally {
        pendingOperationCount -= 1;
      }
    };
  }

  function trackMethods(adapter) {
    return Object.fromEntries(
      Object.entries(adapter).map(([name, member]) => [
        name,
        typeof member === 'function' ? trackOperation(member) : member,
      ]),
    );
  }

  function requireFreeSpace(writeData) {
    return async (...parameters) => {
      if (isFull()) {
        throw new AppError(ErrorCode.STORAGE_FULL, 'the control storage=full is set');
      }
      hasFreedSpace = false;
      return writeData(...parameters);
    };
  }

  /** As on a phone, the file is created or truncated before the write fails. */
  function controlFileWrite(writeFile) {
    return async (uri, data) => {
      if (isFull()) {
        await fileSystem.writeBytes(uri, new Uint8Array(0));
      }
      await requireFreeSpace(writeFile)(uri, data);
    };
  }

  async function deleteFile(uri) {
    hasFreedSpace ||= uri.includes('/reserve/') && (await fileSystem.getFileSize(uri)) > 0;
    await fileSystem.deleteFile(uri);
  }

  async function openWriter(uri) {
    const { writeBytes, close } = await fileSystem.openWriter(uri);
    return trackMethods({ writeBytes: requireFreeSpace(writeBytes), close });
  }

  async function openControlledDatabase() {
    const database = await openDatabase();
    return trackMethods({
      execAsync: (sql) => database.execAsync(sql),
      getAllAsync: (sql, parameters = []) => database.getAllAsync(sql, parameters),
      runAsync: (sql, parameters = []) => {
        if (isFull()) {
          throw new Error('Error code 13: database or disk is full');
        }
        return database.runAsync(sql, parameters);
      },
      closeAsync: () => database.closeAsync(),
    });
  }

  async function waitUntilIdle() {
    do {
      await new Promise((resolve) => setTimeout(resolve, IDLE_POLL_INTERVAL_MS));
    } while (pendingOperationCount > 0);
  }

  return {
    fileSystem: trackMethods({
      ...fileSystem,
      getAvailableBytes: () => (isFull() ? 0 : fileSystem.getAvailableBytes()),
      writeBytes: controlFileWrite(fileSystem.writeBytes),
      writeBase64: controlFileWrite(fileSystem.writeBase64),
      openWriter,
      deleteFile,
    }),
    openDatabase: trackOperation(openControlledDatabase),
    waitUntilIdle,
  };
}
