import { useState } from 'react';

import { useRunOperation } from '@app/components/hooks/useRunOperation';
import type { Product, UserData } from '@app/data/entities';
import { getStockUnit } from '@app/data/inventory';
import type { ProductCandidate } from '@app/data/products';
import { getPackageAmount } from '@app/data/units';
import { useAppSelector, useReduxStore } from '@app/redux/hooks';
import { continueOperation, undoOperation } from '@app/redux/rootReducer';
import { selectInventoryItem } from '@app/redux/selectors/inventory';
import { selectUserData } from '@app/redux/selectors/tables';
import { operations } from '@app/redux/userDataSlice';

export interface BatchAdditions {
  addedProducts: Product[];
  /** Absent unless the last addition is still the last operation. */
  undoAddition?(): void;
  addSavedProduct(product: Product): void;
  addNewProduct(candidate: ProductCandidate): void;
}

/** Adds one package of a product per call, to the list `listId` or else to the inventory. */
export function useBatchAdditions(listId: string | undefined): BatchAdditions {
  const { dispatch, getState } = useReduxStore();
  const runOperation = useRunOperation();
  const [addedProducts, setAddedProducts] = useState<Product[]>([]);
  const [userDataAfterAddition, setUserDataAfterAddition] =
    useState<UserData>();
  const canUndo = useAppSelector(
    state => selectUserData(state) === userDataAfterAddition,
  );

  function createAddition(product: Product) {
    if (!listId) {
      const unit = getStockUnit(
        product,
        selectInventoryItem(getState(), product.id),
      );
      return operations.addToInventory({
        productId: product.id,
        amount: getPackageAmount(unit, product.packageSize),
      });
    }
    const amount = getPackageAmount(product.defaultUnit, product.packageSize);
    return operations.addListItems({
      listId,
      entries: [{ candidate: product, amount }],
    });
  }

  function recordAddition(product: Product) {
    setAddedProducts(products => [...products, product]);
    setUserDataAfterAddition(selectUserData(getState()));
  }

  function addSavedProduct(product: Product) {
    if (runOperation(createAddition(product))) recordAddition(product);
  }

  function addNewProduct(candidate: ProductCandidate) {
    const creation = operations.addProduct(candidate);
    const product = creation.payload;
    if (
      runOperation(creation) &&
      runOperation(continueOperation(createAddition(product)))
    )
      recordAddition(product);
  }

  function undoAddition() {
    dispatch(undoOperation());
    setAddedProducts(products => products.slice(0, -1));
  }

  return {
    addedProducts,
    undoAddition: canUndo ? undoAddition : undefined,
    addSavedProduct,
    addNewProduct,
  };
}
