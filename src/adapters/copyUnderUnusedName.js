import { File } from 'expo-file-system';

import { createId } from './createId';
import { fileSystem } from './fileSystem';
import { logWarning } from '../utils/logging';

const NAME_CONFLICT_CODE = 'ERR_DESTINATION_ALREADY_EXISTS';
// FAT volumes round modification times to two seconds.
const TIMESTAMP_RESOLUTION_MS = 2000;

/** Copy 2 of `Report.pdf` is `Report (2).pdf`. */
function createNumberedName(fileName, copyNumber) {
  return fileName.replace(/(\.[^.]*)?$/, ` (${copyNumber})$1`);
}

function deletePartialCopy(findPartialCopy) {
  try {
    const file = findPartialCopy();
    if (file?.exists) {
      file.delete();
    }
  } catch (error) {
    logWarning('Failed to delete a partial copy', error);
  }
}

async function copyToFileDirectory(sourceFile, directory) {
  let destination = new File(directory, sourceFile.name);
  for (let copyNumber = 2; destination.exists; copyNumber += 1) {
    destination = new File(directory, createNumberedName(sourceFile.name, copyNumber));
  }
  try {
    await sourceFile.copy(destination);
    return destination.name;
  } catch (error) {
    deletePartialCopy(() => destination);
    throw error;
  }
}

/** Returns false if `directory` already has a document with the name of `sourceFile`. */
async function copyIfNameUnused(sourceFile, directory) {
  const startTime = Date.now() - TIMESTAMP_RESOLUTION_MS;
  try {
    await sourceFile.copy(directory);
    return true;
  } catch (error) {
    if (error.code === NAME_CONFLICT_CODE) {
      return false;
    }
    deletePartialCopy(() =>
      directory
        .list()
        .find((entry) => entry.name === sourceFile.name && entry.lastModified >= startTime),
    );
    throw error;
  }
}

// The URI of a document in a content:// directory cannot be derived from its name, and a copy
// always takes the name of its source. After a conflict, a duplicate is renamed until one succeeds.
async function copyToContentDirectory(sourceFile, directory) {
  if (await copyIfNameUnused(sourceFile, directory)) {
    return sourceFile.name;
  }
  const stagingDirectory = `${fileSystem.cacheDirectory}${createId()}/`;
  try {
    await fileSystem.createDirectory(stagingDirectory);
    const duplicate = new File(stagingDirectory, 'duplicate');
    await sourceFile.copy(duplicate);
    for (let copyNumber = 2; ; copyNumber += 1) {
      const fileName = createNumberedName(sourceFile.name, copyNumber);
      // java.net.URI rejects characters such as `[`, which the File constructor does not encode.
      await duplicate.move(new File(stagingDirectory + encodeURIComponent(fileName)));
      if (await copyIfNameUnused(duplicate, directory)) {
        return fileName;
      }
    }
  } finally {
    await fileSystem.deleteDirectory(stagingDirectory);
  }
}

/** Copies the File `sourceFile` into a picked Directory without overwriting. Returns the new name. */
export function copyUnderUnusedName(sourceFile, directory) {
  return directory.uri.startsWith('content://')
    ? copyToContentDirectory(sourceFile, directory)
    : copyToFileDirectory(sourceFile, directory);
}
