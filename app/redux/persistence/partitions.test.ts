import { Buffer } from 'node:buffer';

import mapValues from 'lodash-es/mapValues';
import times from 'lodash-es/times';
import { v4 as createId } from 'uuid';

import { shiftMonth } from '@app/data/dates';
import { operations } from '@app/redux/userDataSlice';
import { MILK_ITEM } from '@test/createTestStore';
import {
  buildList,
  buildListItem,
  buildPriceRecord,
  buildProduct,
  buildPurchase,
  buildUserData,
  NOW,
  type UserDataFixture,
} from '@test/factories';
import {
  createStorageWith,
  flushWrites,
  launchReduxStore,
} from '@test/launchReduxStore';

/** `recordCount` prices and purchases in each of the months before `TODAY`. */
function buildHistory(monthCount: number, recordCount: number) {
  const dates = times(
    monthCount * recordCount,
    index => `${shiftMonth('2027-02', -(index % monthCount))}-01`,
  );
  return {
    priceRecords: dates.map(date => buildPriceRecord({ date })),
    purchases: dates.map(date => buildPurchase({ date })),
  };
}

function countBytesByKey(entries: Record<string, string>) {
  return mapValues(entries, value => Buffer.byteLength(value));
}

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));

describe('a check-off', () => {
  async function recordWrites(history?: UserDataFixture) {
    const storage = await createStorageWith({
      ...history,
      lists: [buildList()],
      products: [buildProduct()],
      listItems: [buildListItem()],
    });
    const { dispatch } = await launchReduxStore(storage);
    dispatch(operations.checkItem(MILK_ITEM));
    await flushWrites();
    return storage.setManyCalls.map(countBytesByKey);
  }

  it('writes only the keys that changed, in one transaction', async () => {
    const writes = await recordWrites();

    expect(writes.map(Object.keys)).toEqual([
      ['lists', 'listItems/weekly', 'purchases/2027-03', 'inventory/4'],
    ]);
  });

  it('writes as many bytes after 50,000 prices as after none', async () => {
    expect(await recordWrites(buildHistory(100, 500))).toEqual(
      await recordWrites(),
    );
  });
});

it('keeps each value under 2 MB with 10,000 products and 5,000 prices in a month', async () => {
  const createIds = () => ({
    id: createId(),
    productId: createId(),
    storeId: createId(),
  });
  const storage = await createStorageWith({
    products: times(10_000, () =>
      buildProduct({ id: createId(), name: '牛'.repeat(80) }),
    ),
    priceRecords: times(5_000, () =>
      buildPriceRecord({ ...createIds(), listItemId: createId() }),
    ),
    purchases: times(5_000, () =>
      buildPurchase({ ...createIds(), priceRecordId: createId() }),
    ),
  });

  const byteCounts = Object.values(countBytesByKey(storage.getEntries()));
  expect(Math.max(...byteCounts)).toBeLessThan(2_000_000);
});

it('restores 200 lists and 20 years over 200 other lists with at most 999 keys', async () => {
  const buildLists = () => times(200, () => buildList({ id: createId() }));
  const storage = await createStorageWith({ lists: buildLists() });
  const { dispatch } = await launchReduxStore(storage);
  const backup = buildUserData({
    lists: buildLists(),
    ...buildHistory(240, 1),
  });
  dispatch(operations.replaceUserData(backup));
  await flushWrites();

  expect(storage.setManyCalls).toHaveLength(1);
  expect(storage.setManyCalls.flatMap(Object.keys).length).toBeLessThanOrEqual(
    999,
  );
});
