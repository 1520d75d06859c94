import { v4 as createId } from 'uuid';

import { getMonth } from '@app/data/dates';
import type { PriceRecord } from '@app/data/entities';
import type { PriceInput } from '@app/data/prices';

import { defineOperation } from './defineOperation';
import { insertPriceRecord, removeRecord } from './tables/monthlyRecords';
import {
  clearPurchasePrice,
  findPurchase,
  savePricedPurchase,
} from './tables/purchaseTable';
import { readDraft } from './tables/readDraft';

const setPurchasePrice = defineOperation(
  (input: {
    purchaseId: string;
    price: PriceInput;
    storeId: string | undefined;
  }) => ({
    ...input,
    newPriceRecordId: createId(),
  }),
  (userData, { purchaseId, price, storeId, newPriceRecordId }) => {
    const purchase = findPurchase(userData, purchaseId);
    if (!purchase) return;
    savePricedPurchase(
      userData,
      { ...purchase, storeId },
      price,
      newPriceRecordId,
    );
  },
);

/** A price that the user saw, which is not a purchase. */
const addPriceRecord = defineOperation(
  (fields: Omit<PriceRecord, 'id' | 'listItemId'>) => ({
    ...fields,
    id: createId(),
  }),
  (userData, record) => {
    if (userData.products[record.productId])
      insertPriceRecord(userData, record);
  },
);

const deletePriceRecord = defineOperation(
  ({ id, date }: PriceRecord) => ({ id, date }),
  (userData, record) => {
    const purchase = readDraft(userData.purchases)[getMonth(record.date)]?.find(
      ({ priceRecordId }) => priceRecordId === record.id,
    );
    if (purchase) clearPurchasePrice(userData, purchase);
    removeRecord(userData.priceRecords, record);
  },
);

export const priceOperations = {
  setPurchasePrice,
  addPriceRecord,
  deletePriceRecord,
};
