import min from 'lodash-es/min';
import { v4 as createId } from 'uuid';

import type { InventoryItem, Product, UserData } from '@app/data/entities';
import {
  assertCountWithinLimit,
  assertQuantityWithinLimit,
} from '@app/data/limits';
import type { DatedRecord } from '@app/data/monthlyTable';
import {
  createProduct,
  mergeProductFields,
  type ProductCandidate,
} from '@app/data/products';
import { type Amount, convertQuantity } from '@app/data/units';

import { defineOperation, getTimestamp } from './defineOperation';
import { addStock } from './tables/inventoryTable';
import {
  getListItems,
  insertListItem,
  removeListItems,
} from './tables/listItemTable';
import { mapMatchingRecords } from './tables/monthlyRecords';
import { findBarcodeOwners } from './tables/productTable';
import { detachPriceRecords } from './tables/purchaseTable';
import { readDraft } from './tables/readDraft';

function hasBarcodeConflict(
  userData: UserData,
  productId: string,
  barcodes: readonly string[] | undefined,
): boolean {
  return findBarcodeOwners(readDraft(userData.products), barcodes).some(
    ({ id }) => id !== productId,
  );
}

const addProduct = defineOperation(
  (candidate: ProductCandidate) => createProduct(candidate, createId()),
  (userData, product) => {
    if (hasBarcodeConflict(userData, product.id, product.barcodes)) return;
    assertCountWithinLimit(
      'products',
      Object.keys(readDraft(userData.products)).length + 1,
    );
    userData.products[product.id] = product;
  },
);

const updateProduct = defineOperation(
  (input: {
    productId: string;
    changes: Partial<Omit<Product, 'id'>>;
    /** The stock in the new default unit. Required if the stock cannot convert. */
    stockQuantity?: number;
  }) => input,
  (userData, { productId, changes, stockQuantity }) => {
    const product = userData.products[productId];
    if (!product || hasBarcodeConflict(userData, productId, changes.barcodes))
      return;

    const { defaultUnit: unit, packageSize } = { ...product, ...changes };
    const stock = userData.inventory[productId];
    if (
      stock &&
      (unit !== product.defaultUnit || stockQuantity !== undefined)
    ) {
      const quantity =
        stockQuantity ?? convertQuantity(stock, unit, packageSize);
      if (quantity === undefined && stock.quantity > 0) return;
      Object.assign(stock, { quantity: quantity ?? 0, unit });
      assertQuantityWithinLimit(stock.quantity);
    }
    Object.assign(product, changes);
  },
);

const removeProductFromLists = defineOperation(
  (productId: string) => productId,
  (userData, productId) => {
    const removedItems = Object.keys(userData.lists).flatMap(listId =>
      removeListItems(userData, listId, item => item.productId === productId),
    );
    detachPriceRecords(userData, removedItems);
  },
);

/** Has no effect while a list item references the product. */
const deleteProduct = defineOperation(
  (productId: string) => productId,
  (userData, productId) => {
    const isOfProduct = (entry: { productId: string }) =>
      entry.productId === productId;
    if (Object.values(readDraft(userData.listItems)).flat().some(isOfProduct))
      return;

    mapMatchingRecords(userData.priceRecords, isOfProduct, () => []);
    mapMatchingRecords(userData.purchases, isOfProduct, () => []);
    delete userData.inventory[productId];
    delete userData.products[productId];
  },
);

function reassignReferences(
  userData: UserData,
  sourceId: string,
  targetId: string,
): void {
  const isOfSource = (entry: { productId: string }) =>
    entry.productId === sourceId;
  const reassignRecord = <Entry extends DatedRecord>(record: Entry) => [
    { ...record, productId: targetId },
  ];
  mapMatchingRecords(userData.priceRecords, isOfSource, reassignRecord);
  mapMatchingRecords(userData.purchases, isOfSource, reassignRecord);

  for (const listId of Object.keys(userData.lists)) {
    for (const sourceItem of removeListItems(userData, listId, isOfSource)) {
      const item = { ...sourceItem, productId: targetId };
      if (item.checked)
        userData.listItems[listId] = [...getListItems(userData, listId), item];
      else insertListItem(userData, item);
    }
  }
}

/** Ignores the date of stock that ran out. */
function getEarliestExpiryDate(
  items: (InventoryItem | undefined)[],
): string | undefined {
  return min(items.map(item => (item?.quantity ? item.expiryDate : undefined)));
}

const mergeProducts = defineOperation(
  (input: {
    sourceId: string;
    targetId: string;
    /** The source's stock in the target's unit. Required if it cannot convert. */
    stockAmount?: Amount;
  }) => ({ ...input, timestamp: getTimestamp() }),
  (userData, { sourceId, targetId, stockAmount, timestamp }) => {
    const { [sourceId]: source, [targetId]: target } = readDraft(
      userData.products,
    );
    if (!source || !target || source === target) return;

    const product = mergeProductFields(
      source,
      target,
      userData.settings.currency,
    );
    assertQuantityWithinLimit(product.lowStockThreshold ?? 0);
    const { [sourceId]: sourceStock, [targetId]: targetStock } = readDraft(
      userData.inventory,
    );
    if (sourceStock) {
      const addedAmount = addStock(
        userData,
        product,
        stockAmount ?? sourceStock,
        {
          newInventoryItemId: sourceStock.id,
          timestamp,
        },
      );
      if (!addedAmount && sourceStock.quantity > 0) return;

      const mergedStock = userData.inventory[targetId];
      if (mergedStock) {
        mergedStock.location = (targetStock ?? sourceStock).location;
        mergedStock.expiryDate = getEarliestExpiryDate([
          sourceStock,
          targetStock,
        ]);
      }
    }

    userData.products[targetId] = product;
    reassignReferences(userData, sourceId, targetId);
    delete userData.inventory[sourceId];
    delete userData.products[sourceId];
  },
);

export const productOperations = {
  addProduct,
  updateProduct,
  removeProductFromLists,
  deleteProduct,
  mergeProducts,
};
