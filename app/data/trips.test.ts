import { buildMonthlyTable, buildPurchase, TODAY } from '@test/factories';

import { getRecentTrips, getTripPurchases } from './trips';

const purchases = buildMonthlyTable([
  buildPurchase({ storeId: 'a', totalPrice: 9, date: '2027-02-27' }),
  buildPurchase({ storeId: 'a', totalPrice: 1.1 }),
  buildPurchase({ totalPrice: 5 }),
  buildPurchase({ storeId: 'a', totalPrice: 2.2 }),
]);

it('groups purchases into trips by date and store, newest first', () => {
  expect(getRecentTrips(purchases, 10)).toMatchObject([
    { date: TODAY, storeId: undefined, total: 5 },
    { date: TODAY, storeId: 'a', total: 3.3 },
    { date: '2027-02-27', storeId: 'a', total: 9 },
  ]);
});

it('returns at most maxCount trips', () => {
  expect(getRecentTrips(purchases, 1)).toMatchObject([{ total: 5 }]);
});

it("lists a trip's purchases in the order of entry", () => {
  expect(
    getTripPurchases(purchases, { date: TODAY, storeId: 'a' }),
  ).toMatchObject([{ totalPrice: 1.1 }, { totalPrice: 2.2 }]);
});
