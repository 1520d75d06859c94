/** Inclusive maximum counts. */
export const COUNT_LIMITS = {
  products: 10_000,
  lists: 200,
  itemsPerList: 2_000,
  /** Keeps a list's stored value below Android's 2 MB read limit. */
  noteCharactersPerList: 200_000,
  priceRecords: 200_000,
  priceRecordsPerMonth: 5_000,
} as const;

type CountLimitName = keyof typeof COUNT_LIMITS;

/** Inclusive maximum text lengths. */
export const LENGTH_LIMITS = {
  listName: 60,
  productName: 80,
  brand: 80,
  storeName: 50,
  category: 40,
  location: 40,
  note: 500,
  pastedText: 100_000,
} as const;

/** Exclusive upper bound. */
export const QUANTITY_LIMIT = 1_000_000;

/** Exclusive upper bound of an entered price. */
export const PRICE_LIMIT = 1_000_000_000;

export const MAX_FILE_MEGABYTES = 100;

export class LimitExceededError extends RangeError {
  constructor(
    readonly limitName: CountLimitName | 'quantity' | 'note',
    readonly limit: number,
    value: number,
  ) {
    super(`${limitName} value ${value} exceeds the limit ${limit}`);
  }
}

export function assertCountWithinLimit(
  limitName: CountLimitName,
  count: number,
): void {
  if (count > COUNT_LIMITS[limitName]) {
    throw new LimitExceededError(limitName, COUNT_LIMITS[limitName], count);
  }
}

export function assertQuantityWithinLimit(quantity: number): void {
  if (quantity >= QUANTITY_LIMIT) {
    throw new LimitExceededError('quantity', QUANTITY_LIMIT, quantity);
  }
}

export function assertNoteWithinLimit(note: string): void {
  if (note.length > LENGTH_LIMITS.note) {
    throw new LimitExceededError('note', LENGTH_LIMITS.note, note.length);
  }
}
