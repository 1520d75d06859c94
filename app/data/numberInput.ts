import memoize from 'lodash-es/memoize';

import { getCurrencyDecimals } from './currencies';
import { QUANTITY_DECIMALS } from './decimal';
import { PRICE_LIMIT, QUANTITY_LIMIT } from './limits';

export type NumberError =
  | { code: 'notANumber' | 'negativeNumber' | 'wholeNumberRequired' }
  | { code: 'tooManyDecimals' | 'numberTooLarge'; limit: number }
  /** The two readings, each spelled so that it parses unambiguously. */
  | { code: 'ambiguousNumber'; asInteger: string; asDecimal: string };

export type NumberResult =
  | { value: number; error?: undefined }
  | { value?: undefined; error: NumberError };

const PLAIN_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** One separator before exactly three digits: either grouping or decimals. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** Captures the grouped integer, its separator, and decimals after a different separator. */
const GROUPED_NUMBER =
  /^([1-9]\d{0,2}([., '’])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

export const getDecimalSeparator: (locale: string) => '.' | ',' = memoize(
  (locale: string) =>
    new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.',
);

const getGroupSeparator = memoize((locale: string) =>
  new Intl.NumberFormat(locale).format(10_000).charAt(2),
);

/** Converts full-width and Arabic-Indic digits and separators to ASCII. */
export function normalizeDigits(text: string): string {
  return text
    .replace(/[０-９．，－]/g, character => character.normalize('NFKC'))
    .replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/[٬\s]/g, ' ');
}

function isAmbiguousQuantity(digits: string, locale: string): boolean {
  return (
    AMBIGUOUS_NUMBER.test(digits) &&
    !digits.includes(getDecimalSeparator(locale))
  );
}

/** Returns the integer and fraction digits. A lone separator is decimal. */
function splitNumber(digits: string): string[] | undefined {
  if (PLAIN_NUMBER.test(digits)) return digits.split(/[.,]/);

  const [, integer, , fraction = ''] = GROUPED_NUMBER.exec(digits) ?? [];
  return integer ? [integer.replace(/\D/g, ''), fraction] : undefined;
}

function parseDigits(
  digits: string,
  maxDecimals: number,
  limit: number,
): NumberResult {
  if (/^[-−] ?[\d.,]/.test(digits))
    return { error: { code: 'negativeNumber' } };

  const parts = splitNumber(digits);
  if (!parts) return { error: { code: 'notANumber' } };

  const [integer, fraction = ''] = parts;
  const hasExcessDecimals = /[1-9]/.test(fraction.slice(maxDecimals));
  if (hasExcessDecimals) {
    return maxDecimals === 0
      ? { error: { code: 'wholeNumberRequired' } }
      : { error: { code: 'tooManyDecimals', limit: maxDecimals } };
  }

  const value = Number(`0${integer}.${fraction}`);
  return value < limit
    ? { value }
    : { error: { code: 'numberTooLarge', limit } };
}

export function parsePrice(
  text: string,
  locale: string,
  currency: string,
): NumberResult {
  const digits = normalizeDigits(text).trim();
  const isGrouped =
    AMBIGUOUS_NUMBER.test(digits) && digits.includes(getGroupSeparator(locale));
  const ungroupedDigits = isGrouped ? digits.replace(/\D/, '') : digits;
  return parseDigits(
    ungroupedDigits,
    getCurrencyDecimals(currency),
    PRICE_LIMIT,
  );
}

/** Accepts 0. */
export function parseQuantity(text: string, locale: string): NumberResult {
  const digits = normalizeDigits(text).trim();
  if (isAmbiguousQuantity(digits, locale)) {
    return {
      error: {
        code: 'ambiguousNumber',
        asInteger: digits.replace(/\D/, ''),
        asDecimal: digits.replace(/\D/, getDecimalSeparator(locale)),
      },
    };
  }
  return parseDigits(digits, QUANTITY_DECIMALS, QUANTITY_LIMIT);
}
