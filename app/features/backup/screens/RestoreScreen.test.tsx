import { screen } from '@testing-library/react-native';

import { serializeBackup } from '@app/data/backup/backupFile';
import { FileEncodingError, FileTooLargeError } from '@app/services/fileErrors';
import { doubleTapButton } from '@test/doubleTap';
import {
  buildList,
  buildPriceRecord,
  buildProduct,
  buildUserData,
} from '@test/factories';
import { renderApp } from '@test/renderApp';
import { pressButton, pressSwitch } from '@test/userActions';

function createBackup(listName) {
  const userData = buildUserData({
    lists: [buildList({ name: listName })],
    products: [buildProduct()],
    priceRecords: [buildPriceRecord(), buildPriceRecord()],
  });
  return serializeBackup(userData, '2027-03-04T01:30:00.000Z');
}

const BACKUP = createBackup('Party');

async function openRestore() {
  await pressButton('Settings');
  await pressButton(/Restore a backup/);
}

async function pickFile(files, pickResult) {
  files.setPickResult(pickResult);
  await openRestore();
  await pressButton(/Choose a file/);
}

async function restoreReplacedData() {
  await openRestore();
  await pressButton(/Data from before the last restore/);
  await pressButton('Restore');
}

async function renderWithList() {
  const app = await renderApp({ lists: [buildList()] });
  return {
    ...app,
    loadListIds: async () => Object.keys((await app.loadUserData()).lists),
  };
}

it('shows the local date and the counts before replacing anything', async () => {
  const { files, loadListIds } = await renderWithList();

  await pickFile(files, BACKUP);

  expect(screen.getByText(/March 3, 2027/)).toBeOnTheScreen();
  expect(screen.getByRole('group', { name: /Prices/ })).toHaveTextContent(
    'Prices2',
  );
  expect(await loadListIds()).toEqual(['weekly']);
});

it.each([
  ['an empty', '', /file is empty/],
  ['a truncated', BACKUP.slice(0, 200), /incomplete or damaged/],
  ['a foreign', '{}', /isn’t a Pennyshelf backup/],
  [
    'a newer',
    BACKUP.replace('"schemaVersion":1', '"schemaVersion":99'),
    /newer version/,
  ],
  [
    'an invalid',
    BACKUP.replace('"unitPrice":1', '"unitPrice":-1'),
    /invalid value.*unitPrice/,
  ],
  [
    'an inconsistent',
    BACKUP.replace('"productId":"milk"', '"productId":"tea"'),
    /don’t fit together/,
  ],
  ['an oversized', new FileTooLargeError(2e8), /limit of 100 MB/],
  ['a binary', new FileEncodingError(), /isn’t a UTF-8 text file/],
])(
  'names the cause for %s file and changes nothing',
  async (_kind, pickResult, expectedMessage) => {
    const { files, loadListIds } = await renderWithList();

    await pickFile(files, pickResult);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await loadListIds()).toEqual(['weekly']);
  },
);

it('replaces nothing if the current data cannot be saved first', async () => {
  const { files, loadListIds } = await renderWithList();
  files.setWriteError(new Error('Disk is full'));

  await pickFile(files, BACKUP);
  await pressButton('Restore');

  expect(screen.getByText('That didn’t work')).toBeOnTheScreen();
  expect(await loadListIds()).toEqual(['weekly']);
});

describe('the replaced data', () => {
  it('can be restored after a double tap on Restore', async () => {
    const { files, loadListIds } = await renderWithList();
    await pickFile(files, BACKUP);
    await doubleTapButton('Restore');

    await restoreReplacedData();

    expect(await loadListIds()).toEqual(['weekly']);
  });

  it('can be restored after two files were tried in a row', async () => {
    const { files, loadListIds } = await renderWithList();
    await pickFile(files, BACKUP);
    await pressButton('Restore');
    await pickFile(files, createBackup('Camping'));
    await pressButton('Restore');

    await restoreReplacedData();

    expect(await loadListIds()).toEqual(['weekly']);
  });

  it('includes a restored file once it was edited', async () => {
    const { files, loadListIds } = await renderWithList();
    await pickFile(files, BACKUP);
    await pressButton('Restore');
    await pressButton('Settings');
    await pressSwitch(/Auto-transfer/);
    await pressButton('Back');
    await pickFile(files, createBackup('Camping'));
    await pressButton('Restore');

    await restoreReplacedData();

    expect(await loadListIds()).toEqual(['party']);
  });
});
