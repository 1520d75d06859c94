import {
  assertCountWithinLimit,
  assertNoteWithinLimit,
  assertQuantityWithinLimit,
  LimitExceededError,
} from './limits';

describe.each([
  [
    'list count',
    200,
    201,
    (count: number) => assertCountWithinLimit('lists', count),
  ],
  ['quantity', 999_999.999, 1_000_000, assertQuantityWithinLimit],
  [
    'note length',
    500,
    501,
    (length: number) => assertNoteWithinLimit('x'.repeat(length)),
  ],
])('the %s limit', (_name, validValue, invalidValue, assertWithinLimit) => {
  it(`accepts ${validValue}`, () => {
    expect(() => assertWithinLimit(validValue)).not.toThrow();
  });

  it(`rejects ${invalidValue}`, () => {
    expect(() => assertWithinLimit(invalidValue)).toThrow(LimitExceededError);
  });
});
