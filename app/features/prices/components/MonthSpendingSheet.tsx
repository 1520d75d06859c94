import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Spread } from '@app/components/Inline';
import { ProductTile } from '@app/components/PictureTile';
import { ProgressBar } from '@app/components/ProgressBar';
import { GroupLabel } from '@app/components/rows/Section';
import { Sheet } from '@app/components/sheets/Sheet';
import { PriceText, Text } from '@app/components/Text';
import { StoreName } from '@app/features/stores/components/StoreName';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import {
  selectCategorySpending,
  selectMonthSpending,
} from '@app/redux/selectors/spending';

import { SpendingNotes } from './SpendingNotes';

export function MonthSpendingSheet({ month }: { month: string }): ReactNode {
  const { t } = useTranslation();
  const { formatCategory, formatDate, formatMoney } = useLocale();
  const spending = useAppSelector(state => selectMonthSpending(state, month));
  const categories = useAppSelector(state =>
    selectCategorySpending(state, month),
  );

  return (
    <Sheet title={formatDate(month, 'monthYear')}>
      <Text variant="largeTitle">{formatMoney(spending.total)}</Text>
      <SpendingNotes month={month} />
      {spending.total === 0 ? (
        <Text color="textSecondary">{t('spending.emptyMonth')}</Text>
      ) : (
        <>
          <GroupLabel title={t('spending.byCategory')} />
          {categories.map(({ key: category, total }) => (
            <View
              key={category ?? ''}
              accessible
              role="group"
              style={styles.category}
            >
              <ProductTile product={{ category }} size={36} />
              <View style={styles.categoryFigures}>
                <Spread>
                  <Text weight="medium">{formatCategory(category)}</Text>
                  <PriceText>{formatMoney(total)}</PriceText>
                </Spread>
                <ProgressBar fraction={total / spending.total} />
              </View>
            </View>
          ))}
          <GroupLabel title={t('spending.byStore')} />
          {spending.byStore.map(({ key: storeId, total }) => (
            <Spread key={storeId ?? ''} accessible role="group">
              <StoreName storeId={storeId} />
              <PriceText>{formatMoney(total)}</PriceText>
            </Spread>
          ))}
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  category: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  categoryFigures: { flex: 1, gap: 4 },
});
