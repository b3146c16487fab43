import { addDaysToDate } from './dates';
import { selectExpiredSnapshots } from './snapshotRetention';

/** Prunes after each of three snapshots on every one of `dates`. Returns what remains. */
function simulateBackups(dates) {
  let snapshots = [];
  for (const snapshot of dates.flatMap((date) => [1, 2, 3].map((number) => ({ date, number })))) {
    snapshots.unshift(snapshot);
    const expiredSnapshots = selectExpiredSnapshots(snapshots);
    snapshots = snapshots.filter((item) => !expiredSnapshots.includes(item));
  }
  return snapshots.map(({ date, number }) => `${date.slice(5)}#${number}`).join(' ');
}

test('a year of backups leaves the last of 7 days and of 6 months, and the previous snapshot', () => {
  const dates = Array.from({ length: 365 }, (_, index) => addDaysToDate('2026-01-04', index));

  expect(simulateBackups(dates)).toBe(
    '01-03#3 01-03#2 01-02#3 01-01#3 12-31#3 12-30#3 12-29#3 12-28#3 11-30#3 10-31#3 09-30#3 08-31#3',
  );
});

test('time without backups expires nothing', () => {
  expect(simulateBackups(['2024-03-01', '2024-03-02', '2026-10-14'])).toBe(
    '10-14#3 10-14#2 03-02#3 03-01#3',
  );
});
