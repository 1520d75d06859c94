import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Action } from '@app/components/Button';
import { useAppNavigation } from '@app/components/hooks/useAppNavigation';
import { useToday } from '@app/components/hooks/useToday';
import { Spread } from '@app/components/Inline';
import { IconTile } from '@app/components/PictureTile';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { getMonth } from '@app/data/dates';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import { selectLowStockRows } from '@app/redux/selectors/inventory';
import { selectMonthSpending } from '@app/redux/selectors/spending';
import { RADII } from '@app/theme/metrics';
import type { Tone } from '@app/theme/tones';

const MIN_TILE_WIDTH = 136;
const WIDTH_PER_DIGIT = 14;

function CountTile({
  icon,
  tone,
  label,
  value,
  onPress,
}: Required<Action> & { tone: Tone; value: string }) {
  const { fontScale } = useWindowDimensions();
  const minWidth = Math.max(MIN_TILE_WIDTH, value.length * WIDTH_PER_DIGIT);

  return (
    <Touchable
      background="surface"
      onPress={onPress}
      style={[styles.tile, { flexBasis: minWidth * fontScale }]}
    >
      <Spread>
        <IconTile icon={icon} tone={tone} />
        <Text variant="heading" style={styles.value}>
          {value}
        </Text>
      </Spread>
      <Text variant="label" weight="medium" color="textSecondary">
        {label}
      </Text>
    </Touchable>
  );
}

export function OverviewTiles(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useLocale();
  const navigation = useAppNavigation();
  const month = getMonth(useToday());
  const lowStockCount = useAppSelector(
    state => selectLowStockRows(state).length,
  );
  const monthTotal = useAppSelector(
    state => selectMonthSpending(state, month).total,
  );
  if (lowStockCount === 0 && monthTotal === 0) return null;

  return (
    <View style={styles.tiles}>
      {lowStockCount > 0 && (
        <CountTile
          icon="alert-circle"
          tone="danger"
          label={t('inventory.runningLow')}
          value={formatNumber(lowStockCount)}
          onPress={() => navigation.navigate('Tabs', { screen: 'Inventory' })}
        />
      )}
      {monthTotal > 0 && (
        <CountTile
          icon="wallet"
          tone="accent"
          label={t('spending.thisMonth')}
          value={formatMoney(monthTotal)}
          onPress={() => navigation.navigate('Tabs', { screen: 'Prices' })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 10,
    paddingBottom: 8,
    paddingTop: 4,
  },
  tile: {
    borderRadius: RADII.card,
    flexGrow: 1,
    flexShrink: 1,
    gap: 10,
    padding: 14,
  },
  value: { flexShrink: 1 },
});
