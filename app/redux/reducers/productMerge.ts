import min from 'lodash-es/min';

import type { InventoryItem, Product, UserData } from '@app/data/entities';
import { assertQuantityWithinLimit } from '@app/data/limits';
import {
  getConflictingPackageSize,
  mergeProductFields,
  unpackAmount,
  unpackListItem,
  unpackPrice,
} from '@app/data/productMerge';
import type { Amount } from '@app/data/units';

import { defineOperation, getTimestamp } from './defineOperation';
import { addStock, rescaleTransfers } from './tables/inventoryTable';
import {
  getListItems,
  insertListItem,
  removeListItems,
} from './tables/listItemTable';
import { mapMatchingRecords } from './tables/monthlyRecords';
import { readDraft } from './tables/readDraft';

function reassignReferences(
  userData: UserData,
  source: Product,
  target: Product,
): void {
  const { currency } = userData.settings;
  const packageSize = getConflictingPackageSize(source, target);
  const productId = target.id;
  const isOfSource = (entry: { productId: string }) =>
    entry.productId === source.id;

  mapMatchingRecords(userData.priceRecords, isOfSource, record => [
    { ...unpackPrice(record, packageSize, currency), productId },
  ]);
  mapMatchingRecords(userData.purchases, isOfSource, sourcePurchase => {
    const purchase = {
      ...unpackAmount(sourcePurchase, packageSize),
      productId,
    };
    assertQuantityWithinLimit(purchase.quantity);
    return [purchase];
  });

  for (const listId of Object.keys(userData.lists)) {
    for (const sourceItem of removeListItems(userData, listId, isOfSource)) {
      const item = {
        ...unpackListItem(sourceItem, packageSize, currency),
        productId,
      };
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
      const amount =
        stockAmount ??
        unpackAmount(sourceStock, getConflictingPackageSize(source, target));
      const addedAmount = addStock(userData, product, amount, {
        newInventoryItemId: sourceStock.id,
        timestamp,
      });
      if (!addedAmount && sourceStock.quantity > 0) return;
      if (stockAmount) rescaleTransfers(userData, source, stockAmount);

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
    reassignReferences(userData, source, target);
    delete userData.inventory[sourceId];
    delete userData.products[sourceId];
  },
);

export const productMergeOperations = { mergeProducts };
