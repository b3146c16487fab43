// Characters that Unicode decomposition does not reduce to the form that a keyboard types.
const FOLDED_CHARACTERS = {
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  ς: 'σ',
};
// Latin combining accents, Arabic vowel marks and FOLDED_CHARACTERS.
const FOLDED_PATTERN = new RegExp(
  `[\\u0300-\\u036f\\u064b-\\u065f${Object.keys(FOLDED_CHARACTERS).join('')}]`,
  'g',
);

// Quotes, dashes, brackets, sentence marks and invisible characters. `%`, `/` and `_` stay searchable.
const PUNCTUATION_PATTERN = /[-\u2010-\u2015'`ʼ\u2018-\u201f"«»()[\]{}.,;:!?\u00ad\u200b-\u200f]/g;

/** Folds case and accents. SQLite's `lower` and `LIKE` fold ASCII only. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(FOLDED_PATTERN, (character) => FOLDED_CHARACTERS[character] ?? '');
}

const splitWords = (text) => text.split(/\s+/).filter(Boolean);

/** Returns the words of stored `text` without their punctuation: `e-mail` gives `email`. */
export function listSearchWords(text) {
  return splitWords(normalizeSearchText(text).replace(PUNCTUATION_PATTERN, ''));
}

/**
 * Returns the terms of `query`; a record matches if its words contain all of them. Punctuation
 * separates terms except inside a number, so `budget-meeting` also finds `budget meeting`.
 */
export function parseSearchTerms(query) {
  const isInsideNumber = (text, index) => /^\d.\d$/.test(text.slice(index - 1, index + 2));
  return splitWords(
    normalizeSearchText(query).replace(PUNCTUATION_PATTERN, (_, index, text) =>
      isInsideNumber(text, index) ? '' : ' ',
    ),
  );
}
