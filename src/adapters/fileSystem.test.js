// jest-expo runs expo-file-system's JavaScript on the package's own in-memory native module.
import { File, Paths } from 'expo-file-system';

import { fileSystem } from './fileSystem';

const directoryUri = `${fileSystem.documentDirectory}parent/child/`;
const fileUri = `${directoryUri}file.bin`;
const otherUri = `${directoryUri}other.bin`;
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

test('replaces a longer file completely', async () => {
  await fileSystem.writeBytes(fileUri, BYTES);
  await fileSystem.writeBase64(fileUri, 'CQgH');
  expect([...(await fileSystem.readBytes(fileUri))]).toEqual([9, 8, 7]);

  await fileSystem.writeBytes(fileUri, Uint8Array.of(0));
  expect(await fileSystem.readBase64(fileUri)).toBe('AA==');
});

test('distinguishes an empty file from a missing one', async () => {
  await fileSystem.writeBytes(fileUri, new Uint8Array(0));

  expect(await fileSystem.getFileSize(fileUri)).toBe(0);
  expect(await fileSystem.getFileSize(otherUri)).toBeNull();
});

test('writes sequentially and reads at any offset', async () => {
  const writer = await fileSystem.openWriter(fileUri);
  await writer.writeBytes(BYTES.subarray(0, 2));
  await writer.writeBytes(BYTES.subarray(2));
  await writer.close();

  const reader = await fileSystem.openReader(fileUri);
  expect([...(await reader.readBytes(3, 10))]).toEqual([4, 5]);
  expect([...(await reader.readBytes(1, 2))]).toEqual([2, 3]);
  expect(await reader.readBytes(5, 1)).toHaveLength(0);
  await reader.close();
});

test('lists decoded names', async () => {
  const fileName = 'Nguyễn, S.Pd. #1 100%.pdf';
  await fileSystem.writeBytes(directoryUri + encodeURIComponent(fileName), BYTES);

  expect(await fileSystem.listDirectory(directoryUri)).toEqual([fileName]);
  expect(await fileSystem.listDirectory(`${directoryUri}missing/`)).toEqual([]);
});

test('moves a file', async () => {
  await fileSystem.writeBytes(fileUri, BYTES);
  await fileSystem.moveFile(fileUri, `${directoryUri}moved.bin`);

  expect((await fileSystem.listDirectory(directoryUri)).sort()).toEqual(['moved.bin']);
});

test('creates and deletes idempotently', async () => {
  await fileSystem.writeBytes(fileUri, BYTES);
  await fileSystem.createDirectory(directoryUri);
  await fileSystem.deleteFile(otherUri);
  await fileSystem.deleteDirectory(`${directoryUri}missing/`);

  expect(await fileSystem.listDirectory(directoryUri)).toEqual(['file.bin']);
});

test.each(['readBytes', 'readBase64', 'openReader', 'moveFile'])(
  '%s rejects a missing file with FILE_NOT_FOUND',
  async (methodName) => {
    await expect(fileSystem[methodName](fileUri, otherUri)).rejects.toHaveProperty(
      'code',
      'FILE_NOT_FOUND',
    );
  },
);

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
