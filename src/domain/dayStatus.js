import { getISODay } from 'date-fns/getISODay';

import { parseIsoDate } from './dates';
import { listPeriodDates } from './periods';

function getDayStatus({ date, summary, workingDays, today }) {
  if (summary?.blockCount > 0) {
    return summary.status;
  }
  if (!workingDays.includes(getISODay(parseIsoDate(date)))) {
    return 'nonWorking';
  }
  return date > today ? 'upcoming' : 'missing';
}

/**
 * Returns `{ date, status }` for each day of `period`. `status` is `final`, `draft`, `missing`,
 * `nonWorking` or `upcoming`. A report without blocks counts as no report.
 */
export function listDayStatuses({ period, summaries, workingDays, today }) {
  return listPeriodDates(period).map((date) => {
    const summary = summaries.find((candidate) => candidate.date === date);
    return { date, status: getDayStatus({ date, summary, workingDays, today }) };
  });
}

/** Returns the working days of `period` before `today` that have no report. */
export function findMissingDates({ period, summaries, workingDays, today }) {
  return listDayStatuses({ period, summaries, workingDays, today })
    .filter(({ date, status }) => status === 'missing' && date < today)
    .map(({ date }) => date);
}
