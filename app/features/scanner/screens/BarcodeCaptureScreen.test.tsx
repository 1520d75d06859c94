import { scanBarcode } from '@test/deviceEvents';
import { buildProduct } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { fillField, pressButton, pressTab } from '@test/userActions';

it('adds the barcode to the product form and keeps what was typed there', async () => {
  const { camera, loadUserData } = await renderApp({
    products: [buildProduct()],
  });
  await pressTab('Prices');
  await pressButton(/^Milk/);
  await pressButton('Edit');
  await fillField('Brand', 'Fieldgood');

  await pressButton('Scan a barcode');
  await scanBarcode(camera, '04252614', 'upc-e');
  await pressButton('Save');

  expect((await loadUserData()).products.milk).toMatchObject({
    brand: 'Fieldgood',
    barcodes: ['0042100005264'],
  });
});
