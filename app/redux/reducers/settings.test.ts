import { operations } from '@app/redux/userDataSlice';
import { createTestStore } from '@test/createTestStore';
import { buildPriceRecord, buildProduct } from '@test/factories';

it('converts no price when the currency changes', () => {
  const { dispatch, getPriceRecords, getUserData } = createTestStore({
    products: [buildProduct({ targetPrice: 1.5 })],
    priceRecords: [buildPriceRecord({ unitPrice: 1.19 })],
  });
  dispatch(operations.updateSettings({ currency: 'JPY' }));

  expect(getUserData().settings.currency).toBe('JPY');
  expect(getUserData().products.milk?.targetPrice).toBe(1.5);
  expect(getPriceRecords()).toMatchObject([{ unitPrice: 1.19 }]);
});
