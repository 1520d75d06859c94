import chunk from 'lodash-es/chunk';

import type { KeyValueStorage } from '@app/services/types';

/** SQLite on Android 11 and older binds at most this many keys in one query. */
const MAX_KEYS_PER_CALL = 999;

export async function readAllEntries(
  storage: KeyValueStorage,
): Promise<Record<string, string | null>> {
  const entries = {};
  for (const keys of chunk(await storage.getAllKeys(), MAX_KEYS_PER_CALL)) {
    Object.assign(entries, await storage.getMany(keys));
  }
  return entries;
}

export async function removeEntries(
  storage: KeyValueStorage,
  allKeys: string[],
): Promise<void> {
  for (const keys of chunk(allKeys, MAX_KEYS_PER_CALL)) {
    await storage.removeMany(keys);
  }
}
