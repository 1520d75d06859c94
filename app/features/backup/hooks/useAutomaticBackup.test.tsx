import { screen } from '@testing-library/react-native';

import { serializeBackup } from '@app/data/backup/backupFile';
import { changeAppState } from '@test/deviceEvents';
import { buildList, buildUserData, NOW } from '@test/factories';
import { createFakeFiles } from '@test/fakes/createFakeFiles';
import { renderApp } from '@test/renderApp';
import { fillField, pressButton, pressTab } from '@test/userActions';

const AUTOMATIC_FILE = 'automatic-backup.json';
const INHERITED_BACKUP = serializeBackup(
  buildUserData({ lists: [buildList()] }),
  NOW,
);

async function createStore() {
  await pressTab('Stores');
  await pressButton('New store');
  await fillField('Name', 'Market');
  await pressButton('Save');
}

describe('going to the background', () => {
  it('writes nothing without a change', async () => {
    const { files } = await renderApp({ lists: [buildList()] });

    await changeAppState('background');

    expect(files.replacedFileNames).toEqual([]);
  });

  it('writes one file for a change', async () => {
    const { files } = await renderApp();
    await createStore();

    await changeAppState('background');
    await changeAppState('background');

    expect(files.replacedFileNames).toEqual([AUTOMATIC_FILE]);
  });

  it('retries a failed write', async () => {
    const { files } = await renderApp();
    await createStore();
    files.setWriteError(new Error('Disk is full'));
    await changeAppState('background');

    files.setWriteError(undefined);
    await changeAppState('background');

    expect(files.documents[AUTOMATIC_FILE]).toContain('Market');
  });
});

describe('a backup from a previous install', () => {
  function launchWithBackup(writeError) {
    const files = createFakeFiles({ [AUTOMATIC_FILE]: INHERITED_BACKUP });
    files.setWriteError(writeError);
    return renderApp(undefined, { files });
  }

  it('is offered at the first launch', async () => {
    await launchWithBackup();

    await pressButton('Restore');

    expect(screen.getByText('Weekly')).toBeOnTheScreen();
  });

  it('is not offered again once declined', async () => {
    const { files, storage } = await launchWithBackup();
    await pressButton('Cancel');
    screen.unmount();

    await renderApp(undefined, { files, storage });

    expect(screen.queryByText('Restore this backup?')).toBeNull();
  });

  it('stays on the Restore screen after the next automatic backup', async () => {
    await launchWithBackup();
    await pressButton('Cancel');
    await createStore();
    await changeAppState('background');

    await pressTab('Lists');
    await pressButton('Settings');
    await pressButton(/Restore a backup/);
    await pressButton(/Backup from your previous install/);
    await pressButton('Restore');

    expect(screen.getByText('Weekly')).toBeOnTheScreen();
  });

  it('is offered even if it cannot be copied', async () => {
    await launchWithBackup(new Error('Disk is full'));

    expect(screen.getByText('Restore this backup?')).toBeOnTheScreen();
  });

  it('is copied before the next automatic backup if the first copy failed', async () => {
    const { files } = await launchWithBackup(new Error('Disk is full'));
    await pressButton('Cancel');
    await createStore();

    files.setWriteError(undefined);
    await changeAppState('background');

    expect(files.documents['previous-install-backup.json']).toBe(
      INHERITED_BACKUP,
    );
    expect(files.documents[AUTOMATIC_FILE]).toContain('Market');
  });
});
