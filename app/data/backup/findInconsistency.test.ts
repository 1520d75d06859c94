import cloneDeep from 'lodash-es/cloneDeep';
import set from 'lodash-es/set';
import unset from 'lodash-es/unset';

import { buildUserData } from '@test/factories';
import backupFixture from '@test/fixtures/backup-v1.json';

import { findInconsistency } from './findInconsistency';

it('accepts empty data', () => {
  expect(findInconsistency(buildUserData())).toBeUndefined();
});

it('accepts data that uses every field', () => {
  expect(findInconsistency(backupFixture.userData)).toBeUndefined();
});

// prettier-ignore
it.each([
  ['products.milk.id', 'other', 'products.milk has id other'],
  ['lists.party.id', 'other', 'lists.party has id other'],
  ['stores.corner.id', 'other', 'stores.corner has id other'],
  ['inventory.milk.productId', 'cheese', 'inventory.milk has productId cheese'],
  ['listItems.weekly.1.listId', 'party', 'listItems.weekly contains item-cheese with listId party'],
  ['priceRecords.2026-12.0.date', '2026-11-30', 'priceRecords.2026-12 contains price-cheese with date 2026-11-30'],
  ['purchases.2026-12.0.date', '2027-01-01', 'purchases.2026-12 contains purchase-cheese with date 2027-01-01'],
  ['priceRecords.2026-12.0.date', '2026-12-31', 'priceRecords.2026-12 is not ordered by date at price-storeless'],
  ['listItems.weekly.1.id', 'item-milk', 'list item id item-milk is not unique'],
  ['inventory.cheese.id', 'stock-milk', 'inventory item id stock-milk is not unique'],
  ['priceRecords.2026-12.0.id', 'price-milk', 'price record id price-milk is not unique'],
  ['purchases.2026-12.0.id', 'purchase-milk', 'purchase id purchase-milk is not unique'],
  ['products.cheese.barcodes', ['4006381333931'], 'barcode 4006381333931 is not unique'],
  ['stores.corner.name', 'GREENWAY', 'store name greenway is not unique'],
  ['listItems.weekly.1.purchaseId', 'purchase-milk', 'purchaseId purchase-milk is not unique'],
  ['purchases.2026-12.0.priceRecordId', 'price-milk', 'priceRecordId price-milk is not unique'],
  ['listItems.weekly.1.productId', 'other', 'item-cheese references the missing product other'],
  ['priceRecords.2026-12.0.productId', 'constructor', 'price-cheese references the missing product constructor'],
  ['purchases.2026-12.0.storeId', 'other', 'purchase-cheese references the missing store other'],
  ['lists.party.storeId', 'other', 'party references the missing store other'],
  ['listItems.weekly.0.checked', false, 'item-milk is unchecked but has check-off fields'],
  ['listItems.weekly.0.transferred', false, 'item-milk has transferred false, which contradicts its transferredAmount'],
  ['listItems.weekly.0.purchaseId', 'purchase-cheese', 'item-milk references the missing or unrelated purchase purchase-cheese'],
  ['purchases.2027-01.0.date', '2027-01-06', 'purchase-milk references the missing or unrelated price record price-milk'],
  ['priceRecords.2026-12.0.listItemId', 'item-cheese', 'price-cheese references the missing or unrelated list item item-cheese'],
])('reports %s set to %j', (path, value, expected) => {
  const userData = set(cloneDeep(backupFixture.userData), path, value);

  expect(findInconsistency(userData)).toBe(expected);
});

// prettier-ignore
it.each([
  ['lists.party', 'lists.party is missing'],
  ['listItems.party', 'listItems.party is missing'],
  ['products.cheese', 'item-cheese references the missing product cheese'],
  ['stores.corner', 'price-cheese references the missing store corner'],
  ['purchases.2027-01', 'item-milk references the missing or unrelated purchase purchase-milk'],
  ['priceRecords.2027-01', 'purchase-milk references the missing or unrelated price record price-milk'],
])('reports the removal of %s', (path, expected) => {
  const userData = cloneDeep(backupFixture.userData);
  unset(userData, path);

  expect(findInconsistency(userData)).toBe(expected);
});
