import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, ButtonRow } from '@app/components/Button';
import { TextField } from '@app/components/forms/TextField';
import { useFieldSchemas } from '@app/components/forms/useFieldSchemas';
import { useForm } from '@app/components/forms/useForm';
import { useRunOperation } from '@app/components/hooks/useRunOperation';
import { ProductTile } from '@app/components/PictureTile';
import { SwitchRow } from '@app/components/rows/SwitchRow';
import { Sheet, SheetRows } from '@app/components/sheets/Sheet';
import { useCurrentSheet } from '@app/components/sheets/sheetContexts';
import { Text } from '@app/components/Text';
import { getStockUnit } from '@app/data/inventory';
import type { ListRow } from '@app/data/listTotals';
import { derivePackageSize } from '@app/data/packageSize';
import { isMassUnit } from '@app/data/units';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import { continueOperation } from '@app/redux/rootReducer';
import { selectInventoryItem } from '@app/redux/selectors/inventory';
import { operations } from '@app/redux/userDataSlice';

interface Props {
  row: ListRow;
  /** The sheet is the check-off's prompt, so one Undo reverses both. */
  isCheckOffPrompt?: boolean;
}

export function UnitMismatchSheet({
  row: { item, product },
  isCheckOffPrompt,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatUnit } = useLocale();
  const { closeSheet } = useCurrentSheet();
  const runOperation = useRunOperation();
  const schemas = useFieldSchemas();
  const unit = useAppSelector(state =>
    getStockUnit(product, selectInventoryItem(state, product.id)),
  );
  const units = [item.unit, unit];
  const form = useForm(
    z.object({ quantity: schemas.quantity, shouldRemember: z.boolean() }),
    {
      quantity: '',
      // Loose pieces vary in weight, so that answer holds only for this purchase.
      shouldRemember: !(units.includes('pcs') && units.some(isMassUnit)),
    },
  );
  // Replacing a package size would change how existing prices and stock convert.
  const packageSize =
    form.result && !product.packageSize
      ? derivePackageSize(item, { quantity: form.result.quantity, unit })
      : undefined;

  function handleAddPress() {
    const result = form.validateValues();
    if (!result) return;

    const operation = operations.transferItem({
      itemKey: item,
      amount: { quantity: result.quantity, unit },
      packageSize: result.shouldRemember ? packageSize : undefined,
    });
    if (
      runOperation(isCheckOffPrompt ? continueOperation(operation) : operation)
    )
      closeSheet();
  }

  return (
    <Sheet
      title={product.name}
      subtitle={t('mismatch.explanation', { unit: formatUnit(unit) })}
      picture={<ProductTile product={product} size={50} />}
      footer={
        <ButtonRow>
          <Button
            label={t('common.cancel')}
            tone="neutral"
            onPress={closeSheet}
          />
          <Button label={t('inventory.add')} onPress={handleAddPress} />
        </ButtonRow>
      }
    >
      <TextField
        autoFocus
        keyboardType="decimal-pad"
        label={t('mismatch.question', {
          amount: formatAmount(item),
          unit: formatUnit(unit),
        })}
        trailing={<Text color="textSecondary">{formatUnit(unit)}</Text>}
        {...form.getFieldProps('quantity')}
        onSubmitEditing={handleAddPress}
      />
      {packageSize && (
        <SheetRows>
          <SwitchRow
            title={t('mismatch.remember', {
              amount: formatAmount(packageSize),
            })}
            isOn={form.values.shouldRemember}
            onChange={shouldRemember => form.setValues({ shouldRemember })}
          />
        </SheetRows>
      )}
    </Sheet>
  );
}
