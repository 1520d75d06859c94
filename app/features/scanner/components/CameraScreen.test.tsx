import { screen } from '@testing-library/react-native';

import { changeAppState, scanBarcode } from '@test/deviceEvents';
import { buildProduct } from '@test/factories';
import { createFakeCamera } from '@test/fakes/createFakeCamera';
import { renderApp } from '@test/renderApp';
import { fillField, pressButton, pressTab } from '@test/userActions';

async function openScanner(cameraOptions) {
  const app = await renderApp(
    { products: [buildProduct({ barcodes: ['0036000291452'] })] },
    { camera: createFakeCamera(cameraOptions) },
  );
  await pressTab('Scan');
  return app;
}

async function typeBarcode(text) {
  await fillField('Number under the barcode', text);
  await pressButton('Look up');
}

it('explains the permission while the system asks for it', async () => {
  const camera = createFakeCamera({ state: 'notRequested' });
  camera.requestPermission = () => new Promise(() => {});
  await renderApp({}, { camera });

  await pressTab('Scan');

  expect(screen.getByText('Allow the camera')).toBeOnTheScreen();
});

it('starts once the permission is granted', async () => {
  const { camera } = await openScanner({ state: 'notRequested' });

  expect(camera.isActive()).toBe(true);
});

it('opens the system settings after a denial', async () => {
  const { camera } = await openScanner({ state: 'denied' });

  await pressButton('Open settings');

  expect(camera.calls).toEqual(['openSettings']);
});

it('starts on return from the system settings', async () => {
  const { camera } = await openScanner({ state: 'denied' });

  camera.setState('granted');
  await changeAppState('active');

  expect(camera.isActive()).toBe(true);
});

it('retries after a camera error', async () => {
  const { camera } = await openScanner({ state: 'error' });

  camera.setState('granted');
  await pressButton('Try again');

  expect(camera.isActive()).toBe(true);
});

it('stops while the product form covers it', async () => {
  const { camera } = await openScanner();

  await scanBarcode(camera, '4006381333931');

  expect(camera.isActive()).toBe(false);
});

it('turns the torch on', async () => {
  const { camera } = await openScanner();

  await pressButton('Turn the light on');

  expect(camera.isTorchOn()).toBe(true);
});

it('hides the torch button on a device without a torch', async () => {
  await openScanner({ hasTorch: false });

  expect(screen.queryByLabelText('Turn the light on')).toBeNull();
});

describe('manual entry', () => {
  it.each([
    ['denied', 'Camera access is off'],
    ['noDevice', 'No camera found'],
    ['error', 'The camera didn’t start'],
  ])('works in the state %s, titled "%s"', async (state, expectedTitle) => {
    await openScanner({ state });
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();

    await typeBarcode('036000291452');

    expect(screen.getByRole('heading', { name: 'Milk' })).toBeOnTheScreen();
  });

  it('ignores spaces and hyphens', async () => {
    await openScanner();

    await pressButton('Type the code');
    await typeBarcode('0 36000-29145 2');

    expect(screen.getByRole('heading', { name: 'Milk' })).toBeOnTheScreen();
  });

  it('keeps an invalid code and shows a message', async () => {
    await openScanner({ state: 'denied' });

    await typeBarcode('036000291453');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /doesn’t match a barcode/,
    );
    expect(screen.getByDisplayValue('036000291453')).toBeOnTheScreen();
  });
});
