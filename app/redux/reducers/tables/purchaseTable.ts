import type { ListItem, Purchase, UserData } from '@app/data/entities';
import { findRecord } from '@app/data/monthlyTable';
import { type PriceInput, resolvePriceInput } from '@app/data/prices';

import { replaceListItem } from './listItemTable';
import {
  insertPriceRecord,
  mapMatchingRecords,
  removeRecord,
  replaceRecord,
} from './monthlyRecords';
import { readDraft } from './readDraft';

export function findPurchase(
  userData: UserData,
  purchaseId: string | undefined,
): Purchase | undefined {
  return findRecord(readDraft(userData.purchases), purchaseId);
}

/** The checked item of `purchase`, which exists until its trip is finished. */
function findPurchasedItem(
  userData: UserData,
  purchase: Purchase,
): ListItem | undefined {
  for (const items of Object.values(readDraft(userData.listItems))) {
    const item = items.find(({ purchaseId }) => purchaseId === purchase.id);
    if (item) return item;
  }
  return undefined;
}

/** Stores `purchase` with `price`, and updates its price record and list item. */
export function savePricedPurchase(
  userData: UserData,
  purchase: Purchase,
  price: PriceInput,
  newPriceRecordId: string,
): void {
  const { productId, storeId, date } = purchase;
  const { unitPrice, unit, totalPrice } = resolvePriceInput(
    price,
    purchase,
    userData.settings.currency,
  );
  const item = findPurchasedItem(userData, purchase);
  const id = purchase.priceRecordId ?? newPriceRecordId;
  const record = {
    id,
    productId,
    storeId,
    date,
    unitPrice,
    unit,
    listItemId: item?.id,
  };

  if (purchase.priceRecordId) replaceRecord(userData.priceRecords, record);
  else insertPriceRecord(userData, record);
  replaceRecord(userData.purchases, {
    ...purchase,
    totalPrice,
    priceRecordId: id,
  });
  if (item) {
    replaceListItem(userData, {
      ...item,
      actualUnitPrice: unitPrice,
      actualTotalPrice: price.kind === 'totalPrice' ? totalPrice : undefined,
    });
  }
}

/** Clears the price of `purchase` and of its list item. */
export function clearPurchasePrice(
  userData: UserData,
  purchase: Purchase,
): void {
  replaceRecord(userData.purchases, {
    ...purchase,
    totalPrice: undefined,
    priceRecordId: undefined,
  });
  const item = findPurchasedItem(userData, purchase);
  if (item) {
    replaceListItem(userData, {
      ...item,
      actualUnitPrice: undefined,
      actualTotalPrice: undefined,
    });
  }
}

export function setPurchaseStore(
  userData: UserData,
  purchase: Purchase,
  storeId: string,
): void {
  replaceRecord(userData.purchases, { ...purchase, storeId });
  const record = findRecord(
    readDraft(userData.priceRecords),
    purchase.priceRecordId,
  );
  if (record) replaceRecord(userData.priceRecords, { ...record, storeId });
}

export function removePurchase(userData: UserData, purchase: Purchase): void {
  removeRecord(userData.purchases, purchase);
  if (purchase.priceRecordId) {
    removeRecord(userData.priceRecords, {
      id: purchase.priceRecordId,
      date: purchase.date,
    });
  }
}

/** Makes the price records of `items` independent of them. */
export function detachPriceRecords(
  userData: UserData,
  items: readonly ListItem[],
): void {
  const pricedItemIds = new Set(
    items
      .filter(item => item.actualUnitPrice !== undefined)
      .map(item => item.id),
  );
  if (pricedItemIds.size === 0) return;

  mapMatchingRecords(
    userData.priceRecords,
    ({ listItemId }) =>
      listItemId !== undefined && pricedItemIds.has(listItemId),
    record => [{ ...record, listItemId: undefined }],
  );
}
