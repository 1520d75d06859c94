import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

// A local date is `YYYY-MM-DD` and a month is `YYYY-MM`. Both sort as strings.

export function toLocalDate(instant: Date): string {
  return formatISO(instant, { representation: 'date' });
}

export function getMonth(localDate: string): string {
  return localDate.slice(0, 7);
}

export function shiftDate(localDate: string, dayCount: number): string {
  return toLocalDate(addDays(parseISO(localDate), dayCount));
}

export function shiftMonth(month: string, monthCount: number): string {
  return getMonth(toLocalDate(addMonths(parseISO(month), monthCount)));
}

/** Negative if `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  // Date.parse reads both as UTC midnight, so daylight saving has no effect.
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

export function getDayOfMonth(localDate: string): number {
  return Number(localDate.slice(8));
}
