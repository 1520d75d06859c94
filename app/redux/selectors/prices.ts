import { createSelector } from '@reduxjs/toolkit';
import orderBy from 'lodash-es/orderBy';

import type { Product } from '@app/data/entities';
import { countRecords, getHistory } from '@app/data/monthlyTable';
import { calculatePriceChange } from '@app/data/priceHistory';
import { sortByName } from '@app/data/text';

import type { RootState } from '../rootReducer';
import {
  getStorePrices,
  selectPriceIndex,
  selectPurchaseIndex,
} from './history';
import { selectProducts } from './products';
import { selectPriceRecordTable, selectStoreTable } from './tables';

export const PRODUCT_SORT_ORDERS = [
  'mostBought',
  'name',
  'lastPriced',
  'largestRise',
] as const;

export type ProductSortOrder = (typeof PRODUCT_SORT_ORDERS)[number];

const SORTED_PRODUCT_SELECTORS: Record<
  ProductSortOrder,
  (state: RootState, locale: string) => Product[]
> = {
  mostBought: createSelector(
    [selectProducts, selectPurchaseIndex],
    (products, purchaseIndex) =>
      orderBy(
        products,
        ({ id }) => getHistory(purchaseIndex, id).length,
        'desc',
      ),
  ),
  name: createSelector(
    [selectProducts, (_state: RootState, locale: string) => locale],
    (products, locale) => sortByName(products, locale),
  ),
  lastPriced: createSelector(
    [selectProducts, selectPriceIndex],
    (products, priceIndex) =>
      orderBy(
        products,
        ({ id }) => getHistory(priceIndex, id).at(-1)?.date ?? '',
        'desc',
      ),
  ),
  largestRise: createSelector(
    [selectProducts, selectPriceIndex, selectStoreTable],
    (products, priceIndex, stores) => {
      function getPriceChange(product: Product) {
        const [storePrice] = getStorePrices(
          product,
          getHistory(priceIndex, product.id),
          stores,
        );
        return (storePrice && calculatePriceChange(storePrice)) ?? -Infinity;
      }
      return orderBy(products, getPriceChange, 'desc');
    },
  ),
};

export function selectSortedProducts(
  state: RootState,
  sortOrder: ProductSortOrder,
  locale: string,
): Product[] {
  return SORTED_PRODUCT_SELECTORS[sortOrder](state, locale);
}

export function selectHasPrices(state: RootState): boolean {
  return (
    countRecords(selectPriceRecordTable(state)) > 0 ||
    selectProducts(state).some(product => product.targetPrice !== undefined)
  );
}
