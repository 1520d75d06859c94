import memoize from 'lodash-es/memoize';
import uniqBy from 'lodash-es/uniqBy';
import upperFirst from 'lodash-es/upperFirst';

import { getCommonCatalogProducts, searchCatalog } from './catalog/catalog';
import type { Classification } from './catalog/catalogEntries';
import { getCatalogNames } from './catalog/catalogNames';
import { classifyProduct } from './catalog/classifyProduct';
import { isBuiltInCategory } from './categories';
import type { Product } from './entities';
import type { Language } from './languages';
import type { LookupOutcome } from './lookupCache';
import {
  findProductByName,
  getQuickPicks,
  type ProductCandidate,
  QUICK_PICK_COUNT,
} from './products';
import { searchProducts } from './productSearch';
import { getTableValues } from './tableEntries';
import { getNameKey } from './text';
import {
  type Amount,
  getDefaultAmount,
  isCountUnit,
  localizeUnit,
  type Unit,
} from './units';

const MAX_SAVED_RESULT_COUNT = 12;
const MAX_CATALOG_RESULT_COUNT = 6;

type ProductTable = Record<string, Product>;

interface Market {
  language: Language;
  region: string;
}

export interface CandidateSearch {
  /** The user's products, then catalog entries. */
  results: ProductCandidate[];
  /** The result that has exactly the searched name, else a new product with it. */
  typedCandidate: ProductCandidate;
  hasExactMatch: boolean;
}

/** Omits a catalog entry's id, because a candidate's `id` marks a saved product. */
function toCandidate(
  name: string,
  classification: Classification | undefined,
  { region }: Market,
): ProductCandidate {
  const { category, imageId, defaultUnit = 'pcs' } = classification ?? {};
  return {
    name,
    category,
    imageId,
    defaultUnit: localizeUnit(defaultUnit, region),
  };
}

const indexCatalogNames = memoize(
  (language: Language) =>
    new Map(
      getCatalogNames(language).map(({ text }) => [
        getNameKey(text),
        upperFirst(text),
      ]),
    ),
);

/** A catalog name gets the catalog's capitalization. Any other stays as typed. */
export function createCandidate(
  name: string,
  market: Market,
): ProductCandidate {
  const catalogName = indexCatalogNames(market.language).get(getNameKey(name));
  return toCandidate(
    catalogName ?? name,
    classifyProduct(name, market.language),
    market,
  );
}

export function searchCandidates(
  products: ProductTable,
  name: string,
  market: Market,
): CandidateSearch {
  const savedResults = searchProducts(getTableValues(products), name).slice(
    0,
    MAX_SAVED_RESULT_COUNT,
  );
  const catalogEntries = uniqBy(
    searchCatalog(name, market.language).slice(0, MAX_CATALOG_RESULT_COUNT),
    'name',
  );
  // The catalog also matches inflections, which the search of saved names misses.
  const catalogResults = catalogEntries.map(
    entry =>
      findProductByName(products, entry.name) ??
      toCandidate(entry.name, entry, market),
  );

  const savedMatch = findProductByName(products, name);
  const exactMatch =
    savedMatch ??
    catalogResults.find(result => getNameKey(result.name) === getNameKey(name));
  return {
    results: [
      ...new Set([
        ...(savedMatch ? [savedMatch] : []),
        ...savedResults,
        ...catalogResults,
      ]),
    ],
    typedCandidate: exactMatch ?? createCandidate(name, market),
    hasExactMatch: exactMatch !== undefined,
  };
}

/** Common catalog entries fill the grid until the user's own products do. */
export function getQuickPickCandidates(
  products: ProductTable,
  market: Market,
): ProductCandidate[] {
  const quickPicks = getQuickPicks(getTableValues(products));
  const freeSlotCount = QUICK_PICK_COUNT - quickPicks.length;
  if (freeSlotCount <= 0) return quickPicks;

  const commonCandidates = getCommonCatalogProducts(market.language)
    .map(
      entry =>
        findProductByName(products, entry.name) ??
        toCandidate(entry.name, entry, market),
    )
    .filter(candidate => !quickPicks.some(({ id }) => id === candidate.id));
  return [...quickPicks, ...commonCandidates.slice(0, freeSlotCount)];
}

/** A number without a unit counts pieces of what is weighed: "6 apples" is not 6 kg. */
export function completeAmount(
  { quantity, unit }: Partial<Amount>,
  usualUnit: Unit,
): Amount {
  if (quantity === undefined) return getDefaultAmount(unit ?? usualUnit);

  const isCounted =
    isCountUnit(usualUnit) || usualUnit === 'l' || usualUnit === 'gal';
  return { quantity, unit: unit ?? (isCounted ? usualUnit : 'pcs') };
}

/** A built-in looked-up category wins over the name's, which wins over any other. */
export function createLookupCandidate(
  { status, name = '', brand, category }: LookupOutcome,
  language: Language,
): ProductCandidate {
  const classification = classifyProduct(name, language);
  return {
    name,
    brand,
    category: isBuiltInCategory(category)
      ? category
      : (classification?.category ?? category),
    imageId: classification?.imageId,
    defaultUnit: 'pcs',
    source: status === 'found' ? 'lookup' : 'manual',
  };
}
