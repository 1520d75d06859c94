import Big from 'big.js';

import { roundQuantity } from './decimal';
import { QUANTITY_LIMIT } from './limits';
import type { Amount } from './units';

/**
 * The package size that makes two amounts equal: 2 packs and 12 pcs give 6 pcs.
 * Returns `undefined` if neither amount counts packs or pieces.
 */
export function derivePackageSize(
  first: Amount,
  second: Amount,
): Amount | undefined {
  const amounts = [first, second];
  const packages =
    amounts.find(({ unit }) => unit === 'pack') ??
    amounts.find(({ unit }) => unit === 'pcs');
  if (!packages || packages.quantity === 0) return undefined;

  const content = packages === first ? second : first;
  const quantity = roundQuantity(Big(content.quantity).div(packages.quantity));
  return quantity > 0 && quantity < QUANTITY_LIMIT
    ? { quantity, unit: content.unit }
    : undefined;
}
