import type { ListEntry } from '@app/redux/reducers/listItems';
import { createTestStore, MILK_ITEM } from '@test/createTestStore';
import { buildListItem, buildStore, NOW } from '@test/factories';

import { cacheLookupResult } from './lookupCacheSlice';
import { continueOperation, undoOperation } from './rootReducer';
import { showNotice } from './statusSlice';
import { operations } from './userDataSlice';

const { checkItem } = operations;
const fixture = { stores: [buildStore()], listItems: [buildListItem()] };
const listId = 'weekly';
const entries = ['Rice', 'Jam'].map((name): ListEntry => ({
  candidate: { name, defaultUnit: 'pcs' },
  amount: { quantity: 1, unit: 'pcs' },
}));

describe('Undo', () => {
  it.each([
    checkItem(MILK_ITEM),
    operations.deleteListItem(MILK_ITEM),
    operations.deleteList(listId),
    operations.addListItems({ listId, entries }),
    operations.setListStore({ listId, storeId: 'greenway' }),
    operations.splitList({
      listId,
      storeId: 'greenway',
      itemIds: [MILK_ITEM.id],
      newListFields: { name: 'Market', imageId: 'cart' },
    }),
  ])('reverses $type', action => {
    const { dispatch, getUserData } = createTestStore(fixture);
    const previousUserData = getUserData();
    dispatch(action);
    expect(getUserData()).not.toEqual(previousUserData);

    dispatch(undoOperation());

    expect(getUserData()).toBe(previousUserData);
  });

  it('reverses Finish trip and no earlier operation, also when repeated', () => {
    const { dispatch, buyItem, getItems } = createTestStore(fixture);
    buyItem(MILK_ITEM, 1.5);
    dispatch(operations.finishTrip({ listId, shouldKeepItems: false }));
    dispatch(undoOperation());
    dispatch(undoOperation());

    expect(getItems()).toMatchObject([{ checked: true, actualUnitPrice: 1.5 }]);
  });

  it('reverses a check-off together with the answers to its prompts', () => {
    const { dispatch, buyItem, getUserData } = createTestStore({
      listItems: [buildListItem({ unit: 'pack' })],
    });
    const previousUserData = getUserData();
    const amount = { quantity: 6, unit: 'pcs' } as const;
    buyItem(MILK_ITEM, 1.5);
    dispatch(
      continueOperation(
        operations.transferItem({ itemKey: MILK_ITEM, amount }),
      ),
    );
    dispatch(undoOperation());

    expect(getUserData()).toBe(previousUserData);
  });

  it('is independent of the lookup cache', () => {
    const { dispatch, getState, getItems } = createTestStore(fixture);
    const barcode = '3017620422003';
    dispatch(checkItem(MILK_ITEM));
    dispatch(
      cacheLookupResult({ barcode, found: false, payload: {}, fetchedAt: NOW }),
    );
    dispatch(undoOperation());

    expect(getItems()).toMatchObject([{ checked: false }]);
    expect(getState().persisted.lookupCache).toHaveProperty(barcode);
  });

  it.each([undoOperation(), operations.deleteList(listId)])(
    'is no longer offered after $type',
    action => {
      const { dispatch, getState } = createTestStore(fixture);
      dispatch(checkItem(MILK_ITEM));
      dispatch(
        showNotice({ message: 'Milk is in the cart', isUndoable: true }),
      );
      dispatch(action);

      expect(getState().status.notice).toBeUndefined();
    },
  );
});
