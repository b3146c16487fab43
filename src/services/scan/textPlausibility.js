import { sumValues } from '../../utils/collections';

// Each letter, then the letters that commonly follow it in English or Indonesian. `_` is the start
// or end of a word.
const COMMON_BIGRAMS = new Set(
  `_abcdefghijklmnoprstuvwy a_bcdfghijklmnprstuvwy baeiloru c_aehiklortu d_aeioru
  e_abcdefgklmnprstvwx f_aefioru g_aeghikoru h_aeiotu i_abcdefgklmnoprstv jaou k_aeiostu
  l_adeilostuy m_abeimopu n_acdegijnostuy o_abcdfgklmnoprstuvw p_aeilopru r_abcdeijkmnorstuvy
  s_acehiopstu t_aehiorstuy u_abcdghjklmnprst vaeio w_aehio x_pt y_aos`
    .split(/\s+/)
    .flatMap(([letter, ...nextLetters]) => nextLetters.map((nextLetter) => letter + nextLetter)),
);
const OUTER_PUNCTUATION_PATTERN = /^[("“]|[)"”%]?[.,:;!?]?$/g;
const INNER_PUNCTUATION_PATTERN = /[-–/.,:'’@]/;
const WORD_PATTERN = /^(?:\p{Lu}?\p{Ll}+|\p{Lu}+)$/u;

function scoreTerm(term) {
  if (!WORD_PATTERN.test(term)) {
    return Number(/^\d+$/.test(term));
  }
  const letters = [...`_${term.toLowerCase()}_`];
  const bigrams = letters.slice(1).map((letter, index) => letters[index] + letter);
  return bigrams.filter((bigram) => COMMON_BIGRAMS.has(bigram)).length / bigrams.length;
}

function scoreToken(token) {
  const terms = token.split(INNER_PUNCTUATION_PATTERN);
  return sumValues(terms, scoreTerm) / terms.length;
}

/**
 * Returns the `characterCount` of `text`, and the fraction of it, `plausibility`, that looks like
 * words or numbers. It replaces a confidence, which the recognizer does not report: inverted text
 * is recognized as rare bigrams with mixed case and digits, such as `MaIAa1 186png`.
 */
export function measurePlausibility(text) {
  const tokens = text
    .split(/\s+/)
    .filter((token) => /[\p{L}\d]/u.test(token))
    .map((token) => token.replace(OUTER_PUNCTUATION_PATTERN, ''));
  const characterCount = sumValues(tokens, ({ length }) => length);
  const plausibleCount = sumValues(tokens, (token) => token.length * scoreToken(token));
  return { characterCount, plausibility: characterCount && plausibleCount / characterCount };
}
