import { v4 as createId } from 'uuid';

import { createNewStore, findStoreByName } from '@app/data/stores';

import { defineOperation } from './defineOperation';

/** The name of a removed store restores that store with its history. */
const createStore = defineOperation(
  (name: string) => ({ name, id: createId() }),
  (userData, { name, id }) => {
    const existingStore = findStoreByName(userData.stores, name);
    if (!existingStore) {
      userData.stores[id] = createNewStore(id, name);
    } else if (existingStore.deleted) {
      Object.assign(existingStore, { name, deleted: false });
    }
  },
);

const renameStore = defineOperation(
  (input: { storeId: string; name: string }) => input,
  (userData, { storeId, name }) => {
    const store = userData.stores[storeId];
    const nameOwner = findStoreByName(userData.stores, name);
    if (store && (!nameOwner || nameOwner.id === storeId)) store.name = name;
  },
);

/** An order set by hand stops the learning for that store. */
const setCategoryOrder = defineOperation(
  (input: { storeId: string; categoryOrder: string[] }) => input,
  (userData, { storeId, categoryOrder }) => {
    const store = userData.stores[storeId];
    if (store)
      Object.assign(store, { categoryOrder, isCategoryOrderManual: true });
  },
);

const setCategoryOrderLearning = defineOperation(
  (input: { storeId: string; isEnabled: boolean }) => input,
  (userData, { storeId, isEnabled }) => {
    const store = userData.stores[storeId];
    if (store) store.isCategoryOrderManual = !isEnabled;
  },
);

const deleteStore = defineOperation(
  (storeId: string) => storeId,
  (userData, storeId) => {
    const store = userData.stores[storeId];
    if (store) store.deleted = true;
    for (const list of Object.values(userData.lists)) {
      if (list.storeId === storeId) list.storeId = undefined;
    }
  },
);

export const storeOperations = {
  createStore,
  renameStore,
  setCategoryOrder,
  setCategoryOrderLearning,
  deleteStore,
};
