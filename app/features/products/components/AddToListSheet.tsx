import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Chip } from '@app/components/Chip';
import { ChipRow } from '@app/components/ChipGroup';
import { AmountFields } from '@app/components/forms/AmountFields';
import { useFieldSchemas } from '@app/components/forms/useFieldSchemas';
import { useForm } from '@app/components/forms/useForm';
import { ProductTile } from '@app/components/PictureTile';
import { Sheet } from '@app/components/sheets/Sheet';
import { useCurrentSheet } from '@app/components/sheets/sheetContexts';
import type { Product } from '@app/data/entities';
import { getRestockAmount } from '@app/data/inventory';
import { type Amount, getDefaultAmount, UNITS } from '@app/data/units';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import { selectLastPurchase } from '@app/redux/selectors/history';
import { selectInventoryItem } from '@app/redux/selectors/inventory';
import { selectLastUsedList } from '@app/redux/selectors/lists';

import { useAddToList } from '../hooks/useAddToList';
import { AddToListButton } from './AddToListButton';

export function AddToListSheet({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatQuantityInput } = useLocale();
  const { closeSheet } = useCurrentSheet();
  const addToList = useAddToList();
  const schemas = useFieldSchemas();
  const stock = useAppSelector(state => selectInventoryItem(state, product.id));
  const lastPurchase = useAppSelector(state =>
    selectLastPurchase(state, product.id),
  );
  const [list, setList] = useState(useAppSelector(selectLastUsedList));

  const toFormValues = ({ quantity, unit }: Amount) => ({
    quantity: formatQuantityInput(quantity),
    unit,
  });
  const form = useForm(
    z.object({ quantity: schemas.quantity, unit: z.enum(UNITS) }),
    toFormValues(
      stock
        ? getRestockAmount({ item: stock, product })
        : getDefaultAmount(product.defaultUnit),
    ),
  );

  function handleAddPress() {
    const amount = form.validateValues();
    if (amount && addToList(list, [{ candidate: product, amount }]))
      closeSheet();
  }

  return (
    <Sheet
      title={product.name}
      subtitle={
        stock && t('products.amountAtHome', { amount: formatAmount(stock) })
      }
      picture={<ProductTile product={product} size={50} />}
      footer={
        <AddToListButton
          list={list}
          onListChange={setList}
          onPress={handleAddPress}
        />
      }
    >
      <AmountFields
        {...form.getFieldProps('quantity')}
        unit={form.values.unit}
        onUnitChange={unit => form.setValues({ unit })}
      />
      {lastPurchase && (
        <ChipRow>
          <Chip
            icon="history"
            tone="accent"
            label={t('addToList.lastAmount', {
              amount: formatAmount(lastPurchase),
            })}
            onPress={() => form.setValues(toFormValues(lastPurchase))}
          />
        </ChipRow>
      )}
    </Sheet>
  );
}
