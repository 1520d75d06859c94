import store from '@lobehub/fluent-emoji-3d/assets/1f3ea.webp';
import tag from '@lobehub/fluent-emoji-3d/assets/1f3f7-fe0f.webp';
import moneyBag from '@lobehub/fluent-emoji-3d/assets/1f4b0.webp';
import camera from '@lobehub/fluent-emoji-3d/assets/1f4f7.webp';
import fileBox from '@lobehub/fluent-emoji-3d/assets/1f5c3-fe0f.webp';
import ringBuoy from '@lobehub/fluent-emoji-3d/assets/1f6df.webp';
import magnifier from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import scales from '@lobehub/fluent-emoji-3d/assets/2696-fe0f.webp';

import { PRODUCT_IMAGES } from './productImages';

const { baguette, basket, carrot, cart, house, partyPopper } = PRODUCT_IMAGES;

export const ILLUSTRATIONS = {
  baguette,
  basket,
  camera,
  carrot,
  cart,
  fileBox,
  house,
  magnifier,
  moneyBag,
  partyPopper,
  ringBuoy,
  scales,
  store,
  tag,
};

export type IllustrationName = keyof typeof ILLUSTRATIONS;
