import type { Language } from '@app/data/languages';

import deGrammar from './grammar/de.json';
import enGrammar from './grammar/en.json';
import esGrammar from './grammar/es.json';
import frGrammar from './grammar/fr.json';
import itGrammar from './grammar/it.json';
import jaGrammar from './grammar/ja.json';
import nlGrammar from './grammar/nl.json';
import plGrammar from './grammar/pl.json';
import ptGrammar from './grammar/pt.json';
import ukGrammar from './grammar/uk.json';
import deNames from './names/de.json';
import enNames from './names/en.json';
import esNames from './names/es.json';
import frNames from './names/fr.json';
import itNames from './names/it.json';
import jaNames from './names/ja.json';
import nlNames from './names/nl.json';
import plNames from './names/pl.json';
import ptNames from './names/pt.json';
import ukNames from './names/uk.json';

/** The fields are described in docs/catalog.md. Word lists are comma-separated. */
export interface GrammarFile {
  headPosition: string;
  hasFreeWordOrder?: boolean;
  pluralEnding?: string;
  minCompoundHeadLength?: number;
  endings: Record<string, string>;
  prepositions: string;
  ignoredWords: string;
  descriptors: string;
  modifiers: typeof enGrammar.modifiers;
}

interface LanguageData {
  /** Comma-separated names by entry id, display name first. */
  names: Record<string, string>;
  grammar: GrammarFile;
}

export const LANGUAGE_DATA: Record<Language, LanguageData> = {
  en: { names: enNames, grammar: enGrammar },
  de: { names: deNames, grammar: deGrammar },
  es: { names: esNames, grammar: esGrammar },
  fr: { names: frNames, grammar: frGrammar },
  it: { names: itNames, grammar: itGrammar },
  nl: { names: nlNames, grammar: nlGrammar },
  pl: { names: plNames, grammar: plGrammar },
  pt: { names: ptNames, grammar: ptGrammar },
  uk: { names: ukNames, grammar: ukGrammar },
  ja: { names: jaNames, grammar: jaGrammar },
};

export function splitList(commaSeparatedList: string): string[] {
  return commaSeparatedList
    .split(',')
    .map(item => item.trim())
    .filter(item => item !== '');
}
