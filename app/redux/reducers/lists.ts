import { v4 as createId } from 'uuid';

import type { ListItem, ShoppingList } from '@app/data/entities';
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

/** Items that were checked off before any store was chosen get this store. */
const setListStore = defineOperation(
  (input: { listId: string; storeId?: string }) => ({
    ...input,
    timestamp: getTimestamp(),
  }),
  (userData, { listId, storeId, timestamp }) => {
    const list = userData.lists[listId];
    if (!list) return;
    Object.assign(list, { storeId, updatedAt: timestamp });
    if (!storeId) return;

    for (const item of getListItems(userData, listId)) {
      const purchase = findPurchase(userData, item.purchaseId);
      if (purchase && !purchase.storeId)
        setPurchaseStore(userData, purchase, storeId);
    }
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
    Object.assign(list, { storeId, updatedAt: timestamp });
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
  reorderLists,
  duplicateList,
  splitList,
  deleteList,
};
