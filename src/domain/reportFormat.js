import { MAX_LINE_LENGTH, validateTextLength } from './limits';
import { LETTERHEAD_KINDS, SIGNER_SIDES } from './options';
import { isSignature } from './signature';
import {
  defineChoice,
  defineFlag,
  defineNullable,
  defineValue,
  isString,
} from './valueDefinitions';
import { mapValues, omitUndefined } from '../utils/collections';
import { isBlank } from '../utils/text';

export const MAX_IMAGE_BASE64_LENGTH = 400_000;
const MAX_TEXT_LINE_COUNT = 4;

// An empty text selects the document's own wording.
const MAX_LENGTH_BY_TEXT_FIELD = {
  title: MAX_LINE_LENGTH,
  officeName: 2 * MAX_LINE_LENGTH,
  officeAddress: 2 * MAX_LINE_LENGTH,
  supervisorCaption: MAX_LINE_LENGTH,
  employeeCaption: MAX_LINE_LENGTH,
  supervisorIdLabel: MAX_LINE_LENGTH,
};

function validateLineCount(text) {
  const lines = text.split(/[\n\r\u2028\u2029]/).filter((line) => !isBlank(line));
  return lines.length > MAX_TEXT_LINE_COUNT
    ? { code: 'tooManyLines', details: { limit: MAX_TEXT_LINE_COUNT } }
    : undefined;
}

const validateText = (text, maxLength) =>
  validateTextLength(text, maxLength) ?? validateLineCount(text);

// `/9j/` encodes the start-of-image marker.
const isBase64Jpeg = (value) =>
  isString(value) &&
  value.length <= MAX_IMAGE_BASE64_LENGTH &&
  value.startsWith('/9j/') &&
  !/[^A-Za-z0-9+/=]/.test(value);

/** How the office's documents look. Stored apart from the settings, because it can hold an image. */
export const REPORT_FORMAT_DEFINITIONS = {
  ...mapValues(MAX_LENGTH_BY_TEXT_FIELD, (maxLength) =>
    defineValue('', (value) => isString(value) && !validateText(value, maxLength)),
  ),
  letterheadKind: defineChoice('none', LETTERHEAD_KINDS),
  logoImage: defineNullable(isBase64Jpeg),
  letterheadImage: defineNullable(isBase64Jpeg),
  hasSignatureLines: defineFlag(true),
  employeeSide: defineChoice('right', SIGNER_SIDES),
  employeeSignature: defineNullable(isSignature),
  appliesSignature: defineFlag(false),
};

/** Returns `{ code }` by field name. The result is empty for a valid format. */
export function validateReportFormat(reportFormat) {
  return omitUndefined(
    mapValues(MAX_LENGTH_BY_TEXT_FIELD, (maxLength, fieldName) =>
      validateText(reportFormat[fieldName], maxLength),
    ),
  );
}

// "Daily" is absent, because offices also give that name to the table of a month.
const TITLE_PATTERNS_BY_PERIOD_TYPE = {
  week: /\b(weekly|mingguan)\b/i,
  month: /\b(monthly|bulanan)\b/i,
  quarter: /\b(quarterly|triwulan(an)?)\b/i,
  year: /\b(annual|yearly|tahunan)\b/i,
};

/** Returns the type of period that the user's `title` names, if any. */
export const findTitlePeriodType = (title) =>
  Object.keys(TITLE_PATTERNS_BY_PERIOD_TYPE).find((type) =>
    TITLE_PATTERNS_BY_PERIOD_TYPE[type].test(title),
  );
