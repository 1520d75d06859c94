import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { useCloseScreen } from '@app/components/hooks/useAppNavigation';
import { useRunOperation } from '@app/components/hooks/useRunOperation';
import { useToday } from '@app/components/hooks/useToday';
import { Row } from '@app/components/rows/Row';
import { Footnote, Section } from '@app/components/rows/Section';
import { DeletedEntityScreen } from '@app/components/screens/DeletedEntityScreen';
import { Screen } from '@app/components/screens/Screen';
import { ScrollContent } from '@app/components/screens/ScrollContent';
import type { ShoppingList, Store } from '@app/data/entities';
import { LENGTH_LIMITS } from '@app/data/limits';
import type { Basket, StoreComparison } from '@app/data/storeComparison';
import { truncateText } from '@app/data/text';
import { joinDetails } from '@app/i18n/joinDetails';
import { useAppSelector } from '@app/redux/hooks';
import { selectList, selectListSummary } from '@app/redux/selectors/lists';
import {
  selectListStore,
  selectStoreComparison,
} from '@app/redux/selectors/stores';
import { operations } from '@app/redux/userDataSlice';
import type { ScreenProps } from '@app/routes';

import { ComparisonVerdict } from '../components/ComparisonVerdict';
import { ProductNames } from '../components/ProductNames';
import { SplitSection } from '../components/SplitSection';
import { StoreTotalsSection } from '../components/StoreTotalsSection';

interface ActionsProps {
  list: ShoppingList;
  cheaperStore: Store | undefined;
  split: StoreComparison['split'];
}

function ComparisonActions({ list, cheaperStore, split }: ActionsProps) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const runOperation = useRunOperation();

  function switchStore(store: Store) {
    runOperation(
      operations.setListStore({ listId: list.id, storeId: store.id }),
      t('compare.switched', { store: store.name }),
    );
    closeScreen();
  }

  function splitList([first, second]: [Basket, Basket]) {
    const [keptBasket, movedBasket] =
      second.store.id === list.storeId ? [second, first] : [first, second];
    const name = truncateText(
      joinDetails(movedBasket.store.name, list.name),
      LENGTH_LIMITS.listName,
    );
    const itemIds = movedBasket.quotedRows.map(({ row }) => row.item.id);
    const operation = operations.splitList({
      listId: list.id,
      storeId: keptBasket.store.id,
      itemIds,
      newListFields: {
        name,
        imageId: list.imageId,
        storeId: movedBasket.store.id,
      },
    });
    if (
      runOperation(
        operation,
        t('lists.moved', { count: itemIds.length, list: name }),
      )
    )
      closeScreen();
  }

  return (
    <ButtonRow>
      {split && (
        <Button
          tone="accent"
          label={t('compare.split')}
          onPress={() => splitList(split.baskets)}
        />
      )}
      {cheaperStore && (
        <Button
          label={t('compare.use', { store: cheaperStore.name })}
          onPress={() => switchStore(cheaperStore)}
        />
      )}
    </ButtonRow>
  );
}

export function CompareStoresScreen({
  route,
}: ScreenProps<'CompareStores'>): ReactNode {
  const { listId } = route.params;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const today = useToday();
  const list = useAppSelector(state => selectList(state, listId));
  const tripStore = useAppSelector(state => selectListStore(state, listId));
  const comparison = useAppSelector(state =>
    selectStoreComparison(state, listId, today),
  );
  const { itemCount, checkedCount } = useAppSelector(state =>
    selectListSummary(state, listId),
  );
  const { storeTotals, unpricedRows, cheapest, split } = comparison;
  if (!list) return <DeletedEntityScreen />;

  if (storeTotals.length === 0) {
    return (
      <Screen title={t('compare.title')}>
        <ScrollContent>
          <EmptyState
            illustration="scales"
            title={t('compare.emptyTitle')}
            message={t('compare.emptyMessage')}
            action={{ label: t('compare.backToList'), onPress: closeScreen }}
          />
        </ScrollContent>
      </Screen>
    );
  }

  const cheaperStore =
    cheapest?.store.id === list.storeId ? undefined : cheapest?.store;
  return (
    <Screen
      title={t('compare.title')}
      footer={
        (cheaperStore ?? split) && (
          <ComparisonActions
            list={list}
            cheaperStore={cheaperStore}
            split={split}
          />
        )
      }
    >
      <ScrollContent>
        <ComparisonVerdict comparison={comparison} tripStore={tripStore} />
        <StoreTotalsSection
          comparison={comparison}
          tripStore={tripStore}
          itemCount={itemCount - checkedCount}
        />
        {split && <SplitSection {...split} />}
        {unpricedRows.length > 0 && (
          <Section>
            <Row
              title={t('compare.notCounted')}
              subtitle={<ProductNames rows={unpricedRows} />}
            />
          </Section>
        )}
        <Footnote>{t('compare.method')}</Footnote>
      </ScrollContent>
    </Screen>
  );
}
