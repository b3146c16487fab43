import { RECORD_TYPES } from './recordTypes';
import { mapValues } from '../../utils/collections';

const createRecordLists = () => mapValues(RECORD_TYPES, () => []);

/**
 * A plan lists, by record type, the `deletedIds`, `updates` and `inserts` of a restore. In a Merge,
 *
 * - a difference is `{ id, typeName, localRecord, backupRecord }`, and for a report has the
 *   `withheldBlockCount` that a Final report receives only with the backup's version;
 * - an omission is `{ typeName, record, reason }`, for a record of the backup that is left out.
 */
export function createRestorePlan(inserts = createRecordLists()) {
  return {
    deletedIds: createRecordLists(),
    updates: createRecordLists(),
    inserts,
    differences: [],
    omissions: [],
    changedDates: new Set(),
  };
}

/** `counts` are those of the backup. */
export function summarizeRestore(counts, { inserts, updates, omissions, changedDates }) {
  const added = mapValues(counts, (_, typeName) => inserts[typeName].length);
  const updated = mapValues(counts, (_, typeName) => updates[typeName].length);
  const skipped = mapValues(
    counts,
    (count, typeName) => count - added[typeName] - updated[typeName],
  );
  return { added, updated, skipped, omissions, changedDates: [...changedDates].sort() };
}
