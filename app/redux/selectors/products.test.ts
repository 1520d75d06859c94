import { createTestStore } from '@test/createTestStore';
import {
  buildListItem,
  buildProduct,
  buildPurchase,
  TODAY,
} from '@test/factories';

import { selectCustomCategories, selectProductsToBuyAgain } from './products';

it('omits from Buy again the products that are unchecked on a list', () => {
  const productIds = ['milk', 'rice', 'jam'];
  const { getState } = createTestStore({
    products: productIds.map(name => buildProduct({ name })),
    purchases: productIds.map(productId =>
      buildPurchase({ productId, date: '2027-03-01' }),
    ),
    listItems: [
      buildListItem(),
      buildListItem({ productId: 'rice', checked: true }),
    ],
  });

  expect(selectProductsToBuyAgain(getState(), TODAY)).toMatchObject([
    { id: 'rice' },
    { id: 'jam' },
  ]);
});

it("lists each of the user's own categories once, sorted", () => {
  const products = ['Garden', 'dairy', undefined, 'Crafts', 'Garden'].map(
    (category, index) => buildProduct({ name: `P${index}`, category }),
  );
  const { getState } = createTestStore({ products });

  expect(selectCustomCategories(getState(), 'en')).toEqual([
    'Crafts',
    'Garden',
  ]);
});
