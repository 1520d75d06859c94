import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@app/components/Chip';
import { ChipRow } from '@app/components/ChipGroup';
import { useAppNavigation } from '@app/components/hooks/useAppNavigation';
import { useDeferredSelector } from '@app/components/hooks/useDeferredSelector';
import { useIsNarrowLayout } from '@app/components/hooks/useIsNarrowLayout';
import { useToday } from '@app/components/hooks/useToday';
import { Inline } from '@app/components/Inline';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import type { RootState } from '@app/redux/rootReducer';
import { selectListItems } from '@app/redux/selectors/lists';
import { selectStoreComparison } from '@app/redux/selectors/stores';

import { TripStoreChip } from './TripStoreChip';

function ComparisonChip({ listId }: { listId: string }) {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();
  const navigation = useAppNavigation();
  const today = useToday();
  const isNarrow = useIsNarrowLayout();
  const selectComparison = useCallback(
    (state: RootState) => selectStoreComparison(state, listId, today),
    [listId, today],
  );
  const { cheapest, saving } = useDeferredSelector(selectComparison) ?? {};

  return (
    <Chip
      testID="comparison-chip"
      icon="scale-balance"
      tone={saving && 'accent'}
      label={
        cheapest && saving
          ? t(isNarrow ? 'compare.save' : 'compare.saveAt', {
              amount: formatMoney(saving.amount),
              store: cheapest.store.name,
            })
          : t('compare.title')
      }
      onPress={() => navigation.navigate('CompareStores', { listId })}
    />
  );
}

export function ListToolbar({ listId }: { listId: string }): ReactNode {
  const hasUncheckedItems = useAppSelector(state =>
    selectListItems(state, listId).some(item => !item.checked),
  );
  const Container = useIsNarrowLayout() ? Inline : ChipRow;

  return (
    <Container>
      <TripStoreChip listId={listId} />
      {hasUncheckedItems && <ComparisonChip listId={listId} />}
    </Container>
  );
}
