import { joinFileUri } from '../utils/fileNames';
import { logWarning } from '../utils/logging';

/** Cache directories for exports and intermediate files. They last until the next launch. */
export function createTemporaryFileService({ fileSystem, createId }) {
  const rootDirectory = `${fileSystem.cacheDirectory}temporary/`;
  const launchId = createId();

  /** Returns the URI of a new, empty directory. */
  async function createTemporaryDirectory() {
    const directoryUri = `${rootDirectory}${launchId}/${createId()}/`;
    await fileSystem.createDirectory(directoryUri);
    return directoryUri;
  }

  /** Never rejects, so that a cleanup failure cannot replace the caller's result or error. */
  async function deleteTemporaryEntry(uri) {
    try {
      await (uri.endsWith('/') ? fileSystem.deleteDirectory(uri) : fileSystem.deleteFile(uri));
    } catch (error) {
      logWarning(`Deleting temporary entry ${uri} failed`, error);
    }
  }

  /** Resolves to the result of `callback(uri)`, and deletes `uri` whether or not that rejects. */
  async function consumeFile(uri, callback) {
    try {
      return await callback(uri);
    } finally {
      await deleteTemporaryEntry(uri);
    }
  }

  /** Resolves to `callback(directoryUri)` on a new directory, which is deleted if that rejects. */
  async function populateTemporaryDirectory(callback) {
    const directoryUri = await createTemporaryDirectory();
    try {
      return await callback(directoryUri);
    } catch (error) {
      await deleteTemporaryEntry(directoryUri);
      throw error;
    }
  }

  /** Resolves to `callback(uri)`, and deletes that file. Concurrent calls need distinct `fileName`s. */
  async function runWithTemporaryFile(callback, fileName = createId()) {
    const directoryUri = `${rootDirectory}${launchId}/`;
    await fileSystem.createDirectory(directoryUri);
    return consumeFile(joinFileUri(directoryUri, fileName), callback);
  }

  /** Deletes those of earlier launches. A share target reads an export after `shareFile` resolves. */
  async function deleteStaleDirectories() {
    const directoryNames = await fileSystem.listDirectory(rootDirectory);
    for (const directoryName of directoryNames.filter((name) => name !== launchId)) {
      await deleteTemporaryEntry(`${rootDirectory}${directoryName}/`);
    }
  }

  return {
    createTemporaryDirectory,
    populateTemporaryDirectory,
    consumeFile,
    runWithTemporaryFile,
    deleteTemporaryEntry,
    deleteStaleDirectories,
  };
}
