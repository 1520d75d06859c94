import countBy from 'lodash-es/countBy';
import groupBy from 'lodash-es/groupBy';
import keyBy from 'lodash-es/keyBy';
import mapValues from 'lodash-es/mapValues';
import max from 'lodash-es/max';
import sortBy from 'lodash-es/sortBy';

import type { ExceededLimit } from '@app/data/backup/findExceededLimit';
import { getMonth } from '@app/data/dates';
import type {
  PriceRecord,
  Product,
  Purchase,
  Store,
  UserData,
} from '@app/data/entities';
import {
  countRecords,
  type DatedRecord,
  findRecord,
  type MonthlyTable,
} from '@app/data/monthlyTable';
import { findStoreByName } from '@app/data/stores';

import type { DateAmbiguity, DateOrder } from './csvDates';
import type { PriceColumn } from './csvHeader';
import type { SkipReason } from './priceRow';

export interface SkippedRow {
  /** The 1-based line of the file on which the row starts. */
  line: number;
  /** Absent if the row as a whole is malformed. */
  column?: PriceColumn;
  /** The start of the cell or, without `column`, of the line. */
  value: string;
  reason: SkipReason;
}

export interface ImportPlan {
  newProducts: Product[];
  /** For saved products and for `newProducts`. */
  newBarcodes: { productId: string; gtin: string }[];
  newStores: Store[];
  priceRecords: PriceRecord[];
  /** One for each of `priceRecords`. Stored only if the rows were purchases. */
  purchases: Purchase[];
  /** The rows whose price is already saved. */
  existingRowCount: number;
  skippedRows: SkippedRow[];
  ignoredColumns: string[];
  /** The order in which the dates were read. */
  dateOrder: DateOrder;
  /** Set if the file leaves `dateOrder` open, so the user has to confirm it. */
  dateAmbiguity?: DateAmbiguity;
}

/** The limited counts that `plan` raises, as they are once it is applied. */
export function getCountsAfterImport(
  userData: UserData,
  plan: Pick<ImportPlan, 'newProducts' | 'priceRecords'>,
): [limitName: ExceededLimit['limitName'], count: number][] {
  const { products, priceRecords } = userData;
  const monthCounts = Object.entries(
    countBy(plan.priceRecords, record => getMonth(record.date)),
  ).map(([month, count]) => count + (priceRecords[month]?.length ?? 0));
  return [
    ['products', Object.keys(products).length + plan.newProducts.length],
    ['priceRecords', countRecords(priceRecords) + plan.priceRecords.length],
    ['priceRecordsPerMonth', max(monthCounts) ?? 0],
  ];
}

/** Whether `plan` is already applied, or conflicts with a change made after planning. */
export function isPlanStale(userData: UserData, plan: ImportPlan): boolean {
  const products = [...Object.values(userData.products), ...plan.newProducts];
  const productIds = new Set(products.map(product => product.id));
  const gtins = new Set(products.flatMap(product => product.barcodes));
  return (
    findRecord(userData.priceRecords, plan.priceRecords[0]?.id) !== undefined ||
    plan.priceRecords.some(({ productId }) => !productIds.has(productId)) ||
    plan.newBarcodes.some(({ gtin }) => gtins.has(gtin)) ||
    plan.newStores.some(({ name }) => findStoreByName(userData.stores, name))
  );
}

/** The sort is stable: on one date, `records` follow the saved ones in file order. */
function mergeRecords<Entry extends DatedRecord>(
  table: MonthlyTable<Entry>,
  records: Entry[],
): MonthlyTable<Entry> {
  const changedMonths = mapValues(
    groupBy(records, record => getMonth(record.date)),
    (monthRecords, month) =>
      sortBy([...(table[month] ?? []), ...monthRecords], 'date'),
  );
  return { ...table, ...changedMonths };
}

export function applyImportPlan(
  userData: UserData,
  plan: ImportPlan,
  isPurchases: boolean,
): UserData {
  const products = { ...userData.products, ...keyBy(plan.newProducts, 'id') };
  const barcodesByProductId = groupBy(plan.newBarcodes, 'productId');
  return {
    ...userData,
    products: mapValues(products, product => {
      const gtins = barcodesByProductId[product.id]?.map(({ gtin }) => gtin);
      return gtins
        ? { ...product, barcodes: [...product.barcodes, ...gtins] }
        : product;
    }),
    stores: { ...userData.stores, ...keyBy(plan.newStores, 'id') },
    priceRecords: mergeRecords(userData.priceRecords, plan.priceRecords),
    purchases: isPurchases
      ? mergeRecords(userData.purchases, plan.purchases)
      : userData.purchases,
  };
}
