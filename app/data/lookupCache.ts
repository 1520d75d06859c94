import { millisecondsInDay } from 'date-fns/constants';

export interface LookupResult {
  found: boolean;
  name?: string;
  brand?: string;
  category?: string;
}

export interface LookupOutcome extends Omit<LookupResult, 'found'> {
  status: 'found' | 'notFound' | 'failed' | 'disabled' | 'skipped';
}

export interface LookupCacheEntry {
  /** 13-digit GTIN. */
  barcode: string;
  payload: Omit<LookupResult, 'found'>;
  fetchedAt: string;
  found: boolean;
}

/** Keyed by `barcode`. */
export type LookupCache = Record<string, LookupCacheEntry>;

const FOUND_TTL_MS = 30 * millisecondsInDay;
const NOT_FOUND_TTL_MS = 7 * millisecondsInDay;

export function isCacheEntryExpired(
  entry: LookupCacheEntry,
  timestamp: string,
): boolean {
  const ageMs = Date.parse(timestamp) - Date.parse(entry.fetchedAt);
  return ageMs >= (entry.found ? FOUND_TTL_MS : NOT_FOUND_TTL_MS);
}
