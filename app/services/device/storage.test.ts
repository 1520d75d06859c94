import { NativeModules } from 'react-native';

import type { KeyValueStorage } from '../types';

const nativeStorage = { getValues: jest.fn(), setValues: jest.fn() };

// The library looks up its native module when it is first imported.
NativeModules.RNAsyncStorage = nativeStorage;
const { storage } = jest.requireActual<{ storage: KeyValueStorage }>(
  './storage',
);

describe('storage', () => {
  beforeEach(() => jest.clearAllMocks());

  it('writes all entries to the named database in one native call', async () => {
    await storage.setMany({ lists: '{}', stores: '[]' });

    expect(nativeStorage.setValues.mock.calls).toEqual([
      [
        'pennyshelf',
        [
          { key: 'lists', value: '{}' },
          { key: 'stores', value: '[]' },
        ],
      ],
    ]);
  });

  it('returns values by key', async () => {
    nativeStorage.getValues.mockResolvedValueOnce([
      { key: 'lists', value: '{}' },
      { key: 'stores', value: null },
    ]);

    expect(await storage.getMany(['lists', 'stores'])).toEqual({
      lists: '{}',
      stores: null,
    });
  });

  it('rejects when the native write fails', async () => {
    nativeStorage.setValues.mockRejectedValueOnce(new Error('disk is full'));

    await expect(storage.setMany({ lists: '{}' })).rejects.toThrow(
      'disk is full',
    );
  });
});
