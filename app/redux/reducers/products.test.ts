import type { InventoryItem } from '@app/data/entities';
import type { Amount, Unit } from '@app/data/units';
import { selectPriceHistory } from '@app/redux/selectors/history';
import { selectStockRows } from '@app/redux/selectors/inventory';
import { selectProducts } from '@app/redux/selectors/products';
import { operations } from '@app/redux/userDataSlice';
import { createTestStore, MILK_ITEM } from '@test/createTestStore';
import {
  buildInventoryItem,
  buildList,
  buildListItem,
  buildPriceRecord,
  buildProduct,
  buildPurchase,
  buildUserData,
  NOW,
} from '@test/factories';

const { addProduct, updateProduct, deleteProduct, mergeProducts } = operations;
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

describe('merging a duplicate', () => {
  const ids = { sourceId: 'duplicate', targetId: 'milk' };
  const productId = 'duplicate';
  const duplicateItem = buildListItem({ productId, quantity: 2 });
  const products = [
    buildProduct({ barcodes }),
    buildProduct({ name: 'Duplicate', barcodes: ['0036000291452'] }),
  ];

  function mergeStock(
    source: Partial<InventoryItem>,
    target: Partial<InventoryItem>,
    stockAmount?: Amount,
  ) {
    const { dispatch, getUserData } = createTestStore({
      products,
      inventory: [
        buildInventoryItem(target),
        buildInventoryItem({ ...source, productId }),
      ],
    });
    dispatch(mergeProducts({ ...ids, stockAmount }));
    return Object.values(getUserData().inventory);
  }

  beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));

  it('leaves one product with both barcodes', () => {
    const { dispatch, getState } = createTestStore({ products });
    dispatch(mergeProducts(ids));

    expect(selectProducts(getState())).toMatchObject([
      { name: 'Milk', barcodes: ['3017620422003', '0036000291452'] },
    ]);
  });

  it('keeps both histories', () => {
    const { dispatch, getState, getPurchases } = createTestStore({
      products,
      priceRecords: [buildPriceRecord(), buildPriceRecord({ productId })],
      purchases: [buildPurchase({ productId })],
    });
    dispatch(mergeProducts(ids));

    expect(selectPriceHistory(getState(), 'milk')).toHaveLength(2);
    expect(getPurchases()).toMatchObject([{ productId: 'milk' }]);
  });

  it('merges their unchecked rows', () => {
    const listItems = [buildListItem(), duplicateItem];
    const { dispatch, getItems } = createTestStore({ products, listItems });
    dispatch(mergeProducts(ids));

    expect(getItems()).toMatchObject([{ productId: 'milk', quantity: 3 }]);
  });

  it("lets the duplicate's check-off be reversed afterwards", () => {
    const listItems = [duplicateItem];
    const { dispatch, getStock } = createTestStore({ products, listItems });
    dispatch(operations.checkItem(duplicateItem));
    dispatch(mergeProducts(ids));
    dispatch(operations.uncheckItem(duplicateItem));

    expect(getStock()?.quantity).toBe(0);
  });

  it("adds the stock in the target's location", () => {
    expect(mergeStock({ quantity: 2 }, { location: 'fridge' })).toMatchObject([
      { productId: 'milk', quantity: 3, location: 'fridge' },
    ]);
  });

  it('takes stockAmount for stock that cannot convert', () => {
    expect(
      mergeStock({ unit: 'l' }, {}, { quantity: 4, unit: 'pcs' }),
    ).toMatchObject([{ quantity: 5 }]);
  });

  it('is refused if that stockAmount is missing', () => {
    expect(mergeStock({ unit: 'l' }, {})).toHaveLength(2);
  });

  it('keeps the earlier use-by date', () => {
    expect(
      mergeStock({ expiryDate: '2027-03-16' }, { expiryDate: '2027-04-01' }),
    ).toMatchObject([{ expiryDate: '2027-03-16' }]);
  });

  it('drops a passed use-by date of stock that ran out', () => {
    expect(
      mergeStock({ quantity: 0, expiryDate: '2027-03-01' }, {}),
    ).toMatchObject([{ expiryDate: undefined }]);
  });
});
