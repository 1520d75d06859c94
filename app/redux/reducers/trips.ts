import sortBy from 'lodash-es/sortBy';
import { v4 as createId } from 'uuid';

import { learnCategoryOrder } from '@app/data/aisleOrder';
import { toLocalDate } from '@app/data/dates';
import type { ShoppingList, UserData } from '@app/data/entities';
import { createUncheckedItem, isCheckedBefore } from '@app/data/listItems';
import type { Amount } from '@app/data/units';

import { defineOperation, getTimestamp } from './defineOperation';
import { reviseTransfer, transferToInventory } from './tables/inventoryTable';
import {
  findListItem,
  getListItems,
  insertListItem,
  type ListItemKey,
  removeListItems,
  replaceListItem,
} from './tables/listItemTable';
import { markListUpdated } from './tables/listTable';
import { insertRecord } from './tables/monthlyRecords';
import {
  detachPriceRecords,
  findPurchase,
  removePurchase,
} from './tables/purchaseTable';

const checkItem = defineOperation(
  (itemKey: ListItemKey) => ({
    itemKey,
    purchaseId: createId(),
    newInventoryItemId: createId(),
    timestamp: getTimestamp(),
  }),
  (userData, { itemKey, purchaseId, newInventoryItemId, timestamp }) => {
    const item = findListItem(userData, itemKey);
    if (!item || item.checked) return;

    insertRecord(userData.purchases, {
      id: purchaseId,
      productId: item.productId,
      storeId: userData.lists[item.listId]?.storeId,
      date: toLocalDate(new Date(timestamp)),
      quantity: item.quantity,
      unit: item.unit,
    });
    const transferredItem = userData.settings.autoTransfer
      ? transferToInventory(userData, item, item, {
          newInventoryItemId,
          timestamp,
        })
      : item;
    replaceListItem(userData, {
      ...transferredItem,
      checked: true,
      checkedAt: timestamp,
      purchaseId,
    });
    markListUpdated(userData, item.listId, timestamp);
  },
);

/** Moves a checked item to the inventory as `amount`, which may be in another unit. */
const transferItem = defineOperation(
  (input: { itemKey: ListItemKey; amount: Amount; packageSize?: Amount }) => ({
    ...input,
    newInventoryItemId: createId(),
    timestamp: getTimestamp(),
  }),
  (userData, { itemKey, amount, packageSize, ...stockChange }) => {
    const item = findListItem(userData, itemKey);
    if (!item?.checked) return;

    replaceListItem(
      userData,
      transferToInventory(userData, item, amount, stockChange),
    );
    const product = userData.products[item.productId];
    if (product && packageSize) product.packageSize = packageSize;
  },
);

/** Reverses the check-off: its stock, its purchase and its price record. */
const uncheckItem = defineOperation(
  (itemKey: ListItemKey) => ({ itemKey, timestamp: getTimestamp() }),
  (userData, { itemKey, timestamp }) => {
    const item = findListItem(userData, itemKey);
    if (!item?.checked) return;

    const purchase = findPurchase(userData, item.purchaseId);
    if (purchase) removePurchase(userData, purchase);
    reviseTransfer(userData, item, undefined, timestamp);
    replaceListItem(userData, createUncheckedItem(item));
    markListUpdated(userData, item.listId, timestamp);
  },
);

/** Unchecks an item and keeps its stock, its purchase and its price record. */
const reuseItem = defineOperation(
  (itemKey: ListItemKey) => ({ itemKey, timestamp: getTimestamp() }),
  (userData, { itemKey, timestamp }) => {
    const item = findListItem(userData, itemKey);
    if (!item?.checked) return;

    detachPriceRecords(userData, [item]);
    replaceListItem(userData, createUncheckedItem(item));
    markListUpdated(userData, item.listId, timestamp);
  },
);

function hasOtherTripInProgress(
  userData: UserData,
  list: ShoppingList,
  today: string,
): boolean {
  return Object.values(userData.lists)
    .filter(({ id, storeId }) => id !== list.id && storeId === list.storeId)
    .some(({ id }) =>
      getListItems(userData, id).some(
        item => item.checked && !isCheckedBefore(item, today),
      ),
    );
}

function learnAisleOrder(
  userData: UserData,
  list: ShoppingList,
  today: string,
): void {
  const store = list.storeId ? userData.stores[list.storeId] : undefined;
  if (!store || store.isCategoryOrderManual) return;
  // A new order would move the rows of that other trip.
  if (hasOtherTripInProgress(userData, list, today)) return;

  const storeItems = getListItems(userData, list.id).filter(
    item => findPurchase(userData, item.purchaseId)?.storeId === store.id,
  );
  const checkedCategories = sortBy(storeItems, 'checkedAt').flatMap(
    item => userData.products[item.productId]?.category ?? [],
  );
  if (new Set(checkedCategories).size < 2) return;

  store.categoryOrder = learnCategoryOrder(
    store.categoryOrder,
    checkedCategories,
  );
}

const finishTrip = defineOperation(
  (input: { listId: string; shouldKeepItems: boolean }) => ({
    ...input,
    timestamp: getTimestamp(),
  }),
  (userData, { listId, shouldKeepItems, timestamp }) => {
    const list = userData.lists[listId];
    if (!list) return;

    learnAisleOrder(userData, list, toLocalDate(new Date(timestamp)));
    const removedItems = removeListItems(
      userData,
      listId,
      item => item.checked || shouldKeepItems,
    );
    detachPriceRecords(userData, removedItems);
    if (shouldKeepItems) {
      // Reinsertion keeps the order and merges rows of the same product.
      for (const item of removedItems)
        insertListItem(userData, createUncheckedItem(item));
    }
    list.updatedAt = timestamp;
  },
);

export const tripOperations = {
  checkItem,
  transferItem,
  uncheckItem,
  reuseItem,
  finishTrip,
};
