import { Image as ExpoImage } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Image } from 'react-native';

import { assertJpegWritten, runWriteOperation } from './fileErrors';
import { convertToAppError, ErrorCode } from '../domain/errors';
import {
  getBoundedSize,
  getCropRectangle,
  getLongEdge,
  getOutputSize,
} from '../utils/imageGeometry';

function throwUndecodableError(error) {
  throw convertToAppError(error, ErrorCode.IMAGE_UNDECODABLE);
}

/** React Native parses the header, and applies the EXIF orientation. */
async function getImageSize(uri) {
  const { width, height } = await Image.getSize(uri).catch(throwUndecodableError);
  // iOS resolves with zeros for a file that is not an image.
  if (width * height === 0) {
    throwUndecodableError(new RangeError(`${uri} has a size of ${width} x ${height}`));
  }
  return { width, height };
}

/** Adds each native object that it creates to `sharedObjects`, for the caller to release. */
async function renderImage(options, boundedSize, sharedObjects) {
  function trackObject(sharedObject) {
    sharedObjects.push(sharedObject);
    return sharedObject;
  }

  let input = options.sourceUri;
  if (boundedSize) {
    // ImageManipulator decodes a URI at full size.
    const longEdge = getLongEdge(boundedSize);
    input = trackObject(
      await ExpoImage.loadAsync(input, { maxWidth: longEdge, maxHeight: longEdge }),
    );
  }
  const context = trackObject(ImageManipulator.manipulate(input));
  // The context keeps the decoded, upright bitmap, so the second render does not decode again.
  const decodedImage = trackObject(await context.renderAsync());
  const { left, top, width, height } = getCropRectangle(decodedImage, options.crop);
  if (options.crop) {
    context.crop({ originX: left, originY: top, width, height });
  }
  const outputSize = getOutputSize(decodedImage, options);
  // Android's bilinear filter drops thin strokes if one step reduces by more than half.
  const halvingCount = Math.max(0, Math.ceil(Math.log2(width / outputSize.width)) - 1);
  for (let factor = 2 ** halvingCount; factor >= 1; factor /= 2) {
    context.resize({ width: outputSize.width * factor, height: outputSize.height * factor });
  }
  if (options.rotationDegrees) {
    context.rotate(options.rotationDegrees);
  }
  return trackObject(await context.renderAsync());
}

async function createJpeg(options) {
  const boundedSize = getBoundedSize(await getImageSize(options.sourceUri), options);
  const sharedObjects = [];
  try {
    const image = await renderImage(options, boundedSize, sharedObjects).catch(
      throwUndecodableError,
    );
    const { uri, width, height } = await runWriteOperation(() =>
      image.saveAsync({ format: SaveFormat.JPEG, compress: options.quality }),
    );
    assertJpegWritten(uri);
    return { uri, width, height };
  } finally {
    sharedObjects.forEach((sharedObject) => sharedObject.release());
    if (boundedSize) {
      // `loadAsync` caches a copy, which would outlive a deleted attachment.
      await ExpoImage.clearDiskCache();
    }
  }
}

export const imageProcessor = { getImageSize, createJpeg };
