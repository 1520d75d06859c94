import { v4 as createId } from 'uuid';

import type {
  ListItem,
  Purchase,
  ShoppingList,
  UserData,
} from '@app/data/entities';
import { createUncheckedItem } from '@app/data/listItems';

import { defineOperation, getTimestamp } from './defineOperation';
import {
  getListItems,
  insertListItem,
  moveUncheckedItems,
} from './tables/listItemTable';
import { insertList, type ListFields } from './tables/listTable';
import {
  detachPriceRecords,
  findPurchase,
  setPurchaseStore,
} from './tables/purchaseTable';

const createList = defineOperation(
  (fields: ListFields) => ({
    fields,
    listId: createId(),
    timestamp: getTimestamp(),
  }),
  (userData, { fields, listId, timestamp }) => {
    insertList(userData, listId, fields, timestamp);
  },
);

const updateList = defineOperation(
  (input: Pick<ShoppingList, 'id' | 'name' | 'imageId'>) => ({
    ...input,
    timestamp: getTimestamp(),
  }),
  (userData, { id, name, imageId, timestamp }) => {
    const list = userData.lists[id];
    if (list) Object.assign(list, { name, imageId, updatedAt: timestamp });
  },
);

function getCartPurchases(userData: UserData, listId: string): Purchase[] {
  return getListItems(userData, listId).flatMap(
    item => findPurchase(userData, item.purchaseId) ?? [],
  );
}

/** Items that were checked off before any store was chosen get this store. */
function assignStore(
  userData: UserData,
  list: ShoppingList,
  storeId: string | undefined,
): void {
  list.storeId = storeId;
  if (!storeId) return;

  for (const purchase of getCartPurchases(userData, list.id)) {
    if (!purchase.storeId) setPurchaseStore(userData, purchase, storeId);
  }
}

const setListStore = defineOperation(
  (input: { listId: string; storeId?: string }) => ({
    ...input,
    timestamp: getTimestamp(),
  }),
  (userData, { listId, storeId, timestamp }) => {
    const list = userData.lists[listId];
    if (!list) return;
    assignStore(userData, list, storeId);
    list.updatedAt = timestamp;
  },
);

/** Corrects a trip whose items were checked off under another store. */
const moveTripToStore = defineOperation(
  (input: { listId: string; storeId: string }) => input,
  (userData, { listId, storeId }) => {
    if (!userData.stores[storeId]) return;
    for (const purchase of getCartPurchases(userData, listId))
      setPurchaseStore(userData, purchase, storeId);
  },
);

const reorderLists = defineOperation(
  (listIds: string[]) => listIds,
  (userData, listIds) => {
    listIds.forEach((listId, sortIndex) => {
      const list = userData.lists[listId];
      if (list) list.sortIndex = sortIndex;
    });
  },
);

const duplicateList = defineOperation(
  ({ fields, items }: { fields: ListFields; items: readonly ListItem[] }) => {
    const listId = createId();
    const copies = items.map(item =>
      createUncheckedItem({ ...item, id: createId(), listId }),
    );
    return { fields, listId, copies, timestamp: getTimestamp() };
  },
  (userData, { fields, listId, copies, timestamp }) => {
    insertList(userData, listId, fields, timestamp);
    for (const item of copies) insertListItem(userData, item);
  },
);

/** Sets the list's store and moves `itemIds` to a new list for a second store. */
const splitList = defineOperation(
  (input: {
    listId: string;
    storeId: string;
    itemIds: string[];
    newListFields: ListFields;
  }) => ({
    ...input,
    targetListId: createId(),
    timestamp: getTimestamp(),
  }),
  (
    userData,
    { listId, storeId, itemIds, newListFields, targetListId, timestamp },
  ) => {
    const list = userData.lists[listId];
    if (!list) return;
    assignStore(userData, list, storeId);
    list.updatedAt = timestamp;
    insertList(userData, targetListId, newListFields, timestamp);
    moveUncheckedItems(userData, { listId, itemIds, targetListId });
  },
);

const deleteList = defineOperation(
  (listId: string) => listId,
  (userData, listId) => {
    detachPriceRecords(userData, getListItems(userData, listId));
    delete userData.lists[listId];
    delete userData.listItems[listId];
  },
);

export const listOperations = {
  createList,
  updateList,
  setListStore,
  moveTripToStore,
  reorderLists,
  duplicateList,
  splitList,
  deleteList,
};
