import { renderHeader } from './header';
import { html } from './html';
import { createPagedTable, renderBand } from './pagedTable';
import { createCells, renderCaption, renderText } from './text';
import { renderWorkTotals } from './workTotals';
import { ABSENCE_KINDS } from '../../../../domain/options';
import { groupItems, mapValues, pickFields } from '../../../../utils/collections';
import { describeAbsentDay, describeOverlap, describePlannedDays } from '../../documentText';

// More days are printed in two lists side by side.
const MAX_SINGLE_LIST_DAY_COUNT = 7;
const DAY_COLUMNS = ['date', 'blockCount', 'duration'].map((name) => ({
  name,
  isFlexible: true,
  canWrap: false,
}));

/** With one page per day, an absence has no row that could show its remark. */
function listAbsenceRemarks({ localizer, reportDocument, hasPagePerDay }) {
  const days = hasPagePerDay ? reportDocument.days.filter(({ absence }) => absence?.remark) : [];
  return [...groupItems(days, ({ absence }) => absence.id).values()].map((absentDays) => {
    const range = { startDate: absentDays[0].date, endDate: absentDays.at(-1).date };
    return `${localizer.formatPeriod(range)}: ${describeAbsentDay(localizer, absentDays[0])}`;
  });
}

function renderAttendance(context) {
  const { localizer, reportDocument } = context;
  const dayCounts = pickFields(reportDocument.summary.dayCounts, ['worked', ...ABSENCE_KINDS]);
  const columns = Object.keys(dayCounts).map((name) => ({ name, isFlexible: true }));
  // Without rows to measure, the columns are equally wide.
  const { createRowItems, renderTable } = createPagedTable(context, columns, []);
  const items = createRowItems({ cells: createCells(mapValues(dayCounts, String)) });
  const remarks = [
    ...listAbsenceRemarks(context),
    describePlannedDays(localizer, reportDocument.days),
  ];
  return html`<div class="attendance">
    ${renderTable(items, renderCaption(localizer, 'recapSections.attendance'))}
    ${renderText(remarks.join('\n'), 'remark')}
  </div>`;
}

/** Returns rows that hold `days` in `listCount` lists, each of which reads downward. */
function createDayRows(localizer, days, listCount) {
  const { translateMessage, formatDate, formatDuration } = localizer;
  const rowCount = Math.ceil(days.length / listCount);
  const rows = Array.from({ length: rowCount }, () => ({ cells: {} }));
  days.forEach(({ date, absence, blockCount, totalMinutes }, dayIndex) => {
    const listIndex = Math.floor(dayIndex / rowCount);
    Object.assign(
      rows[dayIndex % rowCount].cells,
      createCells({
        [`date${listIndex}`]: formatDate(date, listCount > 1 ? 'weekdayMedium' : 'full'),
        [`blockCount${listIndex}`]: absence ? '' : String(blockCount),
        [`duration${listIndex}`]: absence
          ? translateMessage(`statuses.${absence.kind}`)
          : formatDuration(totalMinutes),
      }),
    );
  });
  return rows;
}

function renderDailyHours(context) {
  const { localizer, reportDocument } = context;
  const { translateMessage, formatDate, formatDuration } = localizer;
  const { days, summary, monthSummaries } = reportDocument;
  const listIndexes = days.length > MAX_SINGLE_LIST_DAY_COUNT ? [0, 1] : [0];
  const sections = (monthSummaries.length > 0 ? monthSummaries : [{ days }]).map((section) => ({
    ...section,
    rows: createDayRows(localizer, section.days, listIndexes.length),
  }));
  const { createRowItems, renderTable } = createPagedTable(
    context,
    listIndexes.flatMap((listIndex) =>
      DAY_COLUMNS.map((column) => ({
        ...column,
        style: column.name,
        name: column.name + listIndex,
      })),
    ),
    // Both lists are measured with every day, so that they are equally wide.
    days.flatMap((day) =>
      createDayRows(
        localizer,
        listIndexes.map(() => day),
        listIndexes.length,
      ),
    ),
  );
  const formatTotals = ({ dayCounts, blockCount, totalMinutes }) =>
    [
      translateMessage('document.workedDayCount', { count: dayCounts.worked }),
      translateMessage('document.activityCount', { count: blockCount }),
      formatDuration(totalMinutes),
    ].join(' · ');

  const items = sections.flatMap((section) => {
    const rowItems = section.rows.flatMap(createRowItems);
    if (monthSummaries.length === 0) {
      return rowItems;
    }
    const band = renderBand(formatDate(section.days[0].date, 'month'), formatTotals(section));
    return { markup: [band, rowItems.map((item) => item.markup)] };
  });
  const total = [
    renderBand(translateMessage('document.total'), formatTotals(summary)),
    renderText(describeOverlap(localizer, summary), 'remark'),
  ];
  return renderTable(
    [...items, { markup: total, keepsWithPrevious: true }],
    renderCaption(localizer, 'recapSections.dailyHours'),
  );
}

export function renderRecap(context) {
  const { localizer, reportDocument, hasPagePerDay } = context;
  const { form, summary, periodLabel } = reportDocument;
  const title = localizer.translateMessage('document.recapTitle', { period: periodLabel });
  return html`<div class="recap">
    ${hasPagePerDay ? renderHeader(context, { ...form, title }) : html`<h1>${title}</h1>`}
    ${summary.dayCounts.absent > 0 && renderAttendance(context)} ${renderDailyHours(context)}
    ${renderWorkTotals(context)}
  </div>`;
}
