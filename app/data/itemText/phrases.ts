import { isLanguage, type Language } from '@app/data/languages';

import phrasesJson from './words/phrases.json';

interface Phrases {
  /** Words between a unit and the name: "2 packs of butter". */
  connectors: string[];
  /** Words for 1 before a unit: "a dozen eggs". */
  one: string[];
  /** Words for 0.5 before a unit: "half a kilo of rice". */
  half: string[];
  /** Words inside a range, which is not an amount: "2 or 3 apples". */
  ranges: string[];
  /** Words whose following number is part of the name: "diapers size 4". */
  numberLabels: string[];
  /** Names that start like an amount or a unit: "7 up", "can opener". */
  fixedNames: string[];
  /** Titles of a spreadsheet's quantity column. */
  quantityHeaders: string[];
}

export const PHRASES: Record<Language, Phrases> = phrasesJson;

/** Returns English if the language of the BCP 47 tag `locale` is unsupported. */
export function getLocaleLanguage(locale: string): Language {
  const [languageCode = ''] = locale.toLowerCase().split('-');
  return isLanguage(languageCode) ? languageCode : 'en';
}
