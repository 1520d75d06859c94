import memoize from 'lodash-es/memoize';
import sortBy from 'lodash-es/sortBy';
import union from 'lodash-es/union';

import {
  BUILT_IN_CATEGORIES,
  type BuiltInCategory,
} from '@app/data/categories';
import type { Language } from '@app/data/languages';
import type { Unit } from '@app/data/units';

import entriesByCategory from './entries.json';
import entryLists from './entryLists.json';
import { LANGUAGE_DATA, splitList } from './languageData';

export interface Classification {
  category: BuiltInCategory;
  imageId: string;
  defaultUnit: Unit;
}

export interface CatalogEntry {
  id: string;
  displayName: string;
  synonyms: string[];
  classification: Classification;
  /** True if other products use the name as a flavor: "lemon", "honey". */
  isIngredient: boolean;
}

function readEntries(language: Language): CatalogEntry[] {
  const { names } = LANGUAGE_DATA[language];
  const ingredientIds = new Set(splitList(entryLists.ingredients));
  return BUILT_IN_CATEGORIES.flatMap(category =>
    Object.entries(entriesByCategory[category]).map(([id, fields]) => {
      const [displayName = id, ...synonyms] = splitList(names[id] ?? '');
      const classification = {
        category,
        imageId: fields.imageId,
        // JSON strings have no literal types; catalogData.test.ts checks them.
        defaultUnit: fields.defaultUnit as Unit,
      };
      const isIngredient = category === 'produce' || ingredientIds.has(id);
      return { id, displayName, synonyms, classification, isIngredient };
    }),
  );
}

/** Commonly bought entries first, then the rest in the order of entries.json. */
export const getCatalogEntries: (language: Language) => CatalogEntry[] =
  memoize((language: Language) => {
    const popularIds = union(
      splitList(entryLists.quickPicks[language]),
      splitList(entryLists.frequent),
    );
    const rankById = new Map(popularIds.map((id, rank) => [id, rank]));
    return sortBy(
      readEntries(language),
      entry => rankById.get(entry.id) ?? popularIds.length,
    );
  });
