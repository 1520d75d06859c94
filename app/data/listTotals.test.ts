import { buildListItem, buildPriceRecord, buildProduct } from '@test/factories';

import type { ListItem, PriceRecord, Product } from './entities';
import { buildListRow, summarizeList } from './listTotals';

function buildRow(
  itemFields: Partial<ListItem>,
  productFields?: Partial<Product>,
  history: PriceRecord[] = [],
) {
  return buildListRow(
    buildListItem(itemFields),
    buildProduct(productFields),
    history,
    'greenway',
    'USD',
  );
}

describe('the estimate of 2 pcs', () => {
  const atListStore = buildPriceRecord({ storeId: 'greenway', unitPrice: 2 });
  const atOtherStore = buildPriceRecord({ storeId: 'market', unitPrice: 3 });
  const withoutStore = buildPriceRecord({ unitPrice: 4 });
  const perKilogram = buildPriceRecord({ storeId: 'greenway', unit: 'kg' });

  it.each<[string, Partial<Product>, PriceRecord[], number | undefined]>([
    ['uses the target price first', { targetPrice: 1.5 }, [atListStore], 3],
    ['uses a target price of 0', { targetPrice: 0 }, [atListStore], 0],
    ["then uses the list's store", {}, [atListStore, atOtherStore], 4],
    [
      'then uses the latest price anywhere',
      {},
      [atOtherStore, withoutStore],
      8,
    ],
    [
      'skips a target that cannot convert',
      { targetPrice: 9, defaultUnit: 'kg' },
      [atListStore],
      4,
    ],
    ['skips a record that cannot convert', {}, [atOtherStore, perKilogram], 6],
    ['is absent with only a per-kg price', {}, [perKilogram], undefined],
  ])('%s', (_title, productFields, history, expectedTotal) => {
    const row = buildRow({ quantity: 2 }, productFields, history);

    expect(row.estimatedTotal).toBe(expectedTotal);
  });
});

describe('summarizeList', () => {
  it('estimates checked rows too and counts the unpriced ones', () => {
    const rows = [
      buildRow({ quantity: 3, checked: true }, { targetPrice: 1.5 }),
      buildRow({}),
    ];

    expect(summarizeList(rows)).toMatchObject({
      itemCount: 2,
      checkedCount: 1,
      estimatedTotal: 4.5,
      unpricedCount: 1,
    });
  });

  it('rounds each line before summing', () => {
    const row = buildRow({ quantity: 0.5 }, { targetPrice: 8.99 });

    expect(summarizeList([row, row]).estimatedTotal).toBe(9);
  });

  it.each([
    ['quantity × unit price', { actualUnitPrice: 0.1 }, 0.3],
    ['the total paid', { actualUnitPrice: 0.33, actualTotalPrice: 1 }, 1],
  ])('adds %s of 3 pcs to the actual total', (_name, prices, expectedTotal) => {
    const row = buildRow({ quantity: 3, checked: true, ...prices });

    expect(summarizeList([row]).actualTotal).toBe(expectedTotal);
  });

  it('counts checked rows without a price, and 0 is a price', () => {
    const rows = [
      buildRow({ checked: true }),
      buildRow({ checked: true, actualUnitPrice: 0 }),
      buildRow({}),
    ];

    expect(summarizeList(rows).checkedWithoutPriceCount).toBe(1);
  });
});
