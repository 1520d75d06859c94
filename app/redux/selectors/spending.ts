import { createSelector } from '@reduxjs/toolkit';

import type { Purchase } from '@app/data/entities';
import { groupSpending, summarizeSpending } from '@app/data/spending';

import type { RootState } from '../rootReducer';
import { selectProductTable, selectPurchaseTable } from './tables';

const NO_PURCHASES: readonly Purchase[] = [];

function selectMonthPurchases(
  state: RootState,
  month: string,
): readonly Purchase[] {
  return selectPurchaseTable(state)[month] ?? NO_PURCHASES;
}

export const selectMonthSpending = createSelector(
  [selectMonthPurchases],
  purchases => ({
    ...summarizeSpending(purchases),
    byStore: groupSpending(purchases, purchase => purchase.storeId),
  }),
);

export const selectCategorySpending = createSelector(
  [selectMonthPurchases, selectProductTable],
  (purchases, products) =>
    groupSpending(
      purchases,
      purchase => products[purchase.productId]?.category,
    ),
);
