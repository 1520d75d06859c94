import { type BuiltInCategory, isBuiltInCategory } from '@app/data/categories';
import type { Product } from '@app/data/entities';

import type { TintName } from './themes';

export interface Picture {
  imageId: string;
  tint: TintName;
}

const UNCATEGORIZED_PICTURE: Picture = {
  imageId: 'shoppingBags',
  tint: 'teal',
};

const CATEGORY_PICTURES: Record<BuiltInCategory, Picture> = {
  produce: { imageId: 'leafyGreen', tint: 'green' },
  bakery: { imageId: 'bread', tint: 'amber' },
  dairy: { imageId: 'milk', tint: 'blue' },
  meat: { imageId: 'meat', tint: 'rose' },
  pantry: { imageId: 'cannedFood', tint: 'amber' },
  condiments: { imageId: 'salt', tint: 'rose' },
  snacks: { imageId: 'chocolate', tint: 'violet' },
  beverages: { imageId: 'juiceBox', tint: 'amber' },
  frozen: { imageId: 'ice', tint: 'blue' },
  household: { imageId: 'sponge', tint: 'teal' },
  personalCare: { imageId: 'lotion', tint: 'violet' },
  baby: { imageId: 'babyBottle', tint: 'blue' },
  pets: { imageId: 'pawPrints', tint: 'amber' },
};

const LIST_TINTS: Record<string, TintName> = {
  cart: 'green',
  basket: 'amber',
  shoppingBags: 'teal',
  carrot: 'green',
  baguette: 'amber',
  meat: 'rose',
  lotion: 'violet',
  pill: 'blue',
  birthdayCake: 'rose',
  partyPopper: 'violet',
  gift: 'amber',
  christmasTree: 'green',
  house: 'blue',
  hammer: 'teal',
  pottedPlant: 'green',
  tShirt: 'blue',
  tent: 'amber',
  beach: 'teal',
  babyBottle: 'blue',
  pawPrints: 'amber',
};

export const DEFAULT_LIST_IMAGE_ID = 'cart';
export const LIST_IMAGE_IDS = Object.keys(LIST_TINTS);

export function getProductPicture({
  category,
  imageId,
}: Pick<Product, 'category' | 'imageId'>): Picture {
  const categoryPicture = isBuiltInCategory(category)
    ? CATEGORY_PICTURES[category]
    : UNCATEGORIZED_PICTURE;
  return {
    imageId: imageId ?? categoryPicture.imageId,
    tint: categoryPicture.tint,
  };
}

export function getListPicture(imageId: string): Picture {
  return { imageId, tint: LIST_TINTS[imageId] ?? 'green' };
}
