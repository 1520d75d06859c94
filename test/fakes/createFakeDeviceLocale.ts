import type { DeviceLocale } from '@app/services/types';

export function createFakeDeviceLocale({
  languageCodes = ['en'],
  region = 'US',
  currency = 'USD',
} = {}): DeviceLocale {
  return {
    getLanguageCodes: () => languageCodes,
    getRegion: () => region,
    getCurrency: () => currency,
  };
}
