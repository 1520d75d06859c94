import { buildProduct } from '@test/factories';

import type { Product } from './entities';
import { mergeProductFields } from './productMerge';

describe('mergeProductFields', () => {
  const source = buildProduct({
    brand: 'Acme',
    defaultUnit: 'g',
    targetPrice: 8.99,
    lowStockThreshold: 500,
  });

  it.each<[string, Partial<Product>, Partial<Product>]>([
    [
      "keeps the target's own fields",
      { brand: 'Own', targetPrice: 2 },
      { brand: 'Own', targetPrice: 2 },
    ],
    [
      'converts the fields that the target lacks',
      { defaultUnit: 'kg' },
      { brand: 'Acme', targetPrice: 8.99, lowStockThreshold: 0.5 },
    ],
    [
      'drops the fields that cannot convert',
      { defaultUnit: 'pcs' },
      { targetPrice: undefined, lowStockThreshold: undefined },
    ],
  ])('%s', (_title, targetFields, expectedFields) => {
    expect(
      mergeProductFields(source, buildProduct(targetFields), 'USD'),
    ).toMatchObject(expectedFields);
  });
});
