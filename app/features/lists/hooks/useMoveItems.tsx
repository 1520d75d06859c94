import { useTranslation } from 'react-i18next';

import { useRunOperation } from '@app/components/hooks/useRunOperation';
import { useOpenSheet } from '@app/components/sheets/sheetContexts';
import type { ListItem, ShoppingList } from '@app/data/entities';
import { ListChoiceSheet } from '@app/features/products/components/ListChoiceSheet';
import { useAppSelector } from '@app/redux/hooks';
import { selectLists } from '@app/redux/selectors/lists';
import { operations } from '@app/redux/userDataSlice';

interface MoveItems {
  hasOtherLists: boolean;
  /** Asks for the target list. */
  moveItems(items: readonly ListItem[]): void;
}

export function useMoveItems(listId: string): MoveItems {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const runOperation = useRunOperation();
  const otherLists = useAppSelector(selectLists).filter(
    list => list.id !== listId,
  );

  function moveItems(items: readonly ListItem[]) {
    const itemIds = items.map(item => item.id);
    const moveToList = (target: ShoppingList) =>
      runOperation(
        operations.moveListItems({ listId, itemIds, targetListId: target.id }),
        t('lists.moved', { count: items.length, list: target.name }),
      );
    openSheet(
      <ListChoiceSheet
        title={t('listItem.move')}
        lists={otherLists}
        onSelect={moveToList}
      />,
    );
  }

  return { hasOtherLists: otherLists.length > 0, moveItems };
}
