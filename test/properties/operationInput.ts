import fc from 'fast-check';

import { BUILT_IN_CATEGORIES } from '@app/data/categories';
import { shiftDate } from '@app/data/dates';
import type { UserData } from '@app/data/entities';
import { BUILT_IN_LOCATIONS } from '@app/data/locations';
import { type Unit, UNITS } from '@app/data/units';
import { buildListItem, buildPriceRecord, TODAY } from '@test/factories';

/** The id of an entity that no longer exists, as a stale screen would send it. */
const MISSING_ID = 'missing';

const amountArbitrary = fc.record(
  {
    quantity: fc.constantFrom(0.001, 0.1, 0.25, 1, 1, 2, 3, 6, 500, 999_999),
    unit: fc.oneof(fc.constant<Unit>('pcs'), fc.constantFrom(...UNITS)),
  },
  { noNullPrototype: true },
);

/** Small value sets make names, barcodes and dates collide. */
export const randomValuesArbitrary = fc.record({
  index: fc.nat(999),
  otherIndex: fc.nat(999),
  flag: fc.boolean(),
  name: fc.constantFrom('Milk', 'MILK', 'Rice', 'Œufs', '牛乳', 'constructor'),
  barcode: fc.constantFrom('3017620422003', '0036000291452', '0042100005264'),
  category: fc.constantFrom(...BUILT_IN_CATEGORIES, 'Garden', undefined),
  date: fc.nat(120).map(dayCount => shiftDate(TODAY, -dayCount)),
  price: fc.nat(2000).map(cents => cents / 100),
  amount: amountArbitrary,
});

export type RandomValues =
  typeof randomValuesArbitrary extends fc.Arbitrary<infer Value>
    ? Value
    : never;

export type OperationInput = ReturnType<typeof resolveOperationInput>;

/** Adds the entities of `userData` that the random indexes select. */
export function resolveOperationInput(
  values: RandomValues,
  userData: UserData,
  backup: UserData,
) {
  const pickEntry = <Entry>(entries: Entry[], index = values.index) =>
    entries[index % entries.length];
  const pickId = (table: object, index?: number) =>
    pickEntry(Object.keys(table), index) ?? MISSING_ID;

  const items = Object.values(userData.listItems).flat();
  const missingItem = buildListItem({ listId: MISSING_ID });
  const purchases = Object.values(userData.purchases).flat();
  const priceRecords = Object.values(userData.priceRecords).flat();
  const stores = Object.values(userData.stores).filter(store => !store.deleted);
  const { customLocations } = userData.settings;
  const { name, category, amount, barcode, flag, otherIndex } = values;

  return {
    ...values,
    userData,
    backup,
    candidate: {
      name,
      category,
      defaultUnit: amount.unit,
      barcodes: flag ? [barcode] : [],
    },
    listId: pickId(userData.lists),
    otherListId: pickId(userData.lists, otherIndex),
    productId: pickId(userData.products),
    otherProductId: pickId(userData.products, otherIndex),
    storeId: pickId(userData.stores),
    activeStoreId: pickEntry([...stores, undefined], otherIndex)?.id,
    item: pickEntry(items) ?? missingItem,
    checkedItem: pickEntry(items.filter(item => item.checked)) ?? missingItem,
    recentPurchaseId: pickEntry(purchases.slice(-3))?.id ?? MISSING_ID,
    priceRecord: pickEntry(priceRecords) ?? buildPriceRecord(),
    location: pickEntry([...BUILT_IN_LOCATIONS, ...customLocations]) ?? name,
  };
}
