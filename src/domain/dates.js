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
