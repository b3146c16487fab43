import { AppError, ErrorCode } from '../../src/domain/errors';
import { joinFileUri } from '../../src/utils/fileNames';

const CONTENT_URI_PREFIX = 'content://documents/';

// As with Android's providers, no URI can be derived from another or passed to `fileSystem`.
const encodeContentUri = (fileUri) => CONTENT_URI_PREFIX + encodeURIComponent(btoa(fileUri));
const decodeContentUri = (uri) => atob(decodeURIComponent(uri.slice(CONTENT_URI_PREFIX.length)));
const getName = (fileUri) => decodeURIComponent(fileUri.split('/').findLast(Boolean));

/**
 * Emulates the Storage Access Framework on `fileSystem`. `picker.pickFileUri()` returns the chosen
 * directory or null, and `picker.hasPermission()` whether the app can access it at the moment.
 */
export function createBackupDirectory(fileSystem, picker) {
  async function requireDirectory(uri) {
    const fileUri = decodeContentUri(uri);
    const siblingNames = await fileSystem.listDirectory(new URL('..', fileUri).href);
    if (!picker.hasPermission() || !siblingNames.includes(getName(fileUri))) {
      throw new AppError(ErrorCode.DIRECTORY_UNAVAILABLE, `no directory is accessible at ${uri}`);
    }
    return fileUri;
  }

  const getFileSize = async (uri) =>
    picker.hasPermission() ? fileSystem.getFileSize(decodeContentUri(uri)) : null;

  async function readBytes(uri) {
    if ((await getFileSize(uri)) === null) {
      throw new AppError(ErrorCode.FILE_NOT_FOUND, `no file exists at ${uri}`);
    }
    return fileSystem.readBytes(decodeContentUri(uri));
  }

  return {
    get canKeepPermission() {
      return picker.canKeepPermission();
    },
    getFileSize,
    readBytes,

    async pickDirectory() {
      const fileUri = await picker.pickFileUri();
      if (fileUri) {
        await fileSystem.createDirectory(fileUri);
      }
      return fileUri && { uri: encodeContentUri(fileUri), name: getName(fileUri) };
    },

    async listEntries(directoryUri) {
      const parentUri = await requireDirectory(directoryUri);
      const entries = [];
      for (const name of await fileSystem.listDirectory(parentUri)) {
        const fileUri = joinFileUri(parentUri, name);
        const isDirectory = (await fileSystem.getFileSize(fileUri)) === null;
        const uri = encodeContentUri(isDirectory ? `${fileUri}/` : fileUri);
        // No platform sorts a listing.
        entries.splice(entries.length >> 1, 0, { uri, name, isDirectory });
      }
      return entries;
    },

    async createDirectory(parentUri, name) {
      const parentFileUri = await requireDirectory(parentUri);
      const usedNames = await fileSystem.listDirectory(parentFileUri);
      // Android numbers a repeated name, and iOS refuses it.
      if (usedNames.includes(name)) {
        throw new AppError(ErrorCode.UNEXPECTED, `${parentUri} already has an entry ${name}`);
      }
      const fileUri = `${joinFileUri(parentFileUri, name)}/`;
      await fileSystem.createDirectory(fileUri);
      return encodeContentUri(fileUri);
    },

    // The library deletes an existing document, copies the bytes and then deletes the source.
    async moveFileIn(localUri, directoryUri) {
      const bytes = await fileSystem.readBytes(localUri);
      const fileUri = joinFileUri(await requireDirectory(directoryUri), getName(localUri));
      await fileSystem.deleteFile(fileUri);
      await fileSystem.writeBytes(fileUri, bytes);
      await fileSystem.deleteFile(localUri);
      return encodeContentUri(fileUri);
    },

    async copyFileOut(uri, localUri) {
      const bytes = await readBytes(uri);
      if ((await fileSystem.getFileSize(localUri)) !== null) {
        throw new AppError(ErrorCode.UNEXPECTED, `localUri exists: ${localUri}`);
      }
      await fileSystem.writeBytes(localUri, bytes);
    },

    async deleteFile(uri) {
      if (picker.hasPermission()) {
        await fileSystem.deleteFile(decodeContentUri(uri));
      }
    },
  };
}
