import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';

import { formatIsoDate, parseIsoDate } from './dates';

const PERIOD_ARITHMETIC = {
  week: { getStart: startOfISOWeek, addPeriods: addWeeks },
  month: { getStart: startOfMonth, addPeriods: addMonths },
  year: { getStart: startOfYear, addPeriods: addYears },
};

export const PERIOD_TYPES = Object.keys(PERIOD_ARITHMETIC);

/** Returns the period of `type` that contains `date`. `startDate` and `endDate` are inclusive. */
export function getPeriod(type, date) {
  const { getStart, addPeriods } = PERIOD_ARITHMETIC[type];
  const start = getStart(parseIsoDate(date));
  const end = addDays(addPeriods(start, 1), -1);
  return { type, startDate: formatIsoDate(start), endDate: formatIsoDate(end) };
}

export function shiftPeriod({ type, startDate }, offset) {
  const shiftedStart = PERIOD_ARITHMETIC[type].addPeriods(parseIsoDate(startDate), offset);
  return getPeriod(type, formatIsoDate(shiftedStart));
}

export function isDateInPeriod(date, { startDate, endDate }) {
  return startDate <= date && date <= endDate;
}

export function listPeriodDates({ startDate, endDate }) {
  const interval = { start: parseIsoDate(startDate), end: parseIsoDate(endDate) };
  return eachDayOfInterval(interval).map(formatIsoDate);
}
