import { convertTimeToMinutes, MINUTES_PER_DAY } from '../../../domain/time';
import { BLANK_NAME_LINE } from '../documentForm';

const SIGNATURE_LINE_COUNT = 4;
const MIN_QUANTITY_WIDTH = 11;

const TABLE_STYLE = { borderStyle: 'thin', borderColor: '#808080', alignVertical: 'top' };
export const TOTAL_STYLE = { fontWeight: 'bold', backgroundColor: '#F2F2F2' };

// The text format keeps `=1+1`, `- item` and long digit strings as text when the cell is edited.
const createText = (value) => (value ? { value, format: '@', wrap: true } : {});

export const createTextCell = (value) => ({ ...TABLE_STYLE, ...createText(value) });

const createNumberCell = (value, format, align, formula) => ({
  ...TABLE_STYLE,
  value,
  format,
  align,
  formula,
});

export const createCountCell = (count, formula) => createNumberCell(count, '0', 'center', formula);

export const createQuantityCell = (quantity) =>
  createNumberCell(quantity, Number.isInteger(quantity) ? '#,##0_)' : '#,##0.0#####_)', 'right');

/** The library converts a Date in UTC, so that is the zone in which `date` must begin. */
export const createDateCell = (date) =>
  createNumberCell(new Date(`${date}T00:00:00Z`), 'dd/mm/yyyy', 'left');

// Square brackets show 24 hours and more without wrapping to the next day.
export const createTimeCell = (time) =>
  createNumberCell(convertTimeToMinutes(time) / MINUTES_PER_DAY, '[hh]:mm', 'center');

export const createDurationCell = (minutes, formula) =>
  createNumberCell(minutes / MINUTES_PER_DAY, '[h]:mm', 'center', formula);

/** A number that is wider than its column shows as `###`. `items` have an `outputQty`. */
export const calculateQuantityWidth = ({ formatNumber }, items) =>
  items.reduce(
    (width, { outputQty }) => Math.max(width, formatNumber(outputQty ?? 0).length + 2),
    MIN_QUANTITY_WIDTH,
  );

export const applyStyle = (cells, style) => cells.map((cell) => ({ ...cell, ...style }));

export function createHeadingRow({ translateMessage }, columnNames) {
  return applyStyle(
    columnNames.map((name) => createTextCell(translateMessage(`document.columns.${name}`))),
    {
      fontWeight: 'bold',
      backgroundColor: '#D9E2F3',
      align: 'center',
      alignVertical: 'center',
      height: 22,
    },
  );
}

/**
 * Returns `createMergedRow(cells)` for a sheet of `columnCount` columns. A cell is `{ value,
 * columnSpan }` and its style; without `columnSpan` it fills the row.
 */
export function createMergedRowFactory(columnCount) {
  return function createMergedRow(cells) {
    const row = [];
    for (const { value, columnSpan = columnCount - row.length, ...style } of cells) {
      row.push(
        { ...createText(value), alignVertical: 'top', columnSpan, ...style },
        ...Array(columnSpan - 1).fill(null),
      );
    }
    return row;
  };
}

export const createTitleRow = (createMergedRow, value) =>
  createMergedRow([{ value, fontWeight: 'bold', fontSize: 14, align: 'center' }]);

/** The first signer takes `columnSpan` columns. Each is one cell, which a page break cannot split. */
export function createSignatureRows(createMergedRow, signers, columnSpan) {
  const captionCount = Math.max(...signers.map(({ captions }) => captions.length));
  const cells = signers.map(({ captions, name, details }, index) => ({
    value: [
      ...Array(captionCount - captions.length).fill(''),
      ...captions,
      ...Array(SIGNATURE_LINE_COUNT).fill(''),
      name || BLANK_NAME_LINE,
      ...details,
    ].join('\n'),
    align: 'center',
    ...(index === 0 && { columnSpan }),
  }));
  return signers.length > 0 ? [[], createMergedRow(cells)] : [];
}
