import { Directory, Paths } from 'expo-file-system';

import { backupDirectory } from './backupDirectory';
import { calculateSha256 } from './calculateSha256';
import { createId } from './createId';
import { fileSystem } from './fileSystem';
import { imageProcessor } from './imageProcessor';
import { openDatabase } from './openDatabase';
import { pdfRasterizer } from './pdfRasterizer';
import { printer } from './printer';
import { sharing } from './sharing';
import { speechRecognizer } from './speechRecognizer';
import { textRecognizer } from './textRecognizer';
import { ALL_ADAPTER_CASES } from '../../testing/contracts/index';
import { registerContractTests } from '../../testing/contracts/registerContractTests';
import { setDatabaseFull } from '../../testing/contracts/setDatabaseFull';
import { mockVolume } from '../../testing/libraryMocks/fileSystem';
import { mockImageLibraries } from '../../testing/libraryMocks/imageLibraries';

jest.mock('expo', () => require('../../testing/libraryMocks/sqlite').createExpoWithSqlite());
jest.mock('expo/devtools', () => ({ getDevToolsPluginClientAsync: async () => null }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm, bytes) => require('node:crypto').subtle.digest(algorithm, bytes),
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));
jest.mock('expo-image', () => ({}));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: {}, SaveFormat: { JPEG: 'jpeg' } }));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule:
    require('../../testing/libraryMocks/speechRecognition').createSpeechRecognitionModule(),
}));

const volume = mockVolume();
mockImageLibraries();
jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(Paths.document);

registerContractTests(ALL_ADAPTER_CASES, () => ({
  backupDirectory,
  calculateSha256,
  createId,
  fileSystem,
  imageProcessor,
  openDatabase,
  pdfRasterizer,
  printer,
  sharing,
  speechRecognizer,
  textRecognizer,
  async setStorageFull(isFull) {
    volume.isFull = isFull;
    await setDatabaseFull(await openDatabase(), isFull);
  },
}));
