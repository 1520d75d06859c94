import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HighlightCard } from '@app/components/HighlightCard';
import type { Store } from '@app/data/entities';
import type { StoreComparison } from '@app/data/storeComparison';
import { useLocale } from '@app/i18n/LocaleProvider';

interface Props {
  comparison: StoreComparison;
  tripStore: Store | undefined;
}

export function ComparisonVerdict({
  comparison: { cheapest, saving },
  tripStore,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();

  if (!cheapest) {
    return (
      <HighlightCard
        illustration="scales"
        title={t('compare.emptyTitle')}
        message={t('compare.emptyMessage')}
      />
    );
  }

  const store = cheapest.store.name;
  if (saving) {
    return (
      <HighlightCard
        illustration="moneyBag"
        titleColor="accent"
        title={t('compare.saveAt', {
          amount: formatMoney(saving.amount),
          store,
        })}
        message={t('compare.savingBasis', {
          count: saving.itemCount,
          store: tripStore?.name,
        })}
      />
    );
  }
  return (
    <HighlightCard
      illustration="scales"
      title={t('prices.cheapestAt', { store })}
      message={t(
        cheapest.store.id === tripStore?.id
          ? 'compare.alreadyCheapest'
          : 'compare.cheapestBasis',
      )}
    />
  );
}
