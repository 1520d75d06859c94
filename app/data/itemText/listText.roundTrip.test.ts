import fc from 'fast-check';

import { LANGUAGES } from '@app/data/languages';
import { UNITS } from '@app/data/units';

import { cleanText } from './cleanText';
import { formatListText, parseListText } from './listText';

const textArbitrary = fc
  .string({
    unit: fc.oneof(
      fc.constantFrom(...'12 .,-*#:()~☐☑✓↳', '[x]', ' — ', '2 kg', 'TRUE'),
      fc.string({ unit: 'grapheme', maxLength: 2 }),
    ),
  })
  .map(cleanText)
  .filter(text => text !== '');

const itemArbitrary = fc.record({
  name: textArbitrary,
  quantity: fc
    .oneof(
      fc.integer({ min: 1, max: 9999 }),
      fc.integer({ min: 1, max: 999_999_999 }),
    )
    .map(thousandths => thousandths / 1000),
  unit: fc.constantFrom(...UNITS),
  note: fc
    .array(textArbitrary, { maxLength: 3 })
    .map(lines => lines.join('\n') || undefined),
  checked: fc.boolean(),
});

describe('formatListText', () => {
  it('writes a heading, then a line per item with localized amounts', () => {
    const text = formatListText(
      'Wochenende',
      [
        { name: 'Saft', quantity: 1.5, unit: 'l', note: 'Bio', checked: false },
        { name: 'Butter', quantity: 2, unit: 'pack', checked: false },
        { name: 'Tee', quantity: 1, unit: 'pack', checked: true },
      ],
      'de',
    );

    expect(text.split('\n')).toEqual([
      'Wochenende:',
      '',
      '☐ Saft — 1,5 l',
      '    ↳ Bio',
      '☐ Butter — 2 Packungen',
      '☑ Tee — 1 Packung',
    ]);
  });

  it.each([
    '7up',
    '2% milk',
    '100 Grand',
    'Tea: green',
    '2 kg potatoes',
    'Beans (dried)',
    'Cola — 2 l',
    '[x] 1. Hilfe',
  ])('round-trips the name "%s" between languages', name => {
    const item = { name, quantity: 1, unit: 'pcs' } as const;

    const text = formatListText('List', [{ ...item, checked: false }], 'uk');

    expect(parseListText(text, 'en', () => false)).toEqual([
      { ...item, isChecked: false },
    ]);
  });

  it('round-trips arbitrary items between any two languages', () => {
    fc.assert(
      fc.property(
        textArbitrary,
        fc.array(itemArbitrary),
        fc.constantFrom(...LANGUAGES, 'de-CH'),
        fc.constantFrom(...LANGUAGES, 'de-CH'),
        (listName, items, writerLanguage, readerLanguage) => {
          const text = formatListText(listName, items, writerLanguage);

          expect(parseListText(text, readerLanguage, () => false)).toEqual(
            items.map(({ checked, ...item }) => ({
              ...item,
              isChecked: checked,
            })),
          );
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});
