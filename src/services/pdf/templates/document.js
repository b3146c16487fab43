import { BASE_STYLES } from './baseStyles';
import { renderBlockRows, renderFullWidthRow, renderTable } from './blockTable';
import { renderEvidenceItems } from './evidence';
import { html } from './html';
import { renderHeader, renderProfileDifferences, renderSignatures } from './profile';
import { renderRecap } from './recap';
import { calculateTotalMinutes } from '../../../domain/blocks';

function renderTotalLine({ formatDuration }, label, blocks) {
  return html`<div class="total-line">
    <p>${label}</p>
    <p>${formatDuration(calculateTotalMinutes(blocks))}</p>
  </div>`;
}

function renderDailyTable(context, { blocks }) {
  const { localizer, template } = context;
  const totalLine = renderTotalLine(
    localizer,
    localizer.translateMessage('pdf.dailyTotal'),
    blocks,
  );
  return renderTable(localizer, template.columnWidths, [
    renderBlockRows(context, blocks, { isClosing: true }),
    renderFullWidthRow(context, 'total keep-with-previous', totalLine),
  ]);
}

/** Renders a day with its own header and signatures. */
function renderSignedDay(context, section, sectionIndex) {
  const { localizer } = context;
  const { report, isDayStart, isDayEnd } = section;
  const subject = { kind: 'daily', date: report.date, profile: report.profileSnapshot };
  const title = localizer.translateMessage('pdf.evidence');
  const heading = isDayStart ? title : localizer.translateMessage('pdf.continued', { title });
  // WebKit ignores `break-before: avoid`, so the heading and the signatures each share an
  // unbreakable block with the adjacent item.
  const items = renderEvidenceItems(context, section).map((item, itemIndex) =>
    itemIndex === 0
      ? html`<div class="keep-together">
          <h2>${heading}</h2>
          ${item}
        </div>`
      : item,
  );
  const closingItem = items.pop();

  return html`<section class="${sectionIndex > 0 && 'new-page'}">
    ${isDayStart && [renderHeader(localizer, subject), renderDailyTable(context, report)]} ${items}
    <div class="keep-together ${section.photos.length === 0 && 'keep-with-previous'}">
      ${closingItem}${isDayEnd && renderSignatures(localizer, subject)}
    </div>
  </section>`;
}

function renderDayHeading(context, { report, isDayStart }) {
  const { localizer } = context;
  const title = localizer.formatDate(report.date, 'full');
  const content = isDayStart
    ? [
        renderTotalLine(localizer, title, report.blocks),
        renderProfileDifferences(context, report.profileSnapshot),
      ]
    : localizer.translateMessage('pdf.continued', { title });
  return renderFullWidthRow(context, 'day keep-with-next', content);
}

/** Renders all days of a job as one table with a heading row per day. */
function renderContinuousDays(context, { sections, isFirst }) {
  const { localizer, template } = context;
  const rows = sections.map((section) => {
    const isClosing = section === sections.at(-1);
    const evidenceRows = renderEvidenceItems(context, section).map((item, itemIndex, items) => {
      const isClosingItem = isClosing && itemIndex >= items.length - 2;
      return renderFullWidthRow(
        context,
        isClosingItem ? 'evidence keep-with-previous' : 'evidence',
        item,
      );
    });
    return [
      renderDayHeading(context, section),
      section.isDayStart && renderBlockRows(context, section.report.blocks, { isClosing }),
      evidenceRows,
    ];
  });
  return [
    isFirst && renderHeader(localizer, context),
    renderTable(localizer, template.columnWidths, rows),
  ];
}

/** Returns the HTML text of one job of `planPrintJobs`. */
export function renderPrintJob(context, job) {
  const { kind, localizer, template } = context;
  const isMonthly = kind === 'monthly';
  const days =
    isMonthly && template.isContinuous
      ? renderContinuousDays(context, job)
      : job.sections.map((section, index) => renderSignedDay(context, section, index));

  return html`<!doctype html>
    <html lang="${localizer.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <style>
          ${[BASE_STYLES, template.styles]}
        </style>
      </head>
      <body>
        ${days}${isMonthly && job.isLast && renderRecap(context)}
      </body>
    </html>`.source;
}
