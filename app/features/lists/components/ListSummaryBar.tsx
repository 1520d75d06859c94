import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Badge } from '@app/components/Badge';
import { Button, ButtonRow, SquareButton } from '@app/components/Button';
import { useAppNavigation } from '@app/components/hooks/useAppNavigation';
import { Inline, Spread } from '@app/components/Inline';
import { useOpenSheet } from '@app/components/sheets/sheetContexts';
import { Caption, Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { joinDetails } from '@app/i18n/joinDetails';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import { selectListSummary } from '@app/redux/selectors/lists';

import { UnpricedItemsSheet } from './UnpricedItemsSheet';

export function ListSummaryBar({ listId }: { listId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();
  const navigation = useAppNavigation();
  const openSheet = useOpenSheet();
  const summary = useAppSelector(state => selectListSummary(state, listId));
  const { unpricedCount, checkedCount, checkedWithoutPriceCount } = summary;
  const isTripComplete = checkedCount > 0 && checkedCount === summary.itemCount;

  return (
    <>
      <Spread style={styles.totals}>
        <View style={styles.estimate}>
          <Caption>{t('summary.estimated')}</Caption>
          <Inline>
            <Text variant="figure">{formatMoney(summary.estimatedTotal)}</Text>
            {unpricedCount > 0 && (
              <Touchable
                hitSlop={14}
                onPress={() =>
                  openSheet(<UnpricedItemsSheet listId={listId} />)
                }
              >
                <Badge
                  tone="warning"
                  label={t('summary.unpricedCount', { count: unpricedCount })}
                />
              </Touchable>
            )}
          </Inline>
        </View>
        {checkedCount > 0 && (
          <View accessible role="group" style={styles.cart}>
            <Caption>
              {joinDetails(
                t('trip.inCart'),
                checkedWithoutPriceCount > 0 &&
                  t('common.withoutPrice', { count: checkedWithoutPriceCount }),
              )}
            </Caption>
            <Text variant="figure" color="accent">
              {formatMoney(summary.actualTotal)}
            </Text>
          </View>
        )}
      </Spread>
      <ButtonRow>
        <Button
          icon="plus"
          label={t('addItem.button')}
          tone={isTripComplete ? 'accent' : 'strongAccent'}
          onPress={() => navigation.navigate('AddItem', { listId })}
        />
        <SquareButton
          icon="barcode-scan"
          label={t('scanner.title')}
          onPress={() => navigation.navigate('Scanner', { listId })}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  totals: { alignItems: 'flex-start' },
  estimate: { flexShrink: 1 },
  cart: { alignItems: 'flex-end', flexGrow: 1, flexShrink: 1 },
});
