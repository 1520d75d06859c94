import { buildStore, buildUserData } from '@test/factories';

import { findStoreByName } from './stores';

const { stores } = buildUserData({
  stores: [
    buildStore({ name: 'Corner Shop' }),
    buildStore({ name: 'Valu', deleted: true }),
  ],
});

it('finds a store by name, ignoring case and extra spaces', () => {
  expect(findStoreByName(stores, ' CORNER  shop')?.name).toBe('Corner Shop');
});

it('finds a removed store, whose name stays reserved', () => {
  expect(findStoreByName(stores, 'Valu')?.id).toBe('valu');
});

it('does not match a prefix of a name', () => {
  expect(findStoreByName(stores, 'Corner')).toBeUndefined();
});
