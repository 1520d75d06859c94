import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, ButtonRow } from '@app/components/Button';
import { useFieldSchemas } from '@app/components/forms/useFieldSchemas';
import { useForm } from '@app/components/forms/useForm';
import { useRunOperation } from '@app/components/hooks/useRunOperation';
import { ProductTile } from '@app/components/PictureTile';
import { FormSheet } from '@app/components/sheets/FormSheet';
import { useCurrentSheet } from '@app/components/sheets/sheetContexts';
import type { Product, Purchase } from '@app/data/entities';
import {
  getTargetPrice,
  type PriceInput,
  resolvePriceInput,
} from '@app/data/prices';
import { suggestPrice } from '@app/data/priceSuggestion';
import {
  PRICE_KINDS,
  PriceFields,
} from '@app/features/products/components/PriceFields';
import { PriceInsights } from '@app/features/products/components/PriceInsights';
import { StorePicker } from '@app/features/stores/components/StorePicker';
import { joinDetails } from '@app/i18n/joinDetails';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import { continueOperation } from '@app/redux/rootReducer';
import {
  selectPriceHistory,
  selectPurchaseHistory,
} from '@app/redux/selectors/history';
import { operations } from '@app/redux/userDataSlice';

interface PriceOptions {
  kind: PriceInput['kind'];
  storeId?: string;
}

interface Props {
  product: Product;
  purchase: Purchase;
  /** The price to edit. Without it, the store's last price is suggested. */
  paidPrice?: PriceInput;
  /** The sheet is the check-off's prompt, so one Undo reverses both. */
  isCheckOffPrompt?: boolean;
}

export function PurchasePriceSheet({
  product,
  purchase,
  paidPrice,
  isCheckOffPrompt,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { currency, formatAmount, formatPrice, formatPriceInput } = useLocale();
  const { closeSheet } = useCurrentSheet();
  const runOperation = useRunOperation();
  const schemas = useFieldSchemas();
  const prices = useAppSelector(state => selectPriceHistory(state, product.id));
  const purchases = useAppSelector(state =>
    selectPurchaseHistory(state, product.id),
  );

  function getSuggestion(storeId: string | undefined) {
    return (
      paidPrice ??
      suggestPrice(
        { ...purchase, storeId },
        { product, prices, purchases },
        currency,
      )
    );
  }

  function suggestValue({ kind, storeId }: PriceOptions) {
    const suggestion = getSuggestion(storeId);
    return formatPriceInput(
      suggestion && resolvePriceInput(suggestion, purchase, currency)[kind],
    );
  }

  const initialOptions = {
    kind: getSuggestion(purchase.storeId)?.kind ?? 'unitPrice',
    storeId: purchase.storeId,
  };
  const form = useForm(
    z.object({
      kind: z.enum(PRICE_KINDS),
      value: schemas.price,
      storeId: z.string().optional(),
    }),
    { ...initialOptions, value: suggestValue(initialOptions) },
  );
  const { values } = form;
  const price =
    form.result && resolvePriceInput(form.result, purchase, currency);
  const isSuggested = values.value === suggestValue(values);
  const targetPrice = getTargetPrice(product);

  /** A suggested value follows the options. A typed one stays. */
  function changeOptions(changes: Partial<PriceOptions>) {
    form.setValues({
      ...changes,
      value: isSuggested
        ? suggestValue({ ...values, ...changes })
        : values.value,
    });
  }

  function handleSavePress() {
    const result = form.validateValues();
    if (!result) return;

    const { storeId, ...priceInput } = result;
    const operation = operations.setPurchasePrice({
      purchaseId: purchase.id,
      price: priceInput,
      storeId,
    });
    if (
      runOperation(isCheckOffPrompt ? continueOperation(operation) : operation)
    )
      closeSheet();
  }

  return (
    <FormSheet
      isDirty={!isSuggested}
      title={product.name}
      subtitle={joinDetails(
        formatAmount(purchase),
        targetPrice && t('prices.target', { price: formatPrice(targetPrice) }),
      )}
      picture={<ProductTile product={product} size={50} />}
      footer={
        <ButtonRow>
          <Button
            label={t(isCheckOffPrompt ? 'common.skip' : 'common.cancel')}
            tone="neutral"
            onPress={closeSheet}
          />
          <Button label={t('prices.save')} onPress={handleSavePress} />
        </ButtonRow>
      }
    >
      <PriceFields
        {...form.getFieldProps('value')}
        kind={values.kind}
        unit={purchase.unit}
        resolvedPrice={price}
        onKindChange={kind => changeOptions({ kind })}
        onSubmit={handleSavePress}
      />
      {price && (
        <PriceInsights
          product={product}
          price={price}
          storeId={values.storeId}
          excludedRecordId={purchase.priceRecordId}
        />
      )}
      <StorePicker
        storeId={values.storeId}
        isContinuation={isCheckOffPrompt}
        onChange={storeId => changeOptions({ storeId })}
      />
    </FormSheet>
  );
}
