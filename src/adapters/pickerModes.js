import { parseISO } from 'date-fns/parseISO';

import { formatIsoDate } from '../domain/dates';

/** For each DateTimePicker mode: the conversions between its string value and the picker's Date. */
export const PICKER_MODES = {
  date: {
    // Noon, because a daylight saving transition removes midnight in some time zones.
    parseValue: (value) => parseISO(`${value}T12:00`),
    formatValue: formatIsoDate,
  },
  time: {
    // The picker runs in UTC, where every time of day exists on every date.
    timeZoneName: 'UTC',
    parseValue: (value) => parseISO(`2000-01-01T${value}Z`),
    formatValue: (date) => date.toISOString().slice(11, 16),
  },
};

export function parseMaximumDate(maximumDate) {
  return maximumDate ? parseISO(`${maximumDate}T23:59:59`) : undefined;
}
