import memoize from 'lodash-es/memoize';
import upperFirst from 'lodash-es/upperFirst';

import { CURRENCY_CODES } from '@app/data/currencies';

interface Currency {
  code: string;
  name: string;
}

/** Hermes has no Intl.DisplayNames, so each name is cut from "1 euro". */
export const getCurrencies: (locale: string) => Currency[] = memoize(
  (locale: string) =>
    CURRENCY_CODES.map(code => {
      const format = new Intl.NumberFormat(locale, {
        style: 'currency',
        currency: code,
        currencyDisplay: 'name',
        minimumFractionDigits: 0,
        maximumFractionDigits: 0,
      });
      return {
        code,
        name: upperFirst(format.format(1).replace('1', '').trim()),
      };
    }),
);
