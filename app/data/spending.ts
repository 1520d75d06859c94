import Big from 'big.js';
import groupBy from 'lodash-es/groupBy';
import orderBy from 'lodash-es/orderBy';

import { getDayOfMonth, getMonth, shiftMonth } from './dates';
import { roundMoney, sumMoney } from './decimal';
import type { Purchase } from './entities';
import { listMonths, type MonthlyTable } from './monthlyTable';

const MAX_BASELINE_MONTH_COUNT = 5;
const MIN_BASELINE_MONTH_COUNT = 2;
const LAST_DAY_OF_FIRST_WEEK = 7;

export interface Spending {
  total: number;
  purchaseCount: number;
  unpricedCount: number;
}

export interface SpendingGroup extends Spending {
  /** A store id or a category. Absent for purchases that have none. */
  key?: string;
}

export interface SpendingComparison {
  /** Positive if the month cost more than the average baseline month. */
  difference: number;
  baselineMonthCount: number;
  /** Set for the current month: only days up to this one are compared. */
  lastDay?: number;
}

export function summarizeSpending(
  purchases: readonly Purchase[] = [],
): Spending {
  return {
    total: sumMoney(purchases.map(({ totalPrice }) => totalPrice ?? 0)),
    purchaseCount: purchases.length,
    unpricedCount: purchases.filter(
      ({ totalPrice }) => totalPrice === undefined,
    ).length,
  };
}

/** Highest total first. Groups without spending are omitted. */
export function groupSpending(
  purchases: readonly Purchase[],
  getKey: (purchase: Purchase) => string | undefined,
): SpendingGroup[] {
  const groups = Object.entries(
    groupBy(purchases, purchase => getKey(purchase) ?? ''),
  )
    .map(([key, groupPurchases]) => ({
      key: key || undefined,
      ...summarizeSpending(groupPurchases),
    }))
    .filter(({ total }) => total > 0);
  return orderBy(groups, 'total', 'desc');
}

/** Recent months with spending, without a first month whose record starts late. */
function getBaselineMonths(
  purchases: MonthlyTable<Purchase>,
  month: string,
): string[] {
  const earliestMonth = shiftMonth(month, -MAX_BASELINE_MONTH_COUNT);
  return listMonths(purchases).filter((candidate, index) => {
    if (candidate < earliestMonth || candidate >= month) return false;

    const firstPriced = purchases[candidate]?.find(
      ({ totalPrice }) => totalPrice !== undefined,
    );
    if (!firstPriced) return false;
    return (
      index > 0 || getDayOfMonth(firstPriced.date) <= LAST_DAY_OF_FIRST_WEEK
    );
  });
}

export function compareWithUsualSpending(
  purchases: MonthlyTable<Purchase>,
  month: string,
  today: string,
  currency: string,
): SpendingComparison | undefined {
  const baselineMonths = getBaselineMonths(purchases, month);
  if (baselineMonths.length < MIN_BASELINE_MONTH_COUNT) return undefined;

  const lastDay = month === getMonth(today) ? getDayOfMonth(today) : undefined;
  const sumComparedDays = (months: string[]) =>
    summarizeSpending(
      months
        .flatMap(key => purchases[key] ?? [])
        .filter(({ date }) => getDayOfMonth(date) <= (lastDay ?? Infinity)),
    ).total;
  const usualTotal = Big(sumComparedDays(baselineMonths)).div(
    baselineMonths.length,
  );
  const total = sumComparedDays([month]);

  return {
    difference: roundMoney(Big(total).minus(usualTotal), currency),
    baselineMonthCount: baselineMonths.length,
    lastDay,
  };
}
