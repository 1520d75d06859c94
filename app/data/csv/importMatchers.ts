import memoize from 'lodash-es/memoize';
import sortBy from 'lodash-es/sortBy';

import { classifyProduct } from '@app/data/catalog/classifyProduct';
import type { PriceRecord, Product, Store, UserData } from '@app/data/entities';
import { cleanText } from '@app/data/itemText/cleanText';
import type { Language } from '@app/data/languages';
import { createProduct, findProductByName } from '@app/data/products';
import { createNewStore, findStoreByName } from '@app/data/stores';
import { getNameKey } from '@app/data/text';

import type { ImportPlan } from './importPlan';
import type { PriceRow } from './priceRow';

interface ProductMatcher extends Pick<
  ImportPlan,
  'newProducts' | 'newBarcodes'
> {
  findProduct(row: PriceRow): Product | undefined;
  /** Finds or creates the product of `row`, and gives it the row's barcode. */
  resolveProduct(row: PriceRow): Product;
}

interface StoreMatcher extends Pick<ImportPlan, 'newStores'> {
  /** Finds or creates the store. A removed store stays removed. */
  resolveStore(name: string): Store;
}

interface RecordMatcher {
  addSavedRecord(record: PriceRecord): void;
  /** Each saved record matches one row, so identical rows of a file all count. */
  consumeMatch(row: PriceRow, product: Product | undefined): boolean;
}

function getMatchKey(name = ''): string {
  return getNameKey(cleanText(name));
}

function getProductKey(name: string, brand: string | undefined): string {
  return `${getMatchKey(name)}\n${getMatchKey(brand)}`;
}

/** Matches by barcode, then by name and brand, then by name if one side has no brand. */
export function createImportProductMatcher(
  savedProducts: Record<string, Product>,
  language: Language,
  createId: () => string,
): ProductMatcher {
  const newProducts: Product[] = [];
  const newBarcodes: ImportPlan['newBarcodes'] = [];
  const productsByGtin = new Map<string | undefined, Product>();
  const productsByKey = new Map<string, Product>();
  // The most used product is indexed last and replaces others with its key.
  for (const product of sortBy(Object.values(savedProducts), 'useCount')) {
    productsByKey.set(getProductKey(product.name, product.brand), product);
    product.barcodes.forEach(gtin => productsByGtin.set(gtin, product));
  }

  function findProduct({ productName, brand, gtin }: PriceRow) {
    const exactMatch =
      productsByGtin.get(gtin) ??
      productsByKey.get(getProductKey(productName, brand));
    if (exactMatch) return exactMatch;

    const nameMatch = findProductByName(savedProducts, cleanText(productName));
    return brand && nameMatch?.brand ? undefined : nameMatch;
  }

  function addProduct({ productName: name, brand, unit }: PriceRow) {
    const { category, imageId } = classifyProduct(name, language) ?? {};
    // The row's unit, not the catalog's, so that the imported price applies.
    const product = createProduct(
      { name, brand, category, imageId, defaultUnit: unit },
      createId(),
    );
    newProducts.push(product);
    productsByKey.set(getProductKey(name, brand), product);
    return product;
  }

  function resolveProduct(row: PriceRow) {
    const product = findProduct(row) ?? addProduct(row);
    if (row.gtin && !productsByGtin.has(row.gtin)) {
      productsByGtin.set(row.gtin, product);
      newBarcodes.push({ productId: product.id, gtin: row.gtin });
    }
    return product;
  }

  return { newProducts, newBarcodes, findProduct, resolveProduct };
}

export function createStoreMatcher(
  savedStores: Record<string, Store>,
  createId: () => string,
): StoreMatcher {
  const newStores: Store[] = [];
  const storesByKey = new Map<string, Store>();

  function addStore(name: string) {
    const store = createNewStore(createId(), name);
    newStores.push(store);
    return store;
  }

  function resolveStore(name: string) {
    const key = getMatchKey(name);
    const store =
      storesByKey.get(key) ??
      findStoreByName(savedStores, name) ??
      findStoreByName(savedStores, key) ??
      addStore(name);
    storesByKey.set(key, store);
    return store;
  }

  return { newStores, resolveStore };
}

/** Compares names, not ids, because a row cannot tell same-named products apart. */
export function createRecordMatcher({
  products,
  stores,
}: UserData): RecordMatcher {
  const unmatchedCounts = new Map<string, number>();
  const getCachedMatchKey = memoize(getMatchKey);

  function getRecordKey(
    productName: string | undefined,
    storeName: string | undefined,
    { date, unitPrice, unit }: Pick<PriceRecord, 'date' | 'unitPrice' | 'unit'>,
  ) {
    const productKey = getCachedMatchKey(productName);
    const storeKey = getCachedMatchKey(storeName);
    return [productKey, storeKey, date, unitPrice, unit].join('\n');
  }

  function addSavedRecord(record: PriceRecord) {
    const storeName = record.storeId && stores[record.storeId]?.name;
    const key = getRecordKey(
      products[record.productId]?.name,
      storeName,
      record,
    );
    unmatchedCounts.set(key, (unmatchedCounts.get(key) ?? 0) + 1);
  }

  function consumeMatch(row: PriceRow, product: Product | undefined) {
    const key = getRecordKey(
      product?.name ?? row.productName,
      row.storeName,
      row,
    );
    const unmatchedCount = unmatchedCounts.get(key) ?? 0;
    if (unmatchedCount > 0) unmatchedCounts.set(key, unmatchedCount - 1);
    return unmatchedCount > 0;
  }

  return { addSavedRecord, consumeMatch };
}
