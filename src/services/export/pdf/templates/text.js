import { html } from './html';

const LIST_MARKER_PATTERN = /^(?:[-–*•·✓✔]|\(?(?:\d{1,3}[.)](?!\d)|[a-z][.)]\s))/i;
// Word copies its bullets as private-use characters, which only its symbol fonts can draw.
const WORD_BULLET_PATTERN = /^[\uf020-\uf0ff]/;
const MAX_EXCERPT_LENGTH = 90;

export const EMPTY_VALUE = '–';

// HTML does not collapse the no-break spaces of pasted text, and does not wrap at them.
const collapseSpaces = (text) => text.replace(/\s+/g, ' ');

function splitLines(text) {
  return text
    .split(/[\n\r\u2028\u2029]/)
    .map((line) => collapseSpaces(line).trim().replace(WORD_BULLET_PATTERN, '•'))
    .filter(Boolean);
}

/** Isolates `text`, so that a right-to-left value does not reorder the text around it. */
export function renderInlineText(text) {
  return html`<bdi>${collapseSpaces(text)}</bdi>`;
}

/** Renders each line in its own writing direction. */
export function renderParagraphs(text) {
  return splitLines(text).map((line) => html`<p dir="auto">${line}</p>`);
}

/** Renders several lines as a bulleted list, unless the user typed list markers. */
export function renderPoints(text) {
  const lines = splitLines(text);
  if (lines.length < 2 || lines.some((line) => LIST_MARKER_PATTERN.test(line))) {
    return renderParagraphs(text);
  }
  return html`<ul>
    ${lines.map((line) => html`<li dir="auto">${line}</li>`)}
  </ul>`;
}

/** Returns the first line of `text`, truncated to MAX_EXCERPT_LENGTH code points. */
export function createExcerpt(text) {
  const characters = Array.from(splitLines(text)[0] ?? '');
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join('');
  return characters.length > MAX_EXCERPT_LENGTH ? `${excerpt.trimEnd()}…` : excerpt;
}
