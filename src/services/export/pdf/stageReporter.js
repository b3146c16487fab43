import { createStepReporter } from '../../../utils/progressSteps';

const STAGE_RANGES = {
  preparing: [0, 0.3],
  fitting: [0.3, 0.5],
  printing: [0.5, 0.9],
  finishing: [0.9, 1],
};

/**
 * Returns `reportProgress(stage, stageFraction)`, which calls `onProgress({ stage, fraction })`.
 * `fraction` does not decrease when a stage is repeated.
 */
export function createStageReporter(onProgress) {
  const reportStep = createStepReporter(onProgress);
  let fraction = 0;

  return function reportProgress(stage, stageFraction) {
    const [start, end] = STAGE_RANGES[stage];
    fraction = Math.max(fraction, start + (end - start) * stageFraction);
    reportStep(stage, fraction);
  };
}
