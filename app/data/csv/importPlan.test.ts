import {
  buildPriceRecord,
  buildProduct,
  buildStore,
  buildUserData,
} from '@test/factories';
import { planCsv } from '@test/fixtures/csvImport';

import { applyImportPlan, isPlanStale } from './importPlan';

const GTIN = '4006381333931';
const userData = buildUserData({ products: [buildProduct()] });
const { plan } = planCsv(
  `Date,Product,Store,Price,Barcode\n2027-03-02,Milk,Greenway,2,${GTIN}`,
  { userData },
);

describe('isPlanStale', () => {
  it('is false for unchanged data', () => {
    expect(isPlanStale(userData, plan)).toBe(false);
  });

  it.each([
    ['its product was deleted', {}],
    [
      'its barcode was assigned',
      { products: [buildProduct({ barcodes: [GTIN] })] },
    ],
    [
      'its store was created',
      { products: [buildProduct()], stores: [buildStore()] },
    ],
  ])('is true after %s', (_change, fixture) => {
    expect(isPlanStale(buildUserData(fixture), plan)).toBe(true);
  });
});

describe('applyImportPlan', () => {
  it('inserts a price by date, after the saved prices of the same date', () => {
    const pricedUserData = buildUserData({
      products: [buildProduct()],
      priceRecords: [
        buildPriceRecord({ date: '2027-03-02', unitPrice: 1 }),
        buildPriceRecord({ date: '2027-03-03', unitPrice: 3 }),
      ],
    });

    const { priceRecords } = applyImportPlan(pricedUserData, plan, false);

    expect(priceRecords['2027-03'].map(record => record.unitPrice)).toEqual([
      1, 2, 3,
    ]);
  });
});
