import { getCurrencyDecimals } from '@app/data/currencies';
import {
  normalizeDigits,
  type NumberResult,
  parsePrice,
  parseQuantity,
} from '@app/data/numberInput';

export type DecimalSeparator = '.' | ',';

/** The number parsers take a locale only for its decimal separator. */
const LOCALE_BY_SEPARATOR = { '.': 'en', ',': 'de' } as const;

const CURRENCY_WORDS =
  'ARS AUD BRL CAD CHF CLP CNY COP CZK DKK GBP HKD HUF INR JPY KRW MXN NOK NZD PLN RON SEK SGD TRY UAH USD ZAR euros euro EUR Fr Ft Kč kr lei zł грн 円 元';
const CURRENCY_PATTERN = new RegExp(
  `[a-z]{0,2}[$＄]|[£¥￥฿\u20a0-\u20bf]|(${CURRENCY_WORDS.replace(/ /g, '|')})\\.?`,
  'gi',
);

/** The dash of a whole price, as in "2,-". */
const ZERO_CENTS_PATTERN = /[.,][-–]{1,2}$/;

export function removeCurrency(text: string): string {
  // The space keeps "1€99" from becoming 199.
  return text.replace(CURRENCY_PATTERN, ' ').trim();
}

/** The error for a number such as "1,250", whose separator may group thousands. */
function findAmbiguity(text: string) {
  const otherLocale = LOCALE_BY_SEPARATOR[/[,，]/.test(text) ? '.' : ','];
  const { error } = parseQuantity(text, otherLocale);
  return error?.code === 'ambiguousNumber' ? error : undefined;
}

/** The decimal separator that `cell` proves its file to use, if any. */
export function detectDecimalSeparator(
  cell: string,
): DecimalSeparator | undefined {
  const [digits = ''] = /\d[\d.,]*\d/.exec(normalizeDigits(cell)) ?? [];
  const separators = digits.replace(/\d/g, '');
  if (separators === '' || findAmbiguity(digits)) return undefined;

  if (/^,*\.$/.test(separators)) return '.';
  return /^\.*,$/.test(separators) ? ',' : undefined;
}

/** `decimalSeparator` is `undefined` if the file proves none, or both. */
export function parseCsvQuantity(
  text: string,
  decimalSeparator: DecimalSeparator | undefined,
): NumberResult {
  const ambiguity = findAmbiguity(text);
  if (ambiguity && !decimalSeparator) return { error: ambiguity };

  const locale = LOCALE_BY_SEPARATOR[decimalSeparator ?? '.'];
  const result = parseQuantity(text, locale);
  return result.error?.code === 'ambiguousNumber'
    ? parseQuantity(result.error.asInteger, locale)
    : result;
}

/** `decimalSeparator` is `undefined` if the file proves none, or both. */
export function parseCsvPrice(
  cell: string,
  decimalSeparator: DecimalSeparator | undefined,
  currency: string,
): NumberResult {
  const text = removeCurrency(cell).replace(ZERO_CENTS_PATTERN, '');
  const locale = LOCALE_BY_SEPARATOR[decimalSeparator ?? '.'];
  const ambiguity = decimalSeparator ? undefined : findAmbiguity(text);
  if (!ambiguity) return parsePrice(text, locale, currency);

  return getCurrencyDecimals(currency) === 0
    ? parsePrice(ambiguity.asInteger, locale, currency)
    : { error: ambiguity };
}
