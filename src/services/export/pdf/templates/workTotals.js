import { html } from './html';
import { addContinuedLabel, createPagedTable, keepWithPrevious } from './pagedTable';
import { createSignatureItems } from './signatures';
import { createCells, createParagraphs } from './text';
import { sumQuantitiesByUnit } from '../../../../domain/quantityTotals';
import { sumValues } from '../../../../utils/collections';
import { describeTargetProgress, getCategoryLabel, getTaskLabel } from '../../documentText';

// In a period of several months, shorter tasks than these share one row.
const MAX_LISTED_TASK_COUNT = 30;
// Rows of up to this many lines in all stay on the page of the total and the signatures.
const MAX_SIGNED_LINE_COUNT = 20;
const CHARACTERS_PER_LINE = 40;

const TASK_COLUMNS = [
  { name: 'number' },
  { name: 'task', isFlexible: true },
  { name: 'blockCount' },
  { name: 'duration' },
  { name: 'totalOutput', isFlexible: true, isOptional: true },
];

function createTotalCells({ formatNumber, formatDuration, formatQuantity }, totals) {
  return createCells({
    blockCount: formatNumber(totals.blockCount),
    duration: formatDuration(totals.totalMinutes),
    ...(totals.quantities && { totalOutput: totals.quantities.map(formatQuantity).join('\n') }),
  });
}

function createTaskRows({ localizer, reportDocument }, tasks) {
  const isShortened =
    reportDocument.monthSummaries.length > 0 && tasks.length > MAX_LISTED_TASK_COUNT + 1;
  const otherTasks = isShortened ? tasks.slice(MAX_LISTED_TASK_COUNT) : [];
  const combinedTask = {
    description: localizer.translateMessage('document.otherTasks', { count: otherTasks.length }),
    blockCount: sumValues(otherTasks, (task) => task.blockCount),
    totalMinutes: sumValues(otherTasks, (task) => task.totalMinutes),
    quantities: sumQuantitiesByUnit(otherTasks.flatMap((task) => task.quantities)),
  };
  const listedTasks = isShortened
    ? [...tasks.slice(0, MAX_LISTED_TASK_COUNT), combinedTask]
    : tasks;
  return listedTasks.map((task, taskIndex) => ({
    cells: {
      ...createCells({ number: String(taskIndex + 1), task: getTaskLabel(task.description) }),
      ...createTotalCells(localizer, task),
    },
  }));
}

function createCategoryRows(context, { category, progress, tasks, ...totals }) {
  const { localizer } = context;
  const task = [
    ...createParagraphs(getCategoryLabel(localizer, category)),
    ...createParagraphs(progress ? describeTargetProgress(localizer, progress) : '', 'detail'),
  ];
  return [
    { cells: { task, ...createTotalCells(localizer, totals) }, isBold: true },
    ...keepWithPrevious(createTaskRows(context, tasks)),
  ];
}

/** Returns the index of the first of the final `rows` that stay on the page of the signatures. */
function findFirstSignedRowIndex(rows) {
  const countLines = ({ cells }) =>
    sumValues([...cells.task, ...(cells.totalOutput ?? []).slice(1)], ({ text }) =>
      Math.ceil(text.length / CHARACTERS_PER_LINE),
    );
  let rowIndex = rows.length - 2;
  while (rowIndex > 0 && sumValues(rows.slice(rowIndex - 1), countLines) <= MAX_SIGNED_LINE_COUNT) {
    rowIndex -= 1;
  }
  return rowIndex;
}

export function renderWorkTotals(context) {
  const { localizer, reportDocument } = context;
  const { summary, form, periodLabel } = reportDocument;
  const hasCategories = summary.categories.length > 0;
  const totalLabel = createParagraphs(localizer.translateMessage('document.total'));
  const rows = [
    ...(hasCategories
      ? summary.categories.flatMap((entry) => createCategoryRows(context, entry))
      : createTaskRows(context, summary.tasks)),
    { cells: { task: totalLabel, ...createTotalCells(localizer, summary) }, isBold: true },
  ];
  const { createRowItems, renderTable } = createPagedTable(context, TASK_COLUMNS, rows);
  const firstSignedRowIndex = findFirstSignedRowIndex(rows);
  const items = rows.flatMap((row, rowIndex) => {
    const isKept = row.keepsWithPrevious || rowIndex > firstSignedRowIndex;
    return isKept ? keepWithPrevious(createRowItems(row)) : createRowItems(row);
  });
  // The signed page must name the period, also if the recap's title is on an earlier page.
  const sectionKey = `document.recapSections.${hasCategories ? 'categories' : 'tasks'}`;
  const title = `${localizer.translateMessage(sectionKey)}, ${periodLabel}`;
  return renderTable(
    [...addContinuedLabel(localizer, title, items), ...createSignatureItems(context, form.signers)],
    html`<h2>${title}</h2>`,
  );
}
