import { renderImage } from './evidence';
import { html } from './html';
import { renderInlineText, renderText } from './text';

// As fractions of the width of the text area.
const MAX_LETTERHEAD_HEIGHT = 0.3;
const LOGO_SIZE = 0.125;

function renderLetterhead(context) {
  const { letterhead } = context.reportDocument;
  const image = context.letterheadImage;
  const renderWithin = (maxWidth, maxHeight) =>
    image &&
    renderImage(context, image, Math.min(maxWidth, (maxHeight * image.width) / image.height));
  if (letterhead.isImageOnly) {
    return html`<div class="letterhead-image">${renderWithin(1, MAX_LETTERHEAD_HEIGHT)}</div>`;
  }
  return html`<div class="letterhead ${image && 'with-logo'}">
    ${renderWithin(LOGO_SIZE, LOGO_SIZE)}
    <div>
      ${renderText(letterhead.officeName, 'office-name')}
      ${renderText(letterhead.officeAddress, 'office-address')}
    </div>
  </div>`;
}

const renderField = (field) =>
  html`<dt class="${!field && 'blank'}">${field && renderInlineText(field.label)}</dt>
    <dd>${field && renderInlineText(field.value)}</dd>`;

/** The groups share one grid, so that their rows and rules align. */
function renderFieldGroups([leftFields, rightFields]) {
  const rowCount = Math.max(leftFields.length, rightFields.length);
  const rows = Array.from({ length: rowCount }, (_, rowIndex) =>
    rightFields[rowIndex]
      ? [renderField(leftFields[rowIndex]), renderField(rightFields[rowIndex])]
      : html`<div class="wide">${renderField(leftFields[rowIndex])}</div>`,
  );
  return html`<dl class="profile">${rows}</dl>`;
}

export function renderHeader(context, { title, fieldGroups }) {
  return [
    context.reportDocument.letterhead && renderLetterhead(context),
    html`<h1>${renderText(title)}</h1>`,
    renderFieldGroups(fieldGroups),
  ];
}
