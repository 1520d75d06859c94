import times from 'lodash-es/times';

import { buildProduct, buildStore, buildUserData } from '@test/factories';
import {
  buildImportOptions,
  importCsv,
  planCsv,
} from '@test/fixtures/csvImport';

import { planImport } from './planImport';

const GTIN = '4006381333931';

/** Each of `rows` is `product,store,brand,barcode`, or a prefix of that. */
function buildCsv(rows) {
  const lines = rows.map(row => `2026-04-25,1.50,${row}`);
  return ['Date,Price,Product,Store,Brand,Barcode', ...lines].join('\n');
}

function planRows(rows, fixture) {
  return planCsv(buildCsv(rows), { userData: buildUserData(fixture) }).plan;
}

describe('products', () => {
  it('classifies a new product', () => {
    expect(planRows(['Milk']).newProducts).toMatchObject([
      { name: 'Milk', category: 'dairy' },
    ]);
  });

  it('gives a new product the unit of its price', () => {
    expect(planRows(['Apples']).newProducts[0].defaultUnit).toBe('pcs');
  });

  it('creates one product for all spellings of a name', () => {
    const plan = planRows(['Oat milk', 'OAT  MILK', 'Oat\u200b milk']);

    expect(plan.newProducts).toMatchObject([{ name: 'Oat milk' }]);
  });

  it.each([
    ['its name', 'MILK', {}],
    ['its barcode', `Vollmilch,,,${GTIN}`, { barcodes: [GTIN] }],
    ['its name if only the row has a brand', 'Milk,,Meadow', {}],
    ['its name if only the product has a brand', 'Milk', { brand: 'Meadow' }],
  ])('matches a saved product by %s', (_description, row, fields) => {
    const plan = planRows([row], { products: [buildProduct(fields)] });

    expect(plan.priceRecords[0].productId).toBe('milk');
  });

  it('keeps another brand of the same name apart', () => {
    const products = [buildProduct({ brand: 'Meadow' })];

    expect(planRows(['Milk,,Alpine'], { products }).newProducts).toMatchObject([
      { name: 'Milk', brand: 'Alpine' },
    ]);
  });

  it('gives a barcode to one product only', () => {
    const plan = planRows([`Milk,,,${GTIN}`, `Vollmilch,,,${GTIN}`], {
      products: [buildProduct()],
    });

    expect(plan.newBarcodes).toEqual([{ productId: 'milk', gtin: GTIN }]);
  });

  it('creates nothing for a skipped row', () => {
    expect(planRows(['Milk,Greenway,,123'])).toMatchObject({
      newProducts: [],
      newStores: [],
    });
  });
});

describe('stores', () => {
  it('creates one store for all spellings of a name', () => {
    expect(planRows(['Milk,Greenway', 'Tea,GREENWAY']).newStores).toMatchObject(
      [{ name: 'Greenway' }],
    );
  });

  it.each([false, true])('matches a saved store with deleted %s', deleted => {
    const plan = planRows(['Milk,greenway'], {
      stores: [buildStore({ deleted })],
    });

    expect(plan.priceRecords[0].storeId).toBe('greenway');
  });

  it('leaves the store of an empty cell unset', () => {
    expect(planRows(['Milk,']).priceRecords[0].storeId).toBeUndefined();
  });
});

describe('rows that are already saved', () => {
  const text = buildCsv(['Milk,Greenway', 'Milk,Greenway']);

  it('counts identical rows within one file', () => {
    expect(planCsv(text).plan.priceRecords).toHaveLength(2);
  });

  it('adds nothing on a second import', () => {
    expect(planCsv(text, { userData: importCsv(text) }).plan).toMatchObject({
      newProducts: [],
      newStores: [],
      priceRecords: [],
      purchases: [],
      existingRowCount: 2,
    });
  });

  it('adds only the rows that a file has gained', () => {
    const longerText = buildCsv(times(3, () => 'Milk,Greenway'));

    const { plan } = planCsv(longerText, { userData: importCsv(text) });

    expect(plan.priceRecords).toHaveLength(1);
  });
});

describe('large files', () => {
  it('yields increasing progress after each chunk', () => {
    const text = buildCsv(times(999, () => 'Milk'));

    const percentages = [...planImport(text, buildImportOptions())].map(
      progress => Math.floor(progress * 100 + 0.01),
    );

    expect(percentages).toEqual([7, 15, 22, 30, 47, 65, 82]);
  });

  it('accepts a month at its limit', () => {
    expect(planRows(times(5_000, () => 'Milk')).priceRecords).toHaveLength(
      5_000,
    );
  });

  it.each([
    ['priceRecordsPerMonth', 5_000, () => 'Milk'],
    ['products', 10_000, index => `Product ${index}`],
    ['priceRecords', 200_000, () => 'Milk'],
  ])('reports the exceeded limit %s', (limitName, limit, buildRow) => {
    expect(planCsv(buildCsv(times(limit + 1, buildRow))).error).toEqual({
      code: 'limitExceeded',
      limitName,
      limit,
    });
  });

  it('rejects more than 1,000 new stores', () => {
    const text = buildCsv(times(1_001, index => `Milk,Store ${index}`));

    expect(planCsv(text).error).toEqual({
      code: 'tooManyStores',
      limit: 1_000,
    });
  });
});
