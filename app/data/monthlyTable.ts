import dropRight from 'lodash-es/dropRight';
import findLast from 'lodash-es/findLast';
import partition from 'lodash-es/partition';
import sortedLastIndexBy from 'lodash-es/sortedLastIndexBy';
import takeWhile from 'lodash-es/takeWhile';

import { getMonth } from './dates';
import { hasSameElements } from './hasSameElements';

export interface DatedRecord {
  id: string;
  productId: string;
  date: string;
}

/** Records by `YYYY-MM`. A month is ordered by date, then by time of entry. */
export type MonthlyTable<Entry extends DatedRecord> = Record<string, Entry[]>;

/** Each product's records, oldest first. */
export type ProductIndex<Entry extends DatedRecord> = ReadonlyMap<
  string,
  readonly Entry[]
>;

const EMPTY_HISTORY = [] as const;

export function getHistory<Entry extends DatedRecord>(
  index: ProductIndex<Entry>,
  productId: string,
): readonly Entry[] {
  return index.get(productId) ?? EMPTY_HISTORY;
}

/** Oldest first. */
export function listMonths(table: MonthlyTable<DatedRecord>): string[] {
  return Object.keys(table).sort();
}

export function countRecords(table: MonthlyTable<DatedRecord>): number {
  return Object.values(table).reduce((sum, records) => sum + records.length, 0);
}

/** Searches the newest records first, which are those of an open trip. */
export function findRecord<Entry extends DatedRecord>(
  table: MonthlyTable<Entry>,
  recordId: string | undefined,
): Entry | undefined {
  if (recordId === undefined) return undefined;

  for (const month of listMonths(table).reverse()) {
    const record = findLast(table[month], ({ id }) => id === recordId);
    if (record) return record;
  }
  return undefined;
}

export function insertByDate<Entry extends DatedRecord>(
  records: readonly Entry[],
  record: Entry,
): Entry[] {
  const index = sortedLastIndexBy(records, record, ({ date }) => date);
  const newRecords = [...records];
  newRecords.splice(index, 0, record);
  return newRecords;
}

export function buildProductIndex<Entry extends DatedRecord>(
  table: MonthlyTable<Entry>,
): ProductIndex<Entry> {
  const index = new Map<string, Entry[]>();
  for (const month of listMonths(table)) {
    table[month]?.forEach(record => {
      const history = index.get(record.productId);
      if (history) history.push(record);
      else index.set(record.productId, [record]);
    });
  }
  return index;
}

/**
 * Equals `buildProductIndex(table)`. If only one month differs from
 * `previous.table`, the histories of unaffected products keep their identity.
 */
export function updateProductIndex<Entry extends DatedRecord>(
  previous: { table: MonthlyTable<Entry>; index: ProductIndex<Entry> },
  table: MonthlyTable<Entry>,
): ProductIndex<Entry> {
  const months = new Set(
    Object.keys(previous.table).concat(Object.keys(table)),
  );
  const [month, ...otherChangedMonths] = [...months].filter(
    key => previous.table[key] !== table[key],
  );
  if (month === undefined) return previous.index;
  if (otherChangedMonths.length > 0) return buildProductIndex(table);

  // Most changes append a record, so the records that lead both versions are skipped.
  const previousRecords = previous.table[month] ?? [];
  const records = table[month] ?? [];
  const sharedCount = takeWhile(
    records,
    (record, recordIndex) => record === previousRecords[recordIndex],
  ).length;
  const removed = buildProductIndex({
    [month]: previousRecords.slice(sharedCount),
  });
  const added = buildProductIndex({ [month]: records.slice(sharedCount) });

  const index = new Map(previous.index);
  for (const productId of new Set([...removed.keys(), ...added.keys()])) {
    const removedRecords = getHistory(removed, productId);
    const addedRecords = getHistory(added, productId);
    if (hasSameElements(addedRecords, removedRecords)) continue;

    const [recordsThroughMonth, laterRecords] = partition(
      getHistory(previous.index, productId),
      record => getMonth(record.date) <= month,
    );
    const history = [
      ...dropRight(recordsThroughMonth, removedRecords.length),
      ...addedRecords,
      ...laterRecords,
    ];
    if (history.length > 0) index.set(productId, history);
    else index.delete(productId);
  }
  return index;
}
