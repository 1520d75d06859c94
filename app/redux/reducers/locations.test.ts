import { selectLocations } from '@app/redux/selectors/inventory';
import { operations } from '@app/redux/userDataSlice';
import { createTestStore } from '@test/createTestStore';
import { buildInventoryItem } from '@test/factories';

const { addLocation, deleteLocation } = operations;
const fixture = {
  settings: { customLocations: ['Cellar', 'Garage'] },
  inventory: [buildInventoryItem({ location: 'Cellar' })],
};

function renameCellar(newName: string) {
  return operations.renameLocation({ oldName: 'Cellar', newName });
}

it('lists an added location after the built-in ones', () => {
  const { dispatch, getState } = createTestStore();
  dispatch(addLocation('Attic'));

  expect(selectLocations(getState())).toEqual([
    'fridge',
    'pantry',
    'bathroom',
    'freezer',
    'Attic',
  ]);
});

it.each(['Cellar', 'fridge'])('does not add %s a second time', name => {
  const { dispatch, getState } = createTestStore(fixture);
  dispatch(addLocation(name));

  expect(selectLocations(getState())).toHaveLength(6);
});

it.each([
  ['renaming', renameCellar('Attic'), 'Attic', ['Attic', 'Garage']],
  [
    'renaming to another location',
    renameCellar('Garage'),
    'Garage',
    ['Garage'],
  ],
  ['renaming to a built-in one', renameCellar('fridge'), 'fridge', ['Garage']],
  ['deleting', deleteLocation('Cellar'), 'pantry', ['Garage']],
])(
  'moves the items of a location on %s',
  (_name, action, location, customLocations) => {
    const { dispatch, getStock, getUserData } = createTestStore(fixture);
    dispatch(action);

    expect(getStock()?.location).toBe(location);
    expect(getUserData().settings.customLocations).toEqual(customLocations);
  },
);
