import { useEffect, useState } from 'react';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { getNumberErrorMessage } from '@app/components/forms/useFieldSchemas';
import type { FieldProps } from '@app/components/forms/useForm';
import {
  type ParsedItem,
  parseItemText,
} from '@app/data/itemText/parseItemText';
import { LENGTH_LIMITS } from '@app/data/limits';
import { prepareSearch } from '@app/data/prepareSearch';
import {
  type CandidateSearch,
  searchCandidates,
} from '@app/data/productCandidates';
import { findProductByName } from '@app/data/products';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import { selectProductTable } from '@app/redux/selectors/tables';
import { ANIMATION_DURATION_MS } from '@app/theme/metrics';

interface ItemSearch {
  fieldProps: FieldProps;
  parsedItem: ParsedItem;
  /** Absent while the text is blank or invalid. */
  search?: CandidateSearch;
}

export function getItemError(
  t: TFunction,
  { name, quantityError }: ParsedItem,
): string | undefined {
  if (quantityError) return getNumberErrorMessage(t, quantityError);

  const limit = LENGTH_LIMITS.productName;
  return name.length > limit ? t('validation.tooLong', { limit }) : undefined;
}

/** The state of a field that takes text such as "2 kg potatoes". */
export function useItemSearch(): ItemSearch {
  const { t } = useTranslation();
  const { language, locale, region } = useLocale();
  const products = useAppSelector(selectProductTable);
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(
      () => prepareSearch(products, { language, region }),
      ANIMATION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [products, language, region]);

  const parsedItem = parseItemText(
    text,
    locale,
    name => findProductByName(products, name) !== undefined,
  );
  const error = getItemError(t, parsedItem);
  const isSearchable = parsedItem.name !== '' && !error;
  return {
    fieldProps: { value: text, error, onChangeText: setText },
    parsedItem,
    search: isSearchable
      ? searchCandidates(products, parsedItem.name, { language, region })
      : undefined,
  };
}
