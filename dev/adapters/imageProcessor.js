import { createCacheUri } from './cacheFiles';
import { drawJpeg } from './canvasJpeg';
import { AppError, ErrorCode } from '../../src/domain/errors';
import {
  getBoundedSize,
  getCropRectangle,
  getOutputSize,
  rotateSize,
} from '../../src/utils/imageGeometry';

/** The element has the upright size without decoding any pixel. */
function loadImageElement(blob) {
  const image = new window.Image();
  return new Promise((resolve, reject) => {
    image.onload = () => resolve(image);
    image.onerror = () => reject(new Error('the image element failed to load'));
    image.src = URL.createObjectURL(blob);
  }).finally(() => URL.revokeObjectURL(image.src));
}

export function createImageProcessor(fileSystem) {
  async function loadImage(uri, loadBlob) {
    try {
      return await loadBlob(new Blob([await fileSystem.readBytes(uri)]));
    } catch (cause) {
      throw new AppError(ErrorCode.IMAGE_UNDECODABLE, `cannot decode image: ${uri}`, { cause });
    }
  }

  async function getImageSize(uri) {
    const { width, height } = await loadImage(uri, loadImageElement);
    return { width, height };
  }

  async function createJpeg(options) {
    const { sourceUri, quality, crop, rotationDegrees = 0 } = options;
    // A bitmap is decoded off the main thread, as on a phone.
    const image = await loadImage(sourceUri, createImageBitmap);
    const { left, top, width, height } = getCropRectangle(image, crop);
    const outputSize = getOutputSize(getBoundedSize(image, options) ?? image, options);
    const canvasSize = rotateSize(outputSize, rotationDegrees);

    const jpegBytes = drawJpeg({ ...canvasSize, quality }, (context) => {
      context.imageSmoothingQuality = 'high';
      context.translate(canvasSize.width / 2, canvasSize.height / 2);
      context.rotate((rotationDegrees * Math.PI) / 180);
      context.translate(-outputSize.width / 2, -outputSize.height / 2);
      context.drawImage(image, left, top, width, height, 0, 0, outputSize.width, outputSize.height);
    });
    image.close();

    const uri = createCacheUri(fileSystem, '.jpg');
    await fileSystem.writeBytes(uri, jpegBytes);
    return { uri, ...canvasSize };
  }

  return { getImageSize, createJpeg };
}
