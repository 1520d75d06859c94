import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@app/components/hooks/useAppNavigation';
import { useRunOperation } from '@app/components/hooks/useRunOperation';
import { useToday } from '@app/components/hooks/useToday';
import { ProductTile } from '@app/components/PictureTile';
import { ActionRow } from '@app/components/rows/ActionRow';
import { NavigationRow } from '@app/components/rows/NavigationRow';
import { EditButtons } from '@app/components/sheets/EditButtons';
import { FormSheet } from '@app/components/sheets/FormSheet';
import {
  useCurrentSheet,
  useOpenSheet,
} from '@app/components/sheets/sheetContexts';
import { getCarriedExpiryDate, type StockRow } from '@app/data/inventory';
import { AddToListSheet } from '@app/features/products/components/AddToListSheet';
import { useLocale } from '@app/i18n/LocaleProvider';
import { operations } from '@app/redux/userDataSlice';

import { useInventoryForm } from '../hooks/useInventoryForm';
import { InventoryFormFields } from './InventoryFormFields';

export function InventoryItemSheet({
  row: { item, product },
}: {
  row: StockRow;
}): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useLocale();
  const { closeSheet } = useCurrentSheet();
  const navigation = useAppNavigation();
  const openSheet = useOpenSheet();
  const runOperation = useRunOperation();
  const today = useToday();
  const form = useInventoryForm(
    { ...item, expiryDate: getCarriedExpiryDate(item, today) },
    product.packageSize,
  );
  const { id: productId, name, lowStockThreshold = 0, defaultUnit } = product;

  function saveAndClose(onClosed?: () => void) {
    const fields = form.validateValues();
    if (!fields) return;
    if (form.isDirty)
      runOperation(
        operations.saveInventoryItem({ candidate: product, fields }),
      );
    closeSheet();
    onClosed?.();
  }

  function handleUsedUpPress() {
    const fields = { ...form.values, quantity: 0 };
    closeSheet();
    runOperation(
      operations.saveInventoryItem({ candidate: product, fields }),
      t('inventory.usedUpNotice', { name }),
    );
  }

  function handleDeletePress() {
    closeSheet();
    runOperation(
      operations.deleteInventoryItem(productId),
      t('inventory.removed', { name }),
    );
  }

  return (
    <FormSheet
      title={name}
      subtitle={product.brand}
      picture={<ProductTile product={product} size={50} />}
      isDirty={form.isDirty}
      footer={
        <EditButtons
          onDelete={handleDeletePress}
          onSave={() => saveAndClose()}
        />
      }
    >
      <InventoryFormFields form={form} product={product}>
        <NavigationRow
          icon="alert-circle-outline"
          title={t('productForm.threshold')}
          value={formatAmount({
            quantity: lowStockThreshold,
            unit: defaultUnit,
          })}
          onPress={() =>
            saveAndClose(() =>
              navigation.navigate('ProductForm', { productId }),
            )
          }
        />
        <NavigationRow
          icon="chart-line"
          title={t('products.details')}
          onPress={() =>
            saveAndClose(() =>
              navigation.navigate('ProductDetail', { productId }),
            )
          }
        />
        <ActionRow
          icon="basket-plus-outline"
          label={t('addToList.title')}
          onPress={() =>
            saveAndClose(() => openSheet(<AddToListSheet product={product} />))
          }
        />
        {item.quantity > 0 && (
          <ActionRow
            icon="package-variant"
            label={t('inventory.usedUp')}
            onPress={handleUsedUpPress}
          />
        )}
      </InventoryFormFields>
    </FormSheet>
  );
}
