import { screen } from '@testing-library/react-native';

import {
  buildInventoryItem,
  buildList,
  buildProduct,
  buildPurchase,
} from '@test/factories';
import { renderApp } from '@test/renderApp';
import {
  fillField,
  pressButton,
  pressOption,
  pressTab,
} from '@test/userActions';

async function openItem(itemFields, fixture) {
  const app = await renderApp({
    lists: [buildList()],
    products: [buildProduct()],
    inventory: [buildInventoryItem(itemFields)],
    ...fixture,
  });
  await pressTab('My Items');
  await pressButton(/^Edit Milk/);
  return {
    ...app,
    loadStock: async () => (await app.loadUserData()).inventory.milk,
  };
}

it('saves a quantity typed with a decimal comma', async () => {
  const { loadStock } = await openItem();

  await fillField('At home', '2,5');
  await pressButton('Save');

  expect((await loadStock()).quantity).toBe(2.5);
});

it.each([
  ['', 'Enter a number.'],
  ['-1', 'The number can’t be negative.'],
  ['1000000', 'Enter a number below 1,000,000.'],
])(
  'keeps the invalid quantity "%s" and shows a message',
  async (text, expectedMessage) => {
    await openItem();

    await fillField('At home', text);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText('At home')).toHaveDisplayValue(text);
  },
);

describe('changing the unit', () => {
  const LITER_UNIT_FIXTURE = { products: [buildProduct({ defaultUnit: 'l' })] };

  it('converts the stock', async () => {
    const { loadStock } = await openItem(
      { quantity: 2, unit: 'l' },
      LITER_UNIT_FIXTURE,
    );

    await pressOption('gal');
    await pressOption('ml');
    await pressButton('Save');

    expect(await loadStock()).toMatchObject({ quantity: 2000, unit: 'ml' });
  });

  it('keeps a quantity that was just typed', async () => {
    await openItem({ quantity: 2, unit: 'l' }, LITER_UNIT_FIXTURE);

    await fillField('At home', '500');
    await pressOption('ml');

    expect(screen.getByLabelText('At home')).toHaveDisplayValue('500');
  });
});

it('moves the item to a new location', async () => {
  const { loadStock } = await openItem();

  await pressButton('New location');
  await fillField('Name', 'Garage');
  await pressButton('Save');
  await pressButton('Save');

  expect((await loadStock()).location).toBe('Garage');
});

it('saves a use-by date', async () => {
  const { loadStock } = await openItem();

  await pressButton(/Use by/);
  await pressOption(/March 20, 2027/);
  await pressButton('Save');

  expect((await loadStock()).expiryDate).toBe('2027-03-20');
});

it('removes a use-by date', async () => {
  const { loadStock } = await openItem({ expiryDate: '2027-03-20' });

  await pressButton(/Use by/);
  await pressButton('Remove date');
  await pressButton('Save');

  expect((await loadStock()).expiryDate).toBeUndefined();
});

it('does not carry a passed date over to stock entered after it ran out', async () => {
  const { loadStock } = await openItem({
    quantity: 0,
    expiryDate: '2027-03-01',
  });

  await fillField('At home', '2');
  await pressButton('Save');

  expect((await loadStock()).expiryDate).toBeUndefined();
});

it('sets the stock to 0 with "Used up"', async () => {
  const { loadStock } = await openItem({ quantity: 4 });

  await pressButton(/Used up/);

  expect((await loadStock()).quantity).toBe(0);
});

it('deletes the item', async () => {
  const { loadStock } = await openItem();

  await pressButton('Delete');

  expect(await loadStock()).toBeUndefined();
});

it('restores a deleted item on Undo', async () => {
  const { loadStock } = await openItem({ quantity: 4 });
  await pressButton('Delete');

  await pressButton('Undo');
  expect((await loadStock()).quantity).toBe(4);
});

it('confirms before discarding a change', async () => {
  await openItem();
  await fillField('At home', '7');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('At home')).toHaveDisplayValue('7');
});

describe('Add to list', () => {
  it('suggests threshold − quantity + 1', async () => {
    await openItem(
      { quantity: 1 },
      { products: [buildProduct({ lowStockThreshold: 3 })] },
    );

    await pressButton(/Add to list/);

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('3');
  });

  it('offers the last quantity bought', async () => {
    const { loadUserData } = await openItem(
      {},
      { purchases: [buildPurchase({ quantity: 6 })] },
    );

    await pressButton(/Add to list/);
    await pressButton(/^Same as last time/);
    await pressButton('Add to list Weekly');

    expect((await loadUserData()).listItems.weekly).toMatchObject([
      { quantity: 6 },
    ]);
  });
});
