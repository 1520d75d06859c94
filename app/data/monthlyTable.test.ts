import fc from 'fast-check';

import { buildPriceRecord } from '@test/factories';

import type { PriceRecord } from './entities';
import {
  buildProductIndex,
  getHistory,
  insertByDate,
  type MonthlyTable,
  updateProductIndex,
} from './monthlyTable';

const MONTHS = ['2026-12', '2027-01', '2027-02'];

/** Shared objects, so that successive tables keep some records by reference. */
function buildMonthRecords(month: string): PriceRecord[] {
  return ['milk', 'milk', 'rice', 'jam'].map(productId =>
    buildPriceRecord({ productId, date: `${month}-01` }),
  );
}

const monthChangeArbitrary = fc.oneof(
  ...MONTHS.map(month =>
    fc.record({
      month: fc.constant(month),
      records: fc.shuffledSubarray(buildMonthRecords(month)),
    }),
  ),
);
const updateArbitrary = fc.array(monthChangeArbitrary, { maxLength: 2 });

describe('updateProductIndex', () => {
  it('equals buildProductIndex after any sequence of updates', () => {
    const property = fc.property(fc.array(updateArbitrary), updates => {
      let previous = { table: {}, index: buildProductIndex<PriceRecord>({}) };
      for (const monthChanges of updates) {
        const table: MonthlyTable<PriceRecord> = { ...previous.table };
        for (const { month, records } of monthChanges) {
          if (records.length > 0) table[month] = records;
          else delete table[month];
        }
        const index = updateProductIndex(previous, table);

        expect(index).toEqual(buildProductIndex(table));
        previous = { table, index };
      }
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it("keeps the identity of an unaffected product's history", () => {
    const records = buildMonthRecords('2027-03');
    const table = { '2027-03': records };
    const index = buildProductIndex(table);

    const updatedIndex = updateProductIndex(
      { table, index },
      { '2027-03': [...records, buildPriceRecord({ productId: 'milk' })] },
    );

    expect(getHistory(updatedIndex, 'rice')).toBe(index.get('rice'));
  });
});

describe('insertByDate', () => {
  it('inserts after the records of the same date and before later ones', () => {
    const records = [
      buildPriceRecord({ id: 'same-date', date: '2027-03-01' }),
      buildPriceRecord({ id: 'later', date: '2027-03-02' }),
    ];
    const record = buildPriceRecord({ id: 'new', date: '2027-03-01' });

    expect(insertByDate(records, record).map(({ id }) => id)).toEqual([
      'same-date',
      'new',
      'later',
    ]);
  });
});
