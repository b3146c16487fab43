import {
  unstable_LowPriority as LOW_PRIORITY,
  unstable_scheduleCallback as scheduleCallback,
} from 'scheduler';

import { throwIfCancelled } from '../domain/errors';
import { createStepReporter } from '../utils/progressSteps';

const YIELD_INTERVAL_MS = 80;

// Android stops timers in the background, and React Native's setImmediate is a microtask. React's
// scheduler keeps running there, and handles pending input and renders before this priority.
const yieldToEventLoop = () => new Promise((resolve) => scheduleCallback(LOW_PRIORITY, resolve));

/**
 * Returns `reportProgress(stage, fraction)`, which throws CANCELLED once `signal` is aborted. The
 * phone's file calls are synchronous, so awaiting them lets no render or tap through; this
 * function yields to the event loop every `yieldIntervalMs`, and then awaits `onResume()`.
 */
export function createYieldingReporter({
  signal,
  onProgress,
  yieldIntervalMs = YIELD_INTERVAL_MS,
  onResume,
} = {}) {
  const reportStep = createStepReporter(onProgress);
  let lastYieldTimeMs = 0;
  let lastStage = null;

  return async function reportProgress(stage, fraction) {
    if (stage !== lastStage || Date.now() - lastYieldTimeMs >= yieldIntervalMs) {
      reportStep(stage, fraction);
      await yieldToEventLoop();
      await onResume?.();
      lastYieldTimeMs = Date.now();
      lastStage = stage;
    }
    throwIfCancelled(signal);
  };
}
