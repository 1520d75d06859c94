import { z } from 'zod';

import { useFieldSchemas } from '@app/components/forms/useFieldSchemas';
import { type Form, useForm } from '@app/components/forms/useForm';
import type { InventoryFields } from '@app/data/inventory';
import {
  type Amount,
  convertQuantity,
  type Unit,
  UNITS,
} from '@app/data/units';
import { useLocale } from '@app/i18n/LocaleProvider';

export interface InventoryForm extends Form<
  Omit<InventoryFields, 'quantity'> & { quantity: string },
  InventoryFields
> {
  /** Also converts the quantity, unless the user has changed it. */
  changeUnit(unit: Unit): void;
}

export function useInventoryForm(
  { quantity, unit, location, expiryDate }: InventoryFields,
  packageSize: Amount | undefined,
): InventoryForm {
  const { formatQuantityInput } = useLocale();
  const schemas = useFieldSchemas();

  const form = useForm(
    z.object({
      quantity: schemas.stockQuantity,
      unit: z.enum(UNITS),
      location: z.string(),
      expiryDate: z.string().optional(),
    }),
    { quantity: formatQuantityInput(quantity), unit, location, expiryDate },
  );

  const formatInitialQuantity = (targetUnit: Unit) =>
    formatQuantityInput(
      convertQuantity({ quantity, unit }, targetUnit, packageSize) ?? quantity,
    );

  function changeUnit(newUnit: Unit) {
    const { values } = form;
    const isEdited = values.quantity !== formatInitialQuantity(values.unit);
    form.setValues({
      unit: newUnit,
      quantity: isEdited ? values.quantity : formatInitialQuantity(newUnit),
    });
  }

  return { ...form, changeUnit };
}
