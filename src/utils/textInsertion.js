/**
 * Replaces `selection` in `text` with `insertedText`. Without a `selection`, appends it on a line
 * of its own. Returns the new text and the index after the insertion.
 */
export function insertAtSelection(text, selection, insertedText) {
  const separator = selection || text === '' || text.endsWith('\n') ? '' : '\n';
  const { start, end } = selection ?? { start: text.length, end: text.length };
  // Android reports start > end for a selection made from right to left.
  const prefix = text.slice(0, Math.min(start, end)) + separator + insertedText;
  return { text: prefix + text.slice(Math.max(start, end)), cursorIndex: prefix.length };
}
