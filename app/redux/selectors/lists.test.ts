import type { RootState } from '@app/redux/rootReducer';
import { operations } from '@app/redux/userDataSlice';
import { createTestStore, MILK_ITEM } from '@test/createTestStore';
import {
  buildList,
  buildListItem,
  buildPriceRecord,
  buildProduct,
} from '@test/factories';

import { selectLastUsedList, selectListRows, selectListSummary } from './lists';

const productIds = ['milk', 'rice', 'jam'];
const fixture = {
  lists: [buildList(), buildList({ name: 'Party' })],
  products: productIds.map(name => buildProduct({ name })),
  listItems: productIds.map(productId => buildListItem({ productId })),
  priceRecords: productIds.map(productId => buildPriceRecord({ productId })),
};

function getChangedProductIds(previousState: RootState, state: RootState) {
  const previousRows = selectListRows(previousState, 'weekly');
  return selectListRows(state, 'weekly')
    .filter(row => !previousRows.includes(row))
    .map(row => row.product.id);
}

describe('row identity', () => {
  it("changes only that row's object on a check-off", () => {
    const { dispatch, getState } = createTestStore(fixture);
    const previousState = getState();
    dispatch(operations.checkItem(MILK_ITEM));

    expect(getChangedProductIds(previousState, getState())).toEqual(['milk']);
  });

  it("changes only that row's object on a check-off with a price", () => {
    const { buyItem, getState } = createTestStore(fixture);
    const previousState = getState();
    buyItem(MILK_ITEM, 1.5);

    expect(getChangedProductIds(previousState, getState())).toEqual(['milk']);
  });

  it.each([
    operations.uncheckItem(MILK_ITEM),
    operations.updateListItem({
      itemKey: MILK_ITEM,
      amount: { quantity: 2, unit: 'pcs' },
      note: undefined,
    }),
  ])("changes only that row's object on $type", action => {
    const { dispatch, buyItem, getState } = createTestStore(fixture);
    buyItem(MILK_ITEM, 1.5);
    const previousState = getState();
    dispatch(action);

    expect(getChangedProductIds(previousState, getState())).toEqual(['milk']);
  });
});

it("keeps another list's summary object on a check-off", () => {
  const { dispatch, getState } = createTestStore(fixture);
  const previousSummary = selectListSummary(getState(), 'party');
  dispatch(operations.checkItem(MILK_ITEM));

  expect(selectListSummary(getState(), 'party')).toBe(previousSummary);
});

it('selects the most recently changed list as the last used one', () => {
  const updatedAt = '2027-03-16T00:00:00.000Z';
  const lists = [buildList(), buildList({ name: 'Party', updatedAt })];
  const { getState } = createTestStore({ lists });

  expect(selectLastUsedList(getState())?.name).toBe('Party');
});
