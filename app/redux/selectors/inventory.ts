import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { InventoryItem, Product } from '@app/data/entities';
import { isLowStock, type StockRow } from '@app/data/inventory';
import { BUILT_IN_LOCATIONS } from '@app/data/locations';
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
  return products.flatMap(product => {
    const item = inventory[product.id];
    return item ? getStockRow(item, product) : [];
  });
}

/** Keeps its identity when only quantities change, so they cause no new sort. */
const selectStockedProducts = createSelector(
  [selectInventoryTable, selectProductTable],
  (inventory, products) =>
    Object.keys(inventory).flatMap(productId => products[productId] ?? []),
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: shallowEqual },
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
