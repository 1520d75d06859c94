import flatten from 'lodash-es/flatten';
import groupBy from 'lodash-es/groupBy';

import type { Product } from './entities';
import { getTableValues } from './tableEntries';
import { getNameKey } from './text';
import { memoizeByReference } from './weakMemoize';

export const QUICK_PICK_COUNT = 12;

/** A saved product, or without `id`, one that is created when it is first used. */
export type ProductCandidate = Pick<Product, 'name' | 'defaultUnit'> &
  Partial<Product>;

export function createProduct(
  candidate: ProductCandidate,
  id: string,
): Product {
  return {
    barcodes: [],
    pinned: false,
    useCount: 0,
    source: 'manual',
    ...candidate,
    id,
  };
}

const getProductNameKey = memoizeByReference((product: Product) =>
  getNameKey(product.name),
);

/** Of the products that share a name key, the most used one is indexed. */
const indexProductsByName = memoizeByReference(
  (products: Record<string, Product>) => {
    const index = new Map<string, Product>();
    getTableValues(products).forEach(product => {
      const nameKey = getProductNameKey(product);
      const indexedUseCount = index.get(nameKey)?.useCount ?? -1;
      if (product.useCount > indexedUseCount) index.set(nameKey, product);
    });
    return index;
  },
);

export function findProductByName(
  products: Record<string, Product>,
  name: string,
): Product | undefined {
  // An empty search field must not rebuild the index after every addition.
  if (name === '') return undefined;
  return indexProductsByName(products).get(getNameKey(name));
}

/** The saved product that `candidate` stands for, if there is one. */
export function findCandidateProduct(
  products: Record<string, Product>,
  { id, name }: ProductCandidate,
): Product | undefined {
  return id ? products[id] : findProductByName(products, name);
}

/** Most used first. Products with equal counts keep their order. */
export function sortByUseCount(products: readonly Product[]): Product[] {
  // Integer keys enumerate in ascending order. Without a JIT, this is four times
  // as fast as a comparator for thousands of products.
  const productsByUseCount = groupBy(products, product => product.useCount);
  return flatten(Object.values(productsByUseCount).reverse());
}

/** The pinned products, then the most used of the others. */
export function getQuickPicks(products: readonly Product[]): Product[] {
  const pinnedProducts = products.filter(product => product.pinned);
  const usedProducts = products.filter(
    product => !product.pinned && product.useCount > 0,
  );
  return [
    ...sortByUseCount(pinnedProducts),
    ...sortByUseCount(usedProducts).slice(0, QUICK_PICK_COUNT),
  ];
}
