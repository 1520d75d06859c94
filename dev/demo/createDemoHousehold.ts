import kebabCase from 'lodash-es/kebabCase';

import { classifyProduct } from '@app/data/catalog/classifyProduct';
import { shiftDate } from '@app/data/dates';
import type { ListItem, PriceRecord, UserData } from '@app/data/entities';
import { getDefaultLocation } from '@app/data/locations';
import type { Amount } from '@app/data/units';
import { operations, userDataReducer } from '@app/redux/userDataSlice';
import {
  buildInventoryItem,
  buildList,
  buildListItem,
  buildProduct,
  buildStore,
  buildUserData,
} from '@test/factories';

import { createPurchaseHistory } from './createPurchaseHistory';
import {
  HABITS,
  LISTS,
  NOTES,
  PRODUCT_DETAILS,
  STOCK,
  STORES,
  UNPRICED_PRODUCTS,
} from './household';

function getUsualAmount(productName: string): Amount {
  const [, quantity = 1, unit = 'pack'] =
    HABITS.find(([name]) => name === productName) ?? [];
  return { quantity, unit };
}

function createItem(listName: string, productName: string): ListItem {
  return buildListItem({
    listId: kebabCase(listName),
    productId: kebabCase(productName),
    note: NOTES[productName],
    ...getUsualAmount(productName),
  });
}

/** Checks off `item` at its last price, through the app's own operations. */
function buyItem(
  userData: UserData,
  item: ListItem,
  priceRecords: PriceRecord[],
): UserData {
  const storeId = userData.lists[item.listId]?.storeId;
  const records = priceRecords.filter(
    record => record.productId === item.productId,
  );
  const value =
    (records.find(record => record.storeId === storeId) ?? records[0])
      ?.unitPrice ?? 0;
  const checkOff = operations.checkItem(item);
  const pricing = operations.setPurchasePrice({
    purchaseId: checkOff.payload.purchaseId,
    price: { kind: 'unitPrice', value },
    storeId,
  });
  return [checkOff, pricing].reduce(userDataReducer, userData);
}

export function createDemoHousehold(currency: string, today: string): UserData {
  const history = createPurchaseHistory(today, currency);
  const purchases = history.map(entry => entry.purchase);
  const priceRecords = history.map(entry => entry.priceRecord);
  const timestamp = new Date(shiftDate(today, -2)).toISOString();

  const products = [...HABITS.map(([name]) => name), ...UNPRICED_PRODUCTS].map(
    name =>
      buildProduct({
        id: kebabCase(name),
        name,
        ...classifyProduct(name, 'en'),
        defaultUnit: getUsualAmount(name).unit,
        useCount: purchases.filter(
          ({ productId }) => productId === kebabCase(name),
        ).length,
        ...PRODUCT_DETAILS[name],
      }),
  );
  const inventory = Object.entries(STOCK).map(
    ([name, { expiryDayCount, ...fields }]) =>
      buildInventoryItem({
        productId: kebabCase(name),
        ...getUsualAmount(name),
        location: getDefaultLocation(classifyProduct(name, 'en')?.category),
        expiryDate: expiryDayCount
          ? shiftDate(today, expiryDayCount)
          : undefined,
        updatedAt: timestamp,
        ...fields,
      }),
  );
  const userData = buildUserData({
    products,
    inventory,
    purchases,
    priceRecords,
    stores: STORES.map(({ name }) => buildStore({ id: kebabCase(name), name })),
    lists: LISTS.map(({ name, imageId, storeName }, sortIndex) =>
      buildList({
        id: kebabCase(name),
        name,
        imageId,
        storeId: kebabCase(storeName),
        sortIndex,
        createdAt: timestamp,
        updatedAt: timestamp,
      }),
    ),
    listItems: LISTS.flatMap(list =>
      [...list.uncheckedNames, ...list.checkedNames].map(name =>
        createItem(list.name, name),
      ),
    ),
    settings: { currency },
  });

  // The first list is shopped last, which makes it the last used one.
  return LISTS.flatMap(list =>
    list.checkedNames.map(name => createItem(list.name, name)),
  ).reduceRight(
    (current, item) => buyItem(current, item, priceRecords),
    userData,
  );
}
