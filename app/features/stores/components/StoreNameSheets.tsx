import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NameSheet } from '@app/components/sheets/NameSheet';
import type { Store } from '@app/data/entities';
import { LENGTH_LIMITS } from '@app/data/limits';
import { findStoreByName } from '@app/data/stores';
import { useReduxStore } from '@app/redux/hooks';
import { continueOperation } from '@app/redux/rootReducer';
import { selectStoreTable } from '@app/redux/selectors/tables';
import { operations } from '@app/redux/userDataSlice';

interface NewStoreProps {
  /** Makes the new store part of the previous operation, for Undo. */
  isContinuation?: boolean;
  onCreate?(storeId: string): void;
}

export function NewStoreSheet({
  isContinuation,
  onCreate,
}: NewStoreProps): ReactNode {
  const { t } = useTranslation();
  const { dispatch, getState } = useReduxStore();
  const findStore = (name: string) =>
    findStoreByName(selectStoreTable(getState()), name);

  function getNameError(name: string) {
    const store = findStore(name);
    return store && !store.deleted ? t('stores.duplicateName') : undefined;
  }

  function handleSave(name: string) {
    const operation = operations.createStore(name);
    dispatch(isContinuation ? continueOperation(operation) : operation);
    const store = findStore(name);
    if (store) onCreate?.(store.id);
  }

  return (
    <NameSheet
      title={t('stores.new')}
      maxLength={LENGTH_LIMITS.storeName}
      getNameError={getNameError}
      onSave={handleSave}
    />
  );
}

export function RenameStoreSheet({ store }: { store: Store }): ReactNode {
  const { t } = useTranslation();
  const { dispatch, getState } = useReduxStore();

  function getNameError(name: string) {
    const nameOwner = findStoreByName(selectStoreTable(getState()), name);
    if (!nameOwner || nameOwner.id === store.id) return undefined;
    return t(
      nameOwner.deleted ? 'stores.reservedName' : 'stores.duplicateName',
    );
  }

  return (
    <NameSheet
      title={t('stores.rename')}
      initialName={store.name}
      maxLength={LENGTH_LIMITS.storeName}
      getNameError={getNameError}
      onSave={name =>
        dispatch(operations.renameStore({ storeId: store.id, name }))
      }
    />
  );
}
