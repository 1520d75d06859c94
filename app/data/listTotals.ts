import { sumMoney } from './decimal';
import type { ListItem, PriceRecord, Product } from './entities';
import { findLatestPrice, type PriceHistory } from './priceHistory';
import {
  calculateLineTotal,
  getTargetPrice,
  type Price,
  type PriceInput,
  resolvePriceInput,
} from './prices';

/** A list item with its product and prices. */
export interface ListRow {
  item: ListItem;
  product: Product;
  lastPrice?: PriceRecord;
  estimatedTotal?: number;
  actualTotal?: number;
}

export interface ListSummary {
  itemCount: number;
  checkedCount: number;
  estimatedTotal: number;
  unpricedCount: number;
  actualTotal: number;
  checkedWithoutPriceCount: number;
}

export function getPaidPrice(item: ListItem): PriceInput | undefined {
  if (item.actualTotalPrice !== undefined) {
    return { kind: 'totalPrice', value: item.actualTotalPrice };
  }
  if (item.actualUnitPrice !== undefined) {
    return { kind: 'unitPrice', value: item.actualUnitPrice };
  }
  return undefined;
}

export function buildListRow(
  item: ListItem,
  product: Product,
  history: PriceHistory,
  storeId: string | undefined,
  currency: string,
): ListRow {
  const calculateTotal = (price?: Price) =>
    price && calculateLineTotal(item, price, currency, product.packageSize);
  const lastPrice =
    findLatestPrice(history, product, { unit: item.unit, storeId }) ??
    findLatestPrice(history, product, { unit: item.unit }) ??
    history.at(-1);
  const paidPrice = getPaidPrice(item);

  return {
    item,
    product,
    lastPrice,
    estimatedTotal:
      calculateTotal(getTargetPrice(product)) ?? calculateTotal(lastPrice),
    actualTotal:
      paidPrice && resolvePriceInput(paidPrice, item, currency).totalPrice,
  };
}

export function isUnpriced(row: ListRow): boolean {
  return row.estimatedTotal === undefined;
}

export function summarizeList(rows: readonly ListRow[]): ListSummary {
  const checkedRows = rows.filter(row => row.item.checked);
  return {
    itemCount: rows.length,
    checkedCount: checkedRows.length,
    estimatedTotal: sumMoney(rows.map(row => row.estimatedTotal ?? 0)),
    unpricedCount: rows.filter(isUnpriced).length,
    actualTotal: sumMoney(checkedRows.map(row => row.actualTotal ?? 0)),
    checkedWithoutPriceCount: checkedRows.filter(
      row => row.actualTotal === undefined,
    ).length,
  };
}
