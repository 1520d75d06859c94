import { freeze } from '@reduxjs/toolkit';

import { getMonth } from '@app/data/dates';
import type { PriceRecord, UserData } from '@app/data/entities';
import { assertCountWithinLimit } from '@app/data/limits';
import {
  countRecords,
  type DatedRecord,
  insertByDate,
  type MonthlyTable,
} from '@app/data/monthlyTable';

import { readDraft } from './readDraft';

function updateMonth<Entry extends DatedRecord>(
  table: MonthlyTable<Entry>,
  month: string,
  updateRecords: (records: Entry[]) => Entry[],
): void {
  const records = updateRecords(readDraft(table[month] ?? []));
  // Immer would visit every record of an array that is not frozen.
  if (records.length > 0) table[month] = freeze(records);
  else delete table[month];
}

export function insertRecord<Entry extends DatedRecord>(
  table: MonthlyTable<Entry>,
  record: NoInfer<Entry>,
): void {
  updateMonth(table, getMonth(record.date), records =>
    insertByDate(records, record),
  );
}

/** `record` has the `id` and the `date` of the record that it replaces. */
export function replaceRecord<Entry extends DatedRecord>(
  table: MonthlyTable<Entry>,
  record: NoInfer<Entry>,
): void {
  updateMonth(table, getMonth(record.date), records =>
    records.map(existing => (existing.id === record.id ? record : existing)),
  );
}

export function removeRecord<Entry extends DatedRecord>(
  table: MonthlyTable<Entry>,
  { id, date }: Pick<DatedRecord, 'id' | 'date'>,
): void {
  updateMonth(table, getMonth(date), records =>
    records.filter(record => record.id !== id),
  );
}

/** Replaces each matching record by the records that `mapRecord` returns. */
export function mapMatchingRecords<Entry extends DatedRecord>(
  table: MonthlyTable<Entry>,
  isMatch: NoInfer<(record: Entry) => boolean>,
  mapRecord: NoInfer<(record: Entry) => Entry[]>,
): void {
  for (const [month, records] of Object.entries(readDraft(table))) {
    if (!records.some(isMatch)) continue;
    updateMonth(table, month, () =>
      records.flatMap(record => (isMatch(record) ? mapRecord(record) : record)),
    );
  }
}

export function insertPriceRecord(
  userData: UserData,
  record: PriceRecord,
): void {
  const table = readDraft(userData.priceRecords);
  const monthCount = table[getMonth(record.date)]?.length ?? 0;
  assertCountWithinLimit('priceRecords', countRecords(table) + 1);
  assertCountWithinLimit('priceRecordsPerMonth', monthCount + 1);
  insertRecord(userData.priceRecords, record);
}
