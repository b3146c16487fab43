import { getAnchorDate, splitIntoWeeks } from './calendar';
import { getIsoWeekday } from './dates';
import { listDayStatuses } from './dayStatus';
import { getPeriod } from './periods';

const INPUTS = {
  period: getPeriod('week', '2026-10-12'),
  reportSummaries: [],
  absences: [],
  workingDays: [1, 2, 3, 4, 5],
  today: '2026-10-15',
  firstReportDate: '2026-10-07',
};

const listStatuses = (inputs) =>
  listDayStatuses({ ...INPUTS, ...inputs })
    .map(({ status }) => status)
    .join(' ');

test('an empty report is missing, today is pending, and a non-working day shows its report', () => {
  const reportSummaries = [
    { date: '2026-10-12', status: 'final', blockCount: 2 },
    { date: '2026-10-13', status: 'draft', blockCount: 0 },
    { date: '2026-10-14', status: 'draft', blockCount: 1 },
    { date: '2026-10-15', status: 'draft', blockCount: 0 },
  ];
  expect(listStatuses({ reportSummaries, workingDays: [1, 2, 4, 5] })).toBe(
    'final missing draft pending upcoming nonWorking nonWorking',
  );
});

test.each([
  ['2026-10-07', 'untracked untracked untracked missing missing nonWorking nonWorking'],
  [null, 'untracked untracked untracked untracked untracked nonWorking nonWorking'],
])('no month before a firstReportDate of %s is missing', (firstReportDate, expectedStatuses) => {
  expect(listStatuses({ period: getPeriod('week', '2026-10-01'), firstReportDate })).toBe(
    expectedStatuses,
  );
});

test('blocks take precedence over absences, then the shortest absence, then the latest edited', () => {
  const absences = [
    { kind: 'leave', startDate: '2026-09-01', endDate: '2026-11-30', updatedAt: '2026-10-04' },
    { kind: 'sick', startDate: '2026-10-14', endDate: '2026-10-15', updatedAt: '2026-10-01' },
    { kind: 'holiday', startDate: '2026-10-15', endDate: '2026-10-16', updatedAt: '2026-10-02' },
  ];
  const reportSummaries = [{ date: '2026-10-13', status: 'draft', blockCount: 1 }];
  expect(listStatuses({ absences, reportSummaries })).toBe(
    'leave draft sick holiday holiday nonWorking nonWorking',
  );
});

test.each([
  ['2027-02-01', 4],
  ['2026-10-01', 5],
  ['2026-08-01', 6],
])('the month of %s has %i rows with each day under its weekday', (date, expectedRowCount) => {
  const weeks = splitIntoWeeks(listDayStatuses({ ...INPUTS, period: getPeriod('month', date) }));
  expect(weeks.map((week) => week.length)).toEqual(Array(expectedRowCount).fill(7));
  expect(
    weeks.flat().filter((day, index) => day && getIsoWeekday(day.date) !== (index % 7) + 1),
  ).toEqual([]);
});

test.each([
  ['week', '2026-08-31', '2026-09-03'],
  ['week', '2026-08-01', '2026-07-30'],
  ['week', '2026-10-02', '2026-09-29'],
  ['year', '2025-03-01', '2025-12-31'],
  ['year', '2027-03-01', '2027-01-01'],
])('on 29 September 2026, the anchor of the %s of %s is %s', (type, date, expectedDate) => {
  expect(getAnchorDate(getPeriod(type, date), '2026-09-29')).toBe(expectedDate);
});
