import { buildListItem, buildProduct } from '@test/factories';

import {
  groupByCategory,
  groupListRows,
  learnCategoryOrder,
} from './aisleOrder';

describe('groupByCategory', () => {
  const rows = [undefined, 'Zoo', 'dairy', 'Épices', 'produce', 'dairy'].map(
    category => ({
      item: buildListItem(),
      product: buildProduct({ category }),
    }),
  );

  function getGroupOrder(storeOrder: string[]) {
    return groupByCategory(rows, storeOrder, 'en').map(group => group.category);
  }

  it("orders built-in categories, then the user's by name, then none", () => {
    expect(getGroupOrder([])).toEqual([
      'produce',
      'dairy',
      'Épices',
      'Zoo',
      undefined,
    ]);
  });

  it("follows the store's order first", () => {
    expect(getGroupOrder(['Zoo', 'frozen', 'dairy'])).toEqual([
      'Zoo',
      'dairy',
      'produce',
      'Épices',
      undefined,
    ]);
  });
});

describe('groupListRows', () => {
  const rows = [
    { id: 'unchecked', checked: false },
    { id: 'earlier', checked: true, checkedAt: '2027-01-09T10:00:00.000Z' },
    { id: 'later', checked: true, checkedAt: '2027-01-09T10:01:00.000Z' },
  ].map(fields => ({ item: buildListItem(fields), product: buildProduct() }));

  it('puts the latest check-off first in the cart', () => {
    const { cartRows } = groupListRows(rows, row => row.item, [], 'en');

    expect(cartRows.map(row => row.item.id)).toEqual(['later', 'earlier']);
  });

  it('positions a row by its shown item', () => {
    const getShownItem = row => ({ ...row.item, checked: !row.item.checked });

    const { cartRows } = groupListRows(rows, getShownItem, [], 'en');

    expect(cartRows.map(row => row.item.id)).toEqual(['unchecked']);
  });
});

describe('learnCategoryOrder', () => {
  it.each([
    [
      'leaves an unvisited category at its index',
      ['dairy', 'produce'],
      ['dairy', 'bakery', 'produce'],
    ],
    [
      'ignores one late check-off',
      ['dairy', 'dairy', 'bakery', 'produce', 'dairy'],
      ['dairy', 'bakery', 'produce'],
    ],
    [
      'ignores one early check-off',
      ['dairy', 'bakery', 'produce', 'dairy', 'dairy'],
      ['bakery', 'produce', 'dairy'],
    ],
    [
      "orders the user's own category",
      ['Flowers', 'produce', 'bakery'],
      ['Flowers', 'produce', 'dairy'],
    ],
  ])('%s', (_title, checkedCategories, expectedPrefix) => {
    expect(learnCategoryOrder([], checkedCategories).slice(0, 3)).toEqual(
      expectedPrefix,
    );
  });

  it('keeps a learned order that the next trip agrees with', () => {
    const storeOrder = learnCategoryOrder([], ['frozen', 'dairy', 'produce']);

    expect(learnCategoryOrder(storeOrder, ['frozen', 'produce'])).toEqual(
      storeOrder,
    );
  });
});
