import { IMAGE_KINDS } from './imageKinds';
import { splitIntoChunks, sumValues } from '../../../utils/collections';
import { settleAll } from '../../../utils/promises';

// Images are encoded this many at a time, and the total is extrapolated after each batch.
const BATCH_SIZE = 4;

const sumSizes = (images) => sumValues(images, (image) => image.sizeBytes);

export function createImageFitter({ imageProcessor, fileSystem, temporaryFileService }) {
  async function encodeImage({ kind, uri: sourceUri }, levelIndex) {
    const encoding = IMAGE_KINDS[kind].reducedEncodings[levelIndex];
    const { uri } = await imageProcessor.createJpeg({ sourceUri, ...encoding });
    return temporaryFileService.consumeFile(uri, fileSystem.readBytes);
  }

  /** Returns null as soon as the extrapolated total exceeds `budgetBytes`. */
  async function encodeImages(images, levelIndex, budgetBytes, reportProgress) {
    const totalInputBytes = sumSizes(images);
    const bytesByImage = new Map();
    let inputBytes = 0;
    let outputBytes = 0;
    for (const batch of splitIntoChunks(images, BATCH_SIZE)) {
      await reportProgress('fitting', inputBytes / totalInputBytes);
      const results = await settleAll(batch.map((image) => encodeImage(image, levelIndex)));
      for (const [index, image] of batch.entries()) {
        inputBytes += image.sizeBytes;
        outputBytes += Math.min(results[index].length, image.sizeBytes);
        if (results[index].length < image.sizeBytes) {
          bytesByImage.set(image, results[index]);
        }
      }
      if ((outputBytes / inputBytes) * totalInputBytes > budgetBytes) {
        return null;
      }
    }
    return bytesByImage;
  }

  /** Uses the first level of `reducedEncodings` that saves `excessBytes`, or else the last. */
  async function reduceImages(images, excessBytes, reportProgress) {
    // The largest files dominate the total, so they are the most representative sample.
    const sortedImages = [...images].sort((first, second) => second.sizeBytes - first.sizeBytes);
    const lastLevelIndex = IMAGE_KINDS[images[0].kind].reducedEncodings.length - 1;
    let bytesByImage = null;
    for (let levelIndex = 0; !bytesByImage; levelIndex += 1) {
      const budgetBytes = levelIndex < lastLevelIndex ? sumSizes(images) - excessBytes : Infinity;
      bytesByImage = await encodeImages(sortedImages, levelIndex, budgetBytes, reportProgress);
    }
    return bytesByImage;
  }

  /**
   * Returns a Map from each image that had to be reduced for `budgetBytes` to its new bytes.
   * Screenshots and pages are reduced only once the ordinary photos are at their smallest.
   */
  return async function fitImages(images, budgetBytes, { reportProgress }) {
    const bytesByImage = new Map();
    let excessBytes = sumSizes(images) - budgetBytes;
    for (const kinds of [['photo'], ['screenshot', 'wideScreenshot', 'page']]) {
      const group = images.filter(({ kind }) => kinds.includes(kind));
      if (excessBytes > 0 && group.length > 0) {
        for (const [image, bytes] of await reduceImages(group, excessBytes, reportProgress)) {
          bytesByImage.set(image, bytes);
          excessBytes -= image.sizeBytes - bytes.length;
        }
      }
    }
    return bytesByImage;
  };
}
