import uniqBy from 'lodash-es/uniqBy';
import upperFirst from 'lodash-es/upperFirst';

import type { Language } from '@app/data/languages';
import { getSearchKey } from '@app/data/text';

import {
  type CatalogEntry,
  type Classification,
  getCatalogEntries,
} from './catalogEntries';
import { type CatalogName, getCatalogNames } from './catalogNames';
import { getGrammar, getStemKey, splitWords } from './grammar';

const COMMON_PRODUCT_COUNT = 24;
const MAX_RESULT_COUNT = 50;

export interface CatalogProduct extends Classification {
  id: string;
  name: string;
}

function createCatalogProduct(
  entry: CatalogEntry,
  name: string,
): CatalogProduct {
  return { id: entry.id, name: upperFirst(name), ...entry.classification };
}

function isDisplayName(name: CatalogName): boolean {
  return name.text === name.entry.displayName;
}

/** Best match first. A name is repeated for each way in which it matches. */
function findMatchingNames(
  queryKey: string,
  language: Language,
): CatalogName[] {
  const grammar = getGrammar(language);
  const queryStemKey = getStemKey(splitWords(queryKey, grammar), grammar);
  const matches = getCatalogNames(language).filter(
    name => name.searchKey.includes(queryKey) || name.stemKey === queryStemKey,
  );
  const prefixMatches = matches.filter(name =>
    name.searchKey.startsWith(queryKey),
  );
  const laterWordPrefix = ` ${queryKey}`;
  return [
    prefixMatches.filter(name => name.searchKey === queryKey),
    prefixMatches.filter(isDisplayName),
    matches.filter(name => name.stemKey === queryStemKey),
    prefixMatches,
    matches.filter(name => name.searchKey.includes(laterWordPrefix)),
    matches,
  ].flat();
}

/** Each entry appears once, named by a synonym only if its display name does not match. */
export function searchCatalog(
  query: string,
  language: Language,
): CatalogProduct[] {
  const queryKey = getSearchKey(query);
  if (queryKey === '') return [];

  const matches = findMatchingNames(queryKey, language);
  const displayNameMatches = new Set(
    matches.filter(isDisplayName).map(name => name.entry),
  );
  return uniqBy(matches, name => name.entry)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ entry, text }) =>
      createCatalogProduct(
        entry,
        displayNameMatches.has(entry) ? entry.displayName : text,
      ),
    );
}

/** Most commonly bought first. */
export function getCommonCatalogProducts(language: Language): CatalogProduct[] {
  return getCatalogEntries(language)
    .slice(0, COMMON_PRODUCT_COUNT)
    .map(entry => createCatalogProduct(entry, entry.displayName));
}
