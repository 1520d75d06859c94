import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { announceMessage } from '@app/components/hooks/useAnnouncement';
import { useRunOperation } from '@app/components/hooks/useRunOperation';
import type { ListItem, Product, ShoppingList } from '@app/data/entities';
import {
  findCandidateProduct,
  type ProductCandidate,
} from '@app/data/products';
import { type Amount, getDefaultAmount, type Unit } from '@app/data/units';
import { useAppSelector, useReduxStore } from '@app/redux/hooks';
import { selectLastPurchase } from '@app/redux/selectors/history';
import { selectListItems } from '@app/redux/selectors/lists';
import { selectProductTable } from '@app/redux/selectors/tables';
import { operations } from '@app/redux/userDataSlice';
import { useServices } from '@app/services/ServicesContext';

export interface Addition {
  item: ListItem;
  product: Product;
  /** The unit chosen on a product's first use becomes its default unit. */
  isFirstUse: boolean;
}

interface AddItem {
  lastAddition?: Addition;
  findListedItem(candidate: ProductCandidate): ListItem | undefined;
  getUsualUnit(candidate: ProductCandidate): Unit;
  /** Returns false if a limit refused the item. */
  addItem(candidate: ProductCandidate, amount?: Amount): boolean;
}

export function useAddItem({
  id: listId,
  name: listName,
}: ShoppingList): AddItem {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { getState } = useReduxStore();
  const runOperation = useRunOperation();
  const items = useAppSelector(state => selectListItems(state, listId));
  const products = useAppSelector(selectProductTable);
  const [addedItemId, setAddedItemId] = useState<string>();
  const [isFirstUse, setIsFirstUse] = useState(false);

  function findListedItem(candidate: ProductCandidate) {
    const productId = findCandidateProduct(products, candidate)?.id;
    return items.find(item => item.productId === productId && !item.checked);
  }

  function getUsualUnit(candidate: ProductCandidate) {
    const product = findCandidateProduct(products, candidate) ?? candidate;
    return findListedItem(candidate)?.unit ?? product.defaultUnit;
  }

  /** The first tap adds what was bought last time, and further taps add one. */
  function getOneTapAmount(candidate: ProductCandidate): Amount {
    const defaultAmount = getDefaultAmount(getUsualUnit(candidate));
    if (!candidate.id || findListedItem(candidate)) return defaultAmount;
    return selectLastPurchase(getState(), candidate.id) ?? defaultAmount;
  }

  function addItem(
    candidate: ProductCandidate,
    amount = getOneTapAmount(candidate),
  ) {
    const operation = operations.addListItems({
      listId,
      entries: [{ candidate, amount }],
    });
    if (!runOperation(operation)) return false;

    const newItems = selectListItems(getState(), listId);
    setAddedItemId(newItems.find((item, index) => item !== items[index])?.id);
    setIsFirstUse(!findCandidateProduct(products, candidate));
    haptics.triggerLightImpact();
    announceMessage(
      t('addToList.addedProduct', { name: candidate.name, list: listName }),
    );
    return true;
  }

  const addedItem = items.find(item => item.id === addedItemId);
  const addedProduct = addedItem && products[addedItem.productId];
  const lastAddition = addedProduct && {
    item: addedItem,
    product: addedProduct,
    isFirstUse,
  };
  return { lastAddition, findListedItem, getUsualUnit, addItem };
}
