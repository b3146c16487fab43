import { html } from './html';
import { EMPTY_VALUE, renderInlineText } from './text';
import { findDifferingProfileFields, PROFILE_IDENTITY_FIELDS } from '../../../../domain/profile';

const EMPLOYEE_FIELDS = ['fullName', 'employeeId', 'position', 'unit'];
const SUPERVISOR_FIELDS = ['supervisorName', 'supervisorEmployeeId'];
const DOTTED_LINE = '.'.repeat(48);

function renderField({ translateMessage }, fieldName, value) {
  return html`<div class="field">
    <dt>${translateMessage(`pdf.fields.${fieldName}`)}</dt>
    <dd>${renderInlineText(value || EMPTY_VALUE)}</dd>
  </div>`;
}

/** Renders the non-empty fields of `profile`, with the day or month of `date` according to `kind`. */
export function renderProfile(localizer, { kind, date, profile }) {
  const renderFields = (fieldNames) =>
    fieldNames
      .filter((fieldName) => profile[fieldName])
      .map((fieldName) => renderField(localizer, fieldName, profile[fieldName]));
  const periodField =
    kind === 'daily'
      ? renderField(localizer, 'date', localizer.formatDate(date, 'full'))
      : renderField(localizer, 'month', localizer.formatDate(date, 'month'));
  return html`<div class="profile">
    <dl>${renderFields(EMPLOYEE_FIELDS)}</dl>
    <dl>${periodField}${renderFields(SUPERVISOR_FIELDS)}</dl>
  </div>`;
}

/** `subject` is `{ kind, date, profile }`. */
export function renderHeader(localizer, subject) {
  return html`<h1>${localizer.translateMessage(`pdf.titles.${subject.kind}`)}</h1>
    ${renderProfile(localizer, subject)}`;
}

/** Renders the values of `snapshot` that differ from the profile in the document's header. */
export function renderProfileDifferences({ localizer, profile }, snapshot) {
  const fields = findDifferingProfileFields(snapshot, profile, PROFILE_IDENTITY_FIELDS).map(
    (fieldName) => renderField(localizer, fieldName, snapshot[fieldName]),
  );
  return fields.length > 0 && html`<dl class="differences">${fields}</dl>`;
}

export function renderSignatures({ translateMessage, formatDate }, { date, profile }) {
  const idLabel = translateMessage('pdf.fields.employeeId');
  const supervisorTitle =
    profile.supervisorPosition || translateMessage('pdf.fields.supervisorName');
  const cityPrefix = profile.city && [renderInlineText(profile.city), ', '];
  const renderSignatory = (name, employeeId) =>
    html`<div class="signatory">
      ${name ? html`<p class="name">${renderInlineText(name)}</p>` : html`<p>${DOTTED_LINE}</p>`}
      ${employeeId && html`<p>${idLabel} ${renderInlineText(employeeId)}</p>`}
    </div>`;

  return html`<div class="signatures">
    <div>
      <p>${translateMessage('pdf.acknowledgedBy')}</p>
      <p>${renderInlineText(supervisorTitle)}</p>
    </div>
    <div>
      <p>${cityPrefix}${formatDate(date, 'long')}</p>
      <p>${translateMessage('pdf.preparedBy')}</p>
    </div>
    ${renderSignatory(profile.supervisorName, profile.supervisorEmployeeId)}
    ${renderSignatory(profile.fullName, profile.employeeId)}
  </div>`;
}
