import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AmountFields } from '@app/components/forms/AmountFields';
import { TextField } from '@app/components/forms/TextField';
import { useFieldSchemas } from '@app/components/forms/useFieldSchemas';
import { useForm } from '@app/components/forms/useForm';
import { useAppNavigation } from '@app/components/hooks/useAppNavigation';
import { useRunOperation } from '@app/components/hooks/useRunOperation';
import { ProductTile } from '@app/components/PictureTile';
import { NavigationRow } from '@app/components/rows/NavigationRow';
import { EditButtons } from '@app/components/sheets/EditButtons';
import { FormSheet } from '@app/components/sheets/FormSheet';
import { SheetRows } from '@app/components/sheets/Sheet';
import { useCurrentSheet } from '@app/components/sheets/sheetContexts';
import { Text } from '@app/components/Text';
import { LENGTH_LIMITS } from '@app/data/limits';
import type { ListRow } from '@app/data/listTotals';
import { UNITS } from '@app/data/units';
import { useProductFacts } from '@app/features/products/hooks/useProductFacts';
import { useLocale } from '@app/i18n/LocaleProvider';
import { operations } from '@app/redux/userDataSlice';

import { useMoveItems } from '../hooks/useMoveItems';
import { useRowActions } from '../hooks/useRowActions';

export function ListItemSheet({ row }: { row: ListRow }): ReactNode {
  const { item, product, actualTotal } = row;
  const { t } = useTranslation();
  const {
    currencySymbol,
    formatMoney,
    formatPriceInput,
    formatPriceUnit,
    formatQuantityInput,
  } = useLocale();
  const { closeSheet } = useCurrentSheet();
  const navigation = useAppNavigation();
  const runOperation = useRunOperation();
  const schemas = useFieldSchemas();
  const facts = useProductFacts(product);
  const { deleteRow, editPrice, transferRow } = useRowActions(row);
  const { hasOtherLists, moveItems } = useMoveItems(item.listId);

  const form = useForm(
    z.object({
      quantity: schemas.quantity,
      unit: z.enum(UNITS),
      note: schemas.createOptionalText(LENGTH_LIMITS.note),
      targetPrice: schemas.optionalPrice,
    }),
    {
      quantity: formatQuantityInput(item.quantity),
      unit: item.unit,
      note: item.note ?? '',
      targetPrice: formatPriceInput(product.targetPrice),
    },
  );

  function saveChanges(): boolean {
    const result = form.validateValues();
    if (!result) return false;

    const { note, targetPrice, ...amount } = result;
    const isTargetEdited =
      form.values.targetPrice !== formatPriceInput(product.targetPrice);
    const productChanges = isTargetEdited ? { targetPrice } : undefined;
    const operation = operations.updateListItem({
      itemKey: item,
      amount,
      note,
      productChanges,
    });
    if (!runOperation(operation)) return false;

    // A unit that no longer converts has reversed the transfer.
    if (item.transferred) transferRow();
    return true;
  }

  function saveAndClose(onClosed?: () => void) {
    if (form.isDirty && !saveChanges()) return;
    closeSheet();
    onClosed?.();
  }

  function handleDeletePress() {
    closeSheet();
    deleteRow();
  }

  return (
    <FormSheet
      title={product.name}
      subtitle={facts}
      picture={<ProductTile product={product} size={50} />}
      isDirty={form.isDirty}
      footer={
        <EditButtons
          onDelete={handleDeletePress}
          onSave={() => saveAndClose()}
        />
      }
    >
      <AmountFields
        {...form.getFieldProps('quantity')}
        unit={form.values.unit}
        onUnitChange={unit => form.setValues({ unit })}
      />
      <TextField
        label={t('listItem.note')}
        placeholder={t('listItem.notePlaceholder')}
        {...form.getFieldProps('note')}
      />
      <TextField
        label={t('productForm.targetPrice')}
        keyboardType="decimal-pad"
        placeholder={t('common.optional')}
        trailing={
          <Text color="textSecondary">{`${currencySymbol}/${formatPriceUnit(product.defaultUnit)}`}</Text>
        }
        {...form.getFieldProps('targetPrice')}
      />
      <SheetRows>
        {item.checked && (
          <NavigationRow
            icon="tag-outline"
            title={t('listItem.pricePaid')}
            value={
              actualTotal === undefined ? undefined : formatMoney(actualTotal)
            }
            onPress={() => saveAndClose(editPrice)}
          />
        )}
        {item.checked && !item.transferred && (
          <NavigationRow
            icon="fridge-outline"
            title={t('listItem.transfer')}
            onPress={() => saveAndClose(transferRow)}
          />
        )}
        {!item.checked && hasOtherLists && (
          <NavigationRow
            icon="arrow-right-top"
            title={t('listItem.move')}
            onPress={() => saveAndClose(() => moveItems([item]))}
          />
        )}
        <NavigationRow
          icon="chart-line"
          title={t('products.details')}
          onPress={() =>
            saveAndClose(() =>
              navigation.navigate('ProductDetail', { productId: product.id }),
            )
          }
        />
      </SheetRows>
    </FormSheet>
  );
}
