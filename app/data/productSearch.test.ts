import { buildProduct } from '@test/factories';

import { findMatchRange, searchProducts } from './productSearch';

describe('searchProducts', () => {
  it.each([
    ['creme', 'Crème'],
    ['maslo', 'Masło'],
    ['weiss', 'Weißbrot'],
    ['oeuf', 'Œufs'],
    ['牛乳', '低脂肪牛乳'],
  ])('ignores case and accents: %s finds %s', (query, name) => {
    const products = [buildProduct(), buildProduct({ name })];

    expect(searchProducts(products, query)).toMatchObject([{ name }]);
  });

  it('covers name and brand', () => {
    const products = [buildProduct(), buildProduct({ brand: 'Acme' })];

    expect(searchProducts(products, 'acme mil')).toMatchObject([
      { brand: 'Acme' },
    ]);
  });

  it('ranks prefix matches first, then frequent products', () => {
    const products = [
      buildProduct({ name: 'Buttermilk', useCount: 9 }),
      buildProduct({ name: 'Oat milk', useCount: 5 }),
      buildProduct({ name: 'Milk rolls', useCount: 1 }),
      buildProduct({ name: 'Milk', useCount: 2 }),
    ];

    expect(searchProducts(products, 'mil').map(({ name }) => name)).toEqual([
      'Milk',
      'Milk rolls',
      'Oat milk',
      'Buttermilk',
    ]);
  });
});

describe('findMatchRange', () => {
  it.each([
    ['Oat milk', 'MIL', { start: 4, end: 7 }],
    ['Weißbrot', 'weiss', { start: 0, end: 4 }],
    ['Milk', 'rice', undefined],
    ['Milk', ' ', undefined],
  ])('locates in %j the query %j at %j', (name, query, expectedRange) => {
    expect(findMatchRange(name, query)).toEqual(expectedRange);
  });
});
