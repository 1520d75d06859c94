import { useTranslation } from 'react-i18next';

import { useOpenSheet } from '@app/components/sheets/sheetContexts';
import type { ShoppingList } from '@app/data/entities';
import { useReduxStore } from '@app/redux/hooks';
import { selectLists } from '@app/redux/selectors/lists';

import { ListChoiceSheet } from '../components/ListChoiceSheet';

/** Asks only if there are several lists. `list` is absent if there is none. */
type ChooseList = (onChoose: (list: ShoppingList | undefined) => void) => void;

export function useChooseList(): ChooseList {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { getState } = useReduxStore();

  return onChoose => {
    const lists = selectLists(getState());
    if (lists.length < 2) return onChoose(lists[0]);
    openSheet(
      <ListChoiceSheet
        title={t('addToList.chooseList')}
        lists={lists}
        onSelect={onChoose}
      />,
    );
  };
}
