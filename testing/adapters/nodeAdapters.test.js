import { writeFileSync } from 'node:fs';
import fs from 'node:fs/promises';

import { openNodeDatabase } from './nodeDatabase';
import { SERVICE_ADAPTER_CASES } from '../contracts/index';
import { registerContractTests } from '../contracts/registerContractTests';
import { setDatabaseFull } from '../contracts/setDatabaseFull';
import { createCodedError } from '../createCodedError';
import { setUpEnvironment } from '../setUpEnvironment';

const getEnvironment = setUpEnvironment();
let connection;

beforeEach(async () => {
  connection = await openNodeDatabase(':memory:');
});

afterEach(() => connection.closeAsync());

async function setStorageFull(isFull) {
  await setDatabaseFull(connection, isFull);
  jest.restoreAllMocks();
  if (isFull) {
    jest.spyOn(fs, 'statfs').mockResolvedValue({ bavail: 0, bsize: 4096 });
    jest.spyOn(fs, 'writeFile').mockImplementation(async (filePath) => {
      writeFileSync(filePath, '');
      throw createCodedError('ENOSPC', 'no space left on device');
    });
  }
}

registerContractTests(SERVICE_ADAPTER_CASES, () => ({
  ...getEnvironment().adapters,
  openDatabase: async () => connection,
  setStorageFull,
}));

test('like expo-sqlite, the database starts without foreign keys', async () => {
  expect(await connection.getAllAsync('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 0 }]);
});
