import { fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash-es/times';

import { doubleTapButton } from '@test/doubleTap';
import {
  buildInventoryItem,
  buildList,
  buildListItem,
  buildProduct,
  buildPurchase,
} from '@test/factories';
import { renderApp } from '@test/renderApp';
import { fillField, pressButton, pressOption } from '@test/userActions';

const WEEKLY_LIST = {
  lists: [buildList()],
  products: [
    buildProduct({ targetPrice: 1.5 }),
    buildProduct({ name: 'Rice' }),
  ],
  listItems: [
    buildListItem({ quantity: 3 }),
    buildListItem({ productId: 'rice', checked: true }),
  ],
};

const getButton = (name: string | RegExp) =>
  screen.getByRole('button', { name });

describe('a list card', () => {
  it('shows the item count, the checked count and the estimate', async () => {
    await renderApp(WEEKLY_LIST);

    expect(getButton(/^Weekly/)).toHaveTextContent(
      /2 items.+1 checked.*\$4\.50/,
    );
  });

  it('shows the new name after a rename', async () => {
    await renderApp(WEEKLY_LIST);
    await pressButton('Options for Weekly');
    await pressButton(/Rename/);

    await fillField('Name', 'Party');
    await pressButton('Save');

    expect(getButton(/^Party/)).toHaveTextContent(/2 items/);
  });

  it('duplicates its list with every item unchecked', async () => {
    await renderApp(WEEKLY_LIST);
    await pressButton('Options for Weekly');

    await pressButton(/Duplicate/);

    expect(getButton(/^Weekly \(copy\)/)).toHaveTextContent(
      /2 items.+0 checked/,
    );
  });
});

it('stores the order set in Reorder lists', async () => {
  const { loadUserData } = await renderApp({
    lists: [buildList(), buildList({ name: 'Party', sortIndex: 1 })],
  });
  await pressButton('Reorder lists');

  await pressButton('Move Party up');

  expect((await loadUserData()).lists).toMatchObject({
    party: { sortIndex: 0 },
    weekly: { sortIndex: 1 },
  });
});

describe('creating a list', () => {
  it('stores the chosen picture', async () => {
    const { loadUserData } = await renderApp();
    await pressButton('Create list');

    await fillField('Name', 'Party');
    await pressOption('Gift');
    await pressButton('Create list');

    expect(Object.values((await loadUserData()).lists)).toMatchObject([
      { name: 'Party', imageId: 'gift' },
    ]);
  });

  it.each([
    ['Enter a name.', '   '],
    ['Use at most 60 characters.', 'x'.repeat(61)],
  ])('keeps an invalid name and shows "%s"', async (message, name) => {
    await renderApp();
    await pressButton('Create list');

    await fillField('Name', name);
    await pressButton('Create list');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveProp('value', name);
  });

  it('creates one list after a double tap', async () => {
    await renderApp();
    await pressButton('Create list');
    await fillField('Name', 'Party');

    await doubleTapButton('Create list');

    expect(screen.getAllByRole('button', { name: /^Party/ })).toHaveLength(1);
  });

  it('names the limit of 200 lists and keeps the typed name', async () => {
    await renderApp({
      lists: times(200, index => buildList({ name: `List ${index}` })),
    });
    await pressButton(/New list/);

    await fillField('Name', 'Party');
    await pressButton('Create list');

    expect(
      screen.getByText('Pennyshelf holds up to 200 lists.'),
    ).toBeOnTheScreen();
    await pressButton('OK');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Party');
  });
});

describe('deleting a list', () => {
  beforeEach(async () => {
    await renderApp(WEEKLY_LIST);
    await pressButton(/^Weekly/);
    await pressButton('Options for Weekly');
    await pressButton(/Delete list/);
  });

  it('keeps the list if the confirmation is cancelled', async () => {
    await pressButton('Cancel');

    expect(screen.getByRole('checkbox', { name: 'Milk' })).toBeOnTheScreen();
  });

  it('returns to Lists home', async () => {
    await pressButton('Delete');

    expect(screen.getByText('No lists yet')).toBeOnTheScreen();
  });

  it('restores the list and its items on Undo', async () => {
    await pressButton('Delete');

    await pressButton('Undo');

    expect(getButton(/^Weekly/)).toHaveTextContent(/2 items/);
  });
});

describe('the overview', () => {
  it('is hidden without purchases and stock', async () => {
    await renderApp(WEEKLY_LIST);

    expect(
      screen.queryByText(/Spent this month|Running low|Buy again/),
    ).toBeNull();
  });

  it('totals only the purchases of this month', async () => {
    await renderApp({
      ...WEEKLY_LIST,
      purchases: [
        buildPurchase({ totalPrice: 7.25 }),
        buildPurchase({ totalPrice: 3, date: '2027-02-28' }),
      ],
    });

    expect(getButton(/Spent this month/)).toHaveTextContent(/\$7\.25/);
  });

  it('opens My Items from the low stock tile', async () => {
    await renderApp({
      ...WEEKLY_LIST,
      inventory: [buildInventoryItem({ quantity: 0 })],
    });

    await pressButton(/Running low/);

    expect(getButton('Edit Milk: 0 pcs')).toBeOnTheScreen();
  });
});

describe('Buy again', () => {
  beforeEach(async () => {
    await renderApp({
      ...WEEKLY_LIST,
      listItems: [],
      purchases: ['milk', 'rice', 'rice'].map(productId =>
        buildPurchase({ productId, date: '2027-03-01' }),
      ),
    });
  });

  it('shows the most bought product first', () => {
    expect(
      screen.getAllByRole('button', { name: /^Add / })[0],
    ).toHaveAccessibleName('Add Rice');
  });

  it('moves a product to the list in one tap', async () => {
    await pressButton('Add Rice');

    expect(screen.getByText('Rice added to Weekly')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add Rice' })).toBeNull();
  });

  it('ignores the second press of a double tap on the tile that moved up', async () => {
    fireEvent.press(getButton('Add Rice'));
    await pressButton('Add Milk');

    expect(getButton(/^Weekly/)).toHaveTextContent(/1 item/);
  });

  it('adds two products in two separate taps', async () => {
    await pressButton('Add Rice');
    await pressButton('Add Milk');

    expect(getButton(/^Weekly/)).toHaveTextContent(/2 items/);
  });
});
