import sortedLastIndexBy from 'lodash-es/sortedLastIndexBy';

import { getMonth } from './dates';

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

/** Searches the newest month first, where the records of an open trip are. */
export function findRecord<Entry extends DatedRecord>(
  table: MonthlyTable<Entry>,
  recordId: string | undefined,
): Entry | undefined {
  if (recordId === undefined) return undefined;

  for (const month of listMonths(table).reverse()) {
    const record = table[month]?.find(({ id }) => id === recordId);
    if (record) return record;
  }
  return undefined;
}

export function insertByDate<Entry extends DatedRecord>(
  records: readonly Entry[],
  record: Entry,
): Entry[] {
  const index = sortedLastIndexBy(records, record, ({ date }) => date);
  return [...records.slice(0, index), record, ...records.slice(index)];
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

function hasSameElements(
  first: readonly unknown[],
  second: readonly unknown[],
): boolean {
  return (
    first.length === second.length &&
    first.every((element, index) => element === second[index])
  );
}

/**
 * Equals `buildProductIndex(table)`. If only one month differs from
 * `previous.table`, the histories of unaffected products keep their identity.
 */
export function updateProductIndex<Entry extends DatedRecord>(
  previous: { table: MonthlyTable<Entry>; index: ProductIndex<Entry> },
  table: MonthlyTable<Entry>,
): ProductIndex<Entry> {
  const [month, ...otherChangedMonths] = listMonths({
    ...previous.table,
    ...table,
  }).filter(key => previous.table[key] !== table[key]);
  if (month === undefined) return previous.index;
  if (otherChangedMonths.length > 0) return buildProductIndex(table);

  const previousMonthIndex = buildProductIndex({
    [month]: previous.table[month] ?? [],
  });
  const monthIndex = buildProductIndex({ [month]: table[month] ?? [] });
  const productIds = new Set([
    ...previousMonthIndex.keys(),
    ...monthIndex.keys(),
  ]);

  const index = new Map(previous.index);
  for (const productId of productIds) {
    const records = getHistory(monthIndex, productId);
    if (hasSameElements(records, getHistory(previousMonthIndex, productId)))
      continue;

    const previousHistory = getHistory(previous.index, productId);
    const history = [
      ...previousHistory.filter(record => getMonth(record.date) < month),
      ...records,
      ...previousHistory.filter(record => getMonth(record.date) > month),
    ];
    if (history.length > 0) index.set(productId, history);
    else index.delete(productId);
  }
  return index;
}
