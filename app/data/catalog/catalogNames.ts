import memoize from 'lodash-es/memoize';

import type { Language } from '@app/data/languages';
import { getSearchKey } from '@app/data/text';

import { type CatalogEntry, getCatalogEntries } from './catalogEntries';
import { getGrammar, getStemKey, splitWords } from './grammar';

export interface CatalogName {
  entry: CatalogEntry;
  text: string;
  searchKey: string;
  words: string[];
  stemKey: string;
}

/** Every display name and synonym, in the order of `getCatalogEntries`. */
export const getCatalogNames: (language: Language) => CatalogName[] = memoize(
  (language: Language) => {
    const grammar = getGrammar(language);
    return getCatalogEntries(language).flatMap(entry =>
      [entry.displayName, ...entry.synonyms].map(text => {
        const searchKey = getSearchKey(text);
        const words = splitWords(searchKey, grammar);
        const stemKey = getStemKey(words, grammar);
        return { entry, text, searchKey, words, stemKey };
      }),
    );
  },
);
