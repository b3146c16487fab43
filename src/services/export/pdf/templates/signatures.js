import { html } from './html';
import { renderText } from './text';
import { PAPER_COLORS } from '../../../../constants/paperColors';
import { getSignatureBounds } from '../../../../domain/signature';
import { BLANK_NAME_LINE } from '../../documentForm';

// In points.
const SIGNATURE_BOX = { width: 160, height: 52 };
const PEN_WIDTH = 1.1;

const listSignatures = ({ reportDocument, supervisorSignature }) => ({
  ...reportDocument.signatures,
  supervisor: supervisorSignature,
});

/** Each point is the control point of a curve between the midpoints of its two segments. */
function createPathData(points) {
  const curves = points.map(([x, y], index) => {
    const [nextX, nextY] = points[index + 1] ?? [x, y];
    return `Q${x} ${y} ${(x + nextX) / 2} ${(y + nextY) / 2}`;
  });
  // The short line makes a stroke of one point visible.
  return `M${points[0].join(' ')}${curves.join('')}h0.1`;
}

function renderSymbol([role, strokes]) {
  const { left, top, width, height } = getSignatureBounds(strokes);
  const penWidth =
    PEN_WIDTH * Math.max(width / SIGNATURE_BOX.width, height / SIGNATURE_BOX.height, 1);
  const viewBox = [left - penWidth, top - penWidth, width + 2 * penWidth, height + 2 * penWidth];
  return html`<symbol id="${role}" viewBox="${viewBox.join(' ')}">
    <path
      stroke="${PAPER_COLORS.ink}"
      stroke-width="${penWidth}"
      d="${strokes.map(createPathData).join('')}"
    />
  </symbol>`;
}

/** Defines each drawn signature once, for every signature block of the document. */
export function renderSignatureSymbols(context) {
  const entries = Object.entries(listSignatures(context)).filter(([, strokes]) => strokes);
  return html`<svg style="display: none">${entries.map(renderSymbol)}</svg>`;
}

/** A page of an earlier day can name another person than the one who signs the document. */
function isDocumentSigner({ reportDocument }, { role, name, id }) {
  const documentSigner = reportDocument.form.signers.find((signer) => signer.role === role);
  return !name || name === documentSigner.name || (Boolean(id) && id === documentSigner.id);
}

/** Returns the items that end a table: the signature block, or none if the format has no signers. */
export function createSignatureItems(context, signers) {
  const signatures = listSignatures(context);
  const renderRow = (className, renderCell) =>
    signers.map((signer) => html`<div class="${className}">${renderCell(signer)}</div>`);
  const renderInk = (signer) =>
    signatures[signer.role] &&
    isDocumentSigner(context, signer) &&
    html`<svg><use href="#${signer.role}" /></svg>`;
  const markup = html`<div class="signatures">
    ${renderRow('captions', ({ captions }) => renderText(captions.join('\n')))}
    ${renderRow('ink', renderInk)}
    ${renderRow('signer', ({ name, details }) => [
      name ? renderText(name, 'name') : renderText(BLANK_NAME_LINE),
      renderText(details.join('\n')),
    ])}
  </div>`;
  return signers.length > 0 ? [{ markup, keepsWithPrevious: true }] : [];
}
