import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@app/components/Chip';
import { useRunOperation } from '@app/components/hooks/useRunOperation';
import { ChoiceSheet } from '@app/components/sheets/ChoiceSheet';
import { ConfirmationSheet } from '@app/components/sheets/ConfirmationSheet';
import { useOpenSheet } from '@app/components/sheets/sheetContexts';
import { findRecord } from '@app/data/monthlyTable';
import { NewStoreSheet } from '@app/features/stores/components/StoreNameSheets';
import { useStoreOptions } from '@app/features/stores/hooks/useStoreOptions';
import { useAppSelector, useReduxStore } from '@app/redux/hooks';
import { selectListItems } from '@app/redux/selectors/lists';
import { selectListStore } from '@app/redux/selectors/stores';
import { selectPurchaseTable } from '@app/redux/selectors/tables';
import { operations } from '@app/redux/userDataSlice';

export function TripStoreChip({ listId }: { listId: string }): ReactNode {
  const { t } = useTranslation();
  const { getState } = useReduxStore();
  const openSheet = useOpenSheet();
  const runOperation = useRunOperation();
  const options = useStoreOptions();
  const store = useAppSelector(state => selectListStore(state, listId));

  function hasPurchasesElsewhere(storeId: string) {
    return selectListItems(getState(), listId)
      .flatMap(
        item =>
          findRecord(selectPurchaseTable(getState()), item.purchaseId) ?? [],
      )
      .some(purchase => purchase.storeId !== storeId);
  }

  function setStore(storeId: string | undefined) {
    runOperation(operations.setListStore({ listId, storeId }));
    if (!storeId || !hasPurchasesElsewhere(storeId)) return;

    openSheet(
      <ConfirmationSheet
        title={t('trip.moveTitle')}
        message={t('trip.moveMessage')}
        confirmLabel={t('trip.moveConfirm')}
        cancelLabel={t('trip.moveReject')}
        onConfirm={() =>
          runOperation(operations.moveTripToStore({ listId, storeId }))
        }
      />,
    );
  }

  function createStore() {
    openSheet(<NewStoreSheet onCreate={setStore} />);
  }

  function chooseStore() {
    openSheet(
      <ChoiceSheet
        title={t('trip.storeTitle')}
        options={[...options, { value: undefined, label: t('stores.none') }]}
        value={store?.id}
        createAction={{ label: t('stores.new'), onPress: createStore }}
        onSelect={setStore}
      />,
    );
  }

  return (
    <Chip
      icon="storefront-outline"
      trailingIcon="chevron-down"
      label={store?.name ?? t('trip.chooseStore')}
      onPress={options.length > 0 ? chooseStore : createStore}
    />
  );
}
