import { getLongEdge } from '../utils/imageGeometry';

// Above the 21:9 of the tallest single screenshot.
const MAX_ASPECT_RATIO = 2.5;
const MAX_UNTILED_LENGTH_PX = 2500;
const TILE_ASPECT_RATIO = 2.25;
const MIN_TILE_LENGTH_PX = 1250;

export const getAspectRatio = (size) => getLongEdge(size) / Math.min(size.width, size.height);

export const hasLongAspectRatio = (size) => getAspectRatio(size) > MAX_ASPECT_RATIO;

/** Whether an image of `size` becomes illegible if it is reduced to the length of a page. */
export function isLongImage(size) {
  return hasLongAspectRatio(size) && getLongEdge(size) > MAX_UNTILED_LENGTH_PX;
}

/**
 * Returns the `crop` of each of the equal tiles that cover an image along its long edge. Adjacent
 * tiles share `overlapFraction` of their length.
 */
export function splitIntoTiles(
  size,
  overlapFraction,
  { tileAspectRatio = TILE_ASPECT_RATIO, minTileLengthPx = MIN_TILE_LENGTH_PX } = {},
) {
  const maxLength = Math.max(
    tileAspectRatio / getAspectRatio(size),
    minTileLengthPx / getLongEdge(size),
  );
  const strideFraction = 1 - overlapFraction;
  const tileCount = Math.ceil((1 / maxLength - overlapFraction) / strideFraction);
  const length = 1 / (tileCount * strideFraction + overlapFraction);
  return Array.from({ length: tileCount }, (_, tileIndex) => {
    const offset = tileIndex * strideFraction * length;
    return size.height > size.width
      ? { left: 0, top: offset, width: 1, height: length }
      : { left: offset, top: 0, width: length, height: 1 };
  });
}
