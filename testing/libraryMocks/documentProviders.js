import { Directory, File, Paths } from 'expo-file-system';

/** Holds the files behind the content:// URIs. */
export const VOLUME_URI = `${Paths.document.uri}volume/`;

const fileUrisByContentUri = new Map();
const trimSlash = (uri) => uri.replace(/\/$/, '');
const getFileUri = (uri) => fileUrisByContentUri.get(trimSlash(uri));

/** The document id is a path for `com.android.externalstorage.documents`, and otherwise opaque. */
export function getContentUri(authority, fileUri) {
  const path = decodeURIComponent(trimSlash(fileUri).slice(VOLUME_URI.length));
  const documentId = authority.includes('externalstorage')
    ? `primary:${path}`
    : `msf:${Buffer.from(path).toString('hex')}`;
  const uri = `content://${authority}/tree/root/document/${encodeURIComponent(documentId)}`;
  fileUrisByContentUri.set(uri, fileUri);
  return uri;
}

/** For a content:// URI, `getMember(localEntry, convertUri)` replaces the member `name`. */
function overrideMember(Entry, name, getMember = (localEntry) => localEntry[name]) {
  const ownMethod = Object.getOwnPropertyDescriptor(Entry.prototype, name)?.value;
  Object.defineProperty(Entry.prototype, name, {
    get() {
      if (!this.uri.startsWith('content://')) {
        return ownMethod ?? Reflect.get(Object.getPrototypeOf(Entry.prototype), name, this);
      }
      const localEntry = new Entry(getFileUri(this.uri));
      const member = getMember(localEntry, (uri) => getContentUri(this.uri.split('/')[2], uri));
      return typeof member === 'function' ? member.bind(localEntry) : member;
    },
  });
}

/** Adds Android's Storage Access Framework to expo-file-system's in-memory mock. */
export function mockDocumentProviders() {
  ['exists', 'size', 'bytes', 'copy', 'delete'].forEach((name) => overrideMember(File, name));
  overrideMember(Directory, 'exists');
  overrideMember(Directory, 'info', (directory) => () => ({
    files: directory.list().map(({ name }) => name),
  }));
  overrideMember(
    Directory,
    'list',
    (directory, convertUri) => () =>
      (directory.exists ? directory.listAsRecords() : []).map(({ isDirectory, uri }) =>
        isDirectory ? new Directory(`${convertUri(uri)}/`) : new File(convertUri(uri)),
      ),
  );
  overrideMember(
    Directory,
    'createDirectory',
    (directory, convertUri) => (name) =>
      new Directory(`${convertUri(directory.createDirectory(name).uri)}/`),
  );

  const { move: moveLocalFile } = File.prototype;
  File.prototype.move = async function moveFile(destination, options) {
    const fileUri = getFileUri(destination.uri);
    await moveLocalFile.call(this, fileUri ? new Directory(fileUri) : destination, options);
    this.uri = fileUri ? getContentUri(destination.uri.split('/')[2], this.uri) : this.uri;
  };
}
