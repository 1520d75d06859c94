// Hermes has no Intl.PluralRules, without which i18next knows only one/other.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';
import mapValues from 'lodash-es/mapValues';

import type { Language } from '@app/data/languages';

import { TRANSLATIONS } from './translations';

export function createI18n(language: Language, locale: string): i18n {
  const instance = createInstance({
    lng: language,
    fallbackLng: 'en',
    resources: mapValues(TRANSLATIONS, translation => ({ translation })),
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  instance.init();

  // i18next's own format ignores the region and builds a formatter per value.
  const numberFormat = new Intl.NumberFormat(locale);
  instance.services.formatter?.add('number', value =>
    numberFormat.format(value),
  );
  return instance;
}
