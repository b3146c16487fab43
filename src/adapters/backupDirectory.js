import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { getExistingFile, runWriteOperation } from './fileErrors';
import { fileSystem } from './fileSystem';
import { pickDirectory } from './pickDirectory';
import { AppError, ErrorCode } from '../domain/errors';
import { pickFields } from '../utils/collections';

// The library derives `name` from the URI. Only these URIs end with the entry's name; the document
// ids of Android's other providers, such as Downloads and cloud drives, are opaque.
const PATH_URI_PATTERN = /^(file:|content:\/\/com\.android\.externalstorage\.documents\/)/;

/** Android lists a deleted directory, and one whose permission was revoked, as empty. */
function getExistingDirectory(uri) {
  const directory = new Directory(uri);
  if (!directory.exists) {
    throw new AppError(ErrorCode.DIRECTORY_UNAVAILABLE, `no directory is accessible at ${uri}`);
  }
  return directory;
}

// At the top level of an Android volume, `name` is the whole document id: `primary:Backups`.
const getPathName = ({ uri, name }) => (uri.startsWith('file:') ? name : name.split(':').at(-1));

async function listEntries(directoryUri) {
  const directory = getExistingDirectory(directoryUri);
  const entries = directory.list();
  // `info` gives the display names in the order of `list`, with one more query per entry.
  const names = PATH_URI_PATTERN.test(directoryUri)
    ? entries.map(getPathName)
    : directory.info().files;
  if (names.length !== entries.length) {
    throw new AppError(ErrorCode.UNEXPECTED, `${directoryUri} changed while it was being listed`);
  }
  return entries.map((entry, index) => ({
    uri: entry.uri,
    name: names[index],
    isDirectory: entry instanceof Directory,
  }));
}

export const backupDirectory = {
  // iOS would need a security-scoped bookmark, which the library does not create.
  canKeepPermission: Platform.OS === 'android',
  listEntries,

  async pickDirectory() {
    const directory = await pickDirectory();
    return (
      directory && {
        uri: directory.uri,
        name: PATH_URI_PATTERN.test(directory.uri) ? getPathName(directory) : null,
      }
    );
  },

  createDirectory: (parentUri, name) =>
    runWriteOperation(() => getExistingDirectory(parentUri).createDirectory(name).uri),

  // Unlike `copy`, `move` gives the URI of the document that it creates.
  async moveFileIn(localUri, directoryUri) {
    const file = getExistingFile(localUri);
    await runWriteOperation(
      () => file.move(getExistingDirectory(directoryUri), { overwrite: true }),
      { requiredBytes: file.size },
    );
    return file.uri;
  },

  async copyFileOut(uri, localUri) {
    const file = getExistingFile(uri);
    await runWriteOperation(() => file.copy(new File(localUri)), { requiredBytes: file.size });
  },

  // These calls accept a content:// URI as well.
  ...pickFields(fileSystem, ['getFileSize', 'readBytes', 'deleteFile']),
};
