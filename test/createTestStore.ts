import { configureStore } from '@reduxjs/toolkit';

import type { PriceInput } from '@app/data/prices';
import {
  findListItem,
  type ListItemKey,
} from '@app/redux/reducers/tables/listItemTable';
import { continueOperation, rootReducer } from '@app/redux/rootReducer';
import { selectListItems } from '@app/redux/selectors/lists';
import { selectUserData } from '@app/redux/selectors/tables';
import { operations } from '@app/redux/userDataSlice';

import {
  buildList,
  buildProduct,
  buildUserData,
  type UserDataFixture,
} from './factories';

/** The key of the item that `buildListItem` returns by default. */
export const MILK_ITEM: ListItemKey = { listId: 'weekly', id: 'weekly-milk' };

/**
 * The real reducers without persistence, and shortcuts for reducer tests.
 * `lists` defaults to the list "Weekly" and `products` to the product "Milk".
 */
export function createTestStore(fixture?: UserDataFixture) {
  const userData = buildUserData({
    lists: [buildList()],
    products: [buildProduct()],
    ...fixture,
  });
  const { dispatch, getState } = configureStore({
    reducer: rootReducer,
    preloadedState: {
      persisted: { userData, lookupCache: {} },
      status: { hasWriteFailure: false },
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
  const getUserData = () => selectUserData(getState());
  const getItems = (listId = 'weekly') => selectListItems(getState(), listId);

  /** Checks off an item and enters its price for the list's store. */
  function buyItem(
    itemKey: ListItemKey,
    value: number,
    kind: PriceInput['kind'] = 'unitPrice',
  ): void {
    dispatch(operations.checkItem(itemKey));
    const purchaseId = findListItem(getUserData(), itemKey)?.purchaseId;
    if (!purchaseId) throw new RangeError(`item ${itemKey.id} does not exist`);

    const storeId = getUserData().lists[itemKey.listId]?.storeId;
    const price = { kind, value };
    dispatch(
      continueOperation(
        operations.setPurchasePrice({ purchaseId, price, storeId }),
      ),
    );
  }

  return {
    dispatch,
    getState,
    getUserData,
    getItems,
    buyItem,
    getStock: (productId = 'milk') => getUserData().inventory[productId],
    getPriceRecords: () => Object.values(getUserData().priceRecords).flat(),
    getPurchases: () => Object.values(getUserData().purchases).flat(),
  };
}
