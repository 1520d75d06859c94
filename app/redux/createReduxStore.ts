import { configureStore, type Store } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Storage } from 'redux-persist';

import type { KeyValueStorage } from '@app/services/types';

import { createWriteQueue } from './persistence/createWriteQueue';
import type { LoadedState } from './persistence/loadState';
import { rootReducer, type RootState } from './rootReducer';
import { setWriteFailure } from './statusSlice';

export type ReduxStore = Store<RootState>;

export function createReduxStore(
  storage: KeyValueStorage,
  loadedState: LoadedState,
): ReduxStore {
  const saveState = createWriteQueue(storage, loadedState, hasFailed => {
    if (hasFailed !== reduxStore.getState().status.hasWriteFailure) {
      reduxStore.dispatch(setWriteFailure(hasFailed));
    }
  });

  // redux-persist only schedules the writes. It must not read, because it
  // overwrites the stored data with the initial state when a read fails.
  const storageAdapter: Storage = {
    getItem: async () => undefined,
    setItem: (_key, { persisted }: RootState) => saveState(persisted),
    removeItem: async () => undefined,
  };
  const reducer = persistReducer(
    {
      key: 'root',
      storage: storageAdapter,
      whitelist: ['persisted'],
      serialize: false,
      timeout: 0,
    },
    rootReducer,
  ) as typeof rootReducer;

  const reduxStore = configureStore({
    reducer,
    preloadedState: {
      persisted: loadedState.state,
      status: { hasWriteFailure: false },
    },
    // Both development checks traverse the whole history on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
  persistStore(reduxStore);
  return reduxStore;
}
