import { z } from 'zod';

import { useFieldSchemas } from '@app/components/forms/useFieldSchemas';
import { type Form, useForm } from '@app/components/forms/useForm';
import type { InventoryFields } from '@app/data/inventory';
import { UNITS } from '@app/data/units';
import { useLocale } from '@app/i18n/LocaleProvider';

export type InventoryForm = Form<
  Omit<InventoryFields, 'quantity'> & { quantity: string },
  InventoryFields
>;

export function useInventoryForm({
  quantity,
  unit,
  location,
  expiryDate,
}: InventoryFields): InventoryForm {
  const { formatQuantityInput } = useLocale();
  const schemas = useFieldSchemas();

  return useForm(
    z.object({
      quantity: schemas.stockQuantity,
      unit: z.enum(UNITS),
      location: z.string(),
      expiryDate: z.string().optional(),
    }),
    { quantity: formatQuantityInput(quantity), unit, location, expiryDate },
  );
}
