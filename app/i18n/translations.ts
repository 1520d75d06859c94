import type { ResourceKey } from 'i18next';

import type { Language } from '@app/data/languages';

import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import it from './locales/it.json';
import ja from './locales/ja.json';
import nl from './locales/nl.json';
import pl from './locales/pl.json';
import pt from './locales/pt.json';
import uk from './locales/uk.json';

export const TRANSLATIONS: Record<Language, ResourceKey> = {
  en,
  de,
  es,
  fr,
  it,
  nl,
  pl,
  pt,
  uk,
  ja,
};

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
