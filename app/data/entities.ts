import { z } from 'zod';

import { LANGUAGES } from './languages';
import { LENGTH_LIMITS, QUANTITY_LIMIT } from './limits';
import { UNITS } from './units';

const id = z.string().min(1);
/** An instant in UTC, as `Date.prototype.toISOString` writes it. */
const timestamp = z.iso.datetime();
/** A local calendar date, `YYYY-MM-DD`. */
const localDate = z.iso.date();
const month = z.string().regex(/^\d{4}-\d{2}$/);
const unit = z.enum(UNITS);
const money = z.number().nonnegative();
const stockQuantity = z.number().nonnegative().lt(QUANTITY_LIMIT);
const quantity = stockQuantity.positive();
const amount = z.object({ quantity, unit });

const shoppingListSchema = z.object({
  id,
  name: z.string().min(1).max(LENGTH_LIMITS.listName),
  imageId: z.string(),
  storeId: id.optional(),
  sortIndex: z.int(),
  createdAt: timestamp,
  updatedAt: timestamp,
});

const listItemSchema = z.object({
  id,
  listId: id,
  productId: id,
  quantity,
  unit,
  note: z.string().max(LENGTH_LIMITS.note).optional(),
  checked: z.boolean(),
  checkedAt: timestamp.optional(),
  /** Per price unit of `unit`. */
  actualUnitPrice: money.optional(),
  /** Set only if the user entered the total instead of the unit price. */
  actualTotalPrice: money.optional(),
  transferred: z.boolean(),
  /** The amount added to the inventory, which an uncheck subtracts. */
  transferredAmount: z.object({ quantity: stockQuantity, unit }).optional(),
  purchaseId: id.optional(),
});

const productSchema = z.object({
  id,
  name: z.string().min(1).max(LENGTH_LIMITS.productName),
  brand: z.string().optional(),
  /** 13-digit GTINs, each unique among all products. */
  barcodes: z.array(z.string().regex(/^\d{13}$/)),
  category: z.string().optional(),
  /** If absent, the category's image is shown. */
  imageId: z.string().optional(),
  defaultUnit: unit,
  packageSize: amount.optional(),
  /** Per price unit of `defaultUnit`. */
  targetPrice: money.optional(),
  /** In `defaultUnit`. */
  lowStockThreshold: stockQuantity.optional(),
  pinned: z.boolean(),
  useCount: z.int().nonnegative(),
  source: z.enum(['manual', 'lookup']),
});

const inventoryItemSchema = z.object({
  id,
  productId: id,
  quantity: stockQuantity,
  unit,
  location: z.string().min(1),
  expiryDate: localDate.optional(),
  updatedAt: timestamp,
});

const storeSchema = z.object({
  id,
  name: z.string().min(1).max(LENGTH_LIMITS.storeName),
  deleted: z.boolean(),
  /** Aisle order. Empty until it is learned or set. */
  categoryOrder: z.array(z.string()),
  isCategoryOrderManual: z.boolean(),
});

const priceRecordSchema = z.object({
  id,
  productId: id,
  storeId: id.optional(),
  unitPrice: money,
  unit,
  date: localDate,
  listItemId: id.optional(),
});

const purchaseSchema = z.object({
  id,
  productId: id,
  storeId: id.optional(),
  date: localDate,
  quantity,
  unit,
  totalPrice: money.optional(),
  /** The linked price record has the same `date` as the purchase. */
  priceRecordId: id.optional(),
});

const settingsSchema = z.object({
  autoTransfer: z.boolean(),
  askPriceOnCheck: z.boolean(),
  keepScreenAwake: z.boolean(),
  onlineLookup: z.boolean(),
  currency: z.string().regex(/^[A-Z]{3}$/),
  language: z.enum(['system', ...LANGUAGES]),
  theme: z.enum(['system', 'light', 'dark']),
  customLocations: z.array(z.string().min(1)),
  lastBackupAt: timestamp.optional(),
});

export const userDataSchema = z.object({
  lists: z.record(id, shoppingListSchema),
  /** Keyed by `listId`. Every list has an entry. */
  listItems: z.record(id, z.array(listItemSchema)),
  products: z.record(id, productSchema),
  /** Keyed by `productId`. */
  inventory: z.record(id, inventoryItemSchema),
  stores: z.record(id, storeSchema),
  /** See `MonthlyTable` for the order of the records. */
  priceRecords: z.record(month, z.array(priceRecordSchema)),
  purchases: z.record(month, z.array(purchaseSchema)),
  settings: settingsSchema,
});

export type ShoppingList = z.infer<typeof shoppingListSchema>;
export type ListItem = z.infer<typeof listItemSchema>;
export type Product = z.infer<typeof productSchema>;
export type InventoryItem = z.infer<typeof inventoryItemSchema>;
export type Store = z.infer<typeof storeSchema>;
export type PriceRecord = z.infer<typeof priceRecordSchema>;
export type Purchase = z.infer<typeof purchaseSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type UserData = z.infer<typeof userDataSchema>;
