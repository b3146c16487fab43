import { html } from './html';
import { mapValues } from '../../../../utils/collections';

const LIST_MARKER_PATTERN = /^(?:[-–*•·✓✔]|\(?(?:\d{1,3}[.)](?!\d)|[a-z][.)]\s))/i;
// Word copies its bullets as private-use characters, which only its symbol fonts can draw.
const WORD_BULLET_PATTERN = /^[\uf020-\uf0ff]/;
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufefc]/;

export const EMPTY_VALUE = '–';

// HTML does not collapse the no-break spaces of pasted text, and does not wrap at them.
const collapseSpaces = (text) => text.replace(/\s{2,}|[^\S ]/g, ' ');

/** Returns a paragraph, `{ text, className }`, for each line of `text` that is not blank. */
export function createParagraphs(text, className) {
  return text
    .split(/[\n\r\u2028\u2029]/)
    .map((line) => collapseSpaces(line).trim().replace(WORD_BULLET_PATTERN, '•'))
    .filter(Boolean)
    .map((line) => ({ text: line, className }));
}

/** Several lines get bullets, unless the user typed list markers. */
export function createPoints(text) {
  const points = createParagraphs(text, 'point');
  const isList = points.length > 1 && !points.some((point) => LIST_MARKER_PATTERN.test(point.text));
  return isList ? points : createParagraphs(text);
}

/** Renders a paragraph in its own writing direction. */
export function renderParagraph({ text, className }) {
  if (RIGHT_TO_LEFT_PATTERN.test(text)) {
    return html`<p class="${className}" dir="auto">${text}</p>`;
  }
  return className ? html`<p class="${className}">${text}</p>` : html`<p>${text}</p>`;
}

export const renderText = (text, className) =>
  createParagraphs(text, className).map(renderParagraph);

/** Isolates `text`, so that a right-to-left value does not reorder the text around it. */
export function renderInlineText(text) {
  return html`<bdi>${collapseSpaces(text)}</bdi>`;
}

/** Converts each text of `textsByColumn` to the paragraphs of a table cell. */
export const createCells = (textsByColumn) =>
  mapValues(textsByColumn, (text) => createParagraphs(text));

export const renderCaption = ({ translateMessage }, key) =>
  html`<h2>${translateMessage(`document.${key}`)}</h2>`;
