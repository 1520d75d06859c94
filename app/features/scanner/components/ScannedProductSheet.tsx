import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner } from '@app/components/Banner';
import { Button } from '@app/components/Button';
import { QuantityField } from '@app/components/forms/QuantityField';
import { useFieldSchemas } from '@app/components/forms/useFieldSchemas';
import { useForm } from '@app/components/forms/useForm';
import { useAppNavigation } from '@app/components/hooks/useAppNavigation';
import { useRunOperation } from '@app/components/hooks/useRunOperation';
import { ProductTile } from '@app/components/PictureTile';
import { NavigationRow } from '@app/components/rows/NavigationRow';
import { Sheet, SheetRows } from '@app/components/sheets/Sheet';
import { useCurrentSheet } from '@app/components/sheets/sheetContexts';
import type { Product } from '@app/data/entities';
import { getStockUnit } from '@app/data/inventory';
import type { ListRow } from '@app/data/listTotals';
import { getPackageAmount } from '@app/data/units';
import { useRowActions } from '@app/features/lists/hooks/useRowActions';
import { AddToListButton } from '@app/features/products/components/AddToListButton';
import { useAddToList } from '@app/features/products/hooks/useAddToList';
import { useProductFacts } from '@app/features/products/hooks/useProductFacts';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import { selectStorePrices } from '@app/redux/selectors/history';
import { selectInventoryItem } from '@app/redux/selectors/inventory';
import {
  selectLastUsedList,
  selectList,
  selectListRows,
} from '@app/redux/selectors/lists';
import { operations } from '@app/redux/userDataSlice';

function CheckOffButton({ row }: { row: ListRow }) {
  const { t } = useTranslation();
  const { formatAmount } = useLocale();
  const { closeSheet } = useCurrentSheet();
  const { checkRow } = useRowActions(row);

  function handlePress() {
    closeSheet();
    checkRow();
  }

  return (
    <Button
      icon="check"
      label={t('scanner.checkOff', { amount: formatAmount(row.item) })}
      onPress={handlePress}
    />
  );
}

function CheapestStoreBanner({ product }: { product: Product }) {
  const { t } = useTranslation();
  const { formatPrice } = useLocale();
  const [storePrice] = useAppSelector(state =>
    selectStorePrices(state, product),
  );
  if (!storePrice?.isCheapest) return null;

  return (
    <Banner
      tone="accent"
      icon="tag-outline"
      message={t('scanner.cheapest', {
        store: storePrice.store?.name,
        price: formatPrice(storePrice.latest),
      })}
    />
  );
}

interface Props {
  product: Product;
  /** The list that the scanner was opened from. */
  listId: string | undefined;
}

export function ScannedProductSheet({ product, listId }: Props): ReactNode {
  const { id: productId, name } = product;
  const { t } = useTranslation();
  const { formatQuantityInput, formatUnit } = useLocale();
  const { closeSheet } = useCurrentSheet();
  const navigation = useAppNavigation();
  const addToList = useAddToList();
  const runOperation = useRunOperation();
  const schemas = useFieldSchemas();
  const facts = useProductFacts(product);
  const [list, setList] = useState(
    useAppSelector(state =>
      listId ? selectList(state, listId) : selectLastUsedList(state),
    ),
  );
  const listedRow = useAppSelector(
    state =>
      list &&
      selectListRows(state, list.id).find(
        ({ item }) => item.productId === productId && !item.checked,
      ),
  );
  const unit = useAppSelector(state =>
    getStockUnit(product, selectInventoryItem(state, productId)),
  );
  const form = useForm(
    z
      .object({ quantity: schemas.quantity })
      .transform(({ quantity }) => ({ quantity, unit })),
    {
      quantity: formatQuantityInput(
        getPackageAmount(unit, product.packageSize).quantity,
      ),
    },
  );

  function handleListPress() {
    const amount = form.validateValues();
    if (amount && addToList(list, [{ candidate: product, amount }]))
      closeSheet();
  }

  function handleInventoryPress() {
    const amount = form.validateValues();
    if (
      amount &&
      runOperation(
        operations.addToInventory({ productId, amount }),
        t('inventory.added', { name }),
      )
    )
      closeSheet();
  }

  function handleDetailsPress() {
    closeSheet();
    navigation.navigate('ProductDetail', { productId });
  }

  const footer = (
    <>
      <AddToListButton
        list={list}
        tone={listedRow && 'accent'}
        onListChange={setList}
        onPress={handleListPress}
      />
      <Button
        icon="fridge-outline"
        tone="accent"
        label={t('inventory.add')}
        onPress={handleInventoryPress}
      />
    </>
  );

  return (
    <Sheet
      title={name}
      subtitle={facts}
      picture={<ProductTile product={product} size={50} />}
      footer={footer}
    >
      <CheapestStoreBanner product={product} />
      {listedRow && <CheckOffButton row={listedRow} />}
      <QuantityField
        label={t('scanner.quantity', { unit: formatUnit(unit) })}
        unit={unit}
        {...form.getFieldProps('quantity')}
      />
      <SheetRows>
        <NavigationRow
          title={t('products.details')}
          onPress={handleDetailsPress}
        />
      </SheetRows>
    </Sheet>
  );
}
