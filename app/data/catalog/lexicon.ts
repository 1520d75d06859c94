import memoize from 'lodash-es/memoize';

import type { Language } from '@app/data/languages';

import type { CatalogEntry } from './catalogEntries';
import { type CatalogName, getCatalogNames } from './catalogNames';
import {
  getGrammar,
  getStem,
  getStemKey,
  type Grammar,
  splitSearchKeys,
} from './grammar';
import { LANGUAGE_DATA } from './languageData';
import { type Modifier, MODIFIERS } from './modifiers';

/** The lookup tables that classify names in one language. */
export interface Lexicon {
  grammar: Grammar;
  /** Keys have no spaces, so "tooth paste" equals "toothpaste". */
  entryByPhrase: Map<string, CatalogEntry>;
  entryByStemKey: Map<string, CatalogEntry>;
  /** The leading words of each longer stem key: "extra", "extra virgin"... */
  partialStemKeys: Set<string>;
  nameWords: Set<string>;
  descriptors: Set<string>;
  descriptorStems: Set<string>;
  modifierByWord: Map<string, Modifier>;
  /** Keys of `modifierByWord` that can begin a compound. */
  modifierPrefixes: string[];
}

/** If entries share a key, the more commonly bought one keeps it. */
function indexEntries(
  names: CatalogName[],
  getKey: (name: CatalogName) => string,
): Map<string, CatalogEntry> {
  const entryByKey = new Map<string, CatalogEntry>();
  for (const name of names) {
    const key = getKey(name);
    if (!entryByKey.has(key)) entryByKey.set(key, name.entry);
  }
  return entryByKey;
}

function createVariant(
  name: CatalogName,
  words: string[],
  grammar: Grammar,
): CatalogName {
  return { ...name, words, stemKey: getStemKey(words, grammar) };
}

/** "pasta dientes" for "pasta de dientes"; "ser żółty" for "żółty ser". */
function getVariants(name: CatalogName, grammar: Grammar): CatalogName[] {
  const words = name.words.filter(word => !grammar.prepositions.has(word));
  if (words.length < 2) return [];

  if (words.length < name.words.length) {
    return [createVariant(name, words, grammar)];
  }
  return grammar.hasFreeWordOrder && words.length === 2
    ? [createVariant(name, words.reverse(), grammar)]
    : [];
}

function getPartialKeys({ stemKey }: CatalogName): string[] {
  const stems = stemKey.split(' ');
  return stems.slice(1).map((_, index) => stems.slice(0, index + 1).join(' '));
}

function indexModifiers(
  language: Language,
): Pick<Lexicon, 'modifierByWord' | 'modifierPrefixes'> {
  const wordLists = LANGUAGE_DATA[language].grammar.modifiers;
  const modifierByWord = new Map<string, Modifier>();
  const modifierPrefixes: string[] = [];
  for (const modifier of MODIFIERS) {
    for (const listedWord of splitSearchKeys(wordLists[modifier.id])) {
      const word = listedWord.replace('-', '');
      modifierByWord.set(word, modifier);
      if (listedWord.endsWith('-')) modifierPrefixes.push(word);
    }
  }
  return { modifierByWord, modifierPrefixes };
}

export const getLexicon: (language: Language) => Lexicon = memoize(
  (language: Language) => {
    const grammar = getGrammar(language);
    const fullNames = getCatalogNames(language);
    const names = fullNames.concat(
      fullNames.flatMap(name => getVariants(name, grammar)),
    );
    const descriptors = splitSearchKeys(
      LANGUAGE_DATA[language].grammar.descriptors,
    );
    return {
      grammar,
      entryByPhrase: indexEntries(names, name => name.words.join('')),
      entryByStemKey: indexEntries(names, name => name.stemKey),
      partialStemKeys: new Set(names.flatMap(getPartialKeys)),
      nameWords: new Set(fullNames.flatMap(name => name.words)),
      descriptors: new Set(descriptors),
      descriptorStems: new Set(descriptors.map(word => getStem(word, grammar))),
      ...indexModifiers(language),
    };
  },
);

/** True for an amount, a container, a cut or a quality: "500", "bag", "organic". */
export function isDescriptor(word: string, lexicon: Lexicon): boolean {
  return (
    Number.isInteger(Number(word)) ||
    lexicon.modifierByWord.has(word) ||
    lexicon.descriptorStems.has(getStem(word, lexicon.grammar))
  );
}

/** `stemKey` is the stem key of `words`. */
export function findEntry(
  words: string[],
  stemKey: string,
  lexicon: Lexicon,
): CatalogEntry | undefined {
  const phrase = words.join('');
  // Spelling separates words with one stem: "pesca" (peach) and "pesce" (fish).
  const exactEntry = lexicon.entryByPhrase.get(phrase);
  if (exactEntry) return exactEntry;

  // "sweet" is a descriptor, not the singular of "sweets".
  const isGrammarWord =
    lexicon.descriptors.has(phrase) || lexicon.grammar.prepositions.has(phrase);
  return isGrammarWord ? undefined : lexicon.entryByStemKey.get(stemKey);
}
