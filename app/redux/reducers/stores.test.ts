import { selectActiveStores } from '@app/redux/selectors/stores';
import { operations } from '@app/redux/userDataSlice';
import { createTestStore } from '@test/createTestStore';
import { buildList, buildPriceRecord, buildStore } from '@test/factories';

const { createStore, renameStore, deleteStore } = operations;
const fixture = {
  stores: [buildStore(), buildStore({ name: 'Market' })],
  lists: [buildList({ storeId: 'greenway' })],
  priceRecords: [buildPriceRecord({ storeId: 'greenway' })],
};

it.each([
  ['creating', createStore('GREENWAY')],
  ['renaming', renameStore({ storeId: 'market', name: 'greenway' })],
])('keeps names unique ignoring case on %s', (_name, action) => {
  const { dispatch, getState } = createTestStore(fixture);
  dispatch(action);

  expect(selectActiveStores(getState())).toEqual(fixture.stores);
});

it("changes the case of a store's own name", () => {
  const { dispatch, getUserData } = createTestStore(fixture);
  dispatch(renameStore({ storeId: 'market', name: 'MARKET' }));

  expect(getUserData().stores.market?.name).toBe('MARKET');
});

it('keeps the records of a deleted store and marks it as removed', () => {
  const { dispatch, getUserData, getPriceRecords } = createTestStore(fixture);
  dispatch(deleteStore('greenway'));

  expect(getUserData().stores.greenway?.deleted).toBe(true);
  expect(getPriceRecords()).toEqual(fixture.priceRecords);
});

it('clears a deleted store from lists', () => {
  const { dispatch, getUserData } = createTestStore(fixture);
  dispatch(deleteStore('greenway'));

  expect(getUserData().lists.weekly).toEqual(buildList());
});

it('restores a removed store, with its id, when its name is created again', () => {
  const { dispatch, getState } = createTestStore(fixture);
  dispatch(deleteStore('greenway'));
  dispatch(createStore('GreenWay'));

  expect(selectActiveStores(getState())).toMatchObject([
    { id: 'greenway', name: 'GreenWay' },
    { id: 'market' },
  ]);
});
