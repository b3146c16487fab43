import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { copyAsync as copyAsStream } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import { createId } from './createId';
import { runWriteOperation } from './fileErrors';
import { fileSystem } from './fileSystem';
import { AppError, ErrorCode } from '../domain/errors';

// On Android the library would make its copy on the main thread.
const IS_COPIED_BY_PICKER = Platform.OS === 'ios';

async function copyDocument(contentUri, uri) {
  await new File(contentUri).copy(new File(uri));
  // `copy` takes the length from the descriptor, which is 0 if the provider streams through a pipe.
  if (new File(uri).size === 0) {
    await copyAsStream({ from: contentUri, to: uri });
  }
}

/** Returns `assets` with the URIs of their copies. A failure leaves no copy. */
async function copyToCache(assets) {
  const requiredBytes = assets.reduce((total, { size }) => total + (size ?? 0), 0);
  if (requiredBytes > Paths.availableDiskSpace) {
    throw new AppError(ErrorCode.STORAGE_FULL, `the selection needs ${requiredBytes} bytes`);
  }
  const copies = [];
  try {
    for (const asset of assets) {
      const uri = fileSystem.cacheDirectory + createId();
      copies.push({ ...asset, uri });
      await runWriteOperation(() => copyDocument(asset.uri, uri));
    }
    return copies;
  } catch (error) {
    await Promise.all(copies.map(({ uri }) => fileSystem.deleteFile(uri)));
    throw error;
  }
}

export async function pickDocuments({ mimeType, allowsMultiple }) {
  const { canceled, assets } = await runWriteOperation(() =>
    getDocumentAsync({
      type: mimeType,
      multiple: allowsMultiple,
      copyToCacheDirectory: IS_COPIED_BY_PICKER,
    }),
  );
  if (canceled) {
    return [];
  }
  return (IS_COPIED_BY_PICKER ? assets : await copyToCache(assets)).map((asset) => ({
    uri: asset.uri,
    fileName: asset.name ?? null,
    mimeType: asset.mimeType ?? null,
  }));
}
