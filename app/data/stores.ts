import type { Store } from './entities';
import { getNameKey } from './text';

/** Also finds a removed store, because its name stays reserved. */
export function findStoreByName(
  stores: Record<string, Store>,
  name: string,
): Store | undefined {
  const nameKey = getNameKey(name);
  return Object.values(stores).find(
    store => getNameKey(store.name) === nameKey,
  );
}

export function createNewStore(id: string, name: string): Store {
  return {
    id,
    name,
    deleted: false,
    categoryOrder: [],
    isCategoryOrderManual: false,
  };
}
