import { LANGUAGES } from '@app/data/languages';
import { UNITS } from '@app/data/units';

import { getUnitWordAmount, parseUnitWord } from './unitWords';
import unitWords from './words/units.json';

describe('parseUnitWord', () => {
  it.each(UNITS)('reads the unit id %s', unit => {
    expect(parseUnitWord(unit)).toBe(unit);
  });

  it.each([
    [' KG ', 'kg'],
    ['Stk.', 'pcs'],
    ['szt', 'pcs'],
    ['Fl. Oz.', 'floz'],
    ['ｍｌ', 'ml'],
  ])('ignores case, width, spaces and periods in "%s"', (word, expected) => {
    expect(parseUnitWord(word)).toBe(expected);
  });

  it.each(['', 'milk', 'dozen', 'constructor'])(
    'returns undefined for "%s"',
    word => {
      expect(parseUnitWord(word)).toBeUndefined();
    },
  );
});

describe.each(LANGUAGES)('the unit words of %s', language => {
  it('name the same unit in every language', () => {
    const conflictingWords = UNITS.flatMap(unit => {
      const { one, other, aliases } = unitWords[language].units[unit];
      return [one, other, ...aliases].filter(
        word => parseUnitWord(word) !== unit,
      );
    });

    expect(conflictingWords).toEqual([]);
  });

  it('define multiples of known units only', () => {
    const unknownWords = unitWords[language].multiples
      .flatMap(multiple => multiple.words)
      .filter(word => !getUnitWordAmount(word, language));

    expect(unknownWords).toEqual([]);
  });
});
