import { screen } from '@testing-library/react-native';

import { doubleTapButton } from '@test/doubleTap';
import { buildList, buildListItem, buildProduct } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { fillField, pressButton, pressSwitch } from '@test/userActions';

const FIELD_LABEL = 'One item per line';

async function pasteText(text: string, listName = 'Weekly') {
  await pressButton(`Options for ${listName}`);
  await pressButton(/Paste a list/);
  await fillField(FIELD_LABEL, text);
}

const getListCard = () => screen.getByRole('button', { name: /^Weekly/ });

describe('pasting', () => {
  const TEXT = '- 2 kg potatoes\n\n2. Milk x2\n[x] Bread';
  const EMPTY_LIST = { lists: [buildList()] };

  it('previews each line with its category and amount', async () => {
    await renderApp(EMPTY_LIST);

    await pasteText(TEXT);

    expect(screen.getByText('3 items')).toBeOnTheScreen();
    expect(screen.getByRole('group', { name: /Potatoes/ })).toHaveTextContent(
      /Fruit & vegetables2 kg/,
    );
  });

  it('is reversed by one Undo', async () => {
    await renderApp(EMPTY_LIST);
    await pasteText(TEXT);
    await pressButton('Add');

    await pressButton('Undo');

    expect(getListCard()).toHaveTextContent(/0 items/);
  });

  it('can omit the checked lines', async () => {
    await renderApp(EMPTY_LIST);
    await pasteText(TEXT);

    await pressSwitch('Include checked lines');
    await pressButton('Add');

    expect(getListCard()).toHaveTextContent(/2 items/);
  });

  it('adds the lines once after a double tap', async () => {
    const { loadUserData } = await renderApp(EMPTY_LIST);
    await pasteText('Milk');

    await doubleTapButton('Add');

    expect((await loadUserData()).listItems.weekly).toMatchObject([
      { quantity: 1 },
    ]);
  });

  it.each([
    ['Paste or type at least one item.', '\n\n'],
    ['Enter a number below 1,000,000.', 'Milk\n2000000 g rice'],
    ['Use at most 80 characters.', `Milk\n${'x'.repeat(81)}`],
    ['A list holds up to 2,000 items.', 'Milk\n'.repeat(2001)],
    ['Use at most 100,000 characters.', 'x'.repeat(100_001)],
  ])(
    'keeps invalid text, adds nothing and shows "%s"',
    async (message, text) => {
      const { loadUserData } = await renderApp(EMPTY_LIST);
      await pasteText(text);

      await pressButton('Add');

      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(screen.getByLabelText(FIELD_LABEL)).toHaveProp('value', text);
      expect((await loadUserData()).listItems.weekly).toEqual([]);
    },
  );

  it('confirms before discarding the text', async () => {
    await renderApp(EMPTY_LIST);
    await pasteText(TEXT);

    await pressButton('Cancel');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  const TWO_LISTS = {
    lists: [buildList(), buildList({ name: 'Party' })],
    products: [buildProduct(), buildProduct({ name: '7up' })],
    listItems: [
      buildListItem({ quantity: 1.5, unit: 'l', note: 'Low fat' }),
      buildListItem({ productId: '7up', quantity: 6, checked: true }),
    ],
  };

  it('produces text that pastes back as the same items', async () => {
    const { sharing, loadUserData } = await renderApp(TWO_LISTS);
    await pressButton('Options for Weekly');
    await pressButton(/Share as text/);

    await pasteText(sharing.sharedTexts.join(), 'Party');
    await pressButton('Add');

    expect((await loadUserData()).listItems.party).toMatchObject([
      { productId: 'milk', quantity: 1.5, unit: 'l', note: 'Low fat' },
      { productId: '7up', quantity: 6, unit: 'pcs' },
    ]);
  });

  it('explains a share sheet that fails to open', async () => {
    const { sharing } = await renderApp(TWO_LISTS);
    sharing.setOutcome('error');
    await pressButton('Options for Weekly');

    await pressButton(/Share as text/);

    expect(screen.getByText('Couldn’t share')).toBeOnTheScreen();
  });
});
