// jest-expo runs expo-file-system's JavaScript on the package's own in-memory native module.
import { File, Paths } from 'expo-file-system';

import { fileSystem } from './fileSystem';

const directoryUri = `${fileSystem.documentDirectory}parent/child/`;
const fileUri = `${directoryUri}file.bin`;
const BYTES = Uint8Array.of(1, 2, 3, 4, 5);

function mockFailingHandle(message) {
  const handle = {
    writeBytes() {
      throw new Error(message);
    },
    close: jest.fn(),
  };
  jest.spyOn(File.prototype, 'open').mockReturnValue(handle);
  return handle;
}

beforeEach(() => fileSystem.createDirectory(directoryUri));

afterEach(async () => {
  jest.restoreAllMocks();
  await fileSystem.deleteDirectory(directoryUri);
});

test('exposes directory URIs with a trailing slash', () => {
  expect(fileSystem.documentDirectory).toMatch(/^file:\/\/\/.*\/$/);
  expect(fileSystem.cacheDirectory).toMatch(/^file:\/\/\/.*\/$/);
});

test.each([
  ['write failed: ENOSPC (No space left on device)', 128e6, 'STORAGE_FULL'],
  ['File tidak dapat disimpan.', 4096, 'STORAGE_FULL'],
  ['write failed: EIO (I/O error)', 128e6, 'UNEXPECTED'],
])('maps "%s" with %d free bytes to %s', async (message, freeBytes, expectedCode) => {
  const handle = mockFailingHandle(message);
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(freeBytes);

  await expect(fileSystem.writeBytes(fileUri, BYTES)).rejects.toHaveProperty('code', expectedCode);
  expect(handle.close).toHaveBeenCalledTimes(1);
});

test('reports STORAGE_FULL if a failed write is larger than the free space', async () => {
  mockFailingHandle('File tidak dapat disimpan.');
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(30e6);

  await expect(fileSystem.writeBytes(fileUri, new Uint8Array(31e6))).rejects.toHaveProperty(
    'code',
    'STORAGE_FULL',
  );
});
