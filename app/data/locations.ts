export const BUILT_IN_LOCATIONS = [
  'fridge',
  'pantry',
  'bathroom',
  'freezer',
] as const;

export const DEFAULT_LOCATION = 'pantry';

export type BuiltInLocation = (typeof BUILT_IN_LOCATIONS)[number];

const LOCATION_BY_CATEGORY = new Map<string | undefined, BuiltInLocation>([
  ['dairy', 'fridge'],
  ['frozen', 'freezer'],
  ['personalCare', 'bathroom'],
]);

export function isBuiltInLocation(
  location: string,
): location is BuiltInLocation {
  return BUILT_IN_LOCATIONS.some(builtIn => builtIn === location);
}

export function getDefaultLocation(category: string | undefined): string {
  return LOCATION_BY_CATEGORY.get(category) ?? DEFAULT_LOCATION;
}
