import { screen } from '@testing-library/react-native';

import { doubleTapButton } from '@test/doubleTap';
import {
  buildList,
  buildPriceRecord,
  buildProduct,
  buildPurchase,
  buildStore,
} from '@test/factories';
import { renderApp } from '@test/renderApp';
import { fillPrice, pressButton, pressTab } from '@test/userActions';

async function openReceipt() {
  const app = await renderApp({
    lists: [buildList()],
    products: [buildProduct(), buildProduct({ name: 'Basil' })],
    stores: [buildStore()],
    purchases: [
      buildPurchase({
        storeId: 'greenway',
        date: '2027-03-10',
        quantity: 2,
        totalPrice: 3,
      }),
      buildPurchase({
        storeId: 'greenway',
        date: '2027-03-10',
        productId: 'basil',
      }),
    ],
  });
  await pressTab('Stores');
  await pressButton(/2 items/);
  return app;
}

it('shows the total and the number of missing prices', async () => {
  await openReceipt();

  expect(screen.getByRole('group', { name: /March 10/ })).toHaveTextContent(
    /\$3\.00.*1 without price/,
  );
});

it('stores a missing price with the date and store of the trip', async () => {
  const { loadUserData } = await openReceipt();

  await pressButton(/^Basil/);
  fillPrice('1.25');
  await pressButton('Save price');

  expect((await loadUserData()).priceRecords['2027-03']).toMatchObject([
    { unitPrice: 1.25, date: '2027-03-10', storeId: 'greenway' },
  ]);
});

it('adds everything to a list once after a double tap', async () => {
  const { loadUserData } = await openReceipt();

  await doubleTapButton('Add all to list');

  expect((await loadUserData()).listItems.weekly).toMatchObject([
    { productId: 'milk', quantity: 2 },
    { productId: 'basil', quantity: 1 },
  ]);
});

it('keeps the unit price of a row that is saved unchanged', async () => {
  const { loadUserData } = await renderApp({
    products: [buildProduct()],
    priceRecords: [
      buildPriceRecord({ id: 'price', unitPrice: 8.99, unit: 'kg' }),
    ],
    purchases: [
      buildPurchase({
        quantity: 500,
        unit: 'g',
        totalPrice: 4.5,
        priceRecordId: 'price',
      }),
    ],
  });
  await pressTab('Stores');
  await pressButton(/^No store/);

  await pressButton(/^Milk/);
  await pressButton('Save price');

  expect((await loadUserData()).priceRecords['2027-03']).toMatchObject([
    { unitPrice: 8.99 },
  ]);
});
