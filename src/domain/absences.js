import { countCalendarDays } from './dates';
import { MAX_LINE_LENGTH, validateTextLength } from './limits';
import { omitUndefined } from '../utils/collections';
import { compareText } from '../utils/text';

export const MAX_ABSENCE_DAYS = 366;

/** The fields that the user enters. */
export const ABSENCE_FIELDS = ['kind', 'startDate', 'endDate', 'remark'];

const hasSameDates = (absence, otherAbsence) =>
  absence.startDate === otherAbsence.startDate && absence.endDate === otherAbsence.endDate;

/**
 * A date that several absences contain belongs to the first of them in this order: the shortest,
 * such as a holiday during leave, and among equally long ones the latest edited.
 */
export function sortByPrecedence(absences) {
  return absences
    .map((absence) => ({ absence, dayCount: countCalendarDays(absence) }))
    .sort(
      (first, second) =>
        first.dayCount - second.dayCount ||
        compareText(second.absence.updatedAt, first.absence.updatedAt),
    )
    .map(({ absence }) => absence);
}

/** Whether `absence` gives a day of `otherAbsence` another kind. */
export const overridesAbsence = (absence, otherAbsence) =>
  absence.kind !== otherAbsence.kind &&
  absence.startDate <= otherAbsence.endDate &&
  otherAbsence.startDate <= absence.endDate &&
  sortByPrecedence([absence, otherAbsence])[0] === absence;

/** Returns the dates of `absence` with a new `startDate`. The end follows where it would precede it. */
export const changeStartDate = ({ endDate }, startDate) => ({
  startDate,
  endDate: endDate < startDate ? startDate : endDate,
});

function validateDates(absence, storedAbsence, storedAbsences) {
  // A restore accepts any length and equal dates, so stored dates stay valid.
  if (storedAbsence && hasSameDates(absence, storedAbsence)) {
    return undefined;
  }
  if (absence.endDate < absence.startDate) {
    return { code: 'lastDayBeforeFirst' };
  }
  if (countCalendarDays(absence) > MAX_ABSENCE_DAYS) {
    return { code: 'absenceTooLong', details: { limit: MAX_ABSENCE_DAYS } };
  }
  return storedAbsences.some((otherAbsence) => hasSameDates(absence, otherAbsence))
    ? { code: 'absenceNotUnique' }
    : undefined;
}

/** Returns `{ code, details }` by field name. The result is empty for a valid `absence`. */
export function validateAbsence(absence, storedAbsences) {
  const storedAbsence = storedAbsences.find(({ id }) => id === absence.id);
  return omitUndefined({
    endDate: validateDates(absence, storedAbsence, storedAbsences),
    remark: validateTextLength(absence.remark, MAX_LINE_LENGTH, storedAbsence?.remark),
  });
}
