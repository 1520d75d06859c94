import {
  convertQuantity,
  getDefaultAmount,
  getPackageAmount,
  getPriceUnit,
  getQuantityStep,
  getUnitsForRegion,
  mergeAmounts,
} from './units';

describe('convertQuantity', () => {
  it.each([
    [500, 'g', 0.5, 'kg'],
    [1.1, 'kg', 1100, 'g'],
    [1000, 'ml', 1, 'l'],
    [1, 'lb', 16, 'oz'],
    [1, 'lb', 453.592, 'g'],
    [1, 'gal', 128, 'floz'],
    [1, 'gal', 3.785, 'l'],
    [3, 'pack', 3, 'pack'],
  ] as const)('converts %d %s to %d %s', (quantity, unit, expected, target) => {
    expect(convertQuantity({ quantity, unit }, target)).toBe(expected);
  });

  it.each([
    ['kg', 'l'],
    ['oz', 'floz'],
    ['pcs', 'kg'],
    ['pack', 'pcs'],
  ] as const)('cannot convert %s to %s', (unit, target) => {
    expect(convertQuantity({ quantity: 1, unit }, target)).toBeUndefined();
  });

  it.each([
    [2, 'pack', 12, 'pcs', { quantity: 6, unit: 'pcs' }],
    [3, 'pcs', 0.5, 'pack', { quantity: 6, unit: 'pcs' }],
    [2, 'pack', 0.5, 'kg', { quantity: 250, unit: 'g' }],
    [2, 'pcs', 0.5, 'kg', { quantity: 250, unit: 'g' }],
  ] as const)(
    'converts %d %s to %d %s with the package size %j',
    (quantity, unit, expected, target, packageSize) => {
      expect(convertQuantity({ quantity, unit }, target, packageSize)).toBe(
        expected,
      );
    },
  );
});

describe('mergeAmounts', () => {
  const grams = { quantity: 500, unit: 'g' } as const;
  const kilograms = { quantity: 1, unit: 'kg' } as const;

  it.each([
    [grams, kilograms],
    [kilograms, grams],
  ])('keeps the larger unit of %j and %j', (first, second) => {
    expect(mergeAmounts(first, second)).toEqual({ quantity: 1.5, unit: 'kg' });
  });

  it('adds without floating-point error', () => {
    expect(
      mergeAmounts({ quantity: 0.1, unit: 'l' }, { quantity: 0.2, unit: 'l' }),
    ).toEqual({ quantity: 0.3, unit: 'l' });
  });

  it('merges pieces into packs with a package size', () => {
    expect(
      mergeAmounts(
        { quantity: 3, unit: 'pcs' },
        { quantity: 1, unit: 'pack' },
        { quantity: 6, unit: 'pcs' },
      ),
    ).toEqual({ quantity: 1.5, unit: 'pack' });
  });

  it('returns undefined for units that cannot convert', () => {
    expect(mergeAmounts(grams, { quantity: 2, unit: 'pcs' })).toBeUndefined();
  });
});

describe('getUnitsForRegion', () => {
  it('includes US units in the United States', () => {
    expect(getUnitsForRegion('US')).toEqual(
      expect.arrayContaining(['lb', 'oz', 'gal', 'floz']),
    );
  });

  it('returns only metric units elsewhere', () => {
    expect(getUnitsForRegion('DE')).toEqual([
      'pcs',
      'pack',
      'kg',
      'g',
      'l',
      'ml',
    ]);
  });
});

it.each([
  ['pcs', 1],
  ['pack', 1],
  ['kg', 0.5],
  ['l', 0.5],
  ['g', 100],
  ['ml', 100],
] as const)('steps a quantity in %s by %d', (unit, expected) => {
  expect(getQuantityStep(unit)).toBe(expected);
});

it.each([
  ['g', 'kg'],
  ['ml', 'l'],
  ['oz', 'lb'],
  ['floz', 'gal'],
  ['pack', 'pack'],
] as const)('prices an amount in %s per %s', (unit, expected) => {
  expect(getPriceUnit(unit)).toBe(expected);
});

it.each([
  ['pcs', 1],
  ['kg', 1],
  ['g', 100],
] as const)('defaults a quantity in %s to %d', (unit, quantity) => {
  expect(getDefaultAmount(unit)).toEqual({ quantity, unit });
});

describe('getPackageAmount for a package of 250 g', () => {
  const packageSize = { quantity: 250, unit: 'g' } as const;

  it.each([
    ['kg', 0.25],
    ['pcs', 1],
  ] as const)('converts one package to %s: %d', (unit, quantity) => {
    expect(getPackageAmount(unit, packageSize)).toEqual({ quantity, unit });
  });

  it('returns the default amount of a unit that cannot convert', () => {
    expect(getPackageAmount('ml', packageSize)).toEqual({
      quantity: 100,
      unit: 'ml',
    });
  });
});
