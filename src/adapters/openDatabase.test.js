import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { device } from './device';
import { fileSystem } from './fileSystem';
import { openDatabase } from './openDatabase';
import { manageEnvironments } from '../../testing/manageEnvironments';

jest.mock('expo', () => require('../../testing/libraryMocks/sqlite').createExpoWithSqlite());
jest.mock('expo/devtools', () => ({ getDevToolsPluginClientAsync: async () => null }));
jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));

const sqliteModule = requireNativeModule('ExpoSQLite');
const createEnvironment = manageEnvironments();

test('a failed open is retried, and later calls share one working connection', async () => {
  sqliteModule.ensureDatabasePathExistsAsync.mockRejectedValueOnce(new Error('disk I/O error'));
  await expect(openDatabase()).rejects.toThrow('disk I/O error');

  const connections = [
    ...(await Promise.all([openDatabase(), openDatabase()])),
    await openDatabase(),
  ];

  for (const connection of connections) {
    expect(await connection.getAllAsync('SELECT 1 AS n')).toEqual([{ n: 1 }]);
  }
});

test('on iOS, startup excludes the database and every stored directory from iCloud', async () => {
  await createEnvironment({ overrideAdapters: () => ({ device, fileSystem, openDatabase }) });

  const { documentDirectory } = fileSystem;
  const names = await fileSystem.listDirectory(documentDirectory);
  const paths = names.map((name) => `${new URL(documentDirectory).pathname}${name}/`);
  const excludedPaths = BlobUtil.ios.excludeFromBackupKey.mock.calls.flat();
  expect(names).toEqual(expect.arrayContaining(['attachments', 'thumbnails']));
  for (const path of [sqliteModule.openedPaths[0], ...paths]) {
    const isExcluded = excludedPaths.some((excludedPath) => path.startsWith(excludedPath));
    expect({ path, isExcluded }).toEqual({ path, isExcluded: Platform.OS === 'ios' });
  }
});
