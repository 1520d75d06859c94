import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import range from 'lodash-es/range';
import { useTranslation } from 'react-i18next';

import { Banner } from '@app/components/Banner';
import { Card } from '@app/components/Box';
import { useToday } from '@app/components/hooks/useToday';
import { useOpenSheet } from '@app/components/sheets/sheetContexts';
import { Caption, Text } from '@app/components/Text';
import { getMonth, shiftMonth } from '@app/data/dates';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import { selectMonthSpending } from '@app/redux/selectors/spending';

import { MonthSpendingSheet } from './MonthSpendingSheet';
import { SpendingChart } from './SpendingChart';
import { SpendingNotes } from './SpendingNotes';

const MONTH_COUNT = 6;

export function SpendingCard(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();
  const openSheet = useOpenSheet();
  const currentMonth = getMonth(useToday());
  const months = range(1 - MONTH_COUNT, 1).map(offset =>
    shiftMonth(currentMonth, offset),
  );
  const { total } = useAppSelector(state =>
    selectMonthSpending(state, currentMonth),
  );
  const hasSpending = useAppSelector(state =>
    months.some(month => selectMonthSpending(state, month).total > 0),
  );
  if (!hasSpending)
    return (
      <Banner
        tone="accent"
        icon="lightbulb-outline"
        message={t('spending.hint')}
      />
    );

  return (
    <Card style={styles.card}>
      <View accessible role="group">
        <Caption>{t('spending.thisMonth')}</Caption>
        <Text variant="figure">{formatMoney(total)}</Text>
      </View>
      <SpendingChart
        months={months}
        highlightedMonth={currentMonth}
        onMonthPress={month => openSheet(<MonthSpendingSheet month={month} />)}
      />
      <SpendingNotes month={currentMonth} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 16 },
});
