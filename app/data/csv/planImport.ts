import { checkCountLimit } from '@app/data/backup/findExceededLimit';
import type { UserData } from '@app/data/entities';
import type { Language } from '@app/data/languages';
import { COUNT_LIMITS } from '@app/data/limits';

import { type DateOrder, resolveDateOrder } from './csvDates';
import { listIgnoredColumns } from './csvHeader';
import type { CsvRow } from './csvText';
import {
  createImportProductMatcher,
  createRecordMatcher,
  createStoreMatcher,
} from './importMatchers';
import {
  getCountsAfterImport,
  type ImportPlan,
  type SkippedRow,
} from './importPlan';
import { getCell, parsePriceRow, type PriceRow } from './priceRow';
import {
  CHUNK_ROW_COUNT,
  type ScanError,
  scanFile,
  type ScannedFile,
} from './scanFile';

export interface ImportOptions {
  userData: UserData;
  /** Only classifies new products. It has no effect on how the file is read. */
  language: Language;
  /** A row with a later date is skipped. */
  today: string;
  createId: () => string;
  /** The user's answer to `ImportPlan.dateAmbiguity`. */
  dateOrder?: DateOrder;
}

export type ImportError = ScanError | { code: 'tooManyStores'; limit: number };

export type ImportResult =
  | { plan: ImportPlan; error?: undefined }
  | { plan?: undefined; error: ImportError };

/** All stores share one stored value, which Android cannot read above about 2 MB. */
const MAX_NEW_STORES = 1_000;
const MAX_REPORTED_VALUE_LENGTH = 100;
/** The share of the progress that `scanFile` takes. */
const SCAN_PROGRESS = 0.3;

function createSkippedRow(
  { lines, header }: ScannedFile,
  { line, cells = [] }: CsvRow,
  { column, reason }: Pick<SkippedRow, 'column' | 'reason'>,
): SkippedRow {
  const text = column ? getCell(cells, column, header) : lines[line - 1];
  const value = (text ?? '').slice(0, MAX_REPORTED_VALUE_LENGTH);
  return { line, column, value, reason };
}

function* buildPlan(
  file: ScannedFile,
  options: ImportOptions,
): Generator<number, ImportPlan> {
  const { userData, language, today, createId } = options;
  const products = createImportProductMatcher(
    userData.products,
    language,
    createId,
  );
  const stores = createStoreMatcher(userData.stores, createId);
  const savedRecords = createRecordMatcher(userData);
  for (const records of Object.values(userData.priceRecords)) {
    records.forEach(savedRecords.addSavedRecord);
    yield SCAN_PROGRESS;
  }

  const plan: ImportPlan = {
    newProducts: products.newProducts,
    newBarcodes: products.newBarcodes,
    newStores: stores.newStores,
    priceRecords: [],
    purchases: [],
    existingRowCount: 0,
    skippedRows: [],
    ignoredColumns: listIgnoredColumns(file.header),
    ...resolveDateOrder(file.dateReadings, options.dateOrder),
  };

  function addRecords(row: PriceRow): void {
    const { date, storeName, amount, unit, unitPrice, totalPrice } = row;
    const productId = products.resolveProduct(row).id;
    const storeId = storeName && stores.resolveStore(storeName).id;
    const id = createId();
    plan.priceRecords.push({ id, productId, storeId, date, unitPrice, unit });
    plan.purchases.push({
      id: createId(),
      productId,
      storeId,
      date,
      quantity: amount.quantity,
      unit: amount.unit,
      totalPrice,
      priceRecordId: id,
    });
  }

  const { currency } = userData.settings;
  const context = { ...file, dateOrder: plan.dateOrder, currency, today };
  for (const [index, csvRow] of file.rows.entries()) {
    if (index % CHUNK_ROW_COUNT === 0)
      yield SCAN_PROGRESS + ((1 - SCAN_PROGRESS) * index) / file.rows.length;

    const { row, error } = parsePriceRow(csvRow.cells, context);
    if (error) {
      plan.skippedRows.push(createSkippedRow(file, csvRow, error));
    } else if (savedRecords.consumeMatch(row, products.findProduct(row))) {
      plan.existingRowCount += 1;
    } else {
      addRecords(row);
    }

    const isOverLimit =
      plan.newProducts.length > COUNT_LIMITS.products ||
      plan.newStores.length > MAX_NEW_STORES;
    if (isOverLimit) break;
  }
  return plan;
}

/**
 * Plans the import of a price history file and changes nothing. After each
 * chunk of rows it yields the progress, from 0 to 1. To cancel, stop iterating.
 */
export function* planImport(
  text: string,
  options: ImportOptions,
): Generator<number, ImportResult> {
  const { file, error } = yield* scanFile(text, SCAN_PROGRESS);
  if (error) return { error };

  const plan = yield* buildPlan(file, options);
  if (plan.newStores.length > MAX_NEW_STORES)
    return { error: { code: 'tooManyStores', limit: MAX_NEW_STORES } };

  for (const [name, count] of getCountsAfterImport(options.userData, plan)) {
    const exceededLimit = checkCountLimit(name, count);
    if (exceededLimit)
      return { error: { code: 'limitExceeded', ...exceededLimit } };
  }
  return { plan };
}
