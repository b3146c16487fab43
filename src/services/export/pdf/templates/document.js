import { createActivityTable } from './activityTable';
import { BASE_STYLES } from './baseStyles';
import { renderContinuousDays, renderSignedDay } from './days';
import { renderFileLists, renderFullPageFigures, renderPhotoRows } from './evidence';
import { renderHeader } from './header';
import { html } from './html';
import { renderUnbreakable } from './pagedTable';
import { renderRecap } from './recap';
import { renderSignatureSymbols } from './signatures';
import { TABLE_STYLES } from './tableStyles';
import { renderCaption, renderText } from './text';

// Each function returns an array of sections. A section starts on a new page.

function renderPeriodSections(context, table) {
  const { localizer, reportDocument, hasPagePerDay } = context;
  const { form, days, summaryText } = reportDocument;

  const introduction = [
    renderHeader(context, form),
    summaryText &&
      html`<div class="summary">
        ${renderCaption(localizer, 'summary')}${summaryText.split(/\n\s*\n/).map((passage) => html`<div>${renderText(passage)}</div>`)}
      </div>`,
  ];
  if (!hasPagePerDay) {
    const caption = summaryText && renderCaption(localizer, 'activities');
    return [[introduction, renderContinuousDays(context, table, caption)], renderRecap(context)];
  }
  return [
    ...(summaryText ? [introduction] : []),
    ...days.filter((day) => !day.absence).flatMap((day) => renderSignedDay(context, table, day)),
    renderRecap(context),
  ];
}

/** A full page would interrupt a continuous table, so it is in the appendix with either placement. */
function renderAppendixSections(context) {
  const { localizer, evidence, hasAppendix, hasPagePerDay } = context;
  const rows = hasAppendix
    ? [...renderFileLists(context, evidence), ...renderPhotoRows(context, evidence)]
    : [];
  const sections = [
    ...(rows.length > 0 ? [rows.map(renderUnbreakable)] : []),
    ...(hasAppendix || !hasPagePerDay ? renderFullPageFigures(context, evidence) : []),
  ];
  const title = html`<h1>${localizer.translateMessage('document.appendixTitle')}</h1>`;
  return sections.map((section, sectionIndex) => [sectionIndex === 0 && title, section]);
}

/**
 * Returns the HTML text of `reportDocument`. `evidence` is its loaded evidence, and `urisByImage`
 * has the source of every image.
 */
export function renderDocumentHtml(options) {
  const { reportDocument, evidence, photoPlacement = 'appendix', localizer, template } = options;
  const { isDaily, days } = reportDocument;
  const hasAppendix =
    !isDaily &&
    photoPlacement === 'appendix' &&
    evidence.some(({ attachment }) => attachment.kind === 'photo');
  const context = { ...options, hasAppendix };
  const table = createActivityTable(context);
  const sections = isDaily
    ? renderSignedDay(context, table, days[0])
    : [...renderPeriodSections(context, table), ...renderAppendixSections(context)];

  return html`<!doctype html>
    <html lang="${localizer.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <style>
          ${[BASE_STYLES, TABLE_STYLES, template.styles]}
        </style>
      </head>
      <body>
        ${renderSignatureSymbols(context)}
        ${sections.map((section) => html`<section>${section}</section>`)}
      </body>
    </html>`.text;
}
