const STEP_COUNT = 20;

/**
 * Returns `reportStep(stage, fraction)`, which calls `onProgress({ stage, fraction })` only when the
 * stage or the rounded fraction changes, because each call renders a screen.
 */
export function createStepReporter(onProgress) {
  let progress = {};

  return function reportStep(stage, exactFraction) {
    const fraction = Math.round(exactFraction * STEP_COUNT) / STEP_COUNT;
    if (stage !== progress.stage || fraction !== progress.fraction) {
      progress = { stage, fraction };
      onProgress?.(progress);
    }
  };
}
