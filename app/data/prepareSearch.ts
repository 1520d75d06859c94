import type { Product } from './entities';
import type { Language } from './languages';
import { searchCandidates } from './productCandidates';

/** An unknown name makes a search consult every index. */
const UNKNOWN_NAME = 'qxqxqx';

/** Builds the memoized indexes of `products` and the catalog ahead of a keystroke. */
export function prepareSearch(
  products: Record<string, Product>,
  market: { language: Language; region: string },
): void {
  searchCandidates(products, UNKNOWN_NAME, market);
}
