import { html } from './html';
import { countClosingBlocks, isShortBlock } from './pageBreaks';
import { EMPTY_VALUE, renderParagraphs, renderPoints } from './text';
import { calculateDurationMinutes } from '../../../../domain/blocks';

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
          <p dir="auto">(${quantity})</p>`
      : renderParagraphs(block.output || quantity || EMPTY_VALUE);
  },
  quantity: ({ outputQty }, { formatNumber }) =>
    outputQty === null ? EMPTY_VALUE : formatNumber(outputQty),
  unit: (block) => renderParagraphs(block.outputUnit || EMPTY_VALUE),
};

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
  const closingIndex = blocks.length - (isClosing ? countClosingBlocks(blocks) : 0);
  return blocks.map((block, blockIndex) => {
    const numberedBlock = { ...block, number: blockIndex + 1 };
    const cells = Object.keys(template.columnWidths).map(
      (column) =>
        html`<td class="${column}">
          ${CELL_RENDERERS[column](numberedBlock, localizer, template)}
        </td>`,
    );
    const classNames = [
      (isShortBlock(block) || blockIndex >= closingIndex) && 'keep-together',
      blockIndex > closingIndex && 'keep-with-previous',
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
