import type { KeyValueStorage } from '@app/services/types';

import type { LoadedState } from './loadState';
import {
  EMPTY_PARTITION,
  getTables,
  SCHEMA_VERSION_KEY,
  serializePartition,
} from './partitions';
import { removeEntries } from './storageBatches';

/** Writes `pendingKeys` in one transaction. */
export async function writeState(
  storage: KeyValueStorage,
  { state, schemaVersion, pendingKeys }: LoadedState,
): Promise<void> {
  const tables = getTables(state);
  const entries = Object.fromEntries(
    pendingKeys.map(key => [
      key,
      key === SCHEMA_VERSION_KEY
        ? String(schemaVersion)
        : serializePartition(tables, key),
    ]),
  );
  await storage.setMany(entries);

  try {
    await removeEntries(
      storage,
      pendingKeys.filter(key => entries[key] === EMPTY_PARTITION),
    );
  } catch {
    // An empty partition that stays in the storage loads as no entries.
  }
}
