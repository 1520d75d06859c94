import { screen } from '@testing-library/react-native';
import intersection from 'lodash-es/intersection';
import times from 'lodash-es/times';

import { buildList, buildListItem, buildProduct } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { pressButton, pressCheckbox } from '@test/userActions';

// Neither component is memoized, so each renders whenever its parent does:
// CheckButton with its row, ListToolbar with the screen.
const checkButtonSpy: jest.SpyInstance = jest.spyOn(
  jest.requireActual('../components/CheckButton'),
  'CheckButton',
);
const toolbarSpy = jest.spyOn(
  jest.requireActual('../components/ListToolbar'),
  'ListToolbar',
);

const getRenderedNames = () =>
  checkButtonSpy.mock.calls.map(([props]) => props.label);

beforeEach(() => checkButtonSpy.mockClear());

it.each([5, 1000])(
  're-renders only the checked row and the summary in a list of %i rows',
  async rowCount => {
    const products = times(rowCount, index =>
      buildProduct({ name: `Item ${1000 + index}` }),
    );
    await renderApp({
      lists: [buildList()],
      products,
      listItems: products.map(({ id }) => buildListItem({ productId: id })),
    });
    await pressButton(/^Weekly/);
    const mountedNames = getRenderedNames();
    checkButtonSpy.mockClear();
    toolbarSpy.mockClear();

    await pressCheckbox('Item 1002');

    // A row that scrolls into the freed space mounts, which is not a re-render.
    expect(intersection(getRenderedNames(), mountedNames)).toEqual([
      'Item 1002',
    ]);
    expect(toolbarSpy).not.toHaveBeenCalled();
    expect(screen.getByText(/1 without price/)).toBeOnTheScreen();
  },
);
