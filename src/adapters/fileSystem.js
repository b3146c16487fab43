import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';

import { getExistingFile, runWriteOperation } from './fileErrors';

function deleteIfExists(entry) {
  if (entry.exists) {
    entry.delete();
  }
}

async function openReader(uri) {
  const handle = getExistingFile(uri).open(FileMode.ReadOnly);
  return {
    async readBytes(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    // Only this API decodes a range natively. iOS rejects bytes that are not UTF-8.
    readAscii: (position, length) =>
      readAsStringAsync(uri, { position, length }).catch((error) =>
        error.code === 'ERR_FILE_NOT_READABLE' ? '\ufffd' : Promise.reject(error),
      ),
    close: async () => handle.close(),
  };
}

async function openWriter(uri) {
  const handle = await runWriteOperation(() => {
    const file = new File(uri);
    // iOS opens only an existing file.
    file.create({ overwrite: true });
    return file.open(FileMode.WriteOnly);
  });
  return {
    writeBytes: (bytes) =>
      runWriteOperation(() => handle.writeBytes(bytes), { requiredBytes: bytes.length }),
    close: () => runWriteOperation(() => handle.close()),
  };
}

export const fileSystem = {
  documentDirectory: Paths.document.uri,
  cacheDirectory: Paths.cache.uri,
  openReader,
  openWriter,

  async getFileSize(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  async getAvailableBytes() {
    return Paths.availableDiskSpace;
  },

  async getDisplayUri(uri) {
    return uri;
  },

  createDirectory(uri) {
    return runWriteOperation(() =>
      new Directory(uri).create({ intermediates: true, idempotent: true }),
    );
  },

  async listDirectory(uri) {
    const directory = new Directory(uri);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async deleteFile(uri) {
    deleteIfExists(new File(uri));
  },

  async deleteDirectory(uri) {
    deleteIfExists(new Directory(uri));
  },

  async moveFile(sourceUri, destinationUri) {
    const sourceFile = getExistingFile(sourceUri);
    await runWriteOperation(() => sourceFile.move(new File(destinationUri)));
  },

  async readBytes(uri) {
    return getExistingFile(uri).bytes();
  },

  async readBase64(uri) {
    return getExistingFile(uri).base64();
  },

  // On Android, File.write(Uint8Array) ignores a short write; a handle writes every byte or throws.
  async writeBytes(uri, bytes) {
    const writer = await openWriter(uri);
    try {
      await writer.writeBytes(bytes);
    } finally {
      await writer.close();
    }
  },

  writeBase64(uri, base64) {
    return runWriteOperation(() => new File(uri).write(base64, { encoding: 'base64' }), {
      requiredBytes: (base64.length / 4) * 3,
    });
  },
};
