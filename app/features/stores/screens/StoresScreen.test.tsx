import { screen } from '@testing-library/react-native';

import { doubleTapButton } from '@test/doubleTap';
import {
  buildPriceRecord,
  buildProduct,
  buildPurchase,
  buildStore,
} from '@test/factories';
import { renderApp } from '@test/renderApp';
import {
  fillField,
  pressButton,
  pressSwitch,
  pressTab,
} from '@test/userActions';

const PRICED = {
  products: [buildProduct()],
  priceRecords: [
    buildPriceRecord({ storeId: 'greenway' }),
    buildPriceRecord({ storeId: 'valu', unitPrice: 2 }),
  ],
};

async function openStores(fixture) {
  const app = await renderApp({
    stores: [
      buildStore(),
      buildStore({ name: 'Valu' }),
      buildStore({ name: 'Corner', deleted: true }),
    ],
    ...fixture,
  });
  await pressTab('Stores');
  return app;
}

async function chooseStoreAction(name) {
  await pressButton(/Greenway/);
  await pressButton(name);
}

it('creates the first store once after a double tap', async () => {
  const { loadUserData } = await openStores({ stores: [] });

  await pressButton('New store');
  await fillField('Name', 'Market');
  await doubleTapButton('Save');

  expect(Object.values((await loadUserData()).stores)).toMatchObject([
    { name: 'Market' },
  ]);
});

it('restores a removed store that is created again', async () => {
  const { loadUserData } = await openStores();

  await pressButton('New store');
  await fillField('Name', 'corner');
  await pressButton('Save');

  expect((await loadUserData()).stores.corner.deleted).toBe(false);
});

it('renames a store to another spelling of its own name', async () => {
  await openStores();

  await chooseStoreAction(/Rename store/);
  await fillField('Name', 'GreenWay');
  await pressButton('Save');

  expect(screen.getByText('GreenWay')).toBeOnTheScreen();
});

it.each([
  ['', 'Enter a name.'],
  ['x'.repeat(51), 'Use at most 50 characters.'],
  ['VALU', 'You already have a store with this name.'],
  ['Corner', /^A removed store has this name/],
])(
  'keeps the invalid name "%s" and shows a message',
  async (name, expectedMessage) => {
    await openStores();

    await chooseStoreAction(/Rename store/);
    await fillField('Name', name);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue(name);
  },
);

it('deletes a store without prices at once', async () => {
  await openStores();

  await chooseStoreAction(/Delete store/);

  expect(screen.getByText('Greenway deleted')).toBeOnTheScreen();
});

it('marks the prices of a store as removed after a confirmation', async () => {
  await openStores(PRICED);

  await chooseStoreAction(/Delete store/);
  await pressButton('Delete');
  await pressTab('Prices');
  await pressButton(/^Milk/);

  expect(
    screen.getByRole('group', { name: /Greenway \(removed\)/ }),
  ).toHaveTextContent(/\$1\.00/);
});

it('shows the spending of a store and how often it is cheapest', async () => {
  await openStores({
    ...PRICED,
    purchases: [buildPurchase({ storeId: 'greenway', totalPrice: 7 })],
  });

  expect(
    screen.getByRole('button', { name: /Cheapest for 1 product/ }),
  ).toHaveTextContent(/Greenway.*\$7\.00/);
});

it('shows trips beyond the tenth on request', async () => {
  const purchases = Array.from({ length: 11 }, (_, index) =>
    buildPurchase({ date: `2027-02-${10 + index}` }),
  );
  await openStores({ ...PRICED, purchases });

  await pressButton('Show earlier trips');

  expect(screen.getAllByText(/1 without price/)).toHaveLength(11);
});

describe('aisle order', () => {
  it('stores a moved aisle and stops the learning', async () => {
    const { loadUserData } = await openStores();
    await chooseStoreAction(/Aisle order/);

    await pressButton('Move Bakery up');

    expect(
      (await loadUserData()).stores.greenway.categoryOrder.slice(0, 2),
    ).toEqual(['bakery', 'produce']);
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  it('resumes the learning', async () => {
    const { loadUserData } = await openStores({
      stores: [buildStore({ isCategoryOrderManual: true })],
    });
    await chooseStoreAction(/Aisle order/);

    await pressSwitch(/Learn from my trips/);

    expect((await loadUserData()).stores.greenway.isCategoryOrderManual).toBe(
      false,
    );
  });
});
