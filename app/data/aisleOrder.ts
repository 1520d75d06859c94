import groupBy from 'lodash-es/groupBy';
import orderBy from 'lodash-es/orderBy';
import partition from 'lodash-es/partition';
import sortBy from 'lodash-es/sortBy';

import { BUILT_IN_CATEGORIES, isBuiltInCategory } from './categories';
import type { ListItem } from './entities';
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
  return [...new Set([...storeOrder, ...BUILT_IN_CATEGORIES, ...categories])];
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
  const customCategories = [...rowsByCategory.keys()]
    .filter(category => category !== '' && !isBuiltInCategory(category))
    .sort(getCollator(locale).compare);

  return [...completeCategoryOrder(storeOrder, customCategories), undefined]
    .map(category => ({
      category,
      rows: rowsByCategory.get(category ?? '') ?? [],
    }))
    .filter(group => group.rows.length > 0);
}

/** The cart is ordered by check-off, latest first. `getShownItem` gives the item state that positions a row. */
export function groupListRows(
  rows: readonly ListRow[],
  getShownItem: (row: ListRow) => ListItem,
  storeOrder: readonly string[],
  locale: string,
): { categoryGroups: CategoryGroup[]; cartRows: ListRow[] } {
  const [cartRows, uncheckedRows] = partition(
    rows,
    row => getShownItem(row).checked,
  );
  return {
    categoryGroups: groupByCategory(uncheckedRows, storeOrder, locale),
    cartRows: orderBy(cartRows, row => getShownItem(row).checkedAt, 'desc'),
  };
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
