import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildInventoryItem,
  buildList,
  buildListItem,
  buildProduct,
  buildPurchase,
  type UserDataFixture,
} from '@test/factories';
import { renderApp } from '@test/renderApp';
import {
  advanceTime,
  fillField,
  getAnnouncements,
  pressButton,
  pressOption,
} from '@test/userActions';

const SEARCH_LABEL = 'Search or type an item';

async function openAddItem(fixture?: UserDataFixture) {
  const { loadUserData } = await renderApp({
    lists: [buildList()],
    ...fixture,
  });
  await pressButton(/^Weekly/);
  await pressButton('Add item');

  async function loadItemTexts() {
    const { listItems, products } = await loadUserData();
    return listItems.weekly?.map(
      ({ quantity, unit, productId }) =>
        `${quantity} ${unit} ${products[productId]?.name}`,
    );
  }
  return { loadUserData, loadItemTexts };
}

const getSearchField = () => screen.getByLabelText(SEARCH_LABEL);

async function submitText(text: string) {
  await fillField(SEARCH_LABEL, text);
  fireEvent(getSearchField(), 'submitEditing');
  await advanceTime();
}

describe('Return', () => {
  it.each([
    [['milk'], ['1 pcs Milk']],
    [['mil'], ['1 pcs mil']],
    [['   '], []],
    [['2 kg potatoes'], ['2 kg Potatoes']],
    [['500g flour', 'Flour 1 kg'], ['1.5 kg Flour']],
    [['Zesty mix', 'zesty  MIX'], ['2 pcs Zesty mix']],
  ])('adds %j as %j', async (texts, expected) => {
    const { loadItemTexts } = await openAddItem();

    for (const text of texts) await submitText(text);

    expect(await loadItemTexts()).toEqual(expected);
  });

  it('prefers the exact name of a saved product to a parsed amount', async () => {
    const { loadItemTexts } = await openAddItem({
      products: [buildProduct({ name: '5 Alive' })],
    });

    await submitText('5 alive');

    expect(await loadItemTexts()).toEqual(['1 pcs 5 Alive']);
  });

  it('clears the field for the next item', async () => {
    await openAddItem();

    await submitText('milk');

    expect(getSearchField()).toHaveDisplayValue('');
  });

  it('announces the added product by name', async () => {
    await openAddItem();

    await submitText('bread');

    expect(getAnnouncements().at(-1)).toBe('Bread added to Weekly');
  });

  it.each([
    ['Use at most 80 characters.', 'x'.repeat(81)],
    ['Enter a number below 1,000,000.', '2000000 g rice'],
  ])('keeps invalid text and shows "%s"', async (message, text) => {
    await openAddItem();

    await submitText(text);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getSearchField()).toHaveDisplayValue(text);
  });

  it('keeps the text when a limit refuses the item', async () => {
    await openAddItem({
      products: [buildProduct()],
      listItems: [buildListItem({ quantity: 999_999 })],
    });

    await submitText('milk');

    expect(
      screen.getByText('A quantity must stay below 1,000,000.'),
    ).toBeOnTheScreen();
    await pressButton('OK');
    expect(getSearchField()).toHaveDisplayValue('milk');
  });
});

describe('the amount', () => {
  it('is visible before adding', async () => {
    await openAddItem();

    await fillField(SEARCH_LABEL, '1 1/2 kg rice');

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('1.5');
    expect(screen.getByRole('radio', { name: 'kg' })).toBeChecked();
  });

  it('blocks adding while it is invalid', async () => {
    const { loadItemTexts } = await openAddItem();
    await fillField(SEARCH_LABEL, 'milk');

    await fillField('Quantity', '0');
    await pressButton('Add Milk');

    expect(screen.getByText('Enter more than 0.')).toBeOnTheScreen();
    expect(await loadItemTexts()).toEqual([]);
  });

  it('can be changed after adding', async () => {
    const { loadItemTexts } = await openAddItem();
    await pressButton('Add Milk');

    await pressButton('Increase Quantity');
    await pressOption('gal');

    expect(await loadItemTexts()).toEqual(['2 gal Milk']);
  });

  it('sets the default unit on the first use of a product', async () => {
    const { loadUserData } = await openAddItem();
    await pressButton('Add Milk');

    await pressOption('L');

    expect(Object.values((await loadUserData()).products)).toMatchObject([
      { name: 'Milk', defaultUnit: 'l' },
    ]);
  });
});

describe('a suggestion', () => {
  it('raises the quantity on each tap', async () => {
    const { loadItemTexts } = await openAddItem();

    await pressButton('Add Eggs');
    await pressButton('Add Eggs');

    expect(await loadItemTexts()).toEqual(['2 pcs Eggs']);
  });

  it('ignores the second press of a double tap on a search result', async () => {
    const { loadItemTexts } = await openAddItem();
    await fillField(SEARCH_LABEL, 'hon');

    fireEvent.press(screen.getByRole('button', { name: 'Add Honey' }));
    await pressButton('Add Milk');

    expect(await loadItemTexts()).toEqual(['1 pcs Honey']);
  });

  it.each(['0', '5'])(
    'ignores the quantity %s of an abandoned search',
    async quantity => {
      const { loadItemTexts } = await openAddItem();
      await fillField(SEARCH_LABEL, ' rice');
      await fillField('Quantity', quantity);
      await fillField(SEARCH_LABEL, ' ');

      await pressButton('Add Milk');

      expect(await loadItemTexts()).toEqual(['1 pcs Milk']);
    },
  );

  it('offers a product to buy again', async () => {
    const { loadItemTexts } = await openAddItem({
      products: [buildProduct({ name: 'Tahini' })],
      purchases: [buildPurchase({ productId: 'tahini', date: '2027-03-01' })],
    });

    await pressButton('Add Tahini');

    expect(await loadItemTexts()).toEqual(['1 pcs Tahini']);
  });
});

describe('Add all', () => {
  const LOW_STOCK = {
    products: [buildProduct({ lowStockThreshold: 3 })],
    inventory: [buildInventoryItem()],
  };

  it('adds the low items', async () => {
    const { loadItemTexts } = await openAddItem(LOW_STOCK);

    await pressButton('Add all');

    expect(await loadItemTexts()).toEqual(['3 pcs Milk']);
  });

  it('is hidden once every low item is on the list', async () => {
    await openAddItem(LOW_STOCK);

    await pressButton('Add all');

    expect(screen.queryByRole('button', { name: 'Add all' })).toBeNull();
  });

  it('is reversed by Undo', async () => {
    const { loadItemTexts } = await openAddItem(LOW_STOCK);
    await pressButton('Add all');

    await pressButton('Undo');

    expect(await loadItemTexts()).toEqual([]);
  });
});

it('adds a quick pick in the amount that was last bought', async () => {
  const { loadItemTexts } = await openAddItem({
    products: [buildProduct({ useCount: 1 })],
    purchases: [buildPurchase({ quantity: 6 })],
  });

  await pressButton('Add Milk');

  expect(await loadItemTexts()).toEqual(['6 pcs Milk']);
});
