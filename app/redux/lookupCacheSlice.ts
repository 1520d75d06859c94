import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  isCacheEntryExpired,
  type LookupCache,
  type LookupCacheEntry,
} from '@app/data/lookupCache';

const initialState: LookupCache = {};

const lookupCacheSlice = createSlice({
  name: 'lookupCache',
  initialState,
  reducers: {
    /** Also removes the expired entries. */
    cacheLookupResult(
      cache,
      { payload: newEntry }: PayloadAction<LookupCacheEntry>,
    ) {
      for (const entry of Object.values(cache)) {
        if (isCacheEntryExpired(entry, newEntry.fetchedAt))
          delete cache[entry.barcode];
      }
      cache[newEntry.barcode] = newEntry;
    },
  },
});

export const { cacheLookupResult } = lookupCacheSlice.actions;
export const lookupCacheReducer = lookupCacheSlice.reducer;
