import { buildPriceRecord, buildProduct, buildStore } from '@test/factories';

import {
  compareWithUsualPrice,
  findCheapestAlternative,
} from './priceAssessment';
import type { Price } from './prices';
import type { Unit } from './units';

const product = buildProduct({ packageSize: { quantity: 6, unit: 'pcs' } });

describe('compareWithUsualPrice', () => {
  function comparePrice(
    unitPrice: number,
    earlierPrices: number[],
    unit: Unit = 'pcs',
  ) {
    const history = earlierPrices.map(price =>
      buildPriceRecord({ unitPrice: price }),
    );
    return compareWithUsualPrice({ unitPrice, unit }, product, history);
  }

  it('uses the median, which one outlier does not move', () => {
    expect(comparePrice(2.2, [1.9, 20, 2])).toMatchObject({
      usualPrice: { unitPrice: 2 },
      percentChange: 10,
    });
  });

  it('uses only the ten latest prices', () => {
    const earlierPrices = [...Array(20).fill(1), ...Array(10).fill(2)];

    expect(comparePrice(2, earlierPrices)?.percentChange).toBe(0);
  });

  it('converts the history to the unit of the typed price', () => {
    expect(comparePrice(1.5, [0.3, 0.4], 'pack')?.usualPrice).toEqual({
      unitPrice: 2.1,
      unit: 'pack',
    });
  });

  it.each([
    [1.89, true],
    [1.9, false],
  ])('sets isLowestEver for %d after 1.90 to %s', (unitPrice, expected) => {
    expect(comparePrice(unitPrice, [1.9, 2])?.isLowestEver).toBe(expected);
  });

  it.each<[string, number[], Unit]>([
    ['one earlier price', [2], 'pcs'],
    ['prices that cannot convert', [2, 2], 'kg'],
    ['a usual price of 0', [0, 0], 'pcs'],
  ])('returns undefined for %s', (_name, earlierPrices, unit) => {
    expect(comparePrice(1, earlierPrices, unit)).toBeUndefined();
  });
});

describe('findCheapestAlternative', () => {
  const stores = ['A', 'B'].map(name => buildStore({ name }));
  const history = [
    buildPriceRecord({ storeId: 'a', unitPrice: 0.1 }),
    buildPriceRecord({ storeId: 'a', unitPrice: 0.35 }),
    buildPriceRecord({ storeId: 'b', unitPrice: 1.8, unit: 'pack' }),
    buildPriceRecord({ storeId: 'current', unitPrice: 0.2 }),
  ];

  it('returns the lowest latest price among stores, in the typed unit', () => {
    const price: Price = { unitPrice: 0.4, unit: 'pcs' };

    expect(
      findCheapestAlternative(price, product, history, stores),
    ).toMatchObject({ store: { id: 'b' }, latest: { unitPrice: 0.3 } });
  });

  it('returns undefined if no price converts', () => {
    const price: Price = { unitPrice: 4, unit: 'kg' };

    expect(
      findCheapestAlternative(price, product, history, stores),
    ).toBeUndefined();
  });
});
