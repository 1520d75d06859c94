import { memoizeByReference } from './weakMemoize';

// Enumerating thousands of keys takes milliseconds, so each version of an
// immutable table is enumerated once.

export const getTableKeys: (table: object) => readonly string[] =
  memoizeByReference((table: object) => Object.keys(table));

export function getTableValues<Value>(table: Record<string, Value>): Value[] {
  return getTableKeys(table).map(key => table[key] as Value);
}
