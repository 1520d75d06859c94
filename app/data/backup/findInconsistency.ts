import { getMonth } from '@app/data/dates';
import type { ListItem, UserData } from '@app/data/entities';
import type { DatedRecord, MonthlyTable } from '@app/data/monthlyTable';
import { getNameKey } from '@app/data/text';

/** Descriptions of violated invariants, produced on demand. */
type Violations = Generator<string, void>;

function indexById<Entry extends { id: string }>(
  table: Record<string, Entry[]>,
): Map<string, Entry> {
  const entries = Object.values(table).flat();
  return new Map(entries.map(entry => [entry.id, entry]));
}

function* checkKeys(userData: UserData): Violations {
  for (const tableName of ['lists', 'products', 'stores'] as const) {
    for (const [key, { id }] of Object.entries(userData[tableName])) {
      if (id !== key) yield `${tableName}.${key} has id ${id}`;
    }
  }
  for (const [key, { productId }] of Object.entries(userData.inventory)) {
    if (productId !== key) yield `inventory.${key} has productId ${productId}`;
  }
  for (const listId of Object.keys(userData.lists)) {
    if (!Object.hasOwn(userData.listItems, listId))
      yield `listItems.${listId} is missing`;
  }
  for (const [key, items] of Object.entries(userData.listItems)) {
    if (!Object.hasOwn(userData.lists, key)) yield `lists.${key} is missing`;
    for (const { id, listId } of items) {
      if (listId !== key)
        yield `listItems.${key} contains ${id} with listId ${listId}`;
    }
  }
}

function* checkMonths(
  tableName: string,
  table: MonthlyTable<DatedRecord>,
): Violations {
  for (const [month, records] of Object.entries(table)) {
    let previousDate = '';
    for (const { id, date } of records) {
      if (getMonth(date) !== month)
        yield `${tableName}.${month} contains ${id} with date ${date}`;
      if (date < previousDate)
        yield `${tableName}.${month} is not ordered by date at ${id}`;
      previousDate = date;
    }
  }
}

function* checkUniqueness(userData: UserData): Violations {
  const getEntityIds = (
    table: Record<string, { id: string } | { id: string }[]>,
  ) =>
    Object.values(table)
      .flat()
      .map(entry => entry.id);
  const uniqueValues = {
    'list item id': getEntityIds(userData.listItems),
    'inventory item id': getEntityIds(userData.inventory),
    'price record id': getEntityIds(userData.priceRecords),
    'purchase id': getEntityIds(userData.purchases),
    barcode: Object.values(userData.products).flatMap(product => [
      ...new Set(product.barcodes),
    ]),
    'store name': Object.values(userData.stores).map(store =>
      getNameKey(store.name),
    ),
    purchaseId: Object.values(userData.listItems)
      .flat()
      .flatMap(item => item.purchaseId ?? []),
    priceRecordId: Object.values(userData.purchases)
      .flat()
      .flatMap(purchase => purchase.priceRecordId ?? []),
  };

  for (const [label, values] of Object.entries(uniqueValues)) {
    const seenValues = new Set<string>();
    for (const value of values) {
      if (seenValues.has(value)) yield `${label} ${value} is not unique`;
      seenValues.add(value);
    }
  }
}

function* checkProductAndStoreReferences(userData: UserData): Violations {
  const entities: { id: string; productId?: string; storeId?: string }[] = [
    ...Object.values(userData.lists),
    ...Object.values(userData.listItems).flat(),
    ...Object.values(userData.inventory),
    ...Object.values(userData.priceRecords).flat(),
    ...Object.values(userData.purchases).flat(),
  ];
  for (const { id, productId, storeId } of entities) {
    if (productId && !Object.hasOwn(userData.products, productId))
      yield `${id} references the missing product ${productId}`;
    if (storeId && !Object.hasOwn(userData.stores, storeId))
      yield `${id} references the missing store ${storeId}`;
  }
}

function* checkItemState(item: ListItem): Violations {
  const hasCheckOffFields = [
    item.checkedAt,
    item.purchaseId,
    item.actualUnitPrice,
    item.actualTotalPrice,
    item.transferredAmount,
  ].some(value => value !== undefined);
  if (hasCheckOffFields && !item.checked)
    yield `${item.id} is unchecked but has check-off fields`;
  if (item.transferred !== (item.transferredAmount !== undefined))
    yield `${item.id} has transferred ${item.transferred}, which contradicts its transferredAmount`;
}

/** A checked item links to its purchase, that to its price record, and that back to the item. */
function* checkPurchaseLinks(userData: UserData): Violations {
  const items = indexById(userData.listItems);
  const purchases = indexById(userData.purchases);
  const priceRecords = indexById(userData.priceRecords);

  for (const { id, productId, purchaseId } of items.values()) {
    if (purchaseId && purchases.get(purchaseId)?.productId !== productId)
      yield `${id} references the missing or unrelated purchase ${purchaseId}`;
  }
  for (const { id, productId, date, priceRecordId } of purchases.values()) {
    if (!priceRecordId) continue;
    const record = priceRecords.get(priceRecordId);
    if (record?.productId !== productId || record.date !== date)
      yield `${id} references the missing or unrelated price record ${priceRecordId}`;
  }
  for (const { id, listItemId } of priceRecords.values()) {
    if (!listItemId) continue;
    const purchaseId = items.get(listItemId)?.purchaseId;
    if (!purchaseId || purchases.get(purchaseId)?.priceRecordId !== id)
      yield `${id} references the missing or unrelated list item ${listItemId}`;
  }
}

function* checkInvariants(userData: UserData): Violations {
  yield* checkKeys(userData);
  yield* checkMonths('priceRecords', userData.priceRecords);
  yield* checkMonths('purchases', userData.purchases);
  yield* checkUniqueness(userData);
  yield* checkProductAndStoreReferences(userData);
  for (const item of Object.values(userData.listItems).flat())
    yield* checkItemState(item);
  yield* checkPurchaseLinks(userData);
}

/**
 * Describes the first violated invariant that spans fields or tables.
 * `userDataSchema` covers the individual fields.
 */
export function findInconsistency(userData: UserData): string | undefined {
  const [violation] = checkInvariants(userData);
  return violation;
}
