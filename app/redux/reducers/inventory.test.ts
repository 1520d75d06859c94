import type { Unit } from '@app/data/units';
import { selectLowStockRows } from '@app/redux/selectors/inventory';
import { operations } from '@app/redux/userDataSlice';
import { createTestStore, MILK_ITEM } from '@test/createTestStore';
import {
  buildInventoryItem,
  buildListItem,
  buildProduct,
  NOW,
} from '@test/factories';

const { checkItem, uncheckItem } = operations;

function adjustMilkStock(difference: number) {
  return operations.adjustStock({ productId: 'milk', difference });
}

function saveMilkStock(quantity: number, unit: Unit) {
  return operations.saveInventoryItem({
    candidate: { name: 'milk', defaultUnit: unit },
    fields: { quantity, unit, location: 'fridge' },
  });
}

it('computes stock in decimals: 0.1 + 0.2 − 0.3 is exactly 0, and low', () => {
  const { dispatch, getState } = createTestStore({
    inventory: [buildInventoryItem({ quantity: 0.1 })],
  });
  dispatch(adjustMilkStock(0.2));
  dispatch(adjustMilkStock(-0.3));

  expect(selectLowStockRows(getState())).toMatchObject([
    { item: { quantity: 0 } },
  ]);
});

it.each([
  ['converts an added amount to the stock unit', 'ml', 1.25],
  ['ignores an added amount that cannot convert', 'g', 1],
] as const)('%s', (_title, unit, quantity) => {
  const { dispatch, getStock } = createTestStore({
    products: [buildProduct({ defaultUnit: 'l' })],
    inventory: [buildInventoryItem({ unit: 'l' })],
  });
  const amount = { quantity: 250, unit };
  dispatch(operations.addToInventory({ productId: 'milk', amount }));

  expect(getStock()).toMatchObject({ quantity, unit: 'l' });
});

it('does not subtract an earlier transfer from stock that was deleted and added again', () => {
  const { dispatch, getStock } = createTestStore({
    listItems: [buildListItem()],
  });
  dispatch(checkItem(MILK_ITEM));
  dispatch(operations.deleteInventoryItem('milk'));
  dispatch(saveMilkStock(5, 'pcs'));
  dispatch(uncheckItem(MILK_ITEM));

  expect(getStock()?.quantity).toBe(5);
});

describe('saving stock in a unit that cannot convert to the default unit', () => {
  it('makes it the default unit', () => {
    const { dispatch, getUserData } = createTestStore();
    dispatch(saveMilkStock(2, 'l'));

    expect(getUserData().products.milk?.defaultUnit).toBe('l');
  });

  it('does not turn a target per piece into a target per litre', () => {
    const product = buildProduct({ targetPrice: 1.5 });
    const { dispatch, getUserData } = createTestStore({ products: [product] });
    dispatch(saveMilkStock(2, 'l'));

    expect(getUserData().products.milk).toEqual(product);
  });
});

describe('use-by date after a purchase', () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));

  it.each([
    [
      'is dropped if it passed and the stock ran out',
      0,
      '2027-03-14',
      undefined,
    ],
    ['stays if it passed and stock is left', 1, '2027-03-14', '2027-03-14'],
    ['stays if it has not passed', 0, '2027-03-15', '2027-03-15'],
  ])('%s', (_title, quantity, expiryDate, expectedDate) => {
    const { dispatch, getStock } = createTestStore({
      listItems: [buildListItem()],
      inventory: [buildInventoryItem({ quantity, expiryDate })],
    });
    dispatch(checkItem(MILK_ITEM));

    expect(getStock()?.expiryDate).toBe(expectedDate);
  });
});
