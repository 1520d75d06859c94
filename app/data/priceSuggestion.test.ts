import { buildPriceRecord, buildProduct, buildPurchase } from '@test/factories';

import { suggestPrice } from './priceSuggestion';

function suggestAfterDozen(totalPrice, quantity) {
  const history = {
    product: buildProduct(),
    prices: [buildPriceRecord({ id: 'last', unitPrice: 0.27 })],
    purchases: [
      buildPurchase({ quantity: 12, totalPrice, priceRecordId: 'last' }),
    ],
  };
  return suggestPrice(buildPurchase({ quantity }), history, 'USD');
}

it('suggests the unit price if it reproduces the last total', () => {
  expect(suggestAfterDozen(3.24, 12)).toEqual({
    kind: 'unitPrice',
    value: 0.27,
  });
});

it('suggests the last total if the unit price was rounded', () => {
  expect(suggestAfterDozen(3.29, 12)).toEqual({
    kind: 'totalPrice',
    value: 3.29,
  });
});

it('scales a suggested total to the quantity', () => {
  expect(suggestAfterDozen(3.29, 24).value).toBe(6.58);
});
