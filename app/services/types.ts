import type { LookupResult } from '@app/data/lookupCache';

/** The subset of async-storage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all `entries` in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface BarcodeLookup {
  /** Rejects on a timeout, a network error or an unexpected response. */
  lookup(barcode: string): Promise<LookupResult>;
}

export interface Haptics {
  triggerLightImpact(): void;
  triggerSuccess(): void;
}

export interface KeepAwake {
  activateKeepAwake(): void;
  deactivateKeepAwake(): void;
}

export interface DeviceLocale {
  /** ISO 639-1 codes, most preferred first. */
  getLanguageCodes(): string[];
  /** ISO 3166-1 alpha-2 code. */
  getRegion(): string;
  /** ISO 4217 code. */
  getCurrency(): string;
}

export interface Services {
  storage: KeyValueStorage;
  barcodeLookup: BarcodeLookup;
  haptics: Haptics;
  keepAwake: KeepAwake;
  deviceLocale: DeviceLocale;
}
