const MAX_DECODED_PIXELS = 28_000_000;
// A part of a screenshot of up to 1,440 × 31,000 px keeps its full width.
const MAX_DECODED_PIXELS_FOR_CROP = 45_000_000;

const FULL_CROP = { left: 0, top: 0, width: 1, height: 1 };

export const getLongEdge = ({ width, height }) => Math.max(width, height);

/** Returns `size` after a rotation by a multiple of 90 degrees. */
export function rotateSize({ width, height }, rotationDegrees) {
  return rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

function scaleSize({ width, height }, scale, roundLength) {
  const scaleLength = (length) => Math.max(1, roundLength(length * scale));
  return { width: scaleLength(width), height: scaleLength(height) };
}

/** Converts `crop`, in fractions, to a rectangle of at least one whole pixel inside `size`. */
export function getCropRectangle(size, crop = FULL_CROP) {
  function convertInterval(offset, length, pixelCount) {
    const start = Math.min(Math.round(offset * pixelCount), pixelCount - 1);
    const end = Math.min(Math.round((offset + length) * pixelCount), pixelCount);
    return [start, Math.max(1, end - start)];
  }
  const [left, width] = convertInterval(crop.left, crop.width, size.width);
  const [top, height] = convertInterval(crop.top, crop.height, size.height);
  return { left, top, width, height };
}

/** Returns the size at which `createJpeg` decodes an image of `size`, or null for its full size. */
export function getBoundedSize(size, { crop, longEdge }) {
  const excessRatio =
    (size.width * size.height) / (crop ? MAX_DECODED_PIXELS_FOR_CROP : MAX_DECODED_PIXELS);
  if (excessRatio <= 1) {
    return null;
  }
  // Decoders skip pixels only by powers of two, and allocate that bitmap before they scale it.
  const sampleSize = 2 ** Math.ceil(Math.log2(excessRatio) / 2);
  const outputScale = longEdge / getLongEdge(getCropRectangle(size, crop));
  return outputScale < 1 / sampleSize
    ? scaleSize(size, outputScale, Math.ceil)
    : scaleSize(size, 1 / sampleSize, Math.floor);
}

/** Returns the size of the result of `createJpeg`, before its rotation. */
export function getOutputSize(decodedSize, { crop, longEdge, allowsEnlargement = false }) {
  const rectangle = getCropRectangle(decodedSize, crop);
  const scale = longEdge / getLongEdge(rectangle);
  return scaleSize(rectangle, allowsEnlargement ? scale : Math.min(scale, 1), Math.round);
}
