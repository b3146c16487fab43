import { createPagedTable } from './pagedTable';
import { createParagraphs, createPoints } from './text';
import { calculateDurationMinutes } from '../../../../domain/blocks';

const COLUMNS = [
  { name: 'number' },
  { name: 'time' },
  { name: 'description', isFlexible: true },
  { name: 'implementation', isFlexible: true, isOptional: true },
  { name: 'output', isFlexible: true, isOptional: true },
  { name: 'quantity', isOptional: true },
  { name: 'unit', canWrap: true, isOptional: true },
  { name: 'evidence', canWrap: true, isOptional: true },
];

/** Joins ascending `numbers`; three or more consecutive ones are a range. */
function formatEvidenceNumbers(numbers) {
  const isRange = numbers.length > 2 && numbers.at(-1) - numbers[0] === numbers.length - 1;
  return isRange ? `${numbers[0]}–${numbers.at(-1)}` : numbers.join(', ');
}

function createOutputParagraphs({ localizer, template }, block) {
  const quantity = template.omittedColumns.includes('quantity')
    ? localizer.formatQuantity(block)
    : '';

  return createParagraphs(
    block.output && quantity ? `${block.output}\n(${quantity})` : block.output || quantity,
  );
}

function createBlockRow(context, block, blockIndex) {
  const { formatTimeRange, formatDuration, formatNumber } = context.localizer;
  const duration = { text: formatDuration(calculateDurationMinutes(block)), className: 'detail' };
  const cells = {
    number: [{ text: String(blockIndex + 1) }],
    time: [{ text: formatTimeRange(block) }, ...(context.template.isDense ? [] : [duration])],
    description: [
      ...createParagraphs(block.description),
      ...createParagraphs(block.categoryName, 'detail category'),
    ],
    implementation: createPoints(block.implementationPoints),
    output: createOutputParagraphs(context, block),
    quantity: block.outputQty === null ? [] : [{ text: formatNumber(block.outputQty) }],
    unit: createParagraphs(block.outputUnit ?? ''),
    evidence: createParagraphs(formatEvidenceNumbers(block.evidenceNumbers)),
  };
  return { cells };
}

/** Returns `renderTable`, and `createBlockItems(day)`. Every day has the same column widths. */
export function createActivityTable(context) {
  const rowsByDate = new Map(
    context.reportDocument.days.map(({ date, blocks }) => [
      date,
      blocks.map((block, blockIndex) => createBlockRow(context, block, blockIndex)),
    ]),
  );
  const { createRowItems, renderTable } = createPagedTable(
    context,
    COLUMNS.filter(({ name }) => !context.template.omittedColumns.includes(name)),
    [...rowsByDate.values()].flat(),
  );
  return {
    renderTable,
    createBlockItems: ({ date }) => rowsByDate.get(date).flatMap(createRowItems),
  };
}
