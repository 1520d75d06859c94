import type { ListItem, UserData } from '@app/data/entities';
import { assertCountWithinLimit } from '@app/data/limits';
import { addOrMergeItem, countNoteCharacters } from '@app/data/listItems';

import { readDraft } from './readDraft';

export type ListItemKey = Pick<ListItem, 'id' | 'listId'>;

/** Plain items, which the functions below replace instead of mutating. */
export function getListItems(
  userData: UserData,
  listId: string,
): readonly ListItem[] {
  return readDraft(userData.listItems[listId] ?? []);
}

export function findListItem(
  userData: UserData,
  { id, listId }: ListItemKey,
): ListItem | undefined {
  return getListItems(userData, listId).find(item => item.id === id);
}

function saveListItems(
  userData: UserData,
  listId: string,
  items: ListItem[],
): void {
  assertCountWithinLimit('itemsPerList', items.length);
  assertCountWithinLimit('noteCharactersPerList', countNoteCharacters(items));
  userData.listItems[listId] = items;
}

export function replaceListItem(userData: UserData, item: ListItem): void {
  const items = getListItems(userData, item.listId).map(existing =>
    existing.id === item.id ? item : existing,
  );
  saveListItems(userData, item.listId, items);
}

/** Returns the removed items. */
export function removeListItems(
  userData: UserData,
  listId: string,
  isMatch: (item: ListItem) => boolean,
): ListItem[] {
  const items = getListItems(userData, listId);
  const removedItems = items.filter(isMatch);
  if (removedItems.length > 0) {
    userData.listItems[listId] = items.filter(item => !isMatch(item));
  }
  return removedItems;
}

/** Adds an unchecked `item` to its list, merging it where possible. */
export function insertListItem(userData: UserData, item: ListItem): void {
  const product = userData.products[item.productId];
  const items = addOrMergeItem(
    getListItems(userData, item.listId),
    item,
    product,
  );
  saveListItems(userData, item.listId, items);
}

export function moveUncheckedItems(
  userData: UserData,
  {
    listId,
    itemIds,
    targetListId,
  }: { listId: string; itemIds: string[]; targetListId: string },
): void {
  const movedIds = new Set(itemIds);
  const movedItems = removeListItems(
    userData,
    listId,
    item => movedIds.has(item.id) && !item.checked,
  );
  for (const item of movedItems) {
    insertListItem(userData, { ...item, listId: targetListId });
  }
}
