import sharp from 'sharp';

import { createPhotoJpeg, findMarkerCorner } from '../fixtures/photos';
import { setUpEnvironment } from '../setUpEnvironment';

const getEnvironment = setUpEnvironment();

async function convertImage(imageBytes, options) {
  const { imageProcessor, fileSystem } = getEnvironment().adapters;
  const { uri: sourceUri } = await getEnvironment().createPickedFile('image', imageBytes);
  const { uri, ...size } = await imageProcessor.createJpeg({ sourceUri, quality: 0.9, ...options });
  return {
    inputSize: await imageProcessor.getImageSize(sourceUri),
    size,
    bytes: await fileSystem.readBytes(uri),
  };
}

test.each([1, 3, 5, 6, 8])(
  'applies EXIF orientation %i, then crop, longEdge and rotationDegrees',
  async (orientation) => {
    const { inputSize, size, bytes } = await convertImage(
      await createPhotoJpeg({ width: 400, height: 320, orientation }),
      { crop: { left: 0.125, top: 0, width: 0.5, height: 1 }, longEdge: 160, rotationDegrees: 90 },
    );

    expect(inputSize).toEqual({ width: 400, height: 320 });
    expect(size).toEqual({ width: 160, height: 100 });
    expect(await findMarkerCorner(bytes)).toBe('top-right');
  },
);

test('converts transparent pixels to white', async () => {
  const create = { width: 8, height: 8, channels: 4, background: 'transparent' };
  const { bytes } = await convertImage(await sharp({ create }).png().toBuffer(), { longEdge: 8 });

  expect(Math.min(...(await sharp(bytes).raw().toBuffer()))).toBe(255);
});
