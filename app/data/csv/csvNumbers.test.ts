import {
  detectDecimalSeparator,
  parseCsvPrice,
  parseCsvQuantity,
} from './csvNumbers';

it.each([
  ['1.5', '.'],
  ['1,99 €', ','],
  ['0,250', ','],
  ['$1,299.00', '.'],
  ['1.299,00', ','],
  ['1 299,00', ','],
  ['1,299', undefined],
  ['1.299.000', undefined],
  ['Fr. 12', undefined],
])('detects the decimal separator of %j as %j', (cell, expected) => {
  expect(detectDecimalSeparator(cell)).toBe(expected);
});

it.each([
  ['$1.99', '.', 1.99],
  ['R$ 1,99', ',', 1.99],
  ['1,99 zł', ',', 1.99],
  ['1,99 грн.', ',', 1.99],
  ['EUR 1.99', '.', 1.99],
  ['2,- €', ',', 2],
  ['1,299', '.', 1299],
  ['1.299', ',', 1299],
  ['1,99', undefined, 1.99],
])('reads the price %j with separator %j as %d', (cell, separator, value) => {
  expect(parseCsvPrice(cell, separator, 'EUR')).toEqual({ value });
});

it.each([
  ['1,299', undefined, 'ambiguousNumber'],
  ['1.299', '.', 'tooManyDecimals'],
  ['-$1.99', '.', 'negativeNumber'],
  ['1€99', ',', 'notANumber'],
  ['99¢', '.', 'notANumber'],
])('rejects the price %j with separator %j as %s', (cell, separator, code) => {
  expect(parseCsvPrice(cell, separator, 'EUR').error.code).toBe(code);
});

it('reads a lone separator as grouping in a currency without decimals', () => {
  expect(parseCsvPrice('1,299円', undefined, 'JPY')).toEqual({ value: 1299 });
});

it.each([
  ['.', 1250],
  [',', 1.25],
])('reads the quantity 1,250 with separator %j as %d', (separator, value) => {
  expect(parseCsvQuantity('1,250', separator)).toEqual({ value });
});

it.each(['1,250', '1.250'])(
  'reports the quantity %j as ambiguous without a separator',
  cell => {
    expect(parseCsvQuantity(cell, undefined).error.code).toBe(
      'ambiguousNumber',
    );
  },
);
