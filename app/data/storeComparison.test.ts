import fc from 'fast-check';
import sumBy from 'lodash-es/sumBy';

import { buildListItem, buildProduct, buildStore } from '@test/factories';

import { compareStores } from './storeComparison';

const stores = ['A', 'B', 'C', 'D'].map(name => buildStore({ name }));
const storeIds = stores.map(({ id }) => id);

/** One item's line total in cents, by store id. */
type ItemCosts = Record<string, number>;

function compareItems(items: ItemCosts[], tripStoreId?: string) {
  const quotedRows = items.map((costs, index) => ({
    row: {
      item: buildListItem({ id: `item-${index}` }),
      product: buildProduct(),
    },
    costByStoreId: new Map(
      Object.entries(costs).map(([storeId, cents]) => [storeId, cents / 100]),
    ),
  }));
  const tripStore = stores.find(({ id }) => id === tripStoreId);
  return compareStores(quotedRows, stores, tripStore);
}

describe('store totals', () => {
  it('count a missing price as the highest one known', () => {
    const { storeTotals } = compareItems([
      { a: 100, b: 110, c: 90 },
      { a: 200, b: 300 },
    ]);

    expect(storeTotals).toMatchObject([
      { store: { id: 'a' }, total: 3, pricedCount: 2 },
      { store: { id: 'c' }, total: 3.9, pricedCount: 1 },
      { store: { id: 'b' }, total: 4.1, pricedCount: 2 },
    ]);
  });

  it('do not rank a store with prices for under half of the priced items', () => {
    const costs = { a: 200, b: 210 };
    const { cheapest } = compareItems([costs, costs, { ...costs, c: 1 }]);

    expect(cheapest?.store.id).toBe('a');
  });

  it('name the items that have no price at all', () => {
    expect(compareItems([{ a: 100 }, {}]).unpricedRows).toMatchObject([
      { item: { id: 'item-1' } },
    ]);
  });

  it('name no cheapest store if only one is ranked', () => {
    expect(compareItems([{ a: 100 }]).cheapest).toBeUndefined();
  });
});

describe('a tie', () => {
  it("goes to the trip's store, without a saving or a split", () => {
    const { cheapest, saving, split } = compareItems([{ a: 100, b: 100 }], 'b');

    expect(cheapest?.store.id).toBe('b');
    expect(saving).toBeUndefined();
    expect(split).toBeUndefined();
  });

  it('otherwise goes to the store with more prices', () => {
    const { cheapest } = compareItems([{ a: 100, b: 100 }, { b: 200 }]);

    expect(cheapest?.store.id).toBe('b');
  });
});

describe('a saving', () => {
  it('counts only items priced at both stores', () => {
    const { saving } = compareItems(
      [
        { a: 100, b: 130 },
        { a: 200, c: 900 },
      ],
      'b',
    );

    expect(saving).toEqual({ amount: 0.3, itemCount: 1 });
  });

  it.each([
    ["the trip's store", 'a', 2],
    ['the cheapest store if the trip has none', undefined, 0.5],
  ])('of a split is measured against %s', (_name, tripStoreId, amount) => {
    const items = [
      { a: 100, b: 150 },
      { a: 400, b: 200 },
    ];

    expect(compareItems(items, tripStoreId).split?.saving?.amount).toBe(amount);
  });
});

describe('against an exhaustive search', () => {
  const centsArbitrary = fc.oneof(fc.constantFrom(0, 10, 20), fc.nat(9999));
  const itemsArbitrary = fc.array(
    fc.dictionary(fc.constantFrom(...storeIds), centsArbitrary, { minKeys: 1 }),
    { minLength: 1, maxLength: 7 },
  );
  const parameters = { seed: 6, numRuns: 500 };

  function getCost(costs: ItemCosts, storeId: string): number {
    return costs[storeId] ?? Math.max(...Object.values(costs));
  }

  function getRankedIds(items: ItemCosts[]): string[] {
    return storeIds.filter(
      id => items.filter(costs => id in costs).length >= items.length / 2,
    );
  }

  /** The total of every assignment of `items` to the stores in `pair`. */
  function listAssignmentTotals(items: ItemCosts[], pair: string[]): number[] {
    return items.reduce<number[]>(
      (totals, costs) =>
        totals.flatMap(total => pair.map(id => total + getCost(costs, id))),
      [0],
    );
  }

  it('ranks the same stores with the same totals', () => {
    const property = fc.property(itemsArbitrary, items => {
      const expectedTotals = getRankedIds(items).map(id => [
        id,
        sumBy(items, costs => getCost(costs, id)) / 100,
      ]);

      const totals = compareItems([...items, {}])
        .storeTotals.filter(({ isRanked }) => isRanked)
        .map(({ store, total }) => [store.id, total]);

      expect(totals.sort()).toEqual(expectedTotals);
    });

    fc.assert(property, parameters);
  });

  it('finds the lowest total over at most two stores', () => {
    const property = fc.property(itemsArbitrary, items => {
      const ids = getRankedIds(items);
      fc.pre(ids.length >= 2);
      const pairs = ids.flatMap(first => ids.map(second => [first, second]));
      const totals = pairs.flatMap(pair => listAssignmentTotals(items, pair));

      const { cheapest, split } = compareItems(items);
      const bestTotal = split ? sumBy(split.baskets, 'total') : cheapest?.total;

      expect(bestTotal).toBeCloseTo(Math.min(...totals) / 100, 6);
    });

    fc.assert(property, parameters);
  });
});
