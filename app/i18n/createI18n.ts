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
    // `locale` makes the `number` format follow the device's region.
    interpolation: { escapeValue: false, defaultVariables: { locale } },
  });
  instance.init();
  return instance;
}
