import type { UnknownAction } from '@reduxjs/toolkit';
import isEqual from 'lodash-es/isEqual';

import { LimitExceededError } from '@app/data/limits';
import { loadState } from '@app/redux/persistence/loadState';
import type { PersistedState } from '@app/redux/rootReducer';
import type { KeyValueStorage } from '@app/services/types';
import type { UserDataFixture } from '@test/factories';
import { createFakeStorage } from '@test/fakes/createFakeStorage';
import { createStorageWith, launchReduxStore } from '@test/launchReduxStore';

export const WRITE_LATENCY_MS = 20;

/** Drops `undefined` fields, as the storage does. */
function normalizeState(state: PersistedState): PersistedState {
  return JSON.parse(JSON.stringify(state));
}

/** Runs the real Redux store on a slow storage. Requires fake timers. */
export async function createCrashSimulator(fixture: UserDataFixture) {
  const storage = await createStorageWith(fixture);
  /** The stored entries at each write boundary that is not verified yet. */
  const boundarySnapshots: Record<string, string>[] = [];

  async function delayWrite(applyWrite: () => Promise<void>): Promise<void> {
    await new Promise<void>(resolve => setTimeout(resolve, WRITE_LATENCY_MS));
    await applyWrite();
    boundarySnapshots.push(storage.getEntries());
  }
  const slowStorage: KeyValueStorage = {
    ...storage,
    setMany: entries => delayWrite(() => storage.setMany(entries)),
    removeMany: keys => delayWrite(() => storage.removeMany(keys)),
  };

  let reduxStore = await launchReduxStore(slowStorage);
  const getState = () => reduxStore.getState().persisted;
  /** The last stored state, then the state after each later operation. */
  let prefixStates = [normalizeState(getState())];

  return {
    getState,
    setWriteError: storage.setWriteError,
    loadStoredState: async () => (await loadState(storage, 'USD')).state,

    dispatch(action: UnknownAction): void {
      try {
        reduxStore.dispatch(action);
      } catch (error) {
        if (!(error instanceof LimitExceededError)) throw error;
      }
      prefixStates.push(normalizeState(getState()));
    },

    /** Discards the write in flight and continues from the stored state. */
    async restartApp(): Promise<void> {
      // A new fake clock drops the pending timers and keeps the date.
      jest.useFakeTimers({ now: Date.now() });
      reduxStore = await launchReduxStore(slowStorage);
      prefixStates = prefixStates.slice(0, 1);
    },

    /** A boundary must load as a prefix no shorter than the previous boundary's. */
    async verifyWriteBoundaries(): Promise<void> {
      for (const entries of boundarySnapshots.splice(0)) {
        const { state } = await loadState(createFakeStorage(entries), 'USD');
        const index = prefixStates.findIndex(prefixState =>
          isEqual(prefixState, state),
        );
        if (index < 0) {
          throw new Error(
            `the reloaded state equals none of the ${prefixStates.length} prefixStates`,
          );
        }
        prefixStates = prefixStates.slice(index);
      }
    },
  };
}
