import {
  addDecimals,
  roundMoney,
  roundQuantity,
  subtractDecimals,
  sumMoney,
} from './decimal';

it('computes 0.1 + 0.2 − 0.3 as exactly 0', () => {
  expect(subtractDecimals(addDecimals(0.1, 0.2), 0.3)).toBe(0);
});

it.each([
  [1.0005, 1.001],
  [1.0004, 1],
])('rounds a quantity half up to 3 decimals: %d is %d', (value, expected) => {
  expect(roundQuantity(value)).toBe(expected);
});

it('ignores the residue of a division when it rounds money', () => {
  expect(roundMoney('0.16499999999999999999', 'USD')).toBe(0.17);
});

it('sums money without floating-point error', () => {
  expect(sumMoney([0.1, 0.2])).toBe(0.3);
});
