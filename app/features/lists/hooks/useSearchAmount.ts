import { useState } from 'react';

import { useFieldSchemas } from '@app/components/forms/useFieldSchemas';
import type { FieldProps } from '@app/components/forms/useForm';
import { completeAmount } from '@app/data/productCandidates';
import type { Amount, Unit } from '@app/data/units';
import { useLocale } from '@app/i18n/LocaleProvider';

interface SearchAmount {
  /** Returns `undefined` while the quantity field is invalid. */
  getAmount(usualUnit: Unit): Amount | undefined;
  getFieldProps(
    usualUnit: Unit,
  ): FieldProps & { unit: Unit; onUnitChange(unit: Unit): void };
  resetAmount(): void;
}

/** The amount to add: `typedAmount`, until the user changes the amount fields. */
export function useSearchAmount(typedAmount: Partial<Amount>): SearchAmount {
  const { formatQuantityInput } = useLocale();
  const schemas = useFieldSchemas();
  const [fields, setFields] = useState<{ text: string; unit: Unit }>();
  const { data: quantity, error } =
    (fields && schemas.quantity.safeParse(fields.text)) ?? {};

  function getAmount(usualUnit: Unit) {
    if (!fields) return completeAmount(typedAmount, usualUnit);
    return quantity ? { quantity, unit: fields.unit } : undefined;
  }

  function getFieldProps(usualUnit: Unit) {
    const initialAmount = completeAmount(typedAmount, usualUnit);
    const text = fields?.text ?? formatQuantityInput(initialAmount.quantity);
    const unit = fields?.unit ?? initialAmount.unit;
    return {
      value: text,
      unit,
      error: error?.issues[0]?.message,
      onChangeText: (newText: string) => setFields({ text: newText, unit }),
      onUnitChange: (newUnit: Unit) => setFields({ text, unit: newUnit }),
    };
  }

  return { getAmount, getFieldProps, resetAmount: () => setFields(undefined) };
}
