import { configureStore } from '@reduxjs/toolkit';

import { rootReducer } from '@app/redux/rootReducer';
import { selectUserData } from '@app/redux/selectors/tables';
import { operations } from '@app/redux/userDataSlice';

import { buildUserData, type UserDataFixture } from './factories';

/** The real reducers without persistence, and shortcuts for reducer tests. */
export function createTestStore(fixture?: UserDataFixture) {
  const { dispatch, getState } = configureStore({
    reducer: rootReducer,
    preloadedState: {
      persisted: { userData: buildUserData(fixture), lookupCache: {} },
      status: { hasWriteFailure: false },
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
  const getUserData = () => selectUserData(getState());
  const getItems = (listId = 'weekly') => getUserData().listItems[listId];

  /** Checks off an item and enters its price for the list's store. */
  function buyItem(itemKey, value, kind = 'unitPrice') {
    dispatch(operations.checkItem(itemKey));
    const { purchaseId } = getItems(itemKey.listId).find(
      item => item.id === itemKey.id,
    );
    const { storeId } = getUserData().lists[itemKey.listId];
    dispatch(
      operations.setPurchasePrice({
        purchaseId,
        price: { kind, value },
        storeId,
      }),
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
