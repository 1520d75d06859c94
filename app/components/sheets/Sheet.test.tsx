import { BackHandler } from 'react-native';
import { act, screen } from '@testing-library/react-native';
import pull from 'lodash-es/pull';

import { renderApp } from '@test/renderApp';
import { advanceTime, fillField, pressButton } from '@test/userActions';

const backListeners = [];

jest
  .spyOn(BackHandler, 'addEventListener')
  .mockImplementation((_eventName, listener) => {
    backListeners.unshift(listener);
    return { remove: () => pull(backListeners, listener) };
  });

async function pressSystemBack() {
  act(() => void backListeners.some(listener => listener()));
  await advanceTime();
}

async function openListForm() {
  await renderApp();
  await pressButton('Create list');
}

it('hides the screen behind it from screen readers', async () => {
  await openListForm();

  expect(screen.queryByRole('button', { name: 'Settings' })).toBeNull();
});

it('closes on the system Back button', async () => {
  await openListForm();

  await pressSystemBack();

  expect(screen.queryByText('New list')).toBeNull();
});

it('asks before it discards typed text', async () => {
  await openListForm();
  await fillField('Name', 'Party');

  await pressSystemBack();

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('closes only the top sheet on Back', async () => {
  await openListForm();
  await fillField('Name', 'Party');
  await pressButton('Close');

  await pressSystemBack();

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Party');
});
