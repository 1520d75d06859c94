import type { ReactNode } from 'react';
import {
  Image,
  type ImageSourcePropType,
  StyleSheet,
  View,
} from 'react-native';

import type { Product } from '@app/data/entities';
import { getProductPicture, type Picture } from '@app/theme/pictures';
import { PRODUCT_IMAGES } from '@app/theme/productImages';
import { useAppTheme } from '@app/theme/ThemeContext';
import { type Tone, TONES } from '@app/theme/tones';

import { Box } from './Box';
import { Icon, type IconName } from './Icon';

const DEFAULT_SIZE = 42;

function getTileStyle(size: number) {
  return [
    styles.tile,
    { width: size, height: size, borderRadius: size * 0.28 },
  ];
}

/** A decorative square image. */
export function Artwork({
  source,
  size,
}: {
  source: ImageSourcePropType | undefined;
  size: number;
}): ReactNode {
  return (
    <Image
      aria-hidden
      source={source}
      fadeDuration={0}
      style={{ width: size, height: size }}
    />
  );
}

export function PictureTile({
  picture,
  size = DEFAULT_SIZE,
}: {
  picture: Picture;
  size?: number;
}): ReactNode {
  const { tints } = useAppTheme();

  return (
    <View
      style={[getTileStyle(size), { backgroundColor: tints[picture.tint] }]}
    >
      <Artwork
        source={PRODUCT_IMAGES[picture.imageId]}
        size={Math.round(size * 0.7)}
      />
    </View>
  );
}

export function ProductTile({
  product,
  size,
}: {
  product: Pick<Product, 'category' | 'imageId'>;
  size?: number;
}): ReactNode {
  return <PictureTile picture={getProductPicture(product)} size={size} />;
}

export function IconTile({
  icon,
  tone = 'accent',
}: {
  icon: IconName;
  tone?: Tone;
}): ReactNode {
  return (
    <Box background={TONES[tone].background} style={getTileStyle(36)}>
      <Icon name={icon} color={TONES[tone].foreground} />
    </Box>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
