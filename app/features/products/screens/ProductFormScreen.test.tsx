import { screen } from '@testing-library/react-native';

import { doubleTapButton } from '@test/doubleTap';
import { buildInventoryItem, buildProduct } from '@test/factories';
import { renderApp } from '@test/renderApp';
import {
  fillField,
  pressButton,
  pressOption,
  pressSwitch,
  pressTab,
} from '@test/userActions';

async function openForm(productFields, fixture) {
  const app = await renderApp({
    products: [
      buildProduct(productFields),
      buildProduct({ name: 'Nutella', barcodes: ['3017620422003'] }),
    ],
    ...fixture,
  });
  await pressTab('Prices');
  await pressButton(/^Milk/);
  await pressButton('Edit');
  return app;
}

it('creates one product with every field after a double tap', async () => {
  const { loadUserData } = await renderApp();
  await pressTab('Prices');
  await pressButton('New product');

  await fillField('Name', ' Oat  milk ');
  await fillField('Brand', 'Fieldgood');
  await fillField('Barcode', '0 36000-29145 2');
  await pressOption('pack');
  await fillField('Target price', '1,19');
  await fillField('Package size', '500');
  await fillField('Low at or below', '2');
  await pressSwitch('Pin to quick picks');
  await doubleTapButton('Save');

  expect(Object.values((await loadUserData()).products)).toMatchObject([
    {
      name: 'Oat milk',
      brand: 'Fieldgood',
      barcodes: ['0036000291452'],
      defaultUnit: 'pack',
      targetPrice: 1.19,
      packageSize: { quantity: 500, unit: 'g' },
      lowStockThreshold: 2,
      pinned: true,
    },
  ]);
});

it.each([
  ['Name', ' ', 'Enter a name.'],
  ['Name', 'x'.repeat(81), 'Use at most 80 characters.'],
  ['Brand', 'x'.repeat(81), 'Use at most 80 characters.'],
  ['Barcode', '3017620422004', /doesn’t match a barcode/],
  ['Barcode', '3017620422003', 'This barcode already belongs to Nutella.'],
  ['Target price', '1.299', 'Use at most 2 decimals.'],
  ['Target price', 'abc', 'Enter a number.'],
  ['Package size', '0', 'Enter more than 0.'],
  ['Package size', '1,250', /^Did you mean 1250 or 1\.250\?/],
  ['Low at or below', '-1', 'The number can’t be negative.'],
])(
  'keeps the invalid %s "%s" and shows a message',
  async (label, text, expectedMessage) => {
    await openForm();

    await fillField(label, text);
    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveProp('value', text);
  },
);

it('saves a new category', async () => {
  const { loadUserData } = await openForm();

  await pressButton(/^Category/);
  await pressButton('New category');
  await fillField('Name', 'Breakfast');
  await pressButton('Save');
  await pressButton('Save');

  expect((await loadUserData()).products.milk.category).toBe('Breakfast');
});

it('saves a chosen picture', async () => {
  const { loadUserData } = await openForm();

  await pressButton('Change picture');
  await fillField('Search pictures', 'coconut');
  await pressOption('Coconut');
  await pressButton('Save');

  expect((await loadUserData()).products.milk.imageId).toBe('coconut');
});

it('removes one of several barcodes', async () => {
  const { loadUserData } = await openForm({
    barcodes: ['0036000291452', '4006381333931'],
  });

  await pressButton('Remove barcode 036000291452');
  await pressButton('Save');

  expect((await loadUserData()).products.milk.barcodes).toEqual([
    '4006381333931',
  ]);
});

it('confirms before discarding a change', async () => {
  await openForm();
  await fillField('Name', 'Cream');

  await pressButton('Cancel');
  await pressButton('Discard');

  expect(screen.getByRole('heading', { name: 'Milk' })).toBeOnTheScreen();
});

describe('changing the default unit', () => {
  it('converts threshold and stock from g to kg and keeps the per-kg target', async () => {
    const { loadUserData } = await openForm(
      { defaultUnit: 'g', lowStockThreshold: 500, targetPrice: 8.99 },
      { inventory: [buildInventoryItem({ quantity: 2000, unit: 'g' })] },
    );

    await pressOption('kg');
    await pressButton('Save');

    expect(await loadUserData()).toMatchObject({
      products: { milk: { lowStockThreshold: 0.5, targetPrice: 8.99 } },
      inventory: { milk: { quantity: 2, unit: 'kg' } },
    });
  });

  it('rounds a converted target price to a valid one', async () => {
    const { loadUserData } = await openForm({
      defaultUnit: 'kg',
      targetPrice: 10,
    });

    await pressOption('lb');
    await pressButton('Save');

    expect((await loadUserData()).products.milk.targetPrice).toBe(4.54);
  });

  it('asks again for a value that cannot convert', async () => {
    await openForm({ targetPrice: 1.5 });

    await pressOption('kg');

    expect(screen.getByLabelText('Target price')).toHaveDisplayValue('');
    expect(screen.getByText(/Enter it again/)).toBeOnTheScreen();
  });

  it('restores that value when the unit is changed back', async () => {
    await openForm({ targetPrice: 1.5 });

    await pressOption('kg');
    await pressOption('pcs');

    expect(screen.getByLabelText('Target price')).toHaveDisplayValue('1.50');
  });

  it('requires stock that cannot convert in the new unit', async () => {
    const { loadUserData } = await openForm(
      {},
      { inventory: [buildInventoryItem({ quantity: 3 })] },
    );

    await pressOption('L');
    await pressButton('Save');
    expect(screen.getByText('Enter a number.')).toBeOnTheScreen();

    await fillField('At home', '4.5');
    await pressButton('Save');
    expect((await loadUserData()).inventory.milk).toMatchObject({
      quantity: 4.5,
      unit: 'l',
    });
  });

  it('does not ask for a stock of 0', async () => {
    const { loadUserData } = await openForm(
      {},
      { inventory: [buildInventoryItem({ quantity: 0 })] },
    );

    await pressOption('L');
    await pressButton('Save');

    expect((await loadUserData()).inventory.milk).toMatchObject({
      quantity: 0,
      unit: 'l',
    });
  });
});
