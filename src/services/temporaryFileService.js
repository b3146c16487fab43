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

  /** Deletes those of earlier launches. A share target reads an export after `shareFile` resolves. */
  async function deleteStaleDirectories() {
    const directoryNames = await fileSystem.listDirectory(rootDirectory);
    for (const directoryName of directoryNames.filter((name) => name !== launchId)) {
      await deleteTemporaryEntry(`${rootDirectory}${directoryName}/`);
    }
  }

  return { createTemporaryDirectory, deleteTemporaryEntry, deleteStaleDirectories };
}
