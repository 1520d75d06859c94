import { createSelector } from '@reduxjs/toolkit';

import { rankProductsToBuyAgain } from '@app/data/buyAgain';
import { isBuiltInCategory } from '@app/data/categories';
import type { Product } from '@app/data/entities';
import { getTableValues } from '@app/data/tableEntries';
import { getCollator } from '@app/data/text';

import type { RootState } from '../rootReducer';
import { selectListedProductIds } from './lists';
import { selectProductTable, selectPurchaseTable } from './tables';

const BUY_AGAIN_COUNT = 20;

export const selectProducts = createSelector([selectProductTable], products =>
  getTableValues(products),
);

export function selectProduct(
  state: RootState,
  productId: string | undefined,
): Product | undefined {
  return productId ? selectProductTable(state)[productId] : undefined;
}

export const selectCustomCategories = createSelector(
  [selectProducts, (_state: RootState, locale: string) => locale],
  (products, locale) =>
    [...new Set(products.flatMap(product => product.category ?? []))]
      .filter(category => !isBuiltInCategory(category))
      .sort(getCollator(locale).compare),
);

const selectBuyAgainRanking = createSelector(
  [selectPurchaseTable, (_state: RootState, today: string) => today],
  rankProductsToBuyAgain,
);

export const selectProductsToBuyAgain = createSelector(
  [selectBuyAgainRanking, selectListedProductIds, selectProductTable],
  (productIds, listedProductIds, products) =>
    productIds
      .filter(productId => !listedProductIds.has(productId))
      .slice(0, BUY_AGAIN_COUNT)
      .flatMap(productId => products[productId] ?? []),
);
