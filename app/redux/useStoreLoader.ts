import { useEffect, useState } from 'react';

import type { Services } from '@app/services/types';

import { createReduxStore, type ReduxStore } from './createReduxStore';
import { loadState } from './persistence/loadState';

type LoadStatus =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown; reloadStore(): void }
  | { status: 'loaded'; reduxStore: ReduxStore };

/** The Redux store exists only after a successful load, so a failed one writes nothing. */
export function useStoreLoader({
  storage,
  deviceLocale,
}: Services): LoadStatus {
  const [load, setLoad] = useState<LoadStatus>({ status: 'loading' });

  useEffect(() => {
    if (load.status !== 'loading') return;

    loadState(storage, deviceLocale.getCurrency()).then(
      loadedState =>
        setLoad({
          status: 'loaded',
          reduxStore: createReduxStore(storage, loadedState),
        }),
      error =>
        setLoad({
          status: 'failed',
          error,
          reloadStore: () => setLoad({ status: 'loading' }),
        }),
    );
  }, [load.status, storage, deviceLocale]);

  return load;
}
