import type { ResourceKey } from 'i18next';

import type { Language } from '@app/data/languages';

import en from './locales/en.json';

export const TRANSLATIONS: Partial<Record<Language, ResourceKey>> = { en };

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  nl: 'Nederlands',
  pl: 'Polski',
  pt: 'Português (Brasil)',
  uk: 'Українська',
  ja: '日本語',
};
