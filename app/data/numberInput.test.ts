import fc from 'fast-check';

import { LANGUAGES } from './languages';
import { parsePrice, parseQuantity } from './numberInput';

const numberLikeText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(..."0159.,' -e２٣") }),
);

describe('parseQuantity', () => {
  it.each(LANGUAGES)('accepts both decimal separators in %s', locale => {
    expect(parseQuantity('1,5', locale)).toEqual({ value: 1.5 });
    expect(parseQuantity('1.5', locale)).toEqual({ value: 1.5 });
  });

  it.each([' 1.5 ', '\u00a01.5\u3000'])('ignores spaces around "%s"', text => {
    expect(parseQuantity(text, 'en')).toEqual({ value: 1.5 });
  });

  it.each(['１．５', '١٫٥', '۱٫۵'])('reads the non-ASCII digits %s', text => {
    expect(parseQuantity(text, 'en')).toEqual({ value: 1.5 });
  });

  it.each([
    ['1,250', 'en', '1.250'],
    ['1.250', 'de', '1,250'],
  ])('reports both readings of %s in %s', (text, locale, asDecimal) => {
    expect(parseQuantity(text, locale)).toEqual({
      error: { code: 'ambiguousNumber', asInteger: '1250', asDecimal },
    });
  });

  it.each([
    ['1.250', 'en'],
    ['1,250', 'de'],
    ['1.250', 'de-CH'],
  ])('reads %s as a decimal in %s', (text, locale) => {
    expect(parseQuantity(text, locale)).toEqual({ value: 1.25 });
  });

  it.each(['en', 'de'])('reads 0.250 as a decimal in %s', locale => {
    expect(parseQuantity('0.250', locale)).toEqual({ value: 0.25 });
  });

  it.each([
    ['0', 0],
    ['999999.999', 999_999.999],
  ])('accepts the boundary value %s', (text, value) => {
    expect(parseQuantity(text, 'en')).toEqual({ value });
  });

  it.each([
    ['', { code: 'notANumber' }],
    ['abc', { code: 'notANumber' }],
    ['1e3', { code: 'notANumber' }],
    ['1.2.3', { code: 'notANumber' }],
    ['-1', { code: 'negativeNumber' }],
    ['0.0001', { code: 'tooManyDecimals', limit: 3 }],
    ['1000000', { code: 'numberTooLarge', limit: 1_000_000 }],
  ])('rejects "%s"', (text, error) => {
    expect(parseQuantity(text, 'en')).toEqual({ error });
  });

  it('returns an error or a value in range for arbitrary text', () => {
    fc.assert(
      fc.property(
        numberLikeText,
        fc.constantFrom(...LANGUAGES),
        (text, locale) => {
          const { value, error } = parseQuantity(text, locale);

          return error !== undefined || (value >= 0 && value < 1_000_000);
        },
      ),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('parsePrice', () => {
  it.each(['1,19', '1.19'])('reads %s as 1.19 in German', text => {
    expect(parsePrice(text, 'de', 'EUR')).toEqual({ value: 1.19 });
  });

  it.each([
    ['1,299.00', 'en'],
    ['1.299,00', 'en'],
    ['1,299.00', 'de'],
    ['1.299,00', 'de'],
    ['1,299', 'en'],
    ['1.299', 'de'],
    ['1\u202f299,00', 'fr'],
    ['1’299.00', 'de-CH'],
  ])('reads the grouped thousands of %s in %s', (text, locale) => {
    expect(parsePrice(text, locale, 'EUR')).toEqual({ value: 1299 });
  });

  it('accepts 0', () => {
    expect(parsePrice('0', 'en', 'USD')).toEqual({ value: 0 });
  });

  it.each([
    ['1.299', { code: 'tooManyDecimals', limit: 2 }],
    ['abc', { code: 'notANumber' }],
    ['-1', { code: 'negativeNumber' }],
    ['1000000000', { code: 'numberTooLarge', limit: 1_000_000_000 }],
  ])('rejects "%s" in English', (text, error) => {
    expect(parsePrice(text, 'en', 'USD')).toEqual({ error });
  });

  it('does not group by a point where the locale groups by spaces', () => {
    expect(parsePrice('1.299', 'fr', 'EUR').error?.code).toBe(
      'tooManyDecimals',
    );
  });

  it('rejects decimals in a currency that has none', () => {
    expect(parsePrice('198.5', 'ja', 'JPY')).toEqual({
      error: { code: 'wholeNumberRequired' },
    });
  });

  it('returns an error or a value in range for arbitrary text', () => {
    fc.assert(
      fc.property(
        numberLikeText,
        fc.constantFrom(...LANGUAGES),
        (text, locale) => {
          const { value, error } = parsePrice(text, locale, 'USD');

          return error !== undefined || (value >= 0 && value < 1_000_000_000);
        },
      ),
      { seed: 1, numRuns: 2000 },
    );
  });
});
