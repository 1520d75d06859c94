import { selectPriceHistory } from '@app/redux/selectors/history';
import { operations } from '@app/redux/userDataSlice';
import { createTestStore, MILK_ITEM } from '@test/createTestStore';
import {
  buildListItem,
  buildPriceRecord,
  buildPurchase,
  NOW,
} from '@test/factories';

const { addPriceRecord, deletePriceRecord } = operations;
const fixture = { listItems: [buildListItem({ quantity: 3 })] };

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));

it('creates a price record that is linked to the checked row', () => {
  const { buyItem, getPriceRecords } = createTestStore(fixture);
  buyItem(MILK_ITEM, 1.5);

  expect(getPriceRecords()).toMatchObject([
    { unitPrice: 1.5, unit: 'pcs', listItemId: 'weekly-milk' },
  ]);
});

it('dates a price entered at 17:30 on 3 March at UTC−8 as 3 March', () => {
  jest.setSystemTime(new Date('2027-03-03T17:30:00-08:00'));
  const { buyItem, getPriceRecords } = createTestStore(fixture);
  buyItem(MILK_ITEM, 1.5);

  expect(getPriceRecords()).toMatchObject([{ date: '2027-03-03' }]);
});

it('replaces the record when the price of a purchase is corrected', () => {
  const { buyItem, getPriceRecords, getPurchases } = createTestStore(fixture);
  buyItem(MILK_ITEM, 15, 'totalPrice');
  buyItem(MILK_ITEM, 1.5);

  expect(getPriceRecords()).toMatchObject([{ unitPrice: 1.5 }]);
  expect(getPurchases()).toMatchObject([{ totalPrice: 4.5 }]);
});

it('has one record after a price of 2.10 and then Skip', () => {
  const { dispatch, buyItem, getPriceRecords } = createTestStore(fixture);
  buyItem(MILK_ITEM, 2.1);
  dispatch(operations.reuseItem(MILK_ITEM));
  dispatch(operations.checkItem(MILK_ITEM));

  expect(getPriceRecords()).toMatchObject([{ unitPrice: 2.1 }]);
});

it('dates a price filled in on an old receipt by its purchase', () => {
  const { dispatch, getPriceRecords } = createTestStore({
    purchases: [buildPurchase({ id: 'old', date: '2027-01-05' })],
  });
  dispatch(
    operations.setPurchasePrice({
      purchaseId: 'old',
      price: { kind: 'unitPrice', value: 2 },
      storeId: undefined,
    }),
  );

  expect(getPriceRecords()).toMatchObject([{ date: '2027-01-05' }]);
});

it('does not count a manual price entry as a purchase', () => {
  const { dispatch, getPriceRecords, getPurchases } = createTestStore();
  dispatch(addPriceRecord(buildPriceRecord()));

  expect(getPriceRecords()).toHaveLength(1);
  expect(getPurchases()).toEqual([]);
});

it('orders the history by date, and by entry within one date', () => {
  const { dispatch, getState } = createTestStore();
  [
    buildPriceRecord({ unitPrice: 3 }),
    buildPriceRecord({ unitPrice: 1 }),
    buildPriceRecord({ unitPrice: 2, date: '2027-03-01' }),
  ].forEach(record => dispatch(addPriceRecord(record)));

  const history = selectPriceHistory(getState(), 'milk');
  expect(history.map(record => record.unitPrice)).toEqual([2, 3, 1]);
});

it("clears a purchase's total when its price record is deleted", () => {
  const { dispatch, buyItem, getItems, getPriceRecords, getPurchases } =
    createTestStore(fixture);
  buyItem(MILK_ITEM, 1.5);
  getPriceRecords().forEach(record => dispatch(deletePriceRecord(record)));

  expect(getPriceRecords()).toEqual([]);
  expect(getPurchases()).toMatchObject([{ totalPrice: undefined }]);
  expect(getItems()).toMatchObject([{ actualUnitPrice: undefined }]);
});
