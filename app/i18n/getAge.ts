import { countDaysBetween } from '@app/data/dates';

const MAX_AGE_IN_DAYS = 60;
const DAYS_PER_MONTH = 30.44;

interface Age {
  /** The last segment of a translation key. */
  unit: 'today' | 'yesterday' | 'days' | 'months';
  count: number;
}

export function getAge(date: string, today: string): Age {
  const count = countDaysBetween(date, today);
  if (count <= 0) return { unit: 'today', count };
  if (count === 1) return { unit: 'yesterday', count };
  if (count <= MAX_AGE_IN_DAYS) return { unit: 'days', count };
  return { unit: 'months', count: Math.round(count / DAYS_PER_MONTH) };
}
