import { screen } from '@testing-library/react-native';
import times from 'lodash-es/times';

import {
  buildList,
  buildListItem,
  buildPriceRecord,
  buildProduct,
  buildStore,
  type UserDataFixture,
} from '@test/factories';
import { renderApp } from '@test/renderApp';
import {
  fillField,
  fillPrice,
  getPriceField,
  pressButton,
  pressCheckbox,
  pressOption,
} from '@test/userActions';

async function checkMilk(fixture?: UserDataFixture) {
  const { loadUserData } = await renderApp({
    lists: [buildList({ storeId: 'greenway' })],
    stores: [buildStore(), buildStore({ name: 'Market' })],
    products: [buildProduct({ targetPrice: 2.2 })],
    listItems: [buildListItem({ quantity: 3 })],
    priceRecords: [
      buildPriceRecord({
        storeId: 'greenway',
        unitPrice: 2,
        date: '2027-02-01',
      }),
      buildPriceRecord({
        storeId: 'market',
        unitPrice: 1.8,
        date: '2027-02-08',
      }),
    ],
    settings: { askPriceOnCheck: true },
    ...fixture,
  });
  await pressButton(/^Weekly/);
  await pressCheckbox('Milk');
  return {
    loadUserData,
    loadNewRecords: async () =>
      (await loadUserData()).priceRecords['2027-03'] ?? [],
  };
}

const getRow = () => screen.getByRole('button', { name: /^Milk/ });

describe('the suggested price', () => {
  it('is the last one at the store of the trip, selected for overtyping', async () => {
    await checkMilk();

    expect(getPriceField().props).toMatchObject({
      value: '2.00',
      selectTextOnFocus: true,
    });
  });

  it('is saved in one tap', async () => {
    const { loadNewRecords } = await checkMilk();

    await pressButton('Save price');

    expect(await loadNewRecords()).toMatchObject([
      { storeId: 'greenway', unitPrice: 2 },
    ]);
  });

  it('follows the chosen store', async () => {
    await checkMilk();

    await pressOption(/Market/);

    expect(getPriceField()).toHaveDisplayValue('1.80');
  });

  it('becomes the line total for Total paid', async () => {
    await checkMilk();

    await pressOption('Total paid');

    expect(getPriceField()).toHaveDisplayValue('6.00');
  });
});

describe('a typed price', () => {
  it('stays when another store is chosen', async () => {
    const { loadNewRecords } = await checkMilk();
    fillPrice('2,49');

    await pressOption(/Market/);
    await pressButton('Save price');

    expect(await loadNewRecords()).toMatchObject([
      { storeId: 'market', unitPrice: 2.49 },
    ]);
  });

  it('is kept to the cent as the total paid', async () => {
    await checkMilk();
    await pressOption('Total paid');

    fillPrice('1.00');
    await pressButton('Save price');

    expect(getRow()).toHaveTextContent(/\$1\.00/);
  });

  it('is per kg for an item in g', async () => {
    await checkMilk({
      listItems: [buildListItem({ quantity: 500, unit: 'g' })],
    });

    fillPrice('8.99');

    expect(getPriceField()).toHaveAccessibleName('Price per kg');
    expect(screen.getByText('= $4.50')).toBeOnTheScreen();
  });

  it('can be 0', async () => {
    await checkMilk();

    fillPrice('0');
    await pressButton('Save price');

    expect(getRow()).toHaveTextContent(/\$0\.00/);
  });

  it('is compared with the usual price, the target and the cheapest other store', async () => {
    await checkMilk();

    fillPrice('2.85');

    expect(screen.getByText(/50% above your usual \$1\.90/)).toBeOnTheScreen();
    expect(
      screen.getByText(/\$0\.65 over target.+Cheaper at Market: \$1\.80/),
    ).toBeOnTheScreen();
  });

  it.each([
    ['', 'Enter a number.'],
    ['1.299', 'Use at most 2 decimals.'],
    ['-1', 'The number can’t be negative.'],
  ])('"%s" is kept with the message "%s"', async (text, message) => {
    await checkMilk();

    fillPrice(text);
    await pressButton('Save price');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getPriceField()).toHaveDisplayValue(text);
  });

  it('is kept when the monthly limit refuses it', async () => {
    await checkMilk({ priceRecords: times(5000, () => buildPriceRecord()) });

    fillPrice('2.49');
    await pressButton('Save price');

    expect(
      screen.getByText('One month holds up to 5,000 prices.'),
    ).toBeOnTheScreen();
    await pressButton('OK');
    expect(getPriceField()).toHaveDisplayValue('2.49');
  });
});

describe('as the prompt of a check-off', () => {
  it.each(['Skip', 'Close'])(
    'leaves the item checked without a price on %s',
    async buttonName => {
      const { loadNewRecords } = await checkMilk();

      await pressButton(buttonName);

      expect(screen.getByRole('checkbox', { name: 'Milk' })).toBeChecked();
      expect(await loadNewRecords()).toEqual([]);
    },
  );

  it('is reversed with the check-off and a new store by one Undo', async () => {
    const { loadUserData } = await checkMilk();
    await pressButton(/New store/);
    await fillField('Name', 'Corner Shop');
    await pressButton('Save');
    fillPrice('2.49');
    await pressButton('Save price');

    await pressButton('Undo');

    const { purchases, stores } = await loadUserData();
    expect(purchases).toEqual({});
    expect(Object.keys(stores)).toEqual(['greenway', 'market']);
  });
});

describe('from the cart', () => {
  it('opens through Add price', async () => {
    await checkMilk({ settings: { askPriceOnCheck: false } });

    await pressButton('Add price for Milk');
    await pressButton('Save price');

    expect(getRow()).toHaveTextContent(/\$6\.00/);
  });

  it('replaces the record of a price that is edited', async () => {
    const { loadNewRecords } = await checkMilk();
    await pressButton('Save price');
    await pressButton(/^Milk/);
    await pressButton(/Price paid/);

    fillPrice('2.10');
    await pressButton('Save price');

    expect(await loadNewRecords()).toMatchObject([{ unitPrice: 2.1 }]);
  });

  it('converts a saved unit price to its total for Total paid', async () => {
    await checkMilk();
    fillPrice('2.50');
    await pressButton('Save price');
    await pressButton(/^Milk/);
    await pressButton(/Price paid/);

    await pressOption('Total paid');

    expect(getPriceField()).toHaveDisplayValue('7.50');
  });
});

it('asks before closing discards a typed price', async () => {
  await checkMilk();
  await fillPrice('10.99');

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
