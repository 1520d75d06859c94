import memoize from 'lodash-es/memoize';

import { countDaysBetween, getMonth, shiftDate, shiftMonth } from './dates';
import type { Purchase } from './entities';
import { listMonths, type MonthlyTable } from './monthlyTable';

const HALF_LIFE_DAYS = 90;
const RECENT_PURCHASE_DAYS = 3;
/** An older purchase weighs under 0.4% of today's, so it is not read. */
const HISTORY_MONTH_COUNT = 24;

/**
 * Product ids by purchase count with exponential decay, highest first, without
 * the products bought in the last three days.
 */
export function rankProductsToBuyAgain(
  purchases: MonthlyTable<Purchase>,
  today: string,
): string[] {
  const firstMonth = shiftMonth(getMonth(today), -HISTORY_MONTH_COUNT);
  const recentStartDate = shiftDate(today, -RECENT_PURCHASE_DAYS);
  const getWeight = memoize(
    (date: string) => 0.5 ** (countDaysBetween(date, today) / HALF_LIFE_DAYS),
  );

  const scoreByProductId = new Map<string, number>();
  const recentProductIds = new Set<string>();
  for (const month of listMonths(purchases).filter(key => key >= firstMonth)) {
    purchases[month]?.forEach(({ productId, date }) => {
      scoreByProductId.set(
        productId,
        (scoreByProductId.get(productId) ?? 0) + getWeight(date),
      );
      if (date > recentStartDate) recentProductIds.add(productId);
    });
  }

  return Array.from(scoreByProductId, ([productId, score]) => ({
    productId,
    score,
  }))
    .filter(({ productId }) => !recentProductIds.has(productId))
    .sort((first, second) => second.score - first.score)
    .map(({ productId }) => productId);
}
