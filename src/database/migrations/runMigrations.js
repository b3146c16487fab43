import { migrateToVersion1 } from './version1';
import { migrateToVersion2 } from './version2';
import { AppError, ErrorCode } from '../../domain/errors';

/** Forward-only. Entry N upgrades `user_version` N to N + 1. Never edit a released entry. */
export const MIGRATIONS = [migrateToVersion1, migrateToVersion2];

async function assertForeignKeysValid({ selectRows }) {
  const [violation] = await selectRows('PRAGMA foreign_key_check');
  if (violation) {
    throw new Error(`a row of ${violation.table} references a missing row of ${violation.parent}`);
  }
}

/**
 * Applies each pending migration in a transaction of its own, and then enables foreign keys. They
 * are off until then, because dropping a rebuilt table would cascade to the rows that reference it.
 */
export async function runMigrations({ executor, runInTransaction }, migrations = MIGRATIONS) {
  const [{ user_version: storedVersion }] = await executor.selectRows('PRAGMA user_version');
  if (storedVersion > migrations.length) {
    throw new AppError(
      ErrorCode.DATABASE_TOO_NEW,
      `user_version must be at most ${migrations.length}, received ${storedVersion}`,
    );
  }
  for (let version = storedVersion; version < migrations.length; version += 1) {
    // SQLite ignores this pragma inside a transaction.
    await executor.executeScript('PRAGMA foreign_keys = OFF');
    await runInTransaction(async (transactionExecutor) => {
      await migrations[version](transactionExecutor);
      await assertForeignKeysValid(transactionExecutor);
      await transactionExecutor.executeScript(`PRAGMA user_version = ${version + 1}`);
    });
  }
  await executor.executeScript('PRAGMA foreign_keys = ON');
}
