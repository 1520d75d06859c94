import { LANGUAGES } from '@app/data/languages';

import { getCommonCatalogProducts, searchCatalog } from './catalog';

describe('searchCatalog', () => {
  it('returns the category, picture and unit of an entry', () => {
    expect(searchCatalog('bananas', 'en')).toEqual([
      {
        id: 'bananas',
        name: 'Bananas',
        category: 'produce',
        imageId: 'banana',
        defaultUnit: 'kg',
      },
    ]);
  });

  it.each([
    ['mi', 'Milk'],
    ['br', 'Bread'],
    ['eg', 'Eggs'],
    ['ba', 'Bananas'],
    ['bu', 'Butter'],
    ['ch', 'Cheese'],
    ['ap', 'Apples'],
    ['to', 'Tomatoes'],
    ['po', 'Potatoes'],
    ['on', 'Onions'],
    ['chi', 'Chicken'],
    ['yo', 'Yogurt'],
    ['co', 'Coffee'],
    ['ri', 'Rice'],
    ['pa', 'Pasta'],
    ['ca', 'Carrots'],
    ['toi', 'Toilet paper'],
    ['su', 'Sugar'],
    ['fl', 'Flour'],
    ['sha', 'Shampoo'],
  ])('ranks "%s" so that %s is in the first three results', (query, name) => {
    const firstResults = searchCatalog(query, 'en').slice(0, 3);

    expect(firstResults.map(product => product.name)).toContain(name);
  });

  it.each(LANGUAGES)(
    'ranks each common product in the first three results after three letters in %s',
    language => {
      const lowRankedProducts = getCommonCatalogProducts(language).filter(
        ({ id, name }) => {
          const firstResults = searchCatalog(name.slice(0, 3), language).slice(
            0,
            3,
          );
          return !firstResults.some(product => product.id === id);
        },
      );

      expect(lowRankedProducts).toEqual([]);
    },
  );

  it('ranks an exact name before a more common prefix match', () => {
    const [first, second] = searchCatalog('gin', 'en');

    expect([first?.name, second?.name]).toEqual(['Gin', 'Ginger']);
  });

  it('ranks a name prefix before a word prefix before a substring', () => {
    const names = searchCatalog('ham', 'en').map(product => product.name);
    const expectedNames = ['Hamburgers', 'Parma ham', 'Shampoo'];

    expect(names.filter(name => expectedNames.includes(name))).toEqual(
      expectedNames,
    );
  });

  it('names a result after the synonym when only the synonym matches', () => {
    expect(searchCatalog('courg', 'en')).toMatchObject([
      { id: 'zucchini', name: 'Courgettes' },
    ]);
  });

  it('returns an entry once when several of its names match', () => {
    expect(searchCatalog('mayo', 'en')).toMatchObject([{ name: 'Mayonnaise' }]);
  });

  it.each([
    ['strawberry', 'en', 'Strawberries'],
    ['cucumbers', 'en', 'Cucumber'],
    ['Gurken', 'de', 'Gurke'],
    ['ogórek', 'pl', 'Ogórki'],
    ['limões', 'pt', 'Limão'],
    ['огірок', 'uk', 'Огірки'],
  ] as const)(
    'matches the inflected form "%s" in %s',
    (query, language, name) => {
      expect(searchCatalog(query, language)[0]?.name).toBe(name);
    },
  );

  it.each([
    ['  OAT   milk ', 'en', 'Oat milk'],
    ['oeuf', 'fr', 'Œufs'],
    ['maslo', 'pl', 'Masło'],
    ['weissbrot', 'de', 'Weißbrot'],
    ['ばなな', 'ja', 'バナナ'],
  ] as const)('normalizes the query "%s" in %s', (query, language, name) => {
    expect(searchCatalog(query, language)[0]?.name).toBe(name);
  });

  it.each(['', '   ', 'xyzzy', '?!'])('returns nothing for "%s"', query => {
    expect(searchCatalog(query, 'en')).toEqual([]);
  });

  it('returns at most 50 results', () => {
    expect(searchCatalog('e', 'en')).toHaveLength(50);
  });
});

describe('getCommonCatalogProducts', () => {
  it.each(LANGUAGES)('returns 24 products in %s', language => {
    expect(getCommonCatalogProducts(language)).toHaveLength(24);
  });

  it.each([
    ['en', ['Milk', 'Bread', 'Eggs']],
    ['pt', ['Arroz', 'Feijão', 'Leite']],
  ] as const)('starts with the staples of the %s market', (language, names) => {
    const firstProducts = getCommonCatalogProducts(language).slice(0, 3);

    expect(firstProducts.map(product => product.name)).toEqual(names);
  });
});
