import groupBy from 'lodash-es/groupBy';
import sortBy from 'lodash-es/sortBy';
import union from 'lodash-es/union';

import { BUILT_IN_CATEGORIES } from './categories';
import type { ListRow } from './listTotals';
import { getCollator } from './text';

export interface CategoryGroup {
  /** Absent for the "Other" group. */
  category?: string;
  rows: ListRow[];
}

/** `storeOrder`, then the other built-in categories, then the other `categories`. */
export function completeCategoryOrder(
  storeOrder: readonly string[],
  categories: readonly string[],
): string[] {
  return union(storeOrder, BUILT_IN_CATEGORIES, categories);
}

/** Rows keep their order within a group. */
export function groupByCategory(
  rows: readonly ListRow[],
  storeOrder: readonly string[],
  locale: string,
): CategoryGroup[] {
  const rowsByCategory = new Map(
    Object.entries(groupBy(rows, row => row.product.category ?? '')),
  );
  const usedCategories = [...rowsByCategory.keys()]
    .filter(Boolean)
    .sort(getCollator(locale).compare);

  return [
    ...completeCategoryOrder(storeOrder, usedCategories),
    undefined,
  ].flatMap(category => {
    const groupRows = rowsByCategory.get(category ?? '');
    return groupRows ? { category, rows: groupRows } : [];
  });
}

/** The median ignores a walk back for one forgotten item. */
function getMedianIndex(
  categories: readonly string[],
  category: string,
): number | undefined {
  const indexes = categories.flatMap((value, index) =>
    value === category ? index : [],
  );
  return indexes[Math.floor((indexes.length - 1) / 2)];
}

/**
 * `checkedCategories` has one entry per check-off, in order. Those categories
 * swap positions among themselves, and all others stay where they are.
 */
export function learnCategoryOrder(
  storeOrder: readonly string[],
  checkedCategories: readonly string[],
): string[] {
  const visitedCategories = new Set(checkedCategories);
  const visitQueue = sortBy([...visitedCategories], category =>
    getMedianIndex(checkedCategories, category),
  );
  return completeCategoryOrder(storeOrder, checkedCategories).map(category =>
    visitedCategories.has(category)
      ? (visitQueue.shift() ?? category)
      : category,
  );
}
