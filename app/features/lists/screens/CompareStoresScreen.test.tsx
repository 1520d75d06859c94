import { screen } from '@testing-library/react-native';

import {
  buildList,
  buildListItem,
  buildPriceRecord,
  buildProduct,
  buildStore,
  type UserDataFixture,
} from '@test/factories';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

const PRODUCTS = ['Milk', 'Rice', 'Tea', 'Basil'].map(name =>
  buildProduct({ name }),
);

function buildStorePrices(
  storeId: string,
  priceByProductId: Record<string, number>,
) {
  return Object.entries(priceByProductId).map(([productId, unitPrice]) =>
    buildPriceRecord({ storeId, productId, unitPrice }),
  );
}

async function openList(fixture?: UserDataFixture) {
  const app = await renderApp({
    lists: [buildList({ storeId: 'greenway' })],
    stores: ['Greenway', 'Market', 'Kiosk'].map(name => buildStore({ name })),
    products: PRODUCTS,
    listItems: PRODUCTS.map(({ id }) => buildListItem({ productId: id })),
    priceRecords: [
      ...buildStorePrices('greenway', { milk: 1, rice: 5, tea: 3 }),
      ...buildStorePrices('market', { milk: 2, rice: 2 }),
      ...buildStorePrices('kiosk', { milk: 0.5 }),
    ],
    ...fixture,
  });
  await pressButton(/^Weekly/);
  return app;
}

async function openComparison(fixture?: UserDataFixture) {
  const app = await openList(fixture);
  await pressButton(/Save .+ at|Compare stores/);
  return app;
}

it('shows the saving on list detail', async () => {
  await openList();

  expect(screen.getByText('Save $2.00 at Market')).toBeOnTheScreen();
});

it('says which items the saving rests on', async () => {
  await openComparison();

  expect(
    screen.getByText('Compared with Greenway, on 2 items priced at both'),
  ).toBeOnTheScreen();
});

it.each([
  [/Market/, /Cheapest.*2 of 4 items\$7\.00/],
  [/Greenway/, /This trip.*3 of 4 items\$9\.00/],
  [/Kiosk/, /1 of 4 itemsToo few prices/],
])('shows the coverage and the result of %s', async (name, expected) => {
  await openComparison();

  expect(screen.getByRole('group', { name })).toHaveTextContent(expected);
});

it('names the items without a price at any store', async () => {
  await openComparison();

  expect(
    screen.getByText('No price at any store, so not counted'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Basil')).toBeOnTheScreen();
});

it('applies the cheapest store in one tap', async () => {
  const { loadUserData } = await openComparison();

  await pressButton('Use Market');

  expect((await loadUserData()).lists.weekly?.storeId).toBe('market');
});

it('splits the list over two stores in one tap', async () => {
  await openComparison();

  await pressButton('Split in two lists');

  expect(screen.getByText(/1 item moved to Market.+Weekly/)).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: 'Rice' })).toBeNull();
});

it.each(['Use Market', 'Split in two lists'])(
  'reverses "%s" on Undo',
  async buttonName => {
    const { loadUserData } = await openComparison();
    const initialUserData = await loadUserData();
    await pressButton(buttonName);

    await pressButton('Undo');

    expect(await loadUserData()).toEqual(initialUserData);
  },
);

it('offers no switch if the trip is at the cheapest store', async () => {
  await openComparison({ lists: [buildList({ storeId: 'market' })] });

  expect(
    screen.getByText('This list is already set to that store.'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Use/ })).toBeNull();
});

it.each([
  ['no prices', []],
  ['prices at one store', buildStorePrices('market', { milk: 2 })],
])(
  'shows the empty state and no cheapest store with %s',
  async (_description, priceRecords) => {
    await openComparison({ priceRecords });

    expect(screen.getByText('Not enough prices yet')).toBeOnTheScreen();
    expect(screen.queryByText(/Cheapest|Save/)).toBeNull();
  },
);
