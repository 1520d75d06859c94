import Big from 'big.js';

import { roundQuantity } from './decimal';

const METRIC_UNITS = ['pcs', 'pack', 'kg', 'g', 'l', 'ml'] as const;
const US_UNITS = ['lb', 'oz', 'gal', 'floz'] as const;
export const UNITS = [...METRIC_UNITS, ...US_UNITS] as const;

export type Unit = (typeof UNITS)[number];

export interface Amount {
  quantity: number;
  unit: Unit;
}

interface UnitDefinition {
  /** Units with the same `baseUnit` convert into each other. */
  baseUnit: Unit;
  /** Size of this unit in `baseUnit`. */
  factor: number;
  /** The unit that prices are quoted in. */
  priceUnit: Unit;
  /** Increment of the quantity stepper. */
  step: number;
}

const UNIT_TABLE: Record<Unit, UnitDefinition> = {
  pcs: { baseUnit: 'pcs', factor: 1, priceUnit: 'pcs', step: 1 },
  pack: { baseUnit: 'pack', factor: 1, priceUnit: 'pack', step: 1 },
  kg: { baseUnit: 'g', factor: 1000, priceUnit: 'kg', step: 0.5 },
  g: { baseUnit: 'g', factor: 1, priceUnit: 'kg', step: 100 },
  l: { baseUnit: 'ml', factor: 1000, priceUnit: 'l', step: 0.5 },
  ml: { baseUnit: 'ml', factor: 1, priceUnit: 'l', step: 100 },
  lb: { baseUnit: 'g', factor: 453.59237, priceUnit: 'lb', step: 0.5 },
  oz: { baseUnit: 'g', factor: 28.349523125, priceUnit: 'lb', step: 4 },
  gal: { baseUnit: 'ml', factor: 3785.411784, priceUnit: 'gal', step: 0.5 },
  floz: { baseUnit: 'ml', factor: 29.5735295625, priceUnit: 'gal', step: 8 },
};

/** `region` is an ISO 3166-1 alpha-2 code. */
export function getUnitsForRegion(region: string): readonly Unit[] {
  return region === 'US'
    ? ['pcs', 'pack', ...US_UNITS, 'kg', 'g', 'l', 'ml']
    : METRIC_UNITS;
}

export function getPriceUnit(unit: Unit): Unit {
  return UNIT_TABLE[unit].priceUnit;
}

export function getQuantityStep(unit: Unit): number {
  return UNIT_TABLE[unit].step;
}

/** The amount that one tap adds: 1 pc or 1 kg, but 100 g. */
export function getDefaultAmount(unit: Unit): Amount {
  return { quantity: Math.max(1, getQuantityStep(unit)), unit };
}

export function isCountUnit(unit: Unit): unit is 'pcs' | 'pack' {
  return unit === 'pcs' || unit === 'pack';
}

export function isMassUnit(unit: Unit): boolean {
  return UNIT_TABLE[unit].baseUnit === 'g';
}

/**
 * A `packageSize` in pcs sizes a pack. A `packageSize` in mass or volume sizes
 * both a pack and a piece.
 */
function getUnitSize(
  unit: Unit,
  packageSize?: Amount,
): { baseUnit: Unit; factor: Big } {
  const isSizedByPackage =
    packageSize && isCountUnit(unit) && packageSize.unit !== unit;
  const size = isSizedByPackage ? packageSize : { quantity: 1, unit };
  const { baseUnit, factor } = UNIT_TABLE[size.unit];
  return { baseUnit, factor: Big(factor).times(size.quantity) };
}

/** Unrounded. Returns `undefined` if `amount` cannot convert to `targetUnit`. */
export function convertExactly(
  amount: Amount,
  targetUnit: Unit,
  packageSize?: Amount,
): Big | undefined {
  if (amount.unit === targetUnit) return Big(amount.quantity);

  const source = getUnitSize(amount.unit, packageSize);
  const target = getUnitSize(targetUnit, packageSize);
  if (source.baseUnit !== target.baseUnit) return undefined;
  return source.factor.times(amount.quantity).div(target.factor);
}

/** Returns `undefined` if `amount` cannot convert to `targetUnit`. */
export function convertQuantity(
  amount: Amount,
  targetUnit: Unit,
  packageSize?: Amount,
): number | undefined {
  const quantity = convertExactly(amount, targetUnit, packageSize);
  return quantity && roundQuantity(quantity);
}

/** The sum in the larger unit, or `undefined` if the units cannot convert. */
export function mergeAmounts(
  first: Amount,
  second: Amount,
  packageSize?: Amount,
): Amount | undefined {
  const secondUnitSize = convertExactly(
    { quantity: 1, unit: second.unit },
    first.unit,
    packageSize,
  );
  if (!secondUnitSize) return undefined;

  const sum = secondUnitSize.times(second.quantity).plus(first.quantity);
  return secondUnitSize.gt(1)
    ? { quantity: roundQuantity(sum.div(secondUnitSize)), unit: second.unit }
    : { quantity: roundQuantity(sum), unit: first.unit };
}

/** One package expressed in `unit`, else the default amount of `unit`. */
export function getPackageAmount(unit: Unit, packageSize?: Amount): Amount {
  const quantity = convertQuantity(
    { quantity: 1, unit: 'pack' },
    unit,
    packageSize,
  );
  return quantity ? { quantity, unit } : getDefaultAmount(unit);
}

/** The catalog's units are metric, but the United States weighs in pounds. */
export function localizeUnit(unit: Unit, region: string): Unit {
  return region === 'US' && getPriceUnit(unit) === 'kg' ? 'lb' : unit;
}
