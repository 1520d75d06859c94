import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { useDoubleTapGuard } from '@app/components/hooks/doubleTap';
import { useAppNavigation } from '@app/components/hooks/useAppNavigation';
import { useRunOperation } from '@app/components/hooks/useRunOperation';
import { IconButton } from '@app/components/IconButton';
import { Stack } from '@app/components/Inline';
import { GroupedList } from '@app/components/rows/GroupedList';
import { Heading } from '@app/components/rows/Section';
import { DeletedEntityScreen } from '@app/components/screens/DeletedEntityScreen';
import { HeaderButton } from '@app/components/screens/HeaderBar';
import { Screen } from '@app/components/screens/Screen';
import { useOpenSheet } from '@app/components/sheets/sheetContexts';
import type { PriceRecord, Product } from '@app/data/entities';
import { useAppSelector } from '@app/redux/hooks';
import {
  selectPriceHistory,
  selectStorePrices,
} from '@app/redux/selectors/history';
import { selectProduct } from '@app/redux/selectors/products';
import { operations } from '@app/redux/userDataSlice';
import type { ScreenProps } from '@app/routes';

import { AddPriceSheet } from '../components/AddPriceSheet';
import { AddToListSheet } from '../components/AddToListSheet';
import { PriceRecordRow } from '../components/PriceRecordRow';
import { ProductMenuSheet } from '../components/ProductMenuSheet';
import { ProductOverview } from '../components/ProductOverview';
import { StorePricesCard } from '../components/StorePricesCard';

function ProductActions({ product }: { product: Product }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openSheet = useOpenSheet();
  const runOperation = useRunOperation();
  const { id: productId, pinned } = product;

  return (
    <>
      <IconButton
        icon={pinned ? 'pin' : 'pin-outline'}
        label={t(pinned ? 'products.unpin' : 'products.pin')}
        onPress={() =>
          runOperation(
            operations.updateProduct({
              productId,
              changes: { pinned: !pinned },
            }),
          )
        }
      />
      <IconButton
        icon="dots-horizontal"
        label={t('common.more')}
        onPress={() => openSheet(<ProductMenuSheet product={product} />)}
      />
      <HeaderButton
        label={t('common.edit')}
        onPress={() => navigation.navigate('ProductForm', { productId })}
      />
    </>
  );
}

function ProductDetail({ product }: { product: Product }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const runOperation = useRunOperation();
  const guardDoubleTap = useDoubleTapGuard();
  const history = useAppSelector(state =>
    selectPriceHistory(state, product.id),
  );
  const storePrices = useAppSelector(state =>
    selectStorePrices(state, product),
  );
  const addPriceAction = {
    icon: 'plus',
    label: t('prices.add'),
    onPress: () => openSheet(<AddPriceSheet product={product} />),
  } as const;
  const historyGroup = {
    key: 'history',
    header: <Heading title={t('prices.history')} action={addPriceAction} />,
    items: [...history].reverse(),
  };

  // The next row moves under the finger, and Undo reverses only one deletion.
  function deleteRecord(record: PriceRecord) {
    guardDoubleTap(() =>
      runOperation(
        operations.deletePriceRecord(record),
        t('prices.recordDeleted'),
      ),
    );
  }

  return (
    <Screen
      actions={<ProductActions product={product} />}
      footer={
        <Button
          icon="basket-plus-outline"
          label={t('addToList.title')}
          onPress={() => openSheet(<AddToListSheet product={product} />)}
        />
      }
    >
      <GroupedList
        groups={[historyGroup]}
        getItemKey={record => record.id}
        renderItem={record => (
          <PriceRecordRow
            record={record}
            onDelete={() => deleteRecord(record)}
          />
        )}
        header={
          <Stack>
            <ProductOverview product={product} />
            <StorePricesCard storePrices={storePrices} />
          </Stack>
        }
        footer={
          history.length === 0 && (
            <EmptyState
              illustration="tag"
              title={t('prices.emptyTitle')}
              message={t('products.noPricesMessage')}
              action={addPriceAction}
            />
          )
        }
      />
    </Screen>
  );
}

export function ProductDetailScreen({
  route,
}: ScreenProps<'ProductDetail'>): ReactNode {
  const product = useAppSelector(state =>
    selectProduct(state, route.params.productId),
  );
  return product ? (
    <ProductDetail product={product} />
  ) : (
    <DeletedEntityScreen />
  );
}
