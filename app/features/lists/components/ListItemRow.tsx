import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import Animated, {
  Easing,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { Inline } from '@app/components/Inline';
import { ProductTile } from '@app/components/PictureTile';
import { DeletableRow } from '@app/components/rows/DeletableRow';
import { useOpenSheet } from '@app/components/sheets/sheetContexts';
import { PriceText, Text } from '@app/components/Text';
import { TextButton } from '@app/components/TextButton';
import type { ListItem } from '@app/data/entities';
import type { ListRow } from '@app/data/listTotals';
import { useLocale } from '@app/i18n/LocaleProvider';
import { ANIMATION_DURATION_MS } from '@app/theme/metrics';

import { useRowActions } from '../hooks/useRowActions';
import { CheckButton } from './CheckButton';
import { ListItemSheet } from './ListItemSheet';
import { RowDetails } from './RowDetails';

const EXIT_TIMING = {
  duration: ANIMATION_DURATION_MS,
  easing: Easing.in(Easing.cubic),
};

interface Props {
  row: ListRow;
  /** Differs from `checked` while the row animates out of its group. */
  isInCart: boolean;
  /** Called with the item as it was before its checkbox was pressed. */
  onToggle(item: ListItem): void;
}

export const ListItemRow = memo(function ListItemRow({
  row,
  isInCart,
  onToggle,
}: Props): ReactNode {
  const { item, product, actualTotal } = row;
  const { t } = useTranslation();
  const { formatAmount, formatMoney } = useLocale();
  const openSheet = useOpenSheet();
  const { checkRow, uncheckRow, editPrice, deleteRow } = useRowActions(row);
  const isExiting = item.checked !== isInCart;
  const exitOffset = isInCart ? -24 : 24;
  const exitStyle = useAnimatedStyle(() => ({
    opacity: isExiting ? withTiming(0, EXIT_TIMING) : 1,
    transform: [
      { translateY: isExiting ? withTiming(exitOffset, EXIT_TIMING) : 0 },
    ],
  }));

  function handleCheckPress() {
    if (isExiting) return;
    onToggle(item);
    if (item.checked) uncheckRow();
    else checkRow();
  }

  const title = isInCart ? (
    <Text color="textSecondary" numberOfLines={3} style={styles.checkedName}>
      {product.name}
    </Text>
  ) : (
    <Inline>
      <Text weight="medium" numberOfLines={3} style={styles.name}>
        {product.name}
      </Text>
      <Text color="textSecondary">{formatAmount(item)}</Text>
    </Inline>
  );

  return (
    <Animated.View style={exitStyle}>
      <DeletableRow
        itemId={item.id}
        title={title}
        subtitle={isInCart ? formatAmount(item) : <RowDetails row={row} />}
        picture={<ProductTile product={product} />}
        value={
          isInCart &&
          actualTotal !== undefined && (
            <PriceText>{formatMoney(actualTotal)}</PriceText>
          )
        }
        wideControl={
          isInCart &&
          actualTotal === undefined && (
            <TextButton
              label={t('prices.add')}
              accessibilityLabel={t('prices.addFor', { name: product.name })}
              onPress={editPrice}
            />
          )
        }
        control={
          <CheckButton
            label={product.name}
            isChecked={item.checked}
            onPress={handleCheckPress}
          />
        }
        onPress={() => openSheet(<ListItemSheet row={row} />)}
        onDelete={deleteRow}
      />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  checkedName: { textDecorationLine: 'line-through' },
});
