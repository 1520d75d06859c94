import { isExists } from 'date-fns/isExists';
import uniqBy from 'lodash-es/uniqBy';

import { shiftDate } from '@app/data/dates';
import { normalizeDigits } from '@app/data/numberInput';
import { getSearchKey } from '@app/data/text';

import monthWords from './words/months.json';

const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

/** The local date that a cell means under each order in which it is valid. */
export type DateReadings = Partial<Record<DateOrder, string>>;

export interface DateAmbiguity {
  /** A cell of the file that has several readings. */
  value: string;
  options: { dateOrder: DateOrder; date: string }[];
}

const MAX_DATE_LENGTH = 80;
const MIN_YEAR = 1900;
/** Two-digit years below this are in the 2000s. */
const CENTURY_PIVOT = 70;
/** Spreadsheets store a date as the number of days since this one. */
const SERIAL_DATE_EPOCH = '1899-12-30';

const SERIAL_DATE_PATTERN = /^([3-5]\d{4})([.,]\d+)?$/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
const TIME_PATTERN =
  /\d{1,2}:\d{2}(:\d{2}([.,]\d+)?)? ?(gmt|utc)?([+-]\d{2}(:?\d{2})?)?/;

const MONTH_NAMES = monthWords.map(names => getSearchKey(names).split(' '));

/** The 1-based month of a name or an abbreviation in any of the app's languages. */
function findMonth(word: string): number | undefined {
  const months = MONTH_NAMES.flatMap((names, index) =>
    names.some(name => name.startsWith(word)) ? index + 1 : [],
  );
  return months.length === 1 ? months[0] : undefined;
}

function expandYear(year: string): string {
  if (year.length !== 2) return year;
  return Number(year) < CENTURY_PIVOT ? `20${year}` : `19${year}`;
}

function createDate(
  yearDigits: string,
  month: string,
  day: string,
): string | undefined {
  const year = expandYear(yearDigits);
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const isValid =
    /^\d{4}-\d{2}-\d{2}$/.test(date) &&
    Number(year) >= MIN_YEAR &&
    isExists(Number(year), Number(month) - 1, Number(day));
  return isValid ? date : undefined;
}

function createUniformReadings(date: string | undefined): DateReadings {
  return { dayFirst: date, monthFirst: date, yearFirst: date };
}

function parseNamedMonthDate(
  text: string,
  [first = '', second = '']: string[],
): string | undefined {
  // The last match, because a weekday comes first and "mar" can be Tuesday.
  const month = (text.match(/[a-zа-яії]{3,}/g) ?? [])
    .flatMap(word => findMonth(word) ?? [])
    .at(-1);
  if (!month) return undefined;

  return first.length === 4
    ? createDate(first, String(month), second)
    : createDate(second, String(month), first);
}

/** A time of day, its zone and a weekday are ignored. */
export function parseDateReadings(cell: string): DateReadings {
  if (cell.length > MAX_DATE_LENGTH) return {};

  const text = getSearchKey(normalizeDigits(cell))
    .replace(TIME_PATTERN, ' ')
    .replace(COMPACT_DATE_PATTERN, '$1-$2-$3');
  const [, dayCount] = SERIAL_DATE_PATTERN.exec(text) ?? [];
  if (dayCount)
    return createUniformReadings(
      shiftDate(SERIAL_DATE_EPOCH, Number(dayCount)),
    );

  const numbers = text.match(/\d+/g) ?? [];
  if (numbers.length === 2)
    return createUniformReadings(parseNamedMonthDate(text, numbers));
  if (numbers.length !== 3) return {};

  const [first = '', second = '', third = ''] = numbers;
  if (first.length === 4 || text.includes('年'))
    return createUniformReadings(createDate(first, second, third));
  return {
    dayFirst: createDate(third, second, first),
    monthFirst: createDate(third, first, second),
    yearFirst: createDate(first, second, third),
  };
}

function listOptions(
  readings: DateReadings,
  dateOrders: readonly DateOrder[],
): DateAmbiguity['options'] {
  return dateOrders.flatMap(dateOrder => {
    const date = readings[dateOrder];
    return date ? { dateOrder, date } : [];
  });
}

/** Falls back to another order for a cell that has only one reading. */
export function selectDate(
  readings: DateReadings,
  dateOrder: DateOrder,
): string | undefined {
  if (readings[dateOrder]) return readings[dateOrder];

  const options = uniqBy(listOptions(readings, DATE_ORDERS), 'date');
  return options.length === 1 ? options[0]?.date : undefined;
}

/** The orders that fit every date of a file, or all orders if the file mixes them. */
function listCandidateOrders(
  allReadings: DateReadings[],
): readonly DateOrder[] {
  const validReadings = allReadings.filter(readings =>
    DATE_ORDERS.some(dateOrder => readings[dateOrder]),
  );
  const dateOrders = DATE_ORDERS.filter(dateOrder =>
    validReadings.every(readings => readings[dateOrder]),
  );
  // `yearFirst` alone proves nothing: the typo 31/02/24 is also 2031-02-24.
  const isConclusive = dateOrders.some(order => order !== 'yearFirst');
  return isConclusive ? dateOrders : DATE_ORDERS;
}

/** `preferredOrder` applies only if the file's own dates leave the order open. */
export function resolveDateOrder(
  readingsByCell: ReadonlyMap<string, DateReadings>,
  preferredOrder?: DateOrder,
): { dateOrder: DateOrder; dateAmbiguity?: DateAmbiguity } {
  const candidates = listCandidateOrders([...readingsByCell.values()]);

  let dateAmbiguity: DateAmbiguity | undefined;
  for (const [value, readings] of readingsByCell) {
    const options = uniqBy(listOptions(readings, candidates), 'date');
    if (options.length > (dateAmbiguity?.options.length ?? 1))
      dateAmbiguity = { value, options };
  }

  const dateOrders =
    dateAmbiguity?.options.map(option => option.dateOrder) ?? candidates;
  const [defaultOrder = 'dayFirst'] = dateOrders;
  const dateOrder =
    dateOrders.find(order => order === preferredOrder) ?? defaultOrder;
  return { dateOrder, dateAmbiguity };
}
