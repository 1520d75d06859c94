/** In default aisle order. Any other category string is user-defined. */
export const BUILT_IN_CATEGORIES = [
  'produce',
  'bakery',
  'dairy',
  'meat',
  'pantry',
  'condiments',
  'snacks',
  'beverages',
  'frozen',
  'household',
  'personalCare',
  'baby',
  'pets',
] as const;

export type BuiltInCategory = (typeof BUILT_IN_CATEGORIES)[number];

export function isBuiltInCategory(
  category: string | undefined,
): category is BuiltInCategory {
  return BUILT_IN_CATEGORIES.some(builtIn => builtIn === category);
}
