import { fitColumns } from './columnWidths';
import { html } from './html';
import { splitRow } from './longRows';
import { getContentSize } from './templates';
import { EMPTY_VALUE, renderParagraph } from './text';

/*
 * WebKit neither repeats a `thead` nor keeps a `tr` whole, so a table is a sequence of unbreakable
 * groups. Each group begins with a copy of the headings, which a negative margin moves outside the
 * group's clipping parent; neither engine writes clipped text to the PDF. A page break discards that
 * margin, so the copy appears exactly where a group is the first on its page.
 *
 * An item is `{ markup, keepsWithPrevious, bandLabel, isOutsideTable }`. `bandLabel` is repeated
 * below the headings.
 */

const joinClassNames = (...classNames) => classNames.filter(Boolean).join(' ');

/** Returns arrays of consecutive `items` between which a page can end. */
function groupUnbreakableItems(items) {
  const groups = [];
  for (const item of items) {
    if (!item.keepsWithPrevious || groups.length === 0) {
      groups.push([]);
    }
    groups.at(-1).push(item);
  }
  return groups;
}

/** Returns `items` with the first one tied to whatever precedes it. */
export const keepWithPrevious = (items) =>
  items.map((item, index) => (index === 0 ? { ...item, keepsWithPrevious: true } : item));

/** Returns `items`, each of which shows `title` if it starts a page. */
export function addContinuedLabel({ translateMessage }, title, items) {
  const bandLabel = translateMessage('document.continued', { title });
  return items.map((item) => ({ ...item, bandLabel }));
}

/** Renders a full-width row, with `label` at its start and `value` at its end. */
export function renderBand(label, value, className) {
  return html`<div class="band ${className}">
    <p>${label}</p>
    ${value && html`<p>${value}</p>`}
  </div>`;
}

export const renderUnbreakable = (content) =>
  html`<div class="unbreakable"><div>${content}</div></div>`;

/**
 * Fits `columnDefinitions` to `rows`, which are `{ cells, isBold }` with an array of paragraphs per
 * column name. A column's heading is the message of its `style`, which defaults to its name.
 */
export function createPagedTable({ localizer, template, pageSetup }, columnDefinitions, rows) {
  const { columns, fontScale } = fitColumns(
    columnDefinitions.map(({ name, style = name, ...column }) => ({
      ...column,
      name,
      style,
      heading: localizer.translateMessage(`document.columns.${style}`),
    })),
    rows,
    getContentSize(pageSetup).width / template.tableFontSize,
  );
  const headings = columns.map(({ style, heading }) => html`<p class="${style}">${heading}</p>`);
  const headingRow = html`<div class="row headings">${headings}</div>`;
  const tableStyle = [
    `--columns: ${columns.map(({ width }) => `minmax(0, ${width.toFixed(2)}fr)`).join(' ')}`,
    `--font-size: ${(template.tableFontSize * fontScale).toFixed(2)}pt`,
  ].join('; ');

  /** Returns one item for a short row, and several for a long one. An empty cell shows a dash. */
  function createRowItems({ cells, isBold }) {
    return splitRow(cells, columns).map((segment, segmentIndex, segments) => {
      const renderedCells = segment.map((paragraphs, columnIndex) => {
        const { name, style } = columns[columnIndex];
        const isEmpty = segmentIndex === 0 && cells[name]?.length === 0;
        const content = isEmpty ? EMPTY_VALUE : paragraphs.map(renderParagraph);
        return html`<div class="${style}">${content}</div>`;
      });
      const className = joinClassNames(
        'row',
        isBold && 'subtotal',
        segmentIndex < segments.length - 1 && 'open-bottom',
      );
      return {
        markup: html`<div class="${className}">${renderedCells}</div>`,
        isLaterSegment: segmentIndex > 0,
      };
    });
  }

  function renderGroup(items) {
    const [{ isOutsideTable, isLaterSegment, bandLabel }] = items;
    const content = items.map((item) => item.markup);
    if (isOutsideTable) {
      return renderUnbreakable(content);
    }
    const band = bandLabel && html`<p class="band repeated">${bandLabel}</p>`;
    const className = joinClassNames(
      'group',
      band && 'with-band',
      isLaterSegment && 'later-segment',
    );
    return html`<div class="${className}">${renderUnbreakable([headingRow, band, content])}</div>`;
  }

  /** `caption` stays on the page of the first row. */
  function renderTable(items, caption) {
    const [firstGroup = [], ...otherGroups] = groupUnbreakableItems(items);
    return html`<div style="${tableStyle}">
      ${renderUnbreakable([caption, headingRow, firstGroup.map((item) => item.markup)])}
      ${otherGroups.map(renderGroup)}
    </div>`;
  }

  return { createRowItems, renderTable };
}
