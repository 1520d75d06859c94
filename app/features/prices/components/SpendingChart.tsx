import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import sortBy from 'lodash-es/sortBy';
import sumBy from 'lodash-es/sumBy';
import uniq from 'lodash-es/uniq';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { Box } from '@app/components/Box';
import { Inline } from '@app/components/Inline';
import { Caption } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { ColorDot } from '@app/features/stores/components/StoreMarks';
import { useStoreColor } from '@app/features/stores/hooks/useStoreColor';
import { joinDetails } from '@app/i18n/joinDetails';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import { selectMonthSpending } from '@app/redux/selectors/spending';
import { selectStoreTable } from '@app/redux/selectors/tables';
import { useAppTheme } from '@app/theme/ThemeContext';

const BAR_HEIGHT = 104;
/** The stores after these, by spending, share one series. */
const MAX_NAMED_STORE_COUNT = 5;

interface Props {
  months: readonly string[];
  highlightedMonth: string;
  onMonthPress(month: string): void;
}

function sumStoreTotals(
  groups: readonly { key?: string; total: number }[],
  storeIds: readonly (string | undefined)[],
): number {
  return sumBy(
    groups.filter(({ key }) => storeIds.includes(key)),
    'total',
  );
}

/** One bar per month, stacked by store. */
export function SpendingChart({
  months,
  highlightedMonth,
  onMonthPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDate, formatMoney, formatStore } = useLocale();
  const getStoreColor = useStoreColor();
  const stores = useAppSelector(selectStoreTable);
  const spendingByMonth = useAppSelector(
    state =>
      Object.fromEntries(
        months.map(month => [month, selectMonthSpending(state, month)]),
      ),
    shallowEqual,
  );
  const highestTotal = Math.max(
    ...Object.values(spendingByMonth).map(({ total }) => total),
  );
  const groups = Object.values(spendingByMonth).flatMap(
    ({ byStore }) => byStore,
  );
  const rankedStoreIds = sortBy(
    uniq(groups.map(({ key }) => key)),
    storeId => -sumStoreTotals(groups, [storeId]),
  );
  const otherStoreIds = rankedStoreIds.slice(MAX_NAMED_STORE_COUNT);
  const series = rankedStoreIds
    .slice(0, MAX_NAMED_STORE_COUNT)
    .map(storeId => ({
      storeIds: [storeId],
      label: formatStore(stores[storeId ?? '']),
      color: getStoreColor(storeId),
    }));
  if (otherStoreIds.length > 0) {
    series.push({
      storeIds: otherStoreIds,
      label: t('common.moreCount', { count: otherStoreIds.length }),
      color: colors.textPrimary,
    });
  }

  return (
    <>
      <View style={styles.bars}>
        {Object.entries(spendingByMonth).map(([month, { total, byStore }]) => (
          <Touchable
            key={month}
            aria-label={joinDetails(
              formatDate(month, 'monthYear'),
              formatMoney(total),
            )}
            onPress={() => onMonthPress(month)}
            style={styles.column}
          >
            <View
              style={[styles.bar, month !== highlightedMonth && styles.dimmed]}
            >
              {total === 0 && (
                <Box background="outline" style={styles.emptyBar} />
              )}
              {total > 0 &&
                series.map(({ storeIds, color }) => (
                  <View
                    key={storeIds.join()}
                    style={{
                      height:
                        (sumStoreTotals(byStore, storeIds) / highestTotal) *
                        BAR_HEIGHT,
                    }}
                  >
                    <View
                      style={[styles.segment, { backgroundColor: color }]}
                    />
                  </View>
                ))}
            </View>
            <Caption variant="small" numberOfLines={1}>
              {formatDate(month, 'shortMonth')}
            </Caption>
          </Touchable>
        ))}
      </View>
      <Inline style={styles.legend}>
        {series.map(({ storeIds, label, color }) => (
          <View key={storeIds.join()} style={styles.legendEntry}>
            <ColorDot color={color} />
            <Caption style={styles.legendName}>{label}</Caption>
          </View>
        ))}
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row' },
  column: { alignItems: 'center', flex: 1, gap: 6 },
  bar: { flexDirection: 'column-reverse', height: BAR_HEIGHT, width: 30 },
  dimmed: { opacity: 0.45 },
  emptyBar: { borderRadius: 2, height: 3 },
  segment: { borderRadius: 4, flex: 1, marginTop: 2 },
  legend: { columnGap: 14 },
  legendEntry: {
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    gap: 6,
  },
  legendName: { flexShrink: 1 },
});
