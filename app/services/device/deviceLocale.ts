import uniq from 'lodash-es/uniq';
import { getCountry, getCurrencies, getLocales } from 'react-native-localize';

import type { DeviceLocale } from '../types';

export const deviceLocale: DeviceLocale = {
  getLanguageCodes: () => uniq(getLocales().map(locale => locale.languageCode)),
  getRegion: getCountry,
  getCurrency: () => getCurrencies()[0] ?? 'USD',
};
