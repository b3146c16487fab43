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
