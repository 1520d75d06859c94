import { getNameKey, getSearchKey, sortByName, truncateText } from './text';

describe('getNameKey', () => {
  it.each(['oat milk', 'Oat  Milk', ' OAT\u00a0MILK ', 'ｏａｔ\u3000ｍｉｌｋ'])(
    'ignores case, width and extra spaces in "%s"',
    name => {
      expect(getNameKey(name)).toBe('oat milk');
    },
  );

  it('keeps accents', () => {
    expect(getNameKey('Pâté')).toBe('pâté');
  });
});

describe('getSearchKey', () => {
  it.each([
    ['creme', 'Crème'],
    ['creme', 'Cre\u0300me'],
    ['maslo', 'Masło'],
    ['weiss', 'Weißbrot'],
    ['oeuf', 'Œufs'],
    ['牛乳', '低脂肪牛乳'],
    ['ばなな', 'バナナ'],
    ["м'ясо", 'М’ясо'],
  ])('lets the query %s match %s', (query, name) => {
    expect(getSearchKey(name)).toContain(getSearchKey(query));
  });
});

describe('sortByName', () => {
  it.each([
    [
      'en',
      ['Zucchini', 'Éclair', 'Apricot'],
      ['Apricot', 'Éclair', 'Zucchini'],
    ],
    ['pl', ['Masło', 'Łosoś', 'Lubczyk'], ['Lubczyk', 'Łosoś', 'Masło']],
    ['uk', ['Яйця', 'Імбир', 'Буряк'], ['Буряк', 'Імбир', 'Яйця']],
  ])('sorts by the collation of %s', (locale, names, expected) => {
    const items = names.map(name => ({ name }));

    expect(sortByName(items, locale).map(item => item.name)).toEqual(expected);
  });

  it('does not mutate its input', () => {
    const items = [{ name: 'Tea' }, { name: 'Milk' }];

    sortByName(items, 'en');

    expect(items).toEqual([{ name: 'Tea' }, { name: 'Milk' }]);
  });
});

describe('truncateText', () => {
  it.each([
    [8, 'Oat milk'],
    [5, 'Oat m'],
    [4, 'Oat'],
  ])('cuts to maxLength %d without a trailing space', (maxLength, expected) => {
    expect(truncateText('Oat milk', maxLength)).toBe(expected);
  });

  it('does not split a surrogate pair', () => {
    expect(truncateText('Milk🥛', 5)).toBe('Milk');
  });
});
