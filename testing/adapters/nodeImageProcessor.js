import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { AppError, ErrorCode } from '../../src/domain/errors';

/** Returns the `imageProcessor` adapter. It reads and writes through `fileSystem`. */
export function createNodeImageProcessor(fileSystem) {
  async function encodeJpeg({
    sourceUri,
    longEdge,
    quality,
    allowsEnlargement = false,
    rotationDegrees = 0,
  }) {
    try {
      return await sharp(await fileSystem.readBytes(sourceUri))
        .autoOrient()
        .rotate(rotationDegrees)
        .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: !allowsEnlargement })
        .flatten({ background: 'white' })
        .jpeg({ quality: Math.round(quality * 100) })
        .toBuffer({ resolveWithObject: true });
    } catch (error) {
      throw new AppError(ErrorCode.IMAGE_UNDECODABLE, `cannot decode image: ${sourceUri}`, {
        cause: error,
      });
    }
  }

  async function createJpeg(options) {
    const { data, info } = await encodeJpeg(options);
    const uri = `${fileSystem.cacheDirectory}${randomUUID()}.jpg`;
    await fileSystem.writeBytes(uri, data);
    return { uri, width: info.width, height: info.height };
  }

  return { createJpeg };
}
