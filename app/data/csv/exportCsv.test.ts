import fc from 'fast-check';

import { cleanText } from '@app/data/itemText/cleanText';
import { LANGUAGES } from '@app/data/languages';
import { collapseWhitespace } from '@app/data/text';
import {
  buildPriceRecord,
  buildProduct,
  buildPurchase,
  buildStore,
  buildUserData,
  TODAY,
} from '@test/factories';
import backupFixture from '@test/fixtures/backup-v1.json';
import { importCsv, listPrices, planCsv } from '@test/fixtures/csvImport';

import {
  createSampleCsv,
  exportInventoryCsv,
  exportPriceHistoryCsv,
} from './exportCsv';

const ENGLISH = { language: 'en', locale: 'en-US' };

function buildNamedData(name) {
  return buildUserData({
    products: [buildProduct({ id: 'milk', name })],
    stores: [buildStore({ id: 'greenway', name })],
    priceRecords: [buildPriceRecord({ storeId: 'greenway' })],
  });
}

describe('price history', () => {
  const { userData } = backupFixture;

  it('writes one row per price, with a BOM and CRLF', () => {
    expect(exportPriceHistoryCsv(userData, ENGLISH).split('\r\n')).toEqual([
      '\uFEFFDate,Product,Brand,Barcode,Store,Quantity,Unit,Unit price,Total',
      '2026-12-12,Gruyère,,,Corner Shop,,kg,24.90,',
      '2026-12-30,Oat milk,Meadow,4-006381-333931,,,l,1.49,',
      '2027-01-05,Oat milk,Meadow,4-006381-333931,Greenway,3,pc,1.33,4.00',
      '',
    ]);
  });

  it('writes semicolons where the locale has a decimal comma', () => {
    const csv = exportPriceHistoryCsv(userData, {
      language: 'de',
      locale: 'de-DE',
    });

    expect(csv).toContain('2026-12-12;Gruyère;;;Corner Shop;;kg;24,90;\r\n');
  });

  it.each(['=1+1', '+49', '-20% milk', '@home'])(
    'keeps %j from running as a formula',
    name => {
      expect(exportPriceHistoryCsv(buildNamedData(name), ENGLISH)).toContain(
        `,"'${name}",`,
      );
    },
  );
});

describe('export, then import', () => {
  it('adds nothing to the same data', () => {
    const { userData } = backupFixture;
    const csv = exportPriceHistoryCsv(userData, ENGLISH);

    expect(importCsv(csv, userData)).toEqual(userData);
  });

  it('adds nothing if two products share a name', () => {
    const userData = buildUserData({
      products: [buildProduct(), buildProduct({ id: 'other', useCount: 9 })],
      priceRecords: [buildPriceRecord()],
    });
    const csv = exportPriceHistoryCsv(userData, ENGLISH);

    expect(importCsv(csv, userData)).toEqual(userData);
  });

  it.each(LANGUAGES)(
    'gives an empty app the same prices from a file in %s',
    language => {
      const userData = buildUserData({
        products: [buildProduct()],
        priceRecords: ['pcs', 'pack', 'kg', 'l', 'lb', 'gal'].map(unit =>
          buildPriceRecord({ unit, unitPrice: 1299.5 }),
        ),
      });
      const csv = exportPriceHistoryCsv(userData, {
        language,
        locale: language,
      });

      expect(listPrices(importCsv(csv))).toEqual(listPrices(userData));
    },
  );

  it('keeps a quantity with three decimals where no price has decimals', () => {
    const userData = buildUserData({
      products: [buildProduct()],
      priceRecords: [buildPriceRecord({ id: 'price', unit: 'kg' })],
      purchases: [
        buildPurchase({ priceRecordId: 'price', quantity: 1125, unit: 'g' }),
      ],
      settings: { currency: 'JPY' },
    });

    const { plan } = planCsv(exportPriceHistoryCsv(userData, ENGLISH));

    expect(plan.purchases).toMatchObject([{ quantity: 1.125, unit: 'kg' }]);
  });

  it('preserves any name', () => {
    const names = fc
      .oneof(
        fc.string({ unit: 'binary' }),
        fc.string({ unit: fc.constantFrom(...'=+-@\'",;| a1\u200c') }),
        fc.constantFrom('__proto__', 'constructor', 'Product'),
      )
      .map(collapseWhitespace)
      .filter(name => cleanText(name) !== '');
    fc.assert(
      fc.property(names, fc.constantFrom(...LANGUAGES), (name, language) => {
        const csv = exportPriceHistoryCsv(buildNamedData(name), {
          language,
          locale: language,
        });

        expect(listPrices(importCsv(csv))).toEqual([
          [TODAY, name, name, 1, 'pcs'],
        ]);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

it('exports My Items by name, with the given labels', () => {
  const csv = exportInventoryCsv(backupFixture.userData, ENGLISH, {
    getCategoryLabel: category => category.toUpperCase(),
    getLocationLabel: location => `In ${location}`,
  });

  expect(csv.split('\r\n')).toEqual([
    '\uFEFFProduct,Brand,Barcode,Category,Location,Quantity,Unit,Low at,Use by',
    'Gruyère,,,DELI COUNTER,In Cellar,0,g,,',
    'Oat milk,Meadow,4-006381-333931,DAIRY,In fridge,4,pc,2,2027-02-01',
    '',
  ]);
});

describe('sample file', () => {
  it.each(LANGUAGES)('imports with every column in %s', language => {
    const csv = createSampleCsv('EUR', TODAY, { language, locale: language });

    expect(planCsv(csv).plan).toMatchObject({
      ignoredColumns: [],
      purchases: [
        { totalPrice: 2.49 },
        { totalPrice: 4.47 },
        { totalPrice: 3.75 },
      ],
    });
  });

  it('has whole prices in a currency without decimals', () => {
    expect(createSampleCsv('JPY', TODAY, ENGLISH)).toContain(
      '2027-03-08,Bread,,,Corner Market,,,249,',
    );
  });
});
