import { screen } from '@testing-library/react-native';

import {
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
  pressOption,
} from '@test/userActions';

async function openList(fixture?: UserDataFixture) {
  const app = await renderApp({
    lists: [buildList()],
    products: [buildProduct()],
    listItems: [buildListItem({ quantity: 2 })],
    ...fixture,
  });
  await pressButton(/^Weekly/);
  return app;
}

describe('an unchecked item', () => {
  async function openSheet(fixture?: UserDataFixture) {
    const app = await openList(fixture);
    await pressButton(/^Milk/);
    return app;
  }

  it('shows its saved quantity, unit and note in the list', async () => {
    await openSheet();

    await fillField('Quantity', ' 1,5 ');
    await pressOption('L');
    await fillField('Note', 'Low fat');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Milk/ })).toHaveTextContent(
      /1\.5 L.*“Low fat”/,
    );
  });

  it.each([
    ['Quantity', 'Enter more than 0.', '0'],
    ['Quantity', 'Enter a number.', 'abc'],
    ['Quantity', 'Did you mean 1250 or 1.250? Enter one of them.', '1,250'],
    ['Quantity', 'Enter a number below 1,000,000.', '1000000'],
    ['Target price', 'Use at most 2 decimals.', '1.299'],
    ['Note', 'Use at most 500 characters.', 'x'.repeat(501)],
  ])('keeps an invalid %s and shows "%s"', async (label, message, text) => {
    await openSheet();

    await fillField(label, text);
    await pressButton('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });

  it('keeps the typed note if discarding is declined', async () => {
    await openSheet();
    await fillField('Note', 'Low fat');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Low fat');
  });

  it('is restored by Undo after Delete', async () => {
    await openSheet();
    await pressButton('Delete');

    await pressButton('Undo');

    expect(screen.getByRole('checkbox', { name: 'Milk' })).toBeOnTheScreen();
  });

  it('moves to another list with its unsaved changes', async () => {
    const { loadUserData } = await openSheet({
      lists: [buildList(), buildList({ name: 'Party' })],
    });
    await fillField('Quantity', '4');

    await pressButton(/Move to another list/);
    await pressOption('Party');

    expect((await loadUserData()).listItems).toMatchObject({
      weekly: [],
      party: [{ productId: 'milk', quantity: 4 }],
    });
  });

  it('offers no move without another list', async () => {
    await openSheet();

    expect(screen.queryByText('Move to another list')).toBeNull();
  });
});

describe('a checked item', () => {
  async function openSheet(fixture?: UserDataFixture) {
    const app = await openList(fixture);
    await pressCheckbox('Milk');
    await pressButton(/^Milk/);
    return app;
  }

  it('applies a new quantity to the stock', async () => {
    const { loadUserData } = await openSheet();

    await fillField('Quantity', '5');
    await pressButton('Save');

    expect((await loadUserData()).inventory.milk?.quantity).toBe(5);
  });

  it('asks for the stock amount if its new unit does not convert', async () => {
    await openSheet();

    await pressOption('pack');
    await pressButton('Save');

    expect(
      screen.getByLabelText('How much is 2 packs in pcs?'),
    ).toBeOnTheScreen();
  });

  it('can be moved to My Items if it was not transferred', async () => {
    const { loadUserData } = await openSheet({
      settings: { autoTransfer: false },
    });

    await pressButton(/Move to My Items/);

    expect((await loadUserData()).inventory.milk?.quantity).toBe(2);
  });

  it('applies the price paid to its unsaved quantity', async () => {
    await openSheet();
    await fillField('Quantity', '3');

    await pressButton(/Price paid/);
    fillPrice('2');
    await pressButton('Save price');

    expect(screen.getByRole('button', { name: /^Milk/ })).toHaveTextContent(
      /3 pcs\$6\.00/,
    );
  });
});
