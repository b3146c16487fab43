import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

// A report date is a `yyyy-MM-dd` string in the device's time zone. It never passes through UTC.

export function formatIsoDate(dateTime) {
  return formatISO(dateTime, { representation: 'date' });
}

/** Returns the local start of the day `date`. */
export function parseIsoDate(date) {
  return parseISO(date);
}

/** Monday is 1. */
export const getIsoWeekday = (date) => getISODay(parseIsoDate(date));

export const addDaysToDate = (date, dayCount) =>
  formatIsoDate(addDays(parseIsoDate(date), dayCount));

export const getMonthStart = (date) => `${date.slice(0, 7)}-01`;

export const getDayOfMonth = (date) => Number(date.slice(8));

/** Counts both `startDate` and `endDate`. */
export const countCalendarDays = ({ startDate, endDate }) =>
  differenceInCalendarDays(parseIsoDate(endDate), parseIsoDate(startDate)) + 1;
