import fc from 'fast-check';

import { findInconsistency } from '@app/data/backup/findInconsistency';
import { userDataSchema } from '@app/data/entities';
import { importCsv, listPrices, planCsv } from '@test/fixtures/csvImport';

const HEADER = 'Date,Product,Store,Price';
const VALID_ROW = {
  date: '2026-04-25',
  product: 'Milk',
  brand: '',
  barcode: '',
  store: 'Greenway',
  quantity: '',
  unit: '',
  price: '1.50',
  total: '',
};

function buildCsv(cells) {
  const row = { ...VALID_ROW, ...cells };
  return `${Object.keys(row).join(';')}\n${Object.values(row).join(';')}`;
}

describe('file layout', () => {
  // prettier-ignore
  it.each([
    ['semicolons and decimal commas', 'Date;Product;Store;Price\n25.04.2026;Milk;Greenway;1,50 €'],
    ['tabs', 'Date\tProduct\tStore\tPrice\n4/25/2026\tMilk\tGreenway\t$1.50'],
    ['a BOM, quotes and CRLF', '\uFEFF"Date","Product","Store","Price"\r\n"2026-04-25","Milk","Greenway","1,50"\r\n'],
    ['another header case and order', 'UNIT_PRICE (€),store,Item name,DATE\n1.5,Greenway,Milk,2026-04-25'],
    ['a header without its accents', 'Datum,Artikel,Geschaft,Stuckpreis\n2026-04-25,Milk,Greenway,1.5'],
    ['a title and empty rows', `My prices; "2026"\n\n${HEADER}\n,,,\n2026-04-25,Milk,Greenway,1.5\n\n`],
    ['padded cells and a trailing delimiter', `${HEADER}\n 2026-04-25 , Milk , Greenway , 1.5 ,`],
  ])('reads a file with %s', (_description, text) => {
    expect(listPrices(importCsv(text))).toEqual([['2026-04-25', 'Milk', 'Greenway', 1.5, 'pcs']]);
  });

  it.each([
    ['', { code: 'empty' }],
    [`${HEADER}\n`, { code: 'empty' }],
    ['2026-04-25,Milk,Greenway,1.5', { code: 'missingHeader' }],
    [
      'Date,Product,Where',
      { code: 'missingColumns', columns: ['store', 'price'] },
    ],
  ])('rejects %j with %j', (text, error) => {
    expect(planCsv(text)).toEqual({ error });
  });

  it('lists the columns that it does not read', () => {
    const { plan } = planCsv(buildCsv({ Notes: 'Sale', Description: 'Whole' }));

    expect(plan.ignoredColumns).toEqual(['Notes', 'Description']);
  });
});

describe('conventions', () => {
  it('takes the decimal separator from the file, not from the language', () => {
    const text = buildCsv({ quantity: '1,250', unit: 'kg', price: '2,00' });

    expect(planCsv(text, { language: 'en' }).plan.purchases[0].quantity).toBe(
      1.25,
    );
  });

  it('reports an ambiguous date order', () => {
    const { plan } = planCsv(buildCsv({ date: '03/04/2026' }));

    expect(plan.dateAmbiguity.value).toBe('03/04/2026');
  });

  it.each([
    ['dayFirst', '2026-04-03'],
    ['monthFirst', '2026-03-04'],
  ])('applies the answer %s', (dateOrder, expected) => {
    const { plan } = planCsv(buildCsv({ date: '03/04/2026' }), { dateOrder });

    expect(plan.priceRecords[0].date).toBe(expected);
  });
});

describe('cells', () => {
  it.each([
    [{ quantity: '3' }, [1.5, 'pcs', 4.5]],
    [{ unit: 'g' }, [1.5, 'kg', 1.5]],
    [{ quantity: '500', unit: 'Gramm', price: '8.99' }, [8.99, 'kg', 4.5]],
    [{ quantity: '180 g', price: '', total: '1.71' }, [9.5, 'kg', 1.71]],
    [{ quantity: '3', price: '', total: '1.00' }, [0.33, 'pcs', 1]],
    [{ quantity: '2', total: '2.50' }, [1.5, 'pcs', 2.5]],
    [{ price: '0' }, [0, 'pcs', 0]],
  ])('reads %j as the price, unit and total %j', (cells, expected) => {
    const { priceRecords, purchases } = planCsv(buildCsv(cells)).plan;
    const [{ unitPrice, unit }] = priceRecords;

    expect([unitPrice, unit, purchases[0].totalPrice]).toEqual(expected);
  });

  it('restores the leading zero that a spreadsheet drops from a barcode', () => {
    const { plan } = planCsv(buildCsv({ barcode: '36000291452' }));

    expect(plan.newBarcodes[0].gtin).toBe('0036000291452');
  });
});

describe('skipped rows', () => {
  it.each([
    ['date', '', { code: 'missingValue' }],
    ['date', '2026-02-30', { code: 'invalidDate' }],
    ['date', '2027-03-16', { code: 'futureDate' }],
    ['date', '2001-03-16', { code: 'oldDate', limit: 25 }],
    ['product', '', { code: 'missingValue' }],
    ['product', 'x'.repeat(81), { code: 'textTooLong', limit: 80 }],
    ['store', 'x'.repeat(51), { code: 'textTooLong', limit: 50 }],
    ['barcode', '4.00638E+12', { code: 'invalidBarcode' }],
    ['quantity', '0', { code: 'zeroQuantity' }],
    ['quantity', '1000000', { code: 'numberTooLarge', limit: 1_000_000 }],
    ['unit', 'furlong', { code: 'unknownUnit' }],
    ['price', '', { code: 'missingValue' }],
    ['price', 'n/a', { code: 'notANumber' }],
    ['total', '-1.50', { code: 'negativeNumber' }],
  ])('explains the %s %j', (column, value, reason) => {
    const { plan } = planCsv(buildCsv({ [column]: value }));

    expect(plan.skippedRows).toEqual([{ line: 2, column, value, reason }]);
  });

  it.each([
    [{ quantity: '150' }, 'unit'],
    [{ unit: 'kg', price: '', total: '3' }, 'quantity'],
  ])('does not guess for %j the missing %s', (cells, column) => {
    expect(planCsv(buildCsv(cells)).plan.skippedRows).toEqual([
      { line: 2, column, value: '', reason: { code: 'missingValue' } },
    ]);
  });

  it.each([
    ['2026-04-25,Milk,Greenway,1,50', 'tooManyCells'],
    ['2026-04-25,"Milk,Greenway,1.50', 'malformedQuotes'],
    ['2026-04-25,"Best" milk,Greenway,1.50', 'malformedQuotes'],
  ])('skips only the line %j', (value, code) => {
    const { plan } = planCsv(
      `${HEADER}\n${value}\n2026-04-25,"Tea",Greenway,2`,
    );

    expect(plan).toMatchObject({
      skippedRows: [{ line: 2, value, reason: { code } }],
      priceRecords: [{ unitPrice: 2 }],
    });
  });

  it('names the total as missing in a file without a price column', () => {
    const { plan } = planCsv('Date,Product,Store,Total\n2026-04-25,Milk,,');

    expect(plan.skippedRows).toMatchObject([{ column: 'total' }]);
  });

  it('counts titles, empty rows and line breaks in cells in the line number', () => {
    const text = `Title\n${HEADER}\n\n2026-04-25,"Oat\nmilk",,1\nsoon,Tea,,1`;

    expect(planCsv(text).plan.skippedRows).toMatchObject([{ line: 6 }]);
  });
});

describe('properties', () => {
  const arbitraryText = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'0129.,;-/ "\n\r\tg€') }),
  );

  it('never throws on arbitrary text', () => {
    const prefixes = fc.constantFrom('', `${HEADER}\n`);
    fc.assert(
      fc.property(prefixes, arbitraryText, (prefix, text) => {
        expect(() => planCsv(prefix + text)).not.toThrow();
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('stores only valid data whatever a cell holds', () => {
    const columns = fc.constantFrom(...Object.keys(VALID_ROW));
    fc.assert(
      fc.property(columns, arbitraryText, (column, text) => {
        const userData = importCsv(buildCsv({ [column]: text }));

        expect(
          findInconsistency(userDataSchema.parse(userData)),
        ).toBeUndefined();
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
