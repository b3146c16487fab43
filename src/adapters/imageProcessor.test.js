import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { imageProcessor } from './imageProcessor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const OPTIONS = { sourceUri: 'file:///photo.heic', longEdge: 800, quality: 0.7 };
const outputFile = new File(Paths.cache, 'output.jpg');

/** Mocks an image of `sourceSize`, or an undecodable one if it is null. */
function mockImage(sourceSize) {
  let size = sourceSize;
  const unreleasedObjects = new Set();
  const writeJpeg = jest.fn(() => outputFile.write('jpeg'));

  function createSharedObject(members) {
    const sharedObject = { ...members, release: () => unreleasedObjects.delete(sharedObject) };
    unreleasedObjects.add(sharedObject);
    return sharedObject;
  }

  ImageManipulator.manipulate.mockReturnValue(
    createSharedObject({
      resize({ width, height }) {
        const aspectRatio = size.width / size.height;
        size = { width: width ?? height * aspectRatio, height: height ?? width / aspectRatio };
      },
      rotate(degrees) {
        size = degrees % 180 === 0 ? size : { width: size.height, height: size.width };
      },
      async renderAsync() {
        if (!size) {
          throw new Error('Could not load the image');
        }
        return createSharedObject({
          ...size,
          async saveAsync(saveOptions) {
            writeJpeg(saveOptions);
            return { uri: outputFile.uri, ...size, base64: null };
          },
        });
      },
    }),
  );
  return { unreleasedObjects, writeJpeg };
}

test.each([
  [4000, 2000, {}, { width: 800, height: 400 }],
  [2000, 4000, {}, { width: 400, height: 800 }],
  [200, 100, {}, { width: 200, height: 100 }],
  [200, 100, { allowsEnlargement: true }, { width: 800, height: 400 }],
  [4000, 2000, { rotationDegrees: 90 }, { width: 400, height: 800 }],
])('converts %d x %d with %j to %j', async (width, height, transform, expectedSize) => {
  const { unreleasedObjects, writeJpeg } = mockImage({ width, height });

  const jpeg = await imageProcessor.createJpeg({ ...OPTIONS, ...transform });

  expect(jpeg).toEqual({ uri: outputFile.uri, ...expectedSize });
  expect(writeJpeg).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
  expect(unreleasedObjects.size).toBe(0);
});

test('reports IMAGE_UNDECODABLE and releases the context', async () => {
  const { unreleasedObjects } = mockImage(null);

  await expect(imageProcessor.createJpeg(OPTIONS)).rejects.toHaveProperty(
    'code',
    'IMAGE_UNDECODABLE',
  );
  expect(unreleasedObjects.size).toBe(0);
});

test.each([
  [
    'throws ENOSPC',
    () => {
      throw new Error('open failed: ENOSPC');
    },
  ],
  ['leaves an empty file', () => outputFile.write('')],
])('reports STORAGE_FULL if the encoder %s', async (description, writeImplementation) => {
  const { unreleasedObjects, writeJpeg } = mockImage({ width: 10, height: 10 });
  writeJpeg.mockImplementation(writeImplementation);

  await expect(imageProcessor.createJpeg(OPTIONS)).rejects.toHaveProperty('code', 'STORAGE_FULL');
  expect(unreleasedObjects.size).toBe(0);
});
