import {
  buildPriceRecord,
  buildProduct,
  buildStore,
  buildUserData,
} from '@test/factories';

import {
  calculateAveragePrice,
  calculatePriceChange,
  rankStorePrices,
} from './priceHistory';
import type { Unit } from './units';

const { stores } = buildUserData({
  stores: [
    ...['A', 'B', 'C'].map(name => buildStore({ name })),
    buildStore({ name: 'Removed', deleted: true }),
  ],
});
const eggs = buildProduct({ packageSize: { quantity: 6, unit: 'pcs' } });

type Quote = [storeId: string | undefined, unitPrice: number, unit?: Unit];

/** `quotes` is ordered oldest first. */
function rankQuotes(...quotes: Quote[]) {
  const history = quotes.map(([storeId, unitPrice, unit = 'pcs']) =>
    buildPriceRecord({ storeId, unitPrice, unit }),
  );
  return rankStorePrices(eggs, history, stores);
}

function getCheapestIds(...quotes: Quote[]) {
  return rankQuotes(...quotes)
    .filter(({ isCheapest }) => isCheapest)
    .map(({ store }) => store?.id);
}

describe('the cheapest store', () => {
  it('has the lowest latest price', () => {
    expect(getCheapestIds(['a', 1], ['a', 2.1], ['b', 1.9])).toEqual(['b']);
  });

  it('is shared on a tie', () => {
    expect(getCheapestIds(['a', 0.3], ['b', 1.8, 'pack'])).toEqual(['a', 'b']);
  });

  it('uses the package size: a pack of 6 at 1.80 is cheaper than 0.35 a piece', () => {
    expect(getCheapestIds(['a', 0.35], ['b', 1.8, 'pack'])).toEqual(['b']);
  });

  it.each<[string, Quote]>([
    ['a removed store', ['removed', 1]],
    ['a record without a store', [undefined, 1]],
    ['a newer price that cannot convert', ['c', 1, 'kg']],
  ])('ignores %s', (_name, quote) => {
    expect(getCheapestIds(['a', 2.1], ['b', 1.9], quote)).toEqual(['b']);
  });

  it('is found in the unit that most stores share', () => {
    expect(getCheapestIds(['a', 5, 'kg'], ['b', 4, 'kg'], ['c', 1])).toEqual([
      'b',
    ]);
  });

  it('is absent with a single store', () => {
    expect(getCheapestIds(['a', 2.1])).toEqual([]);
  });
});

it('lists a removed store after the ranked ones', () => {
  const storePrices = rankQuotes(['removed', 1], ['a', 3], ['b', 2]);

  expect(storePrices.map(({ store }) => store?.id)).toEqual([
    'b',
    'a',
    'removed',
  ]);
});

it("averages a store's prices in one unit", () => {
  const storePrices = rankQuotes(
    ['a', 9, 'kg'],
    ['a', 1.8, 'pack'],
    ['a', 0.4],
  );

  expect(storePrices.map(calculateAveragePrice)).toEqual([
    { unitPrice: 0.35, unit: 'pcs' },
  ]);
});

describe('the price change', () => {
  it('compares the latest price with the one before it at the same store', () => {
    const storePrices = rankQuotes(['a', 1], ['a', 2], ['b', 5], ['a', 2.2]);

    expect(storePrices.map(calculatePriceChange)).toEqual([10, undefined]);
  });

  it('is absent after a price of 0', () => {
    expect(rankQuotes(['a', 0], ['a', 2]).map(calculatePriceChange)).toEqual([
      undefined,
    ]);
  });
});
