import { useMemo } from 'react';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  type NumberError,
  type NumberResult,
  parsePrice,
  parseQuantity,
} from '@app/data/numberInput';
import { collapseWhitespace } from '@app/data/text';
import { useLocale } from '@app/i18n/LocaleProvider';

type FieldSchema<Value> = z.ZodType<Value, string>;

/** Schemas from a field's text to its value, with translated messages. */
interface FieldSchemas {
  createName(maxLength: number): FieldSchema<string>;
  createOptionalText(maxLength: number): FieldSchema<string | undefined>;
  price: FieldSchema<number>;
  optionalPrice: FieldSchema<number | undefined>;
  /** Above 0. */
  quantity: FieldSchema<number>;
  optionalQuantity: FieldSchema<number | undefined>;
  /** 0 or more. */
  stockQuantity: FieldSchema<number>;
  optionalStockQuantity: FieldSchema<number | undefined>;
}

export function getNumberErrorMessage(
  t: TFunction,
  { code, ...values }: NumberError,
): string {
  return t(`validation.${code}`, values);
}

function createFieldSchemas(
  t: TFunction,
  locale: string,
  currency: string,
): FieldSchemas {
  const createText = (limit: number) =>
    z
      .string()
      .overwrite(collapseWhitespace)
      .max(limit, t('validation.tooLong', { limit }));

  function createNumberSchemas(parseText: (text: string) => NumberResult) {
    const optional = z.string().transform((text, context) => {
      if (text.trim() === '') return undefined;
      const { value, error } = parseText(text);
      if (error) context.addIssue(getNumberErrorMessage(t, error));
      return value;
    });
    return {
      optional,
      required: optional.pipe(z.number(t('validation.notANumber'))),
    };
  }

  const price = createNumberSchemas(text => parsePrice(text, locale, currency));
  const quantity = createNumberSchemas(text => parseQuantity(text, locale));
  const isNotZero = (value?: number) => value !== 0;

  return {
    createName: maxLength =>
      createText(maxLength).min(1, t('validation.nameRequired')),
    createOptionalText: maxLength =>
      createText(maxLength).transform(text => text || undefined),
    price: price.required,
    optionalPrice: price.optional,
    quantity: quantity.required.refine(isNotZero, t('validation.zero')),
    optionalQuantity: quantity.optional.refine(isNotZero, t('validation.zero')),
    stockQuantity: quantity.required,
    optionalStockQuantity: quantity.optional,
  };
}

export function useFieldSchemas(): FieldSchemas {
  const { t } = useTranslation();
  const { locale, currency } = useLocale();
  return useMemo(
    () => createFieldSchemas(t, locale, currency),
    [t, locale, currency],
  );
}
