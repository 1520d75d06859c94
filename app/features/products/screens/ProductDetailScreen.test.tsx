import { fireEvent, screen } from '@testing-library/react-native';

import { doubleTapButton } from '@test/doubleTap';
import { buildPriceRecord, buildProduct, buildStore } from '@test/factories';
import { renderApp } from '@test/renderApp';
import {
  fillField,
  fillPrice,
  pressButton,
  pressOption,
  pressTab,
} from '@test/userActions';

const TWO_PRICES = [
  buildPriceRecord({ storeId: 'greenway', unitPrice: 1, date: '2027-03-01' }),
  buildPriceRecord({ storeId: 'greenway', unitPrice: 2, date: '2027-03-10' }),
];

async function openMilk(fixture) {
  const app = await renderApp({
    products: [buildProduct()],
    stores: [buildStore()],
    ...fixture,
  });
  await pressTab('Prices');
  await pressButton(/^Milk/);
  return {
    ...app,
    loadPrices: async () =>
      Object.values((await app.loadUserData()).priceRecords).flat(),
  };
}

it('shows the average, age and latest price of a store', async () => {
  await openMilk({ priceRecords: TWO_PRICES });

  expect(screen.getByRole('group', { name: /Greenway/ })).toHaveTextContent(
    /Average \$1\.50.*5 days ago.*\$2\.00/,
  );
});

it('gives the chart a text equivalent', async () => {
  await openMilk({ priceRecords: TWO_PRICES });

  expect(
    screen.getByLabelText(
      'Price chart from Mar 1 to Mar 10, between $1.00 and $2.00',
    ),
  ).toBeOnTheScreen();
});

it('explains that the product no longer exists after its creation is undone', async () => {
  await renderApp();
  await pressTab('Prices');
  await pressButton('New product');
  await fillField('Name', 'Milk');
  await pressButton('Save');
  await pressButton(/^Milk/);

  await pressButton('Undo');

  expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
});

describe('adding a price', () => {
  it('stores one record with its store and date after a double tap', async () => {
    const { loadPrices } = await openMilk();

    await pressButton('Add price');
    fillPrice('1,19');
    await pressOption('Greenway');
    await pressButton(/Today|Mar 15/);
    await pressOption(/March 3, 2027/);
    await doubleTapButton('Save price');

    expect(await loadPrices()).toMatchObject([
      { unitPrice: 1.19, storeId: 'greenway', date: '2027-03-03' },
    ]);
  });

  it('derives the unit price from a total', async () => {
    const { loadPrices } = await openMilk({
      products: [buildProduct({ defaultUnit: 'g' })],
    });

    await pressButton('Add price');
    await pressOption('Total paid');
    fillPrice('1.71');
    await fillField('Quantity', '180');
    await pressButton('Save price');

    expect(await loadPrices()).toMatchObject([{ unitPrice: 9.5, unit: 'kg' }]);
  });

  it('shows no total beside a unit price, which has no quantity', async () => {
    await openMilk({ products: [buildProduct({ defaultUnit: 'g' })] });

    await pressButton('Add price');
    await pressOption('pcs');
    fillPrice('2');

    expect(screen.queryByText(/^=/)).toBeNull();
  });

  it('keeps a typed quantity when the kind of price changes', async () => {
    await openMilk();
    await pressButton('Add price');
    await pressOption('Total paid');
    await fillField('Quantity', '6');

    await pressOption(/^Price per/);
    await pressOption('Total paid');

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('6');
  });

  it('ignores an invalid quantity once it is hidden', async () => {
    const { loadPrices } = await openMilk();
    await pressButton('Add price');
    await pressOption('Total paid');
    await fillField('Quantity', 'abc');

    await pressOption(/^Price per/);
    fillPrice('0');
    await pressButton('Save price');

    expect(await loadPrices()).toMatchObject([{ unitPrice: 0 }]);
  });

  it('keeps an invalid price and shows a message', async () => {
    await openMilk();

    await pressButton('Add price');
    fillPrice('1.299');
    await pressButton('Save price');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Use at most 2 decimals.',
    );
    expect(screen.getByDisplayValue('1.299')).toBeOnTheScreen();
  });
});

describe('deleting a price', () => {
  it('offers Undo', async () => {
    const { loadPrices } = await openMilk({ priceRecords: TWO_PRICES });

    await pressButton(/^Delete the price \$2/);
    await pressButton('Undo');

    expect(await loadPrices()).toEqual(TWO_PRICES);
  });

  it('keeps the record that moves under the second tap of a double tap', async () => {
    const { loadPrices } = await openMilk({ priceRecords: TWO_PRICES });

    fireEvent.press(screen.getByLabelText(/^Delete the price \$2/));
    await pressButton(/^Delete the price \$1/);

    expect(await loadPrices()).toMatchObject([{ unitPrice: 1 }]);
  });
});
