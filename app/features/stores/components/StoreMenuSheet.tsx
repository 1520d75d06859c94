import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@app/components/hooks/useAppNavigation';
import { useRunOperation } from '@app/components/hooks/useRunOperation';
import { ConfirmationSheet } from '@app/components/sheets/ConfirmationSheet';
import { MenuSheet } from '@app/components/sheets/MenuSheet';
import { useOpenSheet } from '@app/components/sheets/sheetContexts';
import type { Store } from '@app/data/entities';
import { useReduxStore } from '@app/redux/hooks';
import { selectStorePriceCount } from '@app/redux/selectors/stores';
import { operations } from '@app/redux/userDataSlice';

import { StoreAvatar } from './StoreMarks';
import { RenameStoreSheet } from './StoreNameSheets';

export function StoreMenuSheet({ store }: { store: Store }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openSheet = useOpenSheet();
  const runOperation = useRunOperation();
  const { getState } = useReduxStore();
  const { id: storeId, name } = store;

  function deleteStore() {
    runOperation(
      operations.deleteStore(storeId),
      t('common.deleted', { name }),
    );
  }

  function handleDeletePress() {
    const count = selectStorePriceCount(getState(), storeId);
    if (count === 0) return deleteStore();

    openSheet(
      <ConfirmationSheet
        isDestructive
        title={t('common.deleteTitle', { name })}
        message={t('stores.deleteMessage', { count })}
        confirmLabel={t('common.delete')}
        onConfirm={deleteStore}
      />,
    );
  }

  return (
    <MenuSheet
      title={name}
      picture={<StoreAvatar store={store} />}
      actions={[
        {
          icon: 'pencil-outline',
          label: t('stores.rename'),
          onPress: () => openSheet(<RenameStoreSheet store={store} />),
        },
        {
          icon: 'sort-variant',
          label: t('aisles.title'),
          onPress: () => navigation.navigate('AisleOrder', { storeId }),
        },
        {
          icon: 'trash-can-outline',
          label: t('stores.delete'),
          isDestructive: true,
          onPress: handleDeletePress,
        },
      ]}
    />
  );
}
