import type { ShoppingList, UserData } from '@app/data/entities';
import { assertCountWithinLimit } from '@app/data/limits';

export type ListFields = Pick<ShoppingList, 'name' | 'imageId' | 'storeId'>;

export function insertList(
  userData: UserData,
  id: string,
  fields: ListFields,
  timestamp: string,
): void {
  const sortIndexes = Object.values(userData.lists).map(list => list.sortIndex);
  assertCountWithinLimit('lists', sortIndexes.length + 1);

  userData.lists[id] = {
    id,
    name: fields.name,
    imageId: fields.imageId,
    storeId: fields.storeId,
    sortIndex: Math.max(-1, ...sortIndexes) + 1,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
  userData.listItems[id] = [];
}

export function markListUpdated(
  userData: UserData,
  listId: string,
  timestamp: string,
): void {
  const list = userData.lists[listId];
  if (list) list.updatedAt = timestamp;
}
