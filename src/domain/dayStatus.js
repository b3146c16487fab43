import { sortByPrecedence } from './absences';
import { getIsoWeekday, getMonthStart } from './dates';
import { ABSENCE_KINDS, REPORT_STATUSES } from './options';
import { isDateInPeriod, listPeriodDates } from './periods';
import { indexItems } from '../utils/collections';

/** The status of a working day that has neither blocks nor an absence. */
function getUnreportedStatus({ date, hasEmptyReport, today, firstReportDate }) {
  if (date >= today) {
    return date === today ? 'pending' : 'upcoming';
  }
  const isTracked = firstReportDate !== null && date >= getMonthStart(firstReportDate);
  return isTracked || hasEmptyReport ? 'missing' : 'untracked';
}

/**
 * Returns `{ date, weekday, status, absence }` for each date of `period`. `status` is the first of
 * these that applies:
 *
 * - `final` or `draft`: the date has blocks.
 * - `nonWorking`: its ISO `weekday` is not in `workingDays`.
 * - One of ABSENCE_KINDS. `absence` is then its record, and otherwise null.
 * - `pending` for `today`, and `upcoming` after it.
 * - `untracked`: its month precedes that of `firstReportDate`, which is null without any report.
 * - `missing`.
 */
export function listDayStatuses({
  period,
  reportSummaries,
  absences,
  workingDays,
  today,
  firstReportDate,
}) {
  const summariesByDate = indexItems(reportSummaries, ({ date }) => date);
  const sortedAbsences = sortByPrecedence(absences);
  const firstWeekday = getIsoWeekday(period.startDate);

  return listPeriodDates(period).map((date, dayIndex) => {
    const weekday = ((firstWeekday - 1 + dayIndex) % 7) + 1;
    const reportSummary = summariesByDate.get(date);
    if (reportSummary?.blockCount > 0) {
      return { date, weekday, status: reportSummary.status, absence: null };
    }
    if (!workingDays.includes(weekday)) {
      return { date, weekday, status: 'nonWorking', absence: null };
    }
    const absence = sortedAbsences.find((candidate) => isDateInPeriod(date, candidate)) ?? null;
    const hasEmptyReport = reportSummary !== undefined;
    const status =
      absence?.kind ?? getUnreportedStatus({ date, hasEmptyReport, today, firstReportDate });
    return { date, weekday, status, absence };
  });
}

export const isWorkedDay = ({ status }) => REPORT_STATUSES.includes(status);

/** Returns the number of `days` that are `worked`, `missing`, `absent`, and of each absence kind. */
export function countDays(days) {
  const countStatuses = (statuses) => days.filter(({ status }) => statuses.includes(status)).length;
  return {
    worked: countStatuses(REPORT_STATUSES),
    missing: countStatuses(['missing']),
    absent: countStatuses(ABSENCE_KINDS),
    ...Object.fromEntries(ABSENCE_KINDS.map((kind) => [kind, countStatuses([kind])])),
  };
}
