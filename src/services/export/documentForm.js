import { findDifferingProfileFields } from '../../domain/profile';
import { omitUndefined } from '../../utils/collections';
import { isBlank } from '../../utils/text';

const EMPLOYEE_FIELDS = ['fullName', 'employeeId', 'rank', 'position', 'unit'];
const SUPERVISOR_FIELDS = ['supervisorName', 'supervisorEmployeeId'];

function getIdLabels({ localizer, reportFormat }, profile) {
  const employee = profile.idLabel || localizer.translateMessage('document.fields.employeeId');
  return { employee, supervisor: reportFormat.supervisorIdLabel.trim() || employee };
}

function createProfileField(context, profile, fieldName) {
  const { translateMessage } = context.localizer;
  const idLabels = getIdLabels(context, profile);
  const customLabels = {
    employeeId: idLabels.employee,
    supervisorEmployeeId:
      idLabels.supervisor !== translateMessage('document.fields.employeeId') &&
      translateMessage('document.supervisorIdLabel', { label: idLabels.supervisor }),
  };
  return {
    label: customLabels[fieldName] || translateMessage(`document.fields.${fieldName}`),
    value: profile[fieldName],
  };
}

/** Returns the header fields in which `snapshot` differs from `profile`. */
export function listProfileChanges(context, snapshot, profile) {
  return (
    findDifferingProfileFields(snapshot, profile, [...EMPLOYEE_FIELDS, ...SUPERVISOR_FIELDS])
      // A field that was filled in later is not a change of post.
      .filter((fieldName) => snapshot[fieldName])
      .map((fieldName) => createProfileField(context, snapshot, fieldName))
  );
}

function listSigners(context, profile, signingDate) {
  const { localizer, reportFormat } = context;
  const { translateMessage, formatDate } = localizer;
  const idLabels = getIdLabels(context, profile);
  const supervisorCaption = reportFormat.supervisorCaption.trim();
  const supervisor = {
    role: 'supervisor',
    captions: [
      supervisorCaption || translateMessage('document.supervisorCaption'),
      profile.supervisorPosition ||
        (!supervisorCaption && translateMessage('document.fields.supervisorName')),
    ].filter(Boolean),
    name: profile.supervisorName,
    details: profile.supervisorEmployeeId
      ? [`${idLabels.supervisor} ${profile.supervisorEmployeeId}`]
      : [],
  };
  const employee = {
    role: 'employee',
    captions: [
      [profile.city, formatDate(signingDate, 'long')].filter(Boolean).join(', '),
      reportFormat.employeeCaption.trim() || translateMessage('document.employeeCaption'),
    ],
    name: profile.fullName,
    details: [profile.rank, `${idLabels.employee} ${profile.employeeId}`].filter(Boolean),
  };
  return reportFormat.employeeSide === 'left' ? [employee, supervisor] : [supervisor, employee];
}

/**
 * Returns the text above and below a table of work: `title`, two `fieldGroups` of `{ label, value }`,
 * and the `signers` from left to right. `scopeFields` state what the table covers.
 */
export function createForm(context, { kind, profile, scopeFields, signingDate }) {
  const { localizer, reportFormat } = context;
  const listFields = (fieldNames) =>
    fieldNames
      .filter((fieldName) => profile[fieldName])
      .map((fieldName) => createProfileField(context, profile, fieldName));
  const labeledScopeFields = Object.entries(omitUndefined(scopeFields)).map(([name, value]) => ({
    label: localizer.translateMessage(`document.fields.${name}`),
    value,
  }));
  return {
    title: reportFormat.title.trim() || localizer.translateMessage(`document.titles.${kind}`),
    fieldGroups: [
      listFields(EMPLOYEE_FIELDS),
      [...labeledScopeFields, ...listFields(SUPERVISOR_FIELDS)],
    ],
    signers: reportFormat.hasSignatureLines ? listSigners(context, profile, signingDate) : [],
  };
}

/** Returns `{ imageBase64, isImageOnly, officeName, officeAddress }`, or null. */
export function createLetterhead({ letterheadKind, letterheadImage, logoImage, ...reportFormat }) {
  if (letterheadKind === 'image' && letterheadImage) {
    return { imageBase64: letterheadImage, isImageOnly: true };
  }
  const { officeName, officeAddress } = reportFormat;
  return letterheadKind === 'text' && (logoImage || !isBlank(officeName + officeAddress))
    ? { imageBase64: logoImage, isImageOnly: false, officeName, officeAddress }
    : null;
}

/** Stands in for the name of a signer who is not in the profile. */
export const BLANK_NAME_LINE = '.'.repeat(48);
