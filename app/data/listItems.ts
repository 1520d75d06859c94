import { toLocalDate } from './dates';
import type { ListItem, Product } from './entities';
import { assertNoteWithinLimit, assertQuantityWithinLimit } from './limits';
import { mergeAmounts } from './units';

type UncheckedFields = Pick<
  ListItem,
  'id' | 'listId' | 'productId' | 'quantity' | 'unit' | 'note'
>;

/** An unchecked item that is linked to no purchase, price or stock. */
export function createUncheckedItem(fields: UncheckedFields): ListItem {
  const { id, listId, productId, quantity, unit, note } = fields;
  return {
    id,
    listId,
    productId,
    quantity,
    unit,
    note,
    checked: false,
    transferred: false,
  };
}

function mergeNotes(first?: string, second?: string): string | undefined {
  if (!first || !second || first === second) return first || second;

  const note = `${first}; ${second}`;
  assertNoteWithinLimit(note);
  return note;
}

/** Raises an unchecked item of the same product if the units convert, else appends. */
export function addOrMergeItem(
  items: readonly ListItem[],
  newItem: ListItem,
  product: Product | undefined,
): ListItem[] {
  assertNoteWithinLimit(newItem.note ?? '');
  const candidates = items.filter(
    item => item.productId === newItem.productId && !item.checked,
  );
  for (const candidate of candidates) {
    const amount = mergeAmounts(candidate, newItem, product?.packageSize);
    if (!amount) continue;

    assertQuantityWithinLimit(amount.quantity);
    const note = mergeNotes(candidate.note, newItem.note);
    return items.map(item =>
      item === candidate ? { ...item, ...amount, note } : item,
    );
  }

  assertQuantityWithinLimit(newItem.quantity);
  return [...items, newItem];
}

export function isCheckedBefore(item: ListItem, localDate: string): boolean {
  return (
    item.checkedAt !== undefined &&
    toLocalDate(new Date(item.checkedAt)) < localDate
  );
}

export function countNoteCharacters(items: readonly ListItem[]): number {
  return items.reduce((count, item) => count + (item.note?.length ?? 0), 0);
}
