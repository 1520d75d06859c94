import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Artwork } from '@app/components/PictureTile';
import { Touchable } from '@app/components/Touchable';
import { RADII } from '@app/theme/metrics';
import { PRODUCT_IMAGES } from '@app/theme/productImages';
import { useAppTheme } from '@app/theme/ThemeContext';

interface Props {
  imageIds: readonly string[];
  selectedImageId: string | undefined;
  onSelect(imageId: string): void;
}

export function PictureGrid({
  imageIds,
  selectedImageId,
  onSelect,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const names: Record<string, string> = t('pictures.names', {
    returnObjects: true,
  });

  return (
    <View
      role="radiogroup"
      aria-label={t('pictures.title')}
      style={styles.grid}
    >
      {imageIds.map(imageId => {
        const isSelected = imageId === selectedImageId;
        return (
          <Touchable
            key={imageId}
            role="radio"
            aria-checked={isSelected}
            aria-label={names[imageId]}
            background={isSelected ? 'accentContainer' : 'surface'}
            onPress={() => onSelect(imageId)}
            style={[
              styles.option,
              { borderColor: isSelected ? colors.accent : colors.surface },
            ]}
          >
            <Artwork source={PRODUCT_IMAGES[imageId]} size={36} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    alignItems: 'center',
    borderRadius: RADII.control,
    borderWidth: 2,
    height: 56,
    justifyContent: 'center',
    width: '20%',
  },
});
