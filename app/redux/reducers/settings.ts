import type { Settings } from '@app/data/entities';

import { defineOperation } from './defineOperation';

const updateSettings = defineOperation(
  (changes: Partial<Settings>) => changes,
  (userData, changes) => {
    Object.assign(userData.settings, changes);
  },
);

export const settingsOperations = { updateSettings };
