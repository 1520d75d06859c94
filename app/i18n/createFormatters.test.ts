import { parsePrice } from '@app/data/numberInput';

import { createFormatters } from './createFormatters';
import { createI18n } from './createI18n';

function getFormatters(locale = 'en-US', currency = 'USD') {
  return createFormatters(
    createI18n(locale.slice(0, 2), locale).t,
    locale,
    currency,
  );
}

it.each([
  ['en-US', 'USD', 1299, '$1,299.00'],
  ['de-DE', 'EUR', 1299, '1.299,00\u00A0€'],
  ['en-US', 'JPY', 594, '¥594'],
  ['en-US', 'KWD', 1.5, 'KWD\u00A01.50'],
])(
  'formats money in %s with the decimals of %s',
  (locale, currency, value, expected) => {
    expect(getFormatters(locale, currency).formatMoney(value)).toBe(expected);
  },
);

it.each([
  [1, 'pcs', '1 pc'],
  [2, 'pack', '2 packs'],
  [1.5, 'l', '1.5 L'],
  [0.125, 'kg', '0.125 kg'],
])('formats %d %s as "%s"', (quantity, unit, expected) => {
  expect(getFormatters().formatAmount({ quantity, unit })).toBe(expected);
});

it('names the unit of a price', () => {
  expect(getFormatters().formatPrice({ unitPrice: 8.99, unit: 'kg' })).toBe(
    '$8.99/kg',
  );
});

it('writes a German price field that parses back unchanged', () => {
  const text = getFormatters('de-DE', 'EUR').formatPriceInput(1.19);

  expect([text, parsePrice(text, 'de-DE', 'EUR').value]).toEqual([
    '1,19',
    1.19,
  ]);
});

it.each([
  ['2027-03-03', 'Mar 3'],
  ['2026-03-03', 'Mar 3, 2026'],
])('formats %s as "%s" in 2027', (date, expected) => {
  expect(getFormatters().formatRecentDate(date, '2027-03-15')).toBe(expected);
});
