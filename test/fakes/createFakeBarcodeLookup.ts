import { parseBarcode } from '@app/data/barcode';
import type { LookupResult } from '@app/data/lookupCache';
import { type BarcodeLookup, LOOKUP_TIMEOUT_MS } from '@app/services/types';

/** Keyed by 13-digit GTIN. */
type LookupRecords = Record<string, Omit<LookupResult, 'found'>>;

/** `online` finds the fixed records and no other barcode. */
export type FakeLookupMode = 'online' | 'notFound' | 'timeout' | 'error';

export interface FakeBarcodeLookup extends BarcodeLookup {
  readonly requestedBarcodes: string[];
  setMode(mode: FakeLookupMode): void;
}

const DEFAULT_RECORDS: LookupRecords = {
  '3017620422003': { name: 'Nutella', brand: 'Ferrero', category: 'Spreads' },
  '5449000000996': { name: 'Cola', brand: 'Coca-Cola', category: 'beverages' },
  '8076800195057': { name: 'Spaghetti', brand: 'Barilla', category: 'pantry' },
  // Open Food Facts also has products without a name.
  '4000417025005': { brand: 'Ritter Sport' },
};

export function createFakeBarcodeLookup(
  records: LookupRecords = DEFAULT_RECORDS,
): FakeBarcodeLookup {
  const requestedBarcodes: string[] = [];
  let mode: FakeLookupMode = 'online';

  return {
    requestedBarcodes,
    setMode(nextMode) {
      mode = nextMode;
    },
    async lookup(barcode) {
      requestedBarcodes.push(barcode);
      switch (mode) {
        case 'online': {
          const record = records[parseBarcode(barcode)?.gtin ?? barcode];
          return record ? { found: true, ...record } : { found: false };
        }
        case 'notFound':
          return { found: false };
        case 'timeout':
          await new Promise<void>(resolve =>
            setTimeout(resolve, LOOKUP_TIMEOUT_MS),
          );
          throw new Error(`Lookup of ${barcode} timed out`);
        case 'error':
          throw new Error(`Lookup of ${barcode} failed with a network error`);
      }
    },
  };
}
