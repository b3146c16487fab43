import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { AppError, ErrorCode } from '../../src/domain/errors';
import { getBoundedSize, getCropRectangle, getOutputSize } from '../../src/utils/imageGeometry';

/** Returns the `imageProcessor` adapter. It reads and writes through `fileSystem`. */
export function createNodeImageProcessor(fileSystem) {
  /** Resolves to the result of `callback(image, uprightSize)`. */
  async function processImage(uri, callback) {
    try {
      const image = sharp(await fileSystem.readBytes(uri), { autoOrient: true });
      const { width, height } = (await image.metadata()).autoOrient;
      return await callback(image, { width, height });
    } catch (cause) {
      throw new AppError(ErrorCode.IMAGE_UNDECODABLE, `cannot decode image: ${uri}`, { cause });
    }
  }

  const getImageSize = (uri) => processImage(uri, (image, size) => size);

  async function createJpeg(options) {
    const { sourceUri, quality, crop, rotationDegrees = 0 } = options;
    const { data, info } = await processImage(sourceUri, (image, size) =>
      // `extract` disables the decoder's own downscaling.
      (crop ? image.extract(getCropRectangle(size, crop)) : image)
        .resize({ ...getOutputSize(getBoundedSize(size, options) ?? size, options), fit: 'fill' })
        .rotate(rotationDegrees)
        .flatten({ background: 'white' })
        .jpeg({ quality: Math.round(quality * 100) })
        .toBuffer({ resolveWithObject: true }),
    );
    const uri = `${fileSystem.cacheDirectory}${randomUUID()}.jpg`;
    await fileSystem.writeBytes(uri, data);
    return { uri, width: info.width, height: info.height };
  }

  return { getImageSize, createJpeg };
}
