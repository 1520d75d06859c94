import { parseISO } from 'date-fns/parseISO';
import chunk from 'lodash-es/chunk';
import range from 'lodash-es/range';

import { shiftDate } from './dates';

const DAYS_PER_WEEK = 7;
const WEEKS_PER_PAGE = 6;
const SUNDAY_FIRST_REGIONS =
  'BR CA CO HK IL IN JP KR MX PE PH PT TW US ZA'.split(' ');

/** Six full weeks of local dates, starting with the week of the month's first day. */
export function getCalendarWeeks(month: string, region: string): string[][] {
  const firstDate = `${month}-01`;
  const firstWeekday = SUNDAY_FIRST_REGIONS.includes(region) ? 0 : 1;
  const leadingDayCount =
    (parseISO(firstDate).getDay() - firstWeekday + DAYS_PER_WEEK) %
    DAYS_PER_WEEK;
  const dates = range(WEEKS_PER_PAGE * DAYS_PER_WEEK).map(index =>
    shiftDate(firstDate, index - leadingDayCount),
  );
  return chunk(dates, DAYS_PER_WEEK);
}
