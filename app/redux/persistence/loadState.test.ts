import times from 'lodash-es/times';

import {
  type Migration,
  MIGRATIONS,
  NewerSchemaError,
} from '@app/data/migrations';
import { createEmptyUserData } from '@app/data/userData';
import { buildList, buildProduct, buildUserData } from '@test/factories';
import {
  createFakeStorage,
  type FakeStorage,
} from '@test/fakes/createFakeStorage';
import { createStorageWith } from '@test/launchReduxStore';

import { loadState } from './loadState';
import { removeEntries } from './storageBatches';

const fixture = { lists: [buildList()], products: [buildProduct()] };
const userData = buildUserData(fixture);

async function expectLoadToFailWithoutWrites(
  storage: FakeStorage,
  errorType: new () => Error,
  migrations?: Migration[],
) {
  const entries = storage.getEntries();

  await expect(loadState(storage, 'USD', migrations)).rejects.toThrow(
    errorType,
  );
  expect(storage.getEntries()).toEqual(entries);
}

describe('a failed load leaves the stored data unchanged', () => {
  it('if a read fails', async () => {
    const storage = await createStorageWith(fixture);
    storage.setReadError(new Error('database is locked'));

    await expectLoadToFailWithoutWrites(storage, Error);
  });

  it.each([
    ['a partition is truncated', { lists: '{"weekly":{' }, SyntaxError],
    ['a partition is not an object', { lists: 'null' }, TypeError],
    ['the settings are missing', { settings: '{}' }, TypeError],
    ['schemaVersion is invalid', { schemaVersion: '' }, TypeError],
    ['schemaVersion is newer', { schemaVersion: '999' }, NewerSchemaError],
  ])('if %s', async (_title, overrides, errorType) => {
    const storage = await createStorageWith(fixture, overrides);

    await expectLoadToFailWithoutWrites(storage, errorType);
  });

  it('if a migration throws', async () => {
    const storage = await createStorageWith(fixture);
    const throwError: Migration = () => {
      throw new RangeError('unit is unknown');
    };

    await expectLoadToFailWithoutWrites(storage, RangeError, [
      ...MIGRATIONS,
      throwError,
    ]);
  });
});

it('waits for a read that takes over 5 s', async () => {
  jest.useFakeTimers();
  const storage = await createStorageWith(fixture);
  const getMany = async (keys: string[]) => {
    await new Promise<void>(resolve => setTimeout(resolve, 60_000));
    return storage.getMany(keys);
  };

  const loadPromise = loadState({ ...storage, getMany }, 'USD');
  await jest.advanceTimersByTimeAsync(60_000);

  expect((await loadPromise).state.userData).toEqual(userData);
});

it('loads empty tables and an empty list', async () => {
  const { state } = await loadState(await createStorageWith(fixture), 'EUR');

  expect(state).toEqual({ userData, lookupCache: {} });
});

it('starts a fresh install in defaultCurrency', async () => {
  const { state } = await loadState(createFakeStorage(), 'EUR');

  expect(state.userData).toEqual(createEmptyUserData('EUR'));
});

describe('with over 999 stored keys', () => {
  const emptyPartitions = Object.fromEntries(
    times(1_200, index => [`listItems/${index}`, '{}']),
  );

  it('reads at most 999 in one call', async () => {
    const storage = await createStorageWith(fixture, emptyPartitions);
    const getMany = jest.spyOn(storage, 'getMany');

    await loadState(storage, 'USD');

    expect(getMany.mock.calls.map(([keys]) => keys.length)).toEqual([999, 206]);
  });

  it('removes at most 999 in one call', async () => {
    const storage = createFakeStorage(emptyPartitions);
    const removeMany = jest.spyOn(storage, 'removeMany');

    await removeEntries(storage, Object.keys(emptyPartitions));

    expect(removeMany.mock.calls.map(([keys]) => keys.length)).toEqual([
      999, 201,
    ]);
  });
});
