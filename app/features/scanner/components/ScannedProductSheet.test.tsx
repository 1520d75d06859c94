import { screen } from '@testing-library/react-native';

import { scanBarcode } from '@test/deviceEvents';
import { doubleTapButton } from '@test/doubleTap';
import {
  buildInventoryItem,
  buildList,
  buildListItem,
  buildPriceRecord,
  buildProduct,
  buildStore,
} from '@test/factories';
import { renderApp } from '@test/renderApp';
import {
  fillField,
  pressButton,
  pressOption,
  pressTab,
} from '@test/userActions';

async function scanMilk(fixture) {
  const app = await renderApp({
    lists: [buildList()],
    products: [buildProduct({ barcodes: ['0036000291452'] })],
    ...fixture,
  });
  await pressTab('Scan');
  await scanBarcode(app.camera, '036000291452', 'upc-a');
  return app;
}

it('confirms the read with a haptic', async () => {
  const { haptics } = await scanMilk();

  expect(haptics.events).toEqual(['success']);
});

it('shows the stock, the last price and the cheapest store', async () => {
  await scanMilk({
    inventory: [buildInventoryItem({ quantity: 3 })],
    stores: [buildStore(), buildStore({ name: 'Valu' })],
    priceRecords: [
      buildPriceRecord({ storeId: 'valu' }),
      buildPriceRecord({ storeId: 'greenway', unitPrice: 2 }),
    ],
  });

  expect(screen.getByText('Last $2.00 · 3 pcs at home')).toBeOnTheScreen();
  expect(screen.getByText('Cheapest at Valu: $1.00')).toBeOnTheScreen();
});

it('adds to My Items once after a double tap', async () => {
  const { loadUserData } = await scanMilk();

  await fillField('Quantity (pcs)', '2');
  await doubleTapButton('Add to My Items');

  expect((await loadUserData()).inventory.milk.quantity).toBe(2);
});

it('adds to a chosen list', async () => {
  const { loadUserData } = await scanMilk({
    lists: [buildList(), buildList({ name: 'Party', sortIndex: 1 })],
  });

  await pressButton('Choose a list');
  await pressOption(/Party/);
  await pressButton('Add to list Party');

  expect((await loadUserData()).listItems.party).toMatchObject([
    { productId: 'milk', quantity: 1 },
  ]);
});

it('creates the first list', async () => {
  await scanMilk({ lists: [] });

  await pressButton('Add to a new list');

  expect(screen.getByText('Milk added to Shopping list')).toBeOnTheScreen();
});

it('checks off a listed product', async () => {
  const { loadUserData } = await scanMilk({
    listItems: [buildListItem({ quantity: 2 })],
  });

  await pressButton('Check off 2 pcs');

  expect(await loadUserData()).toMatchObject({
    listItems: { weekly: [{ checked: true }] },
    inventory: { milk: { quantity: 2 } },
  });
});

it('asks for the price after a check-off if the setting is on', async () => {
  await scanMilk({
    listItems: [buildListItem()],
    settings: { askPriceOnCheck: true },
  });

  await pressButton('Check off 1 pc');

  expect(screen.getByRole('button', { name: 'Save price' })).toBeOnTheScreen();
});

it('ignores other barcodes while it is open', async () => {
  const { barcodeLookup, camera } = await scanMilk();

  await scanBarcode(camera, '3017620422003');

  expect(barcodeLookup.requestedBarcodes).toEqual([]);
});
