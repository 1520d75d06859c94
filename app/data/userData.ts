import isEmpty from 'lodash-es/isEmpty';

import type { UserData } from './entities';

export function createEmptyUserData(currency: string): UserData {
  return {
    lists: {},
    listItems: {},
    products: {},
    inventory: {},
    stores: {},
    priceRecords: {},
    purchases: {},
    settings: {
      autoTransfer: true,
      askPriceOnCheck: false,
      keepScreenAwake: true,
      onlineLookup: true,
      currency,
      language: 'system',
      theme: 'system',
      customLocations: [],
    },
  };
}

export function isUserDataEmpty({
  lists,
  products,
  stores,
}: UserData): boolean {
  return [lists, products, stores].every(isEmpty);
}
