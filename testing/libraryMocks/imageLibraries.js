import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { Image, Platform } from 'react-native';
import sharp from 'sharp';

const decodeFile = async (uri) =>
  sharp(Buffer.from(await new File(uri).bytes()), { autoOrient: true })
    .png()
    .toBuffer({ resolveWithObject: true });

async function saveJpeg({ data, info }, { compress }) {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  const image = sharp(data).flatten({ background: 'white' });
  const bytes = await image.jpeg({ quality: compress * 100 }).toBuffer();
  // Android ignores a failure of its encoder.
  file.write(Platform.OS === 'android' && Paths.availableDiskSpace === 0 ? '' : bytes);
  return { uri: file.uri, width: info.width, height: info.height };
}

function createContext(uri) {
  let bitmapPromise = decodeFile(uri);

  function addTransform(applyTransform) {
    bitmapPromise = bitmapPromise.then(({ data }) =>
      applyTransform(sharp(data)).toBuffer({ resolveWithObject: true }),
    );
  }

  return {
    crop: ({ originX, originY, ...size }) =>
      addTransform((image) => image.extract({ left: originX, top: originY, ...size })),
    resize: (size) => addTransform((image) => image.resize({ ...size, fit: 'fill' })),
    rotate: (degrees) => addTransform((image) => image.rotate(degrees)),
    async renderAsync() {
      const bitmap = await bitmapPromise;
      return { ...bitmap.info, saveAsync: (options) => saveJpeg(bitmap, options), release() {} };
    },
    release() {},
  };
}

/** Models `Image.getSize` and the patched expo-image-manipulator on real pixels. */
export function mockImageLibraries() {
  ImageManipulator.manipulate = createContext;
  jest.spyOn(Image, 'getSize').mockImplementation((uri) =>
    decodeFile(uri).then(
      ({ info }) => info,
      (error) => (Platform.OS === 'ios' ? { width: 0, height: 0 } : Promise.reject(error)),
    ),
  );
}
