import { buildInventoryItem, buildProduct, TODAY } from '@test/factories';

import {
  canStockInUnit,
  getCarriedExpiryDate,
  getExpiryWarningDays,
  getRestockAmount,
  getRoundedRestockAmount,
  groupStockRows,
  isLowStock,
  type StockRow,
  suggestInventoryFields,
} from './inventory';
import type { Unit } from './units';

function buildRow(
  quantity: number,
  unit: Unit,
  lowStockThreshold: number | undefined,
  defaultUnit = unit,
): StockRow {
  return {
    item: buildInventoryItem({ quantity, unit }),
    product: buildProduct({ lowStockThreshold, defaultUnit }),
  };
}

describe('isLowStock', () => {
  it.each([
    [2, 2, true],
    [2.001, 2, false],
    [0, undefined, true],
    [0.001, undefined, false],
  ])(
    'is true at or below the threshold, which defaults to 0: stock %d, threshold %s gives %s',
    (quantity, threshold, isLow) => {
      expect(isLowStock(buildRow(quantity, 'kg', threshold))).toBe(isLow);
    },
  );

  it.each([
    [2, false],
    [0.5, true],
  ])('converts %d kg for a threshold of 500 g: %s', (quantity, isLow) => {
    expect(isLowStock(buildRow(quantity, 'kg', 500, 'g'))).toBe(isLow);
  });
});

describe('Add to list', () => {
  it.each([
    [3, 1, 3],
    [3, 10, 1],
    [undefined, 0, 1],
    [0.3, 0.1, 1.2],
  ])(
    'adds threshold %s − stock %d + 1, at least 1: %d',
    (threshold, stock, quantity) => {
      expect(getRestockAmount(buildRow(stock, 'kg', threshold))).toEqual({
        quantity,
        unit: 'kg',
      });
    },
  );

  it.each([
    [500, 'g', 100],
    [250, 'ml', 300],
    [499.8, 'kg', 1.2],
  ] as const)(
    'rounds only g and ml up to the step for Add all: %d %s of 500 adds %d',
    (stock, unit, quantity) => {
      expect(getRoundedRestockAmount(buildRow(stock, unit, 500))).toEqual({
        quantity,
        unit,
      });
    },
  );
});

describe('getExpiryWarningDays', () => {
  it.each([
    ['2027-03-19', undefined],
    ['2027-03-18', 3],
    ['2027-03-15', 0],
    ['2027-03-13', -2],
  ])('flags from three days before: %s gives %s', (expiryDate, dayCount) => {
    expect(
      getExpiryWarningDays(buildInventoryItem({ expiryDate }), TODAY),
    ).toBe(dayCount);
  });

  it('does not flag stock that ran out', () => {
    const item = buildInventoryItem({ quantity: 0, expiryDate: TODAY });

    expect(getExpiryWarningDays(item, TODAY)).toBeUndefined();
  });
});

describe('groupStockRows', () => {
  const [milk, oatMilk, rice] = [
    { name: 'Milk', location: 'fridge', quantity: 0 },
    { name: 'Oat milk', location: 'pantry', quantity: 2 },
    { name: 'Rice', location: 'pantry', quantity: 1 },
  ].map(({ name, ...fields }) => ({
    item: buildInventoryItem(fields),
    product: buildProduct({ name }),
  }));
  const rows = [milk, oatMilk, rice];

  it('lists a low row apart from its location', () => {
    expect(groupStockRows(rows, { query: '' }, isLowStock)).toEqual({
      rowCount: 3,
      lowRows: [milk],
      rowsByLocation: new Map([['pantry', [oatMilk, rice]]]),
    });
  });

  it.each([
    [{ query: 'milk' }, 2],
    [{ query: '', location: 'pantry' }, 2],
    [{ query: 'milk', location: 'pantry' }, 1],
  ])('counts the rows that match %j', (filter, rowCount) => {
    expect(groupStockRows(rows, filter, isLowStock).rowCount).toBe(rowCount);
  });
});

describe('getCarriedExpiryDate', () => {
  it.each([
    [0, '2027-03-14', undefined],
    [0, '2027-03-15', '2027-03-15'],
    [1, '2027-03-14', '2027-03-14'],
  ])(
    'clears only a passed date at quantity 0: quantity %d and %s give %s',
    (quantity, expiryDate, expected) => {
      const item = buildInventoryItem({ quantity, expiryDate });

      expect(getCarriedExpiryDate(item, TODAY)).toBe(expected);
    },
  );
});

describe('canStockInUnit', () => {
  it('accepts any unit without a threshold or a target price', () => {
    expect(canStockInUnit(buildProduct(), 'kg')).toBe(true);
  });

  it.each([{ lowStockThreshold: 0 }, { targetPrice: 2 }])(
    'rejects a unit that cannot convert for a product with %j',
    fields => {
      expect(canStockInUnit(buildProduct(fields), 'kg')).toBe(false);
    },
  );

  it('accepts a unit that converts through the package size', () => {
    const product = buildProduct({
      targetPrice: 2,
      packageSize: { quantity: 500, unit: 'g' },
    });

    expect(canStockInUnit(product, 'kg')).toBe(true);
  });
});

describe('suggestInventoryFields for 500 g', () => {
  function suggestFields(productFields, stock?) {
    return suggestInventoryFields(
      buildProduct(productFields),
      stock,
      { quantity: 500, unit: 'g' },
      TODAY,
    );
  }

  it("creates stock in the location of the product's category", () => {
    expect(suggestFields({ category: 'dairy' })).toEqual({
      quantity: 500,
      unit: 'g',
      location: 'fridge',
    });
  });

  it('uses the default amount if the product cannot be stocked in g', () => {
    expect(suggestFields({ lowStockThreshold: 2 })).toMatchObject({
      quantity: 1,
      unit: 'pcs',
    });
  });

  it('adds to existing stock in the unit of that stock', () => {
    const stock = buildInventoryItem({ quantity: 2, unit: 'kg' });

    expect(suggestFields({}, stock)).toMatchObject({
      quantity: 2.5,
      unit: 'kg',
    });
  });

  it('adds nothing to existing stock in a unit that cannot convert', () => {
    const stock = buildInventoryItem({ quantity: 2, unit: 'pcs' });

    expect(suggestFields({}, stock)).toMatchObject({
      quantity: 2,
      unit: 'pcs',
    });
  });
});
