import { openDatabaseAsync } from 'expo-sqlite';

import { openDatabase } from './openDatabase';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('opens dayfolio.db in the default directory, which is the one excluded from iCloud', async () => {
  const connection = {};
  openDatabaseAsync.mockResolvedValue(connection);

  expect(await openDatabase()).toBe(connection);
  expect(openDatabaseAsync.mock.calls).toEqual([['dayfolio.db']]);
});
