import { MAX_LINE_LENGTH, MAX_NOTE_LENGTH, validateTextLength } from './limits';
import { omitUndefined } from '../utils/collections';
import { isBlank, removeNulCharacters } from '../utils/text';

const MAX_DEFAULT_TITLE_LENGTH = 60;

/** Returns the title of a note that the user has not named: the first line of `body`. */
export function createDefaultTitle(body) {
  const characters = Array.from(body.trim().split('\n', 1)[0].trim());
  if (characters.length <= MAX_DEFAULT_TITLE_LENGTH) {
    return characters.join('');
  }
  const prefix = characters.slice(0, MAX_DEFAULT_TITLE_LENGTH).join('');
  return `${prefix.replace(/\s+\S*$/, '')}…`;
}

export const hasDefaultTitle = ({ title, body }) => title === createDefaultTitle(body);

/** Returns `body` without the words at its start that `title` repeats. */
export function removeRepeatedTitle({ title, body }) {
  const text = body.trim();
  const prefix = title.replace(/…$/, '');
  const remainder = text.slice(prefix.length);
  const isRepeated =
    text.startsWith(prefix) && (prefix !== title || /^(\s*$|\s*\n)/.test(remainder));
  return isRepeated ? remainder.trim() : text;
}

/** Returns `{ code }` by field name. The result is empty for a valid note. */
export function validateNote({ title, body }, storedNote) {
  return omitUndefined({
    title: validateTextLength(title, MAX_LINE_LENGTH, storedNote?.title),
    body: isBlank(removeNulCharacters(title + body))
      ? { code: 'noteEmpty' }
      : validateTextLength(body, MAX_NOTE_LENGTH, storedNote?.body),
  });
}
