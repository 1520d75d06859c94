import type { UserData } from '@app/data/entities';

/**
 * Immer traverses every value that is not frozen. Freezing the tables and their
 * direct entries keeps the first operation from visiting the whole history.
 */
export function freezeTables(userData: UserData): UserData {
  for (const table of Object.values(userData)) {
    Object.values(table).forEach(Object.freeze);
    Object.freeze(table);
  }
  return Object.freeze(userData);
}
