import type { UserData } from './entities';

/** Version of the stored data and of backup files. */
export const SCHEMA_VERSION = 1;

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
