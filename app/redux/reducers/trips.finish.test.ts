import { millisecondsInWeek } from 'date-fns/constants';

import { operations } from '@app/redux/userDataSlice';
import { createTestStore, MILK_ITEM } from '@test/createTestStore';
import {
  buildList,
  buildListItem,
  buildProduct,
  buildStore,
  NOW,
} from '@test/factories';

const { checkItem, uncheckItem, finishTrip } = operations;
const finishAndClear = finishTrip({ listId: 'weekly', shouldKeepItems: false });
const finishAndKeep = finishTrip({ listId: 'weekly', shouldKeepItems: true });

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));

describe.each([
  ['Finish trip that clears the rows', finishAndClear],
  ['Finish trip that keeps the rows', finishAndKeep],
  ['buying a row again', operations.reuseItem(MILK_ITEM)],
  ['deleting a checked row', operations.deleteListItem(MILK_ITEM)],
  ['deleting a list', operations.deleteList('weekly')],
  ['removing a product from lists', operations.removeProductFromLists('milk')],
])('%s', (_name, action) => {
  function buyAndDispatch() {
    const testStore = createTestStore({
      listItems: [buildListItem({ quantity: 3 })],
    });
    testStore.buyItem(MILK_ITEM, 1.5);
    testStore.dispatch(action);
    return testStore;
  }

  it('keeps the stock, the price and the purchase', () => {
    const { getStock, getPriceRecords, getPurchases } = buyAndDispatch();

    expect(getStock()?.quantity).toBe(3);
    expect(getPriceRecords()).toMatchObject([{ unitPrice: 1.5 }]);
    expect(getPurchases()).toMatchObject([{ totalPrice: 4.5 }]);
  });

  it('detaches the price record from the row', () => {
    expect(buyAndDispatch().getPriceRecords()).toMatchObject([
      { listItemId: undefined },
    ]);
  });
});

describe('Finish trip', () => {
  const riceItem = buildListItem({ productId: 'rice' });
  const fixture = {
    products: [buildProduct(), buildProduct({ name: 'Rice' })],
    listItems: [buildListItem(), riceItem],
  };

  it('clears only the checked rows', () => {
    const { dispatch, buyItem, getItems } = createTestStore(fixture);
    buyItem(MILK_ITEM, 1.5);
    dispatch(finishAndClear);

    expect(getItems()).toEqual([riceItem]);
  });

  it('keeps the rows unchecked and in order for next time', () => {
    const { dispatch, buyItem, getItems } = createTestStore(fixture);
    buyItem(MILK_ITEM, 1.5);
    dispatch(finishAndKeep);

    expect(getItems()).toEqual(fixture.listItems);
  });

  it('gives 8 price records for one list reused for 8 weeks', () => {
    const { dispatch, buyItem, getPriceRecords } = createTestStore(fixture);
    for (let weekIndex = 0; weekIndex < 8; weekIndex += 1) {
      buyItem(MILK_ITEM, 1.5);
      dispatch(finishAndKeep);
      jest.advanceTimersByTime(millisecondsInWeek);
    }

    expect(getPriceRecords()).toHaveLength(8);
  });

  it('keeps its price when the row is unchecked on the next trip', () => {
    const { dispatch, buyItem, getPriceRecords } = createTestStore(fixture);
    buyItem(MILK_ITEM, 1.5);
    dispatch(finishAndKeep);
    buyItem(MILK_ITEM, 1.8);
    dispatch(uncheckItem(MILK_ITEM));

    expect(getPriceRecords()).toMatchObject([{ unitPrice: 1.5 }]);
  });
});

describe('aisle order learning', () => {
  const categories = ['produce', 'bakery', 'dairy'];
  const partyItem = buildListItem({ listId: 'party', productId: 'dairy' });

  function createStoreAfterCheckOffs(checkedCategories: string[]) {
    const { dispatch, getUserData } = createTestStore({
      stores: [buildStore()],
      lists: ['Weekly', 'Party'].map(name =>
        buildList({ name, storeId: 'greenway' }),
      ),
      products: categories.map(name => buildProduct({ name, category: name })),
      listItems: [
        ...categories.map(productId => buildListItem({ productId })),
        partyItem,
      ],
    });
    for (const productId of checkedCategories) {
      dispatch(checkItem(buildListItem({ productId })));
      jest.advanceTimersByTime(1000);
    }
    const getOrder = () => getUserData().stores.greenway?.categoryOrder;
    return { dispatch, getOrder };
  }

  it('follows the order of the check-offs', () => {
    const { dispatch, getOrder } = createStoreAfterCheckOffs([
      'dairy',
      'produce',
      'bakery',
    ]);
    dispatch(finishAndClear);

    expect(getOrder()?.slice(0, 3)).toEqual(['dairy', 'produce', 'bakery']);
  });

  it('does not reorder during a trip', () => {
    const { getOrder } = createStoreAfterCheckOffs(['dairy', 'produce']);

    expect(getOrder()).toEqual([]);
  });

  it("does not reorder during another list's trip at that store", () => {
    const { dispatch, getOrder } = createStoreAfterCheckOffs(categories);
    dispatch(checkItem(partyItem));
    dispatch(finishAndClear);

    expect(getOrder()).toEqual([]);
  });

  it('learns nothing from a single category', () => {
    const { dispatch, getOrder } = createStoreAfterCheckOffs(['dairy']);
    dispatch(finishAndClear);

    expect(getOrder()).toEqual([]);
  });

  describe('after an order was set by hand', () => {
    const storeId = 'greenway';
    const categoryOrder = ['dairy', 'bakery', 'produce'];

    it('stops', () => {
      const { dispatch, getOrder } = createStoreAfterCheckOffs(categories);
      dispatch(operations.setCategoryOrder({ storeId, categoryOrder }));
      dispatch(finishAndClear);

      expect(getOrder()).toEqual(['dairy', 'bakery', 'produce']);
    });

    it('resumes when it is enabled again', () => {
      const { dispatch, getOrder } = createStoreAfterCheckOffs(categories);
      dispatch(operations.setCategoryOrder({ storeId, categoryOrder }));
      dispatch(
        operations.setCategoryOrderLearning({ storeId, isEnabled: true }),
      );
      dispatch(finishAndClear);

      expect(getOrder()?.slice(0, 3)).toEqual(['produce', 'bakery', 'dairy']);
    });
  });
});
