import * as fc from 'fast-check';

import { formatQuantityInput, parseQuantityInput } from './quantity';

test.each([
  ['', null],
  ['  ', null],
  ['0', 0],
  ['12', 12],
  ['1,5', 1.5],
  ['1.5', 1.5],
  [',5', 0.5],
  ['3.', 3],
  ['0.125', 0.125],
  ['1234.567', 1234.567],
  ['1 000', 1000],
  ['1\u00a0000', 1000],
  ['1.000.000', 1000000],
  ['1.000,5', 1000.5],
  ['1,000.5', 1000.5],
  ['１２', 12],
])('parseQuantityInput reads %j as %p', (text, quantity) => {
  expect(parseQuantityInput(text)).toEqual({ quantity });
});

test.each([
  ['-1', 'quantityNegative'],
  ['−2,5', 'quantityNegative'],
  ['1.000', 'quantityAmbiguous'],
  ['1,000', 'quantityAmbiguous'],
  ['three', 'quantityInvalid'],
  ['1.2.3', 'quantityInvalid'],
  ['1e5', 'quantityInvalid'],
  ['.', 'quantityInvalid'],
  ['1234567890123456', 'quantityTooLong'],
  ['0.0000001', 'quantityTooLong'],
])('parseQuantityInput refuses %j as %s', (text, code) => {
  expect(parseQuantityInput(text).validationError.code).toBe(code);
});

test('an ambiguous quantity is answered with an accepted spelling of each meaning', () => {
  const { integerText, decimalText } = parseQuantityInput('1,125').validationError.details;

  expect(parseQuantityInput(integerText)).toEqual({ quantity: 1125 });
  expect(parseQuantityInput(decimalText)).toEqual({ quantity: 1.125 });
});

test('a stored quantity survives editing with either decimal separator', () => {
  fc.assert(
    fc.property(
      fc.nat(1e7),
      fc.nat(6),
      fc.constantFrom('.', ','),
      (digits, exponent, separator) => {
        const quantity = Number(`${digits}e-${exponent}`);
        expect(parseQuantityInput(formatQuantityInput(quantity, separator))).toEqual({ quantity });
      },
    ),
    { seed: 2, numRuns: 1000 },
  );
});
