import { getMonthStart } from './dates';
import { groupItems } from '../utils/collections';

const DAILY_SNAPSHOT_COUNT = 7;
const MONTHLY_SNAPSHOT_COUNT = 6;
// Gives a damaged snapshot a predecessor on the first day too.
const LATEST_SNAPSHOT_COUNT = 2;
const PRE_DELETION_SNAPSHOT_COUNT = 5;

/**
 * Takes `{ id, date, sizeBytes }` snapshots, newest first. Returns all but the latest ones, the last
 * of each of the latest days and months that have any, and the largest `preDeletionIds` of those days.
 */
export function selectExpiredSnapshots(snapshots, preDeletionIds = []) {
  const selectLastOfEach = (getKey, count) =>
    [...groupItems(snapshots, getKey).values()].slice(0, count).map(([snapshot]) => snapshot);
  const dailySnapshots = selectLastOfEach(({ date }) => date, DAILY_SNAPSHOT_COUNT);
  const latestDates = dailySnapshots.map(({ date }) => date);
  const retainedSnapshots = new Set([
    ...snapshots.slice(0, LATEST_SNAPSHOT_COUNT),
    ...dailySnapshots,
    ...snapshots
      .filter(({ id, date }) => preDeletionIds.includes(id) && latestDates.includes(date))
      .sort((first, second) => second.sizeBytes - first.sizeBytes)
      .slice(0, PRE_DELETION_SNAPSHOT_COUNT),
    ...selectLastOfEach(({ date }) => getMonthStart(date), MONTHLY_SNAPSHOT_COUNT),
  ]);
  return snapshots.filter((snapshot) => !retainedSnapshots.has(snapshot));
}
