import { getMonthStart } from './dates';
import { groupItems } from '../utils/collections';

const DAILY_SNAPSHOT_COUNT = 7;
const MONTHLY_SNAPSHOT_COUNT = 6;
// Gives a damaged snapshot a predecessor on the first day too.
const LATEST_SNAPSHOT_COUNT = 2;

/**
 * Takes snapshots with a `date`, newest first. Returns those that are neither among the latest nor
 * the last of one of the latest days and months that have a snapshot.
 */
export function selectExpiredSnapshots(snapshots) {
  const selectLastOfEach = (getKey, count) =>
    [...groupItems(snapshots, getKey).values()].slice(0, count).map(([snapshot]) => snapshot);
  const retainedSnapshots = new Set([
    ...snapshots.slice(0, LATEST_SNAPSHOT_COUNT),
    ...selectLastOfEach(({ date }) => date, DAILY_SNAPSHOT_COUNT),
    ...selectLastOfEach(({ date }) => getMonthStart(date), MONTHLY_SNAPSHOT_COUNT),
  ]);
  return snapshots.filter((snapshot) => !retainedSnapshots.has(snapshot));
}
