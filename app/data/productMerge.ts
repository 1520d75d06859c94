import isEqual from 'lodash-es/isEqual';
import union from 'lodash-es/union';

import { roundMoney } from './decimal';
import type { ListItem, Product } from './entities';
import { assertQuantityWithinLimit } from './limits';
import { getPaidPrice } from './listTotals';
import {
  convertPrice,
  getTargetPrice,
  type Price,
  resolvePriceInput,
} from './prices';
import {
  type Amount,
  convertQuantity,
  getPriceUnit,
  isCountUnit,
} from './units';

/** The package size of `source`, if a package of `target` holds another amount. */
export function getConflictingPackageSize(
  source: Product,
  target: Product,
): Amount | undefined {
  const isConflict =
    target.packageSize !== undefined &&
    !isEqual(source.packageSize, target.packageSize);
  return isConflict ? source.packageSize : undefined;
}

/** Expresses packages as their content: 2 packs of 6 pcs become 12 pcs. */
export function unpackAmount<Entry extends Amount>(
  entry: Entry,
  packageSize: Amount | undefined,
): Entry {
  if (!packageSize || !isCountUnit(entry.unit)) return entry;

  const quantity = convertQuantity(entry, packageSize.unit, packageSize);
  return quantity === undefined
    ? entry
    : { ...entry, quantity, unit: packageSize.unit };
}

/** Expresses a price per package as a price of its content. */
export function unpackPrice<Entry extends Price>(
  entry: Entry,
  packageSize: Amount | undefined,
  currency: string,
): Entry {
  if (!packageSize || !isCountUnit(entry.unit)) return entry;

  const unit = getPriceUnit(packageSize.unit);
  const unitPrice = convertPrice(entry, unit, packageSize);
  return unitPrice === undefined
    ? entry
    : { ...entry, unit, unitPrice: roundMoney(unitPrice, currency) };
}

/** Keeps the total that was paid. */
export function unpackListItem(
  item: ListItem,
  packageSize: Amount | undefined,
  currency: string,
): ListItem {
  const unpackedItem = {
    ...unpackAmount(item, packageSize),
    transferredAmount:
      item.transferredAmount &&
      unpackAmount(item.transferredAmount, packageSize),
  };
  assertQuantityWithinLimit(
    Math.max(
      unpackedItem.quantity,
      unpackedItem.transferredAmount?.quantity ?? 0,
    ),
  );
  const paidPrice = getPaidPrice(item);
  if (!paidPrice || unpackedItem.unit === item.unit) return unpackedItem;

  const { totalPrice } = resolvePriceInput(paidPrice, item, currency);
  const { unitPrice } = resolvePriceInput(
    { kind: 'totalPrice', value: totalPrice },
    unpackedItem,
    currency,
  );
  return {
    ...unpackedItem,
    actualUnitPrice: unitPrice,
    actualTotalPrice: totalPrice,
  };
}

/** `target` keeps its own fields and takes from `source` those that it lacks. */
export function mergeProductFields(
  source: Product,
  target: Product,
  currency: string,
): Product {
  const packageSize = source.packageSize ?? target.packageSize;
  const sourcePrice = getTargetPrice(source);
  const convertedPrice =
    sourcePrice &&
    convertPrice(sourcePrice, getPriceUnit(target.defaultUnit), packageSize);
  const sourceTargetPrice =
    convertedPrice && roundMoney(convertedPrice, currency);
  const sourceThreshold =
    source.lowStockThreshold &&
    convertQuantity(
      { quantity: source.lowStockThreshold, unit: source.defaultUnit },
      target.defaultUnit,
      packageSize,
    );

  return {
    ...target,
    brand: target.brand ?? source.brand,
    barcodes: union(target.barcodes, source.barcodes),
    category: target.category ?? source.category,
    imageId: target.imageId ?? source.imageId,
    packageSize: target.packageSize ?? source.packageSize,
    targetPrice: target.targetPrice ?? sourceTargetPrice,
    lowStockThreshold: target.lowStockThreshold ?? sourceThreshold,
    pinned: target.pinned || source.pinned,
    useCount: target.useCount + source.useCount,
  };
}
