import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { id as indonesianDateLocale } from 'date-fns/locale/id';

import { ENGLISH_MESSAGES } from './en';
import { INDONESIAN_MESSAGES } from './id';
import { getMonthStart, parseIsoDate } from '../domain/dates';
import { convertToAppError } from '../domain/errors';
import { isNamedPeriod } from '../domain/periods';

const LOCALES = {
  en: { messages: ENGLISH_MESSAGES, dateLocale: enGB, speechLocale: 'en-US' },
  id: { messages: INDONESIAN_MESSAGES, dateLocale: indonesianDateLocale, speechLocale: 'id-ID' },
};

/** Resolves the `system` setting to the first supported language of the device. */
export function resolveLanguage(languageSetting, deviceLanguageCodes) {
  return [languageSetting, ...deviceLanguageCodes].find((code) => code in LOCALES) ?? 'en';
}

/** Returns the messages and formatters of `language`. */
export function createLocalizer(language) {
  const { messages, dateLocale, speechLocale } = LOCALES[language];
  const { decimalSeparator, groupSeparator } = messages.numberFormat;

  /** `key` is a dotted path. A `{ one, other }` entry is selected by `values.count`. */
  function translateMessage(key, values = {}) {
    const entry = key.split('.').reduce((table, name) => table?.[name], messages);
    const message = entry?.other ? entry[values.count === 1 ? 'one' : 'other'] : entry;
    if (typeof message !== 'string') {
      throw new RangeError(`key ${key} has no message in language ${language}`);
    }
    return message.replace(/\{(\w+)\}/g, (_, name) =>
      typeof values[name] === 'number' ? formatNumber(values[name]) : values[name],
    );
  }

  function formatNumber(value) {
    const [integerDigits, decimalDigits] = String(value).split('.');
    const groupedDigits = integerDigits.replace(/\B(?=(\d{3})+$)/g, groupSeparator);
    return decimalDigits ? groupedDigits + decimalSeparator + decimalDigits : groupedDigits;
  }

  /** `date` is an ISO date or date-time. `style` is a key of `dateFormats`. */
  function formatDate(date, style) {
    return format(parseIsoDate(date), messages.dateFormats[style], { locale: dateLocale });
  }

  function formatQuarter(date) {
    const [year, month] = date.split('-');
    return translateMessage(`periods.quarters.${Math.ceil(month / 3)}`, { year });
  }

  /** Returns the period's name, or its range. `isLong` spells out the months of a range. */
  function formatPeriod(period, { isLong = false } = {}) {
    const { type, startDate, endDate } = period;
    if (isNamedPeriod(period)) {
      return type === 'quarter' ? formatQuarter(startDate) : formatDate(startDate, type);
    }
    const [style, yearlessStyle] = isLong ? ['long', 'dayLongMonth'] : ['medium', 'dayMonth'];
    const isInOneYear = startDate.slice(0, 4) === endDate.slice(0, 4);
    const isInOneMonth = getMonthStart(startDate) === getMonthStart(endDate);
    const startStyle = isLong && isInOneMonth ? 'day' : yearlessStyle;
    const startText = formatDate(startDate, isInOneYear ? startStyle : style);
    return startDate === endDate
      ? formatDate(endDate, style)
      : `${startText} – ${formatDate(endDate, style)}`;
  }

  function formatDuration(totalMinutes) {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    return [
      (hours > 0 || minutes === 0) && translateMessage('common.hours', { count: hours }),
      minutes > 0 && translateMessage('common.minutes', { count: minutes }),
    ]
      .filter(Boolean)
      .join(' ');
  }

  /** Uses decimal units, as upload portals and file managers do. */
  function formatFileSize(sizeBytes) {
    const kilobytes = Math.ceil(sizeBytes / 1000);
    return kilobytes < 1000
      ? `${kilobytes} KB`
      : `${formatNumber(Math.round(kilobytes / 100) / 10)} MB`;
  }

  /** Returns the quantity with its unit, either of them alone, or an empty string. */
  function formatQuantity({ outputQty, outputUnit }) {
    return `${outputQty === null ? '' : formatNumber(outputQty)} ${outputUnit ?? ''}`.trim();
  }

  function getErrorMessage(error) {
    const { code, details } = convertToAppError(error);
    return translateMessage(`errors.${code}`, details);
  }

  function getValidationMessage(validationError) {
    return (
      validationError &&
      translateMessage(`validation.${validationError.code}`, validationError.details)
    );
  }

  return {
    language,
    speechLocale,
    decimalSeparator,
    translateMessage,
    formatNumber,
    formatDate,
    formatPeriod,
    formatDuration,
    formatFileSize,
    formatQuantity,
    formatTimeRange: ({ startTime, endTime }) => `${startTime}–${endTime}`,
    formatWeekday: (isoWeekday, width) => dateLocale.localize.day(isoWeekday % 7, { width }),
    /** Labels each of `values` with its message under `tableKey`. */
    createOptions: (values, tableKey) =>
      values.map((value) => ({ value, label: translateMessage(`${tableKey}.${value}`) })),
    getErrorMessage,
    getValidationMessage,
  };
}
