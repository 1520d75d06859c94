import {
  type Migration,
  MIGRATIONS,
  type RawTables,
} from '@app/data/migrations';
import { loadState } from '@app/redux/persistence/loadState';
import { MILK_ITEM } from '@test/createTestStore';
import { buildList, buildListItem, buildProduct } from '@test/factories';
import { createFakeStorage } from '@test/fakes/createFakeStorage';
import {
  createStorageWith,
  flushWrites,
  launchReduxStore,
} from '@test/launchReduxStore';

import { createReduxStore } from './createReduxStore';
import { showNotice } from './statusSlice';
import { operations } from './userDataSlice';

const fixture = {
  lists: [buildList()],
  products: [buildProduct()],
  listItems: [buildListItem()],
};
const checkMilk = operations.checkItem(MILK_ITEM);
const setDarkTheme = operations.updateSettings({ theme: 'dark' });

async function launchWithFixture(migrations?: Migration[]) {
  const storage = await createStorageWith(fixture);
  const { dispatch, getState } = await launchReduxStore(storage, migrations);
  const reloadState = async () =>
    (await loadState(storage, 'USD', migrations)).state;
  return { storage, dispatch, getState, reloadState };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('a launch', () => {
  it('normally writes nothing', async () => {
    const { storage } = await launchWithFixture();

    expect(storage.setManyCalls).toEqual([]);
  });

  it('saves schemaVersion and the settings on a fresh install', async () => {
    const storage = createFakeStorage();
    await launchReduxStore(storage);

    expect(storage.setManyCalls.map(Object.keys)).toEqual([
      ['schemaVersion', 'settings'],
    ]);
  });

  it('saves an operation that precedes the rehydration', async () => {
    const storage = await createStorageWith(fixture);
    const loadedState = await loadState(storage, 'USD');
    createReduxStore(storage, loadedState).dispatch(setDarkTheme);
    await flushWrites();

    expect(storage.getEntries().settings).toContain('"theme":"dark"');
  });

  it('saves a migration that mutates its input', async () => {
    const mutateTheme = jest.fn((tables: RawTables) => {
      Object.assign(tables.settings ?? {}, { theme: 'dark' });
      return tables;
    });
    const { reloadState } = await launchWithFixture([
      ...MIGRATIONS,
      mutateTheme,
    ]);

    expect((await reloadState()).userData.settings.theme).toBe('dark');
    expect(mutateTheme).toHaveBeenCalledTimes(1);
  });
});

describe('a deleted partition', () => {
  it("is written as empty in its operation's transaction, then removed", async () => {
    const { storage, dispatch } = await launchWithFixture();
    dispatch(operations.deleteList('weekly'));
    await flushWrites();

    expect(storage.setManyCalls).toEqual([
      { lists: '{}', 'listItems/weekly': '{}' },
    ]);
    expect(await storage.getAllKeys()).not.toContain('listItems/weekly');
  });

  it('stays deleted if its removal fails', async () => {
    const { storage, dispatch, reloadState } = await launchWithFixture();
    jest.spyOn(storage, 'removeMany').mockRejectedValue(new Error('I/O error'));
    dispatch(operations.deleteList('weekly'));
    await flushWrites();

    expect((await reloadState()).userData.listItems).toEqual({});
  });
});

describe('an operation during a slow write', () => {
  const WRITE_LATENCY_MS = 1000;

  async function dispatchDuringWrite() {
    const app = await launchWithFixture();
    const { setMany } = app.storage;
    const setManySpy = jest
      .spyOn(app.storage, 'setMany')
      .mockImplementation(async entries => {
        await new Promise<void>(resolve =>
          setTimeout(resolve, WRITE_LATENCY_MS),
        );
        await setMany(entries);
      });
    app.dispatch(checkMilk);
    const firstState = app.getState().persisted;
    await flushWrites();
    app.dispatch(operations.uncheckItem(MILK_ITEM));
    await flushWrites();
    return { ...app, setManySpy, firstState };
  }

  it('starts no concurrent write', async () => {
    const { setManySpy } = await dispatchDuringWrite();

    expect(setManySpy).toHaveBeenCalledTimes(1);
  });

  it('does not mutate the state that is being written', async () => {
    const { reloadState, firstState } = await dispatchDuringWrite();
    await jest.advanceTimersByTimeAsync(WRITE_LATENCY_MS);

    expect(await reloadState()).toEqual(firstState);
  });

  it('is written next', async () => {
    const { reloadState, getState } = await dispatchDuringWrite();
    await jest.advanceTimersByTimeAsync(2 * WRITE_LATENCY_MS);

    expect(await reloadState()).toEqual(getState().persisted);
  });
});

describe('a failed write', () => {
  async function failFirstWrite() {
    const app = await launchWithFixture();
    app.storage.setWriteError(new Error('database or disk is full'));
    app.dispatch(checkMilk);
    await flushWrites();
    return app;
  }

  it('sets hasWriteFailure until a retry succeeds', async () => {
    const { storage, getState } = await failFirstWrite();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(getState().status.hasWriteFailure).toBe(true);

    storage.setWriteError(undefined);
    await jest.runAllTimersAsync();

    expect(getState().status.hasWriteFailure).toBe(false);
  });

  it('is retried without another operation', async () => {
    const { storage, getState, reloadState } = await failFirstWrite();
    storage.setWriteError(undefined);
    await jest.runAllTimersAsync();

    expect(await reloadState()).toEqual(getState().persisted);
  });

  it('is saved together with the next operation', async () => {
    const { storage, dispatch, getState, reloadState } = await failFirstWrite();
    storage.setWriteError(undefined);
    dispatch(setDarkTheme);
    await flushWrites();

    expect(await reloadState()).toEqual(getState().persisted);
  });
});

it('writes nothing for a notice', async () => {
  const { storage, dispatch } = await launchWithFixture();
  dispatch(showNotice({ message: 'Saved', isUndoable: false }));
  await flushWrites();

  expect(storage.setManyCalls).toEqual([]);
});
