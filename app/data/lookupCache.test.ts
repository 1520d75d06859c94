import { isCacheEntryExpired, type LookupCacheEntry } from './lookupCache';

function createEntry({ found }: { found: boolean }): LookupCacheEntry {
  return {
    barcode: '3017620422003',
    payload: {},
    fetchedAt: '2027-03-01T12:00:00.000Z',
    found,
  };
}

describe('isCacheEntryExpired', () => {
  it.each([
    ['2027-03-31T11:59:59.999Z', false],
    ['2027-03-31T12:00:00.000Z', true],
  ])(
    'expires a found result after 30 days: %s gives %s',
    (timestamp, expected) => {
      expect(isCacheEntryExpired(createEntry({ found: true }), timestamp)).toBe(
        expected,
      );
    },
  );

  it.each([
    ['2027-03-08T11:59:59.999Z', false],
    ['2027-03-08T12:00:00.000Z', true],
  ])(
    'expires a not-found result after 7 days: %s gives %s',
    (timestamp, expected) => {
      expect(
        isCacheEntryExpired(createEntry({ found: false }), timestamp),
      ).toBe(expected);
    },
  );
});
