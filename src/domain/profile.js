import { MAX_LINE_LENGTH, validateTextLength } from './limits';
import { mapValues, omitUndefined } from '../utils/collections';
import { listSearchWords } from '../utils/searchText';
import { removeNulCharacters } from '../utils/text';

/** The fields of the first-run form and of a PDF's profile header. */
const PROFILE_IDENTITY_FIELDS = [
  'fullName',
  'employeeId',
  'position',
  'unit',
  'supervisorName',
  'supervisorEmployeeId',
];

/** Every printed field. `idLabel` replaces the words "Employee ID" in documents. */
export const PROFILE_FIELDS = [
  ...PROFILE_IDENTITY_FIELDS,
  'supervisorPosition',
  'city',
  'rank',
  'idLabel',
];

const REQUIRED_FIELDS = ['fullName', 'employeeId'];

/** Returns every printed field of `profile` as trimmed text; an absent field is empty. */
export function normalizeProfileFields(profile) {
  return Object.fromEntries(
    PROFILE_FIELDS.map((fieldName) => [
      fieldName,
      removeNulCharacters(profile?.[fieldName] ?? '').trim(),
    ]),
  );
}

/** Completes a profile or snapshot that an earlier release stored. */
export const normalizeProfile = (profile) => ({ ...profile, ...normalizeProfileFields(profile) });

/** Returns `{ code }` by field name. The result is empty for a valid profile. */
export function validateProfile(profile, storedProfile = profile) {
  return omitUndefined(
    mapValues(normalizeProfileFields(profile), (text, fieldName) =>
      text === '' && REQUIRED_FIELDS.includes(fieldName)
        ? { code: `${fieldName}Required` }
        : validateTextLength(text, MAX_LINE_LENGTH, storedProfile?.[fieldName]),
    ),
  );
}

export function findDifferingProfileFields(profile, otherProfile, fieldNames = PROFILE_FIELDS) {
  return fieldNames.filter((fieldName) => profile[fieldName] !== otherProfile[fieldName]);
}

/** An ID is often typed in groups, so only its letters and digits are compared. */
export function isSameEmployee(profile, otherProfile) {
  const getKey = ({ employeeId }) => listSearchWords(employeeId).join('');
  return getKey(profile) === getKey(otherProfile);
}
