import type { KeyValueStorage } from '@app/services/types';

type Entries = Record<string, string>;

export interface FakeStorage extends KeyValueStorage {
  /** The argument of every `setMany` call, including calls that failed. */
  readonly setManyCalls: Entries[];
  getEntries(): Entries;
  /** Reads reject with `error` until it is set to undefined. */
  setReadError(error: Error | undefined): void;
  /** Writes and removals reject with `error` until it is set to undefined. */
  setWriteError(error: Error | undefined): void;
}

export function createFakeStorage(initialEntries: Entries = {}): FakeStorage {
  const values = new Map(Object.entries(initialEntries));
  const setManyCalls: Entries[] = [];
  let readError: Error | undefined;
  let writeError: Error | undefined;

  return {
    setManyCalls,
    getEntries: () => Object.fromEntries(values),
    setReadError(error) {
      readError = error;
    },
    setWriteError(error) {
      writeError = error;
    },
    async getAllKeys() {
      if (readError) {
        throw readError;
      }
      return [...values.keys()];
    },
    async getMany(keys) {
      if (readError) {
        throw readError;
      }
      return Object.fromEntries(
        keys.map(key => [key, values.get(key) ?? null]),
      );
    },
    async setMany(entries) {
      setManyCalls.push({ ...entries });
      if (writeError) {
        throw writeError;
      }
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    async removeMany(keys) {
      if (writeError) {
        throw writeError;
      }
      keys.forEach(key => values.delete(key));
    },
  };
}
