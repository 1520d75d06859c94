import { screen } from '@testing-library/react-native';

import { doubleTapButton } from '@test/doubleTap';
import {
  buildInventoryItem,
  buildList,
  buildListItem,
  buildPriceRecord,
  buildProduct,
} from '@test/factories';
import { renderApp } from '@test/renderApp';
import { fillField, pressButton, pressTab } from '@test/userActions';

async function openMenu(fixture) {
  const app = await renderApp({ products: [buildProduct()], ...fixture });
  await pressTab('Prices');
  await pressButton(/^Milk/);
  await pressButton('More options');
  return app;
}

describe('deleting', () => {
  const LISTED_PRODUCT_FIXTURE = {
    lists: [buildList()],
    listItems: [buildListItem()],
  };

  it('counts the prices and stock that go with the product', async () => {
    await openMenu({
      priceRecords: [buildPriceRecord(), buildPriceRecord()],
      inventory: [buildInventoryItem({ quantity: 3 })],
    });

    await pressButton(/Delete product/);

    expect(screen.getByText(/2 prices.*3 pcs at home/)).toBeOnTheScreen();
  });

  it('names the lists that block it', async () => {
    await openMenu(LISTED_PRODUCT_FIXTURE);

    await pressButton(/Delete product/);

    expect(screen.getByText(/removed from: • Weekly/)).toBeOnTheScreen();
  });

  it('returns to Prices after removing the rows and the product', async () => {
    const { loadUserData } = await openMenu(LISTED_PRODUCT_FIXTURE);

    await pressButton(/Delete product/);
    await pressButton('Remove from lists');
    await doubleTapButton('Delete');

    expect((await loadUserData()).products).toEqual({});
    expect(screen.getByRole('heading', { name: 'Prices' })).toBeOnTheScreen();
  });
});

describe('merging', () => {
  it('opens the target with the prices and stock of both', async () => {
    await openMenu({
      products: [buildProduct(), buildProduct({ name: 'Cream' })],
      priceRecords: [buildPriceRecord({ unitPrice: 1.25 })],
      inventory: [
        buildInventoryItem({ quantity: 2 }),
        buildInventoryItem({ productId: 'cream' }),
      ],
    });

    await pressButton(/Merge into another product/);
    await pressButton(/^Cream/);
    await doubleTapButton('Merge');

    expect(screen.getByRole('heading', { name: 'Cream' })).toBeOnTheScreen();
    expect(screen.getByRole('group', { name: /Last price/ })).toHaveTextContent(
      /\$1\.25/,
    );
    expect(screen.getByText('3 pcs')).toBeOnTheScreen();
  });

  it('asks for stock that cannot convert', async () => {
    const { loadUserData } = await openMenu({
      products: [
        buildProduct(),
        buildProduct({ name: 'Cream', defaultUnit: 'l' }),
      ],
      inventory: [buildInventoryItem({ quantity: 2 })],
    });

    await pressButton(/Merge into another product/);
    await pressButton(/^Cream/);
    await fillField('How much is 2 pcs in L?', '1.5');
    await pressButton('Merge');

    expect((await loadUserData()).inventory.cream).toMatchObject({
      quantity: 1.5,
      unit: 'l',
    });
  });
});
