import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, ButtonRow } from '@app/components/Button';
import { TextField } from '@app/components/forms/TextField';
import { useFieldSchemas } from '@app/components/forms/useFieldSchemas';
import { useForm } from '@app/components/forms/useForm';
import { useAppNavigation } from '@app/components/hooks/useAppNavigation';
import { useRunOperation } from '@app/components/hooks/useRunOperation';
import { Sheet } from '@app/components/sheets/Sheet';
import { useCurrentSheet } from '@app/components/sheets/sheetContexts';
import { Text } from '@app/components/Text';
import type { Product } from '@app/data/entities';
import { convertToStockAmount, getStockUnit } from '@app/data/inventory';
import {
  getConflictingPackageSize,
  mergeProductFields,
  unpackAmount,
} from '@app/data/productMerge';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import { selectInventoryTable } from '@app/redux/selectors/tables';
import { operations } from '@app/redux/userDataSlice';

export function MergeSheet({
  source,
  target,
}: {
  source: Product;
  target: Product;
}): ReactNode {
  const { t } = useTranslation();
  const { currency, formatAmount, formatUnit } = useLocale();
  const { closeSheet } = useCurrentSheet();
  const navigation = useAppNavigation();
  const runOperation = useRunOperation();
  const schemas = useFieldSchemas();
  const { [source.id]: sourceStock, [target.id]: targetStock } =
    useAppSelector(selectInventoryTable);
  const form = useForm(z.object({ quantity: schemas.stockQuantity }), {
    quantity: '',
  });

  const unit = getStockUnit(target, targetStock);
  const hasUnitMismatch =
    sourceStock !== undefined &&
    sourceStock.quantity > 0 &&
    !convertToStockAmount(
      unpackAmount(sourceStock, getConflictingPackageSize(source, target)),
      mergeProductFields(source, target, currency),
      targetStock,
    );

  function handleMergePress() {
    if (hasUnitMismatch && !form.validateValues()) return;

    const stockAmount = form.result && { quantity: form.result.quantity, unit };
    const operation = operations.mergeProducts({
      sourceId: source.id,
      targetId: target.id,
      stockAmount,
    });
    if (!runOperation(operation, t('merge.done', { target: target.name })))
      return;
    closeSheet();
    navigation.popTo('ProductDetail', { productId: target.id });
  }

  const footer = (
    <ButtonRow>
      <Button label={t('common.cancel')} tone="neutral" onPress={closeSheet} />
      <Button label={t('merge.confirm')} onPress={handleMergePress} />
    </ButtonRow>
  );

  return (
    <Sheet
      title={t('merge.title', { source: source.name, target: target.name })}
      footer={footer}
    >
      <Text color="textSecondary">
        {t('merge.message', { target: target.name })}
      </Text>
      {hasUnitMismatch && (
        <TextField
          label={t('mismatch.question', {
            amount: formatAmount(sourceStock),
            unit: formatUnit(unit),
          })}
          keyboardType="decimal-pad"
          {...form.getFieldProps('quantity')}
        />
      )}
    </Sheet>
  );
}
