import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createConnection } from './connection';
import { MIGRATIONS, runMigrations } from './migrations/runMigrations';
import { createReportWithBlocks } from '../../testing/fixtures/records';
import { setUpEnvironment } from '../../testing/setUpEnvironment';

const getEnvironment = setUpEnvironment();

async function openRawConnection() {
  await getEnvironment().closeDatabase();
  return createConnection(await getEnvironment().adapters.openDatabase());
}

describe('runMigrations', () => {
  const appendMigration = (sql) => [...MIGRATIONS, ({ executeScript }) => executeScript(sql)];
  const readVersion = async ({ executor }) =>
    (await executor.selectRows('PRAGMA user_version'))[0].user_version;

  test('applies only the pending migrations and keeps the rows', async () => {
    await createReportWithBlocks(getEnvironment().services, '2026-10-01');
    const connection = await openRawConnection();

    await runMigrations(
      connection,
      appendMigration("ALTER TABLE reports ADD tag TEXT DEFAULT 'x'"),
    );

    expect(await readVersion(connection)).toBe(MIGRATIONS.length + 1);
    expect(await connection.executor.selectRows('SELECT date, tag FROM reports')).toEqual([
      { date: '2026-10-01', tag: 'x' },
    ]);
  });

  test('rolls a failed migration back', async () => {
    const connection = await openRawConnection();

    await expect(
      runMigrations(connection, appendMigration('DELETE FROM profile; INVALID')),
    ).rejects.toThrow('syntax error');

    expect(await readVersion(connection)).toBe(MIGRATIONS.length);
    expect(await connection.executor.selectRows('SELECT id FROM profile')).toHaveLength(1);
  });

  test('rebuilding a table keeps the rows that reference it, and cascades work afterwards', async () => {
    await createReportWithBlocks(getEnvironment().services, '2026-10-01');
    const connection = await openRawConnection();
    const { executeScript, selectRows } = connection.executor;
    await executeScript('PRAGMA foreign_keys = ON');

    await runMigrations(
      connection,
      appendMigration(`
        CREATE TABLE rebuilt (id TEXT PRIMARY KEY); INSERT INTO rebuilt SELECT id FROM reports;
        DROP TABLE reports; ALTER TABLE rebuilt RENAME TO reports`),
    );

    expect(await selectRows('SELECT id FROM blocks')).toHaveLength(1);
    await executeScript('DELETE FROM reports');
    expect(await selectRows('SELECT id FROM blocks')).toEqual([]);
  });

  test('rolls back a migration that violates a foreign key', async () => {
    await createReportWithBlocks(getEnvironment().services, '2026-10-01');
    const connection = await openRawConnection();

    await expect(runMigrations(connection, appendMigration('DELETE FROM reports'))).rejects.toThrow(
      'a row of blocks references a missing row of reports',
    );

    expect(await connection.executor.selectRows('SELECT id FROM reports')).toHaveLength(1);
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
      await settingsRepository.updateValues({ language: 'id' });
      await settingsRepository.updateValues({ paperSize: 'a5' });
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

test('a failure during the BEGIN of a concurrent write leaves no row and no open transaction', async () => {
  const { executor, runInTransaction } = await openRawConnection();
  const deleteProfile = ({ executeStatement }) => executeStatement('DELETE FROM profile');

  await expect(
    runInTransaction((transaction) =>
      Promise.all([deleteProfile(transaction), Promise.reject(new Error('injected failure'))]),
    ),
  ).rejects.toThrow('injected failure');

  expect(await executor.selectRows('SELECT id FROM profile')).toHaveLength(1);
  await runInTransaction(deleteProfile);
  expect(await executor.selectRows('SELECT id FROM profile')).toEqual([]);
});
