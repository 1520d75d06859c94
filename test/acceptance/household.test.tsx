import { screen } from '@testing-library/react-native';

import {
  buildInventoryItem,
  buildPriceRecord,
  buildProduct,
  buildStore,
} from '@test/factories';
import { renderApp } from '@test/renderApp';
import { pressButton, pressTab } from '@test/userActions';

it('7: an item at its threshold carries the low badge and appears first', async () => {
  await renderApp({
    products: [
      buildProduct({ name: 'Butter' }),
      buildProduct({ name: 'Rice', lowStockThreshold: 2 }),
    ],
    inventory: [
      buildInventoryItem({ productId: 'butter', location: 'fridge' }),
      buildInventoryItem({ productId: 'rice', quantity: 2 }),
    ],
  });

  await pressTab('My Items');

  const [firstRow, secondRow] = screen.getAllByRole('button', {
    name: /^(Butter|Rice)/,
  });
  expect(firstRow).toHaveTextContent(/^Rice.*Low/);
  expect(secondRow).toHaveTextContent('Butter');
});

it('8: the store with the lowest price is shown as cheapest', async () => {
  await renderApp({
    products: [buildProduct({ name: 'Eggs' })],
    stores: [buildStore({ name: 'Store A' }), buildStore({ name: 'Store B' })],
    priceRecords: [
      buildPriceRecord({
        productId: 'eggs',
        storeId: 'store a',
        unitPrice: 2.1,
      }),
      buildPriceRecord({
        productId: 'eggs',
        storeId: 'store b',
        unitPrice: 1.9,
      }),
    ],
  });

  await pressTab('Prices');
  await pressButton(/^Eggs/);

  expect(screen.getByRole('group', { name: /Cheapest/ })).toHaveTextContent(
    /^Store B.*\$1\.90/,
  );
});
