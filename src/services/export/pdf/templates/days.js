import { renderFileLists, renderFullPageFigures, renderPhotoRows } from './evidence';
import { renderHeader } from './header';
import { html } from './html';
import { addContinuedLabel, keepWithPrevious, renderBand } from './pagedTable';
import { createSignatureItems } from './signatures';
import { renderCaption, renderInlineText } from './text';
import { describeAbsentDay } from '../../documentText';

/** Returns the loaded items of the evidence of `day`, unless it is printed in the appendix. */
const listDayEvidence = ({ evidence, hasAppendix }, day) =>
  hasAppendix ? [] : day.evidence.map(({ number }) => evidence[number - 1]);

function createDailyEvidenceItems(context, evidence) {
  const heading = renderCaption(context.localizer, 'evidence');
  const fileLists = renderFileLists(context, evidence);
  return [...fileLists, ...renderPhotoRows(context, evidence)].map((markup, index) => ({
    markup: [index === 0 && heading, markup],
    isOutsideTable: true,
    // The signatures must not share a page with only a file list.
    keepsWithPrevious: index === 0 && fileLists.length > 0,
  }));
}

/** Renders a day with its own header and signatures, as an array of page sequences. */
export function renderSignedDay(context, table, day) {
  const { localizer } = context;
  const { translateMessage, formatDate, formatDuration } = localizer;
  const form = day.createForm();
  const evidence = listDayEvidence(context, day);
  const total = renderBand(
    translateMessage('document.dailyTotal'),
    formatDuration(day.totalMinutes),
  );
  const items = [
    ...addContinuedLabel(localizer, formatDate(day.date, 'full'), table.createBlockItems(day)),
    { markup: total, keepsWithPrevious: true },
    ...createDailyEvidenceItems(context, evidence),
    ...createSignatureItems(context, form.signers),
  ];
  return [
    [renderHeader(context, form), table.renderTable(items)],
    ...renderFullPageFigures(context, evidence),
  ];
}

function createDayItems(context, table, day) {
  const { localizer } = context;
  const title = localizer.formatDate(day.date, 'full');
  if (day.absence) {
    const label = renderInlineText(describeAbsentDay(localizer, day));
    return [{ markup: renderBand(title, label, 'absence') }];
  }
  const changes = day.profileChanges.map(({ label, value }, index) => [
    index > 0 && '; ',
    renderInlineText(label),
    ': ',
    renderInlineText(value),
  ]);
  const heading = [
    renderBand(title, localizer.formatDuration(day.totalMinutes)),
    changes.length > 0 && html`<div class="wide-row detail">${changes}</div>`,
  ];
  const evidence = listDayEvidence(context, day);
  const evidenceItems = [
    ...renderFileLists(context, evidence),
    ...renderPhotoRows(context, evidence),
  ].map((content) => ({ markup: html`<div class="wide-row">${content}</div>` }));
  return [
    { markup: heading },
    ...addContinuedLabel(localizer, title, [
      ...keepWithPrevious(table.createBlockItems(day)),
      ...evidenceItems,
    ]),
  ];
}

/** Renders every day in one table, with a heading row for each. */
export function renderContinuousDays(context, table, caption) {
  const items = context.reportDocument.days.flatMap((day) => createDayItems(context, table, day));
  return table.renderTable(items, caption);
}
