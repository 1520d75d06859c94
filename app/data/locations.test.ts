import { getDefaultLocation } from './locations';

it.each([
  ['dairy', 'fridge'],
  ['frozen', 'freezer'],
  ['personalCare', 'bathroom'],
  ['produce', 'pantry'],
  ['Garden', 'pantry'],
  [undefined, 'pantry'],
])('gives the category %s the default location %s', (category, expected) => {
  expect(getDefaultLocation(category)).toBe(expected);
});
