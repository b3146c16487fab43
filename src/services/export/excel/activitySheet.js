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
  createTimeCell,
  createTitleRow,
  TOTAL_STYLE,
} from './cells';
import { calculateDurationMinutes } from '../../../domain/blocks';
import { mapValues } from '../../../utils/collections';
import { describeAbsentDay } from '../documentText';
import { estimateColumnWidth, splitIntoRowTexts } from './rowHeights';

// Widths are in digits. Formulas refer to these columns by their letters, A to E.
const LEADING_COLUMN_WIDTHS = { number: 6, sheetDate: 11, startTime: 8, endTime: 9, duration: 11 };
const MIN_TEXT_WIDTH = 9;

const getTexts = (block) => ({
  description: block.description,
  implementation: block.implementationPoints,
  output: block.output,
  unit: block.outputUnit ?? '',
  category: block.categoryName,
  evidence: block.attachments.map(({ fileName }) => fileName).join('\n'),
});

/** Returns the width of each column by name. The maximums keep a printed page legible. */
function calculateColumnWidths(blocks, localizer) {
  const texts = blocks.map(getTexts);
  const fitText = (name, maxWidth) => {
    const heading = localizer.translateMessage(`document.columns.${name}`);
    const width = [...new Set(texts.map((text) => text[name]))].reduce(
      (currentWidth, text) =>
        currentWidth < maxWidth ? Math.max(currentWidth, estimateColumnWidth(text)) : maxWidth,
      Math.max(MIN_TEXT_WIDTH, heading.length + 4),
    );
    return Math.min(Math.ceil(width), maxWidth);
  };
  return {
    ...LEADING_COLUMN_WIDTHS,
    description: fitText('description', 30),
    implementation: fitText('implementation', 34),
    output: fitText('output', 21),
    quantity: calculateQuantityWidth(localizer, blocks),
    unit: fitText('unit', 14),
    ...(texts.some(({ category }) => category) && { category: fitText('category', 18) }),
    evidence: fitText('evidence', 18),
  };
}

/** Returns the text cells of `block`, in several rows if one row cannot show them. */
function splitTexts(block, columnWidths) {
  const partsByColumn = mapValues(getTexts(block), (text, name) =>
    splitIntoRowTexts(text, columnWidths[name]),
  );
  const rowCount = Math.max(...Object.values(partsByColumn).map(({ length }) => length));
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    mapValues(partsByColumn, (parts) => createTextCell(parts[rowIndex])),
  );
}

const createRemarkCell = (text) => ({ ...createTextCell(text), fontStyle: 'italic' });

/** Returns each row of the table as cells by column name. The first has number `firstRowNumber`. */
function createRecords(days, localizer, { columnWidths, firstRowNumber }) {
  const records = [];
  let entryCount = 0;
  for (const day of days) {
    const { date, absence, blocks, profileChanges } = day;
    const sheetDate = createDateCell(date);
    const addEntry = (cells) => {
      entryCount += 1;
      records.push({ number: createCountCell(entryCount), sheetDate, ...cells });
    };
    if (absence) {
      addEntry({ description: createRemarkCell(describeAbsentDay(localizer, day)) });
    }
    if (profileChanges.length > 0) {
      const lines = profileChanges.map(({ label, value }) => `${label}: ${value}`);
      records.push({ sheetDate, description: createRemarkCell(lines.join('\n')) });
    }
    for (const block of blocks) {
      const rowNumber = firstRowNumber + records.length;
      const [textCells, ...continuations] = splitTexts(block, columnWidths);
      addEntry({
        ...textCells,
        startTime: createTimeCell(block.startTime),
        endTime: createTimeCell(block.endTime),
        duration: createDurationCell(
          calculateDurationMinutes(block),
          `D${rowNumber}-C${rowNumber}`,
        ),
        ...(block.outputQty !== null && { quantity: createQuantityCell(block.outputQty) }),
      });
      records.push(...continuations.map((cells) => ({ sheetDate, ...cells })));
    }
  }
  return records;
}

function createProfileRows(createMergedRow, [leftFields, rightFields]) {
  return Array.from({ length: Math.max(leftFields.length, rightFields.length) }, (_, index) =>
    createMergedRow([
      { value: leftFields[index]?.label, columnSpan: 2, fontWeight: 'bold' },
      { value: leftFields[index]?.value, columnSpan: 4 },
      {
        value: rightFields[index]?.label,
        columnSpan: 1,
        fontWeight: 'bold',
        align: 'right',
        indent: 1,
      },
      { value: rightFields[index]?.value },
    ]),
  );
}

/** Returns the `sheet`, and the `ranges` of its dates and durations for another sheet's formulas. */
export function createActivitySheet({ form, days, summary }, localizer) {
  const { translateMessage } = localizer;
  const columnWidths = calculateColumnWidths(
    days.flatMap((day) => day.blocks),
    localizer,
  );
  const columnNames = Object.keys(columnWidths);
  const createMergedRow = createMergedRowFactory(columnNames.length);
  const createTableRow = (cells) => columnNames.map((name) => cells[name] ?? createTextCell());

  const headerRows = [
    createTitleRow(createMergedRow, form.title),
    ...createProfileRows(createMergedRow, form.fieldGroups),
    [{ height: 6 }],
    createHeadingRow(localizer, columnNames),
  ];
  const firstRow = headerRows.length + 1;
  const records = createRecords(days, localizer, { columnWidths, firstRowNumber: firstRow });
  const lastRow = headerRows.length + records.length;
  const getRange = (letter) => `$${letter}$${firstRow}:$${letter}$${lastRow}`;
  const totalRow = createTableRow({
    sheetDate: createTextCell(translateMessage('document.total')),
    // SUBTOTAL 9 is the sum of the rows that the filter shows.
    duration: createDurationCell(summary.totalMinutes, `SUBTOTAL(9,${getRange('E')})`),
  });
  const name = translateMessage('document.activities');

  return {
    ranges: { dates: `'${name}'!${getRange('B')}`, durations: `'${name}'!${getRange('E')}` },
    sheet: {
      sheet: name,
      data: [
        ...headerRows,
        ...records.map(createTableRow),
        applyStyle(totalRow, TOTAL_STYLE),
        ...createSignatureRows(createMergedRow, form.signers, 6),
      ],
      columnWidths: Object.values(columnWidths),
      orientation: 'landscape',
      stickyRowsCount: headerRows.length,
      autoFilter: {
        from: { row: headerRows.length, column: 1 },
        to: { row: lastRow, column: columnNames.length },
      },
    },
  };
}
