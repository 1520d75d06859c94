import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Card } from '@app/components/Box';
import { Button } from '@app/components/Button';
import { useDoubleTapGuard } from '@app/components/hooks/doubleTap';
import { GroupedList } from '@app/components/rows/GroupedList';
import { DeletedEntityScreen } from '@app/components/screens/DeletedEntityScreen';
import { Screen } from '@app/components/screens/Screen';
import { Caption, Text } from '@app/components/Text';
import { summarizeSpending } from '@app/data/spending';
import { getTripPurchases } from '@app/data/trips';
import { useAddToList } from '@app/features/products/hooks/useAddToList';
import { useChooseList } from '@app/features/products/hooks/useChooseList';
import { joinDetails } from '@app/i18n/joinDetails';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import { selectStore } from '@app/redux/selectors/stores';
import {
  selectProductTable,
  selectPurchaseTable,
} from '@app/redux/selectors/tables';
import type { ScreenProps } from '@app/routes';

import { ReceiptRow } from '../components/ReceiptRow';

export function ReceiptScreen({
  route: { params: trip },
}: ScreenProps<'Receipt'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatStore } = useLocale();
  const addToList = useAddToList();
  const chooseList = useChooseList();
  const guardDoubleTap = useDoubleTapGuard();
  const store = useAppSelector(state => selectStore(state, trip.storeId));
  const products = useAppSelector(selectProductTable);
  const purchases = getTripPurchases(useAppSelector(selectPurchaseTable), trip);
  if (purchases.length === 0) return <DeletedEntityScreen />;

  const { total, purchaseCount, unpricedCount } = summarizeSpending(purchases);
  const rows = purchases.flatMap(purchase => {
    const product = products[purchase.productId];
    return product ? { purchase, product } : [];
  });

  function handleAddAllPress() {
    const entries = rows.map(({ purchase, product }) => ({
      candidate: product,
      amount: purchase,
    }));
    chooseList(list => addToList(list, entries));
  }

  const header = (
    <Card accessible role="group" style={styles.summary}>
      <Caption isCentered>{formatDate(trip.date, 'full')}</Caption>
      <Text variant="largeTitle" isCentered>
        {formatMoney(total)}
      </Text>
      <Caption isCentered>
        {joinDetails(
          t('common.itemCount', { count: purchaseCount }),
          unpricedCount > 0 &&
            t('common.withoutPrice', { count: unpricedCount }),
        )}
      </Caption>
    </Card>
  );

  return (
    <Screen
      title={formatStore(store)}
      footer={
        <Button
          icon="basket-plus-outline"
          label={t('addToList.addAll')}
          onPress={() => guardDoubleTap(handleAddAllPress)}
        />
      }
    >
      <GroupedList
        hasPictures
        header={header}
        groups={[{ key: 'purchases', items: rows }]}
        getItemKey={row => row.purchase.id}
        renderItem={row => <ReceiptRow {...row} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2, marginBottom: 8, marginTop: 4, padding: 16 },
});
