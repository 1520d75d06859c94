import type { StockRow } from '@app/data/inventory';
import { operations } from '@app/redux/userDataSlice';
import { createTestStore } from '@test/createTestStore';
import { buildInventoryItem, buildProduct } from '@test/factories';

import { selectLowStockRows, selectStockRows } from './inventory';

const names = ['Zucchini', 'Éclair', 'Apricot'];
const fixture = {
  products: names.map((name, useCount) => buildProduct({ name, useCount })),
  inventory: names.map(name =>
    buildInventoryItem({ productId: name.toLowerCase(), quantity: 0 }),
  ),
};
const addEclair = operations.adjustStock({
  productId: 'éclair',
  difference: 1,
});

function getNames(rows: StockRow[]): string[] {
  return rows.map(row => row.product.name);
}

it("sorts stock by the locale's collation", () => {
  const rows = selectStockRows(createTestStore(fixture).getState(), 'en');

  expect(getNames(rows)).toEqual(['Apricot', 'Éclair', 'Zucchini']);
});

it('selects the low stock, most used first', () => {
  const { dispatch, getState } = createTestStore(fixture);
  dispatch(addEclair);

  expect(getNames(selectLowStockRows(getState()))).toEqual([
    'Apricot',
    'Zucchini',
  ]);
});

it("changes only that row's object when a quantity changes", () => {
  const { dispatch, getState } = createTestStore(fixture);
  const previousRows = selectStockRows(getState(), 'en');
  dispatch(addEclair);

  const changedRows = selectStockRows(getState(), 'en').filter(
    row => !previousRows.includes(row),
  );
  expect(getNames(changedRows)).toEqual(['Éclair']);
});
