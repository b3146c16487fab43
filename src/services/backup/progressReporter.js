import { throwIfCancelled } from '../../domain/errors';

const YIELD_INTERVAL_MS = 80;

/**
 * Returns `reportProgress(phase, fraction)`, which throws CANCELLED once `signal` is aborted. The
 * phone's file calls are synchronous, so awaiting them lets no render or tap through; this
 * function yields to the event loop every YIELD_INTERVAL_MS.
 */
export function createProgressReporter({ signal, onProgress } = {}) {
  let lastYieldTimeMs = 0;
  let lastPhase = null;

  return async function reportProgress(phase, fraction) {
    if (phase !== lastPhase || Date.now() - lastYieldTimeMs >= YIELD_INTERVAL_MS) {
      onProgress?.({ phase, fraction });
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldTimeMs = Date.now();
      lastPhase = phase;
    }
    throwIfCancelled(signal);
  };
}
