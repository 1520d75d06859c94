import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import memoize from 'lodash-es/memoize';

import { isBuiltInCategory } from '@app/data/categories';
import { getCurrencyDecimals } from '@app/data/currencies';
import { QUANTITY_DECIMALS, roundMoney } from '@app/data/decimal';
import type { Store } from '@app/data/entities';
import { isBuiltInLocation } from '@app/data/locations';
import { getDecimalSeparator } from '@app/data/numberInput';
import type { Price } from '@app/data/prices';
import {
  type Amount,
  getPriceUnit,
  isCountUnit,
  type Unit,
} from '@app/data/units';

import { joinDetails } from './joinDetails';

const MAX_NAME_COUNT = 20;

const DATE_FORMATS = {
  dayMonth: { day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  shortMonthYear: { month: 'short', year: 'numeric' },
  weekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateFormat = keyof typeof DATE_FORMATS;

export interface Formatters {
  currencySymbol: string;
  formatNumber(value: number): string;
  formatPercent(percent: number): string;
  formatMoney(value: number): string;
  /** "$8.99/kg". A price per piece has no suffix, unless it is shown for another `amountUnit`. */
  formatPrice(price: Price, amountUnit?: Unit): string;
  formatUnit(unit: Unit): string;
  /** The singular name of the unit that prices of `unit` are quoted in. */
  formatPriceUnit(unit: Unit): string;
  formatAmount(amount: Amount): string;
  /** The text of a quantity field. */
  formatQuantityInput(value: number | undefined): string;
  /** The text of a price field. */
  formatPriceInput(value: number | undefined): string;
  /** `date` is a local date or a month. */
  formatDate(date: string, format: DateFormat): string;
  /** Omits the year if it is the year of `today`. */
  formatRecentDate(date: string, today: string): string;
  formatCategory(category: string | undefined): string;
  formatLocation(location: string): string;
  formatStore(store: Store | undefined): string;
  /** The first names, then the number of the others. */
  formatNames(names: readonly string[]): string;
}

export function createFormatters(
  t: TFunction,
  locale: string,
  currency: string,
): Formatters {
  const currencyDecimals = getCurrencyDecimals(currency);
  const numberFormat = new Intl.NumberFormat(locale, {
    maximumFractionDigits: QUANTITY_DECIMALS,
  });
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });
  const moneyFormat = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: currencyDecimals,
    maximumFractionDigits: currencyDecimals,
  });
  const getDateFormat = memoize(
    (format: DateFormat) =>
      new Intl.DateTimeFormat(locale, DATE_FORMATS[format]),
  );

  const formatMoney = (value: number) =>
    moneyFormat.format(roundMoney(value, currency));
  const formatDate = (date: string, format: DateFormat) =>
    getDateFormat(format).format(parseISO(date));
  const formatCountedUnit = (unit: Unit, count: number) =>
    isCountUnit(unit)
      ? t(`units.counted.${unit}`, { count })
      : t(`units.name.${unit}`);
  const localizeSeparator = (digits: string) =>
    digits.replace('.', getDecimalSeparator(locale));

  return {
    currencySymbol: formatMoney(0)
      .replace(/0([.,]0+)?/, '')
      .trim(),
    formatNumber: value => numberFormat.format(value),
    formatPercent: percent => percentFormat.format(percent / 100),
    formatMoney,
    formatPrice: ({ unitPrice, unit }, amountUnit = unit) =>
      unit === 'pcs' && amountUnit === 'pcs'
        ? formatMoney(unitPrice)
        : `${formatMoney(unitPrice)}/${formatCountedUnit(unit, 1)}`,
    formatUnit: unit => t(`units.name.${unit}`),
    formatPriceUnit: unit => formatCountedUnit(getPriceUnit(unit), 1),
    formatAmount: ({ quantity, unit }) =>
      t('units.amount', {
        quantity: numberFormat.format(quantity),
        unit: formatCountedUnit(unit, quantity),
      }),
    formatQuantityInput: value => localizeSeparator(value?.toString() ?? ''),
    formatPriceInput: value =>
      value === undefined
        ? ''
        : localizeSeparator(
            roundMoney(value, currency).toFixed(currencyDecimals),
          ),
    formatDate,
    formatRecentDate: (date, today) =>
      formatDate(
        date,
        date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'medium',
      ),
    formatCategory: category =>
      isBuiltInCategory(category)
        ? t(`categories.${category}`)
        : (category ?? t('categories.other')),
    formatLocation: location =>
      isBuiltInLocation(location)
        ? t(`locations.builtIn.${location}`)
        : location,
    formatNames: names =>
      joinDetails(
        ...names.slice(0, MAX_NAME_COUNT),
        names.length > MAX_NAME_COUNT &&
          t('common.moreCount', { count: names.length - MAX_NAME_COUNT }),
      ),
    formatStore: store => {
      if (!store) return t('stores.none');
      return store.deleted
        ? t('stores.removedName', { name: store.name })
        : store.name;
    },
  };
}
