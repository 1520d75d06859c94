import type { UserData } from '@app/data/entities';
import { COUNT_LIMITS } from '@app/data/limits';
import { countNoteCharacters } from '@app/data/listItems';
import { countRecords } from '@app/data/monthlyTable';

export interface ExceededLimit {
  limitName: keyof typeof COUNT_LIMITS;
  limit: number;
}

export function checkCountLimit(
  limitName: ExceededLimit['limitName'],
  count: number,
): ExceededLimit | undefined {
  const limit = COUNT_LIMITS[limitName];
  return count > limit ? { limitName, limit } : undefined;
}

function getMaxLength(table: Record<string, unknown[]>): number {
  return Object.values(table).reduce(
    (maxLength, entries) => Math.max(maxLength, entries.length),
    0,
  );
}

export function findExceededLimit(
  userData: UserData,
): ExceededLimit | undefined {
  const { products, lists, listItems, priceRecords } = userData;
  return (
    checkCountLimit('products', Object.keys(products).length) ??
    checkCountLimit('lists', Object.keys(lists).length) ??
    checkCountLimit('itemsPerList', getMaxLength(listItems)) ??
    checkCountLimit(
      'noteCharactersPerList',
      Math.max(...Object.values(listItems).map(countNoteCharacters)),
    ) ??
    checkCountLimit('priceRecords', countRecords(priceRecords)) ??
    checkCountLimit('priceRecordsPerMonth', getMaxLength(priceRecords))
  );
}
