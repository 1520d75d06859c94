import type { Language } from '@app/data/languages';

import enGrammar from './grammar/en.json';
import enNames from './names/en.json';

/** The fields are described in docs/catalog.md. Word lists are comma-separated. */
export interface GrammarFile {
  headPosition: string;
  minCompoundHeadLength?: number;
  endings: Record<string, string>;
  prepositions: string;
  conjunctions: string;
  descriptors: string;
  modifiers: typeof enGrammar.modifiers;
}

interface LanguageData {
  /** Comma-separated names by entry id, display name first. */
  names: Record<string, string>;
  grammar: GrammarFile;
}

const english = { names: enNames, grammar: enGrammar };

export const LANGUAGE_DATA: Record<Language, LanguageData> = {
  en: english,
  de: english,
  es: english,
  fr: english,
  it: english,
  nl: english,
  pl: english,
  pt: english,
  uk: english,
  ja: english,
};

export function splitList(commaSeparatedList: string): string[] {
  return commaSeparatedList
    .split(',')
    .map(item => item.trim())
    .filter(item => item !== '');
}
