import range from 'lodash-es/range';

import { getCatalogEntries } from '@app/data/catalog/catalogEntries';
import { shiftDate } from '@app/data/dates';
import type { UserData } from '@app/data/entities';
import {
  buildInventoryItem,
  buildList,
  buildListItem,
  buildPriceRecord,
  buildProduct,
  buildPurchase,
  buildStore,
  buildUserData,
} from '@test/factories';

const LONGEST_PRODUCT_NAME =
  'Organic stone-ground wholegrain spelt and rye sourdough with toasted mixed seeds';
const LONGEST_LIST_NAME =
  'Everything for the big family reunion at the lake in August';
const LONGEST_STORE_NAME = 'Anderson & Daughters Neighborhood Farmers Market';

/** One list, one item, one store and one price. */
export function createMinimalHousehold(
  currency: string,
  today: string,
): UserData {
  return buildUserData({
    lists: [buildList({ storeId: 'greenway' })],
    listItems: [buildListItem()],
    products: [buildProduct({ category: 'dairy', useCount: 1 })],
    inventory: [buildInventoryItem({ location: 'fridge' })],
    stores: [buildStore()],
    priceRecords: [
      buildPriceRecord({ id: 'price', storeId: 'greenway', date: today }),
    ],
    purchases: [
      buildPurchase({
        storeId: 'greenway',
        date: today,
        totalPrice: 1,
        priceRecordId: 'price',
      }),
    ],
    settings: { currency },
  });
}

/** The longest names, seven-digit totals, twelve stores and hundreds of items. */
export function createExtremeHousehold(
  currency: string,
  today: string,
): UserData {
  const stores = [
    LONGEST_STORE_NAME,
    ...range(2, 13).map(number => `Market ${number}`),
  ].map(name => buildStore({ name }));
  const products = [
    buildProduct({
      name: LONGEST_PRODUCT_NAME,
      category: 'produce',
      targetPrice: 1_234_567,
      lowStockThreshold: 999_999,
      pinned: true,
    }),
    ...getCatalogEntries('en')
      .slice(0, 300)
      .map(({ displayName: name, classification }) =>
        buildProduct({ name, ...classification, defaultUnit: 'pcs' }),
      ),
  ];
  const priceRecords = products.flatMap(
    ({ id, targetPrice = 2 }, productIndex) =>
      stores.map((store, storeIndex) =>
        buildPriceRecord({
          productId: id,
          storeId: store.id,
          unitPrice:
            targetPrice +
            (((productIndex + 1) * storeIndex) % 5) -
            (productIndex % 2) * (storeIndex % 2),
          date: shiftDate(today, -storeIndex * 12),
        }),
      ),
  );

  return buildUserData({
    stores,
    products,
    priceRecords,
    lists: [
      buildList({ id: 'weekly', name: LONGEST_LIST_NAME, storeId: 'market 3' }),
    ],
    listItems: products.map(({ id }) => buildListItem({ productId: id })),
    inventory: products.map(({ id, lowStockThreshold = 1 }) =>
      buildInventoryItem({ productId: id, quantity: lowStockThreshold }),
    ),
    purchases: priceRecords.map(({ id, productId, storeId, date, unitPrice }) =>
      buildPurchase({
        productId,
        storeId,
        date,
        totalPrice: unitPrice,
        priceRecordId: id,
      }),
    ),
    settings: { currency },
  });
}
