import fc from 'fast-check';

import { LANGUAGES } from '@app/data/languages';

import { parseItemText } from './parseItemText';

describe('parseItemText', () => {
  it.each([
    ['en', '2 kg potatoes', 'potatoes', 2, 'kg'],
    ['en', '500g flour', 'flour', 500, 'g'],
    ['en', '2 packs of butter', 'butter', 2, 'pack'],
    ['en', '2 cans of tomatoes', 'tomatoes', 2, 'pack'],
    ['en', '1.5 LBS. ground beef', 'ground beef', 1.5, 'lb'],
    ['en', '8oz cheddar', 'cheddar', 8, 'oz'],
    ['en', '1 gallon 2% milk', '2% milk', 1, 'gal'],
    ['en', '12 fl. oz. cream', 'cream', 12, 'floz'],
    ['en', '.5 l oil', 'oil', 0.5, 'l'],
    ['en', '1,5 l Saft', 'Saft', 1.5, 'l'],
    ['de', '1,5 l Saft', 'Saft', 1.5, 'l'],
    ['de', '2 Packungen Butter', 'Butter', 2, 'pack'],
    ['de', '1,250 kg Mehl', 'Mehl', 1.25, 'kg'],
    ['de-CH', '1.250 kg Mehl', 'Mehl', 1.25, 'kg'],
    ['de-CH', '1’500 Gramm Mehl', 'Mehl', 1500, 'g'],
    ['es', '2 litros de leche', 'leche', 2, 'l'],
    ['fr', '500 g de farine', 'farine', 500, 'g'],
    ['fr', '1 000 g de farine', 'farine', 1000, 'g'],
    ['fr', '1 250 g de farine', 'farine', 1250, 'g'],
    ['fr', '250 ml d’huile', 'huile', 250, 'ml'],
    ['fr', '2 paquets dentifrice', 'dentifrice', 2, 'pack'],
    ['it', '2 chili di patate', 'patate', 2, 'kg'],
    ['nl', '2 pakken melk', 'melk', 2, 'pack'],
    ['pl', '3 puszki kukurydzy', 'kukurydzy', 3, 'pack'],
    ['pt-BR', '5 quilos de arroz', 'arroz', 5, 'kg'],
    ['uk', '2 КГ картоплі', 'картоплі', 2, 'kg'],
    ['ja', '300gの豚肉', '豚肉', 300, 'g'],
    ['sv-SE', '2 kg potatis', 'potatis', 2, 'kg'],
  ])(
    'reads an amount before the name in %s: %s',
    (language, text, name, quantity, unit) => {
      expect(parseItemText(text, language)).toEqual({ name, quantity, unit });
    },
  );

  it.each([
    ['en', 'flour 500g', 'flour', 500, 'g'],
    ['en', 'flour, 500 g', 'flour', 500, 'g'],
    ['en', 'flour - 500 g', 'flour', 500, 'g'],
    ['en', 'flour (500 g)', 'flour', 500, 'g'],
    ['en', 'rice 1 1/2 kg', 'rice', 1.5, 'kg'],
    ['en', '7 Up 2 l', '7 Up', 2, 'l'],
    ['de', 'Mehl Type 405 500 g', 'Mehl Type 405', 500, 'g'],
    ['de', 'Milch 3,5% 2 l', 'Milch 3,5%', 2, 'l'],
    ['es', 'huevos: 6 uds', 'huevos', 6, 'pcs'],
    ['pl', 'mleko 2 szt.', 'mleko', 2, 'pcs'],
    ['uk', 'молоко — 2 л', 'молоко', 2, 'l'],
    ['ja', '豚肉 300g', '豚肉', 300, 'g'],
    ['ja', '卵2パック', '卵', 2, 'pack'],
    ['ja', '豚肉（国産）　３００ｇ', '豚肉（国産）', 300, 'g'],
    ['ja', 'キャベツ1/2玉', 'キャベツ', 0.5, 'pcs'],
  ])(
    'reads an amount after the name in %s: %s',
    (language, text, name, quantity, unit) => {
      expect(parseItemText(text, language)).toEqual({ name, quantity, unit });
    },
  );

  it.each([
    ['milk x2', 'milk', 2],
    ['milk × 2', 'milk', 2],
    ['milk 2x', 'milk', 2],
    ['milk (2)', 'milk', 2],
    ['milk: 2', 'milk', 2],
    ['3x eggs', 'eggs', 3],
    ['3 x eggs', 'eggs', 3],
    ['x3 eggs', 'eggs', 3],
    ['eggs 12', 'eggs', 12],
    ['6 rolls', 'rolls', 6],
    ['2 400 g cans', '400 g cans', 2],
    ['2 lemons', 'lemons', 2],
    ['6 XL eggs', 'XL eggs', 6],
    ['Twix 2', 'Twix', 2],
    ['2 7up', '7up', 2],
    ['2% milk x2', '2% milk', 2],
    ['2 chili peppers', 'chili peppers', 2],
    ['2 can openers', 'can openers', 2],
    ['2 cola 1.5 l', 'cola 1.5 l', 2],
    ['молоко х2', 'молоко', 2],
    ['牛乳×2', '牛乳', 2],
  ])('reads a count without a unit: %s', (text, name, quantity) => {
    expect(parseItemText(text, 'en')).toEqual({ name, quantity });
  });

  it.each([
    ['1 1/2 kg rice', 1.5],
    ['1-1/2 lb beef', 1.5],
    ['1½ kg rice', 1.5],
    ['1 ½ kg rice', 1.5],
    ['½ l cream', 0.5],
    ['1/3 kg rice', 0.333],
  ])('reads a fraction: %s', (text, expected) => {
    expect(parseItemText(text, 'en').quantity).toBe(expected);
  });

  it.each([
    ['en', 'a dozen eggs', 'eggs', 12, 'pcs'],
    ['en', 'half a kilo of rice', 'rice', 0.5, 'kg'],
    ['de', '1 Pfund Hack', 'Hack', 500, 'g'],
    ['es', 'media docena de huevos', 'huevos', 6, 'pcs'],
    ['fr', '20 cl de crème', 'crème', 200, 'ml'],
    ['it', '2 etti di prosciutto', 'prosciutto', 200, 'g'],
    ['nl', '2 ons kaas', 'kaas', 200, 'g'],
    ['pl', '20 dag szynki', 'szynki', 200, 'g'],
    ['uk', 'пів кіло сиру', 'сиру', 0.5, 'kg'],
  ])(
    'converts number words and multiples of a unit in %s: %s',
    (language, text, name, quantity, unit) => {
      expect(parseItemText(text, language)).toEqual({ name, quantity, unit });
    },
  );

  it.each([
    '2 x 500g pasta',
    '2x500 g pasta',
    'pasta 2 × 500g',
    'pasta 500g x2',
  ])('multiplies a count by a package size: %s', text => {
    expect(parseItemText(text, 'en')).toEqual({
      name: 'pasta',
      quantity: 1000,
      unit: 'g',
    });
  });

  it.each([
    ['en', '7up'],
    ['en', '7 Up'],
    ['en', 'vitamin B6'],
    ['en', '2% milk'],
    ['en', '100 Grand'],
    ['en', 'Omega 3'],
    ['en', 'diapers size 4'],
    ['en', 'Heinz 57'],
    ['en', 'WD-40'],
    ['en', '9V battery'],
    ['en', '2 in 1 shampoo'],
    ['en', '4x6 photo paper'],
    ['en', '00 flour'],
    ['en', '80/20 ground beef'],
    ['en', 'Rioja (2019)'],
    ['en', '6-pack beer'],
    ['en', '12 pack cola'],
    ['en', '2-3 apples'],
    ['en', '2 or 3 apples'],

    ['en', 'half and half'],
    ['de', '3,5 % Milch'],
    ['de', 'Windeln Gr. 4'],
    ['it', 'spaghetti n. 5'],
    ['ja', '一本満足バー'],
    ['ja', '6Pチーズ'],
  ])('keeps a name whole in %s: %s', (language, text) => {
    expect(parseItemText(text, language)).toEqual({ name: text });
  });

  it.each(['', '2', '2 kg', '1 1/2 kg', '2 x 500g'])(
    'reads no amount from text without a name: "%s"',
    text => {
      expect(parseItemText(text, 'en')).toEqual({ name: text });
    },
  );

  it('ignores invisible characters and extra spaces', () => {
    expect(parseItemText(' 2\u00a0kg\u200b  red  onions ', 'en')).toEqual({
      name: 'red onions',
      quantity: 2,
      unit: 'kg',
    });
  });

  it.each([
    ['en', '1,250 kg flour', '1.250'],
    ['de', 'flour 1.250 kg', '1,250'],
  ])('reports an ambiguous amount in %s: %s', (language, text, asDecimal) => {
    expect(parseItemText(text, language)).toEqual({
      name: 'flour',
      quantityError: { code: 'ambiguousNumber', asInteger: '1250', asDecimal },
    });
  });

  it.each([
    ['1000000 g flour', { code: 'numberTooLarge', limit: 1_000_000 }],
    ['2000 x 500g flour', { code: 'numberTooLarge', limit: 1_000_000 }],
    ['0.0001 kg flour', { code: 'tooManyDecimals', limit: 3 }],
    ['1/0 kg flour', { code: 'notANumber' }],
    ['1.2.3 kg flour', { code: 'notANumber' }],
  ])('reports an invalid amount: %s', (text, quantityError) => {
    expect(parseItemText(text, 'en')).toEqual({ name: 'flour', quantityError });
  });

  it.each([
    ['Cola 2L', { name: 'Cola 2L' }],
    ['Cola 2L x3', { name: 'Cola 2L', quantity: 3 }],
  ])('keeps the name of a saved product: %s', (text, expected) => {
    expect(parseItemText(text, 'en', name => name === 'Cola 2L')).toEqual(
      expected,
    );
  });

  it('returns a valid quantity or none for arbitrary text', () => {
    const token = fc.oneof(
      fc.constantFrom(...'019 .,/x½(-)%２卵', ' kg ', '999999', ' of '),
      fc.string({ unit: 'binary', maxLength: 2 }),
    );

    fc.assert(
      fc.property(
        fc.string({ unit: token }),
        fc.constantFrom(...LANGUAGES),
        (text, language) => {
          const { quantity = 1 } = parseItemText(text, language);

          expect(quantity).toBeGreaterThan(0);
          expect(quantity).toBeLessThan(1_000_000);
        },
      ),
      { seed: 1, numRuns: 3000 },
    );
  });
});
