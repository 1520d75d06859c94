import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, ButtonRow } from '@app/components/Button';
import { QuantityField } from '@app/components/forms/QuantityField';
import { UnitPicker } from '@app/components/forms/UnitPicker';
import { useFieldSchemas } from '@app/components/forms/useFieldSchemas';
import { useForm } from '@app/components/forms/useForm';
import { useRunOperation } from '@app/components/hooks/useRunOperation';
import { useToday } from '@app/components/hooks/useToday';
import { ProductTile } from '@app/components/PictureTile';
import { DateSheet } from '@app/components/sheets/DateSheet';
import { FormSheet } from '@app/components/sheets/FormSheet';
import {
  useCurrentSheet,
  useOpenSheet,
} from '@app/components/sheets/sheetContexts';
import type { Product } from '@app/data/entities';
import { type PriceInput, resolvePriceInput } from '@app/data/prices';
import {
  getDefaultAmount,
  getPriceUnit,
  type Unit,
  UNITS,
} from '@app/data/units';
import { StorePicker } from '@app/features/stores/components/StorePicker';
import { useLocale } from '@app/i18n/LocaleProvider';
import { operations } from '@app/redux/userDataSlice';

import { PRICE_KINDS, PriceFields } from './PriceFields';
import { PriceInsights } from './PriceInsights';

/** Records a price that the user saw, without a purchase. */
export function AddPriceSheet({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const { currency, formatQuantityInput, formatRecentDate } = useLocale();
  const { closeSheet } = useCurrentSheet();
  const openSheet = useOpenSheet();
  const runOperation = useRunOperation();
  const schemas = useFieldSchemas();
  const today = useToday();
  const formatDefaultQuantity = (unit: Unit) =>
    formatQuantityInput(getDefaultAmount(unit).quantity);

  const form = useForm(
    z.object({
      kind: z.enum(PRICE_KINDS),
      value: schemas.price,
      quantity: schemas.quantity,
      unit: z.enum(UNITS),
      storeId: z.string().optional(),
      date: z.string(),
    }),
    {
      kind: 'unitPrice',
      value: '',
      quantity: formatDefaultQuantity(product.defaultUnit),
      unit: product.defaultUnit,
      date: today,
    },
  );
  const { kind, quantity, unit, storeId, date } = form.values;
  const isTotal = kind === 'totalPrice';
  const price =
    form.result && resolvePriceInput(form.result, form.result, currency);

  function handleKindChange(newKind: PriceInput['kind']) {
    form.setValues({ kind: newKind });
    // An invalid quantity would block saving while its field is hidden.
    if (!schemas.quantity.safeParse(quantity).success)
      form.setValues({ quantity: formatDefaultQuantity(unit) });
  }

  function handleUnitChange(newUnit: Unit) {
    form.setValues({
      unit: newUnit,
      quantity: isTotal ? quantity : formatDefaultQuantity(newUnit),
    });
  }

  function handleDatePress() {
    openSheet(
      <DateSheet
        title={t('prices.date')}
        date={date}
        maxDate={today}
        onSelect={newDate => form.setValues({ date: newDate })}
      />,
    );
  }

  function handleSavePress() {
    if (!form.validateValues() || !price) return;
    const record = {
      productId: product.id,
      storeId,
      date,
      unitPrice: price.unitPrice,
      unit: price.unit,
    };
    if (runOperation(operations.addPriceRecord(record))) closeSheet();
  }

  const footer = (
    <ButtonRow>
      <Button
        icon="calendar-outline"
        tone="neutral"
        label={formatRecentDate(date, today)}
        onPress={handleDatePress}
      />
      <Button label={t('prices.save')} onPress={handleSavePress} />
    </ButtonRow>
  );

  return (
    <FormSheet
      title={t('prices.add')}
      subtitle={product.name}
      picture={<ProductTile product={product} size={50} />}
      isDirty={form.isDirty}
      footer={footer}
    >
      <PriceFields
        {...form.getFieldProps('value')}
        kind={kind}
        unit={unit}
        resolvedPrice={isTotal ? price : undefined}
        onKindChange={handleKindChange}
        onSubmit={handleSavePress}
      />
      {isTotal && (
        <QuantityField unit={unit} {...form.getFieldProps('quantity')} />
      )}
      <UnitPicker
        unit={isTotal ? unit : getPriceUnit(unit)}
        isUnitAllowed={option => isTotal || option === getPriceUnit(option)}
        onChange={handleUnitChange}
      />
      {price && (
        <PriceInsights product={product} price={price} storeId={storeId} />
      )}
      <StorePicker
        storeId={storeId}
        onChange={newStoreId => form.setValues({ storeId: newStoreId })}
      />
    </FormSheet>
  );
}
