import { fireEvent, screen } from '@testing-library/react-native';

import { doubleTapButton } from '@test/doubleTap';
import { buildInventoryItem, buildList, buildProduct } from '@test/factories';
import { renderApp } from '@test/renderApp';
import {
  advanceTime,
  fillField,
  pressButton,
  pressOption,
  pressTab,
} from '@test/userActions';

const HOUSEHOLD = {
  lists: [buildList()],
  products: [
    buildProduct(),
    buildProduct({ name: 'Crème', id: 'cream' }),
    buildProduct({ name: 'Rice', lowStockThreshold: 3 }),
  ],
  inventory: [
    buildInventoryItem({ location: 'fridge' }),
    buildInventoryItem({ productId: 'cream', location: 'fridge' }),
    buildInventoryItem({ productId: 'rice' }),
  ],
};

async function openInventory(fixture) {
  const app = await renderApp({ ...HOUSEHOLD, ...fixture });
  await pressTab('My Items');
  return app;
}

function getRowNames() {
  return screen
    .queryAllByText(/^(Milk|Crème|Rice)$/)
    .map(text => text.props.children);
}

it('filters by location', async () => {
  await openInventory();

  await pressOption('Pantry');

  expect(getRowNames()).toEqual(['Rice']);
});

it('explains an empty location', async () => {
  await openInventory();

  await pressOption('Freezer');

  expect(screen.getByText('Nothing kept here')).toBeOnTheScreen();
});

it('searches without regard to accents', async () => {
  await openInventory();

  await pressButton('Search My Items');
  await fillField('Search My Items', 'creme');

  expect(getRowNames()).toEqual(['Crème']);
});

it.each([
  ['pcs', '2 pcs'],
  ['kg', '1.5 kg'],
  ['ml', '101 ml'],
])('steps 1 %s up to %s', async (unit, expectedAmount) => {
  await openInventory({
    products: [buildProduct({ defaultUnit: unit })],
    inventory: [buildInventoryItem({ unit })],
  });

  await pressButton('Increase Milk');

  expect(screen.getByText(expectedAmount)).toBeOnTheScreen();
});

it('regroups a row only after its stepper is idle', async () => {
  await openInventory({ inventory: [buildInventoryItem()] });

  await pressButton('Decrease Milk');
  expect(screen.queryByText('Running low')).toBeNull();

  await advanceTime(1500);
  expect(screen.getByText('Running low')).toBeOnTheScreen();
});

it.each([
  ['2027-03-14', 'Past its date'],
  ['2027-03-15', 'Use by today'],
  ['2027-03-16', 'Use by tomorrow'],
  ['2027-03-18', 'Use within 3 days'],
  ['2027-03-19', ''],
])('flags the use-by date %s with "%s"', async (expiryDate, expectedBadge) => {
  await openInventory({ inventory: [buildInventoryItem({ expiryDate })] });

  expect(screen.getByRole('button', { name: /^Milk/ })).toHaveTextContent(
    `Milk${expectedBadge}`,
  );
});

it('adds the low items to the list once after a double tap', async () => {
  const { loadUserData } = await openInventory();

  await doubleTapButton('Add all to list');

  expect((await loadUserData()).listItems.weekly).toMatchObject([
    { productId: 'rice', quantity: 3 },
  ]);
});

it('opens the scanner', async () => {
  const { camera } = await openInventory();

  await pressButton('Scan a barcode');

  expect(camera.isActive()).toBe(true);
});

describe('adding directly', () => {
  it('creates a typed product with its amount', async () => {
    const { loadUserData } = await openInventory({ inventory: [] });

    await pressButton('Add to My Items');
    await fillField('Search or type an item', '2 kg Zorbix');
    await pressButton(/as a new product/);
    await pressButton('Add to My Items');

    expect(Object.values((await loadUserData()).inventory)).toMatchObject([
      { quantity: 2, unit: 'kg', location: 'pantry' },
    ]);
  });

  it('raises existing stock once after a double tap', async () => {
    const { loadUserData } = await openInventory();

    await pressButton('Add to My Items');
    await fillField('Search or type an item', '2 milk');
    await pressButton('Add Milk');
    await doubleTapButton('Add to My Items');

    expect((await loadUserData()).inventory.milk.quantity).toBe(3);
  });
});

describe('locations', () => {
  const GARAGE = {
    inventory: [buildInventoryItem({ location: 'Garage' })],
    settings: { customLocations: ['Garage'] },
  };

  it.each(['fridge', ' GARAGE '])(
    'refuses the duplicate name "%s"',
    async name => {
      await openInventory(GARAGE);

      await pressButton('Locations');
      await pressButton('New location');
      await fillField('Name', name);
      await pressButton('Save');

      expect(screen.getByRole('alert')).toHaveTextContent(
        'You already have a location with this name.',
      );
    },
  );

  it('still shows the items after the filtered location is renamed', async () => {
    await openInventory(GARAGE);
    await pressOption('Garage');

    await pressButton('Locations');
    await pressButton('Rename Garage');
    await fillField('Name', 'Cellar');
    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Cellar' })).toBeOnTheScreen();
    expect(getRowNames()).toEqual(['Milk']);
  });

  it('moves the items of a removed location to the pantry', async () => {
    const { loadUserData } = await openInventory(GARAGE);

    await pressButton('Locations');
    await pressButton('Remove Garage');

    expect((await loadUserData()).inventory.milk.location).toBe('pantry');
  });

  it('keeps the location that moves under the second tap of a double tap', async () => {
    const { loadUserData } = await openInventory({
      settings: { customLocations: ['Cellar', 'Garage'] },
    });
    await pressButton('Locations');

    fireEvent.press(screen.getByLabelText('Remove Cellar'));
    await pressButton('Remove Garage');

    expect((await loadUserData()).settings.customLocations).toEqual(['Garage']);
  });
});
