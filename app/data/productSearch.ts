import flatten from 'lodash-es/flatten';

import type { Product } from './entities';
import { sortByUseCount } from './products';
import { getSearchKey } from './text';
import { memoizeByReference } from './weakMemoize';

const getProductSearchKey = memoizeByReference((product: Product) =>
  getSearchKey(`${product.name} ${product.brand ?? ''}`),
);

function createKeyMatcher(query: string): (searchKey: string) => boolean {
  const words = getSearchKey(query).split(' ');
  return searchKey => words.every(word => searchKey.includes(word));
}

/** Matches a product whose name and brand contain every word of `query`. */
export function createProductMatcher(
  query: string,
): (product: Product) => boolean {
  const isMatch = createKeyMatcher(query);
  return product => isMatch(getProductSearchKey(product));
}

/** 0 for a name prefix, 1 for a word prefix, 2 for any other match. */
function getMatchRank(searchKey: string, queryKey: string): number {
  if (searchKey.startsWith(queryKey)) return 0;
  return searchKey.includes(` ${queryKey}`) ? 1 : 2;
}

/** Prefix matches first, then the most used. */
export function searchProducts(
  products: readonly Product[],
  query: string,
): Product[] {
  const queryKey = getSearchKey(query);
  const isMatch = createKeyMatcher(query);
  const matchesByRank: Product[][] = [[], [], []];
  products.forEach(product => {
    const searchKey = getProductSearchKey(product);
    if (isMatch(searchKey))
      matchesByRank[getMatchRank(searchKey, queryKey)]?.push(product);
  });
  return flatten(matchesByRank.map(sortByUseCount));
}

/** The range of `name` that matches `query`, for highlighting. */
export function findMatchRange(
  name: string,
  query: string,
): { start: number; end: number } | undefined {
  const queryKey = getSearchKey(query);
  if (!queryKey || !getSearchKey(name).includes(queryKey)) return undefined;

  // A search key can differ in length from its text, so its indexes do not apply.
  const isMatch = (start: number, end: number) =>
    getSearchKey(name.slice(start, end)).includes(queryKey);
  let end = 1;
  while (!isMatch(0, end)) end += 1;
  let start = end - 1;
  while (!isMatch(start, end)) start -= 1;
  return { start, end };
}
