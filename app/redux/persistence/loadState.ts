import type { UserData } from '@app/data/entities';
import type { LookupCache } from '@app/data/lookupCache';
import {
  getSchemaVersion,
  migrateTables,
  MIGRATIONS,
} from '@app/data/migrations';
import { createEmptyUserData } from '@app/data/userData';
import type { KeyValueStorage } from '@app/services/types';

import { freezeTables } from '../freezeTables';
import type { PersistedState } from '../rootReducer';
import {
  findChangedPartitionKeys,
  getTables,
  parsePartitions,
  SCHEMA_VERSION_KEY,
} from './partitions';
import { readAllEntries } from './storageBatches';

export interface LoadedState {
  state: PersistedState;
  schemaVersion: number;
  /** The storage keys that do not reflect `state` yet. */
  pendingKeys: string[];
}

/** A state whose first write replaces everything under `storedKeys`. */
export function createUnsavedState(
  userData: UserData,
  storedKeys: string[],
  schemaVersion = getSchemaVersion(),
): LoadedState {
  const state = { userData: freezeTables(userData), lookupCache: {} };
  const partitionKeys = findChangedPartitionKeys({}, getTables(state));
  return {
    state,
    schemaVersion,
    pendingKeys: [SCHEMA_VERSION_KEY, ...storedKeys, ...partitionKeys],
  };
}

/** Never writes. Rejects if the stored data is unreadable or from a newer version. */
export async function loadState(
  storage: KeyValueStorage,
  defaultCurrency: string,
  migrations = MIGRATIONS,
): Promise<LoadedState> {
  const schemaVersion = getSchemaVersion(migrations);
  const entries = await readAllEntries(storage);
  const storedKeys = Object.keys(entries);
  if (storedKeys.length === 0) {
    return createUnsavedState(
      createEmptyUserData(defaultCurrency),
      [],
      schemaVersion,
    );
  }

  const { [SCHEMA_VERSION_KEY]: versionText, ...partitions } = entries;
  const storedVersion = Number(versionText);
  if (!Number.isInteger(storedVersion) || storedVersion < 1) {
    throw new TypeError(
      `schemaVersion ${versionText} is not a positive integer`,
    );
  }

  const { lookupCache, ...tables } = migrateTables(
    parsePartitions(partitions),
    storedVersion,
    migrations,
  );
  if (!tables.settings?.currency)
    throw new TypeError('settings.currency is missing');

  // Stored data is not validated, because that costs several times the parse.
  const userData = tables as UserData;
  if (storedVersion < schemaVersion)
    return createUnsavedState(userData, storedKeys, schemaVersion);

  return {
    state: {
      userData: freezeTables(userData),
      lookupCache: lookupCache as LookupCache,
    },
    schemaVersion,
    pendingKeys: [],
  };
}
