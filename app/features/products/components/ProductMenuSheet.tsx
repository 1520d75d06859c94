import type { ReactNode } from 'react';
import compact from 'lodash-es/compact';
import { useTranslation } from 'react-i18next';

import {
  useAppNavigation,
  useCloseScreen,
} from '@app/components/hooks/useAppNavigation';
import { useRunOperation } from '@app/components/hooks/useRunOperation';
import { ProductTile } from '@app/components/PictureTile';
import { ConfirmationSheet } from '@app/components/sheets/ConfirmationSheet';
import { MenuSheet } from '@app/components/sheets/MenuSheet';
import { useOpenSheet } from '@app/components/sheets/sheetContexts';
import type { Product } from '@app/data/entities';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector, useReduxStore } from '@app/redux/hooks';
import { selectPriceHistory } from '@app/redux/selectors/history';
import { selectInventoryItem } from '@app/redux/selectors/inventory';
import { selectListsWithProduct } from '@app/redux/selectors/lists';
import { selectProducts } from '@app/redux/selectors/products';
import { operations } from '@app/redux/userDataSlice';

function formatBulletList(introduction: string, lines: string[]): string {
  return [introduction, ...lines.map(line => `• ${line}`)].join('\n');
}

export function ProductMenuSheet({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useLocale();
  const navigation = useAppNavigation();
  const closeScreen = useCloseScreen();
  const openSheet = useOpenSheet();
  const runOperation = useRunOperation();
  const { getState } = useReduxStore();
  const hasOtherProducts = useAppSelector(selectProducts).length > 1;
  const { id: productId, name } = product;

  function deleteProduct() {
    closeScreen();
    runOperation(
      operations.deleteProduct(productId),
      t('common.deleted', { name }),
    );
  }

  function confirmDeletion() {
    const count = selectPriceHistory(getState(), productId).length;
    const stock = selectInventoryItem(getState(), productId);
    const losses = compact([
      count > 0 && t('products.priceLoss', { count }),
      stock && t('products.amountAtHome', { amount: formatAmount(stock) }),
    ]);
    openSheet(
      <ConfirmationSheet
        isDestructive
        title={t('common.deleteTitle', { name })}
        message={
          losses.length > 0
            ? formatBulletList(t('products.deleteLosses'), losses)
            : t('products.deleteUnused')
        }
        confirmLabel={t('common.delete')}
        onConfirm={deleteProduct}
      />,
    );
  }

  function removeFromLists() {
    runOperation(
      operations.removeProductFromLists(productId),
      t('products.removedFromLists', { name }),
    );
    confirmDeletion();
  }

  function handleDeletePress() {
    const listNames = selectListsWithProduct(getState(), productId).map(
      list => list.name,
    );
    if (listNames.length === 0) return confirmDeletion();

    openSheet(
      <ConfirmationSheet
        title={t('products.blockedTitle', { name })}
        message={formatBulletList(t('products.blockedMessage'), listNames)}
        confirmLabel={t('products.removeFromLists')}
        onConfirm={removeFromLists}
      />,
    );
  }

  return (
    <MenuSheet
      title={name}
      picture={<ProductTile product={product} size={50} />}
      actions={[
        hasOtherProducts && {
          icon: 'call-merge',
          label: t('merge.action'),
          description: t('merge.description'),
          onPress: () => navigation.navigate('MergeProduct', { productId }),
        },
        {
          icon: 'trash-can-outline',
          label: t('products.delete'),
          isDestructive: true,
          onPress: handleDeletePress,
        },
      ]}
    />
  );
}
