import { screen } from '@testing-library/react-native';

import { scanBarcode } from '@test/deviceEvents';
import { buildProduct } from '@test/factories';
import { createFakeCamera } from '@test/fakes/createFakeCamera';
import { renderApp } from '@test/renderApp';
import { fillField, pressButton, pressTab } from '@test/userActions';

const BARCODE = '3017620422003';

it('9: offline, an unknown barcode opens a blank form that can be saved', async () => {
  const { barcodeLookup, camera, loadUserData } = await renderApp();
  barcodeLookup.setMode('error');
  await pressTab('Scan');

  await scanBarcode(camera, BARCODE);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Barcode')).toHaveDisplayValue(BARCODE);

  await fillField('Name', 'Spread');
  await pressButton('Save');
  expect(Object.values((await loadUserData()).products)).toMatchObject([
    { name: 'Spread', barcodes: [BARCODE] },
  ]);
});

it('10: a denied permission shows a settings button and manual entry', async () => {
  await renderApp(
    {},
    {
      camera: createFakeCamera({
        state: 'notRequested',
        permissionResponse: 'denied',
      }),
    },
  );

  await pressTab('Scan');

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Open settings' }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Number under the barcode')).toBeOnTheScreen();
});

it('11: a known barcode opens its product and creates no duplicate', async () => {
  const { barcodeLookup, camera, loadUserData } = await renderApp({
    products: [buildProduct({ barcodes: [BARCODE] })],
  });
  await pressTab('Scan');

  await scanBarcode(camera, BARCODE);

  expect(screen.getByRole('heading', { name: 'Milk' })).toBeOnTheScreen();
  expect(Object.keys((await loadUserData()).products)).toEqual(['milk']);
  expect(barcodeLookup.requestedBarcodes).toEqual([]);
});
