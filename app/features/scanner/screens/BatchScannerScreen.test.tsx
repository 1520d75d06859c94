import { screen } from '@testing-library/react-native';

import { scanBarcode } from '@test/deviceEvents';
import { doubleTapButton } from '@test/doubleTap';
import { buildList, buildProduct } from '@test/factories';
import { createFakeBarcodeLookup } from '@test/fakes/createFakeBarcodeLookup';
import { renderApp } from '@test/renderApp';
import {
  advanceTime,
  fillField,
  pressButton,
  pressOption,
  pressTab,
} from '@test/userActions';

const MILK_CODE = '0036000291452';
const FOUND_CODE = '3017620422003';
const NAMELESS_CODE = '4000417025005';
const UNKNOWN_CODE = '4006381333931';

async function startBatch(destination = 'Weekly', overrides) {
  const app = await renderApp(
    {
      lists: [buildList()],
      products: [
        buildProduct({ barcodes: [MILK_CODE] }),
        buildProduct({ name: 'Ham', barcodes: ['2112345001999'] }),
      ],
    },
    overrides,
  );
  await pressTab('Scan');
  await pressButton('Scan several');
  await pressOption(destination);
  return {
    ...app,
    loadItems: async () => (await app.loadUserData()).listItems.weekly,
  };
}

it('adds known and found products without a tap and counts them', async () => {
  const { camera, loadItems } = await startBatch();

  await scanBarcode(camera, MILK_CODE);
  await scanBarcode(camera, FOUND_CODE);

  expect(screen.getByText('2 items added')).toBeOnTheScreen();
  expect(await loadItems()).toHaveLength(2);
});

it('raises the stock with each read', async () => {
  const { camera, loadUserData } = await startBatch('My Items');

  await scanBarcode(camera, MILK_CODE);
  await scanBarcode(camera, MILK_CODE);

  expect((await loadUserData()).inventory.milk.quantity).toBe(2);
});

it('creates one product for two reads during a lookup', async () => {
  const lookup = () =>
    new Promise(resolve =>
      setTimeout(resolve, 2000, { found: true, name: 'Nutella' }),
    );
  const { camera, loadItems } = await startBatch('Weekly', {
    barcodeLookup: { lookup },
  });

  await scanBarcode(camera, FOUND_CODE);
  await scanBarcode(camera, FOUND_CODE);
  await advanceTime(2000);

  expect(await loadItems()).toMatchObject([{ quantity: 2 }]);
});

it('undoes only the last addition', async () => {
  const { camera, loadItems } = await startBatch();
  await scanBarcode(camera, MILK_CODE);
  await scanBarcode(camera, FOUND_CODE);

  await pressButton('Undo');

  expect(screen.getByText('1 item added')).toBeOnTheScreen();
  expect(await loadItems()).toMatchObject([{ productId: 'milk' }]);
});

it('queues unknown and nameless codes to be named at the end', async () => {
  const { camera } = await startBatch();
  await scanBarcode(camera, UNKNOWN_CODE);
  await scanBarcode(camera, NAMELESS_CODE);

  await pressButton('Name 2 unknown codes');
  await fillField('Name', 'Pens');
  await pressButton('Save');
  await fillField('Name', 'Chocolate');
  await pressButton('Save');

  expect(screen.getByText('2 items added')).toBeOnTheScreen();
});

it('adds a named code once after a double tap', async () => {
  const { camera, loadItems } = await startBatch();
  await scanBarcode(camera, UNKNOWN_CODE);

  await doubleTapButton('Name 1 unknown code');
  await fillField('Name', 'Pens');
  await pressButton('Save');

  expect(await loadItems()).toMatchObject([{ quantity: 1 }]);
});

it('moves a cancelled code to the end of the queue', async () => {
  const { camera } = await startBatch();
  await scanBarcode(camera, UNKNOWN_CODE);
  await scanBarcode(camera, NAMELESS_CODE);
  await pressButton('Name 2 unknown codes');

  await pressButton('Cancel');
  await pressButton('Name 2 unknown codes');

  expect(screen.getByLabelText('Barcode')).toHaveDisplayValue(NAMELESS_CODE);
});

it('offers the saved product for an in-store code that the lookup also knows', async () => {
  const barcodeLookup = createFakeBarcodeLookup({
    '2112345002507': { name: 'Cheese from another store' },
  });
  const { camera, loadItems } = await startBatch('Weekly', { barcodeLookup });

  await scanBarcode(camera, '2112345002507');
  await pressButton('Name 1 unknown code');
  await pressButton('Yes, it is');

  expect(await loadItems()).toMatchObject([{ productId: 'ham' }]);
});

it('confirms before discarding unnamed codes', async () => {
  const { camera } = await startBatch();
  await scanBarcode(camera, UNKNOWN_CODE);

  await pressButton('Done');
  await pressButton('Discard');

  expect(screen.getByRole('button', { name: /^Weekly/ })).toBeOnTheScreen();
});
