import type { Migration } from '@app/data/migrations';
import { createReduxStore, type ReduxStore } from '@app/redux/createReduxStore';
import {
  createUnsavedState,
  loadState,
} from '@app/redux/persistence/loadState';
import { writeState } from '@app/redux/persistence/writeState';
import type { KeyValueStorage } from '@app/services/types';

import { buildUserData, type UserDataFixture } from './factories';
import { createFakeStorage, type FakeStorage } from './fakes/createFakeStorage';

/** A storage that holds `fixture` and has recorded no write yet. */
export async function createStorageWith(
  fixture: UserDataFixture,
  entryOverrides: Record<string, string> = {},
): Promise<FakeStorage> {
  const storage = createFakeStorage();
  await writeState(storage, createUnsavedState(buildUserData(fixture), []));
  return createFakeStorage({ ...storage.getEntries(), ...entryOverrides });
}

/** Runs the writes that are due, but no retry. Requires fake timers. */
export async function flushWrites(): Promise<void> {
  await jest.advanceTimersByTimeAsync(10);
}

/** Starts the real Redux store as the app does. Requires fake timers. */
export async function launchReduxStore(
  storage: KeyValueStorage,
  migrations?: Migration[],
): Promise<ReduxStore> {
  const loadedState = await loadState(storage, 'USD', migrations);
  const reduxStore = createReduxStore(storage, loadedState);
  await flushWrites();
  return reduxStore;
}
