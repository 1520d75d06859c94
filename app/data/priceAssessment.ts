import Big from 'big.js';
import minBy from 'lodash-es/minBy';

import type { PriceRecord, Product, Store } from './entities';
import {
  convertHistory,
  findLatestPrice,
  type PriceHistory,
} from './priceHistory';
import { calculatePercentChange, type Price } from './prices';

const USUAL_PRICE_SAMPLE_SIZE = 10;
const MIN_SAMPLE_SIZE = 2;

export interface UsualPriceComparison {
  /** The median of the most recent prices. */
  usualPrice: Price;
  percentChange: number;
  isLowestEver: boolean;
}

function calculateMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (values.length - 1) / 2;
  const lower = sortedValues[Math.floor(middleIndex)] ?? 0;
  const upper = sortedValues[Math.ceil(middleIndex)] ?? 0;
  return Big(lower).plus(upper).div(2).toNumber();
}

export function compareWithUsualPrice(
  price: Price,
  product: Product,
  history: PriceHistory,
): UsualPriceComparison | undefined {
  const unitPrices = convertHistory(history, price.unit, product).map(
    record => record.unitPrice,
  );
  if (unitPrices.length < MIN_SAMPLE_SIZE) return undefined;

  const median = calculateMedian(unitPrices.slice(-USUAL_PRICE_SAMPLE_SIZE));
  const percentChange = calculatePercentChange(median, price.unitPrice);
  if (percentChange === undefined) return undefined;

  return {
    usualPrice: { unitPrice: median, unit: price.unit },
    percentChange,
    isLowestEver: unitPrices.every(unitPrice => price.unitPrice < unitPrice),
  };
}

/** The lowest latest price among `stores`, converted to the unit of `price`. */
export function findCheapestAlternative(
  price: Price,
  product: Product,
  history: PriceHistory,
  stores: readonly Store[],
): { store: Store; latest: PriceRecord } | undefined {
  const records = convertHistory(history, price.unit, product);
  const alternatives = stores.flatMap(store => {
    const latest = findLatestPrice(records, product, {
      unit: price.unit,
      storeId: store.id,
    });
    return latest ? { store, latest } : [];
  });
  return minBy(alternatives, ({ latest }) => latest.unitPrice);
}
