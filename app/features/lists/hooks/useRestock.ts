import { useTranslation } from 'react-i18next';

import type { ShoppingList } from '@app/data/entities';
import { getRoundedRestockAmount, type StockRow } from '@app/data/inventory';
import { useAddToList } from '@app/features/products/hooks/useAddToList';
import { useReduxStore } from '@app/redux/hooks';
import { selectListItems } from '@app/redux/selectors/lists';
import { showNotice } from '@app/redux/statusSlice';

/** Adds low items to a list, except those that are already unchecked on it. */
type RestockItems = (
  list: ShoppingList | undefined,
  rows: readonly StockRow[],
) => void;

export function useRestock(): RestockItems {
  const { t } = useTranslation();
  const { dispatch, getState } = useReduxStore();
  const addToList = useAddToList();

  return (list, rows) => {
    const items = list ? selectListItems(getState(), list.id) : [];
    const listedProductIds = new Set(
      items.filter(item => !item.checked).map(item => item.productId),
    );
    const entries = rows
      .filter(row => !listedProductIds.has(row.product.id))
      .map(row => ({
        candidate: row.product,
        amount: getRoundedRestockAmount(row),
      }));

    if (entries.length > 0) addToList(list, entries);
    else
      dispatch(
        showNotice({ message: t('addToList.allListed'), isUndoable: false }),
      );
  };
}
