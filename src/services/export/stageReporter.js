import { createYieldingReporter } from '../yieldingReporter';

const STAGE_RANGES = {
  preparing: [0, 0.25],
  printing: [0.25, 0.6],
  writing: [0.3, 0.9],
  fitting: [0.6, 0.9],
  finishing: [0.9, 1],
};

/**
 * Returns `reportProgress(stage, stageFraction)`, which calls `onProgress({ stage, fraction })` and
 * throws CANCELLED once `signal` is aborted. `fraction` does not decrease when a stage is repeated.
 */
export function createStageReporter({ signal, onProgress }) {
  const reportStep = createYieldingReporter({ signal, onProgress });
  let fraction = 0;

  return function reportProgress(stage, stageFraction = 0) {
    const [start, end] = STAGE_RANGES[stage];
    fraction = Math.max(fraction, start + (end - start) * stageFraction);
    return reportStep(stage, fraction);
  };
}
