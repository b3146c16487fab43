import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { backupDirectory } from './backupDirectory';
import {
  getContentUri,
  mockDocumentProviders,
  VOLUME_URI,
} from '../../testing/libraryMocks/documentProviders';

const localDirectory = new Directory(VOLUME_URI, 'Backups');
const createCase = (authority, expectedName) => ({
  uri: `${getContentUri(authority, localDirectory.uri)}/`,
  expectedName,
});

mockDocumentProviders();

function createLocalFile(fileName, text) {
  const file = new File(Paths.cache, fileName);
  file.write(text);
  return file.uri;
}

describe.each(
  Platform.select({
    ios: [{ uri: localDirectory.uri, expectedName: 'Backups' }],
    android: [
      createCase('com.android.externalstorage.documents', 'Backups'),
      createCase('com.android.providers.downloads.documents', null),
    ],
  }),
)('in $uri', ({ uri, expectedName }) => {
  beforeEach(() => {
    localDirectory.create({ intermediates: true, overwrite: true });
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(new Directory(uri));
  });

  test('created entries are listed under their names, and work through their URIs', async () => {
    expect(await backupDirectory.pickDirectory()).toEqual({ uri, name: expectedName });
    const directoryUri = await backupDirectory.createDirectory(uri, 'Dayfolio');
    await backupDirectory.moveFileIn(createLocalFile('a.json', 'partial'), directoryUri);
    const fileUri = await backupDirectory.moveFileIn(createLocalFile('a.json', '{}'), directoryUri);

    expect(await backupDirectory.listEntries(uri)).toMatchObject([
      { name: 'Dayfolio', isDirectory: true },
    ]);
    expect(await backupDirectory.listEntries(directoryUri)).toEqual([
      { uri: fileUri, name: 'a.json', isDirectory: false },
    ]);
    expect(await backupDirectory.getFileSize(fileUri)).toBe(2);
    const copy = new File(localDirectory, 'copy');
    await backupDirectory.copyFileOut(fileUri, copy.uri);
    expect(await copy.bytes()).toEqual(await backupDirectory.readBytes(fileUri));

    await backupDirectory.deleteFile(fileUri);
    await backupDirectory.deleteFile(fileUri);
    expect(await backupDirectory.getFileSize(fileUri)).toBeNull();
  });

  test('an inaccessible directory rejects instead of appearing empty', async () => {
    localDirectory.delete();

    for (const operation of [
      () => backupDirectory.listEntries(uri),
      () => backupDirectory.createDirectory(uri, 'Dayfolio'),
      () => backupDirectory.moveFileIn(createLocalFile('a.json', '{}'), uri),
    ]) {
      await expect(operation()).rejects.toHaveProperty('code', 'DIRECTORY_UNAVAILABLE');
    }
  });
});
