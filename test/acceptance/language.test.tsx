import '@test/removePluralRules';

import { screen } from '@testing-library/react-native';
import range from 'lodash-es/range';

import { buildList, buildListItem, buildProduct } from '@test/factories';
import { createFakeDeviceLocale } from '@test/fakes/createFakeDeviceLocale';
import { renderApp } from '@test/renderApp';
import { pressButton, pressOption } from '@test/userActions';

async function switchToPolish() {
  await pressButton('Settings');
  await pressButton(/Language/);
  await pressOption('Polski');
}

it('12: a language switch changes the labels at once', async () => {
  await renderApp();

  await switchToPolish();

  expect(screen.getByRole('heading', { name: 'Ustawienia' })).toBeOnTheScreen();
});

it.each([
  [1, /^1 pozycja /],
  [2, /^2 pozycje /],
  [5, /^5 pozycji /],
  [22, /^22 pozycje /],
])(
  '12: Polish uses the right plural for %d items',
  async (itemCount, expected) => {
    await renderApp({
      lists: [buildList()],
      products: [buildProduct()],
      listItems: range(itemCount).map(index =>
        buildListItem({ id: `item-${index}` }),
      ),
    });

    await switchToPolish();
    await pressButton('Wstecz');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

it.each([
  [['sv', 'de'], 'Listen'],
  [['sv'], 'Lists'],
])(
  'shows the first supported of the system languages %j',
  async (languageCodes, title) => {
    await renderApp(undefined, {
      deviceLocale: createFakeDeviceLocale({ languageCodes }),
    });

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  },
);
