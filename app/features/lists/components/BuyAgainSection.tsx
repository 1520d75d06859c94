import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { useTouchPause } from '@app/components/hooks/doubleTap';
import { useToday } from '@app/components/hooks/useToday';
import { Heading } from '@app/components/rows/Section';
import type { Product } from '@app/data/entities';
import { getDefaultAmount } from '@app/data/units';
import { ProductGrid } from '@app/features/products/components/ProductGrid';
import { useAddToList } from '@app/features/products/hooks/useAddToList';
import { useAppSelector, useReduxStore } from '@app/redux/hooks';
import { selectLastPurchase } from '@app/redux/selectors/history';
import { selectLastUsedList } from '@app/redux/selectors/lists';
import { selectProductsToBuyAgain } from '@app/redux/selectors/products';

export function BuyAgainSection(): ReactNode {
  const { t } = useTranslation();
  const { getState } = useReduxStore();
  const addToList = useAddToList();
  const { pauseStyle, pauseTouches } = useTouchPause();
  const today = useToday();
  const list = useAppSelector(selectLastUsedList);
  const products = useAppSelector(state =>
    selectProductsToBuyAgain(state, today),
  );
  if (products.length === 0) return null;

  function addProduct(product: Product) {
    const amount =
      selectLastPurchase(getState(), product.id) ??
      getDefaultAmount(product.defaultUnit);
    pauseTouches();
    addToList(list, [{ candidate: product, amount }]);
  }

  return (
    <View style={pauseStyle}>
      <Heading title={t('addItem.buyAgain')} />
      <ProductGrid
        candidates={products}
        maxRowCount={1}
        onSelect={addProduct}
      />
    </View>
  );
}
