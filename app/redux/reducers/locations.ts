import difference from 'lodash-es/difference';
import uniq from 'lodash-es/uniq';

import type { Settings, UserData } from '@app/data/entities';
import { BUILT_IN_LOCATIONS, DEFAULT_LOCATION } from '@app/data/locations';

import { defineOperation } from './defineOperation';
import { readDraft } from './tables/readDraft';

function setCustomLocations(settings: Settings, names: string[]): void {
  settings.customLocations = difference(uniq(names), BUILT_IN_LOCATIONS);
}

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
    setCustomLocations(settings, [...settings.customLocations, name]);
  },
);

const renameLocation = defineOperation(
  (input: { oldName: string; newName: string }) => input,
  (userData, { oldName, newName }) => {
    const { settings } = userData;
    setCustomLocations(
      settings,
      settings.customLocations.map(name => (name === oldName ? newName : name)),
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
