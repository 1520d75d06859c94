import groupBy from 'lodash-es/groupBy';
import keyBy from 'lodash-es/keyBy';
import sortBy from 'lodash-es/sortBy';
import uniqueId from 'lodash-es/uniqueId';

import { getMonth } from '@app/data/dates';
import type {
  InventoryItem,
  ListItem,
  PriceRecord,
  Product,
  Purchase,
  Settings,
  ShoppingList,
  Store,
  UserData,
} from '@app/data/entities';
import { createEmptyUserData } from '@app/data/userData';

// A named entity's id defaults to its lowercase name, and references default to
// the product "Milk" and the list "Weekly".

export const TODAY = '2027-03-15';
/** Noon of `TODAY` in the tests' time zone. */
export const NOW = '2027-03-15T19:00:00.000Z';

export function buildProduct(fields: Partial<Product> = {}): Product {
  const { name = 'Milk' } = fields;
  return {
    id: name.toLowerCase(),
    name,
    barcodes: [],
    defaultUnit: 'pcs',
    pinned: false,
    useCount: 0,
    source: 'manual',
    ...fields,
  };
}

export function buildList(fields: Partial<ShoppingList> = {}): ShoppingList {
  const { name = 'Weekly' } = fields;
  return {
    id: name.toLowerCase(),
    name,
    imageId: 'cart',
    sortIndex: 0,
    createdAt: NOW,
    updatedAt: NOW,
    ...fields,
  };
}

export function buildStore(fields: Partial<Store> = {}): Store {
  const { name = 'Greenway' } = fields;
  return {
    id: name.toLowerCase(),
    name,
    deleted: false,
    categoryOrder: [],
    isCategoryOrderManual: false,
    ...fields,
  };
}

export function buildListItem(fields: Partial<ListItem> = {}): ListItem {
  const { listId = 'weekly', productId = 'milk' } = fields;
  return {
    id: `${listId}-${productId}`,
    listId,
    productId,
    quantity: 1,
    unit: 'pcs',
    checked: false,
    transferred: false,
    ...fields,
  };
}

export function buildInventoryItem(
  fields: Partial<InventoryItem> = {},
): InventoryItem {
  return {
    id: uniqueId('stock-'),
    productId: 'milk',
    quantity: 1,
    unit: 'pcs',
    location: 'pantry',
    updatedAt: NOW,
    ...fields,
  };
}

export function buildPriceRecord(
  fields: Partial<PriceRecord> = {},
): PriceRecord {
  return {
    id: uniqueId('price-'),
    productId: 'milk',
    unitPrice: 1,
    unit: 'pcs',
    date: TODAY,
    ...fields,
  };
}

export function buildPurchase(fields: Partial<Purchase> = {}): Purchase {
  return {
    id: uniqueId('purchase-'),
    productId: 'milk',
    date: TODAY,
    quantity: 1,
    unit: 'pcs',
    ...fields,
  };
}

export interface UserDataFixture {
  lists?: ShoppingList[];
  listItems?: ListItem[];
  products?: Product[];
  inventory?: InventoryItem[];
  stores?: Store[];
  priceRecords?: PriceRecord[];
  purchases?: Purchase[];
  settings?: Partial<Settings>;
}

export function buildMonthlyTable<Entry extends { date: string }>(
  records: Entry[] = [],
): Record<string, Entry[]> {
  return groupBy(sortBy(records, 'date'), record => getMonth(record.date));
}

export function buildUserData(fixture: UserDataFixture = {}): UserData {
  const { lists = [] } = fixture;
  const itemsByListId = groupBy(fixture.listItems, 'listId');
  return {
    lists: keyBy(lists, 'id'),
    listItems: Object.fromEntries(
      lists.map(({ id }) => [id, itemsByListId[id] ?? []]),
    ),
    products: keyBy(fixture.products, 'id'),
    inventory: keyBy(fixture.inventory, 'productId'),
    stores: keyBy(fixture.stores, 'id'),
    priceRecords: buildMonthlyTable(fixture.priceRecords),
    purchases: buildMonthlyTable(fixture.purchases),
    settings: { ...createEmptyUserData('USD').settings, ...fixture.settings },
  };
}
