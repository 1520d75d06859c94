import { useTranslation } from 'react-i18next';

import type { ProductCandidate } from '@app/data/products';
import { joinDetails } from '@app/i18n/joinDetails';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import { selectPriceHistory } from '@app/redux/selectors/history';
import { selectInventoryItem } from '@app/redux/selectors/inventory';

/** One line with the brand, last price and stock, else with the category. */
export function useProductFacts({
  id,
  brand,
  category,
}: ProductCandidate): string {
  const { t } = useTranslation();
  const { formatAmount, formatCategory, formatPrice } = useLocale();
  const stock = useAppSelector(state => selectInventoryItem(state, id));
  const lastPrice = useAppSelector(state =>
    id ? selectPriceHistory(state, id).at(-1) : undefined,
  );

  const facts = joinDetails(
    brand,
    lastPrice && t('prices.last', { price: formatPrice(lastPrice) }),
    stock && t('products.amountAtHome', { amount: formatAmount(stock) }),
  );
  return facts || formatCategory(category);
}
