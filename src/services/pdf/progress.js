const STAGE_RANGES = {
  preparing: [0, 0.3],
  fitting: [0.3, 0.5],
  printing: [0.5, 0.9],
  finishing: [0.9, 1],
};
// Each update renders a screen, so the fraction advances in steps and not once per photo.
const STEP_COUNT = 20;

/**
 * Returns `reportProgress(stage, stageFraction)`, which calls `onProgress({ stage, fraction })`.
 * `fraction` does not decrease when a stage is repeated.
 */
export function createProgressReporter(onProgress) {
  let progress = { stage: null, fraction: 0 };

  return function reportProgress(stage, stageFraction) {
    const [start, end] = STAGE_RANGES[stage];
    const stepIndex = Math.round((start + (end - start) * stageFraction) * STEP_COUNT);
    const fraction = Math.max(progress.fraction, stepIndex / STEP_COUNT);
    if (stage !== progress.stage || fraction !== progress.fraction) {
      progress = { stage, fraction };
      onProgress?.(progress);
    }
  };
}
