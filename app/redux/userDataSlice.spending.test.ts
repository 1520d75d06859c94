import { millisecondsInWeek } from 'date-fns/constants';

import { groupSpending, summarizeSpending } from '@app/data/spending';
import { getRecentTrips } from '@app/data/trips';
import type { Unit } from '@app/data/units';
import { createTestStore } from '@test/createTestStore';
import { buildStore } from '@test/factories';

import { undoOperation } from './rootReducer';
import { operations } from './userDataSlice';

// Each receipt has 3 milk at `milkPrice`, 350 g of cheese at `cheesePrice` per
// kg, and 3 limes for 1.00.
const RECEIPTS = [
  { storeId: 'a', milkPrice: 1.19, cheesePrice: 8.99, total: 7.72 },
  { storeId: 'b', milkPrice: 1.09, cheesePrice: 9.5, total: 7.6 },
  { storeId: 'c', milkPrice: 1.25, cheesePrice: 12.49, total: 9.12 },
  { storeId: 'a', milkPrice: 1.19, cheesePrice: 7.9, total: 7.34 },
  { storeId: 'b', milkPrice: 0.99, cheesePrice: 10.1, total: 7.51 },
  { storeId: 'c', milkPrice: 1.35, cheesePrice: 11.99, total: 9.25 },
  { storeId: 'a', milkPrice: 1.29, cheesePrice: 8.7, total: 7.92 },
  { storeId: 'b', milkPrice: 1.1, cheesePrice: 9.99, total: 7.8 },
];

const { dispatch, buyItem, getItems, getPurchases, getUserData } =
  createTestStore({
    stores: ['A', 'B', 'C'].map(name => buildStore({ name })),
  });

function addItem(listId: string, name: string, quantity: number, unit: Unit) {
  const candidate = { name, defaultUnit: unit };
  const entries = [{ candidate, amount: { quantity, unit } }];
  dispatch(operations.addListItems({ listId, entries }));
  return { listId, id: getItems(listId).at(-1)?.id ?? '' };
}

/** Enters a receipt with the mistakes and corrections of a real trip. */
function enterReceipt({
  storeId,
  milkPrice,
  cheesePrice,
}: (typeof RECEIPTS)[number]): string {
  const { listId } = dispatch(
    operations.createList({ name: 'Trip', imageId: 'cart', storeId }),
  ).payload;

  const milk = addItem(listId, 'Milk', 2, 'pcs');
  const amount = { quantity: 3, unit: 'pcs' } as const;
  buyItem(milk, milkPrice);
  dispatch(
    operations.updateListItem({ itemKey: milk, amount, note: undefined }),
  );

  const cheese = addItem(listId, 'Cheese', 350, 'g');
  buyItem(cheese, 99);
  dispatch(operations.uncheckItem(cheese));
  buyItem(cheese, cheesePrice);

  const limes = addItem(listId, 'Limes', 3, 'pcs');
  buyItem(limes, 1, 'totalPrice');
  dispatch(operations.deleteListItem(limes));

  buyItem(addItem(listId, 'Cake', 1, 'pcs'), 12);
  dispatch(undoOperation());
  return listId;
}

describe('eight weeks at three stores with unchecks, edits and deleted lists', () => {
  beforeAll(() => {
    jest.useFakeTimers({ now: new Date('2027-02-07T18:00:00-08:00') });
    RECEIPTS.forEach((receipt, weekIndex) => {
      const listId = enterReceipt(receipt);
      if (weekIndex % 2 === 0) dispatch(operations.deleteList(listId));
      else dispatch(operations.finishTrip({ listId, shouldKeepItems: true }));
      jest.advanceTimersByTime(millisecondsInWeek);
    });
  });

  it('gives trips that equal the receipts to the cent', () => {
    const trips = getRecentTrips(getUserData().purchases, 20).reverse();

    expect(trips).toMatchObject(
      RECEIPTS.map(({ storeId, total }) => ({ storeId, total })),
    );
  });

  it("gives each store's spending to the cent", () => {
    expect(
      groupSpending(getPurchases(), ({ storeId }) => storeId),
    ).toMatchObject([
      { key: 'a', total: 22.98 },
      { key: 'b', total: 22.91 },
      { key: 'c', total: 18.37 },
    ]);
  });

  it.each([
    ['2027-02', 31.78],
    ['2027-03', 32.48],
  ])('gives the spending of %s to the cent', (month, total) => {
    expect(summarizeSpending(getUserData().purchases[month])).toEqual({
      total,
      purchaseCount: 12,
      unpricedCount: 0,
    });
  });
});
