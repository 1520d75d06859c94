import { toLocalDate } from '@app/data/dates';
import { createEmptyUserData } from '@app/data/userData';
import { createUnsavedState } from '@app/redux/persistence/loadState';
import { writeState } from '@app/redux/persistence/writeState';
import type { Services } from '@app/services/types';

import { documentStorage } from './browserFiles';
import { createDemoHousehold } from './demo/createDemoHousehold';
import {
  createExtremeHousehold,
  createMinimalHousehold,
} from './demo/edgeCases';
import { getEnumParameter, removeParameterFromUrl } from './parameters';

export const DATA_SETS = [
  'demo',
  'empty',
  'minimal',
  'extreme',
  'unreadable',
] as const;

const DATA_FACTORIES = {
  demo: createDemoHousehold,
  empty: createEmptyUserData,
  minimal: createMinimalHousehold,
  extreme: createExtremeHousehold,
  unreadable: createDemoHousehold,
};

/** Applies the `data` parameter once. A first visit gets the demo household. */
export async function prepareStorage({
  storage,
  deviceLocale,
}: Services): Promise<void> {
  const storedKeys = await storage.getAllKeys();
  const dataSet = getEnumParameter('data', DATA_SETS);
  if (!dataSet && storedKeys.length > 0) return;

  const currency = deviceLocale.getCurrency();
  const userData = DATA_FACTORIES[dataSet ?? 'demo'](
    currency,
    toLocalDate(new Date()),
  );
  await documentStorage.clear();
  await writeState(storage, createUnsavedState(userData, storedKeys));
  if (dataSet === 'unreadable') await storage.setMany({ lists: '{"truncated' });
  removeParameterFromUrl('data');
}
