import type { PriceRecord } from '@app/data/entities';
import { createTestStore } from '@test/createTestStore';
import {
  buildListItem,
  buildPriceRecord,
  buildProduct,
  buildStore,
  TODAY,
} from '@test/factories';

import { selectCheapestProductCounts, selectStoreComparison } from './stores';

const stores = [
  buildStore({ name: 'A' }),
  buildStore({ name: 'B' }),
  buildStore({ name: 'Removed', deleted: true }),
];

describe('selectStoreComparison for 500 g', () => {
  function getTotalsByStore(records: Partial<PriceRecord>[], checked = false) {
    const { getState } = createTestStore({
      stores,
      products: [buildProduct({ packageSize: { quantity: 250, unit: 'g' } })],
      listItems: [buildListItem({ quantity: 500, unit: 'g', checked })],
      priceRecords: records.map(fields =>
        buildPriceRecord({ storeId: 'a', unit: 'kg', ...fields }),
      ),
    });
    const { storeTotals } = selectStoreComparison(getState(), 'weekly', TODAY);
    return Object.fromEntries(
      storeTotals.map(({ store, total }) => [store.id, total]),
    );
  }

  it('uses the latest price at each store', () => {
    expect(getTotalsByStore([{ unitPrice: 2 }, { unitPrice: 6 }])).toEqual({
      a: 3,
    });
  });

  it('compares mixed units through the package size', () => {
    expect(
      getTotalsByStore([
        { unitPrice: 8.99 },
        { storeId: 'b', unitPrice: 2, unit: 'pack' },
      ]),
    ).toEqual({ a: 4.5, b: 4 });
  });

  it('uses a price that is exactly 12 months old', () => {
    expect(getTotalsByStore([{ date: '2026-03-15' }])).toEqual({ a: 0.5 });
  });

  it.each([
    ['older than 12 months', { date: '2026-03-14' }],
    ['that cannot convert', { unit: 'l' }],
    ['at a removed store', { storeId: 'removed' }],
    ['without a store', { storeId: undefined }],
  ] as const)('ignores a price %s', (_name, fields) => {
    expect(getTotalsByStore([fields])).toEqual({});
  });

  it('ignores a checked item', () => {
    expect(getTotalsByStore([{ unitPrice: 2 }], true)).toEqual({});
  });
});

it('counts the products that each store is cheapest for, ties included', () => {
  const { getState } = createTestStore({
    stores,
    products: [buildProduct(), buildProduct({ name: 'Rice' })],
    priceRecords: [
      buildPriceRecord({ storeId: 'a', unitPrice: 1 }),
      buildPriceRecord({ storeId: 'b', unitPrice: 2 }),
      buildPriceRecord({ storeId: 'a', productId: 'rice' }),
      buildPriceRecord({ storeId: 'b', productId: 'rice' }),
    ],
  });

  expect(selectCheapestProductCounts(getState())).toEqual({ a: 2, b: 1 });
});
