import type { RawTables } from '@app/data/migrations';
import { getTableKeys } from '@app/data/tableEntries';
import { memoizeByReference } from '@app/data/weakMemoize';

import type { PersistedState } from '../rootReducer';

// A partition is one stored value: a JSON object with some entries of one table.
// Its key is the table name, followed by `/<suffix>` if the table is split.

export const SCHEMA_VERSION_KEY = 'schemaVersion';

export const EMPTY_PARTITION = '{}';

const BUCKET_COUNT = 16;

const getNoSuffix = () => '';
const getEntrySuffix = (entryKey: string) => `/${entryKey}`;
/** The last character varies most in both a UUID and a barcode. */
const getBucketSuffix = (entryKey: string) =>
  `/${parseInt(entryKey.slice(-1), 36) % BUCKET_COUNT || 0}`;

const SUFFIX_GETTERS: Record<string, (entryKey: string) => string> = {
  settings: getNoSuffix,
  lists: getNoSuffix,
  stores: getNoSuffix,
  listItems: getEntrySuffix,
  priceRecords: getEntrySuffix,
  purchases: getEntrySuffix,
  products: getBucketSuffix,
  inventory: getBucketSuffix,
  lookupCache: getBucketSuffix,
};

function getTableName(partitionKey: string): string {
  return partitionKey.replace(/\/.*/, '');
}

export function getTables({
  userData,
  lookupCache,
}: PersistedState): RawTables {
  return { ...userData, lookupCache };
}

/** Compares tables, then their entries, by reference. */
export function findChangedPartitionKeys(
  previousTables: RawTables,
  tables: RawTables,
): Set<string> {
  const partitionKeys = new Set<string>();
  for (const [tableName, getSuffix] of Object.entries(SUFFIX_GETTERS)) {
    const previousTable = previousTables[tableName] ?? {};
    const table = tables[tableName] ?? {};
    if (previousTable === table) continue;

    const changedKeys = getTableKeys(table).filter(
      entryKey => previousTable[entryKey] !== table[entryKey],
    );
    const removedKeys = getTableKeys(previousTable).filter(
      entryKey => !(entryKey in table),
    );
    for (const entryKey of [...changedKeys, ...removedKeys])
      partitionKeys.add(tableName + getSuffix(entryKey));
  }
  return partitionKeys;
}

const serializeRecord = memoizeByReference((record: object) =>
  JSON.stringify(record),
);

/** A tap changes one record of a list or a month, so the JSON of the others is reused. */
function serializeRecords(entryKey: string, records: unknown): string {
  if (!Array.isArray(records)) return EMPTY_PARTITION;
  return `{${JSON.stringify(entryKey)}:[${records.map(serializeRecord).join(',')}]}`;
}

export function serializePartition(
  tables: RawTables,
  partitionKey: string,
): string {
  const tableName = getTableName(partitionKey);
  const suffix = partitionKey.slice(tableName.length);
  const table = tables[tableName] ?? {};
  const getSuffix = SUFFIX_GETTERS[tableName];
  if (getSuffix === getEntrySuffix) {
    const entryKey = suffix.slice(1);
    return serializeRecords(entryKey, table[entryKey]);
  }

  const entryKeys = getTableKeys(table).filter(
    entryKey => getSuffix?.(entryKey) === suffix,
  );
  return JSON.stringify(
    Object.fromEntries(entryKeys.map(entryKey => [entryKey, table[entryKey]])),
  );
}

/** Every table is present in the result, also one without a partition. */
export function parsePartitions(
  partitions: Record<string, string | null>,
): RawTables {
  const tables: RawTables = Object.fromEntries(
    Object.keys(SUFFIX_GETTERS).map(tableName => [tableName, {}]),
  );
  for (const [partitionKey, json] of Object.entries(partitions)) {
    if (!json?.startsWith('{')) {
      throw new TypeError(`partition ${partitionKey} is not a JSON object`);
    }
    Object.assign(
      (tables[getTableName(partitionKey)] ??= {}),
      JSON.parse(json),
    );
  }
  return tables;
}
