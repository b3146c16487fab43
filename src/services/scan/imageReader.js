import { calculateQuantile } from './layout/geometry';
import { assemblePageText } from './layout/pageText';
import { findUprightRotation } from './orientation';
import { mergeTiles, TILE_OVERLAP_FRACTION } from './tileMerge';
import { AppError, ErrorCode, throwIfCancelled } from '../../domain/errors';
import { isLongImage, splitIntoTiles } from '../../domain/longImages';
import { sumValues } from '../../utils/collections';
import { rotateSize } from '../../utils/imageGeometry';
import { raceWithTimeout } from '../../utils/timeout';

// 2,500 px on an A4 page is 214 dpi.
export const RECOGNITION_ENCODING = { longEdge: 2500, quality: 0.92, allowsEnlargement: true };

const RECOGNITION_TIMEOUT_MS = 60_000;
const LARGE_LINE_HEIGHT_PX = 24;
// Fragments of the words that tile edges cut can add this much text.
const MAX_FRAGMENT_RATIO = 1.5;

function throwTimeoutError() {
  throw new AppError(
    ErrorCode.RECOGNITION_FAILED,
    `recognizeText exceeded ${RECOGNITION_TIMEOUT_MS} ms`,
  );
}

const listLines = ({ blocks }) => blocks.flatMap(({ lines }) => lines);
const countCharacters = (recognition) =>
  sumValues(listLines(recognition), ({ text }) => text.length);

/** A word of a banner can be wider than the overlap of two tiles, but is legible without tiles. */
function selectWideRecognition(untiled, tiled) {
  const heights = listLines(untiled).map(({ frame }) => frame?.height ?? 0);
  const isBanner =
    calculateQuantile(heights, 0.5) >= LARGE_LINE_HEIGHT_PX &&
    countCharacters(tiled) <= MAX_FRAGMENT_RATIO * countCharacters(untiled);
  return isBanner ? untiled : tiled;
}

/**
 * Returns `readImage({ uri, size, rotationDegrees }, { signal, onProgress })`, which resolves to
 * `{ text, rotationDegrees }`. Without `rotationDegrees` the rotation is detected. Unless
 * `isLongImage(size)`, `uri` must be a JPEG of RECOGNITION_ENCODING without an EXIF orientation.
 */
export function createImageReader({ imageProcessor, textRecognizer, consumeFile }) {
  async function recognizeJpeg({ uri, width, height }, signal) {
    throwIfCancelled(signal);
    const { blocks } = await raceWithTimeout(
      textRecognizer.recognizeText(uri),
      RECOGNITION_TIMEOUT_MS,
      throwTimeoutError,
    );
    throwIfCancelled(signal);
    return { blocks, width, height };
  }

  async function recognizeRegion(region, signal) {
    const jpeg = await imageProcessor.createJpeg({ ...region, ...RECOGNITION_ENCODING });
    return consumeFile(jpeg.uri, () => recognizeJpeg(jpeg, signal));
  }

  async function recognizeImage({ uri, size }, rotationDegrees, { signal, onProgress }) {
    const region = { sourceUri: uri, rotationDegrees };
    // The recognizer reports no progress within a call, so the running one counts as half.
    if (!isLongImage(size)) {
      onProgress(0.5);
      return rotationDegrees === 0
        ? recognizeJpeg({ uri, ...size }, signal)
        : recognizeRegion(region, signal);
    }
    const crops = splitIntoTiles(size, TILE_OVERLAP_FRACTION);
    const isReversed = [180, size.height > size.width ? 90 : 270].includes(rotationDegrees);
    const tiles = [];
    for (const crop of isReversed ? crops.reverse() : crops) {
      onProgress((tiles.length + 0.5) / crops.length);
      tiles.push(await recognizeRegion({ ...region, crop }, signal));
    }
    const { width, height } = rotateSize(size, rotationDegrees);
    const isVertical = height > width;
    const tiled = mergeTiles(tiles, { isVertical });
    return isVertical ? tiled : selectWideRecognition(await recognizeRegion(region, signal), tiled);
  }

  return async function readImage(image, options) {
    const { recognition, rotationDegrees } = await findUprightRotation(
      (degrees) => recognizeImage(image, degrees, options),
      image.rotationDegrees === undefined ? undefined : [image.rotationDegrees],
    );
    return { text: assemblePageText(recognition), rotationDegrees };
  };
}
