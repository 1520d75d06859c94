/** Caches one result per immutable input, for as long as that input lives. */
export function memoizeByReference<Input extends object, Result>(
  computeResult: (input: Input) => NonNullable<Result>,
): (input: Input) => Result {
  const results = new WeakMap<Input, Result>();
  return input => {
    const cachedResult = results.get(input);
    if (cachedResult !== undefined) return cachedResult;

    const result = computeResult(input);
    results.set(input, result);
    return result;
  };
}
