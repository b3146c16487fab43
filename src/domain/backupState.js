import { defineFlag, defineNullable, defineValue, isString } from './valueDefinitions';

const isObject = (value) => typeof value === 'object';

/** What this installation knows about its backups. None of it is part of a backup. */
export const BACKUP_STATE_DEFINITIONS = {
  /** The chosen `{ name, uri }`. `uri` is null on a platform that cannot keep the permission. */
  directory: defineNullable(isObject),
  /** The name of this installation's subdirectory. */
  installationName: defineNullable(isString),
  /** Whether the directory can differ from the `backupEntries` table. */
  needsScan: defineFlag(true),
  /** The `{ id, sequenceNumber, exportedAt, segmentDigests }` of the latest verified snapshot. */
  latestSnapshot: defineNullable(isObject),
  /** The snapshots that can hold a record which their successor lacks. */
  preDeletionIds: defineValue([], Array.isArray),
  /** The attachments that the latest snapshot lacks, because the phone has lost their files. */
  missingFileCount: defineValue(0, Number.isInteger),
  /** The cause of the latest run's failure: a key of `automaticBackup.failures`. */
  failureReason: defineNullable(isString),
  /** Every change up to this time is in a manual backup. */
  coveredUntil: defineNullable(isString),
  /** The `{ period, exportedAt }` of each manual backup since the last complete one, oldest first. */
  periodBackups: defineValue([], Array.isArray),
  /** The `{ period, includesAttachments }` of the backup that the setting `lastBackupAt` dates. */
  lastBackupScope: defineNullable(isObject),
  noticeDismissedAt: defineNullable(isString),
};
