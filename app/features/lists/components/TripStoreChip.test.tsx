import {
  buildList,
  buildListItem,
  buildProduct,
  buildStore,
} from '@test/factories';
import { renderApp } from '@test/renderApp';
import { pressButton, pressCheckbox, pressOption } from '@test/userActions';

it.each([
  ['Move them', 'market'],
  ['Leave them', 'greenway'],
])(
  'after a store change, "%s" records the checked items at %s',
  async (answer, storeId) => {
    const { loadUserData } = await renderApp({
      lists: [buildList({ storeId: 'greenway' })],
      stores: [buildStore(), buildStore({ name: 'Market' })],
      products: [buildProduct()],
      listItems: [buildListItem()],
    });
    await pressButton(/^Weekly/);
    await pressCheckbox('Milk');

    await pressButton('Greenway');
    await pressOption('Market');
    await pressButton(answer);

    expect((await loadUserData()).purchases['2027-03']).toMatchObject([
      { storeId },
    ]);
  },
);
