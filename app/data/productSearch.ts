import type { Product } from './entities';
import { memoizeByReference } from './memoizeByReference';
import { getSearchKey } from './text';

const getProductSearchKey = memoizeByReference((product: Product) =>
  getSearchKey(`${product.name} ${product.brand ?? ''}`),
);

/** Matches a product whose name and brand contain every word of `query`. */
export function createProductMatcher(
  query: string,
): (product: Product) => boolean {
  const words = getSearchKey(query).split(' ').filter(Boolean);
  return product =>
    words.every(word => getProductSearchKey(product).includes(word));
}

/** 0 for a name prefix, 1 for a word prefix, 2 for any other match. */
function getMatchRank(product: Product, queryKey: string): number {
  const searchKey = getProductSearchKey(product);
  if (searchKey.startsWith(queryKey)) return 0;
  return searchKey.includes(` ${queryKey}`) ? 1 : 2;
}

/** Prefix matches first, then the most used. */
export function searchProducts(
  products: readonly Product[],
  query: string,
): Product[] {
  const queryKey = getSearchKey(query);
  return products
    .filter(createProductMatcher(query))
    .map(product => ({ product, rank: getMatchRank(product, queryKey) }))
    .sort(
      (first, second) =>
        first.rank - second.rank ||
        second.product.useCount - first.product.useCount,
    )
    .map(({ product }) => product);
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
