export const MINUTES_PER_DAY = 24 * 60;
const STORED_TIME_PATTERN = /^(?:(?:[01]\d|2[0-3]):[0-5]\d|24:00)$/;

export const HALF_DAY_MINUTES = MINUTES_PER_DAY / 2;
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

export function convertMinutesToTime(minutes) {
  const padNumber = (value) => String(value).padStart(2, '0');
  return `${padNumber(Math.floor(minutes / 60))}:${padNumber(minutes % 60)}`;
}

/** The result is clamped to END_OF_DAY. */
export function addMinutesToTime(time, minutes) {
  return convertMinutesToTime(Math.min(convertTimeToMinutes(time) + minutes, MINUTES_PER_DAY));
}
