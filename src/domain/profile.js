/** The fields of the first-run form and of a PDF's profile header. */
export const PROFILE_IDENTITY_FIELDS = [
  'fullName',
  'employeeId',
  'position',
  'unit',
  'supervisorName',
  'supervisorEmployeeId',
];

/** Every printed field. The last two appear only in the signature block. */
export const PROFILE_FIELDS = [...PROFILE_IDENTITY_FIELDS, 'supervisorPosition', 'city'];

const REQUIRED_FIELDS = ['fullName', 'employeeId'];

/** Returns every printed field of `profile` as trimmed text; an absent field is empty. */
export function normalizeProfileFields(profile) {
  return Object.fromEntries(
    PROFILE_FIELDS.map((fieldName) => [fieldName, (profile?.[fieldName] ?? '').trim()]),
  );
}

/** Returns `{ code }` by field name. The result is empty for a valid profile. */
export function validateProfile(profile) {
  const emptyFields = REQUIRED_FIELDS.filter((fieldName) => profile[fieldName].trim() === '');
  return Object.fromEntries(
    emptyFields.map((fieldName) => [fieldName, { code: `${fieldName}Required` }]),
  );
}

export function findDifferingProfileFields(profile, otherProfile, fieldNames = PROFILE_FIELDS) {
  return fieldNames.filter((fieldName) => profile[fieldName] !== otherProfile[fieldName]);
}
