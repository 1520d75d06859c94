import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@app/components/ProgressBar';
import { useOpenSheet } from '@app/components/sheets/sheetContexts';
import { SummaryCard } from '@app/components/SummaryCard';
import type { Store } from '@app/data/entities';
import { useLocale } from '@app/i18n/LocaleProvider';

import { useStoreColor } from '../hooks/useStoreColor';
import { StoreAvatar } from './StoreMarks';
import { StoreMenuSheet } from './StoreMenuSheet';

interface Props {
  store: Store;
  /** This month's spending at this store. */
  storeTotal: number;
  /** This month's spending at all stores. */
  monthTotal: number;
  /** Absent while it is being computed. */
  cheapestCount: number | undefined;
}

export function StoreCard({
  store,
  storeTotal,
  monthTotal,
  cheapestCount,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();
  const openSheet = useOpenSheet();
  const getStoreColor = useStoreColor();
  const hasSpending = storeTotal > 0;

  function getSubtitle() {
    if (cheapestCount === undefined) return t('stores.comparing');
    return cheapestCount > 0
      ? t('stores.cheapestFor', { count: cheapestCount })
      : t('stores.neverCheapest');
  }

  return (
    <SummaryCard
      picture={<StoreAvatar store={store} />}
      title={store.name}
      subtitle={getSubtitle()}
      figure={
        hasSpending
          ? { value: formatMoney(storeTotal), label: t('stores.thisMonth') }
          : undefined
      }
      onPress={() => openSheet(<StoreMenuSheet store={store} />)}
    >
      {hasSpending && (
        <ProgressBar
          fraction={storeTotal / monthTotal}
          color={getStoreColor(store.id)}
        />
      )}
    </SummaryCard>
  );
}
