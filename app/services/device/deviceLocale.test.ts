import { deviceLocale } from './deviceLocale';

jest.mock('react-native-localize', () => ({
  getCountry: () => 'CH',
  getCurrencies: () => ['CHF', 'EUR', 'GBP'],
  getLocales: () => [
    { languageCode: 'de', countryCode: 'DE', languageTag: 'de-DE' },
    { languageCode: 'en', countryCode: 'GB', languageTag: 'en-GB' },
    { languageCode: 'de', countryCode: 'CH', languageTag: 'de-CH' },
  ],
}));

describe('deviceLocale', () => {
  it('lists each language once, most preferred first', () => {
    expect(deviceLocale.getLanguageCodes()).toEqual(['de', 'en']);
  });

  it('takes the region from the device and not from the first language', () => {
    expect(deviceLocale.getRegion()).toBe('CH');
  });

  it('returns the most preferred currency', () => {
    expect(deviceLocale.getCurrency()).toBe('CHF');
  });
});
