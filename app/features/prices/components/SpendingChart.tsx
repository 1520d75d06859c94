import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import sortBy from 'lodash-es/sortBy';
import uniq from 'lodash-es/uniq';
import { shallowEqual } from 'react-redux';

import { Box } from '@app/components/Box';
import { Inline } from '@app/components/Inline';
import { Caption } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { StoreDot } from '@app/features/stores/components/StoreMarks';
import { useStoreColor } from '@app/features/stores/hooks/useStoreColor';
import { joinDetails } from '@app/i18n/joinDetails';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import { selectMonthSpending } from '@app/redux/selectors/spending';
import { selectStoreTable } from '@app/redux/selectors/tables';

const BAR_HEIGHT = 104;

interface Props {
  months: readonly string[];
  highlightedMonth: string;
  onMonthPress(month: string): void;
}

/** One bar per month, stacked by store. */
export function SpendingChart({
  months,
  highlightedMonth,
  onMonthPress,
}: Props): ReactNode {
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
  const storeIds = uniq(
    Object.values(spendingByMonth).flatMap(({ byStore }) =>
      byStore.map(({ key }) => key),
    ),
  );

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
              {sortBy(byStore, ({ key }) => storeIds.indexOf(key)).map(
                group => (
                  <View
                    key={group.key ?? ''}
                    style={{
                      height: (group.total / highestTotal) * BAR_HEIGHT,
                    }}
                  >
                    <View
                      style={[
                        styles.segment,
                        { backgroundColor: getStoreColor(group.key) },
                      ]}
                    />
                  </View>
                ),
              )}
            </View>
            <Caption variant="small" numberOfLines={1}>
              {formatDate(month, 'shortMonth')}
            </Caption>
          </Touchable>
        ))}
      </View>
      <Inline style={styles.legend}>
        {storeIds.map((storeId = '') => (
          <View key={storeId} style={styles.legendEntry}>
            <StoreDot storeId={storeId} />
            <Caption style={styles.legendName}>
              {formatStore(stores[storeId])}
            </Caption>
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
