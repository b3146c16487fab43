import { AppError, ErrorCode, throwIfCancelled } from '../../../domain/errors';
import { raceWithTimeout } from '../../../utils/timeout';
import { raceWithSignal } from '../../cancellation';

// expo-print never settles if Android collects or crashes its WebView.
const BASE_TIMEOUT_MS = 10_000;
const HTML_CHARACTERS_PER_MS = 20;
const RETRY_TIMEOUT_FACTOR = 3;

/**
 * Returns `printHtml(printOptions, signal)`, which resolves with the PDF's bytes. A native job
 * cannot be stopped: after a cancellation or timeout it runs to its end and deletes its own file.
 */
export function createPrintQueue({ printer, fileSystem, temporaryFileService }) {
  let lastSettlement = Promise.resolve();

  async function printToBytes(printOptions) {
    const uri = await printer.printToFile(printOptions);
    return temporaryFileService.consumeFile(uri, fileSystem.readBytes);
  }

  async function runJob(printOptions, signal, previousSettlement) {
    const timeoutMs =
      BASE_TIMEOUT_MS + Math.round(printOptions.html.length / HTML_CHARACTERS_PER_MS);
    const retryTimeoutMs = timeoutMs * RETRY_TIMEOUT_FACTOR;
    // Parallel jobs hang on Android, but a lost job must not delay a smaller one by its own timeout.
    await raceWithTimeout(previousSettlement, timeoutMs, () => {});
    throwIfCancelled(signal);
    const firstAttempt = printToBytes(printOptions);
    return raceWithTimeout(firstAttempt, timeoutMs, () => {
      throwIfCancelled(signal);
      // The first attempt can be slow rather than lost.
      const attempts = Promise.race([firstAttempt, printToBytes(printOptions)]);
      return raceWithTimeout(attempts, retryTimeoutMs, () => {
        throw new AppError(ErrorCode.PRINT_FAILED, `printToFile exceeded ${retryTimeoutMs} ms`);
      });
    });
  }

  return function printHtml(printOptions, signal) {
    const result = runJob(printOptions, signal, lastSettlement);
    // The caller receives the rejection through `result`.
    lastSettlement = Promise.allSettled([result]).then(() => {});
    return raceWithSignal(result, signal);
  };
}
