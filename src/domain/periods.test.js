import { addDaysToDate } from './dates';
import { getDefaultExportPeriod } from './exportSettings';
import { getPeriod, shiftPeriod, validatePeriod } from './periods';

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

test.each([
  ['2027-01-20', 21, '2026-12-21', '2027-01-20'],
  ['2027-01-21', 21, '2027-01-21', '2027-02-20'],
  ['2027-03-01', 28, '2027-02-28', '2027-03-27'],
])('the month of %s that starts on day %i runs from %s to %s', (date, day, startDate, endDate) => {
  const period = getPeriod('month', date, day);

  expect(period).toEqual({ type: 'month', startDate, endDate });
  expect(shiftPeriod(period, 1).startDate).toBe(addDaysToDate(endDate, 1));
  expect(shiftPeriod(period, -1).endDate).toBe(addDaysToDate(startDate, -1));
});

test.each([
  ['2028-01-01', '2028-12-31', undefined],
  ['2028-01-01', '2028-01-01', undefined],
  ['2028-01-01', '2029-01-01', 'periodTooLong'],
  ['2028-01-02', '2028-01-01', 'lastDayBeforeFirst'],
])('validatePeriod gives for %s to %s the code %s', (startDate, endDate, expectedCode) => {
  expect(validatePeriod({ startDate, endDate })?.code).toBe(expectedCode);
});

test.each([
  ['month', 1, '2027-01-08', '2027-01-01'],
  ['month', 21, '2027-01-08', '2026-12-21'],
  ['month', 21, '2027-01-22', '2026-12-21'],
  ['month', 5, '2027-01-03', '2026-12-05'],
  ['month', 5, '2027-01-28', '2027-01-05'],
  ['quarter', 21, '2027-02-10', '2027-01-01'],
])(
  'the default %s with monthStartDay %i on %s starts on %s',
  (type, monthStartDay, today, startDate) => {
    expect(getDefaultExportPeriod({ type, date: today, today, monthStartDay })).toMatchObject({
      startDate,
    });
  },
);
