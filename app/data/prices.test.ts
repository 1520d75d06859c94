import { buildProduct } from '@test/factories';

import {
  calculateLineTotal,
  getTargetDifference,
  resolvePriceInput,
} from './prices';

describe('calculateLineTotal', () => {
  it.each([
    [500, 'g', 8.99, 'kg', 4.5],
    [1, 'l', 3.1, 'l', 3.1],
    [1000, 'ml', 3.1, 'l', 3.1],
    [2, 'pack', 11.99, 'pack', 23.98],
    [8, 'oz', 4.99, 'lb', 2.5],
    [2, 'pcs', 8.99, 'kg', undefined],
  ] as const)(
    'converts to the price unit: %d %s at %d/%s is %s',
    (quantity, unit, unitPrice, priceUnit, expectedTotal) => {
      const price = { unitPrice, unit: priceUnit };

      expect(calculateLineTotal({ quantity, unit }, price, 'USD')).toBe(
        expectedTotal,
      );
    },
  );

  it.each([
    [0.5, 2.01, 'USD', 1.01],
    [3, 198, 'JPY', 594],
    [0.25, 198, 'JPY', 50],
    [0.333, 1, 'KWD', 0.33],
  ])(
    "rounds half up to the currency's decimals, at most two: %d × %d %s is %d",
    (quantity, unitPrice, currency, expectedTotal) => {
      const unit = 'kg';

      expect(
        calculateLineTotal({ quantity, unit }, { unitPrice, unit }, currency),
      ).toBe(expectedTotal);
    },
  );

  it('loses no cent through a package size: 24 pcs at 11.99 per 12', () => {
    expect(
      calculateLineTotal(
        { quantity: 24, unit: 'pcs' },
        { unitPrice: 11.99, unit: 'pack' },
        'USD',
        { quantity: 12, unit: 'pcs' },
      ),
    ).toBe(23.98);
  });
});

describe('resolvePriceInput', () => {
  it.each([
    ['totalPrice', 1.71],
    ['unitPrice', 9.5],
  ] as const)(
    'derives the other figure from a %s of %d for 180 g',
    (kind, value) => {
      expect(
        resolvePriceInput({ kind, value }, { quantity: 180, unit: 'g' }, 'USD'),
      ).toEqual({ unitPrice: 9.5, unit: 'kg', totalPrice: 1.71 });
    },
  );
});

describe('getTargetDifference', () => {
  const product = buildProduct({
    targetPrice: 0.35,
    packageSize: { quantity: 6, unit: 'pcs' },
  });

  it.each([
    [0.45, 'pcs', 0.1],
    [0.35, 'pcs', 0],
    [1.8, 'pack', -0.05],
    [4, 'kg', undefined],
  ] as const)(
    'compares %d/%s with a target of 0.35 a piece: %s',
    (unitPrice, unit, expectedDifference) => {
      expect(getTargetDifference({ unitPrice, unit }, product, 'USD')).toBe(
        expectedDifference,
      );
    },
  );
});
