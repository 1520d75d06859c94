import { screen } from '@testing-library/react-native';

import { doubleTapButton } from '@test/doubleTap';
import {
  buildList,
  buildListItem,
  buildPriceRecord,
  buildProduct,
  buildUserData,
} from '@test/factories';
import { renderApp } from '@test/renderApp';
import { advanceTime, pressButton, pressSwitch } from '@test/userActions';

const FIXTURE = {
  lists: [buildList()],
  products: [buildProduct()],
  listItems: [buildListItem()],
  priceRecords: [buildPriceRecord()],
};

async function openSettings() {
  const app = await renderApp(FIXTURE);
  await pressButton('Settings');
  return app;
}

it('shares one dated file after a double tap', async () => {
  const { sharing } = await openSettings();

  await doubleTapButton(/Back up/);

  expect(sharing.sharedFiles).toMatchObject([
    { fileName: 'pennyshelf-backup-2027-03-15.json' },
  ]);
});

it('shares a file that restores identical data on a fresh install', async () => {
  const { sharing } = await openSettings();
  await pressButton(/Back up/);
  screen.unmount();

  const { files, loadUserData } = await renderApp();
  files.setPickResult(sharing.sharedFiles[0].content);
  await pressButton('Settings');
  await pressButton(/Restore a backup/);
  await pressButton(/Choose a file/);
  await pressButton('Restore');

  expect(await loadUserData()).toEqual(buildUserData(FIXTURE));
});

it.each([
  ['shared', 'Last backup today'],
  ['cancelled', 'Save everything to one file'],
  ['error', 'That didn’t work'],
])('after the share outcome %s, shows "%s"', async (outcome, expectedText) => {
  const { sharing } = await openSettings();
  sharing.setOutcome(outcome);

  await pressButton(/Back up/);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('while writes fail', () => {
  async function failWrite() {
    const app = await openSettings();
    app.storage.setWriteError(new Error('Disk is full'));
    await pressSwitch(/Auto-transfer/);
    return app;
  }

  it('shows a banner until a retry succeeds', async () => {
    const { storage } = await failWrite();
    expect(screen.getByRole('alert')).toHaveTextContent(/aren’t saved yet/);

    storage.setWriteError(undefined);
    await advanceTime(3000);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('includes the unsaved changes in the backup', async () => {
    const { sharing } = await failWrite();

    await pressButton(/Back up/);

    expect(sharing.sharedFiles[0].content).toContain('"autoTransfer":false');
  });
});
