import { createCacheUri } from './cacheFiles';
import { drawJpeg } from './canvasJpeg';
import { AppError, ErrorCode } from '../../src/domain/errors';

export function createImageProcessor(fileSystem) {
  /** The browser applies the EXIF orientation while it decodes. */
  async function decodeImage(uri) {
    try {
      return await createImageBitmap(new Blob([await fileSystem.readBytes(uri)]));
    } catch (cause) {
      throw new AppError(ErrorCode.IMAGE_UNDECODABLE, `cannot decode image: ${uri}`, { cause });
    }
  }

  async function createJpeg(options) {
    const { sourceUri, longEdge, quality, allowsEnlargement, rotationDegrees = 0 } = options;
    const bitmap = await decodeImage(sourceUri);
    const requestedScale = longEdge / Math.max(bitmap.width, bitmap.height);
    const scale = allowsEnlargement ? requestedScale : Math.min(requestedScale, 1);
    const scaledWidth = Math.max(1, Math.round(bitmap.width * scale));
    const scaledHeight = Math.max(1, Math.round(bitmap.height * scale));
    const [width, height] =
      rotationDegrees % 180 === 0 ? [scaledWidth, scaledHeight] : [scaledHeight, scaledWidth];

    const jpegBytes = drawJpeg({ width, height, quality }, (context) => {
      context.imageSmoothingQuality = 'high';
      context.translate(width / 2, height / 2);
      context.rotate((rotationDegrees * Math.PI) / 180);
      context.drawImage(bitmap, -scaledWidth / 2, -scaledHeight / 2, scaledWidth, scaledHeight);
    });
    bitmap.close();

    const uri = createCacheUri(fileSystem, '.jpg');
    await fileSystem.writeBytes(uri, jpegBytes);
    return { uri, width, height };
  }

  return { createJpeg };
}
