import times from 'lodash-es/times';

import { parseBackup, serializeBackup } from '@app/data/backup/backupFile';
import { LimitExceededError } from '@app/data/limits';
import { createTestStore } from '@test/createTestStore';
import { buildPriceRecord, buildProduct, NOW } from '@test/factories';
import backupFixture from '@test/fixtures/backup-v1.json';
import { listPrices, planCsv } from '@test/fixtures/csvImport';

import { operations } from '../userDataSlice';

const GTIN = '4006381333931';
const CSV = [
  'Date,Product,Store,Quantity,Total,Barcode',
  `2027-03-15,Milk,Greenway,2,3.00,${GTIN}`,
  '2027-03-01,Tea,Greenway,1,2.25,',
].join('\n');

function createPlannedStore(fixture) {
  const store = createTestStore({ products: [buildProduct()], ...fixture });
  const { plan } = planCsv(CSV, { userData: store.getUserData() });
  const importPrices = (isPurchases = true) =>
    store.dispatch(operations.importPrices({ plan, isPurchases }));
  return { ...store, importPrices };
}

describe('replaceUserData', () => {
  it('replaces every table', () => {
    const store = createTestStore({
      products: [buildProduct({ name: 'Tea' })],
    });

    store.dispatch(operations.replaceUserData(backupFixture.userData));

    expect(store.getUserData()).toEqual(backupFixture.userData);
  });
});

describe('importPrices', () => {
  it('orders the prices by date, after saved prices of the same date', () => {
    const store = createPlannedStore({ priceRecords: [buildPriceRecord()] });

    store.importPrices();

    expect(listPrices(store.getUserData())).toEqual([
      ['2027-03-01', 'Tea', 'Greenway', 2.25, 'pcs'],
      ['2027-03-15', 'Milk', undefined, 1, 'pcs'],
      ['2027-03-15', 'Milk', 'Greenway', 1.5, 'pcs'],
    ]);
  });

  it.each([
    [true, [2.25, 3]],
    [false, []],
  ])('with isPurchases %s stores the totals %j', (isPurchases, expected) => {
    const store = createPlannedStore();

    store.importPrices(isPurchases);

    expect(store.getPurchases().map(({ totalPrice }) => totalPrice)).toEqual(
      expected,
    );
  });

  it('adds a new barcode to a saved product', () => {
    const store = createPlannedStore();

    store.importPrices();

    expect(store.getUserData().products.milk.barcodes).toEqual([GTIN]);
  });

  it('leaves data that a backup restores', () => {
    const store = createPlannedStore();
    store.importPrices();

    const { backup } = parseBackup(serializeBackup(store.getUserData(), NOW));

    expect(backup.userData).toEqual(store.getUserData());
  });

  it('applies a plan only once', () => {
    const store = createPlannedStore();

    store.importPrices();
    store.importPrices();

    expect(store.getPriceRecords()).toHaveLength(2);
  });

  it.each([
    ['its product is deleted', operations.deleteProduct('milk')],
    ['its new store is created', operations.createStore('Greenway')],
    [
      'its barcode is taken',
      operations.addProduct({
        name: 'Pen',
        defaultUnit: 'pcs',
        barcodes: [GTIN],
      }),
    ],
  ])('ignores a plan after %s', (_description, action) => {
    const store = createPlannedStore();
    store.dispatch(action);

    store.importPrices();

    expect(store.getPriceRecords()).toEqual([]);
  });

  it('throws if a price added after planning exceeds a limit', () => {
    const store = createPlannedStore({
      priceRecords: times(4_998, () => buildPriceRecord()),
    });
    store.dispatch(operations.addPriceRecord(buildPriceRecord()));

    expect(() => store.importPrices()).toThrow(LimitExceededError);
  });
});
