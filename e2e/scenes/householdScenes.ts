import {
  fillField,
  pressButton,
  pressElement,
  pressRow,
  pressTab,
  type Scenes,
} from './steps';

const openInventory = pressTab('inventory');
const openPrices = pressTab('prices');
const openStores = pressTab('stores');
const openEggs = [
  openPrices,
  pressButton('products.search'),
  fillField('products.search', 'Eggs'),
  pressButton(/^Eggs/),
];
const openEggsForm = [...openEggs, pressButton('common.edit')];
const openMerge = [
  ...openEggs,
  pressButton('common.more'),
  pressRow('merge.action'),
];
const openStoreMenu = [openStores, pressButton(/^Greenway/)];

export const HOUSEHOLD_SCENES: Scenes = {
  inventory: ['data=demo', openInventory],
  'inventory-empty': ['data=empty', openInventory],
  'inventory-extreme': ['data=extreme', openInventory],
  'inventory-no-results': [
    'data=demo',
    openInventory,
    pressButton('inventory.search'),
    fillField('inventory.search', 'xyz'),
  ],
  'inventory-item': ['data=demo', openInventory, pressButton(/^Coffee/)],
  'inventory-use-by': [
    'data=demo',
    openInventory,
    pressButton(/^Coffee/),
    pressRow('inventory.expiryDate'),
  ],
  'inventory-add-to-list': [
    'data=demo',
    openInventory,
    pressButton(/^Coffee/),
    pressButton('addToList.title'),
  ],
  'inventory-add': [
    'data=demo',
    openInventory,
    pressButton('inventory.add'),
    pressButton('common.addNamed', { name: 'Tomatoes' }),
  ],
  'inventory-locations': [
    'data=demo',
    openInventory,
    pressButton('locations.title'),
    pressButton('locations.new'),
    fillField('common.name', 'Garage'),
    pressButton('common.save'),
  ],
  prices: ['data=demo', openPrices],
  'prices-empty': ['data=empty', openPrices],
  'prices-minimal': ['data=minimal', openPrices],
  'prices-extreme': ['data=extreme', openPrices],
  'prices-month': ['data=demo', openPrices, pressButton(/\d{4}.* · /)],
  product: ['data=demo', ...openEggs],
  'product-minimal': ['data=minimal', openPrices, pressButton(/^Milk/)],
  'product-extreme': [
    'data=extreme',
    openPrices,
    pressButton('products.search'),
    fillField('products.search', 'Organic'),
    pressButton(/^Organic/),
  ],
  'product-no-prices': [
    'data=demo',
    openPrices,
    pressButton('products.search'),
    fillField('products.search', 'Basil'),
    pressButton(/^Basil/),
  ],
  'product-add-price': [
    'data=minimal',
    openPrices,
    pressButton(/^Milk/),
    pressButton('prices.add'),
    app => app.fillField(/./, '2'),
  ],
  'product-delete': [
    'data=demo',
    ...openEggs,
    pressButton('common.more'),
    pressButton('products.delete'),
  ],
  'product-merge': ['data=demo', ...openMerge],
  'product-merge-confirm': ['data=demo', ...openMerge, pressButton(/^Milk/)],
  'product-form': ['data=demo', ...openEggsForm],
  'product-form-errors': [
    'data=demo',
    ...openEggsForm,
    pressElement('radio', 'units.name.kg'),
    fillField('common.name', ''),
    pressButton('common.save'),
  ],
  'product-form-discard': [
    'data=demo',
    ...openEggsForm,
    fillField('common.name', 'Egg'),
    pressButton('common.cancel'),
  ],
  'product-form-picture': [
    'data=demo',
    ...openEggsForm,
    pressButton('productForm.changePicture'),
  ],
  'product-form-category': [
    'data=demo',
    ...openEggsForm,
    pressRow('productForm.category'),
  ],
  stores: ['data=demo', openStores],
  'stores-empty': ['data=empty', openStores],
  'stores-minimal': ['data=minimal', openStores],
  'stores-extreme': ['data=extreme', openStores],
  'stores-menu': ['data=demo', ...openStoreMenu],
  'stores-rename': [
    'data=demo',
    ...openStoreMenu,
    pressButton('stores.rename'),
    fillField('common.name', 'valu foods'),
    pressButton('common.save'),
  ],
  'stores-aisles': ['data=demo', ...openStoreMenu, pressButton('aisles.title')],
  'stores-receipt': ['data=demo', openStores, pressButton(/^Greenway.* · /)],
};
