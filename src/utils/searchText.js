// Characters that Unicode decomposition does not reduce to the form that a keyboard types.
const FOLDED_CHARACTERS = {
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
// Latin combining accents, Arabic vowel marks and FOLDED_CHARACTERS.
const FOLDED_PATTERN = new RegExp(
  `[\\u0300-\\u036f\\u064b-\\u065f${Object.keys(FOLDED_CHARACTERS).join('')}]`,
  'g',
);

/** Folds case and accents. SQLite's `lower` and `LIKE` fold ASCII only. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(FOLDED_PATTERN, (character) => FOLDED_CHARACTERS[character] ?? '');
}

/** Returns the normalized words of `query`. A record matches if it contains all of them. */
export function parseSearchTerms(query) {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}
