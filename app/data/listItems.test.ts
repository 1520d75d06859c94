import { buildListItem, buildProduct, TODAY } from '@test/factories';

import type { ListItem } from './entities';
import { addOrMergeItem, isCheckedBefore } from './listItems';

describe('merge on add', () => {
  function addItem(existing: Partial<ListItem>, added: Partial<ListItem>) {
    return addOrMergeItem(
      [buildListItem(existing)],
      buildListItem({ id: 'new', ...added }),
      buildProduct(),
    );
  }

  it('raises the quantity of an unchecked row', () => {
    expect(addItem({ quantity: 1 }, { quantity: 2 })).toEqual([
      buildListItem({ quantity: 3 }),
    ]);
  });

  it('keeps the larger unit: 500 g + 1 kg is 1.5 kg', () => {
    expect(addItem({ quantity: 500, unit: 'g' }, { unit: 'kg' })).toMatchObject(
      [{ quantity: 1.5, unit: 'kg' }],
    );
  });

  it.each([
    ['a unit that cannot convert', { unit: 'kg' }],
    ['a checked row', { checked: true }],
    ['another product', { productId: 'rice' }],
  ] as const)('adds a separate row beside %s', (_name, existing) => {
    expect(addItem(existing, {})).toHaveLength(2);
  });

  it.each([
    ['Organic', undefined, 'Organic'],
    ['', 'Organic', 'Organic'],
    ['Organic', 'Organic', 'Organic'],
    ['Organic', 'Large', 'Organic; Large'],
  ])('merges the notes %j and %j into %j', (first, second, note) => {
    expect(addItem({ note: first }, { note: second })).toMatchObject([
      { note },
    ]);
  });
});

describe('isCheckedBefore', () => {
  it.each([
    ['at 23:59 local time on the previous day', '2027-03-15T06:59:00Z', true],
    ['at local midnight', '2027-03-15T07:00:00Z', false],
    ['never', undefined, false],
  ])(
    'compares the local date of a row checked %s',
    (_name, checkedAt, expected) => {
      expect(isCheckedBefore(buildListItem({ checkedAt }), TODAY)).toBe(
        expected,
      );
    },
  );
});
