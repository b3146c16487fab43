import { findMaximum } from './layout/geometry';
import { hasHorizontalFrame } from './layout/recognizedLines';
import { measurePlausibility } from './textPlausibility';
import { groupItems } from '../../utils/collections';

const ROTATIONS = [0, 90, 180, 270];
// Between the plausibility of inverted text, about 0.45, and of upright text, about 0.95.
const MIN_PLAUSIBILITY = 0.65;
// Plausibility is uncertain by about this much over the square root of the character count.
const UNCERTAINTY = 1.5;

const getCenter = ({ frame }) => ({
  x: frame.left + frame.width / 2,
  y: frame.top + frame.height / 2,
});

/** Returns the clockwise angle of the reading direction of `line`, as one of ROTATIONS. */
function getLineAngle({ elements = [], cornerPoints, ...line }) {
  const words = elements.filter(({ frame }) => frame);
  const [start, end] =
    words.length > 1 ? [words[0], words.at(-1)].map(getCenter) : (cornerPoints ?? []);
  if (!end) {
    return line.frame && !hasHorizontalFrame(line) ? 90 : 0;
  }
  return ROTATIONS.at(Math.round(Math.atan2(end.y - start.y, end.x - start.x) / (Math.PI / 2)));
}

function measureLines(lines = []) {
  return measurePlausibility(lines.map(({ text }) => text).join(' '));
}

/**
 * Scores the upright lines of `recognition`. `correctionDegrees` is the further rotation that is
 * most likely to be upright. ML Kit reads rotated text on Android, but orders it as if it were
 * upright; on iOS it returns nothing or implausible text.
 */
function assessRecognition({ blocks }) {
  const linesByAngle = groupItems(
    blocks.flatMap(({ lines }) => lines),
    getLineAngle,
  );
  const measurements = ROTATIONS.map((angle) => ({
    angle,
    ...measureLines(linesByAngle.get(angle)),
  }));
  const dominant = findMaximum(measurements, ({ characterCount }) => characterCount);
  const isPlausible = dominant.plausibility >= MIN_PLAUSIBILITY;
  const [{ characterCount, plausibility }] = measurements;
  const errorMargin = UNCERTAINTY * Math.sqrt(characterCount);
  return {
    errorMargin,
    score: characterCount * plausibility ** 2,
    isConclusive:
      dominant.angle === 0 && (plausibility - MIN_PLAUSIBILITY) * characterCount > errorMargin,
    correctionDegrees: 360 - dominant.angle + (isPlausible ? 0 : 180),
  };
}

/**
 * Calls `recognizeRotated(rotationDegrees)` until the text is upright, at most once for each of
 * `rotations`. Resolves to the best `{ rotationDegrees, recognition }`.
 */
export async function findUprightRotation(recognizeRotated, rotations = ROTATIONS) {
  const attempts = [];
  const untriedRotations = new Set(rotations);
  let likelyDegrees = 0;
  while (untriedRotations.size > 0) {
    const [rotationDegrees] = untriedRotations.has(likelyDegrees)
      ? [likelyDegrees]
      : untriedRotations;
    untriedRotations.delete(rotationDegrees);
    const recognition = await recognizeRotated(rotationDegrees);
    const { score, errorMargin, isConclusive, correctionDegrees } = assessRecognition(recognition);
    const result = { rotationDegrees, recognition };
    if (isConclusive) {
      return result;
    }
    // Most images are upright, and a short code can be more plausible upside down.
    attempts.push({ result, score: rotationDegrees === 0 ? score + errorMargin : score });
    likelyDegrees = (rotationDegrees + correctionDegrees) % 360;
  }
  return findMaximum(attempts, ({ score }) => score).result;
}
