import { toLocalDate } from '@app/data/dates';
import {
  addDecimals,
  roundQuantity,
  subtractDecimals,
} from '@app/data/decimal';
import type {
  InventoryItem,
  ListItem,
  Product,
  UserData,
} from '@app/data/entities';
import {
  convertToStockAmount,
  getCarriedExpiryDate,
} from '@app/data/inventory';
import { assertQuantityWithinLimit } from '@app/data/limits';
import { getDefaultLocation } from '@app/data/locations';
import { type Amount, convertExactly } from '@app/data/units';

import { replaceListItem } from './listItemTable';
import { readDraft } from './readDraft';

export interface StockChange {
  timestamp: string;
  /** Used if the product is not in the inventory yet. */
  newInventoryItemId: string;
}

/** Adds `difference`, in the item's unit. The stock is floored at 0. */
export function changeStock(
  item: InventoryItem,
  difference: number,
  timestamp: string,
): void {
  const quantity = Math.max(0, addDecimals(item.quantity, difference));
  assertQuantityWithinLimit(quantity);
  item.expiryDate = getCarriedExpiryDate(
    item,
    toLocalDate(new Date(timestamp)),
  );
  item.quantity = quantity;
  item.updatedAt = timestamp;
}

/** Returns the added amount in the stock unit, or `undefined` on a unit mismatch. */
export function addStock(
  userData: UserData,
  product: Product,
  amount: Amount,
  { timestamp, newInventoryItemId }: StockChange,
): Amount | undefined {
  const stockAmount = convertToStockAmount(
    amount,
    product,
    userData.inventory[product.id],
  );
  if (!stockAmount) return undefined;

  const item = (userData.inventory[product.id] ??= {
    id: newInventoryItemId,
    productId: product.id,
    quantity: 0,
    unit: stockAmount.unit,
    location: getDefaultLocation(product.category),
    updatedAt: timestamp,
  });
  changeStock(item, stockAmount.quantity, timestamp);
  return stockAmount;
}

function withTransferredAmount(
  item: ListItem,
  transferredAmount: Amount | undefined,
): ListItem {
  return {
    ...item,
    transferred: transferredAmount !== undefined,
    transferredAmount,
  };
}

/** Adds `amount` to the stock and returns `item` with the transfer recorded. */
export function transferToInventory(
  userData: UserData,
  item: ListItem,
  amount: Amount,
  stockChange: StockChange,
): ListItem {
  const product = userData.products[item.productId];
  if (!product || item.transferred) return item;
  return withTransferredAmount(
    item,
    addStock(userData, product, amount, stockChange),
  );
}

/** Scales `stockAmount` by the ratio of `newAmount` to `oldAmount`. */
function scaleStockAmount(
  stockAmount: Amount,
  oldAmount: Amount,
  newAmount: Amount,
): Amount | undefined {
  const ratio = convertExactly(newAmount, oldAmount.unit)?.div(
    oldAmount.quantity,
  );
  if (!ratio) return undefined;

  const quantity = roundQuantity(ratio.times(stockAmount.quantity));
  return { quantity, unit: stockAmount.unit };
}

/**
 * Applies the difference between `newAmount` and what `item` transferred. A
 * `newAmount` that is absent or cannot convert reverses the transfer.
 */
export function reviseTransfer(
  userData: UserData,
  item: ListItem,
  newAmount: Amount | undefined,
  timestamp: string,
): ListItem {
  const product = userData.products[item.productId];
  const stock = userData.inventory[item.productId];
  if (!product || !stock || !item.transferredAmount) return item;

  const previous = convertToStockAmount(item.transferredAmount, product, stock);
  // After a unit mismatch, the user's answer is the only known conversion.
  const next =
    newAmount &&
    (convertToStockAmount(newAmount, product, stock) ??
      (previous && scaleStockAmount(previous, item, newAmount)));
  changeStock(
    stock,
    subtractDecimals(next?.quantity ?? 0, previous?.quantity ?? 0),
    timestamp,
  );
  return withTransferredAmount(item, next);
}

/**
 * Call before `newStock` replaces the stock of `product`. A recorded transfer
 * that cannot convert to the new unit keeps its share of the stock.
 */
export function rescaleTransfers(
  userData: UserData,
  product: Product,
  newStock: Amount,
): void {
  const oldStock = userData.inventory[product.id];
  if (!oldStock || oldStock.unit === newStock.unit) return;

  for (const item of Object.values(readDraft(userData.listItems)).flat()) {
    const { productId, transferredAmount } = item;
    if (productId !== product.id || !transferredAmount) continue;
    if (convertExactly(transferredAmount, newStock.unit, product.packageSize))
      continue;

    const share =
      oldStock.quantity > 0
        ? scaleStockAmount(newStock, oldStock, transferredAmount)
        : undefined;
    const quantity = Math.min(share?.quantity ?? 0, newStock.quantity);
    replaceListItem(
      userData,
      withTransferredAmount(item, { quantity, unit: newStock.unit }),
    );
  }
}
