import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createConnection } from './connection';
import { MIGRATIONS, runMigrations } from './migrations';
import { createReportWithBlocks } from '../../testing/fixtures/records';
import { setUpEnvironment } from '../../testing/setUpEnvironment';

const getEnvironment = setUpEnvironment();

async function openRawConnection() {
  await getEnvironment().closeDatabase();
  return createConnection(await getEnvironment().adapters.openDatabase());
}

describe('runMigrations', () => {
  const readVersion = async ({ executor }) =>
    (await executor.selectRows('PRAGMA user_version'))[0].user_version;

  test('applies only the pending migrations and keeps the rows', async () => {
    await createReportWithBlocks(getEnvironment().services, '2026-10-01');
    const connection = await openRawConnection();

    await runMigrations(connection, [
      ...MIGRATIONS,
      "ALTER TABLE reports ADD tag TEXT DEFAULT 'x'",
    ]);

    expect(await readVersion(connection)).toBe(MIGRATIONS.length + 1);
    expect(await connection.executor.selectRows('SELECT date, tag FROM reports')).toEqual([
      { date: '2026-10-01', tag: 'x' },
    ]);
  });

  test('rolls a failed migration back', async () => {
    const connection = await openRawConnection();

    await expect(
      runMigrations(connection, [...MIGRATIONS, 'DELETE FROM profile; INVALID']),
    ).rejects.toThrow('syntax error');

    expect(await readVersion(connection)).toBe(MIGRATIONS.length);
    expect(await connection.executor.selectRows('SELECT id FROM profile')).toHaveLength(1);
  });

  test('refuses a database of a newer release', async () => {
    const connection = await openRawConnection();
    await connection.executor.executeScript(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);

    await expect(getEnvironment().relaunchApp()).rejects.toMatchObject({
      code: 'DATABASE_TOO_NEW',
    });
  });
});

test('a database that cannot be opened is reported and left as it is', async () => {
  const databasePath = join(getEnvironment().rootDirectory, 'dayfolio.db');
  const corruptText = 'not a database '.repeat(500);
  await getEnvironment().closeDatabase();
  writeFileSync(databasePath, corruptText);

  await expect(getEnvironment().relaunchApp()).rejects.toMatchObject({
    code: 'DATABASE_UNAVAILABLE',
  });

  expect(readFileSync(databasePath, 'utf8')).toBe(corruptText);
});

test('a statement issued during a failing transaction is not rolled back with it', async () => {
  const { database, settingsService } = getEnvironment().services;

  const [transaction] = await Promise.allSettled([
    database.runInTransaction(async ({ settingsRepository }) => {
      await settingsRepository.updateSettings({ language: 'id' });
      await settingsRepository.updateSettings({ paperSize: 'a5' });
    }),
    settingsService.updateSettings({ themeMode: 'dark' }),
  ]);

  expect(transaction.status).toBe('rejected');
  expect(await settingsService.getSettings()).toMatchObject({
    language: 'system',
    themeMode: 'dark',
  });
});

test('SQLITE_FULL becomes STORAGE_FULL, also when SQLite has rolled back by itself', async () => {
  const { executor, runInTransaction } = await openRawConnection();
  await executor.executeScript('PRAGMA max_page_count = 1');

  const transaction = runInTransaction(({ executeStatement }) =>
    executeStatement('UPDATE profile SET unit = ?', ['x'.repeat(1e6)]),
  );

  await expect(transaction).rejects.toMatchObject({ code: 'STORAGE_FULL' });
});
