import { useState } from 'react';

import { useToday } from '@app/components/hooks/useToday';
import type { Product } from '@app/data/entities';
import type { StockRow } from '@app/data/inventory';
import { getQuickPickCandidates } from '@app/data/productCandidates';
import type { ProductCandidate } from '@app/data/products';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useReduxStore } from '@app/redux/hooks';
import { selectLowStockRows } from '@app/redux/selectors/inventory';
import { selectProductsToBuyAgain } from '@app/redux/selectors/products';
import { selectProductTable } from '@app/redux/selectors/tables';

export interface Suggestions {
  quickPicks: ProductCandidate[];
  lowStockRows: StockRow[];
  productsToBuyAgain: Product[];
}

/** Read once per visit, so that an add moves no tile under the user's finger. */
export function useSuggestions(): Suggestions {
  const { language, region } = useLocale();
  const { getState } = useReduxStore();
  const today = useToday();

  const [suggestions] = useState(() => {
    const state = getState();
    const quickPicks = getQuickPickCandidates(selectProductTable(state), {
      language,
      region,
    });
    return {
      quickPicks,
      lowStockRows: selectLowStockRows(state),
      productsToBuyAgain: selectProductsToBuyAgain(state, today).filter(
        product => !quickPicks.includes(product),
      ),
    };
  });
  return suggestions;
}
