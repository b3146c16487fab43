import { EXPORT_SETTING_DEFINITIONS } from './exportSettings';
import {
  ISO_WEEKDAYS,
  LANGUAGE_SETTINGS,
  PAPER_SIZE_IDS,
  TEMPLATE_IDS,
  THEME_MODES,
} from './options';
import { END_OF_DAY, isValidTime } from './time';
import {
  defineChoice,
  defineFlag,
  defineNullable,
  defineValue,
  excludeFromBackup,
  isString,
} from './valueDefinitions';

/** The version of the backup format. */
export const SCHEMA_VERSION = 1;

const isWeekdayList = (value) =>
  Array.isArray(value) && value.every((weekday) => ISO_WEEKDAYS.includes(weekday));
const isTimeOfDay = (value) => isString(value) && isValidTime(value) && value !== END_OF_DAY;

export const SETTING_DEFINITIONS = {
  defaultTemplateId: defineChoice('classic', TEMPLATE_IDS),
  paperSize: defineChoice('a4', PAPER_SIZE_IDS),
  maxPdfBytes: defineValue(
    10_000_000,
    (value) => value === null || (Number.isInteger(value) && value > 0),
  ),
  ...EXPORT_SETTING_DEFINITIONS,
  workingDays: defineValue([1, 2, 3, 4, 5], isWeekdayList),
  reminderEnabled: defineFlag(false),
  reminderTime: defineValue('16:00', isTimeOfDay),
  themeMode: defineChoice('system', THEME_MODES),
  language: defineChoice('system', LANGUAGE_SETTINGS),
  nonPersonalizedAds: defineFlag(true),
  allowsOnlineSpeech: excludeFromBackup(defineFlag(false)),
  adsFreeUntil: excludeFromBackup(defineNullable(isString)),
  lastBackupAt: excludeFromBackup(defineNullable(isString)),
  schemaVersion: excludeFromBackup(defineChoice(SCHEMA_VERSION, [SCHEMA_VERSION])),
};
