import { createKeyValueRepository } from './keyValueRepository';
import { BACKUP_STATE_DEFINITIONS } from '../domain/backupState';

export function createBackupStateRepository(executor) {
  /** Returns the earliest creation or edit after the time `since` in `tableNames`, or null. */
  async function findFirstChangeTime(tableNames, since) {
    const queries = tableNames.map(
      (tableName) =>
        `SELECT min(iif(createdAt > ?1, createdAt, updatedAt)) AS changedAt
         FROM ${tableName} WHERE updatedAt > ?1`,
    );
    const [{ changedAt }] = await executor.selectRows(
      `SELECT min(changedAt) AS changedAt FROM (${queries.join(' UNION ALL ')})`,
      [since],
    );
    return changedAt;
  }

  return {
    ...createKeyValueRepository(executor, 'backupState', BACKUP_STATE_DEFINITIONS),
    findFirstChangeTime,
  };
}
