import { screen } from '@testing-library/react-native';

import { doubleTapButton } from '@test/doubleTap';
import {
  buildInventoryItem,
  buildPriceRecord,
  buildProduct,
  buildStore,
} from '@test/factories';
import { renderApp } from '@test/renderApp';
import { advanceTime, pressButton, pressSwitch } from '@test/userActions';

const HEADER = 'Date,Product,Store,Price\n';
const TWO_ROWS = `${HEADER}2027-03-01,Tofu,Market,2\n2027-03-01,Tofu,Market,2\n`;

async function openCsv(fixture) {
  const app = await renderApp(fixture);
  await pressButton('Settings');
  await pressButton(/Import or export CSV/);
  return app;
}

async function pickFile(files, text) {
  files.setPickResult(text);
  await pressButton(/Import prices/);
  await advanceTime();
}

describe('export', () => {
  const FORMULA_NAME_FIXTURE = {
    products: [buildProduct({ id: 'milk', name: '=1+1' })],
    stores: [buildStore()],
    priceRecords: [buildPriceRecord({ storeId: 'greenway' })],
  };

  it('shares My Items with translated locations', async () => {
    const { sharing } = await openCsv({
      products: [buildProduct()],
      inventory: [buildInventoryItem()],
    });

    await pressButton(/Export My Items/);

    expect(sharing.sharedFiles).toMatchObject([
      {
        fileName: 'pennyshelf-items-2027-03-15.csv',
        content: expect.stringMatching(/Milk.*Pantry/),
      },
    ]);
  });

  it('shares a price history whose import adds nothing', async () => {
    const { files, sharing } = await openCsv(FORMULA_NAME_FIXTURE);
    await pressButton(/Export price history/);

    await pickFile(files, sharing.sharedFiles[0].content);

    expect(
      screen.getByText('1 row is already in your history.'),
    ).toBeOnTheScreen();
  });

  it('shares a sample that imports without a skipped row', async () => {
    const { files, sharing } = await openCsv();
    await pressButton(/Share a sample file/);

    await pickFile(files, sharing.sharedFiles[0].content);

    expect(
      screen.getByRole('button', { name: /^Import \d+ prices/ }),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/skipped/)).toBeNull();
  });
});

describe('import preview', () => {
  it('names the new products and stores', async () => {
    const { files } = await openCsv();

    await pickFile(files, TWO_ROWS);

    expect(screen.getByText('Tofu')).toBeOnTheScreen();
    expect(screen.getByText('Market')).toBeOnTheScreen();
  });

  it('saves nothing before the confirmation', async () => {
    const { files, loadUserData } = await openCsv();

    await pickFile(files, TWO_ROWS);

    expect((await loadUserData()).products).toEqual({});
  });

  it('gives the line and reason of a skipped row', async () => {
    const { files } = await openCsv();

    await pickFile(files, `${TWO_ROWS}2028-01-01,Tofu,Market,2`);

    expect(screen.getByRole('group', { name: /^Line 4/ })).toHaveTextContent(
      /The date is in the future/,
    );
  });

  it('imports the rows as spending once after a double tap', async () => {
    const { files } = await openCsv();
    await pickFile(files, TWO_ROWS);

    await doubleTapButton('Import 2 prices');

    expect(
      screen.getByRole('group', { name: /Spent this month/ }),
    ).toHaveTextContent(/\$4\.00/);
  });

  it('stores no purchases with the switch off', async () => {
    const { files, loadUserData } = await openCsv();
    await pickFile(files, TWO_ROWS);

    await pressSwitch(/I bought these/);
    await pressButton('Import 2 prices');

    const { priceRecords, purchases } = await loadUserData();
    expect(priceRecords['2027-03']).toHaveLength(2);
    expect(purchases).toEqual({});
  });

  it.each([
    [/March 4, 2026/, '2026-03'],
    [/April 3, 2026/, '2026-04'],
  ])(
    'reads an ambiguous date as the chosen %s',
    async (answer, expectedMonth) => {
      const { files, loadUserData } = await openCsv();
      await pickFile(files, `${HEADER}03/04/2026,Tofu,Market,2`);

      await pressButton(answer);
      await pressButton('Import 1 price');

      expect(Object.keys((await loadUserData()).priceRecords)).toEqual([
        expectedMonth,
      ]);
    },
  );

  it('names missing columns', async () => {
    const { files } = await openCsv();

    await pickFile(files, 'Product,Store,Price\nTofu,Market,2');

    expect(screen.getByText('Missing columns: Date.')).toBeOnTheScreen();
  });

  it('offers another file if there is nothing to import', async () => {
    const { files } = await openCsv();
    await pickFile(files, `${HEADER}2028-01-01,Tofu,Market,2`);

    await pressButton('Choose another file');

    expect(screen.getByText('Share a sample file')).toBeOnTheScreen();
  });
});
