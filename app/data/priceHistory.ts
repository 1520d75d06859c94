import Big from 'big.js';
import findLast from 'lodash-es/findLast';
import groupBy from 'lodash-es/groupBy';
import maxBy from 'lodash-es/maxBy';
import sortBy from 'lodash-es/sortBy';
import uniq from 'lodash-es/uniq';
import uniqBy from 'lodash-es/uniqBy';

import { shiftDate } from './dates';
import type { PriceRecord, Product, Store } from './entities';
import { calculatePercentChange, convertPrice, type Price } from './prices';
import { getPriceUnit, type Unit } from './units';

/** One product's price records, oldest first. */
export type PriceHistory = readonly PriceRecord[];

export interface StorePrice {
  /** Absent for records without a store. */
  store?: Store;
  /** The store's records, converted to the unit of `latest`. */
  records: PriceHistory;
  latest: PriceRecord;
  /** Whether the unit of `latest` is the product's comparison unit. */
  isComparable: boolean;
  isCheapest: boolean;
}

/** Store comparisons ignore prices from before this date. */
export function getComparisonStartDate(today: string): string {
  return shiftDate(today, -365);
}

export function getRecordsSince(
  history: PriceHistory,
  startDate: string,
): PriceHistory {
  return history.filter(record => record.date >= startDate);
}

/** Converts each record to a price per `unit` and drops those that cannot. */
export function convertHistory(
  history: PriceHistory,
  unit: Unit,
  product: Product,
): PriceHistory {
  return history.flatMap(record => {
    if (record.unit === unit) return record;
    const unitPrice = convertPrice(record, unit, product.packageSize);
    return unitPrice === undefined ? [] : { ...record, unitPrice, unit };
  });
}

/** The latest record that converts to `unit`, at `storeId` if it is given. */
export function findLatestPrice(
  history: PriceHistory,
  product: Product,
  { unit, storeId }: { unit: Unit; storeId?: string },
): PriceRecord | undefined {
  return findLast(
    history,
    record =>
      (storeId === undefined || record.storeId === storeId) &&
      convertPrice(record, getPriceUnit(unit), product.packageSize) !==
        undefined,
  );
}

/** The product's price unit, unless `latestPrice` cannot convert to it. */
function getPreferredUnit(product: Product, latestPrice: Price): Unit {
  const priceUnit = getPriceUnit(product.defaultUnit);
  const isConvertible =
    convertPrice(latestPrice, priceUnit, product.packageSize) !== undefined;
  return isConvertible ? priceUnit : latestPrice.unit;
}

function isActiveStore(store: Store | undefined): boolean {
  return store !== undefined && !store.deleted;
}

/** The unit that ranks the most stores. A tie goes to the preferred unit. */
function getComparisonUnit(
  product: Product,
  history: PriceHistory,
  stores: Record<string, Store>,
): Unit | undefined {
  const latestRecord = history.at(-1);
  if (!latestRecord) return undefined;

  const preferredUnit = getPreferredUnit(product, latestRecord);
  if (history.every(({ unit }) => unit === preferredUnit)) return preferredUnit;

  const units = uniq([preferredUnit, ...history.map(({ unit }) => unit)]);
  const records = history.filter(({ storeId = '' }) =>
    isActiveStore(stores[storeId]),
  );
  const countStores = (unit: Unit) =>
    uniqBy(convertHistory(records, unit, product), 'storeId').length;
  return maxBy(units, countStores) ?? preferredUnit;
}

function isRanked({ store, isComparable }: StorePrice): boolean {
  return isComparable && isActiveStore(store);
}

/** The active stores with the lowest latest price. Empty unless two are ranked. */
export function findCheapestStoreIds(
  product: Product,
  history: PriceHistory,
  stores: Record<string, Store>,
): string[] {
  const unit = getComparisonUnit(product, history, stores);
  if (!unit) return [];

  const latestPrices = new Map<string, number>();
  history.forEach(record => {
    const { storeId = '' } = record;
    const unitPrice = convertPrice(record, unit, product.packageSize);
    if (unitPrice !== undefined && isActiveStore(stores[storeId]))
      latestPrices.set(storeId, unitPrice);
  });
  if (latestPrices.size < 2) return [];

  const lowestPrice = Math.min(...latestPrices.values());
  return [...latestPrices.keys()].filter(
    storeId => latestPrices.get(storeId) === lowestPrice,
  );
}

/** Cheapest first, unranked last. */
export function rankStorePrices(
  product: Product,
  history: PriceHistory,
  stores: Record<string, Store>,
): StorePrice[] {
  const unit = getComparisonUnit(product, history, stores);
  if (!unit) return [];

  const cheapestStoreIds = findCheapestStoreIds(product, history, stores);
  const historyByStoreId = groupBy(history, record => record.storeId ?? '');
  const storePrices = Object.entries(historyByStoreId).flatMap(
    ([storeId, storeHistory]) => {
      const isComparable =
        findLatestPrice(storeHistory, product, { unit }) !== undefined;
      const storeUnit = isComparable ? unit : storeHistory.at(-1)?.unit;
      const records = convertHistory(storeHistory, storeUnit ?? unit, product);
      const latest = records.at(-1);
      const isCheapest = cheapestStoreIds.includes(storeId);
      return latest
        ? { store: stores[storeId], records, latest, isComparable, isCheapest }
        : [];
    },
  );

  return sortBy(storePrices, [
    storePrice => !isRanked(storePrice),
    storePrice => storePrice.latest.unitPrice,
  ]);
}

/** Unrounded. */
export function calculateAveragePrice({ records, latest }: StorePrice): Price {
  const sum = records.reduce(
    (total, record) => total.plus(record.unitPrice),
    Big(0),
  );
  return { unitPrice: sum.div(records.length).toNumber(), unit: latest.unit };
}

/** The store's latest price against the one before it, in whole percent. */
export function calculatePriceChange({
  records,
  latest,
}: StorePrice): number | undefined {
  const previous = records.at(-2);
  return (
    previous && calculatePercentChange(previous.unitPrice, latest.unitPrice)
  );
}
