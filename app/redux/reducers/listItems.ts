import { v4 as createId } from 'uuid';

import type { ListItem, Product, UserData } from '@app/data/entities';
import { hasUnitDependentFields } from '@app/data/inventory';
import {
  assertNoteWithinLimit,
  assertQuantityWithinLimit,
} from '@app/data/limits';
import { createUncheckedItem } from '@app/data/listItems';
import { getPaidPrice } from '@app/data/listTotals';
import type { PriceInput } from '@app/data/prices';
import type { ProductCandidate } from '@app/data/products';
import { type Amount, getPriceUnit } from '@app/data/units';

import { defineOperation, getTimestamp } from './defineOperation';
import { reviseTransfer } from './tables/inventoryTable';
import {
  findListItem,
  insertListItem,
  type ListItemKey,
  moveUncheckedItems,
  removeListItems,
  replaceListItem,
} from './tables/listItemTable';
import { markListUpdated } from './tables/listTable';
import { replaceRecord } from './tables/monthlyRecords';
import { createProductResolver } from './tables/productTable';
import {
  detachPriceRecords,
  findPurchase,
  savePricedPurchase,
} from './tables/purchaseTable';

export interface ListEntry {
  candidate: ProductCandidate;
  amount: Amount;
  note?: string;
}

const addListItems = defineOperation(
  ({ listId, entries }: { listId: string; entries: readonly ListEntry[] }) => ({
    listId,
    entries: entries.map(entry => ({
      ...entry,
      id: createId(),
      newProductId: createId(),
    })),
    timestamp: getTimestamp(),
  }),
  (userData, { listId, entries, timestamp }) => {
    if (!userData.lists[listId]) return;

    const resolveProduct = createProductResolver(userData);
    for (const { id, candidate, amount, note, newProductId } of entries) {
      const { quantity, unit } = amount;
      const product = resolveProduct(
        { ...candidate, defaultUnit: unit },
        newProductId,
      );
      if (!product) continue;

      product.useCount += 1;
      insertListItem(
        userData,
        createUncheckedItem({
          id,
          listId,
          productId: product.id,
          quantity,
          unit,
          note,
        }),
      );
    }
    markListUpdated(userData, listId, timestamp);
  },
);

/** The unit price is kept, unless its unit changes; then the total paid is kept. */
function revisePurchase(userData: UserData, item: ListItem): void {
  const purchase = findPurchase(userData, item.purchaseId);
  if (!purchase) return;

  const revisedPurchase = {
    ...purchase,
    quantity: item.quantity,
    unit: item.unit,
  };
  const paidPrice = getPaidPrice(item);
  if (!paidPrice || !purchase.priceRecordId) {
    replaceRecord(userData.purchases, revisedPurchase);
    return;
  }

  const hasSamePriceUnit =
    getPriceUnit(purchase.unit) === getPriceUnit(item.unit);
  const price: PriceInput = hasSamePriceUnit
    ? paidPrice
    : { kind: 'totalPrice', value: purchase.totalPrice ?? 0 };
  savePricedPurchase(userData, revisedPurchase, price, purchase.priceRecordId);
}

const updateListItem = defineOperation(
  (input: {
    itemKey: ListItemKey;
    amount: Amount;
    note: string | undefined;
    /** Makes the unit the product's default, as on the product's first use. */
    isFirstUse?: boolean;
    productChanges?: Pick<Product, 'targetPrice'>;
  }) => ({ ...input, timestamp: getTimestamp() }),
  (
    userData,
    { itemKey, amount, note, isFirstUse, productChanges, timestamp },
  ) => {
    const item = findListItem(userData, itemKey);
    if (!item) return;

    const { quantity, unit } = amount;
    assertQuantityWithinLimit(quantity);
    assertNoteWithinLimit(note ?? '');
    const updatedItem = {
      ...reviseTransfer(userData, item, amount, timestamp),
      quantity,
      unit,
      note,
    };
    replaceListItem(userData, updatedItem);
    revisePurchase(userData, updatedItem);
    markListUpdated(userData, item.listId, timestamp);

    const product = userData.products[item.productId];
    if (!product) return;
    Object.assign(product, productChanges);
    const isDefaultUnitInUse =
      hasUnitDependentFields(product) || product.id in userData.inventory;
    if (isFirstUse && !isDefaultUnitInUse) product.defaultUnit = unit;
  },
);

const moveListItems = defineOperation(
  (input: { listId: string; itemIds: string[]; targetListId: string }) => ({
    ...input,
    timestamp: getTimestamp(),
  }),
  (userData, { timestamp, ...move }) => {
    if (!userData.lists[move.targetListId]) return;
    moveUncheckedItems(userData, move);
    markListUpdated(userData, move.listId, timestamp);
    markListUpdated(userData, move.targetListId, timestamp);
  },
);

const deleteListItem = defineOperation(
  ({ id, listId }: ListItemKey) => ({ id, listId, timestamp: getTimestamp() }),
  (userData, { id, listId, timestamp }) => {
    const removedItems = removeListItems(
      userData,
      listId,
      item => item.id === id,
    );
    if (removedItems.length === 0) return;
    detachPriceRecords(userData, removedItems);
    markListUpdated(userData, listId, timestamp);
  },
);

export const listItemOperations = {
  addListItems,
  updateListItem,
  moveListItems,
  deleteListItem,
};
