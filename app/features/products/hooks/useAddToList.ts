import { useTranslation } from 'react-i18next';

import { useRunOperation } from '@app/components/hooks/useRunOperation';
import type { ShoppingList } from '@app/data/entities';
import type { ListEntry } from '@app/redux/reducers/listItems';
import { continueOperation } from '@app/redux/rootReducer';
import { operations } from '@app/redux/userDataSlice';
import { DEFAULT_LIST_IMAGE_ID } from '@app/theme/pictures';

/** Adds `entries` with Undo. Without a `list`, it creates the user's first one. */
type AddToList = (
  list: ShoppingList | undefined,
  entries: readonly ListEntry[],
) => boolean;

export function useAddToList(): AddToList {
  const { t } = useTranslation();
  const runOperation = useRunOperation();

  return (list, entries) => {
    const listName = list?.name ?? t('lists.defaultName');
    const [firstEntry, secondEntry] = entries;
    const undoMessage =
      firstEntry && !secondEntry
        ? t('addToList.addedProduct', {
            name: firstEntry.candidate.name,
            list: listName,
          })
        : t('addToList.addedCount', { count: entries.length, list: listName });
    if (list)
      return runOperation(
        operations.addListItems({ listId: list.id, entries }),
        undoMessage,
      );

    const creation = operations.createList({
      name: listName,
      imageId: DEFAULT_LIST_IMAGE_ID,
    });
    const addition = operations.addListItems({
      listId: creation.payload.listId,
      entries,
    });
    return (
      runOperation(creation) &&
      runOperation(continueOperation(addition), undoMessage)
    );
  };
}
