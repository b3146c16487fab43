import { sumValues } from '../../../../utils/collections';
import { estimateTextWidth, estimateWordWidth } from '../../textMetrics';

// Widths are in em.
const CELL_PADDING = 1;
const BOLD_FACTOR = 1.06;
const MIN_FONT_SCALE = 0.7;
// Long cells set the row heights, so a column's weight grows with the squares of its cell lengths.
const WEIGHT_EXPONENT = 0.3;

function measureColumn({ name, heading, isFlexible, canWrap = isFlexible }, rows) {
  const measureText = canWrap ? estimateWordWidth : estimateTextWidth;
  const widthsByText = new Map();
  let minWidth = estimateTextWidth(heading) * BOLD_FACTOR;
  let sumOfSquares = 0;
  for (const { cells, isBold } of rows) {
    let cellLength = 0;
    for (const { text, className } of cells[name] ?? []) {
      if (!widthsByText.has(text)) {
        widthsByText.set(text, measureText(text));
      }
      const indent = className === 'point' ? 1 : 0;
      minWidth = Math.max(minWidth, widthsByText.get(text) * (isBold ? BOLD_FACTOR : 1) + indent);
      cellLength += className?.includes('detail') ? text.length / 2 : text.length;
    }
    sumOfSquares += cellLength ** 2;
  }
  return {
    minWidth: minWidth + CELL_PADDING,
    weight: isFlexible ? (sumOfSquares + 1) ** WEIGHT_EXPONENT : 0,
    isEmpty: sumOfSquares === 0,
  };
}

/** Returns the width per unit of weight, once each column that needs more has its minimum. */
function calculateUnitWidth(columns, availableWidth) {
  const unitWidth = availableWidth / sumValues(columns, ({ weight }) => weight);
  const narrowColumn = columns.find(({ weight, minWidth }) => weight * unitWidth < minWidth);
  if (!narrowColumn) {
    return unitWidth;
  }
  const otherColumns = columns.filter((column) => column !== narrowColumn);
  return otherColumns.some(({ weight }) => weight > 0)
    ? calculateUnitWidth(otherColumns, availableWidth - narrowColumn.minWidth)
    : 0;
}

/**
 * Fits columns to the content of `rows` in a table `tableWidth` em wide. A column is `{ name, heading,
 * isFlexible, canWrap, isOptional }`; flexible ones share the spare width, and an empty optional one is
 * omitted. Returns the `columns` with their `width`, and a `fontScale` below 1 if words do not fit.
 */
export function fitColumns(columnDefinitions, rows, tableWidth) {
  const columns = columnDefinitions
    .map((column) => ({ ...column, ...measureColumn(column, rows) }))
    .filter(({ isOptional, isEmpty }) => !(isOptional && isEmpty));
  const requiredWidth = sumValues(columns, ({ minWidth }) => minWidth);
  const fontScale = Math.max(MIN_FONT_SCALE, Math.min(1, tableWidth / requiredWidth));
  const availableWidth = tableWidth / fontScale;
  const unitWidth = calculateUnitWidth(columns, availableWidth);
  // Past the smallest type, only the flexible columns lose width, so that numbers stay whole.
  const flexibleWidth = sumValues(columns, (column) => (column.isFlexible ? column.minWidth : 0));
  const flexibleScale = 1 - Math.max(0, requiredWidth - availableWidth) / flexibleWidth;
  return {
    fontScale,
    columns: columns.map((column) => ({
      ...column,
      width: column.isFlexible
        ? Math.max(column.minWidth * flexibleScale, column.weight * unitWidth)
        : column.minWidth,
    })),
  };
}
