import sharp from 'sharp';

import { findMarkerCorner } from '../fixtures/photos';

export const IMAGE_PROCESSOR_CASES = [
  {
    title: 'createJpeg applies the EXIF orientation, crop, longEdge and rotation, in that order',
    async run({ imageProcessor, fileSystem, fileUri, fixtures }) {
      await fileSystem.writeBase64(fileUri, fixtures.rotatedPhoto);
      const { uri, ...size } = await imageProcessor.createJpeg({
        sourceUri: fileUri,
        crop: { left: 0.125, top: 0, width: 0.5, height: 1 },
        longEdge: 160,
        rotationDegrees: 90,
        quality: 0.9,
      });
      const inputSize = await imageProcessor.getImageSize(fileUri);
      return { inputSize, size, base64: await fileSystem.readBase64(uri) };
    },
    async inspectResult({ base64, ...sizes }) {
      const bytes = Buffer.from(base64, 'base64');
      const { format, exif } = await sharp(bytes).metadata();
      return { ...sizes, format, hasExif: Boolean(exif), marker: await findMarkerCorner(bytes) };
    },
    expected: {
      inputSize: { width: 400, height: 320 },
      size: { width: 160, height: 100 },
      format: 'jpeg',
      hasExif: false,
      marker: 'top-right',
    },
  },
  {
    title: 'createJpeg does not enlarge by default, and makes transparent pixels white',
    async run({ imageProcessor, fileSystem, fileUri, fixtures }) {
      await fileSystem.writeBase64(fileUri, fixtures.transparentPng);
      const jpeg = await imageProcessor.createJpeg({
        sourceUri: fileUri,
        longEdge: 80,
        quality: 1,
      });
      return fileSystem.readBase64(jpeg.uri);
    },
    async inspectResult(base64) {
      const image = sharp(Buffer.from(base64, 'base64'));
      const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
      return { width: info.width, minChannelValue: Math.min(...data) };
    },
    expected: { width: 8, minChannelValue: 255 },
  },
  {
    title: 'a missing file and a file that is no image are IMAGE_UNDECODABLE',
    async run({ imageProcessor, fileSystem, fileUri, otherUri, getOutcome }) {
      await fileSystem.writeBase64(fileUri, 'AQID');
      const outcomes = [fileUri, otherUri].flatMap((sourceUri) => [
        getOutcome(imageProcessor.getImageSize(sourceUri)),
        getOutcome(imageProcessor.createJpeg({ sourceUri, longEdge: 80, quality: 1 })),
      ]);
      return Promise.all(outcomes);
    },
    expected: Array(4).fill('IMAGE_UNDECODABLE'),
  },
  {
    title: 'createJpeg on a full volume is STORAGE_FULL',
    async run({ imageProcessor, fileSystem, fileUri, fixtures, getOutcome, setStorageFull }) {
      await fileSystem.writeBase64(fileUri, fixtures.transparentPng);
      await setStorageFull(true);
      return getOutcome(
        imageProcessor.createJpeg({ sourceUri: fileUri, longEdge: 80, quality: 1 }),
      ).finally(() => setStorageFull(false));
    },
    expected: 'STORAGE_FULL',
  },
];
