import { File, Paths } from 'expo-file-system';
import { Image as ExpoImage } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { Image, Platform } from 'react-native';

import { imageProcessor } from './imageProcessor';

jest.mock('expo-image', () => ({ Image: {} }));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: {}, SaveFormat: { JPEG: 'jpeg' } }));

const OPTIONS = { sourceUri: 'file:///photo.heic', longEdge: 800, quality: 0.7 };
const outputFile = new File(Paths.cache, 'output.jpg');

/** Mocks the libraries for an image of `fileSize`, and returns what they record. */
function mockImage(fileSize) {
  const state = {
    unreleasedObjects: new Set(),
    decodedPixelCount: 0,
    maxReduction: 1,
    isCached: false,
    writeJpeg: jest.fn(() => outputFile.write('jpeg')),
    renderBitmap: jest.fn(),
  };

  function createSharedObject(members) {
    const sharedObject = {
      ...members,
      release: () => state.unreleasedObjects.delete(sharedObject),
    };
    state.unreleasedObjects.add(sharedObject);
    return sharedObject;
  }

  jest.spyOn(Image, 'getSize').mockResolvedValue(fileSize);
  ExpoImage.clearDiskCache = async () => Object.assign(state, { isCached: false });
  // Glide decodes at the largest power-of-two sample size that is not below the target.
  ExpoImage.loadAsync = async (uri, { maxWidth, maxHeight }) => {
    const { width, height } = fileSize;
    const scale = Math.min(1, maxWidth / width, maxHeight / height);
    state.decodedPixelCount = (width * height) / 4 ** Math.floor(Math.log2(1 / scale));
    state.isCached = true;
    return createSharedObject({
      width: Math.round(width * scale),
      height: Math.round(height * scale),
    });
  };
  ImageManipulator.manipulate = (input) => {
    let { width, height } = typeof input === 'string' ? fileSize : input;
    state.decodedPixelCount ||= width * height;
    return createSharedObject({
      crop(rectangle) {
        expect(rectangle.originX + rectangle.width).toBeLessThanOrEqual(width);
        expect(rectangle.originY + rectangle.height).toBeLessThanOrEqual(height);
        state.cropRectangle = rectangle;
        ({ width, height } = rectangle);
      },
      resize(size) {
        state.maxReduction = Math.max(state.maxReduction, width / size.width);
        ({ width, height } = size);
      },
      rotate(degrees) {
        [width, height] = degrees % 180 === 0 ? [width, height] : [height, width];
      },
      async renderAsync() {
        await state.renderBitmap();
        async function saveAsync(saveOptions) {
          state.writeJpeg(saveOptions);
          return { uri: outputFile.uri, width, height, base64: null };
        }
        return createSharedObject({ width, height, saveAsync });
      },
    });
  };
  return state;
}

test.each([
  [4000, 2000, {}, { width: 800, height: 400 }],
  [2000, 4000, {}, { width: 400, height: 800 }],
  [200, 100, {}, { width: 200, height: 100 }],
  [1, 4000, {}, { width: 1, height: 800 }],
  [200, 100, { allowsEnlargement: true }, { width: 800, height: 400 }],
  [4000, 2000, { rotationDegrees: 90 }, { width: 400, height: 800 }],
  [6528, 4896, {}, { width: 800, height: 600 }],
  [7296, 5472, { longEdge: 2500 }, { width: 2500, height: 1875 }],
  [12000, 9000, {}, { width: 800, height: 600 }],
  [12000, 9000, { longEdge: 8000 }, { width: 6000, height: 4500 }],
  [12240, 16320, { longEdge: 8000 }, { width: 3060, height: 4080 }],
])(
  'converts %d x %d with %j to %j in bounded memory',
  async (width, height, options, expectedSize) => {
    const state = mockImage({ width, height });

    const jpeg = await imageProcessor.createJpeg({ ...OPTIONS, ...options });

    expect(jpeg).toEqual({ uri: outputFile.uri, ...expectedSize });
    expect(state.writeJpeg).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
    expect(state.decodedPixelCount).toBeLessThan(30_000_000);
    expect(state.maxReduction).toBeLessThanOrEqual(2);
    expect(state).toMatchObject({ unreleasedObjects: new Set(), isCached: false });
  },
);

test('crops a long screenshot at its full width', async () => {
  const state = mockImage({ width: 1440, height: 30001 });
  const crop = { left: 0, top: 0.9, width: 1, height: 0.1 };

  const jpeg = await imageProcessor.createJpeg({ ...OPTIONS, longEdge: 4000, crop });

  expect(state.cropRectangle).toEqual({ originX: 0, originY: 27001, width: 1440, height: 3000 });
  expect(jpeg).toMatchObject({ width: 1440, height: 3000 });
});

test('getImageSize rejects a file without an image header', async () => {
  jest
    .spyOn(Image, 'getSize')
    .mockImplementation(async () =>
      Platform.OS === 'ios' ? { width: 0, height: 0 } : Promise.reject(new Error('Failed')),
    );

  await expect(imageProcessor.getImageSize(OPTIONS.sourceUri)).rejects.toHaveProperty(
    'code',
    'IMAGE_UNDECODABLE',
  );
});

test.each([
  [
    'the decoder fails',
    'IMAGE_UNDECODABLE',
    ({ renderBitmap }) => renderBitmap.mockRejectedValue(new Error('Could not load the image')),
  ],
  [
    'the encoder throws ENOSPC',
    'STORAGE_FULL',
    ({ writeJpeg }) =>
      writeJpeg.mockImplementation(() => {
        throw new Error('open failed: ENOSPC');
      }),
  ],
  [
    'the encoder leaves an empty file',
    'STORAGE_FULL',
    ({ writeJpeg }) => writeJpeg.mockImplementation(() => outputFile.write('')),
  ],
])(
  'if %s, rejects with %s and releases every native object',
  async (_, expectedCode, injectFault) => {
    const state = mockImage({ width: 12000, height: 9000 });
    injectFault(state);

    await expect(imageProcessor.createJpeg(OPTIONS)).rejects.toHaveProperty('code', expectedCode);
    expect(state).toMatchObject({ unreleasedObjects: new Set(), isCached: false });
  },
);
