import type { Unit } from '@app/data/units';
import { operations } from '@app/redux/userDataSlice';
import { createTestStore, MILK_ITEM } from '@test/createTestStore';
import {
  buildInventoryItem,
  buildList,
  buildListItem,
  buildProduct,
} from '@test/factories';

import type { ListEntry } from './listItems';

const { checkItem, uncheckItem, transferItem } = operations;

function addByName(...names: string[]) {
  const entries = names.map((name): ListEntry => ({
    candidate: { name, defaultUnit: 'pcs' },
    amount: { quantity: 1, unit: 'pcs' },
  }));
  return operations.addListItems({ listId: 'weekly', entries });
}

function editMilkItem(quantity: number, unit: Unit, note?: string) {
  const amount = { quantity, unit };
  return operations.updateListItem({ itemKey: MILK_ITEM, amount, note });
}

describe('adding items', () => {
  it.each([
    ['two additions', [addByName('oat milk'), addByName('Oat  Milk')]],
    ['one bulk addition', [addByName('oat milk', 'Oat  Milk')]],
  ])('ignores case and extra spaces of a name in %s', (_name, actions) => {
    const { dispatch, getItems, getUserData } = createTestStore({
      products: [],
    });
    actions.forEach(action => dispatch(action));

    expect(getItems()).toMatchObject([{ quantity: 2 }]);
    expect(Object.values(getUserData().products)).toMatchObject([
      { name: 'oat milk', useCount: 2 },
    ]);
  });

  it('uses the saved product that has the barcode of a new candidate', () => {
    const barcodes = ['3017620422003'];
    const { dispatch, getItems } = createTestStore({
      products: [buildProduct({ barcodes })],
    });
    const entry: ListEntry = {
      candidate: { name: 'Whole milk', defaultUnit: 'pcs', barcodes },
      amount: { quantity: 1, unit: 'pcs' },
    };
    dispatch(operations.addListItems({ listId: 'weekly', entries: [entry] }));

    expect(getItems()).toMatchObject([{ productId: 'milk' }]);
  });
});

describe('editing a checked row', () => {
  const fixture = {
    listItems: [buildListItem({ quantity: 2 })],
    inventory: [buildInventoryItem({ quantity: 4 })],
  };

  it('applies the difference to the stock', () => {
    const { dispatch, getStock } = createTestStore(fixture);
    dispatch(checkItem(MILK_ITEM));
    dispatch(editMilkItem(5, 'pcs'));

    expect(getStock()?.quantity).toBe(9);
  });

  it('records the new transfer: stock 4, check 2, edit to 5, uncheck is 4', () => {
    const { dispatch, getStock } = createTestStore(fixture);
    dispatch(checkItem(MILK_ITEM));
    dispatch(editMilkItem(5, 'pcs'));
    dispatch(uncheckItem(MILK_ITEM));

    expect(getStock()?.quantity).toBe(4);
  });

  it('reverses the transfer if the new unit cannot convert', () => {
    const { dispatch, getItems, getStock } = createTestStore(fixture);
    dispatch(checkItem(MILK_ITEM));
    dispatch(editMilkItem(2, 'kg'));

    expect(getStock()?.quantity).toBe(4);
    expect(getItems()).toMatchObject([{ checked: true, transferred: false }]);
  });

  it.each([
    ['an entered unit price', 'unitPrice', 'pcs', 1.5, 7.5],
    ['an entered total', 'totalPrice', 'pcs', 0.3, 1.5],
    ['the total if the price unit changes', 'unitPrice', 'kg', 0.6, 3],
  ] as const)('keeps %s', (_name, kind, unit, unitPrice, totalPrice) => {
    const { dispatch, buyItem, getPriceRecords, getPurchases } =
      createTestStore(fixture);
    buyItem(MILK_ITEM, 1.5, kind);
    dispatch(editMilkItem(5, unit));

    expect(getPriceRecords()).toMatchObject([{ unitPrice, unit }]);
    expect(getPurchases()).toMatchObject([{ quantity: 5, unit, totalPrice }]);
  });

  it.each([
    [
      'keeps the stock if only the note changes',
      editMilkItem(2, 'kg', 'Ripe'),
      16,
    ],
    ['scales the stock to a new quantity', editMilkItem(3, 'kg'), 22],
    ['scales the stock to a converted quantity', editMilkItem(500, 'g'), 7],
  ])(
    'after 2 kg was transferred as 12 pcs, %s',
    (_name, action, expectedStock) => {
      const { dispatch, getStock } = createTestStore({
        ...fixture,
        listItems: [buildListItem({ quantity: 2, unit: 'kg' })],
      });
      const amount = { quantity: 12, unit: 'pcs' } as const;
      dispatch(checkItem(MILK_ITEM));
      dispatch(transferItem({ itemKey: MILK_ITEM, amount }));
      dispatch(action);

      expect(getStock()?.quantity).toBe(expectedStock);
    },
  );
});

describe("changing the unit on a product's first use", () => {
  const listItems = [buildListItem()];
  const changeToLitres = operations.updateListItem({
    itemKey: MILK_ITEM,
    amount: { quantity: 1, unit: 'l' },
    note: undefined,
    isFirstUse: true,
  });

  it('sets the default unit', () => {
    const { dispatch, getUserData } = createTestStore({ listItems });
    dispatch(changeToLitres);

    expect(getUserData().products.milk?.defaultUnit).toBe('l');
  });

  it.each([
    ['a target price', { products: [buildProduct({ targetPrice: 1.5 })] }],
    ['a threshold', { products: [buildProduct({ lowStockThreshold: 2 })] }],
    ['the stock', { inventory: [buildInventoryItem()] }],
  ])('keeps the default unit that %s is in', (_name, fixture) => {
    const { dispatch, getUserData } = createTestStore({
      ...fixture,
      listItems,
    });
    dispatch(changeToLitres);

    expect(getUserData().products.milk?.defaultUnit).toBe('pcs');
  });
});

describe('moving items', () => {
  const fixture = {
    lists: [buildList(), buildList({ name: 'Party' })],
    listItems: [buildListItem(), buildListItem({ listId: 'party' })],
  };
  const moveToParty = operations.moveListItems({
    listId: 'weekly',
    itemIds: [MILK_ITEM.id],
    targetListId: 'party',
  });

  it('merges a row into the same product on the target list', () => {
    const { dispatch, getItems } = createTestStore(fixture);
    dispatch(moveToParty);

    expect(getItems()).toEqual([]);
    expect(getItems('party')).toMatchObject([{ quantity: 2 }]);
  });

  it('leaves a checked row on its list', () => {
    const { dispatch, getItems } = createTestStore(fixture);
    dispatch(checkItem(MILK_ITEM));
    dispatch(moveToParty);

    expect(getItems()).toHaveLength(1);
  });
});
