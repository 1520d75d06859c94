import { useSyncExternalStore } from 'react';

import { toLocalDate } from '@app/data/dates';

import { subscribeToAppState } from './appState';

/** The local date, refreshed when the app returns to the foreground. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToAppState, () =>
    toLocalDate(new Date()),
  );
}
