import memoize from 'lodash-es/memoize';

import { getCurrencyDecimals } from '@app/data/currencies';
import { shiftDate } from '@app/data/dates';
import type { Product, UserData } from '@app/data/entities';
import { getUnitLabel } from '@app/data/itemText/unitWords';
import type { Language } from '@app/data/languages';
import { listMonths } from '@app/data/monthlyTable';
import { getDecimalSeparator } from '@app/data/numberInput';
import { sortByName } from '@app/data/text';
import { convertQuantity, type Unit } from '@app/data/units';

import { type Column, getColumnTitle, PRICE_COLUMNS } from './csvHeader';
import { serializeCsv } from './csvText';
import sampleWords from './words/sample.json';

export interface CsvLocale {
  /** The language of the header and the units. */
  language: Language;
  /** Decides the decimal separator and the delimiter, as it does in a spreadsheet. */
  locale: string;
}

export interface InventoryLabels {
  getCategoryLabel(category: string): string;
  getLocationLabel(location: string): string;
}

type Row = Partial<Record<Column, string>>;

const INVENTORY_COLUMNS: readonly Column[] = [
  'product',
  'brand',
  'barcode',
  'category',
  'location',
  'quantity',
  'unit',
  'lowStockThreshold',
  'expiryDate',
];

function formatQuantity(
  quantity: number | undefined,
  { locale }: CsvLocale,
): string | undefined {
  // The fourth decimal keeps 1.125 from being read as 1125.
  return quantity
    ?.toString()
    .replace(/^[1-9]\d*\.\d{3}$/, digits => `${digits}0`)
    .replace('.', getDecimalSeparator(locale));
}

function formatMoney(
  value: number | undefined,
  currency: string,
  { locale }: CsvLocale,
): string | undefined {
  // A price keeps its cents after a change to a currency that has none.
  const decimals = Number.isInteger(value) ? getCurrencyDecimals(currency) : 2;
  return value?.toFixed(decimals).replace('.', getDecimalSeparator(locale));
}

function formatUnit(unit: Unit, { language }: CsvLocale): string {
  return getUnitLabel({ quantity: 1, unit }, language);
}

function getProductCells(product: Product | undefined): Row {
  return {
    product: product?.name,
    brand: product?.brand,
    // Without the hyphens, a spreadsheet rounds the code to 4.00638E+12.
    barcode: product?.barcodes[0]?.replace(/^(\d)(\d{6})/, '$1-$2-'),
  };
}

function serializeTable(
  columns: readonly Column[],
  rows: Row[],
  { language, locale }: CsvLocale,
): string {
  return serializeCsv(
    [
      columns.map(column => getColumnTitle(column, language)),
      ...rows.map(row => columns.map(column => row[column] ?? '')),
    ],
    getDecimalSeparator(locale) === ',' ? ';' : ',',
  );
}

/** Oldest first. Only a price that was paid has a quantity and a total. */
export function exportPriceHistoryCsv(
  userData: UserData,
  csvLocale: CsvLocale,
): string {
  const { products, stores, priceRecords } = userData;
  const { currency } = userData.settings;
  const purchasesByRecordId = new Map(
    Object.values(userData.purchases)
      .flat()
      .map(purchase => [purchase.priceRecordId, purchase]),
  );
  const getCells = memoize(getProductCells);
  const getUnitCell = memoize((unit: Unit) => formatUnit(unit, csvLocale));
  const rows = listMonths(priceRecords)
    .flatMap(month => priceRecords[month] ?? [])
    .map(record => {
      const purchase = purchasesByRecordId.get(record.id);
      const quantity = purchase && convertQuantity(purchase, record.unit);
      const { product, brand, barcode } = getCells(products[record.productId]);
      return {
        product,
        brand,
        barcode,
        date: record.date,
        store: record.storeId && stores[record.storeId]?.name,
        // Less than 0.5 g rounds to 0 kg, which is not a valid quantity.
        quantity: formatQuantity(quantity || undefined, csvLocale),
        unit: getUnitCell(record.unit),
        price: formatMoney(record.unitPrice, currency, csvLocale),
        total: formatMoney(purchase?.totalPrice, currency, csvLocale),
      };
    });
  return serializeTable(PRICE_COLUMNS, rows, csvLocale);
}

/** Sorted by product name. */
export function exportInventoryCsv(
  { products, inventory }: UserData,
  csvLocale: CsvLocale,
  labels: InventoryLabels,
): string {
  const sortedProducts = sortByName(Object.values(products), csvLocale.locale);
  const rows = sortedProducts.flatMap(product => {
    const item = inventory[product.id];
    if (!item) return [];

    const threshold =
      product.lowStockThreshold &&
      convertQuantity(
        { quantity: product.lowStockThreshold, unit: product.defaultUnit },
        item.unit,
        product.packageSize,
      );
    return {
      ...getProductCells(product),
      category: product.category && labels.getCategoryLabel(product.category),
      location: labels.getLocationLabel(item.location),
      quantity: formatQuantity(item.quantity, csvLocale),
      unit: formatUnit(item.unit, csvLocale),
      lowStockThreshold: formatQuantity(threshold, csvLocale),
      expiryDate: item.expiryDate,
    };
  });
  return serializeTable(INVENTORY_COLUMNS, rows, csvLocale);
}

/** Three importable rows: a price per piece, a price per kg and a total. */
export function createSampleCsv(
  currency: string,
  today: string,
  csvLocale: CsvLocale,
): string {
  const { bread, apples, cheese, store } = sampleWords[csvLocale.language];
  const formatMinorUnits = (count: number) =>
    formatMoney(
      count / 10 ** getCurrencyDecimals(currency),
      currency,
      csvLocale,
    );
  const rows = [
    {
      date: shiftDate(today, -7),
      product: bread,
      store,
      price: formatMinorUnits(249),
    },
    {
      date: today,
      product: apples,
      store,
      quantity: formatQuantity(1.5, csvLocale),
      unit: formatUnit('kg', csvLocale),
      price: formatMinorUnits(298),
    },
    {
      date: today,
      product: cheese,
      store,
      quantity: formatQuantity(250, csvLocale),
      unit: formatUnit('g', csvLocale),
      total: formatMinorUnits(375),
    },
  ];
  return serializeTable(PRICE_COLUMNS, rows, csvLocale);
}
