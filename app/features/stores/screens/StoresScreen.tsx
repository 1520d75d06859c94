import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@app/components/EmptyState';
import { useDeferredSelector } from '@app/components/hooks/useDeferredSelector';
import { useToday } from '@app/components/hooks/useToday';
import { IconButton } from '@app/components/IconButton';
import { TabScreen } from '@app/components/screens/Screen';
import { ScrollContent } from '@app/components/screens/ScrollContent';
import { useOpenSheet } from '@app/components/sheets/sheetContexts';
import { getMonth } from '@app/data/dates';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import { selectMonthSpending } from '@app/redux/selectors/spending';
import {
  selectCheapestProductCounts,
  selectSortedStores,
} from '@app/redux/selectors/stores';

import { RecentTrips } from '../components/RecentTrips';
import { StoreCard } from '../components/StoreCard';
import { NewStoreSheet } from '../components/StoreNameSheets';

export function StoresScreen(): ReactNode {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const openSheet = useOpenSheet();
  const month = getMonth(useToday());
  const stores = useAppSelector(state => selectSortedStores(state, locale));
  const spending = useAppSelector(state => selectMonthSpending(state, month));
  const cheapestCounts = useDeferredSelector(selectCheapestProductCounts);
  const createAction = {
    icon: 'plus',
    label: t('stores.new'),
    onPress: () => openSheet(<NewStoreSheet />),
  } as const;

  return (
    <TabScreen
      title={t('tabs.stores')}
      actions={stores.length > 0 && <IconButton {...createAction} />}
    >
      <ScrollContent>
        {stores.length === 0 && (
          <EmptyState
            illustration="store"
            title={t('stores.emptyTitle')}
            message={t('stores.emptyMessage')}
            action={createAction}
          />
        )}
        {stores.map(store => (
          <StoreCard
            key={store.id}
            store={store}
            storeTotal={
              spending.byStore.find(({ key }) => key === store.id)?.total ?? 0
            }
            monthTotal={spending.total}
            cheapestCount={cheapestCounts && (cheapestCounts[store.id] ?? 0)}
          />
        ))}
        <RecentTrips />
      </ScrollContent>
    </TabScreen>
  );
}
