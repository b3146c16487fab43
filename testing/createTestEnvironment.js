import { createHash, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createNodeBackupDirectory } from './adapters/nodeBackupDirectory';
import { openNodeDatabase } from './adapters/nodeDatabase';
import { createNodeFileSystem } from './adapters/nodeFileSystem';
import { createNodeImageProcessor } from './adapters/nodeImageProcessor';
import { TEST_PROFILE } from './fixtures/records';
import { createServices } from '../src/services/createServices';

// A test that calls one of these supplies it through `overrideAdapters`.
const UNIMPLEMENTED_ADAPTER_NAMES = [
  'adProvider',
  'filePicker',
  'notificationClient',
  'pdfRasterizer',
  'printer',
  'speechRecognizer',
  'textRecognizer',
];

/**
 * Builds the shipped services on real SQLite and a temporary directory.
 * `overrideAdapters(adapters)` returns adapters to add or replace. A null `profile` gives a
 * fresh install. Set `clock.now` to move the time, and call `dispose()` at the end.
 */
export async function createTestEnvironment({
  now = new Date(2026, 9, 14, 12),
  profile = TEST_PROFILE,
  overrideAdapters = () => ({}),
  rootDirectory = mkdtempSync(join(tmpdir(), 'dayfolio-')),
} = {}) {
  const clock = { now };
  const fileSystem = createNodeFileSystem(rootDirectory);
  let driver = null;
  const nodeAdapters = {
    ...Object.fromEntries(UNIMPLEMENTED_ADAPTER_NAMES.map((name) => [name, {}])),
    fileSystem,
    imageProcessor: createNodeImageProcessor(fileSystem),
    createId: () => randomUUID(),
    backupDirectory: createNodeBackupDirectory(fileSystem, rootDirectory),
    calculateSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    device: { excludeFromCloudBackup: async () => {} },
    openDatabase: async () => {
      driver = await openNodeDatabase(join(rootDirectory, 'dayfolio.db'));
      return driver;
    },
  };
  const adapters = { ...nodeAdapters, ...overrideAdapters(nodeAdapters) };

  async function closeDatabase() {
    await driver?.closeAsync();
    driver = null;
  }

  const environment = {
    adapters,
    clock,
    rootDirectory,
    services: null,
    closeDatabase,

    /** Simulates a new process on the same storage, and replaces `services`. */
    async relaunchApp() {
      await closeDatabase();
      environment.services = await createServices(adapters, { getCurrentTime: () => clock.now });
      await environment.services.maintenanceService.runStartupOperations();
      return environment.services;
    },

    /** Writes `bytes` to the cache, as a picker does. */
    async createPickedFile(fileName, bytes, mimeType = null) {
      const uri = fileSystem.cacheDirectory + randomUUID();
      await fileSystem.writeBytes(uri, bytes);
      return { uri, fileName, mimeType };
    },

    async dispose() {
      await closeDatabase();
      rmSync(rootDirectory, { recursive: true, force: true });
    },
  };

  await environment.relaunchApp();
  if (profile) {
    await environment.services.profileService.saveProfile(profile);
  }
  return environment;
}
