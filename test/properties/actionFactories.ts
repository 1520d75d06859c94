import type { UnknownAction } from '@reduxjs/toolkit';
import cloneDeep from 'lodash-es/cloneDeep';
import { v4 as createId } from 'uuid';

import { derivePackageSize } from '@app/data/packageSize';
import { getPriceUnit } from '@app/data/units';
import { cacheLookupResult } from '@app/redux/lookupCacheSlice';
import { continueOperation, undoOperation } from '@app/redux/rootReducer';
import { operations } from '@app/redux/userDataSlice';
import { planCsv } from '@test/fixtures/csvImport';

import type { OperationInput } from './operationInput';

/** Returns `undefined` if no screen offers the operation in that state. */
type ActionFactory = (input: OperationInput) => UnknownAction | undefined;

const imageId = 'cart';

export const actionFactories = {
  createList: ({ name, activeStoreId }) =>
    operations.createList({ name, imageId, storeId: activeStoreId }),
  updateList: ({ listId, name }) =>
    operations.updateList({ id: listId, name, imageId }),
  setListStore: ({ listId, activeStoreId }) =>
    operations.setListStore({ listId, storeId: activeStoreId }),
  moveTripToStore: ({ listId, storeId }) =>
    operations.moveTripToStore({ listId, storeId }),
  reorderLists: ({ userData }) =>
    operations.reorderLists(Object.keys(userData.lists).reverse()),
  duplicateList: ({ userData, listId, name }) =>
    operations.duplicateList({
      fields: { name, imageId },
      items: userData.listItems[listId] ?? [],
    }),
  splitList: ({ item, name, activeStoreId: storeId }) =>
    storeId === undefined
      ? undefined
      : operations.splitList({
          listId: item.listId,
          storeId,
          itemIds: [item.id],
          newListFields: { name, imageId, storeId },
        }),
  deleteList: ({ listId }) => operations.deleteList(listId),

  addListItems: ({ listId, candidate, amount, productId }) =>
    operations.addListItems({
      listId,
      entries: [
        { candidate, amount },
        { candidate: { ...candidate, id: productId }, amount },
      ],
    }),
  updateListItem: ({ item, amount, name, flag }) =>
    operations.updateListItem({
      itemKey: item,
      amount,
      note: name,
      isFirstUse: flag,
    }),
  moveListItems: ({ item, otherListId }) =>
    operations.moveListItems({
      listId: item.listId,
      itemIds: [item.id],
      targetListId: otherListId,
    }),
  deleteListItem: ({ item }) => operations.deleteListItem(item),

  checkItem: ({ item }) => operations.checkItem(item),
  transferItem: ({ checkedItem, amount, flag }) =>
    continueOperation(
      operations.transferItem({
        itemKey: checkedItem,
        amount,
        packageSize: flag ? derivePackageSize(checkedItem, amount) : undefined,
      }),
    ),
  uncheckItem: ({ checkedItem }) => operations.uncheckItem(checkedItem),
  reuseItem: ({ checkedItem }) => operations.reuseItem(checkedItem),
  finishTrip: ({ checkedItem: { listId }, flag }) =>
    operations.finishTrip({ listId, shouldKeepItems: flag }),

  setPurchasePrice: ({ recentPurchaseId, price, flag, activeStoreId }) =>
    operations.setPurchasePrice({
      purchaseId: recentPurchaseId,
      price: { kind: flag ? 'unitPrice' : 'totalPrice', value: price },
      storeId: activeStoreId,
    }),
  addPriceRecord: ({ productId, activeStoreId, price, amount, date }) =>
    operations.addPriceRecord({
      productId,
      storeId: activeStoreId,
      unitPrice: price,
      unit: getPriceUnit(amount.unit),
      date,
    }),
  deletePriceRecord: ({ priceRecord }) =>
    operations.deletePriceRecord(priceRecord),

  addProduct: ({ candidate }) => operations.addProduct(candidate),
  updateProduct: ({ productId, candidate, amount, price, flag }) =>
    operations.updateProduct({
      productId,
      changes: {
        ...candidate,
        targetPrice: price,
        lowStockThreshold: amount.quantity,
      },
      stockQuantity: flag ? undefined : amount.quantity,
    }),
  removeProductFromLists: ({ productId }) =>
    operations.removeProductFromLists(productId),
  deleteProduct: ({ productId }) => operations.deleteProduct(productId),
  mergeProducts: ({ productId, otherProductId, amount, flag }) =>
    operations.mergeProducts({
      sourceId: productId,
      targetId: otherProductId,
      stockAmount: flag ? amount : undefined,
    }),

  saveInventoryItem: ({ candidate, amount, location, date }) =>
    operations.saveInventoryItem({
      candidate,
      fields: { ...amount, location, expiryDate: date },
    }),
  addToInventory: ({ productId, amount }) =>
    operations.addToInventory({ productId, amount }),
  adjustStock: ({ productId, amount: { quantity }, flag }) =>
    operations.adjustStock({
      productId,
      difference: flag ? quantity : -quantity,
    }),
  deleteInventoryItem: ({ productId }) =>
    operations.deleteInventoryItem(productId),
  addLocation: ({ name }) => operations.addLocation(name),
  renameLocation: ({ name, location }) =>
    operations.renameLocation({ oldName: name, newName: location }),
  deleteLocation: ({ name }) => operations.deleteLocation(name),

  createStore: ({ name }) => operations.createStore(name),
  renameStore: ({ storeId, name }) => operations.renameStore({ storeId, name }),
  setCategoryOrder: ({ storeId, category = 'dairy' }) =>
    operations.setCategoryOrder({ storeId, categoryOrder: [category] }),
  setCategoryOrderLearning: ({ storeId, flag }) =>
    operations.setCategoryOrderLearning({ storeId, isEnabled: flag }),
  deleteStore: ({ storeId }) => operations.deleteStore(storeId),

  updateSettings: ({ flag }) =>
    operations.updateSettings({
      autoTransfer: flag,
      currency: flag ? 'USD' : 'JPY',
    }),
  replaceUserData: ({ backup }) =>
    operations.replaceUserData(cloneDeep(backup)),
  importPrices: ({ userData, date, name, price, barcode, flag }) => {
    const text = `date,product,store,price,barcode\n${date},${name},Market,${price},${barcode}`;
    const { plan } = planCsv(text, { userData, createId });
    return plan && operations.importPrices({ plan, isPurchases: flag });
  },
  undoOperation: () => undoOperation(),
  cacheLookupResult: ({ barcode, flag }) =>
    cacheLookupResult({
      barcode,
      found: flag,
      payload: {},
      fetchedAt: new Date().toISOString(),
    }),
} satisfies Record<string, ActionFactory>;

export type ActionName = keyof typeof actionFactories;
