import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildInventoryItem,
  buildList,
  buildListItem,
  buildPriceRecord,
  buildProduct,
  type UserDataFixture,
} from '@test/factories';
import { renderApp } from '@test/renderApp';
import {
  advanceTime,
  getAnnouncements,
  pressButton,
  pressCheckbox,
} from '@test/userActions';

async function openList(fixture?: UserDataFixture) {
  const app = await renderApp({
    lists: [buildList()],
    products: [buildProduct({ targetPrice: 1.5 })],
    listItems: [buildListItem({ quantity: 2, note: 'Organic' })],
    ...fixture,
  });
  await pressButton(/^Weekly/);
  return app;
}

const getCheckbox = () => screen.getByRole('checkbox', { name: 'Milk' });
const getRow = () => screen.getByRole('button', { name: /^Milk/ });

it('shows the amount, the target price, the last price and the note', async () => {
  await openList({ priceRecords: [buildPriceRecord({ unitPrice: 1.4 })] });

  expect(getRow()).toHaveTextContent(
    /2 pcs.*Target \$1\.50.+Last \$1\.40.+“Organic”/,
  );
});

it('marks a last price above the target with an arrow', async () => {
  await openList({ priceRecords: [buildPriceRecord({ unitPrice: 1.6 })] });

  expect(getRow()).toHaveTextContent(/Last \$1\.60.*↑/);
});

it('deletes the item through its accessibility action', async () => {
  await openList();

  fireEvent(getRow(), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await advanceTime();

  expect(screen.getByText('Nothing on this list')).toBeOnTheScreen();
});

describe('a check-off', () => {
  it('takes one tap', async () => {
    await openList();

    await pressCheckbox('Milk');

    expect(getCheckbox()).toBeChecked();
  });

  it('triggers a light haptic', async () => {
    const { haptics } = await openList();

    await pressCheckbox('Milk');

    expect(haptics.events).toEqual(['lightImpact']);
  });

  it('is announced, and so is its Undo', async () => {
    await openList();

    await pressCheckbox('Milk');
    await pressButton('Undo');

    expect(getAnnouncements().slice(-2)).toEqual([
      'In the cart: Milk',
      'Undone',
    ]);
  });

  it('leaves no stock or purchase after Undo', async () => {
    const { loadUserData } = await openList();
    const initialUserData = await loadUserData();
    await pressCheckbox('Milk');

    await pressButton('Undo');

    expect(await loadUserData()).toEqual(initialUserData);
  });

  it('acts once after a double tap', async () => {
    const { loadUserData } = await openList();

    fireEvent.press(getCheckbox());
    await pressCheckbox('Milk');

    expect((await loadUserData()).inventory.milk?.quantity).toBe(2);
  });

  it('is refused with a message if the stock would reach the limit', async () => {
    await openList({ inventory: [buildInventoryItem({ quantity: 999_999 })] });

    await pressCheckbox('Milk');

    expect(
      screen.getByText('A quantity must stay below 1,000,000.'),
    ).toBeOnTheScreen();
    await pressButton('OK');
    expect(getCheckbox()).not.toBeChecked();
  });
});

describe('an uncheck on the same day', () => {
  it('acts once after a double tap', async () => {
    await openList();
    await pressCheckbox('Milk');

    fireEvent.press(getCheckbox());
    await pressCheckbox('Milk');

    expect(getCheckbox()).not.toBeChecked();
  });
});

describe('an uncheck on a later day', () => {
  async function uncheckOnNextDay() {
    const app = await openList();
    await pressCheckbox('Milk');
    jest.setSystemTime(new Date('2027-03-16T00:05:00'));
    await pressCheckbox('Milk');
    return app;
  }

  it.each([
    { choice: /Buy it again/, stock: 2, purchaseCount: 1 },
    { choice: /Undo the purchase/, stock: 0, purchaseCount: 0 },
  ])(
    'leaves stock $stock and purchase count $purchaseCount after $choice',
    async ({ choice, stock, purchaseCount }) => {
      const { loadUserData } = await uncheckOnNextDay();

      await pressButton(choice);

      const { inventory, purchases } = await loadUserData();
      expect(getCheckbox()).not.toBeChecked();
      expect(inventory.milk?.quantity).toBe(stock);
      expect(Object.values(purchases).flat()).toHaveLength(purchaseCount);
    },
  );

  it.each([/Buy it again/, /Undo the purchase/])(
    'is announced after %s',
    async choice => {
      await uncheckOnNextDay();

      await pressButton(choice);

      expect(getAnnouncements().at(-1)).toBe('Back on the list: Milk');
    },
  );

  it('leaves the item checked if the question is dismissed', async () => {
    await uncheckOnNextDay();

    await pressButton('Close');

    expect(getCheckbox()).toBeChecked();
  });
});
