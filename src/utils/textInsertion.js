/**
 * Replaces `selection`, by default the end of `text`, with `insertedText`. Text that is appended to
 * a word starts a new line. Returns the new text and the index after the insertion.
 */
export function insertAtSelection(text, selection, insertedText) {
  const { start, end } = selection ?? { start: text.length, end: text.length };
  // Android reports start > end for a selection made from right to left.
  const leadingText = text.slice(0, Math.min(start, end));
  const separator = leadingText === text && /\S$/.test(text) ? '\n' : '';
  const prefix = leadingText + separator + insertedText;
  return { text: prefix + text.slice(Math.max(start, end)), cursorIndex: prefix.length };
}
