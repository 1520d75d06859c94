import { createTestStore } from '@test/createTestStore';
import { NOW } from '@test/factories';

import { cacheLookupResult } from './lookupCacheSlice';

it('removes the expired entries when it caches a result', () => {
  const { dispatch, getState } = createTestStore();
  const eightDaysAgo = '2027-03-07T19:00:00.000Z';
  [
    { barcode: 'found', found: true, fetchedAt: eightDaysAgo },
    { barcode: 'notFound', found: false, fetchedAt: eightDaysAgo },
    { barcode: 'new', found: false, fetchedAt: NOW },
  ].forEach(entry => dispatch(cacheLookupResult({ ...entry, payload: {} })));

  const { lookupCache } = getState().persisted;
  expect(Object.keys(lookupCache)).toEqual(['found', 'new']);
});
