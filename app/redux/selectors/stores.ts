import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import countBy from 'lodash-es/countBy';

import type { Store } from '@app/data/entities';
import type { ListRow } from '@app/data/listTotals';
import { getHistory } from '@app/data/monthlyTable';
import {
  findCheapestStoreIds,
  getComparisonStartDate,
  getRecordsSince,
  type PriceHistory,
} from '@app/data/priceHistory';
import { compareStores, quoteRow } from '@app/data/storeComparison';
import { sortByName } from '@app/data/text';

import type { RootState } from '../rootReducer';
import { selectPriceIndex } from './history';
import { selectList, selectListRows } from './lists';
import { selectProducts } from './products';
import {
  selectCurrency,
  selectPriceRecordTable,
  selectStoreTable,
} from './tables';

export function selectStore(
  state: RootState,
  storeId: string | undefined,
): Store | undefined {
  return storeId ? selectStoreTable(state)[storeId] : undefined;
}

export function selectListStore(
  state: RootState,
  listId: string,
): Store | undefined {
  return selectStore(state, selectList(state, listId)?.storeId);
}

export const selectActiveStores = createSelector([selectStoreTable], stores =>
  Object.values(stores).filter(store => !store.deleted),
);

export const selectSortedStores = createSelector(
  [selectActiveStores, (_state: RootState, locale: string) => locale],
  (stores, locale) => sortByName(stores, locale),
);

export function selectStorePriceCount(
  state: RootState,
  storeId: string,
): number {
  return Object.values(selectPriceRecordTable(state))
    .flat()
    .filter(record => record.storeId === storeId).length;
}

const getCheapestStoreIds = weakMapMemoize(findCheapestStoreIds);

/** The number of products that each store is cheapest for, by store id. */
export const selectCheapestProductCounts = createSelector(
  [selectProducts, selectPriceIndex, selectStoreTable],
  (products, priceIndex, stores) =>
    countBy(
      products.flatMap(product =>
        getCheapestStoreIds(
          product,
          getHistory(priceIndex, product.id),
          stores,
        ),
      ),
    ),
);

const getQuotedRow = weakMapMemoize(
  (
    row: ListRow,
    history: PriceHistory,
    stores: Store[],
    startDate: string,
    currency: string,
  ) => quoteRow(row, getRecordsSince(history, startDate), stores, currency),
);

/** Compares the stores for a list's unchecked items. */
export const selectStoreComparison = createSelector(
  [
    selectListRows,
    selectListStore,
    selectPriceIndex,
    selectActiveStores,
    selectCurrency,
    (_state: RootState, _listId: string, today: string) => today,
  ],
  (rows, tripStore, priceIndex, stores, currency, today) => {
    const startDate = getComparisonStartDate(today);
    const quotedRows = rows
      .filter(row => !row.item.checked)
      .map(row =>
        getQuotedRow(
          row,
          getHistory(priceIndex, row.product.id),
          stores,
          startDate,
          currency,
        ),
      );
    return compareStores(quotedRows, stores, tripStore);
  },
);
