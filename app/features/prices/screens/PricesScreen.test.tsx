import { screen } from '@testing-library/react-native';

import {
  buildPriceRecord,
  buildProduct,
  buildPurchase,
  buildStore,
} from '@test/factories';
import { renderApp } from '@test/renderApp';
import {
  advanceTime,
  fillField,
  pressButton,
  pressOption,
  pressTab,
} from '@test/userActions';

async function openPrices(fixture) {
  await renderApp({
    products: [
      buildProduct({ category: 'dairy' }),
      buildProduct({ name: 'Basil', brand: 'Verde' }),
    ],
    stores: [buildStore(), buildStore({ name: 'Valu' })],
    ...fixture,
  });
  await pressTab('Prices');
}

it('shows the cheapest store with its price and price change', async () => {
  await openPrices({
    priceRecords: [
      buildPriceRecord({ storeId: 'valu', unitPrice: 1, date: '2027-03-01' }),
      buildPriceRecord({
        storeId: 'greenway',
        unitPrice: 2,
        date: '2027-03-02',
      }),
      buildPriceRecord({ storeId: 'valu', unitPrice: 1.1 }),
    ],
  });

  expect(screen.getByRole('button', { name: /^Milk/ })).toHaveTextContent(
    /Cheapest at Valu\$1\.10.*↑ 10%/,
  );
});

it('searches by brand', async () => {
  await openPrices();

  await pressButton('Search products');
  await fillField('Search products', 'verde');

  expect(screen.getByText(/^(Milk|Basil)$/)).toHaveTextContent('Basil');
});

it('explains a search without results', async () => {
  await openPrices();

  await pressButton('Search products');
  await fillField('Search products', 'xyz');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

it('sorts by the newest price', async () => {
  await openPrices({ priceRecords: [buildPriceRecord()] });

  await pressButton('Most bought');
  await pressOption('Newest price');
  // FlashList reorders its recycled views after a delay.
  await advanceTime(2000);

  expect(
    screen.getAllByText(/^(Milk|Basil)$/).map(text => text.props.children),
  ).toEqual(['Milk', 'Basil']);
});

describe('spending', () => {
  it('says what to record while there is none', async () => {
    await openPrices({ priceRecords: [buildPriceRecord()] });

    expect(
      screen.getByText(/your monthly spending appears here/),
    ).toBeOnTheScreen();
  });

  it('compares a partial month with the same days of earlier months', async () => {
    await openPrices({
      purchases: [
        buildPurchase({ date: '2027-01-01', totalPrice: 10 }),
        buildPurchase({ date: '2027-02-01', totalPrice: 10 }),
        buildPurchase({ date: '2027-02-25', totalPrice: 90 }),
        buildPurchase({ totalPrice: 14 }),
      ],
    });

    expect(screen.getByText('$4.00 over your usual')).toBeOnTheScreen();
  });

  it('counts purchases without a price in a note', async () => {
    await openPrices({
      purchases: [buildPurchase({ totalPrice: 14 }), buildPurchase()],
    });

    expect(
      screen.getByText('1 purchase has no price and isn’t counted.'),
    ).toBeOnTheScreen();
  });

  it('names the five stores with the most spending and groups the others', async () => {
    const stores = [1, 2, 3, 4, 5, 6, 7].map(number =>
      buildStore({ name: `Store ${number}` }),
    );
    const purchases = stores.map(({ id }, index) =>
      buildPurchase({ storeId: id, totalPrice: index + 1 }),
    );

    await openPrices({ stores, purchases });

    expect(
      screen.getAllByText(/^Store \d|more$/).map(text => text.props.children),
    ).toEqual([
      'Store 7',
      'Store 6',
      'Store 5',
      'Store 4',
      'Store 3',
      '2 more',
    ]);
  });

  it('shows the categories of a tapped month', async () => {
    await openPrices({
      purchases: [
        buildPurchase({ date: '2026-10-05', totalPrice: 14 }),
        buildPurchase({
          date: '2026-10-05',
          productId: 'basil',
          totalPrice: 2,
        }),
      ],
    });

    await pressButton('October 2026 · $16.00');

    expect(screen.getByRole('group', { name: /Dairy/ })).toHaveTextContent(
      'Dairy & eggs$14.00',
    );
  });
});
