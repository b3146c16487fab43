import { findMaximum } from './layout/geometry';
import { hasWordFrames, replaceWords } from './layout/recognizedLines';

export const TILE_OVERLAP_FRACTION = 0.2;

const VERTICAL_AXIS = { start: 'top', length: 'height' };
const HORIZONTAL_AXIS = { start: 'left', length: 'width' };

const getCenter = ({ frame }, axis) => frame[axis.start] + frame[axis.length] / 2;

/** Moves a line or a word. Only the direction of `cornerPoints` is used, so they stay. */
function translateItem(item, axis, offset) {
  return {
    ...item,
    frame: item.frame && { ...item.frame, [axis.start]: item.frame[axis.start] + offset },
    elements: item.elements?.map((element) => translateItem(element, axis, offset)),
  };
}

/** Returns the items that go whole to one tile. A vertical tile edge cuts through lines. */
function listAtoms(line, axis) {
  return axis === HORIZONTAL_AXIS && hasWordFrames(line) ? line.elements : [line];
}

/**
 * Returns the position in the middle half of an overlap that is farthest from the `centers` of its
 * text. Frames differ slightly between two tiles, and must fall on the same side in both.
 */
function findBoundary(centers, overlapStart, overlapLength) {
  const [start, end] = [0.25, 0.75].map((fraction) => overlapStart + fraction * overlapLength);
  const positions = [start, end, ...centers.filter((center) => center > start && center < end)];
  positions.sort((first, second) => first - second);
  const gaps = positions.slice(1).map((position, index) => [positions[index], position]);
  const [gapStart, gapEnd] = findMaximum(gaps, ([first, second]) => second - first);
  return (gapStart + gapEnd) / 2;
}

function clipLine(line, axis, start = -Infinity, end = Infinity) {
  const atoms = listAtoms(line, axis);
  const keptAtoms = atoms.filter(
    (atom) => !atom.frame || (getCenter(atom, axis) >= start && getCenter(atom, axis) < end),
  );
  if (keptAtoms.length === 0) {
    return [];
  }
  return [keptAtoms.length === atoms.length ? line : replaceWords(line, keptAtoms)];
}

/**
 * Merges the recognitions of upright, overlapping `tiles`, each a `{ blocks, width, height }` in
 * reading order, into the `{ blocks }` of the whole image. Text in an overlap is kept once, by
 * position, so a repeated message is not lost.
 */
export function mergeTiles(tiles, { isVertical }) {
  const axis = isVertical ? VERTICAL_AXIS : HORIZONTAL_AXIS;
  const overlapLength = tiles[0][axis.length] * TILE_OVERLAP_FRACTION;
  const stride = tiles[0][axis.length] - overlapLength;
  const tileBlocks = tiles.map(({ blocks }, tileIndex) =>
    blocks.map(({ lines }) => lines.map((line) => translateItem(line, axis, tileIndex * stride))),
  );
  const centers = tileBlocks
    .flat(2)
    .flatMap((line) => listAtoms(line, axis))
    .filter(({ frame }) => frame)
    .map((atom) => getCenter(atom, axis));
  const boundaries = tiles
    .slice(1)
    .map((_, index) => findBoundary(centers, (index + 1) * stride, overlapLength));
  const blocks = tileBlocks.flatMap((blockLines, index) =>
    blockLines.map((lines) => ({
      lines: lines.flatMap((line) =>
        clipLine(line, axis, boundaries[index - 1], boundaries[index]),
      ),
    })),
  );
  return { blocks: blocks.filter(({ lines }) => lines.length > 0) };
}
