const MINUTES_PER_DAY = 24 * 60;
const STORED_TIME_PATTERN = /^(?:(?:[01]\d|2[0-3]):[0-5]\d|24:00)$/;
// Hour, optional minutes, optional zero seconds, then am/pm or an Indonesian time zone name.
const TYPED_TIME_PATTERN =
  /^(\d{1,2}?)(?:\s*[:.,;h]?\s*(\d{2})(?:[:.]00)?|[:.,h])?\s*(?:([ap])\.?\s*(?:m\.?)?|wi(?:b|ta?))?$/;

export const START_OF_DAY = '00:00';
export const END_OF_DAY = '24:00';

export function isValidTime(time) {
  return STORED_TIME_PATTERN.test(time);
}

export function splitTime(time) {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

export function convertTimeToMinutes(time) {
  const { hour, minute } = splitTime(time);
  return hour * 60 + minute;
}

function convertMinutesToTime(minutes) {
  const padNumber = (value) => String(value).padStart(2, '0');
  return `${padNumber(Math.floor(minutes / 60))}:${padNumber(minutes % 60)}`;
}

/** The result is clamped to END_OF_DAY. */
export function addMinutesToTime(time, minutes) {
  return convertMinutesToTime(Math.min(convertTimeToMinutes(time) + minutes, MINUTES_PER_DAY));
}

/** Converts typed text (`8`, `830`, `8.30`, `2:30 pm`) to `HH:mm`, or to null if it is no time. */
export function parseTimeInput(text) {
  const match = TYPED_TIME_PATTERN.exec(text.normalize('NFKC').trim().toLowerCase());
  if (!match) {
    return null;
  }
  const [, hourDigits, minuteDigits = '0', meridiem] = match;
  const typedHour = Number(hourDigits);
  const minute = Number(minuteDigits);
  if (minute > 59 || (meridiem === 'a' && typedHour > 12)) {
    return null;
  }
  const isTwelveHour = meridiem !== undefined && typedHour <= 12;
  const hour = isTwelveHour ? (typedHour % 12) + (meridiem === 'p' ? 12 : 0) : typedHour;
  const minutes = hour * 60 + minute;
  return minutes <= MINUTES_PER_DAY ? convertMinutesToTime(minutes) : null;
}

/** Parses both time fields. An end at 00:00 means END_OF_DAY, unless the start is 00:00 too. */
export function parseTimeRangeInput(input) {
  const startTime = parseTimeInput(input.startTime);
  const endTime = parseTimeInput(input.endTime);
  const endsAtMidnight = endTime === START_OF_DAY && startTime !== START_OF_DAY;
  return { startTime, endTime: endsAtMidnight ? END_OF_DAY : endTime };
}
