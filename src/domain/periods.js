import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addQuarters } from 'date-fns/addQuarters';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { startOfYear } from 'date-fns/startOfYear';

import { countCalendarDays, formatIsoDate, getDayOfMonth, parseIsoDate } from './dates';

const PERIOD_ARITHMETIC = {
  week: { getStart: startOfISOWeek, addPeriods: addWeeks },
  month: { getStart: startOfMonth, addPeriods: addMonths },
  quarter: { getStart: startOfQuarter, addPeriods: addQuarters },
  year: { getStart: startOfYear, addPeriods: addYears },
};

/** The periods of History. */
export const PERIOD_TYPES = ['week', 'month', 'year'];
export const EXPORT_PERIOD_TYPES = [...Object.keys(PERIOD_ARITHMETIC), 'custom'];
/** The days that every month has. */
export const MONTH_START_DAYS = Array.from({ length: 28 }, (_, dayIndex) => dayIndex + 1);
const MAX_PERIOD_DAY_COUNT = 366;

/**
 * Returns the period of `type` that contains `date`. `startDate` and `endDate` are inclusive.
 * `monthStartDay` applies only to a month.
 */
export function getPeriod(type, date, monthStartDay = 1) {
  const { getStart, addPeriods } = PERIOD_ARITHMETIC[type];
  const dayOffset = type === 'month' ? monthStartDay - 1 : 0;
  const start = addDays(getStart(addDays(parseIsoDate(date), -dayOffset)), dayOffset);
  const end = addDays(addPeriods(start, 1), -1);
  return { type, startDate: formatIsoDate(start), endDate: formatIsoDate(end) };
}

export function shiftPeriod({ type, startDate }, offset) {
  const shiftedStart = PERIOD_ARITHMETIC[type].addPeriods(parseIsoDate(startDate), offset);
  return getPeriod(type, formatIsoDate(shiftedStart), getDayOfMonth(startDate));
}

/** A calendar month, quarter or year has a name. Any other period is stated as a range. */
export function isNamedPeriod({ type, startDate }) {
  return ['month', 'quarter', 'year'].includes(type) && getDayOfMonth(startDate) === 1;
}

export function isDateInPeriod(date, { startDate, endDate }) {
  return startDate <= date && date <= endDate;
}

export function listPeriodDates({ startDate, endDate }) {
  const interval = { start: parseIsoDate(startDate), end: parseIsoDate(endDate) };
  return eachDayOfInterval(interval).map(formatIsoDate);
}

/** Returns a validation error, or undefined if the range can be exported. */
export function validatePeriod(period) {
  const dayCount = countCalendarDays(period);
  if (dayCount > MAX_PERIOD_DAY_COUNT) {
    return { code: 'periodTooLong', details: { limit: MAX_PERIOD_DAY_COUNT, count: dayCount } };
  }
  return dayCount >= 1 ? undefined : { code: 'lastDayBeforeFirst' };
}
