import { AppError, ErrorCode, throwIfCancelled } from '../../../domain/errors';
import { createSerialQueue } from '../../../utils/serialQueue';
import { raceWithTimeout } from '../../../utils/timeout';

// expo-print never settles if its WebView crashes.
const PRINT_TIMEOUT_MS = 120_000;

function throwTimeoutError() {
  throw new AppError(ErrorCode.PRINT_FAILED, `printToFile exceeded ${PRINT_TIMEOUT_MS} ms`);
}

async function raceWithSignal(promise, signal) {
  let handleAbort;
  const abortEvent = new Promise((resolve) => {
    handleAbort = resolve;
  });
  signal?.addEventListener('abort', handleAbort);
  try {
    return await Promise.race([promise, abortEvent.then(() => throwIfCancelled(signal))]);
  } finally {
    signal?.removeEventListener('abort', handleAbort);
  }
}

/**
 * Returns `printHtml(printOptions, signal)`, which resolves with the PDF's bytes. A native job
 * cannot be stopped: after a cancellation or timeout it runs to its end and deletes its own file.
 */
export function createPrintQueue({ printer, fileSystem, temporaryFileService }) {
  // Parallel jobs hang on Android.
  const enqueueOperation = createSerialQueue();

  async function printToBytes(printOptions) {
    const uri = await printer.printToFile(printOptions);
    return temporaryFileService.consumeFile(uri, () => fileSystem.readBytes(uri));
  }

  return async function printHtml(printOptions, signal) {
    throwIfCancelled(signal);
    const result = enqueueOperation(() => {
      throwIfCancelled(signal);
      return raceWithTimeout(printToBytes(printOptions), PRINT_TIMEOUT_MS, throwTimeoutError);
    });
    return raceWithSignal(result, signal);
  };
}
