import type { UserData } from '@app/data/entities';
import { DEFAULT_LOCATION } from '@app/data/locations';

import { defineOperation } from './defineOperation';
import { readDraft } from './tables/readDraft';

function relocateItems(
  userData: UserData,
  oldLocation: string,
  location: string,
): void {
  for (const item of Object.values(readDraft(userData.inventory))) {
    if (item.location === oldLocation)
      userData.inventory[item.productId] = { ...item, location };
  }
}

const addLocation = defineOperation(
  (name: string) => name,
  ({ settings }, name) => {
    if (!settings.customLocations.includes(name))
      settings.customLocations.push(name);
  },
);

const renameLocation = defineOperation(
  (input: { oldName: string; newName: string }) => input,
  (userData, { oldName, newName }) => {
    const { settings } = userData;
    settings.customLocations = settings.customLocations.map(name =>
      name === oldName ? newName : name,
    );
    relocateItems(userData, oldName, newName);
  },
);

const deleteLocation = defineOperation(
  (location: string) => location,
  (userData, location) => {
    const { settings } = userData;
    settings.customLocations = settings.customLocations.filter(
      name => name !== location,
    );
    relocateItems(userData, location, DEFAULT_LOCATION);
  },
);

export const locationOperations = {
  addLocation,
  renameLocation,
  deleteLocation,
};
