import { v4 as createId } from 'uuid';

import type { Product, UserData } from '@app/data/entities';
import {
  assertCountWithinLimit,
  assertQuantityWithinLimit,
} from '@app/data/limits';
import { createProduct, type ProductCandidate } from '@app/data/products';
import { convertQuantity } from '@app/data/units';

import { defineOperation } from './defineOperation';
import { rescaleTransfers } from './tables/inventoryTable';
import { removeListItems } from './tables/listItemTable';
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
      const newStock = { quantity: quantity ?? 0, unit };
      rescaleTransfers(userData, { ...product, packageSize }, newStock);
      Object.assign(stock, newStock);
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

export const productOperations = {
  addProduct,
  updateProduct,
  removeProductFromLists,
  deleteProduct,
};
