import {
  BUILT_IN_CATEGORIES,
  type BuiltInCategory,
} from '@app/data/categories';

import type { Classification } from './catalogEntries';
import type { GrammarFile } from './languageData';

/** A word that moves a product to another category, such as "frozen". */
export interface Modifier {
  id: keyof GrammarFile['modifiers'];
  sourceCategories: readonly BuiltInCategory[];
  targetCategory: BuiltInCategory;
  /** Replaces the product's picture. */
  imageId?: string;
  /** If set, the modifier also classifies a name that matches no entry. */
  fallbackImageId?: string;
}

function createPetModifier(id: Modifier['id'], imageId: string): Modifier {
  return {
    id,
    sourceCategories: BUILT_IN_CATEGORIES,
    targetCategory: 'pets',
    imageId,
    fallbackImageId: imageId,
  };
}

/** In order of precedence. */
export const MODIFIERS: readonly Modifier[] = [
  createPetModifier('dog', 'dog'),
  createPetModifier('cat', 'cat'),
  createPetModifier('pet', 'pawPrints'),
  {
    id: 'frozen',
    sourceCategories: [
      'produce',
      'bakery',
      'dairy',
      'meat',
      'pantry',
      'snacks',
    ],
    targetCategory: 'frozen',
    fallbackImageId: 'snowflake',
  },
  {
    id: 'canned',
    sourceCategories: ['produce', 'meat'],
    targetCategory: 'pantry',
    imageId: 'cannedFood',
  },
  { id: 'ground', sourceCategories: ['produce'], targetCategory: 'condiments' },
  { id: 'dried', sourceCategories: ['produce'], targetCategory: 'pantry' },
  {
    id: 'baby',
    // Before fresh food the word gives a size: "baby spinach", "baby back ribs".
    sourceCategories: [
      'dairy',
      'pantry',
      'snacks',
      'beverages',
      'household',
      'personalCare',
    ],
    targetCategory: 'baby',
    fallbackImageId: 'baby',
  },
  {
    id: 'bodyCare',
    sourceCategories: ['produce', 'dairy', 'pantry', 'condiments', 'household'],
    targetCategory: 'personalCare',
    imageId: 'lotion',
    fallbackImageId: 'lotion',
  },
  {
    id: 'cleaning',
    sourceCategories: [
      'produce',
      'dairy',
      'pantry',
      'condiments',
      'personalCare',
    ],
    targetCategory: 'household',
    imageId: 'bubbles',
    fallbackImageId: 'bubbles',
  },
  // An animal's name or adjective identifies a cut that the catalog lacks.
  {
    id: 'meat',
    sourceCategories: [],
    targetCategory: 'meat',
    fallbackImageId: 'meat',
  },
];

export function applyModifiers(
  classification: Classification,
  modifiers: Modifier[],
): Classification {
  const modifier = modifiers.find(({ sourceCategories }) =>
    sourceCategories.includes(classification.category),
  );
  if (!modifier) return classification;

  return {
    category: modifier.targetCategory,
    imageId: modifier.imageId ?? classification.imageId,
    defaultUnit: 'pcs',
  };
}

export function classifyByModifiers(
  modifiers: Modifier[],
): Classification | undefined {
  const modifier = modifiers.find(({ fallbackImageId }) => fallbackImageId);
  if (!modifier?.fallbackImageId) return undefined;

  return {
    category: modifier.targetCategory,
    imageId: modifier.fallbackImageId,
    defaultUnit: 'pcs',
  };
}
