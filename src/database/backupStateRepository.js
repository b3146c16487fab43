import { createKeyValueRepository } from './keyValueRepository';
import { BACKUP_STATE_DEFINITIONS } from '../domain/backupState';

// Saving a block or its attachments updates its report.
const TRACKED_TABLES = ['reports', 'notes', 'absences', 'categories'];

const selectStoredValue = (tableName, name, path = '$') =>
  `(SELECT value ->> '${path}' FROM ${tableName} WHERE name = '${name}')`;

// Version 1 stored only `lastBackupAt`.
const COVERED_TIME = `coalesce(${selectStoredValue('backupState', 'coveredUntil')},
  ${selectStoredValue('settings', 'lastBackupAt')}, '')`;
const SNAPSHOT_TIME = `ifnull(${selectStoredValue('backupState', 'latestSnapshot', '$.exportedAt')}, '')`;

/** The earliest creation or edit after `since`. The limit keeps years of notes from being read. */
function selectFirstChangeTime(since) {
  const queries = TRACKED_TABLES.map(
    (tableName) => `SELECT * FROM (SELECT createdAt, updatedAt FROM ${tableName}
      WHERE updatedAt > ${since} ORDER BY updatedAt LIMIT 100)`,
  );
  return `(SELECT min(iif(createdAt > ${since}, createdAt, updatedAt))
    FROM (${queries.join(' UNION ALL ')}))`;
}

export function createBackupStateRepository(executor) {
  /**
   * Returns the effective `coveredUntil`, and the time of the oldest change that is in no manual
   * backup (`unexportedSince`) and in no backup at all (`unprotectedSince`). Both can be null.
   */
  async function getCoverage() {
    const [coverage] = await executor.selectRows(
      `WITH times (coveredUntil, snapshotAt) AS (SELECT ${COVERED_TIME}, ${SNAPSHOT_TIME})
       SELECT coveredUntil,
         ${selectFirstChangeTime('(SELECT coveredUntil FROM times)')} AS unexportedSince,
         ${selectFirstChangeTime('(SELECT max(coveredUntil, snapshotAt) FROM times)')} AS unprotectedSince
       FROM times`,
    );
    return coverage;
  }

  return {
    ...createKeyValueRepository(executor, 'backupState', BACKUP_STATE_DEFINITIONS),
    getCoverage,
  };
}
