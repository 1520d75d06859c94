import {
  buildList,
  buildProduct,
  buildStore,
  buildUserData,
} from '@test/factories';

import { createEmptyUserData, isUserDataEmpty } from './userData';

it('starts with auto-transfer and online lookup on, and ask price off', () => {
  expect(createEmptyUserData('EUR').settings).toMatchObject({
    autoTransfer: true,
    onlineLookup: true,
    askPriceOnCheck: false,
  });
});

describe('isUserDataEmpty', () => {
  it('is true if only the settings changed', () => {
    expect(
      isUserDataEmpty(buildUserData({ settings: { theme: 'dark' } })),
    ).toBe(true);
  });

  it.each([
    ['list', { lists: [buildList()] }],
    ['product', { products: [buildProduct()] }],
    ['store', { stores: [buildStore()] }],
  ])('is false with one %s', (_entityName, fixture) => {
    expect(isUserDataEmpty(buildUserData(fixture))).toBe(false);
  });
});
