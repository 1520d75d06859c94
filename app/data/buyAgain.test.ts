import { buildMonthlyTable, buildPurchase, TODAY } from '@test/factories';

import { rankProductsToBuyAgain } from './buyAgain';
import { shiftDate } from './dates';

function rankByPurchaseAges(agesInDaysByProductId: Record<string, number[]>) {
  const purchases = Object.entries(agesInDaysByProductId).flatMap(
    ([productId, ages]) =>
      ages.map(age =>
        buildPurchase({ productId, date: shiftDate(TODAY, -age) }),
      ),
  );
  return rankProductsToBuyAgain(buildMonthlyTable(purchases), TODAY);
}

it('ranks by purchase count, not by how overdue a product is', () => {
  expect(rankByPurchaseAges({ jam: [60, 67], milk: [5, 12, 19] })).toEqual([
    'milk',
    'jam',
  ]);
});

it.each([
  [89, ['jam', 'milk']],
  [91, ['milk', 'jam']],
])(
  'halves a weight in 90 days: two purchases %d days before a single one rank %j',
  (dayCount, expectedIds) => {
    const age = 10 + dayCount;

    expect(rankByPurchaseAges({ jam: [age, age], milk: [10] })).toEqual(
      expectedIds,
    );
  },
);

it('omits products bought in the last three days, counting today', () => {
  expect(rankByPurchaseAges({ milk: [0, 7], eggs: [2], jam: [3] })).toEqual([
    'jam',
  ]);
});
