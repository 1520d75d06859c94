import type { InventoryItem } from '@app/data/entities';
import type { Amount } from '@app/data/units';
import { selectPriceHistory } from '@app/redux/selectors/history';
import { selectProducts } from '@app/redux/selectors/products';
import { operations } from '@app/redux/userDataSlice';
import { createTestStore, MILK_ITEM } from '@test/createTestStore';
import {
  buildInventoryItem,
  buildListItem,
  buildPriceRecord,
  buildProduct,
  buildPurchase,
  NOW,
} from '@test/factories';

const { mergeProducts } = operations;
const barcodes = ['3017620422003'];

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

describe('merging packs of 6 into packs of 12', () => {
  function mergeAfterBuyingTwoPacks() {
    const testStore = createTestStore({
      products: [
        buildProduct({
          defaultUnit: 'pack',
          packageSize: { quantity: 6, unit: 'pcs' },
          targetPrice: 1.8,
        }),
        buildProduct({
          name: 'Dozen',
          packageSize: { quantity: 12, unit: 'pcs' },
        }),
      ],
      listItems: [buildListItem({ quantity: 2, unit: 'pack' })],
    });
    testStore.buyItem(MILK_ITEM, 2.4);
    testStore.dispatch(mergeProducts({ sourceId: 'milk', targetId: 'dozen' }));
    return testStore;
  }

  it('keeps the number of pieces in stock', () => {
    expect(mergeAfterBuyingTwoPacks().getStock('dozen').quantity).toBe(12);
  });

  it('keeps the recorded price per piece', () => {
    expect(mergeAfterBuyingTwoPacks().getPriceRecords()).toMatchObject([
      { unitPrice: 0.4, unit: 'pcs' },
    ]);
  });

  it('keeps the target price per piece', () => {
    expect(
      mergeAfterBuyingTwoPacks().getUserData().products.dozen.targetPrice,
    ).toBe(0.3);
  });

  it('keeps the total of a checked item', () => {
    expect(mergeAfterBuyingTwoPacks().getItems()).toMatchObject([
      { quantity: 12, unit: 'pcs', actualTotalPrice: 4.8 },
    ]);
  });
});
