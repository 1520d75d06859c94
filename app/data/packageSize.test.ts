import { derivePackageSize } from './packageSize';

it.each([
  [2, 'pack', 12, 'pcs', { quantity: 6, unit: 'pcs' }],
  [12, 'pcs', 2, 'pack', { quantity: 6, unit: 'pcs' }],
  [3, 'pcs', 1, 'kg', { quantity: 0.333, unit: 'kg' }],
  [500, 'g', 2, 'pack', { quantity: 250, unit: 'g' }],
  [1, 'kg', 1, 'l', undefined],
  [5000, 'pcs', 1, 'kg', undefined],
  [1, 'kg', 0, 'pcs', undefined],
] as const)(
  'derives from %d %s = %d %s the package size %j',
  (quantity, unit, stockQuantity, stockUnit, expectedSize) => {
    const stockAmount = { quantity: stockQuantity, unit: stockUnit };

    expect(derivePackageSize({ quantity, unit }, stockAmount)).toEqual(
      expectedSize,
    );
  },
);
