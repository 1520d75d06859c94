import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { scanBarcode } from '@test/deviceEvents';
import { doubleTapButton } from '@test/doubleTap';
import { buildProduct } from '@test/factories';
import { renderApp } from '@test/renderApp';
import {
  advanceTime,
  fillField,
  pressButton,
  pressTab,
} from '@test/userActions';

const FOUND_CODE = '3017620422003';
const UNKNOWN_CODE = '4006381333931';

async function openScanner(fixture = {}, overrides) {
  const app = await renderApp(fixture, overrides);
  await pressTab('Scan');
  return {
    ...app,
    loadProducts: async () =>
      Object.values((await app.loadUserData()).products),
  };
}

it('prefills the form with a found product', async () => {
  const { camera } = await openScanner();

  await scanBarcode(camera, FOUND_CODE);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Nutella');
  expect(screen.getByLabelText('Brand')).toHaveDisplayValue('Ferrero');
});

it('credits Open Food Facts for a found product', async () => {
  const { camera } = await openScanner();

  await scanBarcode(camera, FOUND_CODE);

  expect(screen.getByText(/Open Food Facts \(ODbL\)/)).toBeOnTheScreen();
});

it.each([
  ['kept', FOUND_CODE],
  ['corrected', UNKNOWN_CODE],
  ['cleared', ''],
])(
  'offers the destinations after a save with the barcode %s',
  async (_change, barcodeText) => {
    const { camera } = await openScanner();
    await scanBarcode(camera, FOUND_CODE);

    await fillField('Barcode', barcodeText);
    await doubleTapButton('Save');

    expect(
      screen.getByRole('button', { name: 'Add to My Items' }),
    ).toBeOnTheScreen();
  },
);

it('says that a barcode was not found', async () => {
  const { camera } = await openScanner();

  await scanBarcode(camera, UNKNOWN_CODE);

  expect(screen.getByText(/isn’t in Open Food Facts/)).toBeOnTheScreen();
});

it('sends nothing while the lookup is off', async () => {
  const { barcodeLookup, camera } = await openScanner({
    settings: { onlineLookup: false },
  });

  await scanBarcode(camera, FOUND_CODE);

  expect(screen.getByText(/^Online lookup is off/)).toBeOnTheScreen();
  expect(barcodeLookup.requestedBarcodes).toEqual([]);
});

it('opens the empty form after the timeout', async () => {
  const { barcodeLookup, camera } = await openScanner();
  barcodeLookup.setMode('timeout');

  await scanBarcode(camera, FOUND_CODE);
  expect(screen.getByText('Looking up the product…')).toBeOnTheScreen();

  await advanceTime(8000);
  expect(screen.getByText(/^Couldn’t look this up/)).toBeOnTheScreen();
});

it.each([
  ['online', 29, 1],
  ['online', 30, 2],
  ['notFound', 6, 1],
  ['notFound', 7, 2],
  ['error', 0, 2],
])(
  'in the mode %s, two scans %i days apart have a request count of %i',
  async (mode, dayCount, expectedRequestCount) => {
    const { barcodeLookup, camera } = await openScanner();
    barcodeLookup.setMode(mode);
    await scanBarcode(camera, FOUND_CODE);
    await pressButton('Cancel');

    jest.setSystemTime(Date.now() + dayCount * millisecondsInDay);
    await scanBarcode(camera, FOUND_CODE);

    expect(barcodeLookup.requestedBarcodes).toHaveLength(expectedRequestCount);
  },
);

describe('a late response', () => {
  const RESPONSE_DELAY_MS = 5000;

  async function startSlowLookup() {
    const lookup = () =>
      new Promise(resolve =>
        setTimeout(resolve, RESPONSE_DELAY_MS, {
          found: true,
          name: 'Nutella',
        }),
      );
    const { camera } = await openScanner({}, { barcodeLookup: { lookup } });
    await scanBarcode(camera, FOUND_CODE);
  }

  it('does not overwrite what was typed after Skip', async () => {
    await startSlowLookup();
    await pressButton('Skip');
    await fillField('Name', 'Spread');

    await advanceTime(RESPONSE_DELAY_MS);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Spread');
  });

  it('opens no form after the scanner was closed', async () => {
    await startSlowLookup();
    await pressButton('Close scanner');

    await advanceTime(RESPONSE_DELAY_MS);

    expect(screen.getByText('No lists yet')).toBeOnTheScreen();
  });
});

describe('linking', () => {
  async function openLinkScreen(typedName) {
    const app = await openScanner({ products: [buildProduct()] });
    await scanBarcode(app.camera, UNKNOWN_CODE);
    await fillField('Name', typedName);
    await pressButton(/Link to a product/);
    return app;
  }

  it.each(['', 'Mil'])(
    'adds the barcode to the chosen product after "%s" was typed',
    async typedName => {
      const { loadProducts } = await openLinkScreen(typedName);

      await doubleTapButton(/^Milk/);

      expect(await loadProducts()).toMatchObject([
        { id: 'milk', barcodes: [UNKNOWN_CODE] },
      ]);
      expect(
        screen.getByRole('button', { name: 'Add to My Items' }),
      ).toBeOnTheScreen();
    },
  );

  it('returns to the form with what was typed', async () => {
    await openLinkScreen('Pens');

    await pressButton('Back');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pens');
  });
});

describe('an in-store code with a saved prefix', () => {
  async function scanSecondLabel() {
    const { camera } = await openScanner({
      products: [buildProduct({ name: 'Ham', barcodes: ['2112345001999'] })],
    });
    await scanBarcode(camera, '2112345002507');
  }

  it('opens the saved product once confirmed', async () => {
    await scanSecondLabel();

    await pressButton('Yes, it is');

    expect(screen.getByRole('heading', { name: 'Ham' })).toBeOnTheScreen();
  });

  it('opens the form once rejected', async () => {
    await scanSecondLabel();

    await pressButton('No, it’s new');

    expect(screen.getByLabelText('Barcode')).toHaveDisplayValue(
      '2112345002507',
    );
  });
});
