import union from 'lodash-es/union';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFieldSchemas } from '@app/components/forms/useFieldSchemas';
import { type Form, useForm } from '@app/components/forms/useForm';
import { findProductByBarcode, parseBarcode } from '@app/data/barcode';
import type { InventoryItem } from '@app/data/entities';
import { LENGTH_LIMITS } from '@app/data/limits';
import type { ProductCandidate } from '@app/data/products';
import {
  type Amount,
  convertQuantity,
  type Unit,
  UNITS,
} from '@app/data/units';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import { selectInventoryItem } from '@app/redux/selectors/inventory';
import { selectProducts } from '@app/redux/selectors/products';

interface ProductFormValues {
  name: string;
  brand: string;
  category?: string;
  imageId?: string;
  savedBarcodes: string[];
  newBarcode: string;
  defaultUnit: Unit;
  targetPrice: string;
  packageQuantity: string;
  packageUnit: Unit;
  lowStockThreshold: string;
  stockQuantity: string;
  pinned: boolean;
}

interface ProductFormResult {
  fields: ProductCandidate;
  stockQuantity?: number;
}

export interface ProductForm extends Form<
  ProductFormValues,
  ProductFormResult
> {
  packageSize?: Amount;
  /** The stock, if it is above 0 and cannot convert to the selected default unit. */
  mismatchedStock?: InventoryItem;
}

function useBarcodeSchema(productId: string | undefined) {
  const { t } = useTranslation();
  const products = useAppSelector(selectProducts);

  return z.string().transform((text, context) => {
    if (text.trim() === '') return undefined;

    const gtin = parseBarcode(text)?.gtin;
    const owner = findProductByBarcode(products, text);
    if (!gtin) context.addIssue(t('validation.invalidBarcode'));
    if (owner && owner.id !== productId)
      context.addIssue(t('validation.duplicateBarcode', { name: owner.name }));
    return gtin;
  });
}

export function useProductForm(
  product: ProductCandidate,
  newBarcode = '',
): ProductForm {
  const { t } = useTranslation();
  const { formatPriceInput, formatQuantityInput } = useLocale();
  const schemas = useFieldSchemas();
  const barcodeSchema = useBarcodeSchema(product.id);
  const stock = useAppSelector(state => selectInventoryItem(state, product.id));

  const hasStock = stock !== undefined && stock.quantity > 0;
  const toPackageSize = (quantity: number | undefined, unit: Unit) =>
    quantity ? { quantity, unit } : undefined;
  const isStockMismatched = (unit: Unit, packageSize?: Amount) =>
    stock !== undefined &&
    convertQuantity(stock, unit, packageSize) === undefined;

  const schema = z
    .object({
      name: schemas.createName(LENGTH_LIMITS.productName),
      brand: schemas.createOptionalText(LENGTH_LIMITS.brand),
      category: z.string().optional(),
      imageId: z.string().optional(),
      savedBarcodes: z.array(z.string()),
      newBarcode: barcodeSchema,
      defaultUnit: z.enum(UNITS),
      targetPrice: schemas.optionalPrice,
      packageQuantity: schemas.optionalQuantity,
      packageUnit: z.enum(UNITS),
      lowStockThreshold: schemas.optionalStockQuantity,
      stockQuantity: schemas.optionalStockQuantity,
      pinned: z.boolean(),
    })
    .transform((values, context) => {
      const {
        savedBarcodes,
        newBarcode: gtin,
        packageQuantity,
        packageUnit,
        stockQuantity,
        ...rest
      } = values;
      const packageSize = toPackageSize(packageQuantity, packageUnit);
      const fields = {
        ...rest,
        packageSize,
        barcodes: union(savedBarcodes, gtin ? [gtin] : []),
      };
      if (!isStockMismatched(values.defaultUnit, packageSize))
        return { fields };

      if (!hasStock) return { fields, stockQuantity: 0 };
      if (stockQuantity === undefined) {
        context.addIssue({
          code: 'custom',
          path: ['stockQuantity'],
          message: t('validation.notANumber'),
        });
      }
      return { fields, stockQuantity };
    });

  const form = useForm<ProductFormValues, ProductFormResult>(schema, {
    name: product.name,
    brand: product.brand ?? '',
    category: product.category,
    imageId: product.imageId,
    savedBarcodes: product.barcodes ?? [],
    newBarcode,
    defaultUnit: product.defaultUnit,
    targetPrice: formatPriceInput(product.targetPrice),
    packageQuantity: formatQuantityInput(product.packageSize?.quantity),
    packageUnit: product.packageSize?.unit ?? 'g',
    lowStockThreshold: formatQuantityInput(product.lowStockThreshold),
    stockQuantity: '',
    pinned: product.pinned ?? false,
  });

  const { defaultUnit, packageQuantity, packageUnit } = form.values;
  const packageSize = toPackageSize(
    schemas.optionalQuantity.safeParse(packageQuantity).data,
    packageUnit,
  );
  return {
    ...form,
    packageSize,
    mismatchedStock:
      hasStock && isStockMismatched(defaultUnit, packageSize)
        ? stock
        : undefined,
  };
}
