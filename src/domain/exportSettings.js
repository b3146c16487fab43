import { EXPORT_FILE_TYPES, PHOTO_PLACEMENTS, TEMPLATE_IDS } from './options';
import { EXPORT_PERIOD_TYPES, getPeriod, MONTH_START_DAYS, validatePeriod } from './periods';
import { defineChoice, defineFlag, defineNullable, isString } from './valueDefinitions';

const isIsoDate = (value) => isString(value) && /^\d{4}-\d\d-\d\d$/.test(value);
const isDateRange = (value) =>
  isIsoDate(value.startDate) && isIsoDate(value.endDate) && !validatePeriod(value);

/** The remembered choices of an export. A null `periodTemplateId` means the default template. */
export const EXPORT_SETTING_DEFINITIONS = {
  exportPeriodType: defineChoice('month', EXPORT_PERIOD_TYPES),
  monthStartDay: defineChoice(1, MONTH_START_DAYS),
  customDateRange: defineNullable(isDateRange),
  periodTemplateId: defineChoice(null, [null, ...TEMPLATE_IDS]),
  exportFileType: defineChoice('pdf', EXPORT_FILE_TYPES),
  photoPlacement: defineChoice('appendix', PHOTO_PLACEMENTS),
  appendsPeriodPdfs: defineFlag(false),
  appendsDailyPdfs: defineFlag(false),
  hasPagePerDay: defineFlag(false),
  usesCurrentProfile: defineFlag(false),
};

/**
 * Returns the period of `type` to offer for `date`. A month that starts on another day than the
 * first is the one that covers most of the calendar month of `date`, unless that has not begun.
 */
export function getDefaultExportPeriod({ type, date, today, monthStartDay, customDateRange }) {
  if (type === 'custom') {
    const { startDate, endDate } = customDateRange ?? getPeriod('month', date);
    return { type, startDate, endDate };
  }
  const midMonthDate = `${date.slice(0, 'yyyy-MM'.length)}-15`;
  const period = getPeriod(type, type === 'month' ? midMonthDate : date, monthStartDay);
  return period.startDate > today ? getPeriod(type, date, monthStartDay) : period;
}

export const getDefaultSigningDate = ({ endDate }, today) => (endDate < today ? endDate : today);
