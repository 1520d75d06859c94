import kebabCase from 'lodash-es/kebabCase';
import range from 'lodash-es/range';
import { v4 as createId } from 'uuid';

import { shiftDate } from '@app/data/dates';
import { roundMoney } from '@app/data/decimal';
import type { PriceRecord, Purchase } from '@app/data/entities';
import { resolvePriceInput } from '@app/data/prices';

import { type Habit, HABITS, STORES } from './household';

const WEEK_COUNT = 26;
const WEEKLY_INFLATION = 0.002;
const SPECIAL_DISCOUNT = 0.35;
const CORNER_SHOP_INDEX = 2;
const CORNER_SHOP_HABIT_COUNT = 3;

/** Deterministic noise from -1 to 1. */
function getNoise(seed: number): number {
  return Math.sin(seed * 12.9898);
}

/** A product alternates between the two supermarkets, and staples get top-ups. */
function getStoreIndex(habitIndex: number, purchaseIndex: number): number {
  const isTopUp =
    habitIndex < CORNER_SHOP_HABIT_COUNT && purchaseIndex % 3 === 2;
  return isTopUp ? CORNER_SHOP_INDEX : (habitIndex + purchaseIndex) % 2;
}

export function createPurchaseHistory(
  today: string,
  currency: string,
): { purchase: Purchase; priceRecord: PriceRecord }[] {
  function createEntry(
    [name, quantity, unit, basePrice, weekCount]: Habit,
    habitIndex: number,
    weeksAgo: number,
  ) {
    const storeIndex = getStoreIndex(
      habitIndex,
      Math.floor(weeksAgo / weekCount),
    );
    const {
      name: storeName,
      specials,
      priceFactor = 1,
      lastVisitDaysAgo = 0,
    } = STORES[storeIndex] ?? {};
    const variation =
      0.09 * getNoise(habitIndex * 4 + storeIndex * 7) +
      0.03 * getNoise(habitIndex + weeksAgo * 3);
    const discount = specials?.includes(name) ? SPECIAL_DISCOUNT : 0;
    const value = roundMoney(
      basePrice *
        (priceFactor + variation - discount - weeksAgo * WEEKLY_INFLATION),
      currency,
    );
    const { totalPrice, ...price } = resolvePriceInput(
      { kind: 'unitPrice', value },
      { quantity, unit },
      currency,
    );

    const sharedFields = {
      productId: kebabCase(name),
      storeId: kebabCase(storeName),
      date: shiftDate(today, -lastVisitDaysAgo - 7 * weeksAgo),
    };
    const priceRecord = { id: createId(), ...sharedFields, ...price };
    return {
      priceRecord,
      purchase: {
        id: createId(),
        ...sharedFields,
        quantity,
        unit,
        totalPrice,
        priceRecordId: priceRecord.id,
      },
    };
  }

  return HABITS.flatMap((habit, habitIndex) => {
    const [, , , , weekCount] = habit;
    return range(habitIndex % weekCount, WEEK_COUNT, weekCount).map(weeksAgo =>
      createEntry(habit, habitIndex, weeksAgo),
    );
  });
}
