import { normalizeDigits } from '../utils/text';

// Either a thousands separator or a decimal mark, depending on the writer's locale.
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_PATTERN = /^[1-9]\d{0,2}([., ])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;
// At most 15 digits, which a double represents exactly and prints without an exponent.
const MAX_DIGIT_COUNT = 15;
const MAX_DECIMAL_COUNT = 6;

const createFailure = (code, details) => ({ quantity: null, validationError: { code, details } });

/** Parses the Quantity field. Empty text gives a null `quantity`, which differs from zero. */
export function parseQuantityInput(input) {
  const text = normalizeDigits(input).trim();
  if (text === '') {
    return { quantity: null };
  }
  if (/^[-−–]\s*[\d.,]/.test(text)) {
    return createFailure('quantityNegative');
  }
  if (AMBIGUOUS_PATTERN.test(text)) {
    return createFailure('quantityAmbiguous', {
      text,
      integerText: text.replace(/[.,]/, ''),
      decimalText: formatQuantityInput(Number(text.replace(',', '.')), text.at(-4)),
    });
  }
  const groupSeparator = GROUPED_PATTERN.exec(text)?.[1];
  const ungroupedText = groupSeparator ? text.split(groupSeparator).join('') : text;
  const match = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/.exec(ungroupedText);
  if (!match) {
    return createFailure('quantityInvalid');
  }
  const [, integerDigits, decimalDigits = ''] = match;
  if (
    decimalDigits.length > MAX_DECIMAL_COUNT ||
    integerDigits.length + decimalDigits.length > MAX_DIGIT_COUNT
  ) {
    return createFailure('quantityTooLong');
  }
  return { quantity: Number(`${integerDigits}.${decimalDigits}`) };
}

/** Returns text that `parseQuantityInput` reads back as `quantity`. */
export function formatQuantityInput(quantity, decimalSeparator) {
  const text = quantity === null ? '' : String(quantity).replace('.', decimalSeparator);
  return AMBIGUOUS_PATTERN.test(text) ? `${text}0` : text;
}
