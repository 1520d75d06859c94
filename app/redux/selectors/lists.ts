import { createSelector } from '@reduxjs/toolkit';
import maxBy from 'lodash-es/maxBy';
import sortBy from 'lodash-es/sortBy';

import type { ListItem, ShoppingList } from '@app/data/entities';
import {
  buildListRow,
  type ListRow,
  summarizeList,
} from '@app/data/listTotals';
import { getHistory } from '@app/data/monthlyTable';
import { memoizeByFirstArgument } from '@app/data/weakMemoize';

import type { RootState } from '../rootReducer';
import { selectPriceIndex } from './history';
import {
  selectCurrency,
  selectListItemTable,
  selectListTable,
  selectProductTable,
} from './tables';

const NO_ITEMS: readonly ListItem[] = [];

export const selectLists = createSelector([selectListTable], lists =>
  sortBy(Object.values(lists), 'sortIndex'),
);

/** The default destination of "Add to list". */
export const selectLastUsedList = createSelector([selectLists], lists =>
  maxBy(lists, 'updatedAt'),
);

export function selectList(
  state: RootState,
  listId: string,
): ShoppingList | undefined {
  return selectListTable(state)[listId];
}

export function selectListItems(
  state: RootState,
  listId: string,
): readonly ListItem[] {
  return selectListItemTable(state)[listId] ?? NO_ITEMS;
}

/** A row keeps its identity until one of its inputs changes. */
const getListRow = memoizeByFirstArgument(buildListRow);

export const selectListRows = createSelector(
  [
    selectListItems,
    selectProductTable,
    selectPriceIndex,
    (state: RootState, listId: string) => selectList(state, listId)?.storeId,
    selectCurrency,
  ],
  (items, products, priceIndex, storeId, currency) =>
    items
      .map(item => {
        const product = products[item.productId];
        const history = getHistory(priceIndex, item.productId);
        return product && getListRow(item, product, history, storeId, currency);
      })
      .filter(row => row !== undefined),
);

export const selectListSummary = createSelector(
  [selectListRows],
  summarizeList,
);

/** The products that are unchecked on any list. */
export const selectListedProductIds = createSelector(
  [selectListItemTable],
  (listItems): ReadonlySet<string> =>
    new Set(
      Object.values(listItems)
        .flat()
        .filter(item => !item.checked)
        .map(item => item.productId),
    ),
);

export function selectListsWithProduct(
  state: RootState,
  productId: string,
): ShoppingList[] {
  return selectLists(state).filter(list =>
    selectListItems(state, list.id).some(item => item.productId === productId),
  );
}

export function selectListRow(
  state: RootState,
  { id, listId }: ListItem,
): ListRow | undefined {
  return selectListRows(state, listId).find(row => row.item.id === id);
}
