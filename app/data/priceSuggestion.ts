import findLast from 'lodash-es/findLast';

import { roundMoney } from './decimal';
import type { Product, Purchase } from './entities';
import { findLatestPrice, type PriceHistory } from './priceHistory';
import { convertPrice, getEnteredPrice, type PriceInput } from './prices';
import { convertExactly, getPriceUnit } from './units';

interface ProductHistory {
  product: Product;
  prices: PriceHistory;
  purchases: readonly Purchase[];
}

/**
 * The last price at the store of `purchase`. It is a total if the rounded unit
 * price would not reproduce what was paid, as with 12 eggs for 3.29.
 */
export function suggestPrice(
  purchase: Purchase,
  { product, prices, purchases }: ProductHistory,
  currency: string,
): PriceInput | undefined {
  const lastPrice = findLatestPrice(prices, product, purchase);
  if (!lastPrice) return undefined;

  const { packageSize } = product;
  const lastPurchase = findLast(purchases, { priceRecordId: lastPrice.id });
  if (lastPurchase) {
    const { kind, value } = getEnteredPrice(lastPurchase, lastPrice, currency);
    const total = convertExactly(purchase, lastPurchase.unit, packageSize)
      ?.times(value)
      .div(lastPurchase.quantity);
    if (kind === 'totalPrice' && total)
      return { kind, value: roundMoney(total, currency) };
  }

  const unitPrice = convertPrice(
    lastPrice,
    getPriceUnit(purchase.unit),
    packageSize,
  );
  return { kind: 'unitPrice', value: roundMoney(unitPrice ?? 0, currency) };
}
