import type { KeyValueStorage } from '@app/services/types';

import type { PersistedState } from '../rootReducer';
import type { LoadedState } from './loadState';
import { findChangedPartitionKeys, getTables } from './partitions';
import { writeState } from './writeState';

const RETRY_DELAY_MS = 3000;

/**
 * Returns a function that saves a state. One write is in flight at a time, and
 * the keys of a failed write stay pending until a retry succeeds.
 */
export function createWriteQueue(
  storage: KeyValueStorage,
  loadedState: LoadedState,
  onWriteSettled: (hasFailed: boolean) => void,
): (state: PersistedState) => Promise<void> {
  const { schemaVersion } = loadedState;
  const pendingKeys = new Set(loadedState.pendingKeys);
  let latestState = loadedState.state;
  let isWriting = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function writePendingKeys(): Promise<void> {
    if (isWriting || pendingKeys.size === 0) return;

    clearTimeout(retryTimer);
    const keys = [...pendingKeys];
    pendingKeys.clear();
    isWriting = true;
    try {
      await writeState(storage, {
        state: latestState,
        schemaVersion,
        pendingKeys: keys,
      });
    } catch {
      keys.forEach(key => pendingKeys.add(key));
      retryTimer = setTimeout(writePendingKeys, RETRY_DELAY_MS);
      onWriteSettled(true);
      return;
    } finally {
      isWriting = false;
    }

    onWriteSettled(false);
    await writePendingKeys();
  }

  return state => {
    findChangedPartitionKeys(getTables(latestState), getTables(state)).forEach(
      key => pendingKeys.add(key),
    );
    latestState = state;
    return writePendingKeys();
  };
}
