import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { assertJpegWritten, runWriteOperation } from './fileErrors';
import { convertToAppError, ErrorCode } from '../domain/errors';

async function readImageSize(context) {
  const image = await context.renderAsync();
  const { width, height } = image;
  image.release();
  return { width, height };
}

async function renderImage(context, { longEdge, allowsEnlargement = false, rotationDegrees = 0 }) {
  try {
    // The context keeps the decoded, upright bitmap, so the second render does not decode again.
    const { width, height } = await readImageSize(context);
    if (allowsEnlargement || Math.max(width, height) > longEdge) {
      // With a single dimension the library preserves the aspect ratio.
      context.resize(width >= height ? { width: longEdge } : { height: longEdge });
    }
    if (rotationDegrees !== 0) {
      context.rotate(rotationDegrees);
    }
    return await context.renderAsync();
  } catch (error) {
    throw convertToAppError(error, ErrorCode.IMAGE_UNDECODABLE);
  }
}

export const imageProcessor = {
  async createJpeg({ sourceUri, quality, ...transform }) {
    const context = ImageManipulator.manipulate(sourceUri);
    let image;
    try {
      image = await renderImage(context, transform);
      const { uri, width, height } = await runWriteOperation(() =>
        image.saveAsync({ format: SaveFormat.JPEG, compress: quality }),
      );
      assertJpegWritten(uri);
      return { uri, width, height };
    } finally {
      image?.release();
      context.release();
    }
  },
};
