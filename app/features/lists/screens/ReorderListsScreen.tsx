import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRunOperation } from '@app/components/hooks/useRunOperation';
import { ReorderableList } from '@app/components/rows/ReorderableList';
import { ModalScreen } from '@app/components/screens/Screen';
import { useAppSelector } from '@app/redux/hooks';
import { selectLists } from '@app/redux/selectors/lists';
import { operations } from '@app/redux/userDataSlice';
import { getListPicture } from '@app/theme/pictures';

export function ReorderListsScreen(): ReactNode {
  const { t } = useTranslation();
  const runOperation = useRunOperation();
  const lists = useAppSelector(selectLists);

  return (
    <ModalScreen title={t('lists.reorder')}>
      <ReorderableList
        items={lists.map(({ id, name, imageId }) => ({
          id,
          name,
          picture: getListPicture(imageId),
        }))}
        onReorder={listIds => runOperation(operations.reorderLists(listIds))}
      />
    </ModalScreen>
  );
}
