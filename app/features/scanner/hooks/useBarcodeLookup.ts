import type { Barcode } from '@app/data/barcode';
import {
  isCacheEntryExpired,
  type LookupCacheEntry,
  type LookupOutcome,
} from '@app/data/lookupCache';
import { useReduxStore } from '@app/redux/hooks';
import { cacheLookupResult } from '@app/redux/lookupCacheSlice';
import { selectSettings } from '@app/redux/selectors/tables';
import { useServices } from '@app/services/ServicesContext';

function toOutcome({ found, payload }: LookupCacheEntry): LookupOutcome {
  return { ...payload, status: found ? 'found' : 'notFound' };
}

/** The function never rejects, and caches only answers of the service. */
export function useBarcodeLookup(): (
  barcode: Barcode,
) => Promise<LookupOutcome> {
  const { barcodeLookup } = useServices();
  const { dispatch, getState } = useReduxStore();

  return async ({ code, gtin }) => {
    if (!selectSettings(getState()).onlineLookup) return { status: 'disabled' };

    const timestamp = new Date().toISOString();
    const cachedEntry = getState().persisted.lookupCache[gtin];
    if (cachedEntry && !isCacheEntryExpired(cachedEntry, timestamp))
      return toOutcome(cachedEntry);

    try {
      const { found, ...payload } = await barcodeLookup.lookup(code);
      const entry = { barcode: gtin, payload, found, fetchedAt: timestamp };
      dispatch(cacheLookupResult(entry));
      return toOutcome(entry);
    } catch {
      return { status: 'failed' };
    }
  };
}
