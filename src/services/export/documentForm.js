import { findDifferingProfileFields } from '../../domain/profile';
import { findTitlePeriodType } from '../../domain/reportFormat';
import { omitUndefined } from '../../utils/collections';
import { isBlank } from '../../utils/text';

const EMPLOYEE_FIELDS = ['fullName', 'employeeId', 'rank', 'position', 'unit'];
const SUPERVISOR_FIELDS = ['supervisorName', 'supervisorEmployeeId'];
const STUDENT_ID_LABEL_PATTERN = /^(NIM|NISN?|NPM|student)\b/i;
const TYPED_ID_LABEL_PATTERN = /^(NI[PKMY]|NISN?|NIDN|NUPTK|NRP|NPM)[.:\s]/i;

function getIdLabels({ localizer, reportFormat }, profile) {
  const defaultLabel = localizer.translateMessage('document.fields.employeeId');
  const employee = profile.idLabel || defaultLabel;
  const inheritedLabel = STUDENT_ID_LABEL_PATTERN.test(employee) ? defaultLabel : employee;
  return { employee, supervisor: reportFormat.supervisorIdLabel.trim() || inheritedLabel };
}

const addIdLabel = (label, id) => (TYPED_ID_LABEL_PATTERN.test(id) ? id : `${label} ${id}`);

/** The user's title applies unless it names another type of period. A custom range has no type. */
function getTitle({ localizer, reportFormat }, kind) {
  const title = reportFormat.title.trim();
  const isApplicable = kind === 'custom' || (findTitlePeriodType(title) ?? kind) === kind;
  return (isApplicable && title) || localizer.translateMessage(`document.titles.${kind}`);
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
    id: profile.supervisorEmployeeId,
    details: profile.supervisorEmployeeId
      ? [addIdLabel(idLabels.supervisor, profile.supervisorEmployeeId)]
      : [],
  };
  const employee = {
    role: 'employee',
    captions: [
      [profile.city, formatDate(signingDate, 'long')].filter(Boolean).join(', '),
      reportFormat.employeeCaption.trim() || translateMessage('document.employeeCaption'),
    ],
    name: profile.fullName,
    id: profile.employeeId,
    details: [profile.rank, addIdLabel(idLabels.employee, profile.employeeId)].filter(Boolean),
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
    title: getTitle(context, kind),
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

/** The placeholder for a signer's name that is not in the profile. */
export const BLANK_NAME_LINE = '.'.repeat(48);
