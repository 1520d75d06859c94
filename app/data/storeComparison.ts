import minBy from 'lodash-es/minBy';
import partition from 'lodash-es/partition';
import sortBy from 'lodash-es/sortBy';

import { sumMoney } from './decimal';
import type { Store } from './entities';
import type { ListRow } from './listTotals';
import { findLatestPrice, type PriceHistory } from './priceHistory';
import { calculateLineTotal } from './prices';

/** A list row with its line total at each store that has a price for it. */
export interface QuotedRow {
  row: ListRow;
  costByStoreId: ReadonlyMap<string, number>;
}

export interface StoreTotal {
  store: Store;
  pricedCount: number;
  /** A missing price counts as the item's highest known one. */
  total: number;
  isRanked: boolean;
}

export interface Basket {
  store: Store;
  quotedRows: QuotedRow[];
  total: number;
}

export interface Saving {
  amount: number;
  /** The number of items priced at both stores, on which `amount` rests. */
  itemCount: number;
}

export interface StoreComparison {
  /** Ranked stores first, cheapest first. Stores without a price are omitted. */
  storeTotals: StoreTotal[];
  unpricedRows: ListRow[];
  /** Absent unless two stores are ranked. */
  cheapest?: StoreTotal;
  /** Of `cheapest` against the trip's store. */
  saving?: Saving;
  /** Absent unless two stores cost less than `cheapest` alone. */
  split?: { baskets: [Basket, Basket]; baselineStore: Store; saving?: Saving };
}

export function quoteRow(
  row: ListRow,
  recentHistory: PriceHistory,
  stores: readonly Store[],
  currency: string,
): QuotedRow {
  const { item, product } = row;
  const costByStoreId = new Map<string, number>();
  for (const { id: storeId } of stores) {
    const price = findLatestPrice(recentHistory, product, {
      unit: item.unit,
      storeId,
    });
    const cost =
      price && calculateLineTotal(item, price, currency, product.packageSize);
    if (cost !== undefined) costByStoreId.set(storeId, cost);
  }
  return { row, costByStoreId };
}

function createBasket(store: Store, quotedRows: QuotedRow[]): Basket {
  const costs = quotedRows.map(
    ({ costByStoreId }) =>
      costByStoreId.get(store.id) ?? Math.max(...costByStoreId.values()),
  );
  return { store, quotedRows, total: sumMoney(costs) };
}

function calculateStoreTotal(
  store: Store,
  pricedRows: QuotedRow[],
): StoreTotal {
  const pricedCount = pricedRows.filter(({ costByStoreId }) =>
    costByStoreId.has(store.id),
  ).length;
  return {
    store,
    pricedCount,
    total: createBasket(store, pricedRows).total,
    isRanked: pricedCount * 2 >= pricedRows.length,
  };
}

function calculateSaving(
  baskets: Basket[],
  baselineStore: Store,
): Saving | undefined {
  const differences = baskets.flatMap(({ store, quotedRows }) =>
    quotedRows.flatMap(({ costByStoreId }) => {
      const baselineCost = costByStoreId.get(baselineStore.id);
      const cost = costByStoreId.get(store.id);
      return baselineCost === undefined || cost === undefined
        ? []
        : baselineCost - cost;
    }),
  );
  const amount = sumMoney(differences);
  return amount > 0 ? { amount, itemCount: differences.length } : undefined;
}

/** An item goes to `secondStore` only if it is known to be the better buy there. */
function splitRows(
  pricedRows: QuotedRow[],
  firstStore: Store,
  secondStore: Store,
): [Basket, Basket] {
  const [secondRows, firstRows] = partition(
    pricedRows,
    ({ costByStoreId }) =>
      (costByStoreId.get(secondStore.id) ?? Infinity) <
      (costByStoreId.get(firstStore.id) ?? Infinity),
  );
  return [
    createBasket(firstStore, firstRows),
    createBasket(secondStore, secondRows),
  ];
}

function sumBaskets(baskets: Basket[]): number {
  return sumMoney(baskets.map(({ total }) => total));
}

function findBestSplit(
  pricedRows: QuotedRow[],
  stores: Store[],
): [Basket, Basket] | undefined {
  const splits = stores.flatMap((firstStore, index) =>
    stores
      .slice(index + 1)
      .map(secondStore => splitRows(pricedRows, firstStore, secondStore)),
  );
  return minBy(splits, sumBaskets);
}

export function compareStores(
  quotedRows: readonly QuotedRow[],
  stores: readonly Store[],
  tripStore: Store | undefined,
): StoreComparison {
  const [pricedRows, rowsWithoutPrice] = partition(
    quotedRows,
    ({ costByStoreId }) => costByStoreId.size > 0,
  );
  const unpricedRows = rowsWithoutPrice.map(({ row }) => row);
  const storeTotals = sortBy(
    stores
      .map(store => calculateStoreTotal(store, pricedRows))
      .filter(({ pricedCount }) => pricedCount > 0),
    [
      ({ isRanked }) => !isRanked,
      ({ total }) => total,
      ({ store }) => store.id !== tripStore?.id,
      ({ pricedCount }) => -pricedCount,
    ],
  );

  const [cheapest] = storeTotals;
  const rankedStores = storeTotals
    .filter(({ isRanked }) => isRanked)
    .map(({ store }) => store);
  if (!cheapest || rankedStores.length < 2)
    return { storeTotals, unpricedRows };

  const saving =
    tripStore &&
    calculateSaving([createBasket(cheapest.store, pricedRows)], tripStore);
  const baskets = findBestSplit(pricedRows, rankedStores);
  if (!baskets || sumBaskets(baskets) >= cheapest.total) {
    return { storeTotals, unpricedRows, cheapest, saving };
  }

  const { store: baselineStore } =
    storeTotals.find(({ store }) => store.id === tripStore?.id) ?? cheapest;
  const split = {
    baskets,
    baselineStore,
    saving: calculateSaving(baskets, baselineStore),
  };
  return { storeTotals, unpricedRows, cheapest, saving, split };
}
