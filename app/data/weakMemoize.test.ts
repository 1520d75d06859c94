import { memoizeByFirstArgument } from './weakMemoize';

const createPair = memoizeByFirstArgument((first, second) => [first, second]);
const key = {};

it('returns the same result for the same arguments', () => {
  expect(createPair(key, 1)).toBe(createPair(key, 1));
});

it('recomputes when a later argument changes', () => {
  createPair(key, 1);

  expect(createPair(key, 2)).toEqual([key, 2]);
});
