import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';

import type { InventoryItem, Product } from '@app/data/entities';
import { hasSameElements } from '@app/data/hasSameElements';
import { isLowStock, type StockRow } from '@app/data/inventory';
import { BUILT_IN_LOCATIONS } from '@app/data/locations';
import { getTableKeys } from '@app/data/tableEntries';
import { sortByName } from '@app/data/text';

import type { RootState } from '../rootReducer';
import {
  selectInventoryTable,
  selectProductTable,
  selectSettings,
} from './tables';

export function selectInventoryItem(
  state: RootState,
  productId: string | undefined,
): InventoryItem | undefined {
  return productId ? selectInventoryTable(state)[productId] : undefined;
}

export const selectLocations = createSelector(
  [(state: RootState) => selectSettings(state).customLocations],
  (customLocations): string[] => [...BUILT_IN_LOCATIONS, ...customLocations],
);

/** A row keeps its identity until its item or its product changes. */
const getStockRow = weakMapMemoize(
  (item: InventoryItem, product: Product): StockRow => ({ item, product }),
);

function joinStockRows(
  products: Product[],
  inventory: Record<string, InventoryItem>,
): StockRow[] {
  return products
    .map(product => {
      const item = inventory[product.id];
      return item && getStockRow(item, product);
    })
    .filter(row => row !== undefined);
}

/** Keeps its identity when only quantities change, so they cause no new sort. */
const selectStockedProducts = createSelector(
  [selectInventoryTable, selectProductTable],
  (inventory, products) =>
    getTableKeys(inventory)
      .map(productId => products[productId])
      .filter(product => product !== undefined),
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: hasSameElements },
  },
);

const selectSortedStockedProducts = createSelector(
  [selectStockedProducts, (_state: RootState, locale: string) => locale],
  (products, locale) => sortByName(products, locale),
);

/** Sorted by product name. */
export const selectStockRows = createSelector(
  [selectSortedStockedProducts, selectInventoryTable],
  joinStockRows,
);

/** Most used first. */
export const selectLowStockRows = createSelector(
  [selectStockedProducts, selectInventoryTable],
  (products, inventory) =>
    joinStockRows(products, inventory)
      .filter(isLowStock)
      .sort(
        (first, second) => second.product.useCount - first.product.useCount,
      ),
);
