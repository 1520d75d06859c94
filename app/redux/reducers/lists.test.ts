import { selectLists } from '@app/redux/selectors/lists';
import { operations } from '@app/redux/userDataSlice';
import { createTestStore, MILK_ITEM } from '@test/createTestStore';
import {
  buildList,
  buildListItem,
  buildProduct,
  buildStore,
} from '@test/factories';

const fields = { name: 'Weekend', imageId: 'cart' };
const fixture = {
  stores: [buildStore(), buildStore({ name: 'Market' })],
  products: [buildProduct(), buildProduct({ name: 'Rice' })],
  listItems: [buildListItem(), buildListItem({ productId: 'rice' })],
};

it('creates a list after the existing ones', () => {
  const { dispatch, getState } = createTestStore();
  dispatch(operations.createList(fields));

  expect(selectLists(getState())).toMatchObject([
    { name: 'Weekly' },
    { name: 'Weekend' },
  ]);
});

it('renames a list', () => {
  const { dispatch, getState } = createTestStore();
  dispatch(operations.updateList({ id: 'weekly', ...fields }));

  expect(selectLists(getState())).toMatchObject([{ name: 'Weekend' }]);
});

it('reorders lists', () => {
  const lists = ['A', 'B'].map(name => buildList({ name }));
  const { dispatch, getState } = createTestStore({ lists });
  dispatch(operations.reorderLists(['b', 'a']));

  expect(selectLists(getState())).toMatchObject([{ id: 'b' }, { id: 'a' }]);
});

it('deletes a list with its items', () => {
  const { dispatch, getUserData } = createTestStore(fixture);
  dispatch(operations.deleteList('weekly'));

  expect(getUserData().lists).toEqual({});
  expect(getUserData().listItems).toEqual({});
});

it('duplicates rows unchecked and linked to nothing', () => {
  const { dispatch, buyItem, getItems } = createTestStore(fixture);
  buyItem(MILK_ITEM, 1.5);
  const { listId } = dispatch(
    operations.duplicateList({ fields, items: getItems() }),
  ).payload;

  const id = expect.not.stringContaining('weekly');
  expect(getItems(listId)).toEqual([
    buildListItem({ id, listId }),
    buildListItem({ id, listId, productId: 'rice' }),
  ]);
});

it('splits a list over two stores', () => {
  const { dispatch, getState, getItems } = createTestStore(fixture);
  const { targetListId } = dispatch(
    operations.splitList({
      listId: 'weekly',
      storeId: 'greenway',
      itemIds: [MILK_ITEM.id],
      newListFields: { ...fields, storeId: 'market' },
    }),
  ).payload;

  expect(selectLists(getState())).toMatchObject([
    { storeId: 'greenway' },
    { storeId: 'market' },
  ]);
  expect(getItems()).toMatchObject([{ productId: 'rice' }]);
  expect(getItems(targetListId)).toMatchObject([{ productId: 'milk' }]);
});

it('gives a purchase without a store the first store chosen for its trip', () => {
  const { dispatch, buyItem, getPurchases, getPriceRecords } =
    createTestStore(fixture);
  buyItem(MILK_ITEM, 1.5);
  dispatch(operations.setListStore({ listId: 'weekly', storeId: 'greenway' }));
  dispatch(operations.setListStore({ listId: 'weekly', storeId: 'market' }));

  expect(getPurchases()).toMatchObject([{ storeId: 'greenway' }]);
  expect(getPriceRecords()).toMatchObject([{ storeId: 'greenway' }]);
});
