import { StyleSheet } from 'react-native';
import { screen } from '@testing-library/react-native';
import sortBy from 'lodash-es/sortBy';

import {
  buildList,
  buildListItem,
  buildProduct,
  buildStore,
  type UserDataFixture,
} from '@test/factories';
import { renderApp } from '@test/renderApp';
import {
  fillField,
  pressButton,
  pressCheckbox,
  pressOption,
} from '@test/userActions';

async function openList(fixture?: UserDataFixture) {
  const app = await renderApp({
    lists: [buildList(), buildList({ name: 'Party', sortIndex: 1 })],
    products: [
      buildProduct({ category: 'dairy', targetPrice: 1.5 }),
      buildProduct({ name: 'Basil', category: 'produce' }),
    ],
    listItems: [buildListItem(), buildListItem({ productId: 'basil' })],
    ...fixture,
  });
  await pressButton(/^Weekly/);
  return app;
}

/** FlashList reuses its cells, so their order in the tree is not their order on screen. */
function getCellOffset(element: typeof screen.root | null): number {
  if (!element) return 0;
  return (
    StyleSheet.flatten(element.props.style)?.top ??
    getCellOffset(element.parent)
  );
}

function getRowNames(state?: { checked: boolean }): string[] {
  const checkboxes = sortBy(
    screen.queryAllByRole('checkbox', state),
    getCellOffset,
  );
  return checkboxes.map(checkbox => checkbox.props.accessibilityLabel);
}

it('says how to fill an empty list', async () => {
  await openList({ listItems: [] });

  expect(screen.getByText('Nothing on this list')).toBeOnTheScreen();
});

it('groups unchecked items by category in aisle order', async () => {
  await openList();

  expect(getRowNames()).toEqual(['Basil', 'Milk']);
  expect(screen.getByText('Fruit & vegetables')).toBeOnTheScreen();
});

it('moves only the unchecked items to another list', async () => {
  await openList();
  await pressCheckbox('Milk');
  await pressButton('Options for Weekly');

  await pressButton(/Move unchecked items/);
  await pressOption('Party');

  expect(screen.getByText('1 item moved to Party')).toBeOnTheScreen();
  expect(getRowNames()).toEqual(['Milk']);
});

describe('the store of the trip', () => {
  it('is created inline', async () => {
    await openList();

    await pressButton(/Choose store/);
    await fillField('Name', 'Corner Shop');
    await pressButton('Save');

    expect(
      screen.getByRole('button', { name: /Corner Shop/ }),
    ).toBeOnTheScreen();
  });

  it('sets the order of the categories', async () => {
    await openList({
      stores: [buildStore({ categoryOrder: ['dairy', 'produce'] })],
    });

    await pressButton(/Choose store/);
    await pressOption(/Greenway/);

    expect(getRowNames()).toEqual(['Milk', 'Basil']);
  });
});

describe('the cart', () => {
  beforeEach(async () => {
    await openList();
    await pressCheckbox('Basil');
  });

  it('follows the unchecked items', () => {
    expect(getRowNames()).toEqual(['Milk', 'Basil']);
  });

  it('hides its items when collapsed', async () => {
    await pressButton(/In cart/);

    expect(getRowNames()).toEqual(['Milk']);
  });

  it('counts the transferred items once everything is checked', async () => {
    await pressCheckbox('Milk');

    expect(screen.getByText('2 items are now in My Items')).toBeOnTheScreen();
  });
});

describe('the summary', () => {
  it('shows the actual total and counts checked items without a price', async () => {
    await openList({
      listItems: [
        buildListItem({ checked: true, quantity: 2, actualUnitPrice: 1.2 }),
        buildListItem({ productId: 'basil', checked: true }),
      ],
    });

    expect(screen.getByRole('group', { name: /In cart/ })).toHaveTextContent(
      /1 without price\$2\.40/,
    );
  });

  it('lists only the unpriced items behind their count', async () => {
    await openList();

    await pressButton('1 unpriced');

    expect(screen.getByText('Basil')).toBeOnTheScreen();
    expect(screen.queryByText('Milk')).toBeNull();
  });

  it('includes an unpriced item once it has a target price', async () => {
    await openList();
    await pressButton('1 unpriced');
    await pressButton(/^Basil/);

    await fillField('Target price', '2,25');
    await pressButton('Save');

    expect(screen.getByText('$3.75')).toBeOnTheScreen();
  });
});

describe('Finish trip', () => {
  beforeEach(async () => {
    await openList();
    await pressCheckbox('Milk');
    await pressButton('Finish trip');
  });

  it('clears the checked items', async () => {
    await pressButton(/Clear checked items/);

    expect(getRowNames()).toEqual(['Basil']);
  });

  it('keeps the items unchecked for next time', async () => {
    await pressButton(/Keep them for next time/);

    expect(getRowNames({ checked: false })).toEqual(['Basil', 'Milk']);
  });

  it('restores the cart on Undo', async () => {
    await pressButton(/Clear checked items/);

    await pressButton('Undo');

    expect(getRowNames({ checked: true })).toEqual(['Milk']);
  });
});

describe('keep-awake', () => {
  it.each([
    [false, []],
    [true, ['Milk']],
    [false, ['Milk', 'Basil']],
  ])('is %s with the checked items %j', async (expected, checkedNames) => {
    const { keepAwake } = await openList();

    for (const name of checkedNames) await pressCheckbox(name);

    expect(keepAwake.isActive()).toBe(expected);
  });

  it('ends when the list closes', async () => {
    const { keepAwake } = await openList();
    await pressCheckbox('Milk');

    await pressButton('Back');

    expect(keepAwake.isActive()).toBe(false);
  });

  it('stays inactive when its setting is off', async () => {
    const { keepAwake } = await openList({
      settings: { keepScreenAwake: false },
    });

    await pressCheckbox('Milk');

    expect(keepAwake.isActive()).toBe(false);
  });
});
