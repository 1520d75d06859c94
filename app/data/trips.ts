import groupBy from 'lodash-es/groupBy';

import { getMonth } from './dates';
import type { Purchase } from './entities';
import { listMonths, type MonthlyTable } from './monthlyTable';
import { type Spending, summarizeSpending } from './spending';

/** A trip is the purchases of one date at one store. */
export interface TripKey {
  date: string;
  storeId?: string;
}

export type Trip = TripKey & Spending;

export function getTripId({ date, storeId = '' }: TripKey): string {
  return `${date}/${storeId}`;
}

/** Newest first. */
export function getRecentTrips(
  purchases: MonthlyTable<Purchase>,
  maxCount: number,
): Trip[] {
  const trips: Trip[] = [];
  for (const month of listMonths(purchases).reverse()) {
    if (trips.length >= maxCount) break;

    for (const tripPurchases of Object.values(
      groupBy(purchases[month], getTripId),
    ).reverse()) {
      const [purchase] = tripPurchases;
      if (!purchase) continue;
      trips.push({
        date: purchase.date,
        storeId: purchase.storeId,
        ...summarizeSpending(tripPurchases),
      });
    }
  }
  return trips.slice(0, maxCount);
}

export function getTripPurchases(
  purchases: MonthlyTable<Purchase>,
  trip: TripKey,
): Purchase[] {
  return (purchases[getMonth(trip.date)] ?? []).filter(
    ({ date, storeId }) => date === trip.date && storeId === trip.storeId,
  );
}
