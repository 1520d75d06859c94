import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Product, Purchase } from '@app/data/entities';
import {
  type DatedRecord,
  getHistory,
  type MonthlyTable,
  type ProductIndex,
  updateProductIndex,
} from '@app/data/monthlyTable';
import {
  type PriceHistory,
  rankStorePrices,
  type StorePrice,
} from '@app/data/priceHistory';

import type { RootState } from '../rootReducer';
import {
  selectPriceRecordTable,
  selectPurchaseTable,
  selectStoreTable,
} from './tables';

/** The selector derives each index from the previous one. */
function createIndexSelector<Entry extends DatedRecord>(
  selectTable: (state: RootState) => MonthlyTable<Entry>,
): (state: RootState) => ProductIndex<Entry> {
  let table: MonthlyTable<Entry> = {};
  let index: ProductIndex<Entry> = new Map();

  return state => {
    const nextTable = selectTable(state);
    if (nextTable !== table) {
      index = updateProductIndex({ table, index }, nextTable);
      table = nextTable;
    }
    return index;
  };
}

export const selectPriceIndex = createIndexSelector(selectPriceRecordTable);
export const selectPurchaseIndex = createIndexSelector(selectPurchaseTable);

export function selectPriceHistory(
  state: RootState,
  productId: string,
): PriceHistory {
  return getHistory(selectPriceIndex(state), productId);
}

export function selectPurchaseHistory(
  state: RootState,
  productId: string,
): readonly Purchase[] {
  return getHistory(selectPurchaseIndex(state), productId);
}

export function selectLastPurchase(
  state: RootState,
  productId: string,
): Purchase | undefined {
  return selectPurchaseHistory(state, productId).at(-1);
}

export const getStorePrices = weakMapMemoize(rankStorePrices);

export function selectStorePrices(
  state: RootState,
  product: Product,
): StorePrice[] {
  return getStorePrices(
    product,
    selectPriceHistory(state, product.id),
    selectStoreTable(state),
  );
}
