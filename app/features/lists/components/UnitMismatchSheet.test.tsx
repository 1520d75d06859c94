import { screen } from '@testing-library/react-native';

import {
  buildInventoryItem,
  buildList,
  buildListItem,
  buildProduct,
  type UserDataFixture,
} from '@test/factories';
import { renderApp } from '@test/renderApp';
import {
  fillField,
  fillPrice,
  pressButton,
  pressCheckbox,
  pressSwitch,
} from '@test/userActions';

const FIELD_LABEL = 'How much is 2 packs in pcs?';

async function checkTwoPacks(settings?: UserDataFixture['settings']) {
  const app = await renderApp({
    lists: [buildList()],
    products: [buildProduct()],
    listItems: [buildListItem({ quantity: 2, unit: 'pack' })],
    inventory: [buildInventoryItem({ quantity: 1 })],
    settings,
  });
  await pressButton(/^Weekly/);
  await pressCheckbox('Milk');
  return app;
}

async function submitAmount(text: string) {
  await fillField(FIELD_LABEL, text);
  await pressButton('Add to My Items');
}

it('adds the answer to the stock in the inventory unit', async () => {
  const { loadUserData } = await checkTwoPacks();

  await submitAmount('12');

  expect((await loadUserData()).inventory.milk).toMatchObject({
    quantity: 13,
    unit: 'pcs',
  });
});

it('remembers the size of one pack', async () => {
  const { loadUserData } = await checkTwoPacks();

  await submitAmount('12');

  expect((await loadUserData()).products.milk?.packageSize).toEqual({
    quantity: 6,
    unit: 'pcs',
  });
});

it('stores no package size if Remember is off', async () => {
  const { loadUserData } = await checkTwoPacks();
  await fillField(FIELD_LABEL, '12');

  await pressSwitch(/Remember 6.pcs/);
  await pressButton('Add to My Items');

  expect((await loadUserData()).products.milk).not.toHaveProperty(
    'packageSize',
  );
});

it('keeps an invalid answer and shows its message', async () => {
  await checkTwoPacks();

  await submitAmount('-1');

  expect(screen.getByText('The number can’t be negative.')).toBeOnTheScreen();
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('-1');
});

it('leaves the item checked and not transferred on Cancel', async () => {
  const { loadUserData } = await checkTwoPacks();

  await pressButton('Cancel');

  expect((await loadUserData()).listItems.weekly).toMatchObject([
    { checked: true, transferred: false },
  ]);
});

it('opens again through Move to My Items', async () => {
  await checkTwoPacks();
  await pressButton('Cancel');

  await pressButton(/^Milk/);
  await pressButton(/Move to My Items/);

  expect(screen.getByLabelText(FIELD_LABEL)).toBeOnTheScreen();
});

it('is reversed with the check-off and its price by one Undo', async () => {
  const { loadUserData } = await checkTwoPacks({ askPriceOnCheck: true });
  fillPrice('3');
  await pressButton('Save price');
  await submitAmount('12');

  await pressButton('Undo');

  const { inventory, listItems, priceRecords } = await loadUserData();
  expect(listItems.weekly).toMatchObject([{ checked: false }]);
  expect(inventory.milk?.quantity).toBe(1);
  expect(priceRecords).toEqual({});
});

it('does not open with auto-transfer off', async () => {
  await checkTwoPacks({ autoTransfer: false });

  expect(screen.queryByLabelText(FIELD_LABEL)).toBeNull();
});
