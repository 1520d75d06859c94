import { operations } from '@app/redux/userDataSlice';
import { createTestStore, MILK_ITEM } from '@test/createTestStore';
import {
  buildInventoryItem,
  buildList,
  buildListItem,
  buildProduct,
  buildStore,
  NOW,
  TODAY,
} from '@test/factories';

const { checkItem, uncheckItem, transferItem, adjustStock, updateSettings } =
  operations;

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));

describe('check-off', () => {
  const fixture = {
    stores: [buildStore()],
    lists: [buildList({ storeId: 'greenway' })],
    listItems: [buildListItem({ quantity: 3 })],
  };

  it('sets checked and checkedAt', () => {
    const { dispatch, getItems } = createTestStore(fixture);
    dispatch(checkItem(MILK_ITEM));

    expect(getItems()).toMatchObject([{ checked: true, checkedAt: NOW }]);
  });

  it("stores a purchase at the list's store, and no price record", () => {
    const { dispatch, getPurchases, getPriceRecords } =
      createTestStore(fixture);
    dispatch(checkItem(MILK_ITEM));

    expect(getPurchases()).toMatchObject([
      { productId: 'milk', quantity: 3, storeId: 'greenway', date: TODAY },
    ]);
    expect(getPriceRecords()).toEqual([]);
  });

  it('counts a double tap once', () => {
    const { dispatch, getStock, getPurchases } = createTestStore(fixture);
    dispatch(checkItem(MILK_ITEM));
    dispatch(checkItem(MILK_ITEM));

    expect(getStock()?.quantity).toBe(3);
    expect(getPurchases()).toHaveLength(1);
  });

  it('leaves the inventory unchanged while auto-transfer is off', () => {
    const { dispatch, getStock } = createTestStore(fixture);
    dispatch(updateSettings({ autoTransfer: false }));
    dispatch(checkItem(MILK_ITEM));

    expect(getStock()).toBeUndefined();
  });

  it.each([
    ['g', 'kg'],
    ['ml', 'l'],
  ] as const)(
    'converts a first transfer in %s to the default unit %s',
    (unit, defaultUnit) => {
      const { dispatch, getStock } = createTestStore({
        products: [buildProduct({ defaultUnit })],
        listItems: [buildListItem({ quantity: 500, unit })],
      });
      dispatch(checkItem(MILK_ITEM));

      expect(getStock()).toMatchObject({ quantity: 0.5, unit: defaultUnit });
    },
  );

  it.each([
    ['dairy', 'fridge'],
    ['frozen', 'freezer'],
    ['personalCare', 'bathroom'],
    ['snacks', 'pantry'],
    [undefined, 'pantry'],
  ])('puts new stock of category %s in the %s', (category, location) => {
    const { dispatch, getStock } = createTestStore({
      ...fixture,
      products: [buildProduct({ category })],
    });
    dispatch(checkItem(MILK_ITEM));

    expect(getStock()?.location).toBe(location);
  });
});

describe('unit mismatch', () => {
  const fixture = {
    listItems: [buildListItem({ quantity: 2, unit: 'pack' })],
    inventory: [buildInventoryItem({ quantity: 4 })],
  };
  const amount = { quantity: 12, unit: 'pcs' } as const;

  it('leaves the row checked and not transferred until it is answered', () => {
    const { dispatch, getItems, getStock } = createTestStore(fixture);
    dispatch(checkItem(MILK_ITEM));

    expect(getItems()).toMatchObject([{ checked: true, transferred: false }]);
    expect(getStock()?.quantity).toBe(4);
  });

  it('adds the answered amount and keeps the inventory unit', () => {
    const { dispatch, getStock } = createTestStore(fixture);
    dispatch(checkItem(MILK_ITEM));
    dispatch(transferItem({ itemKey: MILK_ITEM, amount }));

    expect(getStock()).toMatchObject({ quantity: 16, unit: 'pcs' });
  });

  it('subtracts the answered amount on uncheck', () => {
    const { dispatch, getStock } = createTestStore(fixture);
    dispatch(checkItem(MILK_ITEM));
    dispatch(transferItem({ itemKey: MILK_ITEM, amount }));
    dispatch(uncheckItem(MILK_ITEM));

    expect(getStock()?.quantity).toBe(4);
  });

  it('does not recur once the package size is remembered', () => {
    const { dispatch, getStock } = createTestStore(fixture);
    const packageSize = { quantity: 6, unit: 'pcs' } as const;
    dispatch(checkItem(MILK_ITEM));
    dispatch(transferItem({ itemKey: MILK_ITEM, amount, packageSize }));
    dispatch(operations.reuseItem(MILK_ITEM));
    dispatch(checkItem(MILK_ITEM));

    expect(getStock()?.quantity).toBe(28);
  });
});

describe('uncheck', () => {
  const item = buildListItem({ quantity: 3, note: 'Organic' });

  function createStoreAfterPurchase() {
    const testStore = createTestStore({ listItems: [item] });
    testStore.buyItem(MILK_ITEM, 1.5);
    return testStore;
  }

  it('clears the price and the transfer of the row', () => {
    const { dispatch, getItems } = createStoreAfterPurchase();
    dispatch(uncheckItem(MILK_ITEM));

    expect(getItems()).toEqual([item]);
  });

  it('removes the purchase and its price record', () => {
    const { dispatch, getUserData } = createStoreAfterPurchase();
    dispatch(uncheckItem(MILK_ITEM));

    expect(getUserData().purchases).toEqual({});
    expect(getUserData().priceRecords).toEqual({});
  });

  it('reverses the transfer even if auto-transfer is now off', () => {
    const { dispatch, getStock } = createStoreAfterPurchase();
    dispatch(updateSettings({ autoTransfer: false }));
    dispatch(uncheckItem(MILK_ITEM));

    expect(getStock()?.quantity).toBe(0);
  });

  it('floors the stock at 0', () => {
    const { dispatch, getStock } = createStoreAfterPurchase();
    dispatch(adjustStock({ productId: 'milk', difference: -2 }));
    dispatch(uncheckItem(MILK_ITEM));

    expect(getStock()?.quantity).toBe(0);
  });

  it('subtracts only its own row: 10, 20 and 5 without the last is 30', () => {
    const lastItem = buildListItem({ listId: 'c', quantity: 5 });
    const listItems = [
      buildListItem({ listId: 'a', quantity: 10 }),
      buildListItem({ listId: 'b', quantity: 20 }),
      lastItem,
    ];
    const lists = ['A', 'B', 'C'].map(name => buildList({ name }));
    const { dispatch, getStock } = createTestStore({ lists, listItems });
    listItems.forEach(listItem => dispatch(checkItem(listItem)));
    dispatch(uncheckItem(lastItem));

    expect(getStock()?.quantity).toBe(30);
  });
});
