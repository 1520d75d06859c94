import Big from 'big.js';

import { roundMoney } from './decimal';
import type { Product, Purchase } from './entities';
import { type Amount, convertExactly, getPriceUnit, type Unit } from './units';

export interface Price {
  unitPrice: number;
  unit: Unit;
}

/** What the user typed: a price per price unit, or the total for an amount. */
export interface PriceInput {
  kind: 'unitPrice' | 'totalPrice';
  value: number;
}

/** Returns `undefined` if `amount` cannot convert to the unit of `price`. */
export function calculateLineTotal(
  amount: Amount,
  price: Price,
  currency: string,
  packageSize?: Amount,
): number | undefined {
  const quantity = convertExactly(amount, price.unit, packageSize);
  return quantity && roundMoney(quantity.times(price.unitPrice), currency);
}

/** The unrounded price of one `targetUnit`, if the units convert. */
export function convertPrice(
  price: Price,
  targetUnit: Unit,
  packageSize?: Amount,
): number | undefined {
  if (price.unit === targetUnit) return price.unitPrice;

  return convertExactly(
    { quantity: 1, unit: targetUnit },
    price.unit,
    packageSize,
  )
    ?.times(price.unitPrice)
    .toNumber();
}

/** Keeps the figure in `input` and derives the other one. */
export function resolvePriceInput(
  input: PriceInput,
  amount: Amount,
  currency: string,
): Price & { totalPrice: number } {
  const unit = getPriceUnit(amount.unit);
  const quantity = convertExactly(amount, unit);
  if (!quantity) {
    throw new RangeError(`unit ${amount.unit} does not convert to ${unit}`);
  }

  if (input.kind === 'unitPrice') {
    const totalPrice = roundMoney(quantity.times(input.value), currency);
    return { unit, unitPrice: input.value, totalPrice };
  }
  const unitPrice = roundMoney(Big(input.value).div(quantity), currency);
  return { unit, unitPrice, totalPrice: input.value };
}

/** The input that reproduces both the total of `purchase` and its unit `price`. */
export function getEnteredPrice(
  purchase: Purchase,
  price: Price,
  currency: string,
): PriceInput {
  const { totalPrice = 0 } = purchase;
  return calculateLineTotal(purchase, price, currency) === totalPrice
    ? { kind: 'unitPrice', value: price.unitPrice }
    : { kind: 'totalPrice', value: totalPrice };
}

export function getTargetPrice(product: Product): Price | undefined {
  if (product.targetPrice === undefined) return undefined;
  return {
    unitPrice: product.targetPrice,
    unit: getPriceUnit(product.defaultUnit),
  };
}

/** Positive if `price` is above the target. Per price unit of the product. */
export function getTargetDifference(
  price: Price,
  product: Product,
  currency: string,
): number | undefined {
  const target = getTargetPrice(product);
  if (!target) return undefined;

  const unitPrice = convertPrice(price, target.unit, product.packageSize);
  if (unitPrice === undefined) return undefined;
  return roundMoney(Big(unitPrice).minus(target.unitPrice), currency);
}

/** In whole percent. Returns `undefined` if `basePrice` is 0. */
export function calculatePercentChange(
  basePrice: number,
  price: number,
): number | undefined {
  if (basePrice === 0) return undefined;
  return Big(price)
    .minus(basePrice)
    .div(basePrice)
    .times(100)
    .round()
    .toNumber();
}
