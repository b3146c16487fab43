import {
  applyStyle,
  calculateQuantityWidth,
  createCountCell,
  createDateCell,
  createDurationCell,
  createHeadingRow,
  createMergedRowFactory,
  createQuantityCell,
  createSignatureRows,
  createTextCell,
  createTitleRow,
  TOTAL_STYLE,
} from './cells';
import { ABSENCE_KINDS } from '../../../domain/options';
import { isBlank } from '../../../utils/text';
import {
  describeOverlap,
  describePlannedDays,
  describeTargetProgress,
  getCategoryLabel,
  getTaskLabel,
} from '../documentText';
import { splitIntoRowTexts } from './rowHeights';

// The columns are A: label or date, B: activities, C: hours, D: quantity and E: unit.
const LEADING_COLUMN_WIDTHS = [44, 11, 11];
const UNIT_WIDTH = 15;
const PARAGRAPH_WIDTH = 90;

// Each `append` function adds rows to `sheet.rows`, whose length gives the row numbers of formulas.

function appendCaption({ rows, createMergedRow, localizer }, key) {
  rows.push(
    [],
    createMergedRow([{ value: localizer.translateMessage(`document.${key}`), fontWeight: 'bold' }]),
  );
}

function appendParagraphs({ rows, createMergedRow }, text) {
  for (const value of text
    .split('\n')
    .flatMap((line) => splitIntoRowTexts(line, PARAGRAPH_WIDTH))) {
    if (!isBlank(value)) {
      rows.push(createMergedRow([{ value }]));
    }
  }
}

/** SUBTOTAL ignores the subtotals in its range, so a total can span the rows of categories. */
function createTotalRow(label, { blockCount, totalMinutes }, firstRow, lastRow) {
  const getFormula = (letter) =>
    lastRow >= firstRow ? `SUBTOTAL(9,${letter}${firstRow}:${letter}${lastRow})` : undefined;
  return [
    createTextCell(label),
    createCountCell(blockCount, getFormula('B')),
    createDurationCell(totalMinutes, getFormula('C')),
  ];
}

function appendAttendance({ rows, localizer }, { dayCounts }) {
  for (const kind of ['worked', ...(dayCounts.absent > 0 ? ABSENCE_KINDS : [])]) {
    rows.push([
      createTextCell(localizer.translateMessage(`document.columns.${kind}`)),
      createCountCell(dayCounts[kind]),
    ]);
  }
}

function appendDailyHours({ rows, localizer }, { days, summary }, { dates, durations }) {
  rows.push(createHeadingRow(localizer, ['sheetDate', 'blockCount', 'duration']));
  const firstRow = rows.length + 1;
  for (const { date, absence, blockCount, totalMinutes } of days) {
    const dateAddress = `A${rows.length + 1}`;
    rows.push([
      createDateCell(date),
      ...(absence
        ? [
            createTextCell(),
            {
              ...createTextCell(localizer.translateMessage(`statuses.${absence.kind}`)),
              align: 'center',
            },
          ]
        : [
            createCountCell(blockCount, `COUNTIFS(${dates},${dateAddress},${durations},">0")`),
            createDurationCell(totalMinutes, `SUMIF(${dates},${dateAddress},${durations})`),
          ]),
    ]);
  }
  const label = localizer.translateMessage('document.total');
  rows.push(applyStyle(createTotalRow(label, summary, firstRow, rows.length), TOTAL_STYLE));
}

/** Returns one row for each unit of `quantities`. The first begins with `leadingCells`. */
function addQuantities(leadingCells, quantities = []) {
  return (quantities.length > 0 ? quantities : [null]).map((quantity, index) => [
    ...(index === 0 ? leadingCells : leadingCells.map(() => createTextCell())),
    quantity ? createQuantityCell(quantity.outputQty) : createTextCell(),
    createTextCell(quantity?.outputUnit),
  ]);
}

function createTaskRows(tasks) {
  return tasks.flatMap(({ description, blockCount, totalMinutes, quantities }) =>
    addQuantities(
      [
        createTextCell(getTaskLabel(description)),
        createCountCell(blockCount),
        createDurationCell(totalMinutes),
      ],
      quantities,
    ),
  );
}

function appendCategory({ rows, localizer }, { category, progress, tasks, ...totals }) {
  const label = [
    getCategoryLabel(localizer, category),
    progress && describeTargetProgress(localizer, progress),
  ]
    .filter(Boolean)
    .join('\n');
  const taskRows = createTaskRows(tasks);
  const firstTaskRow = rows.length + Math.max(1, totals.quantities.length) + 1;
  const totalRow = createTotalRow(label, totals, firstTaskRow, firstTaskRow + taskRows.length - 1);
  rows.push(
    ...addQuantities(totalRow, totals.quantities).map((row) => applyStyle(row, TOTAL_STYLE)),
    ...taskRows,
  );
}

function appendWorkTotals(sheet, summary) {
  const { rows, localizer } = sheet;
  appendCaption(sheet, `recapSections.${summary.categories.length > 0 ? 'categories' : 'tasks'}`);
  rows.push(createHeadingRow(localizer, ['task', 'blockCount', 'duration', 'quantity', 'unit']));
  const firstRow = rows.length + 1;
  summary.categories.forEach((entry) => appendCategory(sheet, entry));
  rows.push(...(summary.categories.length > 0 ? [] : createTaskRows(summary.tasks)));
  const totalRow = createTotalRow(
    localizer.translateMessage('document.total'),
    summary,
    firstRow,
    rows.length,
  );
  rows.push(applyStyle(addQuantities(totalRow)[0], TOTAL_STYLE));
}

/** `ranges` are those of `createActivitySheet`. */
export function createRecapSheet(reportDocument, localizer, ranges) {
  const { form, periodLabel, summary, summaryText } = reportDocument;
  const { translateMessage } = localizer;
  const quantities = [...summary.categories, ...summary.tasks].flatMap((entry) => entry.quantities);
  const columnWidths = [
    ...LEADING_COLUMN_WIDTHS,
    calculateQuantityWidth(localizer, quantities),
    UNIT_WIDTH,
  ];
  const createMergedRow = createMergedRowFactory(columnWidths.length);
  const rows = [
    createTitleRow(
      createMergedRow,
      translateMessage('document.recapTitle', { period: periodLabel }),
    ),
    ...form.fieldGroups
      .flat()
      .map(({ label, value }) =>
        createMergedRow([{ value: label, columnSpan: 1, fontWeight: 'bold' }, { value }]),
      ),
  ];
  const sheet = { rows, createMergedRow, localizer };

  if (summaryText) {
    appendCaption(sheet, 'summary');
    appendParagraphs(sheet, summaryText);
  }
  appendCaption(sheet, 'recapSections.attendance');
  appendAttendance(sheet, summary);
  appendParagraphs(sheet, describePlannedDays(localizer, reportDocument.days));
  appendCaption(sheet, 'recapSections.dailyHours');
  appendDailyHours(sheet, reportDocument, ranges);
  appendParagraphs(sheet, describeOverlap(localizer, summary));
  appendWorkTotals(sheet, summary);
  rows.push(...createSignatureRows(createMergedRow, form.signers, 1));

  return {
    sheet: translateMessage('document.recap'),
    data: rows,
    columnWidths,
    orientation: 'portrait',
  };
}
