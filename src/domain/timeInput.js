import {
  addMinutesToTime,
  convertMinutesToTime,
  END_OF_DAY,
  HALF_DAY_MINUTES,
  MINUTES_PER_DAY,
  START_OF_DAY,
} from './time';
import { normalizeDigits } from '../utils/text';

// An optional Indonesian word for "at", the hour, optional minutes and zero seconds, the half of the
// day in English or Indonesian, and an Indonesian time zone name.
const TYPED_TIME_PATTERN =
  /^(?:(?:pukul|pkl|jam)\.?\s*)?(\d{1,2}?)(?:\s*[:.,;h]?\s*(\d{2})(?:[:.]00)?|[:.,h])?\s*(?:(pagi|siang|sore|malam)|([ap])\.?\s*(?:m\.?)?)?\s*(?:wi(?:b|ta?))?$/;
const RANGE_PATTERN = /^(.*\d.*?)(?:[-\u2010-\u2015~]|to|sampai|hingga|s[./]?d\.?)(.*\d.*)$/;
// Longer text is no time, and would make the patterns backtrack.
const MAX_TEXT_LENGTH = 64;

// The hours that each word moves to the second half of the day.
const AFTERNOON_HOURS = { p: [0, 11], siang: [1, 6], sore: [1, 11], malam: [5, 12] };
const LAST_AFTERNOON_START_HOUR = 4;
const LAST_AMBIGUOUS_END_HOUR = 6;

const normalizeTimeText = (text) =>
  normalizeDigits(text).replace(/\s+/g, ' ').trim().slice(0, MAX_TEXT_LENGTH).toLowerCase();

function resolveHour(typedHour, dayPart) {
  if (dayPart === 'a' || dayPart === 'pagi') {
    return typedHour <= 12 ? typedHour % 12 : NaN;
  }
  const [firstHour, lastHour] = AFTERNOON_HOURS[dayPart] ?? [];
  return firstHour <= typedHour && typedHour <= lastHour ? typedHour + 12 : typedHour;
}

/**
 * Converts typed text (`8`, `830`, `8.30`, `2:30 pm`) to `HH:mm`, or to null if it is no time. An
 * hour without a leading zero or am/pm is in the afternoon if `isAfternoon(hour, time)`.
 */
export function parseTimeInput(text, isAfternoon) {
  const match = TYPED_TIME_PATTERN.exec(normalizeTimeText(text));
  if (!match) {
    return null;
  }
  const [, hourDigits, minuteDigits = '0', dayPartWord, dayPart = dayPartWord] = match;
  const hour = resolveHour(Number(hourDigits), dayPart);
  const minutes = hour * 60 + Number(minuteDigits);
  if (Number(minuteDigits) > 59 || !(minutes <= MINUTES_PER_DAY)) {
    return null;
  }
  const time = convertMinutesToTime(minutes);
  const isAmbiguous = dayPart === undefined && !hourDigits.startsWith('0');
  return isAmbiguous && isAfternoon?.(hour, time) ? addMinutesToTime(time, HALF_DAY_MINUTES) : time;
}

/** Returns the text of both time fields. A range in Start time (`08.00-10.00`) sets both. */
export function splitTimeRangeInput(input) {
  const [, startTime = input.startTime, endTime = input.endTime] =
    RANGE_PATTERN.exec(normalizeTimeText(input.startTime)) ?? [];
  return { startTime, endTime };
}

function parseStartTime(texts) {
  const [, , , dayPartWord, dayPart = dayPartWord] =
    TYPED_TIME_PATTERN.exec(normalizeTimeText(texts.endTime)) ?? [];
  // In `7 to 9 pm`, the start is its last occurrence before the end.
  const endTime = dayPart && parseTimeInput(texts.endTime);
  return parseTimeInput(texts.startTime, (hour, time) =>
    endTime
      ? hour < 12 &&
        (addMinutesToTime(time, HALF_DAY_MINUTES) < endTime || endTime === START_OF_DAY)
      : hour <= LAST_AFTERNOON_START_HOUR,
  );
}

/** Parses both time fields. An end at 00:00 means END_OF_DAY, unless the start is 00:00 too. */
export function parseTimeRangeInput(input) {
  const texts = splitTimeRangeInput(input);
  const startTime = parseStartTime(texts);
  const endTime = parseTimeInput(
    texts.endTime,
    (hour, time) =>
      hour <= LAST_AMBIGUOUS_END_HOUR &&
      (startTime === null ||
        (time <= startTime && startTime < addMinutesToTime(time, HALF_DAY_MINUTES))),
  );
  const endsAtMidnight = endTime === START_OF_DAY && startTime !== START_OF_DAY;
  return { startTime, endTime: endsAtMidnight ? END_OF_DAY : endTime };
}
