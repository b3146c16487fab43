import { addDays } from 'date-fns/addDays';
import { getISODay } from 'date-fns/getISODay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// A report date is a `yyyy-MM-dd` string in the device's time zone. It never passes through UTC.

export function formatIsoDate(dateTime) {
  return lightFormat(dateTime, 'yyyy-MM-dd');
}

/** Returns the local start of the day `date`. */
export function parseIsoDate(date) {
  return parseISO(date);
}

/** Monday is 1. */
export const getIsoWeekday = (date) => getISODay(parseIsoDate(date));

export const addDaysToDate = (date, dayCount) =>
  formatIsoDate(addDays(parseIsoDate(date), dayCount));
