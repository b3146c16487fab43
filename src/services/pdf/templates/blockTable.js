import { html } from './html';
import { EMPTY_VALUE, renderParagraphs, renderPoints } from './text';
import { calculateDurationMinutes } from '../../../domain/blocks';
import { sumValues } from '../../../utils/collections';

// A longer row may break across pages, because moving it whole would leave a large gap.
const MAX_UNBROKEN_LINE_COUNT = 10;
const CHARACTERS_PER_LINE = 28;
// The number of final rows that move to a new page together, so that it is not nearly blank.
const CLOSING_ROW_COUNT = 3;

const CELL_RENDERERS = {
  number: ({ number }) => number,
  time: (block, { formatTimeRange, formatDuration }) =>
    html`<p>${formatTimeRange(block)}</p>
      <p class="detail">${formatDuration(calculateDurationMinutes(block))}</p>`,
  description: (block) => renderParagraphs(block.description),
  implementation: (block) => renderPoints(block.implementationPoints || EMPTY_VALUE),
  output: (block, { formatQuantity }, { columnWidths }) => {
    const quantity = 'quantity' in columnWidths ? '' : formatQuantity(block);
    return block.output && quantity
      ? html`${renderParagraphs(block.output)}
          <p dir="auto" class="amount">(${quantity})</p>`
      : renderParagraphs(block.output || quantity || EMPTY_VALUE);
  },
  quantity: ({ outputQty }, { formatNumber }) =>
    outputQty === null ? EMPTY_VALUE : formatNumber(outputQty),
  unit: (block) => renderParagraphs(block.outputUnit || EMPTY_VALUE),
};

function isShortBlock({ description, implementationPoints, output }) {
  const estimateLineCount = (text) =>
    sumValues(text.split('\n'), (line) => Math.ceil(line.length / CHARACTERS_PER_LINE));
  return [description, implementationPoints, output].every(
    (text) => estimateLineCount(text) <= MAX_UNBROKEN_LINE_COUNT,
  );
}

export function renderFullWidthRow({ template }, className, content) {
  const columnCount = Object.keys(template.columnWidths).length;
  return html`<tr class="keep-together ${className}">
    <td colspan="${columnCount}">${content}</td>
  </tr>`;
}

/** `isClosing` marks the last `blocks` before the signatures or a forced page break. */
export function renderBlockRows(context, blocks, { isClosing }) {
  const { localizer, template } = context;
  if (blocks.length === 0) {
    return renderFullWidthRow(context, 'empty', localizer.translateMessage('pdf.noBlocks'));
  }
  return blocks.map((block, blockIndex) => {
    const numberedBlock = { ...block, number: blockIndex + 1 };
    const cells = Object.keys(template.columnWidths).map(
      (column) =>
        html`<td class="${column}">
          ${CELL_RENDERERS[column](numberedBlock, localizer, template)}
        </td>`,
    );
    const followsClosingRow =
      isClosing && blockIndex > Math.max(0, blocks.length - CLOSING_ROW_COUNT);
    const classNames = [
      isShortBlock(block) && 'keep-together',
      followsClosingRow && 'keep-with-previous',
    ];
    return html`<tr class="${classNames.filter(Boolean).join(' ')}">
      ${cells}
    </tr>`;
  });
}

/** `columnWidths` holds a percentage for each key of `pdf.columns` that the table shows. */
export function renderTable({ translateMessage }, columnWidths, rows) {
  const headings = Object.entries(columnWidths).map(
    ([column, width]) =>
      html`<th class="${column}" style="width: ${width}%">
        ${translateMessage(`pdf.columns.${column}`)}
      </th>`,
  );
  return html`<table class="grid">
    <thead>
      <tr>
        ${headings}
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}
