import { BASE_STYLES } from './baseStyles';
import { renderBlockRows, renderFullWidthRow, renderTable } from './blockTable';
import { renderEvidenceItems } from './evidence';
import { html } from './html';
import { countClosingBlocks } from './pageBreaks';
import { renderHeader, renderProfileDifferences, renderSignatures } from './profile';
import { renderRecap } from './recap';
import { calculateTotalMinutes } from '../../../../domain/blocks';

function renderTotalLine({ formatDuration }, label, blocks) {
  return html`<div class="total-line">
    <p>${label}</p>
    <p>${formatDuration(calculateTotalMinutes(blocks))}</p>
  </div>`;
}

function renderDailyTable(context, { blocks }, footer) {
  const { localizer, template } = context;
  const totalLabel = localizer.translateMessage('pdf.dailyTotal');
  const totalLine = renderTotalLine(localizer, totalLabel, blocks);
  const totalClassName = countClosingBlocks(blocks) > 0 ? 'total keep-with-previous' : 'total';
  return renderTable(localizer, template.columnWidths, [
    renderBlockRows(context, blocks, { isClosing: true }),
    renderFullWidthRow(context, totalClassName, totalLine),
    footer && renderFullWidthRow(context, 'footer keep-with-previous', footer),
  ]);
}

/** The heading and the `signatures` each share an unbreakable block with the adjacent item. */
function renderDailyFooter(context, section, signatures) {
  const { translateMessage } = context.localizer;
  const title = translateMessage('pdf.evidence');
  const heading = section.isDayStart ? title : translateMessage('pdf.continued', { title });
  const groupContent = (...content) => html`<div class="keep-together">${content}</div>`;
  const items = renderEvidenceItems(context, section).map((item, itemIndex) =>
    itemIndex === 0 ? groupContent(html`<h2>${heading}</h2>`, item) : item,
  );
  return [items.slice(0, -1), groupContent(items.at(-1), signatures)];
}

/** Renders a day with its own header and signatures. */
function renderSignedDay(context, section, sectionIndex) {
  const { localizer } = context;
  const { report, photos, isDayStart, isDayEnd } = section;
  const subject = { kind: 'daily', date: report.date, profile: report.profileSnapshot };
  const signatures = isDayEnd && renderSignatures(localizer, subject);
  const footer = renderDailyFooter(context, section, signatures);
  // A footer without photos must not be alone on a page. It becomes a borderless row, because
  // Chromium avoids a break reliably between two rows, but not between a table and its sibling.
  const isFooterRow = photos.length === 0;

  return html`<section class="${sectionIndex > 0 && 'new-page'}">
    ${isDayStart && renderHeader(localizer, subject)}
    ${isDayStart && renderDailyTable(context, report, isFooterRow && footer)}
    ${!isFooterRow && footer}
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
      const isAfterLongRow = itemIndex === 0 && countClosingBlocks(section.report.blocks) === 0;
      const isClosingItem = isClosing && itemIndex >= items.length - 2 && !isAfterLongRow;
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
