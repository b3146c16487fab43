import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import { pickDocuments } from './pickDocuments';

jest.mock('expo-document-picker');
jest.mock('expo-file-system/legacy', () => ({ copyAsync: jest.fn() }));
jest.mock('./createId', () => ({ createId: require('node:crypto').randomUUID }));

const IS_ANDROID = Platform.OS === 'android';
const OPTIONS = { mimeType: '*/*', allowsMultiple: true };
const LETTER = { name: 'SK [1].pdf', mimeType: 'application/pdf', text: '%PDF' };

/** Models the picker and the providers of `documents`. Returns the names copied, by thread. */
function mockSelection(documents) {
  const copiedNames = { mainThread: [], otherThread: [] };
  const findDocument = (uri) => documents[uri.split('/').at(-1)];

  function writeCopy({ name, text, size, error }, file, threadName) {
    copiedNames[threadName].push(name);
    const failure = size > Paths.availableDiskSpace ? new Error('No space left on device') : error;
    // FileManager.copyItem leaves no partial file.
    if (IS_ANDROID || !failure) {
      file.write(text);
    }
    if (failure) {
      throw failure;
    }
    return file.uri;
  }

  getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory }) => ({
    canceled: false,
    assets: documents.map((entry, index) => ({
      ...entry,
      uri: copyToCacheDirectory
        ? writeCopy(
            entry,
            new File(Paths.cache, `${index}`),
            IS_ANDROID ? 'mainThread' : 'otherThread',
          )
        : `content://provider/document/${index}`,
    })),
  }));
  jest.spyOn(File.prototype, 'copy').mockImplementation(async function copyFile(destination) {
    const entry = findDocument(this.uri);
    writeCopy({ ...entry, text: entry.isPipe ? '' : entry.text }, destination, 'otherThread');
  });
  copyAsync.mockImplementation(async ({ from, to }) =>
    writeCopy(findDocument(from), new File(to), 'otherThread'),
  );
  return copiedNames;
}

afterEach(() => Paths.cache.list().forEach((entry) => entry.delete()));

test('copies each document whole, off the main thread, and keeps its name', async () => {
  const copiedNames = mockSelection([LETTER, { name: 'backup', text: '{}', isPipe: true }]);

  const pickedFiles = await pickDocuments(OPTIONS);

  const uri = expect.stringContaining(Paths.cache.uri);
  expect(pickedFiles).toEqual([
    { uri, fileName: LETTER.name, mimeType: LETTER.mimeType },
    { uri, fileName: 'backup', mimeType: null },
  ]);
  expect(pickedFiles.map((file) => new File(file.uri).textSync())).toEqual(['%PDF', '{}']);
  expect(copiedNames.mainThread).toEqual([]);
});

test('returns no files after a cancellation', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickDocuments(OPTIONS)).toEqual([]);
});

test('a document larger than the free space is refused, on Android before the copy', async () => {
  const copiedNames = mockSelection([{ ...LETTER, size: Paths.availableDiskSpace + 1 }]);

  await expect(pickDocuments(OPTIONS)).rejects.toHaveProperty('code', 'STORAGE_FULL');
  expect(copiedNames).toEqual({ mainThread: [], otherThread: IS_ANDROID ? [] : [LETTER.name] });
});

test.each([
  ['write failed: ENOSPC', 'STORAGE_FULL'],
  ['the provider is offline', 'UNEXPECTED'],
])('a copy that fails with "%s" is %s and leaves no file', async (message, expectedCode) => {
  mockSelection([...(IS_ANDROID ? [LETTER] : []), { ...LETTER, error: new Error(message) }]);

  await expect(pickDocuments(OPTIONS)).rejects.toHaveProperty('code', expectedCode);
  expect(Paths.cache.list()).toEqual([]);
});
