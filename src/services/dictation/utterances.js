// After a pause, some recognizers start their partial text again without sending a final result.
// No event distinguishes that from a revision. In doubt both texts are kept: the user can delete a
// repeated word, but cannot recover a lost one.

const MIN_PAUSE_MS = 1000;
// Without a pause, only a phrase that shrinks to a fraction of its length counts as a new one.
const MIN_PHRASE_WORD_COUNT = 4;
const MAX_RESTART_LENGTH_RATIO = 1 / 3;

/** Removes what formatting changes: case and punctuation. */
export function normalizeUtterance(text) {
  return text
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

const listBigrams = (text) =>
  text.split('').map((character, index) => (text[index - 1] ?? ' ') + character);

/** Whether `nextText` has more than half of the character pairs of `previousText`. */
function isSimilarText(previousText, nextText) {
  const nextBigrams = new Set(listBigrams(nextText));
  const sharedBigrams = listBigrams(previousText).filter((bigram) => nextBigrams.has(bigram));
  return sharedBigrams.length > previousText.length / 2;
}

/** Whether the result `text`, received `delayMs` after `partialText`, is not a revision of it. */
export function isNewUtterance(partialText, text, { isFinal, delayMs }) {
  const [previousText, nextText] = [partialText, text].map(normalizeUtterance);
  if (nextText.startsWith(previousText)) {
    return false;
  }
  const isMuchShorter = nextText.length <= previousText.length * MAX_RESTART_LENGTH_RATIO;
  // A pause precedes every final result, so it is evidence only for a partial one.
  if (!isFinal && delayMs >= MIN_PAUSE_MS) {
    const isFirstWord = previousText.includes(' ') && !nextText.includes(' ');
    const isFragment = isMuchShorter || isFirstWord || previousText.includes(nextText);
    return isFragment || !isSimilarText(previousText, nextText);
  }
  // Digits replace a spoken number that is several times their length.
  const isFormattedNumber = /\d/.test(nextText);
  const isPhrase = previousText.split(' ').length >= MIN_PHRASE_WORD_COUNT;
  return isPhrase && isMuchShorter && !isFormattedNumber;
}
