import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';

import { formatIsoDate } from './dates';
import { END_OF_DAY } from './time';
import { parseTimeInput } from './timeInput';
import { normalizeDigits } from '../utils/text';

// A camera whose clock was never set reports 1970, 1980 or 2000.
const MIN_CAPTURE_YEAR = 2001;
// A digit can follow only as part of an unseparated time: `IMG20261016140512`.
const DATE_PATTERN = /(?<!\d)(20\d\d)([-_.:/]?)(\d\d)\2(\d\d)(?=\D|$|\d{6})/;
// What separates the time from the date, including a word such as `at` or `pukul`.
const TIME_PREFIX_PATTERN = /^(?:[ _][^\d\s_]+[ _]|[-_ T]+)/;
// `140512` with optional milliseconds, `14-05-12`, and `2.05.12 PM`. Four digits can be a counter.
const TIME_PATTERNS = [
  /^(\d\d)(\d\d)[0-5]\d(?:\d{3})?(?!\d)/,
  /^(\d\d)[-_](\d\d)[-_][0-5]\d(?!\d)/,
  /^(\d\d?)[.:](\d\d)(?:[.:]\d\d)?(?!\d)(?:[ _]?([ap])\.?m(?![a-z]))?/i,
];
// The Pixel camera names its files in UTC.
const UTC_FILE_NAME_PATTERN = /^PXL_/;

function parseTime(text) {
  const match = TIME_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  const time = match ? parseTimeInput(`${match[1]}:${match[2]}${match[3] ?? ''}`) : null;
  return time === END_OF_DAY ? null : time;
}

function parseDateTime(rawText) {
  const text = normalizeDigits(rawText);
  const match = DATE_PATTERN.exec(text);
  const [dateText, year, , month, day] = match ?? [];
  if (!match || year < MIN_CAPTURE_YEAR || !isExists(Number(year), month - 1, Number(day))) {
    return null;
  }
  const captureDate = `${year}-${month}-${day}`;
  const captureTime = parseTime(
    text.slice(match.index + dateText.length).replace(TIME_PREFIX_PATTERN, ''),
  );
  if (captureTime && UTC_FILE_NAME_PATTERN.test(text)) {
    const dateTime = new Date(`${captureDate}T${captureTime}:00Z`);
    return { captureDate: formatIsoDate(dateTime), captureTime: lightFormat(dateTime, 'HH:mm') };
  }
  return { captureDate, captureTime };
}

/**
 * Returns a picked photo's `captureDate` and `captureTime`, each null if unknown. EXIF holds the
 * clock time where the photo was taken, so an offset is ignored. A date after `today` is unknown.
 */
export function readCaptureTime({ exifDateTime, fileName }, today) {
  return (
    [exifDateTime, fileName]
      .filter(Boolean)
      .map(parseDateTime)
      .find((result) => result?.captureDate <= today) ?? { captureDate: null, captureTime: null }
  );
}
