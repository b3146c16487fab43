import { calculateQuantile } from './geometry';

const RADIANS_PER_DEGREE = Math.PI / 180;
const MAX_SKEW_ANGLE = 10 * RADIANS_PER_DEGREE;
const ANGLE_STEP = 0.2 * RADIANS_PER_DEGREE;
// Some angle aligns any single pair of lines, so a skew must align more than one.
const MIN_SCORE_GAIN = 1.5;

/** Returns the upright box of a line that is rotated clockwise by `angle` and bounded by `frame`. */
function deskewFrame(frame, angle) {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  const determinant = Math.cos(2 * angle);
  const width = Math.max((frame.width * cosine - frame.height * Math.abs(sine)) / determinant, 1);
  const height = Math.max((frame.height * cosine - frame.width * Math.abs(sine)) / determinant, 1);
  const x = frame.left + frame.width / 2;
  const y = frame.top + frame.height / 2;
  const left = x * cosine + y * sine - width / 2;
  return { left, right: left + width, centerY: y * cosine - x * sine, height };
}

/** Counts the pairs of `values`, weighted from 1 if equal to 0 if `tolerance` or more apart. */
function countAlignedPairs(values, tolerance) {
  const sortedValues = Float64Array.from(values).sort();
  let score = 0;
  let startIndex = 0;
  let windowSum = 0;
  sortedValues.forEach((value, index) => {
    while (value - sortedValues[startIndex] > tolerance) {
      windowSum -= sortedValues[startIndex];
      startIndex += 1;
    }
    const windowSize = index - startIndex;
    score += windowSize - (windowSize * value - windowSum) / tolerance;
    windowSum += value;
  });
  return score;
}

/** Returns the angle at which the most lines share a left edge or a row. */
function estimateAngleFromFrames(lines) {
  const characterWidths = lines.map(({ frame, text }) => frame.width / text.length);
  const tolerance = calculateQuantile(characterWidths, 0.5);
  function calculateScore(angle) {
    const boxes = lines.map(({ frame }) => deskewFrame(frame, angle));
    const leftEdges = boxes.map(({ left }) => left);
    const centers = boxes.map(({ centerY }) => centerY);
    return countAlignedPairs(leftEdges, tolerance) + countAlignedPairs(centers, tolerance);
  }

  // A line cannot be steeper than the diagonal of its frame.
  const diagonalAngles = lines.map(({ frame }) => Math.atan2(frame.height, frame.width));
  const maxAngle = Math.min(MAX_SKEW_ANGLE, calculateQuantile(diagonalAngles, 0.1));
  let best = { angle: 0, score: calculateScore(0) + MIN_SCORE_GAIN };
  for (let magnitude = ANGLE_STEP; magnitude <= maxAngle; magnitude += ANGLE_STEP) {
    for (const angle of [magnitude, -magnitude]) {
      const score = calculateScore(angle);
      best = score > best.score ? { angle, score } : best;
    }
  }
  return best.angle;
}

/** Corner points are preferred, because perspective tilts the margins without tilting the lines. */
function estimateSkewAngle(lines) {
  const angles = lines
    .filter(({ cornerPoints }) => cornerPoints?.length === 4)
    .map(({ cornerPoints: [start, end] }) => Math.atan2(end.y - start.y, end.x - start.x))
    .filter((angle) => Math.abs(angle) <= 2 * MAX_SKEW_ANGLE);
  return angles.length > 0 ? calculateQuantile(angles, 0.5) : estimateAngleFromFrames(lines);
}

/** Converts `{ text, block, frame, cornerPoints? }` to the lines that geometry.js describes. */
export function deskewLines(lines) {
  const angle = estimateSkewAngle(lines);
  return lines.map(({ text, block, frame }) => ({ text, block, ...deskewFrame(frame, angle) }));
}
