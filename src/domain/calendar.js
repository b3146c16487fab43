import { addDaysToDate, getMonthStart } from './dates';
import { countDays } from './dayStatus';
import { isDateInPeriod } from './periods';
import { groupItems, splitIntoChunks, sumValues } from '../utils/collections';

const DAYS_PER_WEEK = 7;
const THURSDAY_OFFSET = 3;

/**
 * Returns the date that stands for `period` when a period of another type is opened from it: today
 * if it contains today, a date in the month that has most of a week, and the end of a past year.
 */
export function getAnchorDate(period, today) {
  if (isDateInPeriod(today, period)) {
    return today;
  }
  if (period.type === 'week') {
    return addDaysToDate(period.startDate, THURSDAY_OFFSET);
  }
  return period.type === 'year' && period.endDate < today ? period.endDate : period.startDate;
}

/** Splits consecutive `days` into rows from Monday to Sunday, padded with null. */
export function splitIntoWeeks(days) {
  const createPadding = (length) => Array(length).fill(null);
  return splitIntoChunks(
    [
      ...createPadding(days[0].weekday - 1),
      ...days,
      ...createPadding(DAYS_PER_WEEK - days.at(-1).weekday),
    ],
    DAYS_PER_WEEK,
  );
}

/** Returns the `dayCounts` and `totalMinutes` of a result of `summaryService.getCalendar`. */
export const calculateCalendarTotals = ({ days, reportSummaries }) => ({
  dayCounts: countDays(days),
  totalMinutes: sumValues(reportSummaries, (reportSummary) => reportSummary.totalMinutes),
});

/**
 * Returns the `{ date, totals }` of each month with a report, an absence or a missing day, newest
 * first. They are grouped by the date of the next report in the list, which can be undefined.
 */
export function groupMonthTotals(calendar) {
  const getMonth = ({ date }) => getMonthStart(date);
  const summariesByMonth = groupItems(calendar.reportSummaries, getMonth);
  const months = [...groupItems(calendar.days, getMonth)].reverse().flatMap(([date, days]) => {
    const totals = calculateCalendarTotals({
      days,
      reportSummaries: summariesByMonth.get(date) ?? [],
    });
    const { absent, missing } = totals.dayCounts;
    const nextReport = calendar.reportSummaries.find((summary) => summary.date <= days.at(-1).date);
    return summariesByMonth.has(date) || absent + missing > 0 ? { date, totals, nextReport } : [];
  });
  return groupItems(months, ({ nextReport }) => nextReport?.date);
}
