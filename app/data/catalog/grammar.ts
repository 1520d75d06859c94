import memoize from 'lodash-es/memoize';

import type { Language } from '@app/data/languages';
import { getSearchKey } from '@app/data/text';

import { LANGUAGE_DATA, splitList } from './languageData';

const MIN_STEM_LENGTH = 3;
const MAX_ENDING_LENGTH = 5;

// A number or a run of one script. Search keys have no capitals or katakana.
const WORD_PATTERN = /[a-z]+|\d+|[а-яґєії]+|[ぁ-ゖー々一-鿿]+/g;
const UKRAINIAN_APOSTROPHE_PATTERN = /'(?=[єїюя])/g;

export interface Grammar {
  isHeadLast: boolean;
  hasFreeWordOrder: boolean;
  /** Set if a separate singular noun can qualify the next word, as in English. */
  pluralEnding?: string;
  /** `undefined` if the language does not join nouns into one word. */
  minCompoundHeadLength?: number;
  replacementByEnding: Map<string, string>;
  prepositions: Set<string>;
  ignoredWords: Set<string>;
}

export function splitSearchKeys(commaSeparatedList: string): string[] {
  return splitList(getSearchKey(commaSeparatedList));
}

export const getGrammar: (language: Language) => Grammar = memoize(
  (language: Language) => {
    const { grammar } = LANGUAGE_DATA[language];
    return {
      isHeadLast: grammar.headPosition === 'last',
      hasFreeWordOrder: grammar.hasFreeWordOrder ?? false,
      pluralEnding: grammar.pluralEnding,
      minCompoundHeadLength: grammar.minCompoundHeadLength,
      replacementByEnding: new Map(Object.entries(grammar.endings)),
      prepositions: new Set(splitSearchKeys(grammar.prepositions)),
      ignoredWords: new Set(splitSearchKeys(grammar.ignoredWords)),
    };
  },
);

/** Omits articles and conjunctions: "mac and cheese" equals "mac & cheese". */
export function splitWords(searchKey: string, grammar: Grammar): string[] {
  const words =
    searchKey.replace(UKRAINIAN_APOSTROPHE_PATTERN, '').match(WORD_PATTERN) ??
    [];
  return words.filter(word => !grammar.ignoredWords.has(word));
}

/** Replaces the longest inflectional ending, so all forms share one stem. */
export function getStem(word: string, grammar: Grammar): string {
  const firstIndex = Math.max(1, word.length - MAX_ENDING_LENGTH);
  for (let index = firstIndex; index < word.length; index++) {
    const replacement = grammar.replacementByEnding.get(word.slice(index));
    if (replacement === undefined) continue;

    const stem = word.slice(0, index) + replacement;
    if (stem.length >= MIN_STEM_LENGTH) return stem;
  }
  return word;
}

export function getStemKey(words: string[], grammar: Grammar): string {
  return words.map(word => getStem(word, grammar)).join(' ');
}
