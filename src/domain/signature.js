import { sumValues } from '../utils/collections';

// A signature is a list of strokes. A stroke is a list of integer `[x, y]` points on the canvas.

export const SIGNATURE_CANVAS = { width: 900, height: 600 };
const MAX_POINT_COUNT = 3000;
const MIN_POINT_DISTANCE = 8;
// A smaller drawing is an accidental touch.
const MIN_SIGNATURE_SIZE = 40;

const countPoints = (strokes) => sumValues(strokes, ({ length }) => length);
const clampCoordinate = (value, maximum) => Math.round(Math.min(Math.max(value, 0), maximum));

const clampPoint = ([x, y]) => [
  clampCoordinate(x, SIGNATURE_CANVAS.width),
  clampCoordinate(y, SIGNATURE_CANVAS.height),
];

const isNonEmptyListOf = (isItem) => (value) =>
  Array.isArray(value) && value.length > 0 && value.every(isItem);

const isPoint = (value) =>
  isNonEmptyListOf(Number.isInteger)(value) && String(clampPoint(value)) === String(value);

export const isSignature = (value) =>
  isNonEmptyListOf(isNonEmptyListOf(isPoint))(value) && countPoints(value) <= MAX_POINT_COUNT;

export const isSignatureFull = (strokes) => countPoints(strokes) >= MAX_POINT_COUNT;

export function startStroke(strokes, point) {
  return isSignatureFull(strokes) ? strokes : [...strokes, [clampPoint(point)]];
}

/** Adds `point` to the last stroke, unless it is too near the previous point to be seen. */
export function extendStroke(strokes, point) {
  const stroke = strokes.at(-1);
  if (!stroke || isSignatureFull(strokes)) {
    return strokes;
  }
  const [x, y] = clampPoint(point);
  const [previousX, previousY] = stroke.at(-1);
  return Math.hypot(x - previousX, y - previousY) < MIN_POINT_DISTANCE
    ? strokes
    : [...strokes.slice(0, -1), [...stroke, [x, y]]];
}

export function getSignatureBounds(strokes) {
  const [xValues, yValues] = [0, 1].map((axis) => strokes.flat().map((point) => point[axis]));
  const [left, top] = [Math.min(...xValues), Math.min(...yValues)];
  return { left, top, width: Math.max(...xValues) - left, height: Math.max(...yValues) - top };
}

export function canSaveSignature(strokes) {
  const { width, height } = getSignatureBounds(strokes);
  return Math.max(width, height) >= MIN_SIGNATURE_SIZE;
}
