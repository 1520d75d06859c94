import { buildMonthlyTable, buildPurchase } from '@test/factories';

import {
  compareWithUsualSpending,
  groupSpending,
  summarizeSpending,
} from './spending';

it('sums priced purchases and counts those without a price', () => {
  const purchases = [0.1, 0.2, 0, undefined].map(totalPrice =>
    buildPurchase({ totalPrice }),
  );

  expect(summarizeSpending(purchases)).toEqual({
    total: 0.3,
    purchaseCount: 4,
    unpricedCount: 1,
  });
});

it('groups spending by key, highest first, without empty groups', () => {
  const purchases = [
    buildPurchase({ totalPrice: 3 }),
    buildPurchase({ storeId: 'a', totalPrice: 2 }),
    buildPurchase({ storeId: 'a', totalPrice: 2 }),
    buildPurchase({ storeId: 'b' }),
  ];

  expect(groupSpending(purchases, ({ storeId }) => storeId)).toMatchObject([
    { key: 'a', total: 4 },
    { key: undefined, total: 3 },
  ]);
});

describe('compareWithUsualSpending for March', () => {
  function compareMarch(
    totalByDate: Record<string, number | undefined>,
    today = '2027-03-15',
  ) {
    const purchases = Object.entries(totalByDate).map(([date, totalPrice]) =>
      buildPurchase({ date, totalPrice }),
    );
    return compareWithUsualSpending(
      buildMonthlyTable(purchases),
      '2027-03',
      today,
      'USD',
    );
  }

  const totalByDate = {
    '2027-01-02': 10,
    '2027-01-16': 100,
    '2027-02-15': 20,
    '2027-02-28': 100,
    '2027-03-10': 18,
  };

  it('compares a partial month only with the same days of earlier months', () => {
    expect(compareMarch(totalByDate)).toEqual({
      difference: 3,
      baselineMonthCount: 2,
      lastDay: 15,
    });
  });

  it('compares a finished month with whole months', () => {
    expect(compareMarch(totalByDate, '2027-04-01')).toEqual({
      difference: -97,
      baselineMonthCount: 2,
    });
  });

  it.each([
    ['a first month whose records start late', { '2026-12-20': 5 }],
    ['a month without any price', { '2026-12-01': undefined }],
    ['a month more than five months earlier', { '2026-09-01': 500 }],
    ['a purchase dated after today', { '2027-03-16': 500 }],
  ])('ignores %s', (_name, otherTotals) => {
    expect(compareMarch({ ...totalByDate, ...otherTotals })?.difference).toBe(
      3,
    );
  });

  it('returns undefined with one earlier month', () => {
    expect(
      compareMarch({ '2027-02-01': 20, '2027-03-10': 18 }),
    ).toBeUndefined();
  });
});
