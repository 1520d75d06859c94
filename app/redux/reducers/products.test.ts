import type { Unit } from '@app/data/units';
import { selectStockRows } from '@app/redux/selectors/inventory';
import { selectProducts } from '@app/redux/selectors/products';
import { operations } from '@app/redux/userDataSlice';
import { createTestStore, MILK_ITEM } from '@test/createTestStore';
import {
  buildInventoryItem,
  buildList,
  buildListItem,
  buildProduct,
  buildUserData,
} from '@test/factories';

const { addProduct, updateProduct, deleteProduct } = operations;
const barcodes = ['3017620422003'];

it.each([
  ['a new product', addProduct({ name: 'Jam', defaultUnit: 'pcs', barcodes })],
  ['an edit', updateProduct({ productId: 'rice', changes: { barcodes } })],
])("refuses %s with another product's barcode", (_name, action) => {
  const products = [buildProduct({ barcodes }), buildProduct({ name: 'Rice' })];
  const { dispatch, getState } = createTestStore({ products });
  dispatch(action);

  expect(selectProducts(getState())).toEqual(products);
});

describe('changing the default unit', () => {
  function changeUnit(
    gramsInStock: number,
    defaultUnit: Unit,
    stockQuantity?: number,
  ) {
    const { dispatch, getState } = createTestStore({
      products: [buildProduct({ defaultUnit: 'g', targetPrice: 8.99 })],
      inventory: [buildInventoryItem({ quantity: gramsInStock, unit: 'g' })],
    });
    const changes = { defaultUnit };
    dispatch(updateProduct({ productId: 'milk', changes, stockQuantity }));
    return selectStockRows(getState(), 'en')[0];
  }

  it('converts the stock', () => {
    expect(changeUnit(500, 'kg')?.item).toMatchObject({
      quantity: 0.5,
      unit: 'kg',
    });
  });

  it('leaves a per-kg target as it is from g to kg', () => {
    expect(changeUnit(500, 'kg')?.product.targetPrice).toBe(8.99);
  });

  it('takes stockQuantity for stock that cannot convert', () => {
    expect(changeUnit(500, 'pcs', 2)?.item).toMatchObject({
      quantity: 2,
      unit: 'pcs',
    });
  });

  it('is refused if that stockQuantity is missing', () => {
    expect(changeUnit(500, 'pcs')?.product.defaultUnit).toBe('g');
  });

  it('needs no stockQuantity for a stock of 0', () => {
    expect(changeUnit(0, 'pcs')?.item.unit).toBe('pcs');
  });
});

describe('deleting a product', () => {
  const fixture = { listItems: [buildListItem()] };

  it('is refused while a list item references it', () => {
    const { dispatch, getState } = createTestStore(fixture);
    dispatch(deleteProduct('milk'));

    expect(selectProducts(getState())).toHaveLength(1);
  });

  it('removes its prices, purchases and stock once its rows are removed', () => {
    const { dispatch, buyItem, getUserData } = createTestStore(fixture);
    buyItem(MILK_ITEM, 1.5);
    dispatch(operations.removeProductFromLists('milk'));
    dispatch(deleteProduct('milk'));

    const lists = [buildList({ updatedAt: expect.any(String) })];
    expect(getUserData()).toEqual(buildUserData({ lists }));
  });
});

it('lets an uncheck subtract its share of stock whose unit was replaced', () => {
  const { dispatch, getStock } = createTestStore({
    listItems: [buildListItem({ quantity: 2 })],
    inventory: [buildInventoryItem({ quantity: 1 })],
  });
  dispatch(operations.checkItem(MILK_ITEM));
  dispatch(
    updateProduct({
      productId: 'milk',
      changes: { defaultUnit: 'l' },
      stockQuantity: 1.5,
    }),
  );

  dispatch(operations.uncheckItem(MILK_ITEM));

  expect(getStock().quantity).toBe(0.5);
});
