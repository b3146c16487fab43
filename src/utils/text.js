// Arabic-Indic and Persian digits. The low four bits of each code point are its value.
const EASTERN_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;

export const isBlank = (text) => text.trim() === '';

export const countCharacters = (text) => Array.from(text).length;

/** SQLite's bindings end a string at its first NUL. */
export const removeNulCharacters = (text) => text.replaceAll('\0', '');

/** Converts full-width, Arabic-Indic and Persian digits and their separators to ASCII. */
export function normalizeDigits(text) {
  return text
    .normalize('NFKC')
    .replace(EASTERN_DIGIT_PATTERN, (digit) => digit.charCodeAt(0) & 0xf)
    .replaceAll('\u066b', '.');
}

/** Orders by code unit, which is chronological for ISO dates and times. */
export const compareText = (first, second) => Number(first > second) - Number(first < second);
