import { createCacheUri } from './cacheFiles';
import { drawJpeg } from './canvasJpeg';
import { AppError, ErrorCode } from '../../src/domain/errors';
import {
  getBoundedSize,
  getCropRectangle,
  getOutputSize,
  rotateSize,
} from '../../src/utils/imageGeometry';

/** The browser applies the EXIF orientation, and decodes the pixels when they are first drawn. */
function loadImageElement(bytes) {
  const image = new window.Image();
  return new Promise((resolve, reject) => {
    image.onload = () => resolve(image);
    image.onerror = () => reject(new Error('the image element failed to load'));
    image.src = URL.createObjectURL(new Blob([bytes]));
  }).finally(() => URL.revokeObjectURL(image.src));
}

export function createImageProcessor(fileSystem) {
  async function loadImage(uri) {
    try {
      return await loadImageElement(await fileSystem.readBytes(uri));
    } catch (cause) {
      throw new AppError(ErrorCode.IMAGE_UNDECODABLE, `cannot decode image: ${uri}`, { cause });
    }
  }

  async function getImageSize(uri) {
    const { width, height } = await loadImage(uri);
    return { width, height };
  }

  async function createJpeg(options) {
    const { sourceUri, quality, crop, rotationDegrees = 0 } = options;
    const image = await loadImage(sourceUri);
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

    const uri = createCacheUri(fileSystem, '.jpg');
    await fileSystem.writeBytes(uri, jpegBytes);
    return { uri, ...canvasSize };
  }

  return { getImageSize, createJpeg };
}
