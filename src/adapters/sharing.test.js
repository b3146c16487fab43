import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { sharing } from './sharing';
import { createCodedError } from '../../testing/createCodedError';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BASE_NAME = 'Nguyễn, S.Pd. #1 [100%]';
const FILE_NAME = `${BASE_NAME}.pdf`;
const EXPORT = {
  uri: Paths.cache.uri + encodeURIComponent(FILE_NAME),
  mimeType: 'application/pdf',
};
const copyLocalFile = File.prototype.copy;

// Holds the picked directory's files on both platforms.
const outputDirectory = new Directory(Paths.document, 'output');
const listOutputNames = () => outputDirectory.list().map((entry) => entry.name);

/** On Android the picked directory is a content:// URI, which accepts only a copy into itself. */
function mockPickedDirectory({ writeError } = {}) {
  const contentDirectory = {
    uri: 'content://com.android.externalstorage.documents/tree/primary%3ADocuments/',
    list: () => outputDirectory.list(),
  };
  jest
    .spyOn(Directory, 'pickDirectoryAsync')
    .mockResolvedValue(Platform.select({ android: contentDirectory, ios: outputDirectory }));

  jest.spyOn(File.prototype, 'copy').mockImplementation(async function copyFile(destination) {
    const target =
      destination === contentDirectory ? new File(outputDirectory, this.name) : destination;
    if (target.exists) {
      throw createCodedError('ERR_DESTINATION_ALREADY_EXISTS', 'Destination already exists');
    }
    await copyLocalFile.call(this, target);
    if (writeError) {
      throw writeError;
    }
  });
}

beforeEach(() => {
  new File(EXPORT.uri).write('%PDF');
  outputDirectory.create();
});

afterEach(() => {
  jest.restoreAllMocks();
  outputDirectory.delete();
});

test('shares the encoded URI with its MIME type', async () => {
  await sharing.shareFile(EXPORT);

  expect(shareAsync).toHaveBeenCalledWith(EXPORT.uri, { mimeType: 'application/pdf' });
});

test('numbers repeated saves and leaves only the source in the cache', async () => {
  mockPickedDirectory();
  const expectedNames = [FILE_NAME, `${BASE_NAME} (2).pdf`, `${BASE_NAME} (3).pdf`];

  for (const expectedName of expectedNames) {
    expect(await sharing.saveFile(EXPORT)).toBe(expectedName);
    expect(await new File(outputDirectory, expectedName).text()).toBe('%PDF');
  }
  expect(listOutputNames()).toHaveLength(3);
  expect(Paths.cache.list().map((entry) => entry.name)).toEqual([FILE_NAME]);
});

test('returns null after a cancellation', async () => {
  const code = Platform.select({
    android: 'ERR_PICKER_CANCELLED',
    ios: 'ERR_FILE_PICKING_CANCELLED',
  });
  jest
    .spyOn(Directory, 'pickDirectoryAsync')
    .mockRejectedValue(createCodedError(code, 'cancelled'));

  expect(await sharing.saveFile(EXPORT)).toBeNull();
});

test('deletes the partial copy if the volume fills up', async () => {
  mockPickedDirectory({ writeError: new Error('No space left on device') });
  // The in-memory file system counts modification times from 0.
  jest.spyOn(Date, 'now').mockReturnValue(0);

  await expect(sharing.saveFile(EXPORT)).rejects.toHaveProperty('code', 'STORAGE_FULL');
  expect(listOutputNames()).toEqual([]);
});

test('keeps an older file of the same name if the copy fails', async () => {
  mockPickedDirectory();
  new File(outputDirectory, FILE_NAME).write('older');
  File.prototype.copy.mockRejectedValue(new Error('provider is unavailable'));

  await expect(sharing.saveFile(EXPORT)).rejects.toHaveProperty('code', 'UNEXPECTED');
  expect(listOutputNames()).toEqual([FILE_NAME]);
});
