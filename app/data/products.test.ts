import keyBy from 'lodash-es/keyBy';
import range from 'lodash-es/range';

import { buildProduct } from '@test/factories';

import { findProductByName, getQuickPicks } from './products';

it('finds the most used product that shares a name, ignoring case and spaces', () => {
  const products = [1, 5, 2].map(useCount =>
    buildProduct({ id: `used-${useCount}`, name: 'Oat milk', useCount }),
  );

  expect(findProductByName(keyBy(products, 'id'), ' OAT  Milk')?.id).toBe(
    'used-5',
  );
});

describe('getQuickPicks', () => {
  const usedProducts = range(1, 15).map(useCount => buildProduct({ useCount }));

  it('returns the pinned products and the top 12 by use count', () => {
    const picks = getQuickPicks([
      ...usedProducts,
      buildProduct({ pinned: true }),
    ]);

    expect(picks.map(({ useCount }) => useCount)).toEqual([
      0, 14, 13, 12, 11, 10, 9, 8, 7, 6, 5, 4, 3,
    ]);
  });

  it('lists a product that is pinned and most used once', () => {
    expect(
      getQuickPicks([buildProduct({ pinned: true, useCount: 9 })]),
    ).toHaveLength(1);
  });
});
