import groupBy from 'lodash-es/groupBy';
import partition from 'lodash-es/partition';

import { countDaysBetween } from './dates';
import { addDecimals, subtractDecimals } from './decimal';
import type { InventoryItem, Product } from './entities';
import { getDefaultLocation } from './locations';
import type { ProductCandidate } from './products';
import { createProductMatcher } from './productSearch';
import {
  type Amount,
  convertQuantity,
  getDefaultAmount,
  getPriceUnit,
  getQuantityStep,
  type Unit,
} from './units';

const EXPIRY_WARNING_DAYS = 3;

export type InventoryFields = Pick<
  InventoryItem,
  'quantity' | 'unit' | 'location' | 'expiryDate'
>;

/** An inventory item with its product. */
export interface StockRow {
  item: InventoryItem;
  product: Product;
}

function getQuantityInDefaultUnit({ item, product }: StockRow): number {
  if (item.unit === product.defaultUnit) return item.quantity;
  return (
    convertQuantity(item, product.defaultUnit, product.packageSize) ??
    item.quantity
  );
}

export function isLowStock(row: StockRow): boolean {
  return getQuantityInDefaultUnit(row) <= (row.product.lowStockThreshold ?? 0);
}

/** The rows that match `filter`: the low ones, and the others by location. */
export function groupStockRows(
  allRows: readonly StockRow[],
  { query, location }: { query: string; location?: string },
  isInLowGroup: (row: StockRow) => boolean,
): {
  rowCount: number;
  lowRows: StockRow[];
  rowsByLocation: ReadonlyMap<string, StockRow[]>;
} {
  const isMatch = createProductMatcher(query);
  const rows = allRows.filter(
    ({ item, product }) =>
      (!location || item.location === location) && (!query || isMatch(product)),
  );
  const [lowRows, otherRows] = partition(rows, isInLowGroup);
  const rowsByLocation = new Map(
    Object.entries(groupBy(otherRows, row => row.item.location)),
  );
  return { rowCount: rows.length, lowRows, rowsByLocation };
}

/** The unit that stock of `product` is added in. */
export function getStockUnit(
  product: Product,
  item: InventoryItem | undefined,
): Unit {
  return item?.unit ?? product.defaultUnit;
}

/** `amount` in the stock unit, or `undefined` on a unit mismatch. */
export function convertToStockAmount(
  amount: Amount,
  product: Product,
  item: InventoryItem | undefined,
): Amount | undefined {
  const unit = getStockUnit(product, item);
  const quantity = convertQuantity(amount, unit, product.packageSize);
  return quantity === undefined ? undefined : { quantity, unit };
}

/** threshold − quantity + 1, at least 1. */
export function getRestockAmount(row: StockRow): Amount {
  const shortfall = subtractDecimals(
    row.product.lowStockThreshold ?? 0,
    getQuantityInDefaultUnit(row),
  );
  return {
    quantity: Math.max(1, addDecimals(shortfall, 1)),
    unit: row.product.defaultUnit,
  };
}

/** Rounds small units up to the stepper's step, so that nobody shops for 1 g. */
export function getRoundedRestockAmount(row: StockRow): Amount {
  const { quantity, unit } = getRestockAmount(row);
  if (unit === getPriceUnit(unit)) return { quantity, unit };

  const step = getQuantityStep(unit);
  return { quantity: Math.ceil(quantity / step) * step, unit };
}

/** Days until the use-by date, negative once it has passed, if it is flagged. */
export function getExpiryWarningDays(
  item: InventoryItem,
  today: string,
): number | undefined {
  if (!item.expiryDate || item.quantity === 0) return undefined;

  const dayCount = countDaysBetween(today, item.expiryDate);
  return dayCount <= EXPIRY_WARNING_DAYS ? dayCount : undefined;
}

/** A passed date belongs to stock that ran out, not to what is added next. */
export function getCarriedExpiryDate(
  item: InventoryItem,
  today: string,
): string | undefined {
  const hasPassed = item.expiryDate !== undefined && item.expiryDate < today;
  return item.quantity === 0 && hasPassed ? undefined : item.expiryDate;
}

export function canStockInUnit(product: ProductCandidate, unit: Unit): boolean {
  const isConvertible =
    convertQuantity(
      { quantity: 1, unit },
      product.defaultUnit,
      product.packageSize,
    ) !== undefined;
  return isConvertible || !hasUnitDependentFields(product);
}

/** Whether a new `defaultUnit` would change the meaning of another field. */
export function hasUnitDependentFields({
  lowStockThreshold,
  targetPrice,
}: ProductCandidate): boolean {
  return lowStockThreshold !== undefined || targetPrice !== undefined;
}

/** The fields after adding `amount`. An amount that cannot convert is left for the user to enter. */
export function suggestInventoryFields(
  product: ProductCandidate,
  stock: InventoryItem | undefined,
  amount: Amount,
  today: string,
): InventoryFields {
  if (!stock) {
    const stockAmount = canStockInUnit(product, amount.unit)
      ? amount
      : getDefaultAmount(product.defaultUnit);
    return { ...stockAmount, location: getDefaultLocation(product.category) };
  }

  const addedQuantity =
    convertQuantity(amount, stock.unit, product.packageSize) ?? 0;
  return {
    quantity: addDecimals(stock.quantity, addedQuantity),
    unit: stock.unit,
    location: stock.location,
    expiryDate: getCarriedExpiryDate(stock, today),
  };
}
