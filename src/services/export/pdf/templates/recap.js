import { renderTable } from './blockTable';
import { html } from './html';
import { renderProfile, renderSignatures } from './profile';
import { calculateTotalMinutes } from '../../../../domain/blocks';

const COLUMN_WIDTHS = { number: 7, date: 49, blockCount: 22, duration: 22 };
// More rows fit on one Letter page with the signatures only at a reduced row height.
const MAX_REGULAR_ROW_COUNT = 23;

export function renderRecap(context) {
  const { localizer, reports, template } = context;
  const { translateMessage, formatDate, formatDuration, formatNumber } = localizer;
  const renderTotalCells = (blocks) =>
    html`<td class="blockCount">${formatNumber(blocks.length)}</td>
      <td class="duration">${formatDuration(calculateTotalMinutes(blocks))}</td>`;

  const dayRows = reports.map(
    ({ date, blocks }, reportIndex) =>
      html`<tr>
        <td class="number">${reportIndex + 1}</td>
        <td>${formatDate(date, 'full')}</td>
        ${renderTotalCells(blocks)}
      </tr>`,
  );
  const totalRow = html`<tr class="total keep-with-previous">
    <td colspan="2">${translateMessage('pdf.grandTotal', { count: reports.length })}</td>
    ${renderTotalCells(reports.flatMap((report) => report.blocks))}
  </tr>`;
  const footerRow = html`<tr class="footer keep-with-previous">
    <td colspan="4">${renderSignatures(localizer, context)}</td>
  </tr>`;

  return html`<section class="recap new-page ${reports.length > MAX_REGULAR_ROW_COUNT && 'dense'}">
    <h1>${translateMessage('pdf.titles.recap', { month: formatDate(context.date, 'month') })}</h1>
    ${!template.isContinuous && renderProfile(localizer, context)}
    ${renderTable(localizer, COLUMN_WIDTHS, [dayRows, totalRow, footerRow])}
  </section>`;
}
