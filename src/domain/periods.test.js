import { findMissingDates, listDayStatuses } from './dayStatus';
import { getPeriod, shiftPeriod } from './periods';

test.each([
  ['week', '2026-08-31', '2026-08-31', '2026-09-06'],
  ['week', '2026-09-06', '2026-08-31', '2026-09-06'],
  ['week', '2027-01-01', '2026-12-28', '2027-01-03'],
  ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['year', '2026-06-15', '2026-01-01', '2026-12-31'],
])('the %s of %s runs from %s to %s', (type, date, startDate, endDate) => {
  expect(getPeriod(type, date)).toEqual({ type, startDate, endDate });
});

test('shiftPeriod skips no short month', () => {
  expect(shiftPeriod(getPeriod('month', '2026-01-31'), 1).endDate).toBe('2026-02-28');
  expect(shiftPeriod(getPeriod('month', '2026-01-31'), -1).startDate).toBe('2025-12-01');
});

describe('day statuses', () => {
  const week = {
    period: getPeriod('week', '2026-10-12'),
    summaries: [
      { date: '2026-10-12', status: 'final', blockCount: 2 },
      { date: '2026-10-13', status: 'draft', blockCount: 0 },
      { date: '2026-10-14', status: 'draft', blockCount: 1 },
    ],
    workingDays: [1, 2, 4, 5],
    today: '2026-10-15',
  };

  test('an empty report is missing, and a report on a non-working day is shown', () => {
    expect(listDayStatuses(week).map(({ status }) => status)).toEqual([
      'final',
      'missing',
      'draft',
      'missing',
      'upcoming',
      'nonWorking',
      'nonWorking',
    ]);
  });

  test('only past days are listed as missing', () => {
    expect(findMissingDates(week)).toEqual(['2026-10-13']);
  });
});
