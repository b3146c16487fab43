import { load as loadExif } from 'exifreader';

import { createCacheUri } from './cacheFiles';

const IMAGE_TYPES = 'image/*';

function openFileChooser(inputProperties) {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', hidden: true, ...inputProperties });
  document.body.append(input);
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

/** A file that is no image has no capture time, as on a phone. */
async function readPhotoFields(file) {
  const [{ value: tags }] = await Promise.allSettled([loadExif(file, { expanded: true })]);
  return { exifDateTime: tags?.exif?.DateTimeOriginal?.value[0] ?? null };
}

export function createFilePicker(fileSystem) {
  async function pickFiles(inputProperties, readFields) {
    const pickedFiles = [];
    for (const file of await openFileChooser(inputProperties)) {
      const uri = createCacheUri(fileSystem, /\.\w+$/.exec(file.name)?.[0] ?? '');
      await fileSystem.writeBytes(uri, file);
      const fields = await readFields?.(file);
      pickedFiles.push({ uri, fileName: file.name, mimeType: file.type || null, ...fields });
    }
    return pickedFiles;
  }

  return {
    // Like the picker of older Android versions, the chooser cannot enforce a limit above 1.
    pickPhotos: ({ selectionLimit }) =>
      pickFiles({ accept: IMAGE_TYPES, multiple: selectionLimit !== 1 }, readPhotoFields),
    takePhoto: () => pickFiles({ accept: IMAGE_TYPES, capture: 'environment' }, readPhotoFields),
    getPendingPhotos: async () => [],
    pickDocuments: ({ mimeType, allowsMultiple }) =>
      pickFiles({ accept: mimeType, multiple: allowsMultiple }),
  };
}
