import { screen } from '@testing-library/react-native';

import { serializeBackup } from '@app/data/backup/backupFile';
import { changeAppState } from '@test/deviceEvents';
import { buildList, buildUserData, NOW } from '@test/factories';
import { createFakeFiles } from '@test/fakes/createFakeFiles';
import { createFakeStorage } from '@test/fakes/createFakeStorage';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

const CORRUPT_ENTRIES = { schemaVersion: '1', lists: '{"truncated' };
const BACKUP = serializeBackup(buildUserData({ lists: [buildList()] }), NOW);

function launchWithStorage(storage = createFakeStorage(CORRUPT_ENTRIES)) {
  return renderApp(undefined, {
    storage,
    files: createFakeFiles({ 'automatic-backup.json': BACKUP }),
  });
}

/** Android rejects every read that includes a value over about 2 MB. */
function createStorageWithOversizedValue() {
  const storage = createFakeStorage({ ...CORRUPT_ENTRIES, stores: '{}' });
  const getMany = keys =>
    keys.includes('stores')
      ? Promise.reject(new Error('Row too big'))
      : storage.getMany(keys);
  return { ...storage, getMany };
}

it('writes nothing by itself', async () => {
  const { files, storage } = await launchWithStorage();

  await pressButton('Try again');
  await changeAppState('background');

  expect(screen.getByText('Your data couldn’t be opened')).toBeOnTheScreen();
  expect(storage.setManyCalls).toEqual([]);
  expect(storage.getEntries()).toEqual(CORRUPT_ENTRIES);
  expect(files.replacedFileNames).toEqual([]);
});

it('asks for an update if the data is from a newer version', async () => {
  await launchWithStorage(createFakeStorage({ schemaVersion: '99' }));

  expect(screen.getByText('Update Pennyshelf')).toBeOnTheScreen();
});

it('opens the app once a retry succeeds', async () => {
  const storage = createFakeStorage();
  storage.setReadError(new Error('Database is locked'));
  await renderApp({ lists: [buildList()] }, { storage });

  storage.setReadError(undefined);
  await pressButton('Try again');

  expect(screen.getByText('Weekly')).toBeOnTheScreen();
});

it('restores the automatic backup', async () => {
  await launchWithStorage();

  await pressButton(/Automatic backup/);
  await pressButton('Restore');

  expect(screen.getByText('Weekly')).toBeOnTheScreen();
});

it('replaces nothing if the raw data cannot be copied first', async () => {
  const { files, storage } = await launchWithStorage();
  files.setWriteError(new Error('Disk is full'));

  await pressButton(/Automatic backup/);
  await pressButton('Restore');

  expect(screen.getByText('That didn’t work')).toBeOnTheScreen();
  expect(storage.getEntries()).toEqual(CORRUPT_ENTRIES);
});

it('keeps the automatic backup as the replaced data when a file is restored', async () => {
  const { files } = await launchWithStorage();
  files.setPickResult(
    serializeBackup(
      buildUserData({ lists: [buildList({ name: 'Old' })] }),
      NOW,
    ),
  );

  await pressButton(/Choose a file/);
  await pressButton('Restore');

  expect(files.documents['before-restore-backup.json']).toBe(BACKUP);
});

it('keeps the automatic backup when an older backup on the phone is restored', async () => {
  const files = createFakeFiles({
    'automatic-backup.json': BACKUP,
    'before-restore-backup.json': serializeBackup(
      buildUserData({ lists: [buildList({ name: 'Old' })] }),
      NOW,
    ),
  });
  await renderApp(undefined, {
    files,
    storage: createFakeStorage(CORRUPT_ENTRIES),
  });

  await pressButton(/Data from before the last restore/);
  await pressButton('Restore');

  expect(files.documents['before-restore-backup.json']).toBe(BACKUP);
});

describe.each([
  ['corrupt', () => createFakeStorage(CORRUPT_ENTRIES)],
  ['unreadable', createStorageWithOversizedValue],
])('with one %s value', (_kind, createStorage) => {
  it('exports every readable value', async () => {
    const { sharing } = await launchWithStorage(createStorage());

    await pressButton(/Export the raw data/);

    expect(JSON.parse(sharing.sharedFiles[0].content)).toMatchObject(
      CORRUPT_ENTRIES,
    );
  });

  it('copies every readable value before a restore', async () => {
    const { files } = await launchWithStorage(createStorage());

    await pressButton(/Automatic backup/);
    await pressButton('Restore');

    expect(JSON.parse(files.documents['unreadable-data.json'])).toMatchObject(
      CORRUPT_ENTRIES,
    );
  });
});
