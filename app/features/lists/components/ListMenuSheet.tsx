import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@app/components/hooks/useAppNavigation';
import { useRunOperation } from '@app/components/hooks/useRunOperation';
import { PictureTile } from '@app/components/PictureTile';
import {
  ConfirmationSheet,
  MessageSheet,
} from '@app/components/sheets/ConfirmationSheet';
import { MenuSheet } from '@app/components/sheets/MenuSheet';
import { useOpenSheet } from '@app/components/sheets/sheetContexts';
import type { ShoppingList } from '@app/data/entities';
import { formatListText } from '@app/data/itemText/listText';
import { LENGTH_LIMITS } from '@app/data/limits';
import { truncateText } from '@app/data/text';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import { selectListRows } from '@app/redux/selectors/lists';
import { operations } from '@app/redux/userDataSlice';
import { useServices } from '@app/services/ServicesContext';
import { getListPicture } from '@app/theme/pictures';

import { useMoveItems } from '../hooks/useMoveItems';
import { ListFormSheet } from './ListFormSheet';

export function ListMenuSheet({ list }: { list: ShoppingList }): ReactNode {
  const { id: listId, name } = list;
  const { t } = useTranslation();
  const { locale } = useLocale();
  const { sharing } = useServices();
  const navigation = useAppNavigation();
  const openSheet = useOpenSheet();
  const runOperation = useRunOperation();
  const { hasOtherLists, moveItems } = useMoveItems(listId);
  const rows = useAppSelector(state => selectListRows(state, listId));
  const items = rows.map(row => row.item);
  const uncheckedItems = items.filter(item => !item.checked);

  async function shareList() {
    const namedItems = rows.map(({ item, product }) => ({
      ...item,
      name: product.name,
    }));
    try {
      await sharing.shareText(formatListText(name, namedItems, locale));
    } catch {
      openSheet(
        <MessageSheet
          title={t('errors.shareTitle')}
          message={t('errors.shareMessage')}
        />,
      );
    }
  }

  function duplicateList() {
    const copyName = truncateText(
      t('lists.copyName', { name }),
      LENGTH_LIMITS.listName,
    );
    runOperation(
      operations.duplicateList({ fields: { ...list, name: copyName }, items }),
      t('lists.duplicated', { name: copyName }),
    );
  }

  function deleteList() {
    navigation.popTo('Tabs');
    runOperation(operations.deleteList(listId), t('common.deleted', { name }));
  }

  function confirmDeletion() {
    openSheet(
      <ConfirmationSheet
        isDestructive
        title={t('common.deleteTitle', { name })}
        message={t('lists.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={deleteList}
      />,
    );
  }

  return (
    <MenuSheet
      title={name}
      picture={<PictureTile picture={getListPicture(list.imageId)} size={50} />}
      actions={[
        {
          icon: 'pencil-outline',
          label: t('lists.rename'),
          onPress: () => openSheet(<ListFormSheet list={list} />),
        },
        {
          icon: 'content-paste',
          label: t('paste.title'),
          onPress: () => navigation.navigate('PasteList', { listId }),
        },
        items.length > 0 && {
          icon: 'share-variant-outline',
          label: t('lists.share'),
          onPress: shareList,
        },
        hasOtherLists &&
          uncheckedItems.length > 0 && {
            icon: 'arrow-right-top',
            label: t('lists.moveUnchecked'),
            onPress: () => moveItems(uncheckedItems),
          },
        {
          icon: 'content-copy',
          label: t('lists.duplicate'),
          onPress: duplicateList,
        },
        {
          icon: 'trash-can-outline',
          label: t('lists.delete'),
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}
