import { throwIfCancelled } from '../../domain/errors';
import { createStepReporter } from '../../utils/progressSteps';

const YIELD_INTERVAL_MS = 80;

/**
 * Returns `reportProgress(stage, fraction)`, which throws CANCELLED once `signal` is aborted. The
 * phone's file calls are synchronous, so awaiting them lets no render or tap through; this
 * function yields to the event loop every YIELD_INTERVAL_MS.
 */
export function createYieldingReporter({ signal, onProgress } = {}) {
  const reportStep = createStepReporter(onProgress);
  let lastYieldTimeMs = 0;
  let lastStage = null;

  return async function reportProgress(stage, fraction) {
    if (stage !== lastStage || Date.now() - lastYieldTimeMs >= YIELD_INTERVAL_MS) {
      reportStep(stage, fraction);
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldTimeMs = Date.now();
      lastStage = stage;
    }
    throwIfCancelled(signal);
  };
}
