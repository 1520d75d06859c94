import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import clamp from 'lodash-es/clamp';
import { useTranslation } from 'react-i18next';

import { Badge } from '@app/components/Badge';
import { Icon } from '@app/components/Icon';
import { Artwork } from '@app/components/PictureTile';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import type { ProductCandidate } from '@app/data/products';
import type { Amount } from '@app/data/units';
import { useLocale } from '@app/i18n/LocaleProvider';
import { RADII } from '@app/theme/metrics';
import { getProductPicture } from '@app/theme/pictures';
import { PRODUCT_IMAGES } from '@app/theme/productImages';
import { useAppTheme } from '@app/theme/ThemeContext';

const MIN_COLUMN_WIDTH = 92;
const MAX_COLUMN_COUNT = 4;

interface TileProps {
  candidate: ProductCandidate;
  addedAmount: Amount | undefined;
  onPress(): void;
}

function GridTile({ candidate, addedAmount, onPress }: TileProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatAmount, formatNumber } = useLocale();
  const { name } = candidate;

  return (
    <Touchable
      aria-label={t('common.addNamed', { name })}
      accessibilityHint={
        addedAmount &&
        t('products.alreadyAdded', { amount: formatAmount(addedAmount) })
      }
      background={addedAmount ? 'accentContainer' : 'surface'}
      onPress={onPress}
      style={[
        styles.tile,
        { borderColor: addedAmount ? colors.accent : colors.surface },
      ]}
    >
      <Artwork
        source={PRODUCT_IMAGES[getProductPicture(candidate).imageId]}
        size={42}
      />
      <Text
        variant="caption"
        weight="medium"
        isCentered
        numberOfLines={2}
        style={styles.name}
      >
        {name}
      </Text>
      {candidate.pinned && (
        <View style={styles.pin}>
          <Icon name="pin" size={14} color="textSecondary" />
        </View>
      )}
      {addedAmount && (
        <View style={styles.badge}>
          <Badge
            tone="strongAccent"
            label={formatNumber(addedAmount.quantity)}
          />
        </View>
      )}
    </Touchable>
  );
}

interface Props<Candidate> {
  candidates: readonly Candidate[];
  maxRowCount?: number;
  /** The amount that marks a tile as already added. */
  getAddedAmount?(candidate: Candidate): Amount | undefined;
  onSelect(candidate: Candidate): void;
}

export function ProductGrid<Candidate extends ProductCandidate>({
  candidates,
  maxRowCount = Infinity,
  getAddedAmount,
  onSelect,
}: Props<Candidate>): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = clamp(
    Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)),
    2,
    MAX_COLUMN_COUNT,
  );

  return (
    <View style={styles.grid}>
      {candidates.slice(0, columnCount * maxRowCount).map(candidate => (
        <View
          key={candidate.id ?? candidate.name}
          style={[styles.cell, { width: `${100 / columnCount}%` }]}
        >
          <GridTile
            candidate={candidate}
            addedAmount={getAddedAmount?.(candidate)}
            onPress={() => onSelect(candidate)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  cell: { padding: 4 },
  tile: {
    alignItems: 'center',
    borderRadius: RADII.card,
    borderWidth: 2,
    flexGrow: 1,
    gap: 6,
    paddingBottom: 8,
    paddingHorizontal: 1,
    paddingTop: 12,
  },
  name: { alignSelf: 'stretch' },
  pin: { position: 'absolute', start: 4, top: 5 },
  badge: { end: 3, position: 'absolute', top: 3 },
});
