// Widths are in em. Each is an upper bound for the fonts that the templates get: Noto Serif and Roboto
// on Android, and Times and Helvetica on iOS, where WebKit prints 7% larger.
const CHARACTER_WIDTHS = [
  [/[ .,:;'|!ijl]/, 0.33],
  [/[ftI()/-]/, 0.4],
  [/[mwMW@%]/, 1.05],
  [/[A-Z]/, 0.8],
  [/[hnu]/, 0.65],
  [/[^]/, 0.61],
];
const ASCII_WIDTHS = Array.from(
  { length: 128 },
  (_, code) => CHARACTER_WIDTHS.find(([pattern]) => pattern.test(String.fromCharCode(code)))[1],
);
const OTHER_LETTER_WIDTH = 0.7;
const IDEOGRAPH_WIDTH = 1.1;
const FIRST_IDEOGRAPH_CODE = 0x2e80;

// A line can break after a hyphen and between ideographs.
const WORD_PATTERN = /[^\s\u2e80-\uffff-]+-?/g;
// A longer sequence, such as a URL, is not an ordinary word and wraps anywhere.
const MAX_WORD_LENGTH = 30;
const LONG_SEQUENCE_WIDTH = 10;

export function estimateTextWidth(text) {
  let width = 0;
  for (let index = 0; index < text.length; index += 1) {
    const code = text.charCodeAt(index);
    width +=
      ASCII_WIDTHS[code] ?? (code < FIRST_IDEOGRAPH_CODE ? OTHER_LETTER_WIDTH : IDEOGRAPH_WIDTH);
  }
  return width;
}

/** Returns the width below which a word or number of `text` would be split. */
export function estimateWordWidth(text) {
  return (text.match(WORD_PATTERN) ?? []).reduce(
    (maxWidth, word) =>
      Math.max(
        maxWidth,
        word.length > MAX_WORD_LENGTH ? LONG_SEQUENCE_WIDTH : estimateTextWidth(word),
      ),
    0,
  );
}
