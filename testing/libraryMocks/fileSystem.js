import { File, Paths } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import { createCodedError } from '../createCodedError';

// iOS messages are localized.
const NO_SPACE_MESSAGE = Platform.select({
  android: 'write failed: ENOSPC (No space left on device)',
  ios: 'File tidak dapat disimpan.',
});

/**
 * Adds the failures of the native modules to expo-file-system's in-memory mock, which accepts any
 * data and is never full. Returns the volume, whose `isFull` a test sets.
 */
export function mockVolume() {
  const volume = { isFull: false };
  const { open: openFile, write: writeFile } = File.prototype;

  function requireFreeSpace(byteCount) {
    if (volume.isFull && byteCount > 0) {
      throw new Error(NO_SPACE_MESSAGE);
    }
  }

  jest
    .spyOn(Paths, 'availableDiskSpace', 'get')
    .mockImplementation(() => (volume.isFull ? 0 : 1e9));

  jest.spyOn(File.prototype, 'write').mockImplementation(function writeContent(content, options) {
    // iOS skips unknown characters, but requires the padding.
    if (options?.encoding === 'base64' && content.replace(/[^\w+/=]/g, '').length % 4 !== 0) {
      throw new Error('Unable to write base64 data');
    }
    writeFile.call(this, '');
    requireFreeSpace(content.length);
    writeFile.call(this, content, options);
  });

  jest.spyOn(File.prototype, 'open').mockImplementation(function openHandle(mode) {
    const handle = openFile.call(this, mode);
    const writeBytes = handle.writeBytes.bind(handle);
    handle.writeBytes = (bytes) => {
      if (!ArrayBuffer.isView(bytes)) {
        throw new Error('The 1st argument cannot be cast to a typed array');
      }
      requireFreeSpace(bytes.length);
      writeBytes(bytes);
    };
    return handle;
  });

  readAsStringAsync.mockImplementation(async (uri, { position, length }) => {
    const bytes = new File(uri).bytesSync().subarray(position, position + length);
    const text = Buffer.from(bytes).toString();
    if (Platform.OS === 'ios' && text.includes('\ufffd')) {
      throw createCodedError('ERR_FILE_NOT_READABLE', `File '${uri}' is not readable`);
    }
    return text;
  });

  return volume;
}
