// Maps `file://` URIs to handles of the origin-private file system.

export const DOCUMENT_DIRECTORY = 'file:///documents/';
export const CACHE_DIRECTORY = 'file:///cache/';

const ROOT_URI = 'file:///';
const SHARED_NAME = 'shared';

/** Stands for a directory outside the app, so it survives `deleteAppFiles`. */
export const BACKUP_DIRECTORY = `${ROOT_URI}${SHARED_NAME}/Backups/`;

const topLevelHandles = {};

function parsePathSegments(uri) {
  if (!uri.startsWith(ROOT_URI)) {
    throw new TypeError(`uri must start with ${ROOT_URI}, received ${uri}`);
  }
  return new URL(uri).pathname.split('/').filter(Boolean).map(decodeURIComponent);
}

/** As on a phone, the top-level directories always exist. */
function getTopLevelHandle(name) {
  // Unlike the app's own directories, the shared one can be deleted from outside.
  if (!topLevelHandles[name] || name === SHARED_NAME) {
    topLevelHandles[name] = navigator.storage
      .getDirectory()
      .then((root) => root.getDirectoryHandle(name, { create: true }));
  }
  return topLevelHandles[name];
}

async function resolveDirectory([topLevelName, ...names], options) {
  let directory = await getTopLevelHandle(topLevelName);
  for (const name of names) {
    directory = await directory.getDirectoryHandle(name, options);
  }
  return directory;
}

/** As on a phone, a directory is not an existing file, nor a file an existing directory. */
export function catchMissingEntry(error) {
  if (error.name === 'NotFoundError' || error.name === 'TypeMismatchError') {
    return null;
  }
  throw error;
}

export function getEntryName(uri) {
  return parsePathSegments(uri).at(-1);
}

export async function getDirectoryHandle(uri, options) {
  return resolveDirectory(parsePathSegments(uri), options);
}

export async function getParentHandle(uri) {
  return resolveDirectory(parsePathSegments(uri).slice(0, -1));
}

export async function getFileHandle(uri, options) {
  const directory = await getParentHandle(uri);
  return directory.getFileHandle(getEntryName(uri), options);
}

async function listFilesRecursively(directoryUri) {
  const files = [];
  for await (const [name, handle] of await getDirectoryHandle(directoryUri)) {
    const uri = directoryUri + encodeURIComponent(name);
    if (handle.kind === 'directory') {
      // The app can delete a directory while it is being listed.
      files.push(...((await listFilesRecursively(`${uri}/`).catch(catchMissingEntry)) ?? []));
    } else {
      files.push(parsePathSegments(uri).join('/'));
    }
  }
  return files;
}

/** Resolves to the sorted paths of all files, such as `documents/attachments/<id>.jpg`. */
export async function listStoredFiles() {
  const paths = await Promise.all([DOCUMENT_DIRECTORY, CACHE_DIRECTORY].map(listFilesRecursively));
  return paths.flat().sort();
}

/** Resolves to the sorted paths of the files in BACKUP_DIRECTORY. */
export async function listBackupFiles() {
  return ((await listFilesRecursively(BACKUP_DIRECTORY).catch(catchMissingEntry)) ?? []).sort();
}

/** Deletes what an uninstall deletes. Call it before anything opens a file or the database. */
export async function deleteAppFiles() {
  const root = await navigator.storage.getDirectory();
  for (const name of await Array.fromAsync(root.keys())) {
    if (name !== SHARED_NAME) {
      await root.removeEntry(name, { recursive: true });
    }
  }
}
