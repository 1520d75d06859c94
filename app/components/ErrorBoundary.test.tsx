import { screen } from '@testing-library/react-native';

import { buildList } from '@test/factories';
import { createFakeCamera } from '@test/fakes/createFakeCamera';
import { renderApp } from '@test/renderApp';
import { pressButton, pressTab } from '@test/userActions';

function ThrowingView() {
  throw new Error('render failed');
}

async function renderCrashedApp() {
  jest.spyOn(console, 'error').mockImplementation();
  await renderApp(
    { lists: [buildList()] },
    { camera: { ...createFakeCamera(), CameraView: ThrowingView } },
  );
  await pressTab('Scan');
}

it('replaces a screen that throws with an explanation', async () => {
  await renderCrashedApp();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('returns to the lists with their data on retry', async () => {
  await renderCrashedApp();

  await pressButton('Try again');

  expect(screen.getByText('Weekly')).toBeOnTheScreen();
});
