import { StatusBar } from 'react-native';
import { screen } from '@testing-library/react-native';

import { doubleTapButton } from '@test/doubleTap';
import { buildPriceRecord, buildProduct } from '@test/factories';
import { renderApp } from '@test/renderApp';
import {
  fillField,
  pressButton,
  pressOption,
  pressSwitch,
  pressTab,
} from '@test/userActions';

async function openSettings(fixture = {}) {
  const app = await renderApp(fixture);
  await pressButton('Settings');
  return {
    ...app,
    loadSettings: async () => (await app.loadUserData()).settings,
  };
}

it.each([
  [/Auto-transfer/, { autoTransfer: false }],
  [/Ask price on check/, { askPriceOnCheck: true }],
  [/Keep screen on/, { keepScreenAwake: false }],
  [/Online barcode lookup/, { onlineLookup: false }],
])('stores the switch %s', async (name, expectedSettings) => {
  const { loadSettings } = await openSettings();

  await pressSwitch(name);

  expect(await loadSettings()).toMatchObject(expectedSettings);
});

it('applies the dark theme to the status bar and the keyboard', async () => {
  await openSettings();

  await pressButton(/Theme/);
  await pressOption('Dark');
  await pressButton(/Currency/);

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
    'light-content',
  );
  expect(screen.getByLabelText('Search currencies')).toHaveProp(
    'keyboardAppearance',
    'dark',
  );
});

it('shows the version, the privacy text and the credits', async () => {
  await openSettings();

  await pressButton(/About Pennyshelf/);

  expect(screen.getByText(/^Version \d+\.\d+/)).toBeOnTheScreen();
  expect(screen.getByText('Your phone’s own backup')).toBeOnTheScreen();
  expect(
    screen.getByRole('link', { name: /Open Food Facts/ }),
  ).toHaveTextContent(/ODbL/);
});

describe('currency', () => {
  const PRICED = {
    products: [buildProduct()],
    priceRecords: [buildPriceRecord({ unitPrice: 1.5 })],
  };

  async function chooseEuro() {
    await pressButton(/Currency/);
    await fillField('Search currencies', 'euro');
    await pressOption(/EUR/);
  }

  it('changes at once while no price is stored', async () => {
    const { loadSettings } = await openSettings();

    await chooseEuro();

    expect((await loadSettings()).currency).toBe('EUR');
  });

  it('stays if the confirmation is cancelled', async () => {
    const { loadSettings } = await openSettings(PRICED);

    await chooseEuro();
    await pressButton('Cancel');

    expect((await loadSettings()).currency).toBe('USD');
  });

  it('changes the format of stored prices and converts nothing', async () => {
    await openSettings(PRICED);

    await chooseEuro();
    await doubleTapButton('Change currency');
    await pressButton('Back');
    await pressTab('Prices');

    expect(screen.getByText(/€1\.50/)).toBeOnTheScreen();
  });
});
