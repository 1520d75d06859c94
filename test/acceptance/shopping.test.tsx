import { screen } from '@testing-library/react-native';

import { buildList, buildListItem, buildProduct } from '@test/factories';
import { renderApp } from '@test/renderApp';
import {
  fillField,
  pressButton,
  pressCheckbox,
  pressSwitch,
  pressTab,
} from '@test/userActions';

function createMilkList(quantity) {
  return {
    lists: [buildList()],
    products: [buildProduct()],
    listItems: [buildListItem({ quantity })],
  };
}

async function leaveListForInventory() {
  await pressButton('Back');
  await pressTab('My Items');
}

it('1: a new list shows 0 items and a total of 0.00', async () => {
  await renderApp();

  await pressButton('Create list');
  await fillField('Name', 'Weekend');
  await pressButton('Create list');

  expect(screen.getByRole('button', { name: /^Weekend/ })).toHaveTextContent(
    /0 items.*\$0\.00/,
  );
});

it('2: adding a listed product raises its quantity', async () => {
  await renderApp(createMilkList(1));
  await pressButton(/^Weekly/);

  await pressButton('Add item');
  await fillField('Search or type an item', 'milk');
  await fillField('Quantity', '2');
  await pressButton('Add Milk');
  await pressButton('Done');

  expect(screen.getByRole('button', { name: /^Milk/ })).toHaveTextContent(
    /3 pcs/,
  );
});

it('3: the summary shows the estimate and the unpriced count', async () => {
  await renderApp({
    lists: [buildList()],
    products: [
      buildProduct({ targetPrice: 1.5 }),
      buildProduct({ name: 'Basil' }),
    ],
    listItems: [
      buildListItem({ quantity: 3 }),
      buildListItem({ productId: 'basil' }),
    ],
  });

  await pressButton(/^Weekly/);

  expect(screen.getByText('$4.50')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '1 unpriced' })).toBeOnTheScreen();
});

it('4: a check-off moves the item to My Items', async () => {
  await renderApp(createMilkList(3));
  await pressButton(/^Weekly/);

  await pressCheckbox('Milk');
  await leaveListForInventory();

  expect(
    screen.getByRole('button', { name: 'Edit Milk: 3 pcs' }),
  ).toBeOnTheScreen();
});

it('5: an uncheck takes the item out of My Items', async () => {
  await renderApp(createMilkList(3));
  await pressButton(/^Weekly/);
  await pressCheckbox('Milk');

  await pressCheckbox('Milk');
  await leaveListForInventory();

  expect(
    screen.getByRole('button', { name: 'Edit Milk: 0 pcs' }),
  ).toBeOnTheScreen();
});

it('6: with auto-transfer off, a check-off leaves My Items unchanged', async () => {
  await renderApp(createMilkList(3));
  await pressButton('Settings');
  await pressSwitch(/Auto-transfer/);
  await pressButton('Back');
  await pressButton(/^Weekly/);

  await pressCheckbox('Milk');
  await leaveListForInventory();

  expect(screen.getByText('Nothing tracked yet')).toBeOnTheScreen();
});
