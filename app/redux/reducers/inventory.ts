import { v4 as createId } from 'uuid';

import {
  hasUnitDependentFields,
  type InventoryFields,
} from '@app/data/inventory';
import { assertQuantityWithinLimit } from '@app/data/limits';
import type { ProductCandidate } from '@app/data/products';
import { type Amount, convertQuantity } from '@app/data/units';

import { defineOperation, getTimestamp } from './defineOperation';
import {
  addStock,
  changeStock,
  rescaleTransfers,
} from './tables/inventoryTable';
import { replaceListItem } from './tables/listItemTable';
import { createProductResolver } from './tables/productTable';
import { readDraft } from './tables/readDraft';

const saveInventoryItem = defineOperation(
  (input: { candidate: ProductCandidate; fields: InventoryFields }) => ({
    ...input,
    newProductId: createId(),
    newInventoryItemId: createId(),
    timestamp: getTimestamp(),
  }),
  (
    userData,
    { candidate, fields, newProductId, newInventoryItemId, timestamp },
  ) => {
    const resolveProduct = createProductResolver(userData);
    const product = resolveProduct(
      { ...candidate, defaultUnit: fields.unit },
      newProductId,
    );
    if (!product) return;

    assertQuantityWithinLimit(fields.quantity);
    const isUnitMismatch =
      convertQuantity(fields, product.defaultUnit, product.packageSize) ===
      undefined;
    // Adopting the stock's unit spares the next purchase a mismatch prompt.
    if (isUnitMismatch && !hasUnitDependentFields(product)) {
      product.defaultUnit = fields.unit;
    }
    rescaleTransfers(userData, product, fields);
    userData.inventory[product.id] = {
      ...fields,
      id: userData.inventory[product.id]?.id ?? newInventoryItemId,
      productId: product.id,
      updatedAt: timestamp,
    };
  },
);

/** Has no effect if `amount` cannot convert to the stock unit. */
const addToInventory = defineOperation(
  (input: { productId: string; amount: Amount }) => ({
    ...input,
    newInventoryItemId: createId(),
    timestamp: getTimestamp(),
  }),
  (userData, { productId, amount, ...stockChange }) => {
    const product = userData.products[productId];
    if (product) addStock(userData, product, amount, stockChange);
  },
);

/** `difference` is in the inventory item's unit. */
const adjustStock = defineOperation(
  (input: { productId: string; difference: number }) => ({
    ...input,
    timestamp: getTimestamp(),
  }),
  (userData, { productId, difference, timestamp }) => {
    const item = userData.inventory[productId];
    if (item) changeStock(item, difference, timestamp);
  },
);

const deleteInventoryItem = defineOperation(
  (productId: string) => productId,
  (userData, productId) => {
    delete userData.inventory[productId];
    // A later uncheck must not subtract from stock that is added afterwards.
    for (const item of Object.values(readDraft(userData.listItems)).flat()) {
      if (item.productId !== productId || !item.transferred) continue;
      replaceListItem(userData, {
        ...item,
        transferred: false,
        transferredAmount: undefined,
      });
    }
  },
);

export const inventoryOperations = {
  saveInventoryItem,
  addToInventory,
  adjustStock,
  deleteInventoryItem,
};
