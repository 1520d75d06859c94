import type { InventoryItem, Product } from '@app/data/entities';
import type { Unit } from '@app/data/units';

// All names and figures are invented.

export const DEMO_BARCODE = '036000291452';

export const STORES = [
  { name: 'Valu Foods', priceFactor: 0.92, lastVisitDaysAgo: 4 },
  {
    name: 'Greenway',
    priceFactor: 1,
    lastVisitDaysAgo: 7,
    specials: ['Bananas', 'Avocados'],
  },
  { name: 'Corner Shop', priceFactor: 1.2, lastVisitDaysAgo: 2 },
];

/** A product is bought in `quantity` once every `weekCount` weeks. */
export type Habit = [
  name: string,
  quantity: number,
  unit: Unit,
  unitPrice: number,
  weekCount: number,
];

export const HABITS: Habit[] = [
  ['Milk', 3, 'l', 1.39, 1],
  ['Bread', 1, 'pcs', 2.49, 1],
  ['Eggs', 1, 'pack', 2.05, 1],
  ['Bananas', 1.5, 'kg', 1.29, 1],
  ['Apples', 1, 'kg', 2.79, 1],
  ['Cheddar', 1, 'pack', 3.69, 1],
  ['Tomatoes', 0.5, 'kg', 3.49, 1],
  ['Chicken', 1, 'kg', 7.99, 1],
  ['Carrots', 1, 'kg', 1.19, 2],
  ['Potatoes', 2, 'kg', 1.1, 2],
  ['Orange juice', 1, 'l', 2.59, 1],
  ['Cucumber', 1, 'pcs', 0.89, 1],
  ['Chocolate', 2, 'pcs', 1.79, 2],
  ['Butter', 250, 'g', 11.6, 2],
  ['Onions', 1, 'kg', 1.49, 2],
  ['Pasta', 2, 'pack', 1.29, 2],
  ['Yogurt', 4, 'pcs', 0.79, 1],
  ['Avocados', 3, 'pcs', 1.1, 2],
  ['Ground beef', 500, 'g', 8.99, 2],
  ['Coffee', 500, 'g', 15.9, 3],
  ['Rice', 1, 'kg', 2.29, 4],
  ['Toilet paper', 8, 'pcs', 0.62, 4],
  ['Strawberries', 1, 'pack', 3.49, 2],
  ['Canned tomatoes', 4, 'pcs', 0.99, 3],
  ['Honey', 1, 'pcs', 5.49, 8],
  ['Peanut butter', 1, 'pcs', 3.29, 4],
  ['Olive oil', 1, 'l', 9.49, 8],
  ['Salmon', 400, 'g', 21.9, 3],
  ['Spinach', 1, 'pack', 2.19, 2],
  ['Lemons', 3, 'pcs', 0.59, 3],
  ['Garlic', 2, 'pcs', 0.69, 4],
  ['Mushrooms', 1, 'pack', 1.99, 3],
  ['Bell peppers', 2, 'pcs', 1.09, 2],
  ['Broccoli', 1, 'pcs', 1.79, 2],
  ['Croissants', 4, 'pcs', 0.95, 3],
  ['Oats', 1, 'pack', 1.89, 4],
  ['Cereal', 1, 'pack', 3.79, 3],
  ['Flour', 1, 'kg', 1.15, 6],
  ['Sugar', 1, 'kg', 1.35, 8],
  ['Tea', 1, 'pack', 2.89, 6],
  ['Sparkling water', 6, 'l', 0.65, 2],
  ['Potato chips', 1, 'pack', 2.29, 3],
  ['Cookies', 1, 'pack', 2.49, 3],
  ['Ice cream', 1, 'pcs', 4.49, 4],
  ['Frozen peas', 1, 'pack', 1.69, 4],
  ['Frozen pizza', 2, 'pcs', 3.99, 3],
  ['Ketchup', 1, 'pcs', 2.39, 8],
  ['Sponges', 1, 'pack', 1.99, 6],
  ['Dish soap', 1, 'pcs', 2.29, 6],
  ['Laundry detergent', 1, 'pcs', 8.99, 8],
  ['Trash bags', 1, 'pack', 3.49, 8],
  ['Batteries', 1, 'pack', 5.99, 12],
  ['Soap', 2, 'pcs', 1.29, 6],
  ['Shampoo', 1, 'pcs', 4.49, 6],
  ['Toothpaste', 1, 'pcs', 2.79, 6],
  ['Toothbrush', 2, 'pcs', 2.49, 12],
  ['Cat food', 1, 'pack', 6.49, 3],
  ['Lemonade', 2, 'l', 1.45, 6],
];

export const UNPRICED_PRODUCTS = ['Basil', 'Candles'];

export const PRODUCT_DETAILS: Record<string, Partial<Product>> = {
  Milk: { pinned: true, targetPrice: 1.5 },
  Bread: { pinned: true },
  Eggs: { targetPrice: 1.9, packageSize: { quantity: 6, unit: 'pcs' } },
  Bananas: { targetPrice: 1.4 },
  Coffee: { lowStockThreshold: 100 },
  Rice: { lowStockThreshold: 1 },
  'Toilet paper': { lowStockThreshold: 4 },
  'Peanut butter': { barcodes: [`0${DEMO_BARCODE}`] },
};

export const STOCK: Record<
  string,
  Partial<InventoryItem> & { expiryDayCount?: number }
> = {
  Coffee: { quantity: 0 },
  Rice: { quantity: 0.5 },
  'Toilet paper': { quantity: 2, location: 'bathroom' },
  Strawberries: { location: 'fridge', expiryDayCount: 1 },
  Carrots: { location: 'fridge' },
  Milk: { quantity: 1 },
  Butter: {},
  Eggs: {},
  Yogurt: { expiryDayCount: 9 },
  'Canned tomatoes': { quantity: 6 },
  Honey: {},
  Pasta: {},
  'Olive oil': { quantity: 0.5 },
  'Peanut butter': {},
  Potatoes: { quantity: 0.5 },
  Toothpaste: {},
  'Frozen peas': {},
  'Ice cream': {},
};

export const NOTES: Record<string, string> = { Avocados: 'ripe ones' };

export const LISTS = [
  {
    name: 'Weekly shop',
    imageId: 'cart',
    storeName: 'Greenway',
    uncheckedNames: [
      'Bananas',
      'Avocados',
      'Basil',
      'Milk',
      'Eggs',
      'Ground beef',
      'Cereal',
      'Toilet paper',
    ],
    checkedNames: ['Bread', 'Apples', 'Orange juice', 'Cheddar'],
  },
  {
    name: 'Birthday party',
    imageId: 'birthdayCake',
    storeName: 'Valu Foods',
    uncheckedNames: [
      'Flour',
      'Sugar',
      'Chocolate',
      'Strawberries',
      'Ice cream',
      'Lemonade',
      'Potato chips',
      'Frozen pizza',
      'Candles',
    ],
    checkedNames: [],
  },
  {
    name: 'Drugstore',
    imageId: 'lotion',
    storeName: 'Corner Shop',
    uncheckedNames: ['Soap'],
    checkedNames: ['Toothbrush', 'Shampoo', 'Batteries'],
  },
];
