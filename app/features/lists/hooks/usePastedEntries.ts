import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { type ParsedLine, parseListText } from '@app/data/itemText/listText';
import { COUNT_LIMITS, LENGTH_LIMITS } from '@app/data/limits';
import { completeAmount, createCandidate } from '@app/data/productCandidates';
import { findProductByName } from '@app/data/products';
import { getItemError } from '@app/features/products/hooks/useItemSearch';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import type { ListEntry } from '@app/redux/reducers/listItems';
import { selectProductTable } from '@app/redux/selectors/tables';

export interface PastedEntry extends ListEntry {
  key: string;
  isChecked: boolean;
  error?: string;
}

export function usePastedEntries(text: string): {
  entries: PastedEntry[];
  limitError?: string;
} {
  const { t } = useTranslation();
  const { language, locale, region } = useLocale();
  const products = useAppSelector(selectProductTable);

  return useMemo(() => {
    function createEntry(line: ParsedLine, index: number): PastedEntry {
      const { name, note, isChecked } = line;
      const candidate =
        findProductByName(products, name) ??
        createCandidate(name, { language, region });
      const isNoteTooLong =
        note !== undefined && note.length > LENGTH_LIMITS.note;
      const error = isNoteTooLong
        ? t('limits.note', { limit: LENGTH_LIMITS.note })
        : getItemError(t, line);
      return {
        key: String(index),
        candidate,
        amount: completeAmount(line, candidate.defaultUnit),
        note,
        isChecked,
        error,
      };
    }

    if (text.length > LENGTH_LIMITS.pastedText) {
      return {
        entries: [],
        limitError: t('validation.tooLong', {
          limit: LENGTH_LIMITS.pastedText,
        }),
      };
    }
    const lines = parseListText(
      text,
      locale,
      name => findProductByName(products, name) !== undefined,
    );
    if (lines.length > COUNT_LIMITS.itemsPerList) {
      return {
        entries: [],
        limitError: t('limits.itemsPerList', {
          limit: COUNT_LIMITS.itemsPerList,
        }),
      };
    }
    return { entries: lines.map(createEntry) };
  }, [text, products, language, locale, region, t]);
}
