import Big, { type BigSource } from 'big.js';

import { getCurrencyDecimals } from './currencies';

export const QUANTITY_DECIMALS = 3;

export function roundQuantity(value: BigSource): number {
  return Big(value).round(QUANTITY_DECIMALS, Big.roundHalfUp).toNumber();
}

export function roundMoney(value: BigSource, currency: string): number {
  // The first rounding drops the residue of a division, so 1.98 / 12 is 0.165.
  return Big(value)
    .round(10)
    .round(getCurrencyDecimals(currency), Big.roundHalfUp)
    .toNumber();
}

export function addDecimals(first: number, second: number): number {
  return Big(first).plus(second).toNumber();
}

export function subtractDecimals(minuend: number, subtrahend: number): number {
  return Big(minuend).minus(subtrahend).toNumber();
}

/** Exact for values with at most two decimals, because it adds integer cents. */
export function sumMoney(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + Math.round(value * 100), 0) / 100;
}
