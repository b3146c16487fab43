import { dirname } from 'node:path';

import { createNodeBackupDirectory } from './adapters/nodeBackupDirectory';
import { AppError, ErrorCode } from '../src/domain/errors';

/**
 * Fails one file or database operation. Pass `overrideAdapters` to createTestEnvironment. The fault
 * `storageFull` affects that operation alone. After `termination`, no later operation has an effect,
 * so no cleanup or ROLLBACK runs. A failing file write stores half of its data.
 */
export function createFaultInjector() {
  let fault = null;
  let operationCount = 0;

  function wrapOperation(name, operation, createError) {
    return async (...parameters) => {
      const operationIndex = operationCount;
      operationCount += 1;
      const isFaulty = operationIndex === fault?.operationIndex;
      const isTerminated = fault?.type === 'termination' && operationIndex > fault.operationIndex;
      if (!isFaulty && !isTerminated) {
        const result = await operation(...parameters);
        return name.startsWith('open') ? wrapMethods(result, createError) : result;
      }
      if (name === 'close') {
        // The operating system releases a descriptor in either case.
        await operation();
      } else if (isFaulty && name.startsWith('write')) {
        const data = parameters.pop();
        // A multiple of 4 keeps Base64 valid.
        await operation(...parameters, data.slice(0, Math.floor(data.length / 8) * 4));
      }
      throw createError();
    };
  }

  function wrapMethods(adapter, createError) {
    const methodNames = Object.keys(adapter).filter((name) => typeof adapter[name] === 'function');
    const entries = methodNames.map((name) => [
      name,
      wrapOperation(name, adapter[name], createError),
    ]);
    return { ...adapter, ...Object.fromEntries(entries) };
  }

  return {
    overrideAdapters({ fileSystem: realFileSystem, backupDirectory, openDatabase }) {
      const fileSystem = wrapMethods(
        realFileSystem,
        () => new AppError(ErrorCode.STORAGE_FULL, 'injected ENOSPC'),
      );
      const rootDirectory = dirname(backupDirectory.controls.pickedPath);
      return {
        fileSystem,
        backupDirectory: createNodeBackupDirectory(fileSystem, rootDirectory),
        openDatabase: async () =>
          wrapMethods(await openDatabase(), () => new Error('database or disk is full')),
      };
    },

    /** `nextFault` is `{ type, operationIndex }` or null. Returns `{ result, error, operationCount }`. */
    async runWithFault(nextFault, operation) {
      fault = nextFault;
      operationCount = 0;
      const [{ value: result, reason: error }] = await Promise.allSettled([operation()]);
      fault = null;
      return { result, error, operationCount };
    },
  };
}
